import { createContext, useContext } from "react";

export const WindowInsetsContext = createContext(null);

/** Returns the safe-area insets of the whole window, which a modal covers, unlike a screen. */
export function useWindowInsets() {
  return useContext(WindowInsetsContext);
}
