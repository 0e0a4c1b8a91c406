import amountCases from "@kolikry/domain/test/cases/amounts.json";
import { formatAmountEdit, parseAmountInput } from "../../screens/Withdraw/amountInput.js";

// In these tests, "_" stands for the group separator and "|" for the caret.
const toFieldText = (text) => text.replaceAll("_", "\u00a0");

function applyEdit(previousText, editedText) {
  const { text, caretIndex } = formatAmountEdit(toFieldText(previousText), toFieldText(editedText));
  return `${text.slice(0, caretIndex)}|${text.slice(caretIndex)}`.replaceAll("\u00a0", "_");
}

function typeCharacters(input) {
  return [...input].reduce((text, character) => formatAmountEdit(text, text + character).text, "");
}

test.each([
  ["appending a digit regroups", "5_000", "5_0000", "50_000|"],
  ["deleting the last digit regroups", "50_000", "50_00", "5_000|"],
  ["deleting the only digit empties the field", "5", "", "|"],
  ["inserting a digit keeps the caret after it", "123_456", "1923_456", "1_9|23_456"],
  ["deleting a middle digit keeps the caret there", "1_234_567", "1_24_567", "12|4_567"],
  ["deleting a separator deletes the digit before it", "12_345", "12345", "1|_345"],
  ["deleting the first digit keeps the zeros", "50_000", "0_000", "|0_000"],
  ["a new first digit completes the zeros", "0_000", "30_000", "3|0_000"],
  ["a pasted amount loses its currency", "", "15.000 GNF", "15_000|"],
  ["a decimal mark stays visible", "15_000", "15_000,", "15_000,|"],
])("%s", (name, previousText, editedText, expected) => {
  expect(applyEdit(previousText, editedText)).toBe(expected);
});

describe.each(amountCases)("$input gives $expected", ({ input, expected }) => {
  test("pasted into an empty field", () => {
    expect(parseAmountInput(formatAmountEdit("", input).text)).toBe(expected);
  });

  test("pasted over an amount", () => {
    expect(parseAmountInput(formatAmountEdit(toFieldText("10_000"), input).text)).toBe(expected);
  });

  test("typed key by key", () => {
    expect(parseAmountInput(typeCharacters(input))).toBe(expected);
  });
});
