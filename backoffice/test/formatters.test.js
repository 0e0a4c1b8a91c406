import assert from "node:assert/strict";
import { test } from "node:test";
import { createFormatters } from "../src/utils/formatters.js";

const CASES = [
  ["fr", "formatDate", "2027-03-01", "1er mars 2027"],
  ["fr", "formatDate", "2027-03-11", "11 mars 2027"],
  ["fr", "formatDateTime", "2027-03-01T01:01:00Z", "1er mars 2027, 01:01"],
  ["en", "formatDate", "2027-03-01", "1 Mar 2027"],
  ["en", "formatTime", "2027-03-01T23:30:00Z", "23:30"],
];

for (const [language, formatterName, timestamp, expected] of CASES) {
  test(`${formatterName} writes ${timestamp} as "${expected}" in ${language}`, () => {
    assert.equal(createFormatters(language)[formatterName](timestamp), expected);
  });
}
