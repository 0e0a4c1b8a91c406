import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext.js";
import { useQueuedStepCount } from "./useQueuedStepCount.js";

/** `isConnected` is false without a network, and also when the server is unreachable. */
export function useConnectivity() {
  const { connectivity } = useServices();
  return {
    isConnected: useStore(connectivity.store, (state) => state.isConnected),
    queuedStepCount: useQueuedStepCount(),
  };
}
