import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext.js";

/** Returns `{offer, status, deadlineMs, error}` and the actions, none of which rejects. */
export function useOffer() {
  const { store, accept, decline, dismiss } = useServices().offers;
  return { ...useStore(store), accept, decline, dismiss };
}
