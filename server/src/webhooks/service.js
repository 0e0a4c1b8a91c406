import { updateMerchant } from "../merchants/queries.js";
import { enqueueJob } from "../platform/jobs.js";
import { deleteMessage, findMessage, insertMessageIfSubscribed, updateMessage } from "./queries.js";
import { deriveWebhookSecret } from "./secret.js";

// Runs after SMS and mail, which a backlog for a slow receiver must not delay.
const JOB_PRIORITY = 1;

/** The key replaces a waiting job of the same message, which restarts its backoff. */
export function enqueueWebhookJob(transaction, messageId) {
  const options = { jobKey: `webhook:${messageId}`, priority: JOB_PRIORITY };
  return enqueueJob(transaction, "send_webhook", { messageId }, options);
}

/** Announces the new state of `delivery` to its merchant. The payload holds no personal data. */
export async function enqueueDeliveryWebhook(transaction, delivery, createdAt) {
  const { id, merchantId, externalId, state, cancelReason, cancelledBy } = delivery;
  const data = { id, externalId, state, cancelReason, cancelledBy };
  const payload = { type: `delivery.${state}`, timestamp: createdAt, data };
  const message = await insertMessageIfSubscribed(transaction, { merchantId, payload, createdAt });
  if (message) await enqueueWebhookJob(transaction, message.id);
}

/** Records a failure for the back office, then throws so that `job` is retried with backoff. */
async function attemptMessage({ config, database, webhookClient, clock }, message, job) {
  const failure = await webhookClient.sendMessage({
    url: message.webhookUrl,
    secret: deriveWebhookSecret(config, message.webhookSalt),
    messageId: message.id,
    body: JSON.stringify(message.payload),
  });
  if (failure) {
    await updateMessage(database, message.id, {
      responseStatus: null,
      ...failure,
      attemptCount: message.attemptCount + 1,
      isAbandoned: job.attempts >= job.max_attempts,
    });
    throw new Error(`Webhook message ${message.id} failed with ${JSON.stringify(failure)}`);
  }
  await updateMerchant(database, message.merchantId, { webhookSucceededAt: clock.now() });
}

export async function sendWebhook(dependencies, { messageId }, job) {
  const message = await findMessage(dependencies.database, messageId);
  // The webhook can be removed while the job waits.
  if (message?.webhookUrl) await attemptMessage(dependencies, message, job);
  await deleteMessage(dependencies.database, messageId);
}
