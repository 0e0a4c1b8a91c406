import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext.js";

/**
 * `outcome` is null or `{type, delivery, isQueued, hasParcel, errorCode}`, where `type` is
 * "delivered", "problem" (the courier cancelled), "cancelled" (operations did) or "refused".
 */
export function useDeliveryOutcome() {
  const { store, dismissOutcome } = useServices().deliveries;
  return { outcome: useStore(store, (state) => state.outcome), dismissOutcome };
}
