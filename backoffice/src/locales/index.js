import { DEFAULT_LOCALE, LOCALES } from "@kolikry/domain";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";

const LANGUAGE_STORAGE_KEY = "kolikry.language";

/** Reads each ./LANGUAGE/AREA.js as the keys `AREA.*` of that language. */
function loadResources() {
  const resources = Object.fromEntries(LOCALES.map((language) => [language, { translation: {} }]));
  const catalogues = import.meta.glob("./*/*.js", { eager: true, import: "default" });
  for (const [path, catalogue] of Object.entries(catalogues)) {
    const [, language, area] = path.match(/(\w+)\/(\w+)\.js$/);
    resources[language].translation[area] = catalogue;
  }
  return resources;
}

function detectLanguage() {
  const candidates = [localStorage.getItem(LANGUAGE_STORAGE_KEY), navigator.language.slice(0, 2)];
  return candidates.find((language) => LOCALES.includes(language)) ?? DEFAULT_LOCALE;
}

i18next.on("languageChanged", (language) => {
  document.documentElement.lang = language;
  localStorage.setItem(LANGUAGE_STORAGE_KEY, language);
});

i18next.use(initReactI18next).init({
  resources: loadResources(),
  lng: detectLanguage(),
  interpolation: { escapeValue: false }, // React escapes text.
});
