import { reloadAppAsync } from "expo";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";

export const system = {
  getLanguageCode: () => getLocales()[0].languageCode,
  createUuid: randomUUID,
  restartApp: () => reloadAppAsync(),
};
