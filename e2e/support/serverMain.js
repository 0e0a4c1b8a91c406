// One process of a cluster: the production entry point, except for the clock and the webhook policy.
import { createKannelGateway } from "@kolikry/server/src/adapters/kannel.js";
import { createSmtpMailer } from "@kolikry/server/src/adapters/smtp.js";
import { createValhallaEngine } from "@kolikry/server/src/adapters/valhalla.js";
import { buildServer } from "@kolikry/server/src/app.js";
import { startServer, waitForTerminationSignal } from "@kolikry/server/src/lifecycle.js";
import { createDatabase } from "@kolikry/server/src/platform/database.js";
import { createLoopbackWebhookClient } from "@kolikry/server/test/support/webhookClient.js";
import { createSharedClock } from "./sharedClock.js";

// Exits with the parent, and does not let the IPC channel keep a drained process alive.
process.on("disconnect", () => process.exit(1));
process.channel.unref();

const { config, clockFile } = JSON.parse(process.env.SERVER_OPTIONS);
const server = buildServer({
  config,
  database: createDatabase(config),
  routingEngine: await createValhallaEngine(config),
  smsGateway: createKannelGateway(config),
  mailer: createSmtpMailer(config),
  webhookClient: createLoopbackWebhookClient(),
  clock: createSharedClock(clockFile),
});
const stopServer = await startServer(server);
const terminationSignal = waitForTerminationSignal();
process.send(server.listeningOrigin);
await terminationSignal;
await stopServer();
