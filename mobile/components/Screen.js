import { RefreshControl, StyleSheet, View } from "react-native";
import { COLORS, SPACING } from "../constants/theme.js";
import { usePullToRefresh } from "../hooks/usePullToRefresh.js";
import { useTabBarClearance } from "../hooks/useTabBarClearance.js";
import { ScrollBody } from "./ScrollBody.js";

/** A signed-in screen: a fixed `header`, scrolling `children` and the main action in `footer`. */
export function Screen({ header, footer, children, onRefresh }) {
  const bottomPadding = { paddingBottom: useTabBarClearance() + SPACING.md };
  const { isRefreshing, handleRefresh } = usePullToRefresh(onRefresh);

  return (
    <View style={styles.screen}>
      {header}
      <ScrollBody
        contentStyle={[styles.body, !footer && bottomPadding]}
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={handleRefresh}
              colors={[COLORS.brand]}
            />
          )
        }
      >
        {children}
      </ScrollBody>
      {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  body: { gap: SPACING.md, padding: SPACING.screen },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingTop: SPACING.sm },
});
