import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext.js";

/** Returns `{offer, status, deadlineMs, error}` and the actions, none of which rejects. */
export function useOffer() {
  const { store, acceptOffer, declineOffer, dismissOffer } = useServices().offers;
  return { ...useStore(store), acceptOffer, declineOffer, dismissOffer };
}
