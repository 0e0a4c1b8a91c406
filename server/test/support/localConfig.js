import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import path from "node:path";
import { loadConfig } from "../../src/platform/config.js";

export const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, "../../..");

const ENV_FILE = path.join(REPOSITORY_DIRECTORY, ".env");
if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);

// A stock PostgreSQL on Linux admits the current user without a password on its socket only.
const LINUX_SOCKET_DIRECTORY = "/var/run/postgresql";
const DEFAULT_HOST = existsSync(path.join(LINUX_SOCKET_DIRECTORY, ".s.PGSQL.5432"))
  ? encodeURIComponent(LINUX_SOCKET_DIRECTORY)
  : "localhost";

export const LOCAL_DATABASE_URL =
  process.env.DATABASE_URL || `postgres://${userInfo().username}@${DEFAULT_HOST}/kolikry_dev`;

export const LOCAL_ENVIRONMENT = {
  DATABASE_URL: LOCAL_DATABASE_URL,
  PUBLIC_URL: "http://localhost:3000",
  SECRET_KEY: "local-secret-key-for-development-and-tests",
  LOG_LEVEL: "warn",
  ROAD_NETWORK_FILE: path.join(REPOSITORY_DIRECTORY, "dev/roads/sample.osm.pbf"),
  KANNEL_URL: "http://127.0.0.1:13013",
  KANNEL_USERNAME: "kolikry",
  KANNEL_PASSWORD: "kolikry",
  SMTP_URL: "smtp://127.0.0.1:2525",
  MAIL_FROM: "Kolikry <no-reply@kolikry.example>",
  ALERT_EMAIL: "operations@kolikry.example",
};

/** Returns the configuration for development and tests, with `environment` over their defaults. */
export function createLocalConfig(environment = {}) {
  return loadConfig({ ...LOCAL_ENVIRONMENT, ...environment });
}
