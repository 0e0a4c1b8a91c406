import { Text } from "react-native";
import { COLORS, TYPOGRAPHY } from "../constants/theme.js";

// Like the system's non-linear font scaling, text that is already large grows less.
export const MAX_LARGE_TEXT_SCALE = 1.3;
const MAX_TEXT_SCALE = 2;

export function AppText({ variant = "body", color = COLORS.text, align, style, ...textProps }) {
  const typography = TYPOGRAPHY[variant];
  const isLarge = typography.fontSize >= TYPOGRAPHY.heading.fontSize;

  return (
    <Text
      maxFontSizeMultiplier={isLarge ? MAX_LARGE_TEXT_SCALE : MAX_TEXT_SCALE}
      style={[typography, { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
