import { StyleSheet, View } from "react-native";
import { COLORS, RADII, SPACING } from "../constants/theme.js";
import { ScrollBody } from "./ScrollBody.js";

/** The white card of an OnboardingScreen: scrolling `children` above a fixed `footer`. */
export function OnboardingCard({ children, footer }) {
  return (
    <View style={styles.card}>
      <ScrollBody contentStyle={styles.body}>{children}</ScrollBody>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, overflow: "hidden", borderRadius: RADII.sheet, backgroundColor: COLORS.surface },
  body: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.panel,
    paddingBottom: SPACING.sm,
  },
  footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
});
