import assert from "node:assert/strict";
import { describe, it } from "node:test";
import {
  countOutcomes,
  expectRefusal,
  expectSuccess,
  sendInParallel,
} from "./support/apiClient.js";
import { assertFields } from "./support/assertFields.js";
import { createCourier, getWallet } from "./support/courierFixtures.js";
import { createEndedDelivery } from "./support/deliveryFixtures.js";
import { claimWithdrawal, settleWithdrawal } from "./support/operationsFixtures.js";
import { setUpTestServer } from "./support/setUpTestServer.js";

const KEY_HEADERS = { "idempotency-key": "key-1" };
const testServer = setUpTestServer();

/** Returns a courier with a balance of 16,000 GNF. */
async function createCourierWithBalance(values) {
  const courier = await createCourier(testServer, values);
  await createEndedDelivery(testServer, courier.id, { earningGnf: 16_000 });
  return courier;
}

function postWithdrawal({ api }, values, headers) {
  const defaults = { amountGnf: 10_000, operator: "orange", number: "622 12 34 56" };
  return api.post("/withdrawals", { ...defaults, ...values }, headers);
}

describe("POST /withdrawals", () => {
  it("records the request with the number in E.164", async () => {
    const withdrawal = await expectSuccess(postWithdrawal(await createCourierWithBalance()));

    assertFields(withdrawal, {
      state: "requested",
      amountGnf: 10_000,
      operator: "orange",
      number: "+224622123456",
    });
  });

  it("debits the balance at once", async () => {
    const courier = await createCourierWithBalance();

    const openWithdrawal = await expectSuccess(postWithdrawal(courier));

    assertFields(await getWallet(courier), {
      balanceGnf: 6000,
      totalEarnedGnf: 16_000,
      openWithdrawal,
    });
  });

  for (const amountGnf of [5000, 16_000]) {
    it(`accepts ${amountGnf} of a balance of 16000`, async () => {
      await expectSuccess(postWithdrawal(await createCourierWithBalance(), { amountGnf }));
    });
  }

  for (const [amountGnf, expectedCode] of [
    [4999, "below_minimum"],
    [-10_000, "below_minimum"],
    [16_001, "insufficient_balance"],
    [5000.5, "validation_failed"],
    ["10.000", "validation_failed"],
  ]) {
    it(`answers ${expectedCode} for ${JSON.stringify(amountGnf)} and keeps the balance`, async () => {
      const courier = await createCourierWithBalance();

      await expectRefusal(postWithdrawal(courier, { amountGnf }), expectedCode);

      assertFields(await getWallet(courier), { balanceGnf: 16_000, openWithdrawal: null });
    });
  }

  it("refuses a number that is not a Guinean mobile", async () => {
    const { body } = await postWithdrawal(await createCourierWithBalance(), { number: "62212345" });

    assert.deepEqual(body.fields, { number: "invalid_phone" });
  });

  it("accepts a number outside the ranges of the operator", async () => {
    await expectSuccess(postWithdrawal(await createCourierWithBalance(), { operator: "mtn" }));
  });

  it("accepts a suspended courier", async () => {
    await expectSuccess(postWithdrawal(await createCourierWithBalance({ status: "suspended" })));
  });
});

describe("an open withdrawal", () => {
  it("is reported after below_minimum and before insufficient_balance", async () => {
    const courier = await createCourierWithBalance();
    await expectSuccess(postWithdrawal(courier));

    await expectRefusal(postWithdrawal(courier, { amountGnf: 4000 }), "below_minimum");
    await expectRefusal(postWithdrawal(courier, { amountGnf: 50_000 }), "open_withdrawal");
  });

  it("still blocks another while a reviewer processes it", async () => {
    const courier = await createCourierWithBalance();
    const { id } = await expectSuccess(postWithdrawal(courier));
    await claimWithdrawal(testServer, id);

    await expectRefusal(postWithdrawal(courier, { amountGnf: 5000 }), "open_withdrawal");
  });

  it("stops blocking once it is paid", async () => {
    const courier = await createCourierWithBalance();
    const { id } = await expectSuccess(postWithdrawal(courier));
    await settleWithdrawal(testServer, id);

    await expectSuccess(postWithdrawal(courier, { amountGnf: 6000 }));
  });

  it("is created once by parallel requests", async () => {
    const courier = await createCourierWithBalance();

    const responses = await sendInParallel(10, () => postWithdrawal(courier, { amountGnf: 5000 }));

    assert.deepEqual(countOutcomes(responses), { success: 1, open_withdrawal: 9 });
    assertFields(await getWallet(courier), { balanceGnf: 11_000 });
  });
});

describe("an Idempotency-Key", () => {
  it("returns one withdrawal to parallel requests", async () => {
    const courier = await createCourierWithBalance();

    const withdrawals = await sendInParallel(5, () =>
      expectSuccess(postWithdrawal(courier, {}, KEY_HEADERS)),
    );

    assert.deepEqual(withdrawals, Array(5).fill(withdrawals[0]));
  });

  it("debits nothing when it is repeated after the payment", async () => {
    const courier = await createCourierWithBalance();
    const { id } = await expectSuccess(postWithdrawal(courier, { amountGnf: 5000 }, KEY_HEADERS));
    await settleWithdrawal(testServer, id);

    const { body } = await postWithdrawal(courier, { amountGnf: 5000 }, KEY_HEADERS);

    assertFields(body, { id, state: "paid" });
    assertFields(await getWallet(courier), { balanceGnf: 11_000 });
  });

  it("is refused with other values", async () => {
    const courier = await createCourierWithBalance();
    await expectSuccess(postWithdrawal(courier, {}, KEY_HEADERS));

    const response = postWithdrawal(courier, { number: "622999999" }, KEY_HEADERS);

    await expectRefusal(response, "idempotency_conflict");
  });

  it("is not consumed by a refusal", async () => {
    const courier = await createCourierWithBalance();
    await expectRefusal(postWithdrawal(courier, { amountGnf: 1 }, KEY_HEADERS), "below_minimum");

    await expectSuccess(postWithdrawal(courier, {}, KEY_HEADERS));
  });

  it("belongs to one courier", async () => {
    await expectSuccess(postWithdrawal(await createCourierWithBalance(), {}, KEY_HEADERS));
    const courier = await createCourierWithBalance();

    const withdrawal = await expectSuccess(postWithdrawal(courier, {}, KEY_HEADERS));

    assert.equal(withdrawal.courierId, courier.id);
  });

  it("tells whether a request with a lost response was applied", async () => {
    const courier = await createCourierWithBalance();
    const withdrawal = await expectSuccess(postWithdrawal(courier, {}, KEY_HEADERS));

    const usedKeyPage = await expectSuccess(courier.api.get("/withdrawals?idempotencyKey=key-1"));
    const unusedKeyPage = await expectSuccess(courier.api.get("/withdrawals?idempotencyKey=key-2"));

    assert.deepEqual(usedKeyPage.items, [withdrawal]);
    assert.deepEqual(unusedKeyPage.items, []);
  });
});

describe("GET /withdrawals/:id", () => {
  it("shows the failure reason and not the reviewer", async () => {
    const courier = await createCourierWithBalance();
    const { id } = await expectSuccess(postWithdrawal(courier));
    await settleWithdrawal(testServer, id, { state: "failed", reason: "Compte fermé" });

    const withdrawal = await expectSuccess(courier.api.get(`/withdrawals/${id}`));

    assertFields(withdrawal, {
      state: "failed",
      failureReason: "Compte fermé",
      claimedBy: undefined,
    });
  });
});
