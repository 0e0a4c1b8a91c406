import { createKannelGateway } from "./adapters/kannel.js";
import { createSmtpMailer } from "./adapters/smtp.js";
import { createValhallaEngine } from "./adapters/valhalla.js";
import { PUBLIC_HTTPS_POLICY } from "./adapters/webhookAddresses.js";
import { createWebhookClient } from "./adapters/webhookClient.js";
import { systemClock } from "./platform/clock.js";
import { createDatabase } from "./platform/database.js";

/** Returns the argument of `buildServer` for the real services that `config` names. */
export async function createProductionAdapters(config) {
  return {
    config,
    database: createDatabase(config),
    routingEngine: await createValhallaEngine(config),
    smsGateway: createKannelGateway(config),
    mailer: createSmtpMailer(config),
    webhookClient: createWebhookClient(PUBLIC_HTTPS_POLICY),
    clock: systemClock,
  };
}
