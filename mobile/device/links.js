import * as Linking from "expo-linking";

/** Opens an Android settings page, or the app's own settings where `action` does not exist. */
function openSystemSettings(action) {
  return Linking.sendIntent(action).catch(() => Linking.openSettings());
}

export const links = {
  /** Resolves to false if the device has no dialer. */
  async callPhone(phone) {
    try {
      await Linking.openURL(`tel:${phone}`);
      return true;
    } catch {
      return false;
    }
  },
  openAppSettings: () => Linking.openSettings(),
  openLocationSettings: () => openSystemSettings("android.settings.LOCATION_SOURCE_SETTINGS"),
  openBatterySettings: () =>
    openSystemSettings("android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS"),
};
