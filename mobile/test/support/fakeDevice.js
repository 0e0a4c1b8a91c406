// In-memory stand-ins for device/index.js. Tests set and read their plain properties.
import { CONAKRY_CENTER } from "@kolikry/domain";

function createEmitter() {
  const listeners = new Set();
  return {
    emitValue: (value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function createFakeStorage(entries) {
  const items = new Map(entries);
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, text) => void items.set(key, text),
    removeItem: async (key) => void items.delete(key),
  };
}

function createFakeAppState() {
  const { emitValue, subscribe } = createEmitter();
  let isActive = true;
  return {
    subscribe,
    isActive: () => isActive,
    setActive(value) {
      isActive = value;
      emitValue(value);
    },
  };
}

function createFakeNetwork() {
  const { emitValue, subscribe } = createEmitter();
  const network = {
    hasSignal: true,
    subscribe,
    isConnected: async () => network.hasSignal,
    setConnected(isConnected) {
      network.hasSignal = isConnected;
      emitValue(isConnected);
    },
  };
  return network;
}

function createFakeLocation() {
  const { emitValue, subscribe } = createEmitter();
  const location = {
    problem: null,
    position: CONAKRY_CENTER,
    lastKnownPosition: null,
    canRunInBackground: true,
    isRunningInBackground: false,
    moveTo(position) {
      location.position = position;
      emitValue(position);
    },
    requestAccess: async () => location.problem,
    checkAccess: async () => location.problem,
    getLastKnownPosition: async () => location.lastKnownPosition,
    async getCurrentPosition() {
      if (!location.position) throw new Error("location.position is null.");
      return location.position;
    },
    async watchPosition(listener) {
      if (location.position) listener(location.position);
      return subscribe(listener);
    },
    async startBackgroundUpdates() {
      if (!location.canRunInBackground) throw new Error("location.canRunInBackground is false.");
      location.isRunningInBackground = true;
    },
    async stopBackgroundUpdates() {
      location.isRunningInBackground = false;
    },
  };
  return location;
}

function createFakeNotifications() {
  const requests = new Map();
  const notifications = {
    isAllowed: true,
    get visible() {
      return new Map([...requests].filter(([, { dueAtMs }]) => dueAtMs <= Date.now()));
    },
    requestPermission: async () => notifications.isAllowed,
    hasPermission: async () => notifications.isAllowed,
    async showNotification({ id, delayMs = 0, ...content }) {
      requests.set(id, { ...content, dueAtMs: Date.now() + delayMs });
    },
    dismissNotification: async (id) => void requests.delete(id),
  };
  return notifications;
}

function createFakePhotos() {
  const photos = {
    isCameraAllowed: true,
    nextUri: "file:///cache/photo.jpg",
    pendingUri: null,
    jpegBytes: new Uint8Array([0xff, 0xd8, 0xff, 0xd9]),
    requests: [],
    deletedUris: [],
    requestCameraAccess: async () => photos.isCameraAllowed,
    async pickPhoto(request) {
      photos.requests.push(request);
      return photos.nextUri;
    },
    async getPendingPhoto() {
      const { pendingUri } = photos;
      photos.pendingUri = null;
      return pendingUri;
    },
    encodeJpeg: async (uri) => ({ uri, byteCount: photos.jpegBytes.length }),
    createFormPart: () => new Blob([photos.jpegBytes], { type: "image/jpeg" }),
    deletePhoto: (uri) => void photos.deletedUris.push(uri),
    createImageSource: (uri, headers) => ({ uri, headers }),
  };
  return photos;
}

function createFakeLinks() {
  const opened = [];
  async function openLink(target) {
    opened.push(target);
    return true;
  }
  return {
    opened,
    callPhone: (phone) => openLink(`tel:${phone}`),
    openAppSettings: () => openLink("app-settings"),
    openLocationSettings: () => openLink("location-settings"),
    openBatterySettings: () => openLink("battery-settings"),
  };
}

function createFakeMail() {
  const mail = {
    isAvailable: true,
    drafts: [],
    async composeMail(draft) {
      if (mail.isAvailable) mail.drafts.push(draft);
      return mail.isAvailable;
    },
  };
  return mail;
}

function createFakeFeedback() {
  const ringer = {
    isRinging: false,
    startRinging: () => (ringer.isRinging = true),
    stopRinging: () => (ringer.isRinging = false),
  };
  const display = { isKeptAwake: false, setKeepAwake: (value) => (display.isKeptAwake = value) };
  const haptics = { playTap() {}, playSuccess() {}, playError() {} };
  return { ringer, display, haptics };
}

function createFakeSystem() {
  const createHexDigit = () => Math.floor(Math.random() * 16).toString(16);
  const system = {
    languageCode: "en",
    restartCount: 0,
    getLanguageCode: () => system.languageCode,
    createUuid: () => "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, createHexDigit),
    restartApp: async () => void (system.restartCount += 1),
  };
  return system;
}

export function createFakeDevice() {
  return {
    storage: createFakeStorage(),
    secureStorage: createFakeStorage(),
    appState: createFakeAppState(),
    network: createFakeNetwork(),
    location: createFakeLocation(),
    notifications: createFakeNotifications(),
    photos: createFakePhotos(),
    links: createFakeLinks(),
    mail: createFakeMail(),
    system: createFakeSystem(),
    ...createFakeFeedback(),
  };
}

/** Replaces the storage by a copy, so that services that were "killed" can no longer write to it. */
export function detachStorage(device) {
  device.storage = createFakeStorage(device.storage.items);
  device.secureStorage = createFakeStorage(device.secureStorage.items);
}
