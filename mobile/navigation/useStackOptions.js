import { useReducedMotion } from "../hooks/useReducedMotion.js";

export function useStackOptions() {
  const isMotionReduced = useReducedMotion();

  return {
    headerShown: false,
    animation: isMotionReduced ? "none" : "default",
  };
}
