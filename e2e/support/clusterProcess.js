import assert from "node:assert/strict";
import { fork } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { waitUntil } from "@kolikry/server/test/support/waitUntil.js";

const ENTRY_POINT = path.join(import.meta.dirname, "serverMain.js");

/** Starts a server process that can be stopped and started again. `url` is null while it is down. */
export async function startClusterProcess(options) {
  const clusterProcess = { url: null, start, stop };
  let child;

  async function start() {
    const env = { ...process.env, SERVER_OPTIONS: JSON.stringify(options) };
    child = fork(ENTRY_POINT, { env, execArgv: [] });
    child.on("exit", (exitCode) => {
      clusterProcess.url = null;
      assert(child.killed, `Server process exited by itself with exitCode ${exitCode}`);
    });
    [clusterProcess.url] = await once(child, "message");
  }

  /** Sends `signal` and resolves to the exit code. */
  async function stop(signal) {
    child.kill(signal);
    await waitUntil(() => child.exitCode !== null || child.signalCode !== null);
    return child.exitCode;
  }

  await start();
  return clusterProcess;
}

export function listRunningUrls(processes) {
  return processes.map(({ url }) => url).filter(Boolean);
}
