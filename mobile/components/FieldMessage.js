import { StyleSheet, View } from "react-native";
import { TONE_ICONS } from "../constants/icons.js";
import { TONES } from "../constants/theme.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";

export function FieldMessage({ message, tone = "danger", style }) {
  if (!message) return null;
  const { color } = TONES[tone];

  return (
    <View accessible accessibilityRole="alert" aria-live="polite" style={[styles.row, style]}>
      <Icon name={TONE_ICONS[tone]} size={18} color={color} />
      <AppText variant="secondaryStrong" color={color} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6, paddingHorizontal: 6 },
  message: { flexShrink: 1 },
});
