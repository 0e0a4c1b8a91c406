import { ScrollView, StyleSheet } from "react-native";
import { SPACING } from "../constants/theme.js";

/** The part of a BottomPanel that scrolls when its content overflows. */
export function PanelScrollView({ children }) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      persistentScrollbar
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Spans the panel's padding, so that the scroll bar does not cover the content.
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.panel },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.panel },
});
