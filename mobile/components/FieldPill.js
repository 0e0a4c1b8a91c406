import { StyleSheet, View } from "react-native";
import { COLORS, SIZES, SPACING } from "../constants/theme.js";
import { Icon } from "./Icon.js";

const ICON_CIRCLE_SIZE = 40;

/** The outline and leading icon shared by text and date fields. */
export function FieldPill({ icon, isFocused, hasError, children }) {
  return (
    <View style={[styles.pill, isFocused && styles.focused, hasError && styles.invalid]}>
      <View style={[styles.iconCircle, isFocused && styles.focusedIconCircle]}>
        <Icon name={icon} size={20} color={isFocused ? COLORS.textOnDark : COLORS.brandText} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: SIZES.control,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.lg,
    borderWidth: 1.5,
    borderColor: COLORS.border,
    borderRadius: SIZES.control / 2,
    backgroundColor: COLORS.surface,
  },
  focused: { borderColor: COLORS.brand },
  invalid: { borderColor: COLORS.dangerText },
  iconCircle: {
    width: ICON_CIRCLE_SIZE,
    height: ICON_CIRCLE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: ICON_CIRCLE_SIZE / 2,
    backgroundColor: COLORS.brandTint,
  },
  focusedIconCircle: { backgroundColor: COLORS.brand },
});
