import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  calculateEarning,
  formatGnf,
  formatSignedAmount,
  getWithdrawalRefusal,
  parseAmount,
} from "../src/index.js";
import { readCases } from "./readCases.js";

describe("calculateEarning", () => {
  for (const { tripMeters, expectedGnf } of readCases("earnings.json")) {
    test(`pays ${expectedGnf} GNF for ${tripMeters} m`, () => {
      assert.equal(calculateEarning(tripMeters), expectedGnf);
    });
  }
});

describe("parseAmount", () => {
  for (const { input, expected } of readCases("amounts.json")) {
    test(`parses ${JSON.stringify(input)} as ${expected}`, () => {
      assert.equal(parseAmount(input), expected);
    });
  }

  test("rejects mixed separators, since the last one is a decimal mark", () => {
    assert.equal(parseAmount("1.250,000"), null);
  });

  test("rejects an amount above the safe integer range", () => {
    assert.equal(parseAmount("9".repeat(20)), null);
  });
});

describe("amount formatting", () => {
  test("separates thousands and the currency with no-break spaces", () => {
    assert.equal(formatGnf(1_250_000), "1\u00a0250\u00a0000\u00a0GNF");
  });

  test("prefixes a credit with a plus sign", () => {
    assert.equal(formatSignedAmount(500), "+500");
  });

  test("prefixes a debit with a minus sign", () => {
    assert.equal(formatSignedAmount(-5000), "\u22125\u00a0000");
  });
});

describe("getWithdrawalRefusal", () => {
  test("allows the minimum when it is the whole balance", () => {
    const request = { amountGnf: 5000, balanceGnf: 5000, hasOpenWithdrawal: false };
    assert.equal(getWithdrawalRefusal(request), null);
  });

  test("reports below_minimum before any other refusal", () => {
    const request = { amountGnf: 4999, balanceGnf: 0, hasOpenWithdrawal: true };
    assert.equal(getWithdrawalRefusal(request), "below_minimum");
  });

  test("reports open_withdrawal before insufficient_balance", () => {
    const request = { amountGnf: 5000, balanceGnf: 0, hasOpenWithdrawal: true };
    assert.equal(getWithdrawalRefusal(request), "open_withdrawal");
  });
});
