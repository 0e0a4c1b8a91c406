import { createFakeDevice } from "@kolikry/mobile/test/support/fakeDevice.js";
import { createBrowserPhotos } from "./browserPhotos.js";
import PreviewDatePicker from "./PreviewDatePicker.js";
import PreviewMapView from "./PreviewMapView.js";

/** Uses sessionStorage, so that each browser tab is a separate phone and survives a reload. */
function createTabStorage(keyPrefix) {
  return {
    getItem: async (key) => sessionStorage.getItem(keyPrefix + key),
    setItem: async (key, text) => sessionStorage.setItem(keyPrefix + key, text),
    removeItem: async (key) => sessionStorage.removeItem(keyPrefix + key),
  };
}

/** Returns the fake device, with browser implementations where the browser has an equivalent. */
export function createBrowserDevice() {
  const device = createFakeDevice();

  const updateNetwork = () => device.network.setConnected(navigator.onLine);
  window.addEventListener("online", updateNetwork);
  window.addEventListener("offline", updateNetwork);
  updateNetwork();

  return {
    ...device,
    storage: createTabStorage("storage:"),
    secureStorage: createTabStorage("secureStorage:"),
    photos: createBrowserPhotos(),
    system: {
      ...device.system,
      getLanguageCode: () => new Intl.Locale(navigator.language).language,
      restartApp: async () => window.location.reload(),
    },
    MapView: PreviewMapView,
    DatePicker: PreviewDatePicker,
    WebSocket,
    httpAdapter: "xhr",
  };
}
