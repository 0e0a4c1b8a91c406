import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 10;
const DEFAULT_TIMEOUT_MS = 20_000;

/** Polls `getValue` and resolves to its first truthy result. */
export async function waitUntil(getValue, timeoutMs = DEFAULT_TIMEOUT_MS) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition not met within timeoutMs ${timeoutMs}: ${getValue}`);
}
