// An administrator's operations on a merchant's webhook. `change` is as in merchants/service.js.
import { randomUUID } from "node:crypto";
import { normalizeText } from "@kolikry/domain";
import { updateMerchant } from "../merchants/queries.js";
import { changeMerchant } from "../merchants/service.js";
import { ApiError } from "../platform/errors.js";
import { deleteMessagesOfMerchant, listFailedMessages, reopenFailedMessages } from "./queries.js";
import { deriveWebhookSecret } from "./secret.js";
import { enqueueWebhookJob } from "./service.js";

async function requireWebhookUrl({ webhookClient }, input) {
  const url = normalizeText(input);
  const { failureCode } = await webhookClient.checkUrl(url);
  if (failureCode === "host_not_found") {
    throw new ApiError("unknown_webhook_host", "The host name of url does not resolve");
  }
  if (failureCode) {
    throw new ApiError("invalid_webhook_url", "url must be a public HTTPS URL without credentials");
  }
  return new URL(url).href;
}

/** Returns `{secret}`: a new one for a first URL, and null when the existing one still applies. */
export async function setWebhookUrl(dependencies, change, input) {
  const webhookUrl = await requireWebhookUrl(dependencies, input);
  return changeMerchant(dependencies, change, "webhook_url_set", async (transaction, merchant) => {
    const webhookSalt = merchant.webhookSalt ?? randomUUID();
    const values = { webhookUrl, webhookSalt, webhookSucceededAt: null };
    await updateMerchant(transaction, merchant.id, values);
    const isSecretNew = merchant.webhookSalt === null;
    return { secret: isSecretNew ? deriveWebhookSecret(dependencies.config, webhookSalt) : null };
  });
}

export function rotateWebhookSecret(dependencies, change) {
  const action = "webhook_secret_rotated";
  return changeMerchant(dependencies, change, action, async (transaction, merchant) => {
    if (!merchant.webhookUrl) {
      throw new ApiError("invalid_status", `Merchant ${merchant.id} has no webhook`);
    }
    const webhookSalt = randomUUID();
    await updateMerchant(transaction, merchant.id, { webhookSalt });
    return { secret: deriveWebhookSecret(dependencies.config, webhookSalt) };
  });
}

export function removeWebhook(dependencies, change) {
  return changeMerchant(dependencies, change, "webhook_removed", async (transaction) => {
    await updateMerchant(transaction, change.merchantId, { webhookUrl: null, webhookSalt: null });
    await deleteMessagesOfMerchant(transaction, change.merchantId);
  });
}

export function getFailedWebhooks({ database }, merchantId, query) {
  return listFailedMessages(database, merchantId, query);
}

export function retryFailedWebhooks(dependencies, change) {
  return changeMerchant(dependencies, change, "webhooks_retried", async (transaction) => {
    const messages = await reopenFailedMessages(transaction, change.merchantId);
    for (const { id } of messages) await enqueueWebhookJob(transaction, id);
    return { messageCount: messages.length };
  });
}
