import assert from "node:assert/strict";
import { beforeEach, describe, it } from "node:test";
import { formatShortId, HOUR_MS, MINUTE_MS } from "@kolikry/domain";
import { expectSuccess } from "./support/apiClient.js";
import { assertFields } from "./support/assertFields.js";
import { listIds } from "./support/backofficeLists.js";
import { createCourier } from "./support/courierFixtures.js";
import {
  claimWithdrawal,
  createWithdrawal,
  settleWithdrawal,
  suspendCourier,
} from "./support/operationsFixtures.js";
import { createReviewer } from "./support/reviewerFixtures.js";
import { setUpTestServer } from "./support/setUpTestServer.js";

const OTHER_NUMBER = "+224611000001";
const testServer = setUpTestServer();
let reviewer;

beforeEach(async () => {
  reviewer = await createReviewer(testServer);
});

function listWithdrawalIds(query) {
  return listIds(reviewer, "/admin/withdrawals", query);
}

describe("the list of withdrawals", () => {
  it("has the open ones, oldest first", async () => {
    await settleWithdrawal(testServer, (await createWithdrawal(testServer)).id);
    const first = await createWithdrawal(testServer);
    await claimWithdrawal(testServer, first.id);
    await testServer.advanceClock(MINUTE_MS);
    const second = await createWithdrawal(testServer);

    assert.deepEqual(await listWithdrawalIds(), [first.id, second.id]);
  });

  it("filters by operator", async () => {
    await createWithdrawal(testServer, { operator: "orange" });
    const { id } = await createWithdrawal(testServer, { operator: "wave" });

    assert.deepEqual(await listWithdrawalIds({ operator: "wave" }), [id]);
  });

  it("filters by the reviewer's own claims", async () => {
    await claimWithdrawal(testServer, (await createWithdrawal(testServer)).id);
    const { id } = await createWithdrawal(testServer);
    await claimWithdrawal(testServer, id, { reviewer });

    assert.deepEqual(await listWithdrawalIds({ view: "mine" }), [id]);
  });

  it("finds a settled withdrawal by its reference as people quote it", async () => {
    await createWithdrawal(testServer);
    const { id } = await createWithdrawal(testServer);
    await settleWithdrawal(testServer, id);
    const shortId = formatShortId(id);
    const groupedId = `${id.slice(0, 4)} ${id.slice(4, 8)}`;

    for (const search of [shortId, id, groupedId, ` #${shortId}\n`, `Référence ${shortId}`]) {
      assert.deepEqual(await listWithdrawalIds({ search }), [id], `search ${search}`);
    }
  });

  it("finds nothing for text that holds no reference", async () => {
    await createWithdrawal(testServer);

    assert.deepEqual(await listWithdrawalIds({ search: "Mamadou" }), []);
  });
});

describe("risk flags", () => {
  async function getOpenWithdrawalFlags() {
    const { items } = await expectSuccess(reviewer.api.get("/admin/withdrawals"));
    return items[0].flags;
  }

  async function repeatWithdrawalAfter(settlement) {
    const options = { courier: await createCourier(testServer), number: OTHER_NUMBER };
    const { id } = await createWithdrawal(testServer, options);
    await settleWithdrawal(testServer, id, settlement);
    await createWithdrawal(testServer, options);
  }

  it("are absent for the account of the approved application", async () => {
    await createWithdrawal(testServer);

    assert.deepEqual(await getOpenWithdrawalFlags(), []);
  });

  it("mark an account that the courier saved after their approval", async () => {
    const courier = await createCourier(testServer);
    await expectSuccess(courier.api.put("/courier", { momoNumber: OTHER_NUMBER }));
    await createWithdrawal(testServer, { courier, number: OTHER_NUMBER });

    assert.deepEqual(await getOpenWithdrawalFlags(), ["new_account"]);
  });

  it("are absent for an account that was paid before", async () => {
    await repeatWithdrawalAfter({ state: "paid" });

    assert.deepEqual(await getOpenWithdrawalFlags(), []);
  });

  it("mark an account whose only payment failed", async () => {
    await repeatWithdrawalAfter({ state: "failed", reason: "Compte inconnu." });

    assert.deepEqual(await getOpenWithdrawalFlags(), ["new_account"]);
  });

  it("mark a courier who was suspended after the claim", async () => {
    const { id, courierId } = await createWithdrawal(testServer);
    await claimWithdrawal(testServer, id);
    await suspendCourier(testServer, courierId);

    assert.deepEqual(await getOpenWithdrawalFlags(), ["suspended_courier"]);
  });
});

describe("the totals", () => {
  function getSummary({ api }, query = "") {
    return expectSuccess(api.get(`/admin/withdrawals/summary${query}`));
  }

  it("sum the requests of one operator", async () => {
    await createWithdrawal(testServer, { operator: "mtn", amountGnf: 5000 });
    await createWithdrawal(testServer, { operator: "mtn", amountGnf: 7500 });
    await createWithdrawal(testServer, { operator: "orange" });

    const { requested } = await getSummary(reviewer, "?operator=mtn");

    assertFields(requested, { withdrawalCount: 2, amountGnf: 12_500 });
  });

  it("count as paid today what was settled since midnight in Conakry", async () => {
    await settleWithdrawal(testServer, (await createWithdrawal(testServer)).id);
    const { id } = await createWithdrawal(testServer, { amountGnf: 9000 });
    await testServer.advanceClock(12 * HOUR_MS);
    await settleWithdrawal(testServer, id);

    const { paidToday } = await getSummary(await createReviewer(testServer));

    assert.deepEqual(paidToday, {
      withdrawalCount: 1,
      amountGnf: 9000,
      medianDelayMs: 12 * HOUR_MS,
    });
  });
});
