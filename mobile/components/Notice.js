import { StyleSheet, View } from "react-native";
import { RADII, SPACING, TONES } from "../constants/theme.js";
import { TONE_ICONS } from "../constants/icons.js";
import { AppText } from "./AppText.js";
import { Button } from "./Button.js";
import { Icon } from "./Icon.js";

export function Notice({ tone = "warning", icon, title, message, actionLabel, onAction, style }) {
  const { color, backgroundColor, borderColor } = TONES[tone];

  return (
    <View style={[styles.notice, { backgroundColor, borderColor }, style]}>
      <View accessible accessibilityRole="alert" aria-live="polite" style={styles.row}>
        <Icon name={icon ?? TONE_ICONS[tone]} size={20} color={color} />
        <View style={styles.text}>
          {title && (
            <AppText variant="bodyBold" color={color}>
              {title}
            </AppText>
          )}
          {message && <AppText variant="secondary">{message}</AppText>}
        </View>
      </View>
      {actionLabel && <Button label={actionLabel} variant="surface" isCompact onPress={onAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.md, padding: SPACING.md, borderWidth: 1, borderRadius: RADII.option },
  row: { flexDirection: "row", gap: SPACING.sm },
  text: { flex: 1, justifyContent: "center", gap: SPACING.xxs },
});
