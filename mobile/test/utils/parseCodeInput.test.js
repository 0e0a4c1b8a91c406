import { parseCodeInput } from "../../screens/CodeEntry/parseCodeInput.js";

describe("the code field", () => {
  test.each([
    ["a typed digit", "481", "48", "481"],
    ["a deleted digit", "4", "48", "4"],
    ["a seventh digit", "4817209", "481720", "481720"],
    ["a pasted code with a space", "481 720", "", "481720"],
    ["a pasted SMS", "Valable 10 minutes : 481720.", "", "481720"],
    ["a code pasted after typed digits", "99481720", "99", "481720"],
  ])("handles %s", (description, text, previousCode, expected) => {
    expect(parseCodeInput(text, previousCode)).toBe(expected);
  });
});
