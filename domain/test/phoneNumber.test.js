import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  formatNationalNumber,
  formatPhoneNumber,
  hasOperatorMismatch,
  parsePhoneNumber,
} from "../src/index.js";
import { readCases } from "./readCases.js";

describe("parsePhoneNumber", () => {
  for (const { input, expected } of readCases("phone-numbers.json")) {
    test(`parses ${JSON.stringify(input)} as ${expected}`, () => {
      assert.equal(parsePhoneNumber(input), expected);
    });
  }
});

describe("phone number formatting", () => {
  test("groups a Guinean number", () => {
    assert.equal(formatPhoneNumber("+224622123456"), "+224 622 12 34 56");
  });

  test("leaves a foreign number in E.164", () => {
    assert.equal(formatPhoneNumber("+33622123456"), "+33622123456");
  });

  test("groups an incomplete national number", () => {
    assert.equal(formatNationalNumber("622123"), "622 12 3");
  });
});

describe("hasOperatorMismatch", () => {
  for (const [operator, number, expected] of [
    ["orange", "+224611123456", false],
    ["orange", "+224664123456", true],
    ["mtn", "+224664123456", false],
    ["mtn", "+224622123456", true],
    ["wave", "+224655123456", false],
  ]) {
    test(`is ${expected} for ${operator} and ${number}`, () => {
      assert.equal(hasOperatorMismatch(operator, number), expected);
    });
  }
});
