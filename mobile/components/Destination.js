import { StyleSheet, View } from "react-native";
import { COLORS, SPACING } from "../constants/theme.js";
import { AppText } from "./AppText.js";

/** The next stop of a delivery. `address` wraps and is never truncated. */
export function Destination({ name, address }) {
  return (
    <View accessible style={styles.destination}>
      <AppText variant="heading">{name}</AppText>
      <AppText color={COLORS.textMuted}>{address}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  destination: { gap: SPACING.xxs },
});
