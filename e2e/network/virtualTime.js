import FakeTimers from "@sinonjs/fake-timers";

const VIRTUAL_STEP_MS = 1000;
const REAL_STEP_MS = 20;

const { setTimeout: setRealTimeout } = globalThis;

/** Waits for `durationMs` of virtual time. */
export function waitFor(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/**
 * Advances this process's timers and the clock of `server` together, faster than real time, so the
 * app runs with its real timeouts. A slow server slows both clocks. Returns the stop function.
 */
export function startVirtualTime(server) {
  const toFake = ["setTimeout", "clearTimeout", "Date"];
  const clock = FakeTimers.install({ now: Date.now(), toFake, shouldClearNativeTimers: true });
  let isRunning = true;

  async function advanceClocks() {
    while (isRunning) {
      await new Promise((resolve) => setRealTimeout(resolve, REAL_STEP_MS));
      await server.advanceClock(VIRTUAL_STEP_MS);
      await clock.tickAsync(VIRTUAL_STEP_MS);
    }
  }

  const loop = advanceClocks();
  return async function stopVirtualTime() {
    isRunning = false;
    await loop;
    clock.uninstall();
  };
}
