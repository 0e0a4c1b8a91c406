import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText.js";
import { FieldMessage } from "./FieldMessage.js";

/** A control with its `label` above it and its `error`, or else its warning `hint`, below it. */
export function Field({ label, error, hint, children, ref }) {
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      <AppText variant="secondaryBold" style={styles.label}>
        {label}
      </AppText>
      {children}
      <FieldMessage message={error || hint} tone={error ? "danger" : "warning"} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { paddingHorizontal: 6 },
});
