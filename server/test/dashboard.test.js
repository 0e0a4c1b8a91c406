import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { HOUR_MS } from "@kolikry/domain";
import { expectSuccess } from "./support/apiClient.js";
import { assertFields } from "./support/assertFields.js";
import { createCourier } from "./support/courierFixtures.js";
import { createEndedDelivery, postDelivery, startDelivery } from "./support/deliveryFixtures.js";
import {
  claimWithdrawal,
  createWithdrawal,
  settleWithdrawal,
} from "./support/operationsFixtures.js";
import { createReviewer } from "./support/reviewerFixtures.js";
import { setUpTestServer } from "./support/setUpTestServer.js";

const testServer = setUpTestServer();

async function getAsReviewer(path) {
  const { api } = await createReviewer(testServer);
  return expectSuccess(api.get(path));
}

describe("the dashboard", () => {
  it("counts online couriers and current deliveries", async () => {
    await startDelivery(testServer);
    await postDelivery(testServer);
    await postDelivery(testServer);

    assertFields(await getAsReviewer("/admin/dashboard"), {
      onlineCourierCount: 1,
      activeDeliveryCount: 1,
      unassignedDeliveryCount: 2,
      flaggedDeliveryCount: 0,
    });
  });

  it("gives the time of the oldest application and open withdrawal", async () => {
    await createCourier(testServer, { status: "pending" });
    await testServer.advanceClock(HOUR_MS);
    await createCourier(testServer, { status: "pending" });
    await createWithdrawal(testServer);

    assertFields(await getAsReviewer("/admin/dashboard"), {
      oldestApplicationAt: "2027-01-08T12:00:00.000Z",
      oldestWithdrawalAt: "2027-01-08T13:00:00.000Z",
    });
  });

  it("totals deliveries and payouts by Conakry date, with zeros for a day without any", async () => {
    const { id, courierId } = await createWithdrawal(testServer, { amountGnf: 20_000 });
    await settleWithdrawal(testServer, id);
    await createEndedDelivery(testServer, courierId, { endedAt: "2027-01-06T23:59:59.999Z" });

    const { days } = await getAsReviewer("/admin/dashboard");

    assert.deepEqual(days.slice(-3), [
      { date: "2027-01-06", deliveredCount: 1, paidGnf: 0 },
      { date: "2027-01-07", deliveredCount: 0, paidGnf: 0 },
      { date: "2027-01-08", deliveredCount: 1, paidGnf: 20_000 },
    ]);
  });
});

describe("the queue counts", () => {
  it("include a claimed withdrawal until it is settled", async () => {
    await claimWithdrawal(testServer, (await createWithdrawal(testServer)).id);
    await settleWithdrawal(testServer, (await createWithdrawal(testServer)).id);

    const counts = await getAsReviewer("/admin/queue-counts");

    assertFields(counts, { applicationCount: 0, withdrawalCount: 1 });
  });
});
