import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { MINUTE_MS, SECOND_MS } from "@kolikry/domain";
import { expectSuccess, sendInParallel } from "./support/apiClient.js";
import { assertFields } from "./support/assertFields.js";
import { createOnlineCourier } from "./support/courierFixtures.js";
import {
  createMerchant,
  declineCurrentOffer,
  getMerchantDelivery,
  getOffer,
  postDelivery,
  postSteps,
  startDelivery,
} from "./support/deliveryFixtures.js";
import { KIPE, MADINA, MATOTO, offsetPoint, OPEN_SEA, TAOUYAH } from "./support/places.js";
import { setUpTestServer } from "./support/setUpTestServer.js";

// Each comment gives the straight line and the road distance to TAOUYAH, the default pickup.
const NEAR = offsetPoint(TAOUYAH, { northMeters: 500 }); // 500 m, 516 m
const FAR = offsetPoint(TAOUYAH, { northMeters: 1500 }); // 1500 m, 1659 m
const BESIDE_ROAD = offsetPoint(TAOUYAH, { eastMeters: 200 }); // 200 m, 181 m
const WITH_DETOUR = offsetPoint(TAOUYAH, { northMeters: 700, eastMeters: 700 }); // 990 m, 1650 m
const WITHOUT_DETOUR = offsetPoint(TAOUYAH, { northMeters: -800, eastMeters: 800 }); // 1131 m, 1241 m
const REMOTE_WITH_DETOUR = offsetPoint(TAOUYAH, { northMeters: -1500, eastMeters: 2000 }); // 2500 m, 3596 m
const REMOTE_WITHOUT_DETOUR = offsetPoint(TAOUYAH, { northMeters: -2000, eastMeters: 2000 }); // 2828 m, 3105 m
const JUST_IN_RANGE = offsetPoint(TAOUYAH, { eastMeters: 3500 }); // 3500 m, 4838 m
const OUT_OF_RANGE_BY_ROAD = MADINA; // 4170 m, 6200 m
const OPEN_SEA_NEAR_SHORE = offsetPoint(TAOUYAH, { eastMeters: -3000 }); // 3000 m, no road

const testServer = setUpTestServer();

async function getOfferedDeliveryId(courier) {
  return (await getOffer(courier))?.delivery.id ?? null;
}

describe("the choice of a courier", () => {
  it("offers a delivery to the nearest courier only", async () => {
    const farCourier = await createOnlineCourier(testServer, FAR);
    const nearCourier = await createOnlineCourier(testServer, NEAR);

    const delivery = await postDelivery(testServer);

    assert.equal(await getOfferedDeliveryId(nearCourier), delivery.id);
    assert.equal(await getOffer(farCourier), null);
  });

  it("offers a waiting delivery to a new courier in range, behind 50 who are not", async () => {
    await sendInParallel(50, () => createOnlineCourier(testServer, OPEN_SEA_NEAR_SHORE));
    const delivery = await postDelivery(testServer);

    const courier = await createOnlineCourier(testServer, JUST_IN_RANGE);

    assert.equal(await getOfferedDeliveryId(courier), delivery.id);
  });

  it("prefers the nearest by road over several who are nearer in a straight line", async () => {
    await sendInParallel(7, () => createOnlineCourier(testServer, WITH_DETOUR));
    const courier = await createOnlineCourier(testServer, WITHOUT_DETOUR);

    await postDelivery(testServer);

    assertFields(await getOffer(courier), { distanceToPickupMeters: 1241 });
  });

  it("prefers the nearest by road when every courier is kilometres away", async () => {
    await sendInParallel(7, () => createOnlineCourier(testServer, REMOTE_WITH_DETOUR));
    const courier = await createOnlineCourier(testServer, REMOTE_WITHOUT_DETOUR);

    const delivery = await postDelivery(testServer);

    assert.equal(await getOfferedDeliveryId(courier), delivery.id);
  });

  it("never reports a distance under the straight line", async () => {
    const courier = await createOnlineCourier(testServer, BESIDE_ROAD);

    await postDelivery(testServer);

    assertFields(await getOffer(courier), { distanceToPickupMeters: 200 });
  });

  it("skips a courier who is within 5 km in a straight line but not by road", async () => {
    const courier = await createOnlineCourier(testServer, OUT_OF_RANGE_BY_ROAD);

    await postDelivery(testServer);
    await testServer.advanceClock(30 * SECOND_MS);

    assert.equal(await getOffer(courier), null);
  });

  it("skips an off-road courier and reaches one just under 5 km", async () => {
    await createOnlineCourier(testServer, OPEN_SEA);
    const courier = await createOnlineCourier(testServer, JUST_IN_RANGE);

    await postDelivery(testServer);

    assertFields(await getOffer(courier), { distanceToPickupMeters: 4838 });
  });

  it("skips a courier who has an active delivery", async () => {
    await startDelivery(testServer);
    const farCourier = await createOnlineCourier(testServer, FAR);

    const delivery = await postDelivery(testServer);

    assert.equal(await getOfferedDeliveryId(farCourier), delivery.id);
  });

  it("gives each of several parallel deliveries a courier of its own", async () => {
    const couriers = await sendInParallel(5, () => createOnlineCourier(testServer));

    const deliveries = await sendInParallel(5, () => postDelivery(testServer));

    const offeredIds = await Promise.all(couriers.map(getOfferedDeliveryId));
    assert.deepEqual(offeredIds.sort(), deliveries.map(({ id }) => id).sort());
  });
});

describe("a delivery whose offer ends", () => {
  const OFFER_ENDINGS = {
    declines: (courier) => declineCurrentOffer(testServer, courier),
    "does not answer for 30 s": () => testServer.advanceClock(30 * SECOND_MS),
    "goes offline": ({ api }) => expectSuccess(api.post("/courier/online", { isOnline: false })),
    "signs out": ({ api }) => expectSuccess(api.delete("/auth/session")),
    "deletes their account": ({ api }) => expectSuccess(api.delete("/courier")),
  };

  for (const [description, endOffer] of Object.entries(OFFER_ENDINGS)) {
    it(`goes to the next courier when the first ${description}`, async () => {
      const nearCourier = await createOnlineCourier(testServer, NEAR);
      const farCourier = await createOnlineCourier(testServer, FAR);
      const delivery = await postDelivery(testServer);

      await endOffer(nearCourier);
      await testServer.dispatcher.waitUntilIdle();

      assert.equal(await getOfferedDeliveryId(farCourier), delivery.id);
    });
  }

  it("is never offered again to a courier who declined it", async () => {
    const courier = await createOnlineCourier(testServer);
    await postDelivery(testServer);
    await declineCurrentOffer(testServer, courier);

    await testServer.advanceClock(110 * SECOND_MS);

    assert.equal(await getOffer(courier), null);
  });

  it("is not offered again within 60 s of its expiry", async () => {
    const courier = await createOnlineCourier(testServer);
    await postDelivery(testServer);
    await testServer.advanceClock(30 * SECOND_MS);

    await testServer.advanceClock(60 * SECOND_MS - 1);

    assert.equal(await getOffer(courier), null);
  });

  it("is offered again 60 s after its expiry when no other courier is left", async () => {
    const courier = await createOnlineCourier(testServer);
    await createOnlineCourier(testServer, OUT_OF_RANGE_BY_ROAD);
    const delivery = await postDelivery(testServer);
    await testServer.advanceClock(30 * SECOND_MS);

    await testServer.advanceClock(60 * SECOND_MS);

    assert.equal(await getOfferedDeliveryId(courier), delivery.id);
  });

  it("goes to a farther courier who has not seen it before it is offered again", async () => {
    await createOnlineCourier(testServer, NEAR);
    const delivery = await postDelivery(testServer);
    await testServer.advanceClock(30 * SECOND_MS);
    testServer.clock.advanceTime(60 * SECOND_MS);

    const farCourier = await createOnlineCourier(testServer, FAR);

    assert.equal(await getOfferedDeliveryId(farCourier), delivery.id);
  });
});

describe("waiting deliveries", () => {
  it("gives a courier who goes online the nearest pickup by road, not the oldest", async () => {
    await postDelivery(testServer, { pickup: WITH_DETOUR });
    await testServer.advanceClock(MINUTE_MS);
    const nearestDelivery = await postDelivery(testServer, { pickup: WITHOUT_DETOUR });

    const courier = await createOnlineCourier(testServer);

    assert.equal(await getOfferedDeliveryId(courier), nearestDelivery.id);
  });

  it("gives a courier who moves into range the nearest pickup", async () => {
    const courier = await createOnlineCourier(testServer, MATOTO);
    await postDelivery(testServer, { pickup: KIPE, dropOff: TAOUYAH });
    await testServer.advanceClock(SECOND_MS);
    const nearestDelivery = await postDelivery(testServer);

    await expectSuccess(courier.api.post("/position", NEAR));
    await testServer.advanceClock(SECOND_MS);

    assert.equal(await getOfferedDeliveryId(courier), nearestDelivery.id);
  });

  it("offers the next one after a decline", async () => {
    const courier = await createOnlineCourier(testServer);
    await postDelivery(testServer);
    const nextDelivery = await postDelivery(testServer);

    await declineCurrentOffer(testServer, courier);

    assert.equal(await getOfferedDeliveryId(courier), nextDelivery.id);
  });

  it("offers the next one when the active delivery ends", async () => {
    const { courier, delivery } = await startDelivery(testServer, ["at_pickup", "picked_up"]);
    const nextDelivery = await postDelivery(testServer);

    await postSteps(courier, delivery.id, ["delivered"]);
    await testServer.dispatcher.waitUntilIdle();

    assert.equal(await getOfferedDeliveryId(courier), nextDelivery.id);
  });

  it("keeps a delivery open for 60 minutes", async () => {
    const merchant = await createMerchant(testServer);
    const { id } = await postDelivery(testServer, { merchant });

    await testServer.advanceClock(60 * MINUTE_MS - 1);

    assertFields(await getMerchantDelivery(merchant, id), { state: "open" });
  });

  it("cancels a delivery with no_courier after 60 minutes", async () => {
    const merchant = await createMerchant(testServer);
    const { id } = await postDelivery(testServer, { merchant });

    await testServer.advanceClock(60 * MINUTE_MS);

    const delivery = await getMerchantDelivery(merchant, id);
    assertFields(delivery, { state: "cancelled", cancelReason: "no_courier" });
  });

  it("does not cancel an accepted delivery after 60 minutes", async () => {
    const { merchant, delivery } = await startDelivery(testServer);

    await testServer.advanceClock(60 * MINUTE_MS);

    assertFields(await getMerchantDelivery(merchant, delivery.id), { state: "accepted" });
  });
});
