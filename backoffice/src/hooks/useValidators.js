import { normalizeText, parseEmail } from "@kolikry/domain";
import { useTranslation } from "react-i18next";

/** Returns validation rules for Mantine's useForm. A rule returns an error message, or null. */
export function useValidators() {
  const { t } = useTranslation();

  function createTextValidator(maxLength) {
    return function validateText(text) {
      if (normalizeText(text) === "") return t("errors.fields.required");
      return text.length > maxLength ? t("errors.fields.max_length", { maxLength }) : null;
    };
  }

  function validateEmail(text) {
    return parseEmail(text) ? null : t("errors.fields.invalid_email");
  }

  return { createTextValidator, validateEmail };
}
