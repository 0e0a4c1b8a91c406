import { setTimeout as sleep } from "node:timers/promises";

/**
 * Runs `task` repeatedly, `intervalMs` after each run ends, and logs its failures.
 * Returns a function that stops the loop and waits for the current run.
 */
export function startLoop(task, { intervalMs, logger }) {
  const controller = new AbortController();
  const { signal } = controller;

  async function runUntilAborted() {
    while (await sleep(intervalMs, true, { signal }).catch(() => false)) {
      await task().catch((error) => logger.error({ err: error }, "periodic task failed"));
    }
  }

  const completion = runUntilAborted();
  return function stopLoop() {
    controller.abort();
    return completion;
  };
}
