import { randomBytes } from "node:crypto";
import pg from "pg";
import { migrateDatabase } from "../../src/platform/migrations.js";
import { LOCAL_DATABASE_URL } from "./localConfig.js";

function getDatabaseName(databaseUrl) {
  return new pg.Client(databaseUrl).database;
}

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function queryMaintenanceDatabase(databaseUrl, text, values) {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, "postgres"));
  try {
    await client.connect();
    return await client.query(text, values);
  } catch (error) {
    throw new Error(
      `PostgreSQL at ${client.host}:${client.port} as ${client.user}: ${error.message || error.code}\n` +
        "Start PostgreSQL and create your role (sudo -u postgres createuser --createdb $USER), " +
        "or set DATABASE_URL in .env.",
    );
  } finally {
    await client.end();
  }
}

/** Creates the database that `databaseUrl` names if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl) {
  const name = getDatabaseName(databaseUrl);
  const lookup = "SELECT FROM pg_database WHERE datname = $1";
  const { rowCount } = await queryMaintenanceDatabase(databaseUrl, lookup, [name]);
  if (rowCount === 0) {
    const statement = `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`;
    await queryMaintenanceDatabase(databaseUrl, statement);
  }
  await migrateDatabase(databaseUrl);
}

/** Creates an empty, migrated database and returns its URL. */
export async function createTemporaryDatabase() {
  const name = `kolikry_test_${randomBytes(6).toString("hex")}`;
  const databaseUrl = replaceDatabaseName(LOCAL_DATABASE_URL, name);
  await prepareDatabase(databaseUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl) {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryMaintenanceDatabase(databaseUrl, `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`);
}
