import { ActivityIndicator, StyleSheet } from "react-native";
import { COLORS, SHADOWS, SIZES, SPACING } from "../constants/theme.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";
import { Touchable } from "./Touchable.js";

const VARIANTS = {
  primary: { color: COLORS.textOnDark, backgroundColor: COLORS.brand, ...SHADOWS.brand },
  dark: { color: COLORS.textOnDark, backgroundColor: COLORS.header },
  danger: { color: COLORS.textOnDark, backgroundColor: COLORS.dangerText },
  secondary: { color: COLORS.text, backgroundColor: COLORS.background },
  surface: { color: COLORS.text, backgroundColor: COLORS.surface },
  text: { color: COLORS.text, minHeight: SIZES.touchTarget },
};
const DISABLED_VARIANT = { color: COLORS.textMuted, backgroundColor: COLORS.disabled };

export function Button({
  label,
  variant = "primary",
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const { color, ...variantStyle } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];
  // White on the brand colour meets WCAG AA only as large text.
  const textVariant = variant === "primary" ? "button" : "bodyBold";

  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[styles.button, isCompact && styles.compact, variantStyle, style]}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator color={color} />}
      {!isLoading && icon && <Icon name={icon} color={color} />}
      <AppText variant={textVariant} color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: SIZES.control / 2,
  },
  compact: { minHeight: SIZES.touchTarget, borderRadius: SIZES.touchTarget / 2 },
  label: { flexShrink: 1 },
});
