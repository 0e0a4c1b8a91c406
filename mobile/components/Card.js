import { StyleSheet, View } from "react-native";
import { COLORS, RADII, SPACING } from "../constants/theme.js";

export function Card({ style, ...viewProps }) {
  return <View style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
  },
});
