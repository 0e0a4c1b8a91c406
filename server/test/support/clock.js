/** Returns a clock that follows `getBaseTimeMs()`, plus the durations passed to `advanceTime`. */
export function createAdjustableClock(getBaseTimeMs = Date.now) {
  let offsetMs = 0;
  return {
    now: () => new Date(getBaseTimeMs() + offsetMs),
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}

/** Returns a clock that moves only through `advanceTime`. */
export function createFrozenClock(timestamp = "2027-01-08T12:00:00Z") {
  return createAdjustableClock(() => new Date(timestamp).getTime());
}
