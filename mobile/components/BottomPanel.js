import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLORS, RADII, SHADOWS, SPACING } from "../constants/theme.js";

/** The white panel with a rounded top that sits on the bottom edge of a screen. */
export function BottomPanel(viewProps) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.panel, { paddingBottom: insets.bottom + SPACING.lg }]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.panel,
    paddingTop: SPACING.panel,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.surface,
    ...SHADOWS.sheet,
  },
});
