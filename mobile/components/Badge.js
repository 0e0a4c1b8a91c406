import { StyleSheet, View } from "react-native";
import { SPACING, TONES } from "../constants/theme.js";
import { AppText } from "./AppText.js";

export function Badge({ label, tone = "neutral", style }) {
  const { color, backgroundColor } = TONES[tone];

  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: "flex-start",
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: 12,
  },
});
