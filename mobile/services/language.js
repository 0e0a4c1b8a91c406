import { DEFAULT_LOCALE, LOCALES } from "@kolikry/domain";
import { createI18n } from "../locales/index.js";
import { createPersistedStore } from "./persistedStore.js";
import { createRetryingTask } from "./retry.js";

/** Holds the app's language, and copies it to the server, which writes its SMS in it. */
export function createLanguage({ device, courier }) {
  const systemLanguage = device.system.getLanguageCode();
  const initialLanguage = LOCALES.includes(systemLanguage) ? systemLanguage : DEFAULT_LOCALE;
  const store = createPersistedStore(device.storage, "language", { language: initialLanguage });
  const i18n = createI18n(initialLanguage);

  const getLanguage = () => store.getState().language;

  const syncTask = createRetryingTask(async () => {
    const serverLocale = courier.getData()?.locale;
    const locale = getLanguage();
    if (serverLocale && serverLocale !== locale) await courier.updateFields({ locale });
  });

  function setLanguage(language) {
    store.setState({ language });
    syncTask.runTask();
  }

  store.subscribe(({ language }) => i18n.changeLanguage(language));
  return {
    store,
    i18n,
    getLanguage,
    setLanguage,
    syncLanguage: syncTask.runTask,
    cancelRetry: syncTask.cancelRetry,
  };
}
