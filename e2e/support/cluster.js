import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createDatabase } from "@kolikry/server/src/platform/database.js";
import { startKannelStub } from "@kolikry/server/test/support/kannelStub.js";
import { createLocalConfig } from "@kolikry/server/test/support/localConfig.js";
import {
  createTemporaryDatabase,
  dropDatabase,
} from "@kolikry/server/test/support/localDatabase.js";
import { startSmtpListener } from "@kolikry/server/test/support/smtpListener.js";
import { createLoopbackWebhookClient } from "@kolikry/server/test/support/webhookClient.js";
import { startWebhookReceiver } from "@kolikry/server/test/support/webhookReceiver.js";
import sql from "sql-template-tag";
import { startClusterProcess } from "./clusterProcess.js";
import { createFailoverClient } from "./failoverClient.js";
import { createSharedClock } from "./sharedClock.js";
import { startTcpProxy } from "./tcpProxy.js";

// Distinguishes the servers' database connections from those of the test.
const APPLICATION_NAME = "cluster_process";
const DATABASE_POOL_SIZE = "6";

/** Points `service.url` at a new `service.proxy`, whose `stop` and `start` cause and end an outage. */
async function addProxy(service) {
  const url = new URL(service.url);
  const proxy = await startTcpProxy({ host: "127.0.0.1", port: url.port });
  url.port = proxy.port;
  return Object.assign(service, { url: url.href, proxy });
}

function startDatabaseProxy(database) {
  const { host, port } = database.createConnection();
  return startTcpProxy(
    host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
}

function createProcessConfig(config, databaseProxy) {
  const url = new URL(config.databaseUrl);
  url.searchParams.set("application_name", APPLICATION_NAME);
  if (databaseProxy) url.host = `127.0.0.1:${databaseProxy.port}`;
  return { ...config, databaseUrl: url.href };
}

async function createClockFile() {
  const clockFile = path.join(await mkdtemp(path.join(tmpdir(), "kolikry-")), "clock");
  await writeFile(clockFile, "0");
  return clockFile;
}

/**
 * Starts `processCount` server processes on one temporary database, with loopback stand-ins for the
 * external services. The server's fixtures accept the result as their `testServer`.
 */
export async function startCluster({
  processCount = 2,
  hasDatabaseProxy = false,
  kannelOptions,
} = {}) {
  const smsGateway = await addProxy(await startKannelStub(kannelOptions));
  const smtpServer = await addProxy(await startSmtpListener());
  const webhookReceiver = await addProxy(await startWebhookReceiver());
  const config = createLocalConfig({
    PORT: "0",
    LOG_LEVEL: process.env.CLUSTER_LOG_LEVEL ?? "silent",
    DATABASE_URL: await createTemporaryDatabase(),
    DATABASE_POOL_SIZE,
    KANNEL_URL: smsGateway.url,
    SMTP_URL: smtpServer.url,
  });
  const database = createDatabase(config);
  const databaseProxy = hasDatabaseProxy ? await startDatabaseProxy(database) : null;
  const clockFile = await createClockFile();
  const clock = createSharedClock(clockFile);
  const options = { config: createProcessConfig(config, databaseProxy), clockFile };
  const processes = await Promise.all(
    Array.from({ length: processCount }, () => startClusterProcess(options)),
  );

  async function close() {
    await Promise.all(processes.map(({ stop }) => stop("SIGKILL")));
    const services = [smsGateway, smtpServer, webhookReceiver];
    await Promise.all(services.flatMap((service) => [service.proxy.stop(), service.close()]));
    await Promise.all([databaseProxy?.stop(), database.close()]);
    await dropDatabase(config.databaseUrl);
    await rm(path.dirname(clockFile), { recursive: true });
  }

  return {
    config,
    database,
    databaseProxy,
    clock,
    advanceClock: clock.advanceTime,
    smsGateway,
    smtpServer,
    webhookReceiver,
    webhookClient: createLoopbackWebhookClient(),
    processes,
    api: createFailoverClient(processes),
    get url() {
      return processes[0].url;
    },
    close,
  };
}

/** Has PostgreSQL end every connection of the cluster's processes, as it does when it restarts. */
export function terminateDatabaseConnections({ database }) {
  return database.executeStatement(sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = ${APPLICATION_NAME}`);
}
