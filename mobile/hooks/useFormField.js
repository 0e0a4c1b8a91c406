import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

/**
 * Registers a react-hook-form field whose `rules` return catalogue keys, which are interpolated
 * with `messageValues`. Returns the field's `value`, `inputProps` for a TextField or PhoneField,
 * and `pickerProps` for an OptionPicker or DateField.
 */
export function useFormField({ control, name, rules, messageValues }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules });
  const { value, onChange, onBlur, ref } = field;
  const error = fieldState.error && t(fieldState.error.message, messageValues);

  return {
    value,
    inputProps: { value, error, onChangeText: onChange, onBlur, ref },
    pickerProps: { value, error, onChange, ref },
  };
}
