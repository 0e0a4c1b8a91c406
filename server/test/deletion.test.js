import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { DOCUMENT_KINDS, HOUR_MS, MINUTE_MS } from "@kolikry/domain";
import sql from "sql-template-tag";
import { hashToken } from "../src/platform/tokens.js";
import { expectRefusal, expectSuccess } from "./support/apiClient.js";
import { assertFields } from "./support/assertFields.js";
import {
  createCourier,
  createOnlineCourier,
  getProfile,
  goOnline,
  signInCourier,
  uploadDocument,
} from "./support/courierFixtures.js";
import { searchDatabase } from "./support/databaseSearch.js";
import {
  acceptCurrentOffer,
  createEndedDelivery,
  createMerchant,
  getOffer,
  postDelivery,
  postSteps,
  startDelivery,
} from "./support/deliveryFixtures.js";
import {
  claimWithdrawal,
  createWithdrawal,
  reviewApplication,
  settleWithdrawal,
  suspendCourier,
} from "./support/operationsFixtures.js";
import { createReviewer } from "./support/reviewerFixtures.js";
import { setUpTestServer } from "./support/setUpTestServer.js";
import { connectWebhook, startWebhookReceiver } from "./support/webhookReceiver.js";

const PHONE = "620111222";
const PAYOUT_NUMBER = "664555666";
const APPLICATION = {
  fullName: "Fodé Sylla",
  vehicleType: "motorbike",
  plate: "RC 7315 ZK",
  licenceNumber: "PC 9046 X",
  licenceExpiry: "2031-05-17",
  momoOperator: "orange",
  momoNumber: "611333444",
};
const FAILURE_REASON = "Compte au nom de son frère";
const PAYOUT_REFERENCE = "CI270108.1200.A12345";
const POSITION = { lat: 9.58123456, lon: -13.66123456 };

const testServer = setUpTestServer();

function deleteAccount({ api }) {
  return api.delete("/courier");
}

async function applyAndApprove() {
  const courier = await signInCourier(testServer, `+224${PHONE}`);
  await expectSuccess(courier.api.put("/courier", APPLICATION));
  for (const kind of DOCUMENT_KINDS) await expectSuccess(uploadDocument(courier, kind));
  await expectSuccess(courier.api.post("/courier/submit"));
  await testServer.advanceClock(2 * MINUTE_MS);
  await reviewApplication(testServer, courier.id);
  return courier;
}

/** Leaves webhook messages queued, since no job runs. */
async function deliverForMerchantWithWebhook(context, courier) {
  const receiver = await startWebhookReceiver();
  context.after(receiver.close);
  const merchant = await createMerchant(testServer);
  await connectWebhook(testServer, merchant.id, receiver);
  await goOnline(testServer, courier);
  await postDelivery(testServer, { merchant });
  const { id } = await acceptCurrentOffer(courier);
  await postSteps(courier, id, ["at_pickup", "picked_up", "delivered"]);
}

/** Withdraws the balance, waits until an alert is queued, exports it, then applies `settlement`. */
async function withdrawBalance(courier, settlement) {
  const request = { amountGnf: 16_000, operator: "mtn", number: PAYOUT_NUMBER };
  const { id } = await expectSuccess(courier.api.post("/withdrawals", request));
  await testServer.advanceClock(5 * HOUR_MS);
  const reviewer = await createReviewer(testServer);
  await claimWithdrawal(testServer, id, { reviewer });
  await expectSuccess(reviewer.api.post("/admin/withdrawal-exports", { withdrawalIds: [id] }));
  await settleWithdrawal(testServer, id, { reviewer, ...settlement });
}

async function createCourierWithHistory(context) {
  const courier = await applyAndApprove();
  await deliverForMerchantWithWebhook(context, courier);
  await withdrawBalance(courier, { state: "failed", reason: FAILURE_REASON });
  await withdrawBalance(courier, { state: "paid", reference: PAYOUT_REFERENCE });
  return courier;
}

/** Asserts that the database holds each of `texts` before the deletion, and none after it. */
async function assertDeletionErases(courier, texts) {
  const matches = await searchDatabase(testServer, texts);
  const absentTexts = texts.filter((text) => !matches.some((match) => match.endsWith(text)));
  assert.deepEqual(absentTexts, []);

  await expectSuccess(deleteAccount(courier));

  assert.deepEqual(await searchDatabase(testServer, texts), []);
}

describe("a search of the whole database after DELETE /courier", () => {
  it("finds no identity, number or payout detail", async (context) => {
    const courier = await createCourierWithHistory(context);
    const { plate, licenceNumber, licenceExpiry, momoNumber } = APPLICATION;
    const identity = ["Sylla", PHONE, plate, licenceNumber, licenceExpiry];
    const payoutDetails = [momoNumber, PAYOUT_NUMBER, FAILURE_REASON, PAYOUT_REFERENCE];

    await assertDeletionErases(courier, [...identity, ...payoutDetails]);
  });

  it("finds no photo or session", async () => {
    const courier = await createCourier(testServer);
    const { documents } = await getProfile(courier);
    const jpeg = await expectSuccess(courier.api.get(documents[0].fileUrl));

    await assertDeletionErases(courier, [
      jpeg.toString("hex"),
      hashToken(courier.token).toString("hex"),
    ]);
  });

  it("finds no position", async () => {
    const courier = await createOnlineCourier(testServer, POSITION);
    await postDelivery(testServer);
    const { pickupPolyline } = await getOffer(courier);

    await assertDeletionErases(courier, [...Object.values(POSITION).map(String), pickupPolyline]);
  });

  it("finds no rejection reason or document note", async () => {
    const courier = await createCourier(testServer, { status: "pending" });
    const [reason, note] = ["Le nom diffère sur le permis", "Visage masqué par le casque"];
    const refusedDocuments = [{ kind: "selfie", note }];
    await reviewApplication(testServer, courier.id, {
      verdict: "rejected",
      reason,
      refusedDocuments,
    });

    await assertDeletionErases(courier, [reason, note]);
  });

  it("finds no suspension reason", async () => {
    const courier = await createCourier(testServer);
    const reason = "Plainte de sa voisine";
    await suspendCourier(testServer, courier.id, { reason });

    await assertDeletionErases(courier, [reason]);
  });
});

describe("DELETE /courier", () => {
  it("keeps the transactions, which still sum to the balance", async (context) => {
    const { database } = testServer;

    await expectSuccess(deleteAccount(await createCourierWithHistory(context)));

    const ledger = await database.queryRow(sql`
      SELECT count(*) AS row_count, sum(amount_gnf) AS sum_gnf, (SELECT balance_gnf FROM wallets)
      FROM transactions`);
    assert.deepEqual(ledger, { rowCount: 4, sumGnf: 0, balanceGnf: 0 });
  });

  it("ends the session", async () => {
    const courier = await createCourier(testServer);

    await expectSuccess(deleteAccount(courier));

    await expectRefusal(courier.api.get("/wallet"), "unauthorized");
  });

  it("removes a queued verdict SMS", async () => {
    const courier = await applyAndApprove();

    await expectSuccess(deleteAccount(courier));

    assert.deepEqual(await testServer.database.queryRows(sql`TABLE graphile_worker.jobs`), []);
  });

  it("lets the same number register as a new courier", async () => {
    const courier = await applyAndApprove();
    await expectSuccess(deleteAccount(courier));

    const profile = await getProfile(await signInCourier(testServer, courier.phone));

    assert.notEqual(profile.id, courier.id);
    assertFields(profile, { status: "draft", fullName: null, documents: [] });
  });

  it("reports an active delivery before a balance", async () => {
    const { courier } = await startDelivery(testServer);
    await createEndedDelivery(testServer, courier.id);

    await expectRefusal(deleteAccount(courier), "delivery_active");
  });

  it("reports a balance before an open withdrawal", async () => {
    const courier = await createCourier(testServer);
    await createWithdrawal(testServer, { courier });
    await createEndedDelivery(testServer, courier.id, { earningGnf: 1 });

    await expectRefusal(deleteAccount(courier), "balance_nonzero");
  });

  it("is refused with an open withdrawal and no balance", async () => {
    const courier = await createCourier(testServer);
    await createWithdrawal(testServer, { courier });

    await expectRefusal(deleteAccount(courier), "open_withdrawal");
  });
});
