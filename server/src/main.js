import { createKannelGateway } from "./adapters/kannel.js";
import { createSmtpMailer } from "./adapters/smtp.js";
import { createValhallaEngine } from "./adapters/valhalla.js";
import { PUBLIC_HTTPS_POLICY } from "./adapters/webhookAddresses.js";
import { createWebhookClient } from "./adapters/webhookClient.js";
import { buildServer } from "./app.js";
import { startServer, waitForTerminationSignal } from "./lifecycle.js";
import { systemClock } from "./platform/clock.js";
import { runCommand } from "./platform/command.js";
import { loadConfig } from "./platform/config.js";
import { createDatabase } from "./platform/database.js";
import { assertDatabaseIsMigrated } from "./platform/migrations.js";

await runCommand(async () => {
  const config = loadConfig(process.env);
  await assertDatabaseIsMigrated(config.databaseUrl);
  const server = buildServer({
    config,
    database: createDatabase(config),
    routingEngine: await createValhallaEngine(config),
    smsGateway: createKannelGateway(config),
    mailer: createSmtpMailer(config),
    webhookClient: createWebhookClient(PUBLIC_HTTPS_POLICY),
    clock: systemClock,
  });
  const stopServer = await startServer(server);
  await waitForTerminationSignal();
  await stopServer();
});
