import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@kolikry/domain";
import { expectRefusal, expectSuccess } from "./support/apiClient.js";
import { assertFields } from "./support/assertFields.js";
import {
  createCourier,
  createOnlineCourier,
  getProfile,
  goOnline,
} from "./support/courierFixtures.js";
import { searchDatabase } from "./support/databaseSearch.js";
import {
  acceptCurrentOffer,
  getOffer,
  postDelivery,
  postSteps,
  startDelivery,
} from "./support/deliveryFixtures.js";
import { KIPE, TAOUYAH } from "./support/places.js";
import { setUpTestServer } from "./support/setUpTestServer.js";

// The test clock starts at noon on this date.
const TODAY = "2027-01-08";
const POSITION = { lat: 9.58123456, lon: -13.66123456 };
const testServer = setUpTestServer();

function postOnline(courier) {
  return courier.api.post("/courier/online", { isOnline: true, ...TAOUYAH });
}

function postOffline(courier) {
  return courier.api.post("/courier/online", { isOnline: false });
}

function reportPosition(courier, point = POSITION) {
  return expectSuccess(courier.api.post("/position", point));
}

function searchForPosition() {
  return searchDatabase(testServer, [String(POSITION.lat), String(POSITION.lon)]);
}

/** Returns an online courier whose licence expires in 30 s. */
async function createCourierBeforeLicenceExpiry() {
  await testServer.advanceClock(12 * HOUR_MS - 30 * SECOND_MS);
  return createOnlineCourier(testServer, TAOUYAH, { licenceExpiry: TODAY });
}

describe("POST /courier/online", () => {
  it("sets an approved courier online at their position", async () => {
    const profile = await expectSuccess(postOnline(await createCourier(testServer)));

    assertFields(profile, { isOnline: true, lastLat: TAOUYAH.lat, lastLon: TAOUYAH.lon });
  });

  for (const status of ["draft", "pending", "rejected", "suspended"]) {
    it(`refuses a ${status} courier`, async () => {
      await expectRefusal(postOnline(await createCourier(testServer, { status })), "not_approved");
    });
  }

  it("accepts a licence on its expiry date", async () => {
    await expectSuccess(postOnline(await createCourier(testServer, { licenceExpiry: TODAY })));
  });

  it("refuses a licence after its expiry date", async () => {
    const courier = await createCourier(testServer, { licenceExpiry: TODAY });
    await testServer.advanceClock(12 * HOUR_MS);

    await expectRefusal(postOnline(courier), "licence_expired");
  });

  it("requires a position to go online", async () => {
    const { api } = await createCourier(testServer);

    const { body } = await api.post("/courier/online", { isOnline: true });

    assert.deepEqual(body.fields, { lat: "required", lon: "required" });
  });

  it("erases the coordinates of a courier who goes offline", async () => {
    const courier = await createOnlineCourier(testServer, POSITION);

    const profile = await expectSuccess(postOffline(courier));

    assertFields(profile, { isOnline: false, offlineReason: null });
    assert.deepEqual(await searchForPosition(), []);
  });

  it("refuses to go offline during a delivery", async () => {
    const { courier } = await startDelivery(testServer);

    await expectRefusal(postOffline(courier), "delivery_active");
  });
});

describe("POST /position", () => {
  it("moves an online courier", async () => {
    const courier = await createOnlineCourier(testServer);

    assert.deepEqual(await reportPosition(courier, KIPE), { isOnline: true, offerId: null });
    assertFields(await getProfile(courier), { lastLat: KIPE.lat, lastLon: KIPE.lon });
  });

  it("reports the pending offer to a phone without a socket", async () => {
    const courier = await createOnlineCourier(testServer);
    await postDelivery(testServer);

    const { offerId } = await reportPosition(courier);

    assert.equal(offerId, (await getOffer(courier)).id);
  });

  it("stores nothing for an offline courier", async () => {
    const courier = await createCourier(testServer);

    assert.deepEqual(await reportPosition(courier), { isOnline: false, offerId: null });
    assert.deepEqual(await searchForPosition(), []);
  });

  it("refuses a null coordinate instead of reading it as 0", async () => {
    const { api } = await createOnlineCourier(testServer);

    const { body } = await api.post("/position", { lat: null, lon: KIPE.lon });

    assert.deepEqual(body.fields, { lat: "invalid" });
  });
});

describe("the position timeout", () => {
  it("sets a courier offline after 2 minutes", async () => {
    const courier = await createOnlineCourier(testServer);

    await testServer.advanceClock(2 * MINUTE_MS);

    assertFields(await getProfile(courier), { isOnline: false, offlineReason: "position_timeout" });
  });

  it("erases the courier's coordinates", async () => {
    await createOnlineCourier(testServer, POSITION);

    await testServer.advanceClock(2 * MINUTE_MS);

    assert.deepEqual(await searchForPosition(), []);
  });

  it("restarts at each position", async () => {
    const courier = await createOnlineCourier(testServer);

    await testServer.advanceClock(2 * MINUTE_MS - 1);
    await reportPosition(courier);
    await testServer.advanceClock(2 * MINUTE_MS - 1);

    assertFields(await getProfile(courier), { isOnline: true });
  });

  it("is not reverted by a position without an active delivery", async () => {
    const courier = await createOnlineCourier(testServer);
    await testServer.advanceClock(2 * MINUTE_MS);

    assertFields(await reportPosition(courier), { isOnline: false });
  });

  it("is reverted by the switch, which clears offlineReason", async () => {
    const courier = await createOnlineCourier(testServer);
    await testServer.advanceClock(2 * MINUTE_MS);

    await goOnline(testServer, courier);

    assertFields(await getProfile(courier), { isOnline: true, offlineReason: null });
  });

  it("applies during a delivery, which stays with the courier", async () => {
    const { courier, delivery } = await startDelivery(testServer);

    await testServer.advanceClock(2 * MINUTE_MS);

    assertFields(await getProfile(courier), { isOnline: false });
    assert.deepEqual(await expectSuccess(courier.api.get("/deliveries/active")), { delivery });
  });

  it("is reverted by a position during a delivery", async () => {
    const { courier } = await startDelivery(testServer);
    await testServer.advanceClock(2 * MINUTE_MS);

    assertFields(await reportPosition(courier), { isOnline: true });
  });

  it("is reverted by a step", async () => {
    const { courier, delivery } = await startDelivery(testServer);
    await testServer.advanceClock(2 * MINUTE_MS);

    await postSteps(courier, delivery.id, ["at_pickup"]);

    assertFields(await getProfile(courier), { isOnline: true, offlineReason: null });
  });
});

describe("a licence that expires during a shift", () => {
  it("sets the courier offline at midnight", async () => {
    const courier = await createCourierBeforeLicenceExpiry();

    await testServer.advanceClock(30 * SECOND_MS);

    assertFields(await getProfile(courier), { isOnline: false, offlineReason: "licence_expired" });
  });

  it("lets the courier finish the delivery offline, then erases their coordinates", async () => {
    const courier = await createCourierBeforeLicenceExpiry();
    await postDelivery(testServer);
    const delivery = await acceptCurrentOffer(courier);
    await testServer.advanceClock(30 * SECOND_MS);

    await reportPosition(courier);
    await postSteps(courier, delivery.id, ["at_pickup", "picked_up", "delivered"]);

    assertFields(await getProfile(courier), { isOnline: false });
    assert.deepEqual(await searchForPosition(), []);
  });
});
