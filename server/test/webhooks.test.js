import assert from "node:assert/strict";
import { afterEach, beforeEach, describe, it } from "node:test";
import { HOUR_MS } from "@kolikry/domain";
import sql from "sql-template-tag";
import { createWebhookClient } from "../src/adapters/webhookClient.js";
import { changeDeliveryState } from "../src/deliveries/transitions.js";
import { expectRefusal, expectSuccess } from "./support/apiClient.js";
import { assertFields } from "./support/assertFields.js";
import { listAuditActions } from "./support/backofficeLists.js";
import { createOnlineCourier } from "./support/courierFixtures.js";
import { searchDatabase } from "./support/databaseSearch.js";
import {
  acceptCurrentOffer,
  createMerchant,
  postDelivery,
  postSteps,
} from "./support/deliveryFixtures.js";
import { runJobRetries } from "./support/jobFixtures.js";
import { createAdministrator } from "./support/reviewerFixtures.js";
import { setUpTestServer } from "./support/setUpTestServer.js";
import {
  connectWebhook,
  sendCancellationWebhook,
  startWebhookReceiver,
} from "./support/webhookReceiver.js";

// Failed jobs are expected here, and would be logged as errors.
const testServer = setUpTestServer({ environment: { LOG_LEVEL: "silent" } });

describe("a webhook", () => {
  let api, merchant, receiver, webhookPath;

  beforeEach(async () => {
    ({ api } = await createAdministrator(testServer));
    merchant = await createMerchant(testServer);
    receiver = await startWebhookReceiver();
    webhookPath = `/admin/merchants/${merchant.id}/webhook`;
    await connectWebhook(testServer, merchant.id, receiver);
  });
  afterEach(() => receiver.close());

  async function listFailures() {
    return (await expectSuccess(api.get(`${webhookPath}/failures`))).items;
  }

  async function failOneMessage(responseStatus = 500) {
    receiver.responseStatus = responseStatus;
    await sendCancellationWebhook(testServer, merchant);
  }

  it("announces the acceptance and each step", async () => {
    const courier = await createOnlineCourier(testServer);
    const { id } = await postDelivery(testServer, { merchant });
    await acceptCurrentOffer(courier);
    await postSteps(courier, id, ["at_pickup", "picked_up", "delivered"]);

    await testServer.runJobs();

    assert.deepEqual(
      receiver.events.map(({ type }) => type),
      ["delivery.accepted", "delivery.at_pickup", "delivery.picked_up", "delivery.delivered"],
    );
  });

  it("announces a cancellation with its reason", async () => {
    const { id, externalId } = await postDelivery(testServer, { merchant });
    await testServer.advanceClock(HOUR_MS);

    await testServer.runJobs();

    assertFields(receiver.events[0], {
      type: "delivery.cancelled",
      timestamp: testServer.clock.now().toISOString(),
      data: {
        id,
        externalId,
        state: "cancelled",
        cancelReason: "no_courier",
        cancelledBy: "system",
      },
    });
  });

  it("gets no event of another merchant", async () => {
    await sendCancellationWebhook(testServer, await createMerchant(testServer));

    assert.deepEqual(receiver.events, []);
  });

  it("gets no event of a transaction that rolls back", async () => {
    const { id } = await postDelivery(testServer, { merchant });
    const values = { state: "cancelled", cancelledBy: "system", cancelReason: "no_courier" };
    const failedTransaction = testServer.database.runTransaction(async (transaction) => {
      await changeDeliveryState(testServer, transaction, id, values);
      throw new Error("Simulated failure");
    });
    await assert.rejects(failedTransaction, /Simulated failure/);

    await testServer.runJobs();

    assert.deepEqual(receiver.events, []);
  });

  it("lists an error response as a failure", async () => {
    await failOneMessage(503);

    assertFields((await listFailures())[0], {
      failureCode: "http_error",
      responseStatus: 503,
      attemptCount: 1,
      isAbandoned: false,
    });
  });

  it("lists a closed connection as a failure", async () => {
    await receiver.close();

    await sendCancellationWebhook(testServer, merchant);

    assertFields((await listFailures())[0], { failureCode: "connection_failed" });
  });

  it("follows no redirect", async () => {
    await failOneMessage(307);

    assert.equal(receiver.events.length, 1);
    assertFields((await listFailures())[0], { responseStatus: 307 });
  });

  it("waits longer after each failure", async () => {
    const delayStatement = sql`
      SELECT extract(epoch FROM run_at - updated_at) AS delay_seconds FROM graphile_worker.jobs`;
    await failOneMessage();
    await runJobRetries(testServer);
    await runJobRetries(testServer);

    const { delaySeconds } = await testServer.database.queryRow(delayStatement);

    assert.ok(delaySeconds >= 20, `delaySeconds after 3 attempts is ${delaySeconds}`);
  });

  it("repeats a message under the same ID until it is received", async () => {
    await failOneMessage();
    receiver.responseStatus = 200;

    await runJobRetries(testServer);

    assert.deepEqual(receiver.events[1], receiver.events[0]);
    assert.deepEqual(await listFailures(), []);
  });

  it("abandons a message after its last attempt", async () => {
    await failOneMessage();

    await runJobRetries(testServer, { isLastAttempt: true });

    assertFields((await listFailures())[0], { isAbandoned: true });
  });

  it("resends an abandoned message on an administrator's request", async () => {
    await failOneMessage();
    await runJobRetries(testServer, { isLastAttempt: true });
    receiver.responseStatus = 200;

    await expectSuccess(api.post(`${webhookPath}/retry`));
    await testServer.runJobs();

    assert.deepEqual(await listFailures(), []);
  });

  it("checks the address again before each message", async () => {
    let isAllowed = true;
    const lookupHost = async () => [{ address: "127.0.0.1", family: 4 }];
    const client = createWebhookClient({
      protocols: ["http:"],
      isAddressAllowed: () => isAllowed,
      lookupHost,
    });
    const message = { url: receiver.url, secret: receiver.secret, messageId: "1", body: "{}" };
    await client.sendMessage(message);
    isAllowed = false;

    assert.deepEqual(await client.sendMessage(message), { failureCode: "address_refused" });
    assert.equal(receiver.events.length, 1);
  });

  it("cannot be set to an address that the policy refuses", async () => {
    await expectRefusal(api.put(webhookPath, { url: "ftp://localhost/" }), "invalid_webhook_url");
  });

  it("cannot be set to a host that does not resolve", async () => {
    await expectRefusal(
      api.put(webhookPath, { url: "https://shop.example/" }),
      "unknown_webhook_host",
    );
  });

  it("keeps its secret, without showing it again, when the address changes", async () => {
    const { secret } = await expectSuccess(api.put(webhookPath, { url: ` ${receiver.url}/v2 ` }));

    await sendCancellationWebhook(testServer, merchant);

    assert.equal(secret, null);
    assert.equal(receiver.events.length, 1);
  });

  it("is signed with another secret after a rotation", async () => {
    const previousSecret = receiver.secret;
    receiver.secret = (await expectSuccess(api.post(`${webhookPath}/secret`))).secret;

    await sendCancellationWebhook(testServer, merchant);

    assert.notEqual(receiver.secret, previousSecret);
    assert.equal(receiver.events.length, 1);
  });

  it("is stored without its secret", async () => {
    assert.deepEqual(await searchDatabase(testServer, [receiver.secret.replace("whsec_", "")]), []);
  });

  it("discards its waiting messages when it is removed", async () => {
    await failOneMessage();

    await expectSuccess(api.delete(webhookPath));
    await runJobRetries(testServer);

    assert.equal(receiver.events.length, 1);
    assert.deepEqual(await listFailures(), []);
  });

  it("has an audit entry for each change", async () => {
    await api.post(`${webhookPath}/secret`);
    await api.post(`${webhookPath}/retry`);
    await api.delete(webhookPath);

    assert.deepEqual(await listAuditActions(testServer, merchant.id), [
      "webhook_removed",
      "webhook_secret_rotated",
      "webhook_url_set",
      "webhooks_retried",
    ]);
  });
});
