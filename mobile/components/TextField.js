import { useImperativeHandle, useRef } from "react";
import { Pressable, StyleSheet, TextInput } from "react-native";
import { COLORS, SIZES, TYPOGRAPHY } from "../constants/theme.js";
import { useFieldFocus } from "../hooks/useFieldFocus.js";
import { AppText } from "./AppText.js";
import { Field } from "./Field.js";
import { FieldPill } from "./FieldPill.js";

export function TextField({ label, icon, prefix, error, hint, onBlur, ref, ...inputProps }) {
  const { fieldRef, isFocused, setIsFocused } = useFieldFocus();
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current, []);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field ref={fieldRef} label={label} error={error} hint={hint}>
      <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current.focus()}>
        <FieldPill icon={icon} isFocused={isFocused} hasError={Boolean(error)}>
          {prefix && <AppText variant="inputBold">{prefix}</AppText>}
          <TextInput
            ref={inputRef}
            accessibilityLabel={label}
            autoCorrect={false}
            cursorColor={COLORS.brand}
            placeholderTextColor={COLORS.placeholder}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            style={styles.input}
            {...inputProps}
          />
        </FieldPill>
      </Pressable>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPOGRAPHY.input,
    flex: 1,
    minHeight: SIZES.touchTarget,
    padding: 0,
    color: COLORS.text,
  },
});
