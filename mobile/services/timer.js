/** Creates a restartable one-shot timer. */
export function createTimer() {
  let pending = null;

  function stop() {
    clearTimeout(pending?.timeoutId);
    pending = null;
  }

  function fire() {
    const { callback } = pending;
    stop();
    callback();
  }

  function start(delayMs, callback) {
    stop();
    pending = { callback, dueAtMs: Date.now() + delayMs, timeoutId: setTimeout(fire, delayMs) };
  }

  /** Android pauses `setTimeout` in the background, so the location task calls this instead. */
  function fireIfDue() {
    if (pending && Date.now() >= pending.dueAtMs) fire();
  }

  return { start, stop, fireIfDue };
}
