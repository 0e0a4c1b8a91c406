import { toConakryDate } from "@kolikry/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, StyleSheet } from "react-native";
import { COLORS } from "../constants/theme.js";
import { useDeviceComponents } from "../hooks/useDeviceComponents.js";
import { useFormatters } from "../hooks/useFormatters.js";
import { AppText } from "./AppText.js";
import { Button } from "./Button.js";
import { FieldPill } from "./FieldPill.js";
import { PickerField } from "./PickerField.js";
import { Touchable } from "./Touchable.js";

/** `value`, `maximumDate` and the argument of `onChange` are YYYY-MM-DD dates. */
export function DateField({ label, value, onChange, error, maximumDate, ...fieldProps }) {
  const { t, i18n } = useTranslation();
  const { formatDate } = useFormatters();
  const { DatePicker } = useDeviceComponents();
  const [isPicking, setIsPicking] = useState(false);
  // Android's picker is a dialog that reports once. iOS's is an inline wheel that reports each turn.
  const isDialog = Platform.OS === "android";
  const pickerDate = value || toConakryDate(Date.now());
  const text = value ? formatDate(value) : t("fields.chooseDate");

  function togglePicker() {
    Keyboard.dismiss();
    setIsPicking(!isPicking);
  }

  function confirmDate(date) {
    setIsPicking(false);
    onChange(date);
  }

  return (
    <PickerField label={label} error={error} {...fieldProps}>
      <Touchable
        accessibilityLabel={label}
        aria-valuetext={text}
        aria-expanded={isPicking}
        onPress={togglePicker}
      >
        <FieldPill icon="calendar" isFocused={isPicking} hasError={Boolean(error)}>
          <AppText
            variant="input"
            color={value ? COLORS.text : COLORS.placeholder}
            style={styles.value}
          >
            {text}
          </AppText>
        </FieldPill>
      </Touchable>
      {isPicking && (
        <DatePicker
          value={pickerDate}
          maximumDate={maximumDate}
          language={i18n.language}
          onChange={isDialog ? confirmDate : onChange}
          onDismiss={() => setIsPicking(false)}
        />
      )}
      {isPicking && !isDialog && (
        <Button
          label={t("common.done")}
          variant="secondary"
          isCompact
          onPress={() => confirmDate(pickerDate)}
        />
      )}
    </PickerField>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
