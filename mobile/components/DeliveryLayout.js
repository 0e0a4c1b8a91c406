import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAP_EDGE_PADDING } from "../constants/map.js";
import { COLORS, RADII, SHADOWS, SPACING } from "../constants/theme.js";
import { usePosition } from "../hooks/usePosition.js";
import { AppText } from "./AppText.js";
import { BottomPanel } from "./BottomPanel.js";
import { DeliveryMap } from "./DeliveryMap.js";
import { IconButton } from "./IconButton.js";
import { PanelScrollView } from "./PanelScrollView.js";
import { ScreenStatusBar } from "./ScreenStatusBar.js";

const MIN_VISIBLE_MAP_HEIGHT = 2 * MAP_EDGE_PADDING + SPACING.xs;

/** A component of its own, so that a position update re-renders only the map. */
function LiveMap({ delivery, leg, topPadding }) {
  const { t } = useTranslation();
  const position = usePosition();
  const [pannedLeg, setPannedLeg] = useState(null);
  const isPanned = pannedLeg === leg;

  return (
    <>
      <DeliveryMap
        delivery={delivery}
        leg={leg}
        position={position}
        padding={{ top: topPadding, bottom: RADII.sheet }}
        isPanned={isPanned}
        onPan={() => setPannedLeg(leg)}
      />
      {isPanned && (
        <IconButton
          icon="crosshairs-gps"
          label={t("home.recenter")}
          onPress={() => setPannedLeg(null)}
          style={styles.recenterButton}
        />
      )}
    </>
  );
}

/**
 * A screen with one `leg` of `delivery` on a map, between an instruction bar (`title`, `subtitle`,
 * `trailing`) and a panel in which `children` scroll above a fixed `footer`.
 */
export function DeliveryLayout({ delivery, leg, title, subtitle, trailing, footer, children }) {
  const insets = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(0);
  const barTop = insets.top + SPACING.md;

  return (
    <View style={styles.screen}>
      <ScreenStatusBar style="dark" />
      <View style={styles.mapArea}>
        <LiveMap delivery={delivery} leg={leg} topPadding={barTop + barHeight} />
        <View
          accessible
          accessibilityRole="header"
          aria-live="polite"
          style={[styles.bar, { marginTop: barTop }]}
          onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}
        >
          <View style={styles.instruction}>
            <AppText variant="bodyBold">{title}</AppText>
            <AppText variant="secondary" color={COLORS.textMuted}>
              {subtitle}
            </AppText>
          </View>
          {trailing}
        </View>
      </View>
      <BottomPanel>
        {/* The key resets the scroll offset for each step's content. */}
        <PanelScrollView key={delivery.state}>{children}</PanelScrollView>
        {footer}
      </BottomPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // Extends behind the panel's rounded corners.
  mapArea: {
    flexGrow: 1,
    marginBottom: -RADII.sheet,
    paddingBottom: RADII.sheet + MIN_VISIBLE_MAP_HEIGHT,
  },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginHorizontal: SPACING.screen,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
    ...SHADOWS.floating,
  },
  instruction: { flex: 1 },
  recenterButton: { position: "absolute", right: SPACING.screen, bottom: RADII.sheet + SPACING.md },
});
