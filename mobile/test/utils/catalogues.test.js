import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { COURIER_ERROR_STATUSES, GENERAL_ERROR_STATUSES, LOCALES } from "@kolikry/domain";
import * as en from "../../locales/en/index.js";
import * as fr from "../../locales/fr/index.js";
import { createI18n } from "../../locales/index.js";
import { describeError } from "../../utils/describeError.js";

const SOURCE_DIRECTORIES = [
  "components",
  "context",
  "hooks",
  "navigation",
  "screens",
  "services",
  "utils",
];
/** Failures that the phone detects itself. The server's codes are in the domain package. */
const CLIENT_ERROR_CODES = [
  "network_error",
  "timeout",
  "location_denied",
  "location_approximate",
  "location_disabled",
  "location_unavailable",
  "camera_denied",
  "photo_unreadable",
  "storage_failed",
  "withdrawal_unconfirmed",
  "unknown_error",
];
const ERROR_CODES = [
  ...Object.keys(GENERAL_ERROR_STATUSES),
  ...Object.keys(COURIER_ERROR_STATUSES),
  ...CLIENT_ERROR_CODES,
];

/** Returns `[key, placeholders]` for each text of `catalogue`. */
function listEntries(catalogue, keyPrefix = "") {
  return Object.entries(catalogue).flatMap(([name, value]) =>
    typeof value === "string"
      ? [[keyPrefix + name, new Set(value.match(/{{\w+}}/g))]]
      : listEntries(value, `${keyPrefix}${name}.`),
  );
}

/** Returns the keys that the files under `directory` pass to `t` as string literals. */
function listUsedKeys(directory) {
  const directoryPath = path.join(__dirname, "../..", directory);
  const fileNames = readdirSync(directoryPath, { recursive: true }).filter((name) =>
    name.endsWith(".js"),
  );
  return fileNames.flatMap((fileName) => {
    const source = readFileSync(path.join(directoryPath, fileName), "utf8");
    const keyPrefix = /keyPrefix: "(.+?)"/.exec(source)?.[1];
    return [...source.matchAll(/\bt\("([\w.]+)"/g)].map(([, key]) =>
      keyPrefix ? `${keyPrefix}.${key}` : key,
    );
  });
}

test("both catalogues have the same keys and placeholders", () => {
  expect(Object.fromEntries(listEntries(fr))).toEqual(Object.fromEntries(listEntries(en)));
});

test("every key that the code names is in the catalogues", () => {
  const i18n = createI18n("fr");
  const missingKeys = SOURCE_DIRECTORIES.flatMap(listUsedKeys).filter(
    (key) => !i18n.exists(key, { count: 1 }),
  );
  expect(missingKeys).toEqual([]);
});

test("every error code has a sentence", () => {
  expect(ERROR_CODES.filter((code) => !fr.errors[code])).toEqual([]);
});

test.each(LOCALES)("no %s error sentence has an unfilled placeholder", (language) => {
  const { t } = createI18n(language);
  const sentences = ERROR_CODES.map((code) => describeError({ code }, t));
  expect(sentences.filter((sentence) => /{{|undefined|NaN/.test(sentence))).toEqual([]);
});

test("an unknown error never shows its own message", () => {
  const sentence = describeError(new TypeError("x is undefined"), createI18n("en").t);
  expect(sentence).toBe("Something went wrong. Try again.");
});

test("French punctuation never starts a line", () => {
  expect(createI18n("fr").t("profile.signOut.title")).toBe("Vous déconnecter\u00a0?");
});

test("zero is singular in French on an engine without Intl.PluralRules", () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  try {
    jest.resetModules();
    const { t } = jest.requireActual("../../locales/index.js").createI18n("fr");
    expect(t("documents.acceptedCount", { count: 0, total: 3 })).toBe("0 sur 3 validé");
  } finally {
    Intl.PluralRules = PluralRules;
  }
});
