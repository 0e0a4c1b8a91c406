import { createValhallaEngine } from "../../src/adapters/valhalla.js";
import { buildServer } from "../../src/app.js";
import { PERIODIC_TASKS, startBackgroundWork } from "../../src/backgroundWork.js";
import { createDatabase } from "../../src/platform/database.js";
import { createApiClient } from "./apiClient.js";
import { createAdjustableClock, createFrozenClock } from "./clock.js";
import { createMailInbox, createSmsInbox } from "./inboxes.js";
import { runDueJobs } from "./jobFixtures.js";
import { createLocalConfig } from "./localConfig.js";
import { createTemporaryDatabase, dropDatabase } from "./localDatabase.js";
import { createLoopbackWebhookClient } from "./webhookClient.js";

/**
 * Starts the real server on a loopback port, with SMS and mail inboxes and a temporary database.
 *
 * By default time is frozen, and periodic tasks and jobs run only in `advanceClock` and `runJobs`.
 * With `isRealTime`, they run as in production. `environment` overrides configuration variables
 * (a DATABASE_URL is used as it is, and not dropped), and `adapters` replaces adapters.
 */
export async function startTestServer({ isRealTime = false, environment = {}, adapters } = {}) {
  const databaseUrl = environment.DATABASE_URL ?? (await createTemporaryDatabase());
  const config = createLocalConfig({ PORT: "0", ...environment, DATABASE_URL: databaseUrl });
  const server = buildServer({
    config,
    database: createDatabase(config),
    routingEngine: await createValhallaEngine(config),
    smsGateway: createSmsInbox(),
    mailer: createMailInbox(),
    webhookClient: createLoopbackWebhookClient(),
    clock: isRealTime ? createAdjustableClock() : createFrozenClock(),
    ...adapters,
  });
  const { dependencies } = server;
  const url = await server.listen({ host: config.host, port: config.port });
  const stopBackgroundWork = isRealTime ? await startBackgroundWork(dependencies) : null;

  /** Moves the clock forward, then runs each periodic task once and waits for its dispatch. */
  async function advanceClock(durationMs) {
    await dependencies.dispatcher.waitUntilIdle();
    dependencies.clock.advanceTime(durationMs);
    for (const { runTask } of PERIODIC_TASKS) {
      await runTask(dependencies);
      await dependencies.dispatcher.waitUntilIdle();
    }
  }

  async function close() {
    await stopBackgroundWork?.();
    await server.close();
    await dependencies.database.close();
    if (!environment.DATABASE_URL) await dropDatabase(databaseUrl);
  }

  const runJobs = () => runDueJobs(dependencies);
  return { ...dependencies, server, url, api: createApiClient(url), advanceClock, runJobs, close };
}
