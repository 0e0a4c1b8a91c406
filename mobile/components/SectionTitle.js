import { StyleSheet, View } from "react-native";
import { COLORS, SPACING } from "../constants/theme.js";
import { AppText } from "./AppText.js";

export function SectionTitle({ title, detail, style }) {
  return (
    <View accessible accessibilityRole="header" style={[styles.row, style]}>
      <AppText variant="secondaryBold" color={COLORS.textMuted} style={styles.title}>
        {title}
      </AppText>
      {detail && (
        <AppText variant="secondaryBold" color={COLORS.textMuted}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm, paddingHorizontal: 6 },
  title: { flex: 1 },
});
