import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { HOUR_MS, MINUTE_MS } from "@kolikry/domain";
import { reportNewAlerts } from "../src/alerts/service.js";
import { expectSuccess, sendInParallel } from "./support/apiClient.js";
import { createCourier } from "./support/courierFixtures.js";
import { startDelivery } from "./support/deliveryFixtures.js";
import {
  claimWithdrawal,
  createWithdrawal,
  reviewApplication,
  settleWithdrawal,
} from "./support/operationsFixtures.js";
import { setUpTestServer } from "./support/setUpTestServer.js";

const testServer = setUpTestServer();

/** Advances the clock and returns the back-office paths in the mail that was sent meanwhile. */
async function collectAlertPaths(durationMs) {
  await testServer.advanceClock(durationMs);
  await testServer.runJobs();
  return testServer.mailer.messages
    .splice(0)
    .flatMap(({ text }) => text.match(/(?<=\/backoffice)\S+/g));
}

async function reportProblemAfter(steps) {
  const { courier, delivery } = await startDelivery(testServer, steps);
  const problem = { step: "cancelled", reason: "vehicle_problem" };
  return expectSuccess(courier.api.post(`/deliveries/${delivery.id}/step`, problem));
}

describe("an alert", () => {
  it("reports an application at 36 hours of waiting", async () => {
    const { id } = await createCourier(testServer, { status: "pending" });

    assert.deepEqual(await collectAlertPaths(36 * HOUR_MS - 1), []);
    assert.deepEqual(await collectAlertPaths(1), [`/applications/${id}`]);
  });

  it("reports a resubmitted application again", async () => {
    const { id, api } = await createCourier(testServer, { status: "pending" });
    await collectAlertPaths(36 * HOUR_MS);
    await reviewApplication(testServer, id, {
      verdict: "rejected",
      reason: "Nom incomplet.",
      refusedDocuments: [],
    });
    await expectSuccess(api.post("/courier/submit"));

    assert.deepEqual(await collectAlertPaths(36 * HOUR_MS), [`/applications/${id}`]);
  });

  it("reports a withdrawal at 4 hours of waiting", async () => {
    const { id } = await createWithdrawal(testServer);

    assert.deepEqual(await collectAlertPaths(4 * HOUR_MS - 1), []);
    assert.deepEqual(await collectAlertPaths(1), [`/withdrawals?search=${id}`]);
  });

  it("reports a claimed withdrawal but not a paid one", async () => {
    const { id } = await createWithdrawal(testServer);
    await claimWithdrawal(testServer, id);
    await settleWithdrawal(testServer, (await createWithdrawal(testServer)).id);

    assert.deepEqual(await collectAlertPaths(4 * HOUR_MS), [`/withdrawals?search=${id}`]);
  });

  it("reports a delivery after 10 minutes without a position or a step", async () => {
    const { delivery } = await startDelivery(testServer);

    assert.deepEqual(await collectAlertPaths(10 * MINUTE_MS - 1), []);
    assert.deepEqual(await collectAlertPaths(1), [`/deliveries/${delivery.id}`]);
  });

  it("reports a problem after pickup", async () => {
    const { id } = await reportProblemAfter(["at_pickup", "picked_up"]);

    assert.deepEqual(await collectAlertPaths(0), [`/deliveries/${id}`]);
  });

  it("ignores a problem before pickup", async () => {
    await reportProblemAfter(["at_pickup"]);

    assert.deepEqual(await collectAlertPaths(0), []);
  });

  it("is not repeated while its cause lasts", async () => {
    await createWithdrawal(testServer);
    await collectAlertPaths(4 * HOUR_MS);

    assert.deepEqual(await collectAlertPaths(4 * HOUR_MS), []);
  });

  it("is reported once by parallel scans", async () => {
    await createWithdrawal(testServer);
    testServer.clock.advanceTime(4 * HOUR_MS);

    await sendInParallel(5, () => reportNewAlerts(testServer));

    assert.equal((await collectAlertPaths(0)).length, 1);
  });
});

describe("the alert mail", () => {
  async function reportTwoAlerts() {
    await createCourier(testServer, { status: "pending" });
    await createWithdrawal(testServer);
    await testServer.advanceClock(36 * HOUR_MS);
    await testServer.runJobs();
    return testServer.mailer.messages;
  }

  it("groups simultaneous alerts for ALERT_EMAIL", async () => {
    const messages = await reportTwoAlerts();

    assert.deepEqual(
      messages.map(({ to, subject }) => ({ to, subject })),
      [{ to: "operations@kolikry.example", subject: "[Kolikry] 2 alertes à traiter" }],
    );
  });

  it("holds no name or phone number", async () => {
    const [{ text }] = await reportTwoAlerts();

    assert.doesNotMatch(text, /Camara|\+224/);
  });
});
