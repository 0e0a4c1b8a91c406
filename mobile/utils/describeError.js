import { formatGnf, MIN_WITHDRAWAL_GNF } from "@kolikry/domain";
import { formatDuration } from "./formatters.js";

/** Returns the user's sentence for `error`, chosen by its `code`. Never returns `error.message`. */
export function describeError(error, t) {
  // Rounded up, so that a retry after the stated delay is accepted.
  const retryAfterMinutes = Math.ceil((error.retryAfterSeconds ?? 0) / 60);

  return t([`errors.${error.code}`, "errors.unknown_error"], {
    count: error.remainingAttemptCount,
    delay: formatDuration(retryAfterMinutes * 60),
    minimum: formatGnf(MIN_WITHDRAWAL_GNF),
  });
}
