import { StyleSheet, View } from "react-native";
import { TONES } from "../constants/theme.js";
import { Icon } from "./Icon.js";

const RADIUS_RATIO = 0.35;

export function IconTile({ icon, tone = "neutral", size = 40, style }) {
  const { color, backgroundColor } = TONES[tone];
  const shape = { width: size, height: size, borderRadius: size * RADIUS_RATIO, backgroundColor };

  return (
    <View style={[styles.tile, shape, style]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
