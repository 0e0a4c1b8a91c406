import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText.js";
import { Icon } from "../../../components/Icon.js";
import { Touchable } from "../../../components/Touchable.js";
import { COLORS, RADII, SIZES, SPACING } from "../../../constants/theme.js";

export function ActionTile({
  icon,
  label,
  accessibilityLabel = label,
  color = COLORS.text,
  onPress,
}) {
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={20} color={color} />
      <AppText variant="secondaryBold" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: SIZES.control,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xxs,
    padding: SPACING.xs,
    borderRadius: RADII.option,
    backgroundColor: COLORS.background,
  },
});
