import { SECOND_MS } from "@kolikry/domain";
import { AppError, isTransientError } from "./errors.js";
import { createSerialExecutor } from "./serialExecutor.js";
import { createTimer } from "./timer.js";

const INITIAL_BACKOFF_MS = SECOND_MS;
export const MAX_BACKOFF_MS = 20 * SECOND_MS;

/** Returns an exponential delay with jitter, so that phones do not all retry at the same time. */
export function calculateBackoffMs(failureCount) {
  const ceilingMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return (ceilingMs * (1 + Math.random())) / 2;
}

/**
 * Wraps the idempotent `operation` so that it is repeated with backoff after a transient error.
 * `runTask` resolves when one attempt that started after the call has ended, even if it failed.
 */
export function createRetryingTask(operation) {
  const enqueueOperation = createSerialExecutor();
  const retryTimer = createTimer();
  let failureCount = 0;
  let queuedAttempt = null;

  async function runAttempt() {
    queuedAttempt = null;
    retryTimer.stopTimer();
    try {
      await operation();
      failureCount = 0;
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      if (!isTransientError(error)) return;
      failureCount += 1;
      retryTimer.startTimer(calculateBackoffMs(failureCount), runTask);
    }
  }

  function runTask() {
    queuedAttempt ??= enqueueOperation(runAttempt);
    return queuedAttempt;
  }

  return { runTask, cancelRetry: retryTimer.stopTimer };
}
