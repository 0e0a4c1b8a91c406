import { StyleSheet, View } from "react-native";
import { COLORS, SPACING, TONES } from "../constants/theme.js";
import { AppText } from "./AppText.js";
import { IconTile } from "./IconTile.js";

/** A centred icon, title and explanation: the top of an empty state, a dialog or a verdict. */
export function StatusMessage({ icon, tone = "brand", iconSize = 96, title, message, style }) {
  return (
    <View style={[styles.container, style]}>
      {icon && (
        <IconTile
          icon={icon}
          tone={tone}
          size={iconSize}
          style={[styles.icon, { borderColor: TONES[tone].borderColor }]}
        />
      )}
      <AppText accessibilityRole="header" variant="subtitle" align="center">
        {title}
      </AppText>
      {message && (
        <AppText color={COLORS.textMuted} align="center">
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6, paddingVertical: SPACING.sm },
  icon: { alignSelf: "center", marginBottom: SPACING.sm, borderWidth: 1 },
});
