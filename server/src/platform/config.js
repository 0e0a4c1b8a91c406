import { isIP } from "node:net";
import path from "node:path";

const MIN_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;
const LOG_LEVELS = ["trace", "debug", "info", "warn", "error", "fatal", "silent"];
const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, "../../..");

function parsePort(text) {
  if (/^\d+$/.test(text) && Number(text) <= MAX_PORT) return Number(text);
  throw new Error(`must be an integer from 0 to ${MAX_PORT}, got "${text}"`);
}

function parseCount(text) {
  if (/^[1-9]\d{0,8}$/.test(text)) return Number(text);
  throw new Error(`must be a positive integer of at most 9 digits, got "${text}"`);
}

// The job runner reserves one pooled connection.
function parsePoolSize(text) {
  if (text === "1") throw new Error(`must be at least 2, got "${text}"`);
  return parseCount(text);
}

function parseLogLevel(text) {
  if (LOG_LEVELS.includes(text)) return text;
  throw new Error(`must be one of ${LOG_LEVELS.join(", ")}, got "${text}"`);
}

// Fastify would read a hop count such as "1" as the address 0.0.0.1, and trust no proxy.
function parseAddressRanges(text) {
  const ranges = text.split(",").map((range) => range.trim());
  if (ranges.every((range) => isIP(range.replace(/\/\d+$/, "")))) return ranges;
  throw new Error(`must be a comma-separated list of IP addresses or CIDR ranges, got "${text}"`);
}

// The message omits the value, since a URL can hold a password.
function assertUrlProtocol(text, protocols) {
  if (URL.canParse(text) && protocols.includes(new URL(text).protocol)) return;
  throw new Error(`must be a URL with the protocol ${protocols.join(" or ")}`);
}

function parseSmtpUrl(text) {
  assertUrlProtocol(text, ["smtps:", "smtp:"]);
  return text;
}

// fetch refuses a URL with credentials, with an error that would put its whole query in the log.
function parseHttpUrl(text) {
  assertUrlProtocol(text, ["https:", "http:"]);
  const { username, password } = new URL(text);
  if (username || password) throw new Error("must be a URL without a username or password");
  return text;
}

function parseSecret(text) {
  if (text.length >= MIN_SECRET_LENGTH) return text;
  throw new Error(`must have at least ${MIN_SECRET_LENGTH} characters, got ${text.length}`);
}

// A setting without `defaultValue` is required.
const SETTINGS = {
  databaseUrl: { variable: "DATABASE_URL" },
  databasePoolSize: { variable: "DATABASE_POOL_SIZE", parse: parsePoolSize, defaultValue: 10 },
  host: { variable: "HOST", defaultValue: "127.0.0.1" },
  port: { variable: "PORT", parse: parsePort, defaultValue: 3000 },
  metricsPort: { variable: "METRICS_PORT", parse: parsePort, defaultValue: null },
  publicUrl: { variable: "PUBLIC_URL", parse: parseHttpUrl },
  trustedProxies: { variable: "TRUSTED_PROXIES", parse: parseAddressRanges, defaultValue: false },
  secretKey: { variable: "SECRET_KEY", parse: parseSecret },
  logLevel: { variable: "LOG_LEVEL", parse: parseLogLevel, defaultValue: "info" },
  roadNetworkFile: { variable: "ROAD_NETWORK_FILE" },
  tileCacheDirectory: {
    variable: "TILE_CACHE_DIRECTORY",
    defaultValue: path.join(REPOSITORY_DIRECTORY, ".cache/tiles"),
  },
  kannelUrl: { variable: "KANNEL_URL", parse: parseHttpUrl },
  kannelUsername: { variable: "KANNEL_USERNAME" },
  kannelPassword: { variable: "KANNEL_PASSWORD" },
  smsSender: { variable: "SMS_SENDER", defaultValue: "Kolikry" },
  maxCodesPerHour: { variable: "MAX_CODES_PER_HOUR", parse: parseCount, defaultValue: 2000 },
  smtpUrl: { variable: "SMTP_URL", parse: parseSmtpUrl },
  mailFrom: { variable: "MAIL_FROM" },
  alertEmail: { variable: "ALERT_EMAIL" },
};

/** Reads the settings `names` from `environment`. Throws one error that lists each invalid one. */
export function loadConfig(environment, names = Object.keys(SETTINGS)) {
  const config = {};
  const errorMessages = [];
  for (const name of names) {
    const { variable, parse = String, defaultValue } = SETTINGS[name];
    const text = environment[variable]?.trim();
    try {
      if (!text && defaultValue === undefined) throw new Error("is not set");
      config[name] = text ? parse(text) : defaultValue;
    } catch (error) {
      errorMessages.push(`  ${variable} ${error.message}`);
    }
  }
  if (errorMessages.length > 0) {
    throw new Error(["Invalid configuration (see .env.example):", ...errorMessages].join("\n"));
  }
  return config;
}
