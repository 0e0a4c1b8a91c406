import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { SESSION_IDLE_TIMEOUT_MS } from "@kolikry/domain";
import sql from "sql-template-tag";
import { addDuration } from "../src/platform/clock.js";
import { hashToken } from "../src/platform/tokens.js";
import { updatePositionByToken } from "../src/presence/queries.js";
import { assertFields } from "./support/assertFields.js";
import { createOnlineCourier, getProfile } from "./support/courierFixtures.js";
import { getOffer, postDelivery } from "./support/deliveryFixtures.js";
import { waitForBlockedStatements } from "./support/locks.js";
import { KIPE, MADINA } from "./support/places.js";
import { setUpTestServer } from "./support/setUpTestServer.js";

const IDLE_PRESENCE = { isOnline: true, offerId: null };
// More entries than one 8 KB page of a GiST index holds.
const INDEX_SPLIT_REPORT_COUNT = 300;
const testServer = setUpTestServer();

function createOnlineCouriers(count) {
  return Promise.all(Array.from({ length: count }, () => createOnlineCourier(testServer)));
}

function updatePosition({ token }, point, client = testServer.database) {
  const report = { ...point, tokenHash: hashToken(token), now: testServer.clock.now() };
  return updatePositionByToken(client, report);
}

/** A transaction has its own batch. */
function runSeparateBatch(couriers) {
  return testServer.database.runTransaction((transaction) =>
    Promise.all(couriers.map((courier) => updatePosition(courier, KIPE, transaction))),
  );
}

describe("a batch of positions", () => {
  it("stores each courier's own position", async () => {
    const [first, second] = await createOnlineCouriers(2);

    await Promise.all([updatePosition(first, KIPE), updatePosition(second, MADINA)]);

    assertFields(await getProfile(first), { lastLat: KIPE.lat, lastLon: KIPE.lon });
    assertFields(await getProfile(second), { lastLat: MADINA.lat, lastLon: MADINA.lon });
  });

  it("refuses only the report with an unknown token", async () => {
    const courier = await createOnlineCourier(testServer);

    const presences = await runSeparateBatch([{ token: "unknown" }, courier]);

    assert.deepEqual(presences, [null, IDLE_PRESENCE]);
  });

  it("refuses a report whose session has been idle for too long", async () => {
    const { token } = await createOnlineCourier(testServer);
    const now = addDuration(testServer.clock.now(), SESSION_IDLE_TIMEOUT_MS);
    const report = { ...KIPE, tokenHash: hashToken(token), now };

    assert.equal(await updatePositionByToken(testServer.database, report), null);
  });

  it("does not fail when near-zero coordinates fill a page of the index", async () => {
    const courier = await createOnlineCourier(testServer);

    for (let index = 1; index <= INDEX_SPLIT_REPORT_COUNT; index++) {
      const point = { lat: index * 1e-200, lon: index * 1e-200 };
      assert.deepEqual(await updatePosition(courier, point), IDLE_PRESENCE);
    }
  });

  it("returns the pending offer for each of a courier's two reports", async () => {
    const courier = await createOnlineCourier(testServer);
    await postDelivery(testServer);

    const presences = await runSeparateBatch([courier, courier]);

    const expected = { isOnline: true, offerId: (await getOffer(courier)).id };
    assert.deepEqual(presences, [expected, expected]);
  });

  it("does not deadlock with a batch in the opposite order", async () => {
    const { database } = testServer;
    const couriers = await createOnlineCouriers(3);

    const batches = await database.runTransaction(async (transaction) => {
      await transaction.executeStatement(
        sql`SELECT FROM positions WHERE courier_id = ${couriers[1].id} FOR UPDATE`,
      );
      const blockedBatches = [couriers, couriers.toReversed()].map(runSeparateBatch);
      await waitForBlockedStatements(database, blockedBatches.length);
      return blockedBatches;
    });

    assert.deepEqual((await Promise.all(batches)).flat(), Array(6).fill(IDLE_PRESENCE));
  });
});
