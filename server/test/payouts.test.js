import assert from "node:assert/strict";
import { beforeEach, describe, it } from "node:test";
import { randomUUID } from "node:crypto";
import {
  countOutcomes,
  expectRefusal,
  expectSuccess,
  sendInParallel,
} from "./support/apiClient.js";
import { assertFields } from "./support/assertFields.js";
import { listAuditActions } from "./support/backofficeLists.js";
import { createCourier, getWallet } from "./support/courierFixtures.js";
import { createEndedDelivery } from "./support/deliveryFixtures.js";
import { createWithdrawal, settleWithdrawal } from "./support/operationsFixtures.js";
import { createAdministrator, createReviewer } from "./support/reviewerFixtures.js";
import { setUpTestServer } from "./support/setUpTestServer.js";

const PAID = { state: "paid" };
const FAILED = { state: "failed", reason: "Compte inconnu." };
const testServer = setUpTestServer();
let reviewer;
let administrator;
let courier;
let withdrawal;

beforeEach(async () => {
  reviewer = await createReviewer(testServer);
  administrator = await createAdministrator(testServer);
  courier = await createCourier(testServer);
  withdrawal = await createWithdrawal(testServer, { courier, amountGnf: 16_000 });
});

function postAction({ api }, action, body) {
  return api.post(`/admin/withdrawals/${withdrawal.id}/${action}`, body);
}

function postBatch({ api }, action, withdrawalIds, body) {
  return api.post(`/admin/withdrawals/${action}`, { withdrawalIds, ...body });
}

describe("claiming", () => {
  it("gives a withdrawal to one of the reviewers who race for it", async () => {
    const reviewers = await sendInParallel(5, () => createReviewer(testServer));

    const responses = await Promise.all(reviewers.map((claimant) => postAction(claimant, "claim")));

    assert.deepEqual(countOutcomes(responses), { success: 1, already_claimed: 4 });
  });

  it("accepts the claimant's retry without a second audit entry", async () => {
    await expectSuccess(postAction(reviewer, "claim"));

    await expectSuccess(postAction(reviewer, "claim"));

    assert.deepEqual(await listAuditActions(testServer, withdrawal.id), ["withdrawal_claimed"]);
  });

  it("gives each withdrawal to one reviewer when two batches race in opposite orders", async () => {
    const withdrawals = await sendInParallel(6, () => createWithdrawal(testServer));
    const ids = withdrawals.map(({ id }) => id).sort();

    const results = await Promise.all([
      expectSuccess(postBatch(reviewer, "claim", ids)),
      expectSuccess(postBatch(administrator, "claim", ids.toReversed())),
    ]);

    assert.deepEqual(results.flatMap(({ withdrawalIds }) => withdrawalIds).sort(), ids);
  });

  it("claims nothing from a batch with an unknown ID", async () => {
    await expectRefusal(postBatch(reviewer, "claim", [withdrawal.id, randomUUID()]), "not_found");

    assertFields((await getWallet(courier)).openWithdrawal, { state: "requested" });
  });
});

describe("settling", () => {
  it("stores the operator's reference without the spaces pasted around it", async () => {
    const paid = await settleWithdrawal(testServer, withdrawal.id, { reference: " CI2701.A1\n" });

    assertFields(paid, { state: "paid", reference: "CI2701.A1" });
  });

  it("is refused before a claim", async () => {
    await expectRefusal(postAction(reviewer, "settle", PAID), "not_claimant");
  });

  it("is refused to anyone but the claimant, even an administrator", async () => {
    await expectSuccess(postAction(reviewer, "claim"));

    await expectRefusal(postAction(administrator, "settle", PAID), "not_claimant");
  });

  it("is final", async () => {
    await settleWithdrawal(testServer, withdrawal.id, { reviewer });

    await expectRefusal(postAction(reviewer, "settle", FAILED), "already_settled");
  });

  it("needs a reason for a failure", async () => {
    await expectSuccess(postAction(reviewer, "claim"));

    const response = postAction(reviewer, "settle", { state: "failed" });

    const { fields } = await expectRefusal(response, "validation_failed");
    assert.deepEqual(fields, { reason: "required" });
  });

  it("restores the balance once when a failure is sent several times at once", async () => {
    await expectSuccess(postAction(reviewer, "claim"));

    const responses = await sendInParallel(5, () => postAction(reviewer, "settle", FAILED));

    assert.deepEqual(countOutcomes(responses), { success: 1, already_settled: 4 });
    assertFields(await getWallet(courier), { balanceGnf: 16_000, totalEarnedGnf: 16_000 });
  });

  it("settles the reviewer's own rows of a batch and reports the others", async () => {
    const unclaimed = await createWithdrawal(testServer);
    await expectSuccess(postAction(reviewer, "claim"));

    const response = postBatch(reviewer, "settle", [withdrawal.id, unclaimed.id], PAID);

    assert.deepEqual(await expectSuccess(response), {
      withdrawalIds: [withdrawal.id],
      refusals: [{ id: unclaimed.id, code: "not_claimant" }],
    });
  });
});

describe("reassigning", () => {
  let reassignment;

  beforeEach(async () => {
    await expectSuccess(postAction(reviewer, "claim"));
    reassignment = { claimantId: administrator.id, expectedClaimantId: reviewer.id };
  });

  it("moves the claim and warns that the money may have left", async () => {
    const reassigned = await expectSuccess(postAction(administrator, "reassign", reassignment));

    assertFields(reassigned, { claimedBy: administrator.id, flags: ["may_already_be_paid"] });
  });

  it("takes from the first claimant the right to settle", async () => {
    await expectSuccess(postAction(administrator, "reassign", reassignment));

    await expectRefusal(postAction(reviewer, "settle", PAID), "not_claimant");
  });

  it("is refused to a reviewer", async () => {
    await expectRefusal(postAction(reviewer, "reassign", reassignment), "forbidden");
  });

  it("is refused once the claim has moved since the administrator saw it", async () => {
    await expectSuccess(postAction(administrator, "reassign", reassignment));

    await expectRefusal(postAction(administrator, "reassign", reassignment), "invalid_status");
  });

  it("is refused for an unknown claimant", async () => {
    const body = { ...reassignment, claimantId: randomUUID() };

    await expectRefusal(postAction(administrator, "reassign", body), "validation_failed");
  });
});

describe("a closing withdrawal", () => {
  function postClosingWithdrawal({ id }) {
    return reviewer.api.post(`/admin/couriers/${id}/closing-withdrawal`);
  }

  async function createCourierWithBalance(earningGnf) {
    const newCourier = await createCourier(testServer);
    await createEndedDelivery(testServer, newCourier.id, { earningGnf });
    return newCourier;
  }

  it("sends the whole remainder to the courier's account", async () => {
    const owner = await createCourierWithBalance(4999);

    const closingWithdrawal = await expectSuccess(postClosingWithdrawal(owner));

    assertFields(closingWithdrawal, { amountGnf: 4999, number: owner.phone, isClosing: true });
    assertFields(await getWallet(owner), { balanceGnf: 0 });
  });

  it("is refused for a balance that the courier can withdraw", async () => {
    const owner = await createCourierWithBalance(5000);

    await expectRefusal(postClosingWithdrawal(owner), "balance_not_closable");
  });

  it("is refused while another withdrawal is open", async () => {
    await createEndedDelivery(testServer, courier.id, { earningGnf: 1000 });

    await expectRefusal(postClosingWithdrawal(courier), "open_withdrawal");
  });
});
