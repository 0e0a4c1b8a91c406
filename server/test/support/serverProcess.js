// Imports Node built-ins only, so that it loads inside Jest, where the server cannot.
import { spawn } from "node:child_process";
import { once } from "node:events";

const START_CALL_ID = 0;
const NODE_ARGUMENTS = ["--eval", 'import("@kolikry/server/test/support/serverProcessMain.js")'];

/**
 * Runs `startTestServer(options)` in a child process. `callFixture(name, ...parameters)` runs the
 * fixture of that name there, with JSON parameters and result.
 */
export async function startServerProcess(options = {}) {
  const child = spawn(process.execPath, NODE_ARGUMENTS, {
    env: { ...process.env, TEST_SERVER_OPTIONS: JSON.stringify(options) },
    stdio: ["ignore", "inherit", "inherit", "ipc"],
  });
  const exit = once(child, "exit");
  const pendingCalls = new Map();
  let lastCallId = START_CALL_ID;

  child.on("message", ({ callId, result, errorMessage }) => {
    const { resolve, reject } = pendingCalls.get(callId);
    pendingCalls.delete(callId);
    if (errorMessage) reject(new Error(errorMessage));
    else resolve(result);
  });
  child.on("exit", (exitCode) => {
    pendingCalls.forEach(({ reject }) => reject(new Error(`Server exited with code ${exitCode}`)));
  });

  function waitForResult(callId) {
    return new Promise((resolve, reject) => pendingCalls.set(callId, { resolve, reject }));
  }

  function callFixture(name, ...parameters) {
    const callId = ++lastCallId;
    child.send({ callId, name, parameters });
    return waitForResult(callId);
  }

  async function close() {
    child.disconnect();
    await exit;
  }

  const { url, databaseUrl } = await waitForResult(START_CALL_ID);
  const advanceClock = (durationMs) => callFixture("advanceClock", durationMs);
  return { url, databaseUrl, callFixture, advanceClock, close };
}
