import { StyleSheet, View } from "react-native";
import { SPACING } from "../constants/theme.js";
import { Button } from "./Button.js";
import { StatusMessage } from "./StatusMessage.js";

export function EmptyState({ actionLabel, onAction, style, ...messageProps }) {
  return (
    <View style={[styles.container, style]}>
      <StatusMessage iconSize={80} {...messageProps} />
      {actionLabel && <Button label={actionLabel} variant="dark" onPress={() => onAction()} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", gap: SPACING.md, padding: SPACING.lg },
});
