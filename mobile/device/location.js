import { POSITION_INTERVAL_MS, SECOND_MS } from "@kolikry/domain";
import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { COLORS } from "../constants/theme.js";

const TASK_NAME = "position-updates";
// Five decimals are about one metre, and keep each report short.
const COORDINATE_DECIMALS = 5;

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.High,
  timeInterval: 5 * SECOND_MS,
  distanceInterval: 10,
  mayShowUserSettingsDialog: false,
};

// Without `distanceInterval: 0` and `pausesUpdatesAutomatically: false`, a parked phone gets no fix.
const TASK_OPTIONS = {
  accuracy: Location.Accuracy.High,
  timeInterval: POSITION_INTERVAL_MS,
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

function toPosition({ coords }) {
  return {
    lat: Number(coords.latitude.toFixed(COORDINATE_DECIMALS)),
    lon: Number(coords.longitude.toFixed(COORDINATE_DECIMALS)),
  };
}

async function getAccessProblem(permission) {
  // Checked first, because iOS reports the permission as denied while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) return "location_disabled";
  if (!permission.granted) return "location_denied";
  const { accuracy } = permission.android ?? permission.ios ?? {};
  return accuracy === "coarse" || accuracy === "reduced" ? "location_approximate" : null;
}

export const location = {
  requestAccess: async () => getAccessProblem(await Location.requestForegroundPermissionsAsync()),
  checkAccess: async () => getAccessProblem(await Location.getForegroundPermissionsAsync()),

  async getCurrentPosition() {
    return toPosition(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }));
  },

  async getLastKnownPosition(maxAgeMs) {
    const fix = await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs });
    return fix && toPosition(fix);
  },

  async watchPosition(listener) {
    const handleFix = (fix) => listener(toPosition(fix));
    const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, handleFix);
    return () => subscription.remove();
  },

  /** `title` and `body` are the texts of Android's foreground service notification. */
  startBackgroundUpdates({ title, body }) {
    return Location.startLocationUpdatesAsync(TASK_NAME, {
      ...TASK_OPTIONS,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        notificationColor: COLORS.brand,
      },
    });
  },

  async stopBackgroundUpdates() {
    if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};

/** Must be called in the entry point's module scope, because a headless start mounts nothing. */
export function defineLocationTask(handlePosition) {
  TaskManager.defineTask(TASK_NAME, async ({ data, error }) => {
    const fix = error ? null : data.locations.at(-1);
    if (fix) await handlePosition(toPosition(fix));
  });
}
