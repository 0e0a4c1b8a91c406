import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext.js";
import { selectOwnQueue } from "../services/deliveryState.js";

/** `isConnected` is false without a network, and also when the server is unreachable. */
export function useConnectivity() {
  const { connectivity, deliveries } = useServices();
  return {
    isConnected: useStore(connectivity.store, (state) => state.isConnected),
    queuedStepCount: useStore(deliveries.store, (state) => selectOwnQueue(state).length),
  };
}
