import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLORS, RADII, SIZES, SPACING } from "../constants/theme.js";
import { AppText } from "./AppText.js";
import { IconButton } from "./IconButton.js";
import { ScreenStatusBar } from "./ScreenStatusBar.js";

export function Header({ title, onBack, trailing, children, style }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.sm }, style]}>
      <ScreenStatusBar style="light" />
      <View style={styles.titleRow}>
        {onBack && (
          <IconButton
            icon="arrow-left"
            label={t("common.back")}
            variant="onDark"
            onPress={onBack}
          />
        )}
        <AppText
          accessibilityRole="header"
          variant={onBack ? "heading" : "subtitle"}
          color={COLORS.textOnDark}
          align={onBack ? "center" : "left"}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.trailing}>{trailing}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.panel,
    paddingBottom: SPACING.panel,
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
    backgroundColor: COLORS.header,
  },
  titleRow: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
  },
  title: { flex: 1 },
  // As wide as the back button, so that the title is centred.
  trailing: { minWidth: SIZES.touchTarget },
});
