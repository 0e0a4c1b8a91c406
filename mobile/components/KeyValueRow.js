import { isValidElement } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS, SPACING } from "../constants/theme.js";
import { AppText } from "./AppText.js";

/** A label and its value. A `value` that does not fit beside the label wraps below it. */
export function KeyValueRow({ label, value, isSelectable = false }) {
  return (
    <View accessible style={styles.row}>
      <AppText color={COLORS.textMuted} style={styles.label}>
        {label}
      </AppText>
      <View style={styles.value}>
        {isValidElement(value) ? (
          value
        ) : (
          <AppText variant="bodyBold" align="right" selectable={isSelectable}>
            {value}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, flexDirection: "row", justifyContent: "flex-end" },
});
