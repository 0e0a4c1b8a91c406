import { formatNationalNumber, NATIONAL_NUMBER_LENGTH, parsePhoneNumber } from "@kolikry/domain";

const INTERNATIONAL_PREFIX = /^(\+|00|224)/;

function stripSeparators(text) {
  return text.replace(/[^\d+]/g, "");
}

/**
 * Returns the text that a phone field shows for typed or pasted `text`. Extra digits are kept,
 * because truncating a foreign or mistyped number could yield someone else's valid number.
 */
export function formatPhoneInput(text) {
  const characters = stripSeparators(text);
  const phone = parsePhoneNumber(characters);
  if (phone) return formatNationalNumber(phone);
  return INTERNATIONAL_PREFIX.test(characters) ? characters : formatNationalNumber(characters);
}

/** A react-hook-form rule. Returns true, or the catalogue key of the reason `text` is invalid. */
export function validatePhoneInput(text) {
  if (parsePhoneNumber(text)) return true;
  const isIncomplete = stripSeparators(text).length < NATIONAL_NUMBER_LENGTH;
  return isIncomplete ? "fields.phoneIncomplete" : "errors.invalid_phone";
}
