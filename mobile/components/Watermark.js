import { StyleSheet, View } from "react-native";
import { COLORS } from "../constants/theme.js";
import { Logo } from "./Logo.js";

/**
 * A large logo behind a brand-coloured screen, cropped by its right edge. It is darker than the
 * brand colour, because a lighter one would take white titles below a contrast of 3:1.
 */
export function Watermark({ size, top }) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.frame]}>
      <Logo
        size={size}
        color={COLORS.brandShade}
        style={{ position: "absolute", top, right: -size / 5 }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", pointerEvents: "none" },
});
