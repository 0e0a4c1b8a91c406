import { runCommand } from "../platform/command.js";
import { loadConfig } from "../platform/config.js";
import { migrateDatabase } from "../platform/migrations.js";

await runCommand(async () => {
  const { databaseUrl } = loadConfig(process.env, ["databaseUrl"]);
  const migrationNames = await migrateDatabase(databaseUrl);
  migrationNames.forEach((name) => console.log(`Applied ${name}`));
  console.log("The database is up to date.");
});
