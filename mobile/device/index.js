import { appState } from "./appState.js";
import DatePicker from "./DatePicker.js";
import { display } from "./display.js";
import { haptics } from "./haptics.js";
import { links } from "./links.js";
import { location } from "./location.js";
import { mail } from "./mail.js";
import MapView from "./MapView.js";
import { network } from "./network.js";
import { notifications } from "./notifications.js";
import { photos } from "./photos.js";
import { ringer } from "./ringer.js";
import { secureStorage, storage } from "./storage.js";
import { system } from "./system.js";

/** Everything that the app needs from the phone. An entry point passes it to `createServices`. */
export const device = {
  appState,
  display,
  haptics,
  links,
  location,
  mail,
  network,
  notifications,
  photos,
  ringer,
  secureStorage,
  storage,
  system,
  DatePicker,
  MapView,
  WebSocket,
  httpAdapter: "xhr",
};
