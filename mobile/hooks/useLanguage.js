import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext.js";

export function useLanguage() {
  const { store, setLanguage } = useServices().language;
  return { language: useStore(store, (state) => state.language), setLanguage };
}
