/** Creates a restartable one-shot timer. */
export function createTimer() {
  let pending = null;

  function stopTimer() {
    clearTimeout(pending?.timeoutId);
    pending = null;
  }

  function fireTimer() {
    const { callback } = pending;
    stopTimer();
    callback();
  }

  function startTimer(delayMs, callback) {
    stopTimer();
    pending = {
      callback,
      dueAtMs: Date.now() + delayMs,
      timeoutId: setTimeout(fireTimer, delayMs),
    };
  }

  /** Android pauses `setTimeout` in the background, so the location task calls this instead. */
  function fireTimerIfDue() {
    if (pending && Date.now() >= pending.dueAtMs) fireTimer();
  }

  return { startTimer, stopTimer, fireTimerIfDue };
}
