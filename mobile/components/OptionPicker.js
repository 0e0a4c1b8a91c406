import { StyleSheet, View } from "react-native";
import { COLORS, RADII, SPACING } from "../constants/theme.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";
import { PickerField } from "./PickerField.js";
import { Touchable } from "./Touchable.js";

/** A row of radio tiles. `options` are `{value, label, icon, iconColor}`. */
export function OptionPicker({ label, options, value, onChange, error, ...fieldProps }) {
  return (
    <PickerField label={label} error={error} {...fieldProps}>
      <View accessibilityRole="radiogroup" accessibilityLabel={label} style={styles.options}>
        {options.map((option) => (
          <Touchable
            key={option.value}
            accessibilityRole="radio"
            accessibilityLabel={option.label}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={[styles.option, option.value === value && styles.selected]}
          >
            <Icon name={option.icon} size={26} color={option.iconColor} />
            <AppText variant="label" align="center" style={styles.label}>
              {option.label}
            </AppText>
            {option.value === value && (
              <Icon name="check-circle" size={16} color={COLORS.brandText} style={styles.check} />
            )}
          </Touchable>
        ))}
      </View>
    </PickerField>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", gap: SPACING.sm },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xxs,
    paddingVertical: SPACING.md,
    borderWidth: 1.5,
    borderColor: COLORS.border,
    borderRadius: RADII.option,
    backgroundColor: COLORS.surface,
  },
  // Short labels get tiles of equal width, and a long one widens its tile before it wraps.
  label: { minWidth: 64 },
  selected: { borderColor: COLORS.brand, backgroundColor: COLORS.brandTint },
  check: { position: "absolute", top: 6, right: 6 },
});
