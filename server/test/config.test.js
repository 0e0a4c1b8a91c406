import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { loadConfig } from "../src/platform/config.js";
import { assertFields } from "./support/assertFields.js";
import { createLocalConfig } from "./support/localConfig.js";

const REQUIRED_VARIABLES = [
  "DATABASE_URL",
  "PUBLIC_URL",
  "SECRET_KEY",
  "ROAD_NETWORK_FILE",
  "KANNEL_URL",
  "KANNEL_USERNAME",
  "KANNEL_PASSWORD",
  "SMTP_URL",
  "MAIL_FROM",
  "ALERT_EMAIL",
];

describe("loadConfig", () => {
  it("names every missing secret and address in one error", () => {
    const errorLines = REQUIRED_VARIABLES.map((variable) => `  ${variable} is not set`);
    const message = ["Invalid configuration (see .env.example):", ...errorLines].join("\n");

    assert.throws(() => loadConfig({}), { message });
  });

  it("treats a blank variable as missing", () => {
    assert.throws(() => createLocalConfig({ MAIL_FROM: " " }), /MAIL_FROM is not set/);
  });

  it("listens on loopback, trusts no proxy and serves no metrics by default", () => {
    assertFields(createLocalConfig(), {
      host: "127.0.0.1",
      trustedProxies: false,
      metricsPort: null,
    });
  });

  it("ignores the carriage return of a file saved on Windows", () => {
    assertFields(createLocalConfig({ PORT: "8080\r" }), { port: 8080 });
  });

  it("reads a list of proxy addresses and ranges", () => {
    const config = createLocalConfig({ TRUSTED_PROXIES: "127.0.0.1, ::1,10.0.0.0/8" });

    assert.deepEqual(config.trustedProxies, ["127.0.0.1", "::1", "10.0.0.0/8"]);
  });

  it("requires only the requested settings", () => {
    const config = loadConfig({ DATABASE_URL: "postgres:///kolikry" }, ["databaseUrl"]);

    assert.deepEqual(config, { databaseUrl: "postgres:///kolikry" });
  });

  for (const [variable, value] of [
    ["PORT", "65536"],
    ["DATABASE_POOL_SIZE", "ten"],
    ["DATABASE_POOL_SIZE", "1"],
    ["MAX_CODES_PER_HOUR", "0"],
    ["LOG_LEVEL", "verbose"],
    ["TRUSTED_PROXIES", "true"],
    ["TRUSTED_PROXIES", "1"],
  ]) {
    it(`refuses ${variable}=${value} and names both`, () => {
      const expectedMessage = new RegExp(`${variable} must .*, got "${value}"`);

      assert.throws(() => createLocalConfig({ [variable]: value }), expectedMessage);
    });
  }

  for (const [variable, value] of [
    ["SECRET_KEY", "s3cret"],
    ["SMTP_URL", "mailer:s3cret@mail.example"],
    ["KANNEL_URL", "http://kolikry:s3cret@sms.example"],
  ]) {
    it(`refuses an invalid ${variable} without printing its secret`, () => {
      assert.throws(
        () => createLocalConfig({ [variable]: value }),
        ({ message }) => message.includes(`${variable} must`) && !message.includes("s3cret"),
      );
    });
  }
});
