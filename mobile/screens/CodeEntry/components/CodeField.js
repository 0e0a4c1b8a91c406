import { CODE_LENGTH } from "@kolikry/domain";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, TextInput, View } from "react-native";
import { AppText } from "../../../components/AppText.js";
import { FieldMessage } from "../../../components/FieldMessage.js";
import { COLORS, RADII, SIZES, SPACING } from "../../../constants/theme.js";
import { useFieldFocus } from "../../../hooks/useFieldFocus.js";

/** One box per digit, under a single transparent input, so that paste and SMS autofill work. */
export function CodeField({ value, error, isReadOnly, onChangeText }) {
  const { t } = useTranslation();
  const { fieldRef, isFocused, setIsFocused } = useFieldFocus();
  const currentIndex = isFocused && !isReadOnly ? value.length : null;

  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <View style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.box,
              error && styles.invalidBox,
              index === currentIndex && styles.currentBox,
            ]}
          >
            <AppText variant="title">{value[index]}</AppText>
          </View>
        ))}
        <TextInput
          accessibilityLabel={t("signIn.code.label")}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          editable={!isReadOnly}
          keyboardType="number-pad"
          autoComplete={Platform.OS === "android" ? "sms-otp" : "one-time-code"}
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldMessage message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.md },
  boxes: { flexDirection: "row", gap: 6 },
  box: {
    flex: 1,
    height: SIZES.control,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: COLORS.border,
    borderRadius: RADII.tile,
    backgroundColor: COLORS.background,
  },
  invalidBox: { borderColor: COLORS.dangerText, backgroundColor: COLORS.dangerTint },
  currentBox: { borderColor: COLORS.brand, backgroundColor: COLORS.surface },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { color: COLORS.transparent, opacity: 0.02 },
});
