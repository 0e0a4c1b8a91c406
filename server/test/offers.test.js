import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { OFFER_TIMEOUT_MS, REOFFER_DELAY_MS, SECOND_MS } from "@kolikry/domain";
import {
  countOutcomes,
  expectRefusal,
  expectSuccess,
  sendInParallel,
} from "./support/apiClient.js";
import { assertFields } from "./support/assertFields.js";
import { createOnlineCourier } from "./support/courierFixtures.js";
import { searchDatabase } from "./support/databaseSearch.js";
import {
  acceptCurrentOffer,
  createMerchant,
  declineCurrentOffer,
  getMerchantDelivery,
  getOffer,
  postDelivery,
} from "./support/deliveryFixtures.js";
import { FOUR_KILOMETERS_FROM_TAOUYAH, offsetPoint, TAOUYAH } from "./support/places.js";
import { setUpTestServer } from "./support/setUpTestServer.js";

const COURIER_POSITION = offsetPoint(TAOUYAH, { northMeters: -1000 });
const testServer = setUpTestServer();

/** Returns `{courier, merchant, offer}` for the pending offer of a 4 km trip. */
async function startOffer(courierValues) {
  const courier = await createOnlineCourier(testServer, COURIER_POSITION, courierValues);
  const merchant = await createMerchant(testServer);
  await postDelivery(testServer, { merchant, dropOff: FOUR_KILOMETERS_FROM_TAOUYAH });
  return { courier, merchant, offer: await getOffer(courier) };
}

function postAccept(courier, offer) {
  return courier.api.post(`/offers/${offer.id}/accept`);
}

function postDecline(courier, offer) {
  return courier.api.post(`/offers/${offer.id}/decline`);
}

describe("GET /offers/current", () => {
  it("shows the merchant, addresses, parcel, distance and earning", async () => {
    const { offer } = await startOffer();

    assertFields(offer.delivery, {
      merchantName: "Pharmacie du Rond-point",
      pickupAddress: "Taouyah, en face du marché, Ratoma",
      dropAddress: "Kipé, derrière le lycée, portail bleu",
      parcelDescription: "petit sachet",
      tripMeters: 4000,
      earningGnf: 16_000,
    });
  });

  it("hides the contacts and the order reference", async () => {
    const { offer } = await startOffer();

    assertFields(offer.delivery, {
      merchantPhone: null,
      customerName: null,
      customerPhone: null,
      orderReference: null,
    });
  });

  for (const [vehicleType, tripSeconds] of Object.entries({
    motorbike: 720,
    car: 1029,
    bicycle: 1200,
  })) {
    it(`estimates ${tripSeconds} s by ${vehicleType} for the same earning`, async () => {
      const { offer } = await startOffer({ vehicleType });

      assertFields(offer.delivery, { tripSeconds, earningGnf: 16_000 });
    });
  }

  it("counts remainingMs down from 30 s on the server's clock", async () => {
    const { courier } = await startOffer();

    await testServer.advanceClock(12 * SECOND_MS);

    assertFields(await getOffer(courier), {
      remainingMs: 18_000,
      expiresAt: "2027-01-08T12:00:30.000Z",
    });
  });

  it("returns null at the deadline, before the expiry task has run", async () => {
    const { courier } = await startOffer();

    testServer.clock.advanceTime(30 * SECOND_MS);

    assert.equal(await getOffer(courier), null);
  });
});

describe("POST /offers/:id/accept", () => {
  it("makes the delivery the courier's active one", async () => {
    const { courier, offer } = await startOffer();

    await expectSuccess(postAccept(courier, offer));

    const { delivery } = await expectSuccess(courier.api.get("/deliveries/active"));
    assertFields(delivery, { id: offer.delivery.id, state: "accepted", courierId: courier.id });
  });

  it("reveals the contacts and the order reference", async () => {
    const { courier, offer } = await startOffer();

    assertFields(await expectSuccess(postAccept(courier, offer)), {
      merchantPhone: "+224628000001",
      customerName: "Aminata Diallo",
      customerPhone: "+224664000002",
      orderReference: "2841",
    });
  });

  it("returns the same delivery to parallel requests", async () => {
    const { courier, offer } = await startOffer();

    const deliveries = await sendInParallel(5, () => expectSuccess(postAccept(courier, offer)));

    assert.deepEqual(deliveries, Array(5).fill(deliveries[0]));
  });

  it("returns the same delivery to a retry after the deadline", async () => {
    const { courier, offer } = await startOffer();
    const delivery = await expectSuccess(postAccept(courier, offer));
    await testServer.advanceClock(40 * SECOND_MS);

    assert.deepEqual(await expectSuccess(postAccept(courier, offer)), delivery);
  });

  it("succeeds in the last millisecond", async () => {
    const { courier, offer } = await startOffer();
    await testServer.advanceClock(30 * SECOND_MS - 1);

    await expectSuccess(postAccept(courier, offer));
  });

  it("is refused at the deadline, before the expiry task has run", async () => {
    const { courier, offer } = await startOffer();
    testServer.clock.advanceTime(30 * SECOND_MS);

    await expectRefusal(postAccept(courier, offer), "offer_expired");
  });

  it("is refused after a decline", async () => {
    const { courier, offer } = await startOffer();
    await declineCurrentOffer(testServer, courier);

    await expectRefusal(postAccept(courier, offer), "offer_expired");
  });

  it("answers offer_taken once another courier has the delivery", async () => {
    const { courier, offer } = await startOffer();
    const nextCourier = await createOnlineCourier(testServer);
    await testServer.advanceClock(30 * SECOND_MS);
    await acceptCurrentOffer(nextCourier);

    await expectRefusal(postAccept(courier, offer), "offer_taken");
  });

  it("answers offer_taken once the merchant has cancelled", async () => {
    const { courier, merchant, offer } = await startOffer();
    await expectSuccess(merchant.api.post(`/merchant/deliveries/${offer.delivery.id}/cancel`));

    await expectRefusal(postAccept(courier, offer), "offer_taken");
  });

  it("gives the delivery to the offer's own courier when two accept at once", async () => {
    const { courier, offer } = await startOffer();
    const otherCourier = await createOnlineCourier(testServer);

    await Promise.all([
      expectRefusal(postAccept(otherCourier, offer), "offer_taken"),
      expectSuccess(postAccept(courier, offer)),
    ]);
  });

  it("gives one delivery to a courier who accepts two offers at once", async () => {
    const { courier, offer: firstOffer } = await startOffer();
    await postDelivery(testServer);
    await testServer.advanceClock(30 * SECOND_MS);
    const offers = [firstOffer, await getOffer(courier)];

    const responses = await Promise.all(offers.map((offer) => postAccept(courier, offer)));

    assert.deepEqual(countOutcomes(responses), { success: 1, offer_expired: 1 });
  });

  it("lets either an acceptance or a simultaneous cancellation succeed", async () => {
    const { courier, merchant, offer } = await startOffer();

    const responses = await Promise.all([
      postAccept(courier, offer),
      merchant.api.post(`/merchant/deliveries/${offer.delivery.id}/cancel`),
    ]);

    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
  });
});

describe("POST /offers/:id/decline", () => {
  it("answers 204, also to a retry", async () => {
    const { courier, offer } = await startOffer();

    const responses = await sendInParallel(2, () => postDecline(courier, offer));

    assert.deepEqual(
      responses.map(({ status }) => status),
      [204, 204],
    );
  });

  it("leaves an accepted delivery with its courier", async () => {
    const { courier, merchant, offer } = await startOffer();
    await expectSuccess(postAccept(courier, offer));

    await postDecline(courier, offer);

    assertFields(await getMerchantDelivery(merchant, offer.delivery.id), { state: "accepted" });
  });

  it("erases the route that starts at the courier's position", async () => {
    const { courier, offer } = await startOffer();

    await declineCurrentOffer(testServer, courier);

    assert.deepEqual(await searchDatabase(testServer, [offer.pickupPolyline]), []);
  });
});

describe("a decline that arrives after its offer expired", () => {
  /** Returns `{courier, merchant, offer}` once the delivery of the expired `offer` is offered again. */
  async function startRepeatedOffer() {
    const { courier, merchant, offer } = await startOffer();
    await testServer.advanceClock(OFFER_TIMEOUT_MS);
    await testServer.advanceClock(REOFFER_DELAY_MS);
    assert.equal((await getOffer(courier)).delivery.id, offer.delivery.id);
    return { courier, merchant, offer };
  }

  it("prevents another offer of the delivery to that courier", async () => {
    const { courier, offer } = await startOffer();
    await testServer.advanceClock(OFFER_TIMEOUT_MS);

    await expectSuccess(postDecline(courier, offer));
    await testServer.advanceClock(REOFFER_DELAY_MS);

    assert.equal(await getOffer(courier), null);
  });

  it("leaves the next courier's offer pending", async () => {
    const { courier, offer } = await startOffer();
    const nextCourier = await createOnlineCourier(testServer);
    await testServer.advanceClock(OFFER_TIMEOUT_MS);
    const { id } = await getOffer(nextCourier);

    await expectSuccess(postDecline(courier, offer));

    assertFields(await getOffer(nextCourier), { id });
  });

  it("ends a repeated offer of the delivery", async () => {
    const { courier, offer } = await startRepeatedOffer();

    await expectSuccess(postDecline(courier, offer));

    assert.equal(await getOffer(courier), null);
  });

  it("leaves the delivery with a courier who accepted the repeated offer", async () => {
    const { courier, merchant, offer } = await startRepeatedOffer();
    await acceptCurrentOffer(courier);

    await expectSuccess(postDecline(courier, offer));

    assertFields(await getMerchantDelivery(merchant, offer.delivery.id), { state: "accepted" });
  });
});
