import { COUNTRY_CALLING_CODE } from "@kolikry/domain";
import { formatPhoneInput } from "../utils/phoneInput.js";
import { TextField } from "./TextField.js";

// Long enough for a pasted number with its country code, separators and invisible characters.
const MAX_INPUT_LENGTH = 40;

/** A Guinean mobile number. `value` is the displayed text; `parsePhoneNumber` converts it. */
export function PhoneField({ onChangeText, ...fieldProps }) {
  return (
    <TextField
      icon="cellphone"
      prefix={COUNTRY_CALLING_CODE}
      placeholder="6XX XX XX XX"
      keyboardType="phone-pad"
      autoComplete="tel"
      returnKeyType="done"
      maxLength={MAX_INPUT_LENGTH}
      onChangeText={(text) => onChangeText(formatPhoneInput(text))}
      {...fieldProps}
    />
  );
}
