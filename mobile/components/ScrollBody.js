import { useCallback, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { FocusedFieldContext } from "../context/FocusedFieldContext.js";

/**
 * The scrolling part of a screen. When the keyboard shrinks it or an error message extends it,
 * it centres the focused field, so that the label, the input and the message stay visible.
 */
export function ScrollBody({ children, contentStyle, ...scrollViewProps }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const focusedFieldRef = useRef(null);
  const viewportHeightRef = useRef(0);

  const scrollToFocusedField = useCallback(() => {
    focusedFieldRef.current?.measureLayout(contentRef.current, (left, top, width, height) => {
      const marginHeight = Math.max(0, (viewportHeightRef.current - height) / 2);
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - marginHeight) });
    });
  }, []);

  const setFocusedField = useCallback(
    (field) => {
      focusedFieldRef.current = field;
      scrollToFocusedField();
    },
    [scrollToFocusedField],
  );

  function handleLayout({ nativeEvent }) {
    viewportHeightRef.current = nativeEvent.layout.height;
    scrollToFocusedField();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={handleLayout}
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
