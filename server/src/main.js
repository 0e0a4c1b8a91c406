import { buildServer } from "./app.js";
import { startServer, waitForTerminationSignal } from "./lifecycle.js";
import { runCommand } from "./platform/command.js";
import { loadConfig } from "./platform/config.js";
import { assertDatabaseIsMigrated } from "./platform/migrations.js";
import { createProductionAdapters } from "./productionAdapters.js";

await runCommand(async () => {
  const config = loadConfig(process.env);
  await assertDatabaseIsMigrated(config.databaseUrl);
  const server = buildServer(await createProductionAdapters(config));
  const stopServer = await startServer(server);
  await waitForTerminationSignal();
  await stopServer();
});
