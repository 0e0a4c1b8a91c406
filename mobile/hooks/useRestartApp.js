import { useServices } from "../context/ServicesContext.js";

export function useRestartApp() {
  const { device, stopServices } = useServices();
  return async function restartApp() {
    await stopServices();
    await device.system.restartApp();
  };
}
