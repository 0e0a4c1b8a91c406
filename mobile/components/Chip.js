import { StyleSheet } from "react-native";
import { COLORS, SIZES, SPACING } from "../constants/theme.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";
import { Touchable } from "./Touchable.js";

/** A selectable pill for a dark header. */
export function Chip({ label, icon, isSelected = false, onPress, accessibilityLabel }) {
  const color = isSelected ? COLORS.text : COLORS.textOnDark;

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel ?? label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      {label && (
        <AppText variant="secondaryBold" color={color}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: SIZES.touchTarget / 2,
    backgroundColor: COLORS.surfaceOnDark,
  },
  selected: { backgroundColor: COLORS.surface },
});
