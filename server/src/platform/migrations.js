import path from "node:path";
import { Logger, runMigrations } from "graphile-worker";
import { runner } from "node-pg-migrate";

function discardLogMessage() {}

async function runSqlMigrations(options) {
  const migrations = await runner({
    dir: path.join(import.meta.dirname, "../../migrations"),
    direction: "up",
    migrationsTable: "migrations",
    advisoryLockMode: "wait",
    log: discardLogMessage,
    ...options,
  });
  return migrations.map((migration) => migration.name);
}

/** Brings the database at `databaseUrl` up to date and returns the names of the applied migrations. */
export async function migrateDatabase(databaseUrl) {
  const logger = new Logger(() => discardLogMessage);
  await runMigrations({ connectionString: databaseUrl, logger });
  return runSqlMigrations({ databaseUrl, singleTransaction: true });
}

export async function assertDatabaseIsMigrated(databaseUrl) {
  const pendingNames = await runSqlMigrations({ databaseUrl, dryRun: true });
  if (pendingNames.length > 0) {
    throw new Error(`Run \`npm run migrate\` to apply: ${pendingNames.join(", ")}`);
  }
}
