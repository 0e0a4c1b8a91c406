import { ScrollView, StyleSheet } from "react-native";
import { SPACING } from "../constants/theme.js";

/** A row of chips inside a Header. It scrolls from edge to edge when the chips overflow. */
export function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -SPACING.panel },
  content: { flexGrow: 1, gap: 6, paddingHorizontal: SPACING.panel },
});
