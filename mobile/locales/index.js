// Hermes has no Intl.PluralRules, without which i18next treats 0 as plural in French.
import "intl-pluralrules";
import { DEFAULT_LOCALE } from "@kolikry/domain";
import { createInstance } from "i18next";
import * as en from "./en/index.js";
import * as fr from "./fr/index.js";

// French puts a space before some punctuation marks, where a line must not break.
const noBreakPunctuation = {
  type: "postProcessor",
  name: "noBreakPunctuation",
  process: (text) => text.replace(/ ([:;?!%»])/g, "\u00a0$1").replace(/« /g, "«\u00a0"),
};

/** Returns an initialized i18next instance for `language`. */
export function createI18n(language) {
  const i18n = createInstance().use(noBreakPunctuation);
  i18n.init({
    lng: language,
    fallbackLng: DEFAULT_LOCALE,
    resources: { en: { translation: { ...en } }, fr: { translation: { ...fr } } },
    initAsync: false,
    postProcess: noBreakPunctuation.name,
    // React Native renders no HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
