export const systemClock = { now: () => new Date() };

export function addDuration(timestamp, durationMs) {
  return new Date(timestamp.getTime() + durationMs);
}

export function subtractDuration(timestamp, durationMs) {
  return addDuration(timestamp, -durationMs);
}
