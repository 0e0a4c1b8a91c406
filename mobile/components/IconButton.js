import { StyleSheet } from "react-native";
import { COLORS, SHADOWS, SIZES, TONES } from "../constants/theme.js";
import { Icon } from "./Icon.js";
import { Touchable } from "./Touchable.js";

const VARIANTS = {
  surface: { color: COLORS.text, backgroundColor: COLORS.surface, ...SHADOWS.floating },
  neutral: TONES.neutral,
  onDark: { color: COLORS.textOnDark, backgroundColor: COLORS.surfaceOnDark },
  onBrand: { color: COLORS.textOnDark, backgroundColor: COLORS.surfaceOnBrand },
};

export function IconButton({ icon, label, onPress, variant = "surface", style }) {
  const { color, ...variantStyle } = VARIANTS[variant];

  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      style={[styles.button, variantStyle, style]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: SIZES.touchTarget / 2,
  },
});
