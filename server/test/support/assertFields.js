import assert from "node:assert/strict";

/** Asserts that `actual` has the values of `expected`, and ignores its other properties. */
export function assertFields(actual, expected) {
  const actualFields = Object.keys(expected).map((name) => [name, actual[name]]);
  assert.deepEqual(Object.fromEntries(actualFields), expected);
}
