import { formatPhoneInput, validatePhoneInput } from "../../utils/phoneInput.js";

describe("a phone field", () => {
  const VALID_INPUTS = [
    "622123456",
    "622.12.34.56",
    "+224622123456",
    "00224 622 123 456",
    "224622123456",
    "\u202a(+224) 622\u00a012 34 56\u202c",
  ];

  test.each(VALID_INPUTS)("formats a pasted %j", (input) => {
    expect(formatPhoneInput(input)).toBe("622 12 34 56");
  });

  test.each(VALID_INPUTS)("formats %j typed one character at a time", (input) => {
    const text = [...input].reduce((typed, character) => formatPhoneInput(typed + character), "");
    expect(text).toBe("622 12 34 56");
  });

  test("leaves no trailing space for backspace to stop on", () => {
    expect(formatPhoneInput("622 ")).toBe("622");
  });

  test.each(["6221234567", "0622123456", "+33622123456", "622123456/664123456", "641123456"])(
    "never turns %s into a valid number",
    (input) => {
      expect(validatePhoneInput(formatPhoneInput(input))).toBe("errors.invalid_phone");
    },
  );
});
