import { useCallback, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SPACING } from "../constants/theme.js";
import { FocusedFieldContext } from "../context/FocusedFieldContext.js";

/**
 * The scrolling part of a screen. When the keyboard shrinks it or an error message extends it,
 * it scrolls to the focused field, so that the label, the input and the message stay visible.
 */
export function ScrollBody({ children, contentStyle, ...scrollViewProps }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const focusedFieldRef = useRef(null);

  const scrollToFocusedField = useCallback(() => {
    focusedFieldRef.current?.measureLayout(contentRef.current, (left, top) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SPACING.md) });
    });
  }, []);

  const setFocusedField = useCallback(
    (field) => {
      focusedFieldRef.current = field;
      scrollToFocusedField();
    },
    [scrollToFocusedField],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={scrollToFocusedField}
      onContentSizeChange={scrollToFocusedField}
      {...scrollViewProps}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
