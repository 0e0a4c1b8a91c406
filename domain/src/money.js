import { normalizeText } from "./text.js";

const NO_BREAK_SPACE = "\u00a0";
const MINUS_SIGN = "\u2212";
const CURRENCY_SUFFIX = / ?(GNF|FG)$/i;
// Plain digits, or groups of three digits joined by one kind of separator.
const WHOLE_AMOUNT = /^(\d+|\d{1,3}([ .,])\d{3}(\2\d{3})*)$/;

/** Formats 16000 as "16 000". `Intl` is not used because its fr-GN output differs by engine. */
export function formatAmount(amountGnf) {
  const digits = String(Math.abs(amountGnf)).replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
  return amountGnf < 0 ? `${MINUS_SIGN}${digits}` : digits;
}

/** Formats 16000 as "+16 000" and -16000 as "−16 000". */
export function formatSignedAmount(amountGnf) {
  return `${amountGnf > 0 ? "+" : ""}${formatAmount(amountGnf)}`;
}

/** Formats 16000 as "16 000 GNF". */
export function formatGnf(amountGnf) {
  return `${formatAmount(amountGnf)}${NO_BREAK_SPACE}GNF`;
}

/** Parses a typed or pasted amount. Returns null unless `input` is a non-negative integer. */
export function parseAmount(input) {
  const text = normalizeText(input).replace(CURRENCY_SUFFIX, "");
  if (!WHOLE_AMOUNT.test(text)) return null;
  const amountGnf = Number(text.replace(/\D/g, ""));
  return Number.isSafeInteger(amountGnf) ? amountGnf : null;
}
