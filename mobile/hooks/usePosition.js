import { useEffect } from "react";
import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext.js";

/** Returns `{lat, lon}` or null. It re-renders on each move, so only the map should call it. */
export function usePosition() {
  const { position } = useServices();
  useEffect(() => position.retainWatch(), [position]);
  return useStore(position.store, (state) => state.position);
}
