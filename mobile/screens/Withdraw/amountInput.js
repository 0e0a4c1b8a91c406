import { formatAmount, getWithdrawalRefusal, parseAmount } from "@kolikry/domain";

// The group separator of `formatAmount`. No keyboard types it, so it is never a decimal mark.
const GROUP_SEPARATOR = "\u00a0";
const DIGITS_WITHOUT_LEADING_ZERO = /^[1-9]\d*$/;

function removeSeparators(text) {
  return text.replaceAll(GROUP_SEPARATOR, "");
}

/** Returns the range of `text` that an edit of `previousText` inserted; empty for a deletion. */
function findInsertedRange(previousText, text) {
  let startIndex = 0;
  while (startIndex < text.length && text[startIndex] === previousText[startIndex]) startIndex += 1;
  let endIndex = startIndex;
  while (!previousText.slice(startIndex).endsWith(text.slice(endIndex))) endIndex += 1;
  return { startIndex, endIndex };
}

/** Returns the first index of `text` that has exactly `digitCount` digits after it. */
function findCaretIndex(text, digitCount) {
  let index = 0;
  while (removeSeparators(text.slice(index)).length > digitCount) index += 1;
  return index;
}

/** Returns the amount in the field's `text`, or null. */
export function parseAmountInput(text) {
  const digits = removeSeparators(text);
  return parseAmount(/^\d+$/.test(digits) ? digits : text);
}

/**
 * Returns the field's `{text, caretIndex}` after the user changes `previousText` into `editedText`.
 * Anything but a whole amount stays as entered, for `validateAmountInput` to refuse: removing the
 * other characters would turn "15000.50" into 1 500 050.
 */
export function formatAmountEdit(previousText, editedText) {
  const { startIndex, endIndex } = findInsertedRange(previousText, editedText);
  const suffix = editedText.slice(endIndex);
  let prefix = editedText.slice(0, endIndex);
  // A deleted separator would reappear, so the digit before it is deleted too.
  if (previousText === prefix + GROUP_SEPARATOR + suffix) prefix = prefix.slice(0, -1);

  const text = prefix + suffix;
  const amountGnf = parseAmountInput(text);
  const isPaste = endIndex - startIndex > 1;
  // A keystroke can leave an unfinished amount: "1.250" before ".000", or "0 000" before a first digit.
  const isComplete = isPaste || DIGITS_WITHOUT_LEADING_ZERO.test(removeSeparators(text));
  if (amountGnf === null || !isComplete) return { text, caretIndex: prefix.length };

  const formattedText = formatAmount(amountGnf);
  const caretIndex = findCaretIndex(formattedText, removeSeparators(suffix).length);
  return { text: formattedText, caretIndex };
}

/** A react-hook-form rule. Returns true, or the catalogue key of the reason `text` is refused. */
export function validateAmountInput(text, balanceGnf) {
  if (text.trim() === "") return "wallet.withdraw.amountRequired";
  const amountGnf = parseAmountInput(text);
  if (amountGnf === null) return "wallet.withdraw.amountInvalid";
  const refusal = getWithdrawalRefusal({ amountGnf, balanceGnf, hasOpenWithdrawal: false });
  return refusal ? `errors.${refusal}` : true;
}
