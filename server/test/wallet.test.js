import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { MINUTE_MS } from "@kolikry/domain";
import sql from "sql-template-tag";
import { enqueueJob } from "../src/platform/jobs.js";
import { toIdentifier } from "../src/platform/rows.js";
import { expectSuccess } from "./support/apiClient.js";
import { assertFields } from "./support/assertFields.js";
import { createCourier, getWallet } from "./support/courierFixtures.js";
import { createEndedDelivery } from "./support/deliveryFixtures.js";
import { settleWithdrawal } from "./support/operationsFixtures.js";
import { setUpTestServer } from "./support/setUpTestServer.js";

// Days are Conakry's in any time zone of the server.
process.env.TZ = "Pacific/Kiritimati";

const testServer = setUpTestServer();

/** Returns a courier who earned 16,000 GNF, then withdrew 10,000 GNF, which failed. */
async function createCourierWithReversal() {
  const courier = await createCourier(testServer);
  const delivery = await createEndedDelivery(testServer, courier.id, { earningGnf: 16_000 });
  await testServer.advanceClock(MINUTE_MS);
  const request = { amountGnf: 10_000, operator: "orange", number: courier.phone };
  const withdrawal = await expectSuccess(courier.api.post("/withdrawals", request));
  await testServer.advanceClock(MINUTE_MS);
  await settleWithdrawal(testServer, withdrawal.id, { state: "failed", reason: "Compte fermé" });
  return { courier, delivery, withdrawal };
}

async function createCourierWithEarnings(earningsByTimestamp) {
  const courier = await createCourier(testServer);
  for (const [endedAt, earningGnf] of Object.entries(earningsByTimestamp)) {
    await createEndedDelivery(testServer, courier.id, { endedAt, earningGnf });
  }
  return courier;
}

async function runReconciliation() {
  await enqueueJob(testServer.database, "reconcile_wallets", {});
  await testServer.runJobs();
}

describe("GET /wallet", () => {
  it("is empty for a new courier, whatever others have earned", async () => {
    await createCourierWithEarnings({ "2027-01-08T09:00:00Z": 12_000 });
    const courier = await createCourier(testServer, { status: "draft" });

    assertFields(await getWallet(courier), {
      balanceGnf: 0,
      totalEarnedGnf: 0,
      completedCount: 0,
      today: { date: "2027-01-08", earnedGnf: 0, completedCount: 0 },
      openWithdrawal: null,
    });
  });

  it("starts today at midnight in Conakry", async () => {
    const courier = await createCourierWithEarnings({
      "2027-01-07T23:59:59.999Z": 11_000,
      "2027-01-08T00:00:00.000Z": 12_000,
      "2027-01-08T11:00:00.000Z": 13_000,
    });

    const { today } = await getWallet(courier);

    assert.deepEqual(today, { date: "2027-01-08", earnedGnf: 25_000, completedCount: 2 });
  });

  it("lists the last 7 days, oldest first, with 0 for a day without work", async () => {
    const courier = await createCourierWithEarnings({
      "2027-01-01T23:59:59.999Z": 11_000,
      "2027-01-02T00:00:00.000Z": 12_000,
      "2027-01-07T15:00:00.000Z": 13_000,
    });

    const { dailyEarnings } = await getWallet(courier);

    const amounts = dailyEarnings.map(({ earnedGnf }) => earnedGnf);
    assert.deepEqual(amounts, [12_000, 0, 0, 0, 0, 13_000, 0]);
  });

  it("counts a reversal in the balance and not as an earning", async () => {
    const { courier } = await createCourierWithReversal();

    assertFields(await getWallet(courier), {
      balanceGnf: 16_000,
      totalEarnedGnf: 16_000,
      completedCount: 1,
      today: { date: "2027-01-08", earnedGnf: 16_000, completedCount: 1 },
    });
  });
});

describe("GET /wallet/transactions", () => {
  it("lists signed amounts with their source, newest first", async () => {
    const { courier, delivery, withdrawal } = await createCourierWithReversal();

    const { items } = await expectSuccess(courier.api.get("/wallet/transactions"));

    assertFields(items[0], { type: "reversal", amountGnf: 10_000, withdrawalId: withdrawal.id });
    assertFields(items[1], { type: "withdrawal", amountGnf: -10_000, withdrawalState: "failed" });
    assertFields(items[2], { type: "earning", amountGnf: 16_000, deliveryId: delivery.id });
  });

  it("names the merchant of an earning", async () => {
    const { courier, delivery } = await createCourierWithReversal();

    const { items } = await expectSuccess(courier.api.get("/wallet/transactions"));

    assertFields(items.at(-1), {
      deliveryId: delivery.id,
      merchantName: "Pharmacie du Rond-point",
    });
  });

  it("sums to the balance", async () => {
    await createCourierWithEarnings({ "2027-01-08T09:00:00Z": 12_000 });
    const { courier } = await createCourierWithReversal();

    const { items } = await expectSuccess(courier.api.get("/wallet/transactions"));

    const balanceGnf = items.reduce((sum, { amountGnf }) => sum + amountGnf, 0);
    assertFields(await getWallet(courier), { balanceGnf });
  });
});

describe("the reconciliation job", () => {
  it("sends no mail when every wallet matches its transactions", async () => {
    await createCourier(testServer);
    await createCourierWithReversal();

    await runReconciliation();

    assert.deepEqual(testServer.mailer.messages, []);
  });

  for (const field of ["balanceGnf", "totalEarnedGnf", "completedCount"]) {
    it(`mails operations the courier whose ${field} differs`, async (context) => {
      context.mock.method(testServer.logger, "error", () => {});
      const courier = await createCourier(testServer);
      await testServer.database.executeStatement(
        sql`UPDATE wallets SET ${toIdentifier(field)} = 1`,
      );

      await runReconciliation();

      const [{ to, text }] = testServer.mailer.messages;
      assert.equal(to, testServer.config.alertEmail);
      assert.match(text, new RegExp(courier.id));
    });
  }
});
