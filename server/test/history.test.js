import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { expectRefusal, expectSuccess, sendInParallel } from "./support/apiClient.js";
import { assertFields } from "./support/assertFields.js";
import { createCourier } from "./support/courierFixtures.js";
import { createEndedDelivery, startDelivery } from "./support/deliveryFixtures.js";
import { setUpTestServer } from "./support/setUpTestServer.js";

// Date filters are Conakry's in any time zone of the server.
process.env.TZ = "America/Los_Angeles";

const testServer = setUpTestServer();

/** Returns a `courier` with one delivery at each of `timestamps`, and the `ids` of those. */
async function createHistory(timestamps) {
  const courier = await createCourier(testServer);
  const deliveries = await Promise.all(
    timestamps.map((endedAt) => createEndedDelivery(testServer, courier.id, { endedAt })),
  );
  return { courier, ids: deliveries.map(({ id }) => id) };
}

async function getPage(courier, query) {
  const page = await expectSuccess(courier.api.get(`/deliveries?${new URLSearchParams(query)}`));
  return { ...page, ids: page.items.map(({ id }) => id) };
}

describe("GET /deliveries", () => {
  it("lists delivered and cancelled deliveries, newest first", async () => {
    const { courier, ids } = await createHistory(["2027-01-05T10:00:00Z", "2027-01-07T10:00:00Z"]);
    const cancellation = { endedAt: "2027-01-06T10:00:00Z", cancelReason: "merchant_closed" };
    const cancelledDelivery = await createEndedDelivery(testServer, courier.id, cancellation);

    assertFields(await getPage(courier), { ids: [ids[1], cancelledDelivery.id, ids[0]] });
  });

  it("omits the active delivery and those of other couriers", async () => {
    await createHistory(["2027-01-05T10:00:00Z"]);
    const { courier } = await startDelivery(testServer);

    assertFields(await getPage(courier), { items: [], nextCursor: null, dailyTotals: [] });
  });

  it("hides the customer", async () => {
    const { courier } = await createHistory(["2027-01-05T10:00:00Z"]);

    const { items } = await getPage(courier);

    assertFields(items[0], { customerName: null, customerPhone: null });
  });

  it("includes the whole days of from and to", async () => {
    const { courier, ids } = await createHistory([
      "2027-01-04T23:59:59.999Z",
      "2027-01-05T00:00:00.000Z",
      "2027-01-06T23:59:59.999Z",
      "2027-01-07T00:00:00.000Z",
    ]);

    const page = await getPage(courier, { from: "2027-01-05", to: "2027-01-06" });

    assert.deepEqual(page.ids, [ids[2], ids[1]]);
  });

  it("totals the whole day when a page holds part of it", async () => {
    const { courier } = await createHistory(["2027-01-05T10:00:00Z", "2027-01-05T11:00:00Z"]);

    const { dailyTotals } = await getPage(courier, { limit: 1 });

    assert.deepEqual(dailyTotals, [{ date: "2027-01-05", earnedGnf: 32_000, completedCount: 2 }]);
  });
});

describe("paging", () => {
  it("returns 30 items by default", async () => {
    const courier = await createCourier(testServer);
    await sendInParallel(31, () => createEndedDelivery(testServer, courier.id));

    assert.equal((await getPage(courier)).items.length, 30);
  });

  it("returns each item once when timestamps are equal", async () => {
    const { courier, ids } = await createHistory(Array(4).fill("2027-01-05T10:00:00.123Z"));

    const firstPage = await getPage(courier, { limit: 2 });
    const lastPage = await getPage(courier, { limit: 2, cursor: firstPage.nextCursor });

    assert.deepEqual([...firstPage.ids, ...lastPage.ids].sort(), ids.sort());
  });

  it("returns no cursor on a full last page", async () => {
    const { courier } = await createHistory(["2027-01-05T10:00:00Z"]);

    assertFields(await getPage(courier, { limit: 1 }), { nextCursor: null });
  });

  it("repeats no item when a delivery ends between two pages", async () => {
    const { courier, ids } = await createHistory(["2027-01-05T10:00:00Z", "2027-01-06T10:00:00Z"]);
    const { nextCursor } = await getPage(courier, { limit: 1 });

    await createEndedDelivery(testServer, courier.id);

    assertFields(await getPage(courier, { cursor: nextCursor }), { ids: [ids[0]] });
  });

  for (const query of ["limit=0", "limit=101", "limit=1e999", "cursor=abc", "from=2027-02-30"]) {
    it(`refuses ${query} and names the parameter`, async () => {
      const { api } = await createCourier(testServer);

      const { fields } = await expectRefusal(api.get(`/deliveries?${query}`), "validation_failed");

      assert.deepEqual(fields, { [query.split("=")[0]]: "invalid" });
    });
  }
});
