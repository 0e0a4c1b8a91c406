import { useServices } from "../context/ServicesContext.js";

export function useAppVersion() {
  return useServices().config.appVersion;
}
