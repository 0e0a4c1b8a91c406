import { parseArgs } from "node:util";
import { systemClock } from "../platform/clock.js";
import { runCommand } from "../platform/command.js";
import { loadConfig } from "../platform/config.js";
import { createDatabase } from "../platform/database.js";
import { assertDatabaseIsMigrated } from "../platform/migrations.js";
import { bootstrapAdministrator } from "../reviewers/team.js";

const USAGE = 'Usage: npm run create-administrator -- --email ADDRESS --name "FULL NAME"';

// The command prints a link and takes no password, which would stay in the shell's history.
await runCommand(async () => {
  const options = { email: { type: "string" }, name: { type: "string" } };
  const { email, name: fullName } = parseArgs({ options }).values;
  if (!email || !fullName) throw new Error(USAGE);
  const config = loadConfig(process.env, ["databaseUrl", "databasePoolSize", "publicUrl"]);
  await assertDatabaseIsMigrated(config.databaseUrl);

  const dependencies = { config, database: createDatabase(config), clock: systemClock };
  const { url, hourCount } = await bootstrapAdministrator(dependencies, { email, fullName });
  await dependencies.database.close();
  console.log(`Administrator created. Set the password within ${hourCount} h at:\n${url}`);
});
