import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import { waitUntil } from "@kolikry/server/test/support/waitUntil.js";
import getPort from "get-port";
import { formatKannelConfig, LOOPBACK_ADDRESS } from "./kannelConfig.js";

const BEARERBOX = "/usr/sbin/bearerbox";
const SMSBOX = "/usr/sbin/smsbox";
const FAKE_SMSC = "/usr/lib/kannel/test/fakesmsc";
const RECEIVED_MESSAGE_LINE = /Got message \d+: <(?<from>\S+) (?<to>\S+) text (?<text>.*)>$/;

function assertKannelIsInstalled() {
  const missingFile = [BEARERBOX, SMSBOX, FAKE_SMSC].find((file) => !existsSync(file));
  if (missingFile) {
    throw new Error(`${missingFile} is missing: install the packages kannel and kannel-extras`);
  }
}

async function findFreePorts() {
  const ports = {};
  for (const name of ["adminPort", "smsboxPort", "smscPort", "sendSmsPort"]) {
    ports[name] = await getPort({ host: LOOPBACK_ADDRESS });
  }
  return ports;
}

/** Starts Kannel and its fake SMSC. `listMessages()` returns the `{from, to, text}` it received. */
export async function startKannel() {
  assertKannelIsInstalled();
  const directory = await mkdtemp(path.join(tmpdir(), "kolikry-kannel-"));
  const configFile = path.join(directory, "kannel.conf");
  const ports = await findFreePorts();
  await writeFile(configFile, formatKannelConfig(ports));
  const processes = [];

  /** Resolves to the growing list of log lines, once one of them includes `readyText`. */
  async function startProcess(file, commandArguments, readyText) {
    const child = spawn(file, commandArguments, { stdio: ["ignore", "ignore", "pipe"] });
    processes.push({ child, exit: once(child, "exit") });
    const logLines = [];
    createInterface(child.stderr).on("line", (line) => logLines.push(line));
    await waitUntil(() => {
      if (child.exitCode !== null) throw new Error(`${file} exited:\n${logLines.join("\n")}`);
      return logLines.some((line) => line.includes(readyText));
    });
    return logLines;
  }

  async function stop() {
    processes.forEach(({ child }) => child.kill("SIGKILL"));
    await Promise.all(processes.map(({ exit }) => exit));
    await rm(directory, { recursive: true });
  }

  try {
    await startProcess(BEARERBOX, [configFile], "Start-up done");
    // fakesmsc requires a message to send, even with a count of 0.
    const smscArguments = [
      "-H",
      LOOPBACK_ADDRESS,
      "-r",
      ports.smscPort,
      "-m",
      0,
      "1 2 text unused",
    ];
    const smscLog = await startProcess(FAKE_SMSC, smscArguments, "fakesmsc starting");
    await startProcess(SMSBOX, [configFile], "Connected to bearerbox");
    const listMessages = () =>
      smscLog.flatMap((line) => RECEIVED_MESSAGE_LINE.exec(line)?.groups ?? []);
    return { url: `http://${LOOPBACK_ADDRESS}:${ports.sendSmsPort}`, listMessages, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
