import { useServices } from "../context/ServicesContext.js";

/** Returns `{playTap, playSuccess, playError}`. */
export function useHaptics() {
  return useServices().device.haptics;
}
