import cors from "@fastify/cors";
import { buildServer } from "@kolikry/server/src/app.js";
import { startServer } from "@kolikry/server/src/lifecycle.js";
import { systemClock } from "@kolikry/server/src/platform/clock.js";
import { createDatabase } from "@kolikry/server/src/platform/database.js";
import { createLocalConfig } from "@kolikry/server/test/support/localConfig.js";
import { prepareDatabase } from "@kolikry/server/test/support/localDatabase.js";
import { createLoopbackWebhookClient } from "@kolikry/server/test/support/webhookClient.js";
import { createPrintingMailInbox, createPrintingSmsInbox } from "./inboxes.js";
import { registerDevRoutes } from "./routes.js";
import { createRoutingEngine } from "./routingEngine.js";
import { seedDatabase } from "./seed.js";

// The browser preview runs on another port. A phone needs no CORS.
const PREVIEW_CORS_OPTIONS = {
  origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
  methods: ["GET", "POST", "PUT", "DELETE"],
};

/**
 * Starts the server with stand-ins on the seeded development database. `defaultEnvironment` holds
 * configuration variables that `process.env` overrides. Returns `{dependencies, url, stop}`.
 */
export async function startDevServer(defaultEnvironment = {}) {
  const url = `http://localhost:${createLocalConfig(process.env).port}`;
  const config = createLocalConfig({ PUBLIC_URL: url, ...defaultEnvironment, ...process.env });
  await prepareDatabase(config.databaseUrl);
  const server = buildServer({
    config,
    database: createDatabase(config),
    routingEngine: await createRoutingEngine(config),
    smsGateway: createPrintingSmsInbox(),
    mailer: createPrintingMailInbox(),
    webhookClient: createLoopbackWebhookClient(),
    clock: systemClock,
  });
  const { dependencies } = server;
  server.register(cors, PREVIEW_CORS_OPTIONS);
  server.register(async (scope) => registerDevRoutes(scope, dependencies));
  await seedDatabase(dependencies);
  return { dependencies, url, stop: await startServer(server) };
}
