import { normalizeText } from "./text.js";

export const COUNTRY_CALLING_CODE = "+224";
export const NATIONAL_NUMBER_LENGTH = 9;

const SEPARATORS = /[ .()\-\u2010-\u2015]/g;
const GUINEAN_MOBILE_NUMBER = /^(?:(?:\+|00)?224)?(6[012356]\d{7})$/;

/** Parses a typed or pasted Guinean mobile number. Returns it in E.164, or null if invalid. */
export function parsePhoneNumber(input) {
  const match = GUINEAN_MOBILE_NUMBER.exec(normalizeText(input).replace(SEPARATORS, ""));
  return match ? `${COUNTRY_CALLING_CODE}${match[1]}` : null;
}

/** Formats "+224622123456" or "622123456" as "622 12 34 56". Accepts an incomplete number. */
export function formatNationalNumber(phone) {
  const digits = phone.replace(COUNTRY_CALLING_CODE, "");
  const pairs = digits.slice(3).match(/\d{1,2}/g) ?? [];
  return [digits.slice(0, 3), ...pairs].join(" ");
}

/** Formats "+224622123456" as "+224 622 12 34 56". Returns a foreign number unchanged. */
export function formatPhoneNumber(phone) {
  if (!phone.startsWith(COUNTRY_CALLING_CODE)) return phone;
  return `${COUNTRY_CALLING_CODE} ${formatNationalNumber(phone)}`;
}
