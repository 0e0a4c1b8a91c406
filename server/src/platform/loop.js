import { setTimeout as sleep } from "node:timers/promises";

function ignoreAbortError() {}

/**
 * Runs `task` repeatedly, `intervalMs` after each run ends, and logs its failures.
 * Returns a function that stops the loop and waits for the current run.
 */
export function startLoop(task, { intervalMs, logger }) {
  const controller = new AbortController();
  const { signal } = controller;

  async function runUntilAborted() {
    while (true) {
      await sleep(intervalMs, null, { signal }).catch(ignoreAbortError);
      if (signal.aborted) return;
      await task().catch((error) => logger.error({ err: error }, "periodic task failed"));
    }
  }

  const completion = runUntilAborted();
  return function stopLoop() {
    controller.abort();
    return completion;
  };
}
