// One process of a cluster: the production entry point, except for the clock and the webhook policy.
import { buildServer } from "@kolikry/server/src/app.js";
import { startServer, waitForTerminationSignal } from "@kolikry/server/src/lifecycle.js";
import { createProductionAdapters } from "@kolikry/server/src/productionAdapters.js";
import { createLoopbackWebhookClient } from "@kolikry/server/test/support/webhookClient.js";
import { createSharedClock } from "./sharedClock.js";

// Exits with the parent, and does not let the IPC channel keep a drained process alive.
process.on("disconnect", () => process.exit(1));
process.channel.unref();

const { config, clockFile } = JSON.parse(process.env.SERVER_OPTIONS);
const server = buildServer({
  ...(await createProductionAdapters(config)),
  webhookClient: createLoopbackWebhookClient(),
  clock: createSharedClock(clockFile),
});
const stopServer = await startServer(server);
const terminationSignal = waitForTerminationSignal();
process.send(server.listeningOrigin);
await terminationSignal;
await stopServer();
