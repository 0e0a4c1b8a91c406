import assert from "node:assert/strict";
import { readdir } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import { AUDIT_ACTIONS, BACKOFFICE_ERROR_STATUSES, GENERAL_ERROR_STATUSES } from "@kolikry/domain";

function flattenCatalogue(value, key) {
  if (typeof value === "string") return [[key, value]];
  return Object.entries(value).flatMap(([name, child]) =>
    flattenCatalogue(child, `${key}.${name}`),
  );
}

/** Returns the texts of `language`, keyed as `AREA.key`. */
async function loadTexts(language) {
  const directoryUrl = new URL(`../src/locales/${language}/`, import.meta.url);
  const entries = [];
  for (const fileName of await readdir(directoryUrl)) {
    const { default: catalogue } = await import(new URL(fileName, directoryUrl));
    entries.push(...flattenCatalogue(catalogue, path.parse(fileName).name));
  }
  return Object.fromEntries(entries);
}

function listPlaceholders(texts) {
  return Object.entries(texts).flatMap(([key, text]) =>
    (text.match(/{{.*?}}/g) ?? []).map((placeholder) => `${key} ${placeholder}`),
  );
}

const french = await loadTexts("fr");
const english = await loadTexts("en");

test("French and English have the same keys", () => {
  assert.deepEqual(Object.keys(french).sort(), Object.keys(english).sort());
});

test("French and English have the same placeholders", () => {
  assert.deepEqual(listPlaceholders(french).sort(), listPlaceholders(english).sort());
});

test("every refusal code has a sentence", () => {
  const codes = Object.keys({ ...GENERAL_ERROR_STATUSES, ...BACKOFFICE_ERROR_STATUSES });
  const missingCodes = codes.filter((code) => !french[`errors.${code}`]);
  assert.deepEqual(missingCodes, []);
});

test("every audit action has a label", () => {
  const missingActions = AUDIT_ACTIONS.filter((action) => !french[`audit.actions.${action}`]);
  assert.deepEqual(missingActions, []);
});
