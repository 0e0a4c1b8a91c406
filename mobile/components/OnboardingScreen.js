import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLORS, SPACING } from "../constants/theme.js";
import { useIsKeyboardVisible } from "../hooks/useIsKeyboardVisible.js";
import { AppText } from "./AppText.js";
import { IconButton } from "./IconButton.js";
import { ScreenStatusBar } from "./ScreenStatusBar.js";
import { Watermark } from "./Watermark.js";

/**
 * The brand-coloured frame around an OnboardingCard. `leading` replaces the back button. While the
 * keyboard is open, the title replaces `trailing` to leave more height to the card.
 */
export function OnboardingScreen({ title, onBack, leading, trailing, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCompact = useIsKeyboardVisible();
  const padding = {
    paddingTop: insets.top + SPACING.sm,
    paddingBottom: insets.bottom + SPACING.md,
  };

  const heading = (
    <AppText
      accessibilityRole="header"
      variant={isCompact ? "button" : "title"}
      color={COLORS.textOnDark}
      style={isCompact ? styles.compactTitle : styles.title}
    >
      {title}
    </AppText>
  );

  return (
    <View style={[styles.screen, padding]}>
      <ScreenStatusBar style="light" />
      <Watermark size={230} top={-20} />
      <View style={styles.topRow}>
        {leading ?? (
          <IconButton
            icon="arrow-left"
            label={t("common.back")}
            variant="onBrand"
            onPress={onBack}
          />
        )}
        {isCompact ? heading : trailing}
      </View>
      {!isCompact && heading}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    backgroundColor: COLORS.brand,
  },
  topRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  title: { paddingHorizontal: SPACING.xs },
  compactTitle: { flex: 1 },
});
