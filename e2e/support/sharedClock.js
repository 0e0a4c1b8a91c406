import { readFileSync, renameSync, writeFileSync } from "node:fs";

/**
 * Returns the system clock plus the offset in milliseconds that `offsetFile` holds. All processes
 * that share the file advance at the same instant, and a restarted one keeps the time.
 */
export function createSharedClock(offsetFile) {
  const readOffsetMs = () => Number(readFileSync(offsetFile, "utf8"));
  return {
    now: () => new Date(Date.now() + readOffsetMs()),
    advanceTime(durationMs) {
      // A rename is atomic, so no process reads a partial file.
      writeFileSync(`${offsetFile}.next`, String(readOffsetMs() + durationMs));
      renameSync(`${offsetFile}.next`, offsetFile);
    },
  };
}
