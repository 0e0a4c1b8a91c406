import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createApiClient,
  expectRefusal,
  expectSuccess,
} from "@kolikry/server/test/support/apiClient.js";
import {
  createCourier,
  generatePhoneNumber,
} from "@kolikry/server/test/support/courierFixtures.js";
import { acceptCurrentOffer } from "@kolikry/server/test/support/deliveryFixtures.js";
import { skipJobBackoff } from "@kolikry/server/test/support/jobFixtures.js";
import { reviewApplication } from "@kolikry/server/test/support/operationsFixtures.js";
import { KALOUM } from "@kolikry/server/test/support/places.js";
import { createReviewer } from "@kolikry/server/test/support/reviewerFixtures.js";
import { waitUntil } from "@kolikry/server/test/support/waitUntil.js";
import { connectWebhook } from "@kolikry/server/test/support/webhookReceiver.js";
import sql from "sql-template-tag";
import { countSms, offerDelivery } from "../support/clusterFixtures.js";
import { setUpCluster } from "../support/setUpCluster.js";

const cluster = await setUpCluster({ processCount: 1 });
const { database, smsGateway, smtpServer, webhookReceiver } = cluster;
const api = createApiClient(cluster.url);

function waitForFailedAttempt(jobName) {
  return waitUntil(() =>
    database.queryRow(sql`
      SELECT id FROM graphile_worker.jobs
      WHERE task_identifier = ${jobName} AND last_error IS NOT NULL`),
  );
}

test("a code refused while the SMS gateway is down can be requested once it is back", async () => {
  const phone = generatePhoneNumber();
  await smsGateway.proxy.stop();
  await expectRefusal(api.post("/auth/code", { phone }), "sms_unavailable");

  await smsGateway.proxy.start();
  await expectSuccess(api.post("/auth/code", { phone }));

  assert.equal(countSms(cluster, phone), 1);
});

test("a verdict given while the SMS gateway is down is sent once it is back", async () => {
  const courier = await createCourier(cluster, { status: "pending" });
  await smsGateway.proxy.stop();
  await reviewApplication(cluster, courier.id);
  await waitForFailedAttempt("send_verdict_sms");

  await smsGateway.proxy.start();
  await skipJobBackoff(cluster);

  assert.equal(await waitUntil(() => countSms(cluster, courier.phone)), 1);
});

test("a mail queued while the SMTP server is down is sent once it is back", async () => {
  const { email } = await createReviewer(cluster);
  await smtpServer.proxy.stop();
  await expectSuccess(api.post("/admin/password/reset", { email }));
  await waitForFailedAttempt("send_password_mail");

  await smtpServer.proxy.start();
  await skipJobBackoff(cluster);

  const mail = await waitUntil(() => smtpServer.messages.find(({ to }) => to === email));
  assert.match(mail.text, /set-password/);
});

test("a webhook queued while its receiver is down is sent once it is back", async () => {
  const { courier, merchant } = await offerDelivery(cluster, KALOUM);
  await connectWebhook(cluster, merchant.id, webhookReceiver);
  await webhookReceiver.proxy.stop();
  await acceptCurrentOffer(courier);
  await waitForFailedAttempt("send_webhook");

  await webhookReceiver.proxy.start();
  await skipJobBackoff(cluster);

  const event = await waitUntil(() => webhookReceiver.events[0]);
  assert.equal(event.type, "delivery.accepted");
});
