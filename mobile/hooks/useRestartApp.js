import { useServices } from "../context/ServicesContext.js";

export function useRestartApp() {
  const { device, stop } = useServices();
  return async function restartApp() {
    await stop();
    await device.system.restartApp();
  };
}
