import { useServices } from "../context/ServicesContext.js";

/** Returns `{callPhone, openAppSettings, openLocationSettings, openBatterySettings}`. */
export function useLinks() {
  return useServices().device.links;
}
