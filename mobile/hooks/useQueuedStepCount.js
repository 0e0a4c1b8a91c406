import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext.js";
import { selectOwnQueue } from "../services/deliveryState.js";

export function useQueuedStepCount() {
  const { deliveries } = useServices();
  return useStore(deliveries.store, (state) => selectOwnQueue(state).length);
}
