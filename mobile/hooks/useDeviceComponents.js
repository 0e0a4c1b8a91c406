import { useServices } from "../context/ServicesContext.js";

/** Returns the native views, which the entry point passes in. */
export function useDeviceComponents() {
  const { MapView, DatePicker } = useServices().device;
  return { MapView, DatePicker };
}
