import { SECOND_MS } from "@kolikry/domain";
import { addDuration } from "../platform/clock.js";

const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

/** Returns the columns that schedule the next dispatch of an open delivery after `retryCount` retries. */
export function createRetrySchedule(now, retryCount = 0) {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
  return { retryCount, retryAt: addDuration(now, delayMs) };
}
