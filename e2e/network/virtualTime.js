import FakeTimers from "@sinonjs/fake-timers";

const VIRTUAL_STEP_MS = 1000;
const REAL_STEP_MS = 20;

const { setTimeout: setRealTimeout } = globalThis;

/** Waits for `durationMs` of virtual time. */
export function waitForDuration(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/**
 * Freezes this process's timers. After `startClocks`, they advance with the clock of `server`, faster
 * than real time, so the app runs with its real timeouts. A slow server slows both clocks.
 */
export function installVirtualTime(server) {
  const toFake = ["setTimeout", "clearTimeout", "Date"];
  const clock = FakeTimers.install({ now: Date.now(), toFake, shouldClearNativeTimers: true });
  let isRunning = false;
  let loopCompletion = null;

  async function advanceClocks() {
    while (isRunning) {
      await new Promise((resolve) => setRealTimeout(resolve, REAL_STEP_MS));
      await server.advanceClock(VIRTUAL_STEP_MS);
      await clock.tickAsync(VIRTUAL_STEP_MS);
    }
  }

  function startClocks() {
    isRunning = true;
    loopCompletion = advanceClocks();
  }

  async function restoreRealTime() {
    isRunning = false;
    await loopCompletion;
    clock.uninstall();
  }

  return { startClocks, restoreRealTime };
}
