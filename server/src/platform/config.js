import path from "node:path";

const MIN_SECRET_LENGTH = 32;
const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, "../../..");

function parseInteger(text) {
  if (!/^\d+$/.test(text)) throw new Error(`must be a non-negative integer, got "${text}"`);
  return Number(text);
}

// The message omits the value, since a URL can hold a password.
function createUrlParser(...protocols) {
  return function parseUrl(text) {
    if (URL.canParse(text) && protocols.includes(new URL(text).protocol)) return text;
    throw new Error(`must be a URL with the protocol ${protocols.join(" or ")}`);
  };
}

function parseSecret(text) {
  if (text.length >= MIN_SECRET_LENGTH) return text;
  throw new Error(`must have at least ${MIN_SECRET_LENGTH} characters, got ${text.length}`);
}

// A setting without `defaultValue` is required.
const SETTINGS = {
  databaseUrl: { variable: "DATABASE_URL" },
  databasePoolSize: { variable: "DATABASE_POOL_SIZE", parse: parseInteger, defaultValue: 10 },
  host: { variable: "HOST", defaultValue: "127.0.0.1" },
  port: { variable: "PORT", parse: parseInteger, defaultValue: 3000 },
  metricsPort: { variable: "METRICS_PORT", parse: parseInteger, defaultValue: null },
  publicUrl: { variable: "PUBLIC_URL", parse: createUrlParser("https:", "http:") },
  trustedProxies: { variable: "TRUSTED_PROXIES", defaultValue: false },
  secretKey: { variable: "SECRET_KEY", parse: parseSecret },
  logLevel: { variable: "LOG_LEVEL", defaultValue: "info" },
  roadNetworkFile: { variable: "ROAD_NETWORK_FILE" },
  tileCacheDirectory: {
    variable: "TILE_CACHE_DIRECTORY",
    defaultValue: path.join(REPOSITORY_DIRECTORY, ".cache/tiles"),
  },
  kannelUrl: { variable: "KANNEL_URL", parse: createUrlParser("https:", "http:") },
  kannelUsername: { variable: "KANNEL_USERNAME" },
  kannelPassword: { variable: "KANNEL_PASSWORD" },
  smsSender: { variable: "SMS_SENDER", defaultValue: "Kolikry" },
  maxCodesPerHour: { variable: "MAX_CODES_PER_HOUR", parse: parseInteger, defaultValue: 2000 },
  smtpUrl: { variable: "SMTP_URL", parse: createUrlParser("smtps:", "smtp:") },
  mailFrom: { variable: "MAIL_FROM" },
  alertEmail: { variable: "ALERT_EMAIL" },
};

/** Reads the settings `names` from `environment`. Throws one error that lists every problem. */
export function loadConfig(environment, names = Object.keys(SETTINGS)) {
  const config = {};
  const problems = [];
  for (const name of names) {
    const { variable, parse = String, defaultValue } = SETTINGS[name];
    const text = environment[variable]?.trim();
    try {
      if (!text && defaultValue === undefined) throw new Error("is not set");
      config[name] = text ? parse(text) : defaultValue;
    } catch (error) {
      problems.push(`  ${variable} ${error.message}`);
    }
  }
  if (problems.length > 0) {
    throw new Error(["Invalid configuration (see .env.example):", ...problems].join("\n"));
  }
  return config;
}
