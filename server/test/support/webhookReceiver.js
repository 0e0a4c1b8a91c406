import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { Webhook } from "standardwebhooks";
import { setWebhookUrl } from "../../src/webhooks/settings.js";
import { expectSuccess } from "./apiClient.js";
import { postDelivery } from "./deliveryFixtures.js";

/**
 * Starts a merchant system's endpoint on loopback. It answers 401 unless the signature matches
 * `receiver.secret`. Otherwise it appends `{id, type, timestamp, data}` to `receiver.events` and
 * answers `receiver.responseStatus`, with its own URL as the Location of a redirect.
 */
export async function startWebhookReceiver({ port = 0 } = {}) {
  const receiver = { secret: null, responseStatus: 204, events: [] };
  const server = createServer(async (request, response) => {
    try {
      const event = new Webhook(receiver.secret).verify(await text(request), request.headers);
      receiver.events.push({ id: request.headers["webhook-id"], ...event });
      response.writeHead(receiver.responseStatus, { location: receiver.url }).end();
    } catch {
      response.writeHead(401).end();
    }
  });
  await once(server.listen(port, "127.0.0.1"), "listening");

  receiver.port = server.address().port;
  receiver.url = `http://localhost:${receiver.port}/webhooks`;
  receiver.close = () => new Promise((resolve) => server.close(resolve).closeAllConnections());
  return receiver;
}

/** Points the webhook of `merchantId` at `receiver`, and gives `receiver` the signing secret. */
export async function connectWebhook(testServer, merchantId, receiver) {
  const { secret } = await setWebhookUrl(
    testServer,
    { reviewerId: null, merchantId },
    receiver.url,
  );
  receiver.secret = secret;
}

/** Posts and cancels a delivery as `merchant`, then runs the webhook job that results. */
export async function sendCancellationWebhook(testServer, merchant) {
  const { id } = await postDelivery(testServer, { merchant });
  await expectSuccess(merchant.api.post(`/merchant/deliveries/${id}/cancel`));
  await testServer.runJobs();
}
