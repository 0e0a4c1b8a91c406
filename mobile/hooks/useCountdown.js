import { SECOND_MS } from "@kolikry/domain";
import { useCallback, useSyncExternalStore } from "react";

function getRemainingMs(deadlineMs) {
  return Math.max(0, deadlineMs - Date.now());
}

function subscribeToTicks(deadlineMs, onTick) {
  let timeoutId;

  function handleTick() {
    onTick();
    const remainingMs = getRemainingMs(deadlineMs);
    if (remainingMs > 0) timeoutId = setTimeout(handleTick, remainingMs % SECOND_MS || SECOND_MS);
  }

  handleTick();
  return () => clearTimeout(timeoutId);
}

/**
 * Returns the whole seconds until `deadlineMs`. It reads the clock instead of counting ticks,
 * because timers pause in the background.
 */
export function useCountdown(deadlineMs) {
  const subscribe = useCallback((onTick) => subscribeToTicks(deadlineMs, onTick), [deadlineMs]);
  return useSyncExternalStore(subscribe, () => Math.ceil(getRemainingMs(deadlineMs) / SECOND_MS));
}
