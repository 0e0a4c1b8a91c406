import { COUNTRY_CALLING_CODE } from "./phoneNumber.js";

export const MOMO_OPERATOR_NAMES = { orange: "Orange Money", mtn: "MTN MoMo", wave: "Wave" };
export const MOMO_OPERATORS = Object.keys(MOMO_OPERATOR_NAMES);

// Wave has no network of its own and accepts any number.
const NUMBER_PREFIXES = { orange: ["61", "62"], mtn: ["66"] };

/** Returns true when the E.164 `number` is outside the number ranges of `operator`. */
export function hasOperatorMismatch(operator, number) {
  const prefixes = NUMBER_PREFIXES[operator];
  if (!prefixes) return false;
  return !prefixes.some((prefix) => number.startsWith(`${COUNTRY_CALLING_CODE}${prefix}`));
}
