import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { findDelivery } from "../src/deliveries/queries.js";
import { expectRefusal, expectSuccess, sendInParallel } from "./support/apiClient.js";
import { assertFields } from "./support/assertFields.js";
import { createOnlineCourier } from "./support/courierFixtures.js";
import {
  buildDeliveryRequest,
  createMerchant,
  getMerchantDelivery,
  getOffer,
  postDelivery,
  startDelivery,
} from "./support/deliveryFixtures.js";
import { FOUR_KILOMETERS_FROM_TAOUYAH, OPEN_SEA } from "./support/places.js";
import { setUpTestServer } from "./support/setUpTestServer.js";

const testServer = setUpTestServer();

async function sendDeliveryRequest(values) {
  const { api } = await createMerchant(testServer);
  return api.post("/merchant/deliveries", buildDeliveryRequest(values));
}

function postCancellation({ merchant, delivery }) {
  return merchant.api.post(`/merchant/deliveries/${delivery.id}/cancel`);
}

async function createUnassignedDelivery() {
  const merchant = await createMerchant(testServer);
  return { merchant, delivery: await postDelivery(testServer, { merchant }) };
}

describe("POST /merchant/deliveries", () => {
  it("prices the trip by its road distance", async () => {
    const delivery = await postDelivery(testServer, { dropOff: FOUR_KILOMETERS_FROM_TAOUYAH });

    assertFields(delivery, {
      state: "open",
      tripMeters: 4000,
      tripSeconds: 720,
      earningGnf: 16_000,
    });
  });

  for (const [description, customerPhone, expectedPhone] of [
    ["a national mobile", "664 00 00 02", "+224664000002"],
    ["a landline", "30 41 23 45", "+22430412345"],
    ["a foreign", "0033 6 12 34 56 78", "+33612345678"],
  ]) {
    it(`stores ${description} number in E.164`, async () => {
      const delivery = await postDelivery(testServer, { customerPhone });

      assert.equal(delivery.customerPhone, expectedPhone);
    });
  }

  it("refuses two numbers in one field", async () => {
    const { body } = await sendDeliveryRequest({ customerPhone: "622123456 / 664000002" });

    assert.deepEqual(body.fields, { customerPhone: "invalid_phone" });
  });

  it("joins the lines of an address", async () => {
    const delivery = await postDelivery(testServer, { dropAddress: " Kipé,\r\nportail bleu " });

    assert.equal(delivery.dropAddress, "Kipé, portail bleu");
  });

  it("stores an absent, null or blank optional field as null", async () => {
    const values = { customerName: undefined, orderReference: null, parcelDescription: " " };

    const delivery = await postDelivery(testServer, values);

    assertFields(delivery, { customerName: null, orderReference: null, parcelDescription: null });
  });

  it("refuses a blank required field", async () => {
    const { body } = await sendDeliveryRequest({ dropAddress: " " });

    assert.deepEqual(body.fields, { dropAddress: "required" });
  });

  it("refuses an address over 300 characters", async () => {
    const { body } = await sendDeliveryRequest({ dropAddress: "a".repeat(301) });

    assert.deepEqual(body.fields, { dropAddress: "too_long" });
  });

  for (const point of ["pickup", "dropOff"]) {
    it(`refuses a ${point} over 500 m from a road`, async () => {
      await expectRefusal(sendDeliveryRequest({ [point]: OPEN_SEA }), "unroutable");
    });
  }
});

describe("a repeated externalId", () => {
  it("returns one delivery to parallel requests", async () => {
    const values = { merchant: await createMerchant(testServer), externalId: "order-1" };

    const deliveries = await sendInParallel(5, () => postDelivery(testServer, values));

    assert.deepEqual(deliveries, Array(5).fill(deliveries[0]));
  });

  it("returns the current state of its delivery", async () => {
    const { merchant, delivery } = await startDelivery(testServer, ["at_pickup"]);
    const { externalId } = await getMerchantDelivery(merchant, delivery.id);

    const repeatedDelivery = await postDelivery(testServer, { merchant, externalId });

    assertFields(repeatedDelivery, { id: delivery.id, state: "at_pickup" });
  });

  it("is refused with other content, and the message names the field", async () => {
    const { merchant, delivery } = await createUnassignedDelivery();
    const body = buildDeliveryRequest({ externalId: delivery.externalId, dropAddress: "Nongo" });

    const response = merchant.api.post("/merchant/deliveries", body);

    const { message } = await expectRefusal(response, "external_id_conflict");
    assert.match(message, /dropAddress/);
  });

  it("creates another delivery for another merchant", async () => {
    const { id, externalId } = await postDelivery(testServer);

    const otherDelivery = await postDelivery(testServer, { externalId });

    assert.notEqual(otherDelivery.id, id);
  });
});

describe("GET /merchant/deliveries/:id", () => {
  it("shows only the name, vehicle and plate of an active delivery's courier", async () => {
    const { merchant, delivery } = await startDelivery(testServer);

    const { courier } = await getMerchantDelivery(merchant, delivery.id);

    assert.deepEqual(courier, {
      fullName: "Mamadou Camara",
      vehicleType: "motorbike",
      plate: "RC 4821 AB",
    });
  });

  it("hides the courier once the delivery has ended", async () => {
    const steps = ["at_pickup", "picked_up", "delivered"];
    const { merchant, delivery } = await startDelivery(testServer, steps);

    assertFields(await getMerchantDelivery(merchant, delivery.id), {
      state: "delivered",
      courier: null,
    });
  });
});

describe("POST /merchant/deliveries/:id/cancel", () => {
  it("cancels a delivery that nobody has accepted", async () => {
    const delivery = await expectSuccess(postCancellation(await createUnassignedDelivery()));

    assertFields(delivery, { state: "cancelled", cancelledBy: "merchant" });
  });

  it("returns the same delivery to a retry", async () => {
    const order = await createUnassignedDelivery();
    const delivery = await expectSuccess(postCancellation(order));

    assert.deepEqual(await expectSuccess(postCancellation(order)), delivery);
  });

  it("frees the courier who had its offer for the next delivery", async () => {
    const courier = await createOnlineCourier(testServer);
    const order = await createUnassignedDelivery();
    const nextDelivery = await postDelivery(testServer);

    await expectSuccess(postCancellation(order));
    await testServer.dispatcher.waitUntilIdle();

    assert.equal((await getOffer(courier)).delivery.id, nextDelivery.id);
  });

  it("is refused after acceptance", async () => {
    await expectRefusal(postCancellation(await startDelivery(testServer)), "delivery_accepted");
  });

  it("flags an accepted delivery for operations", async () => {
    const order = await startDelivery(testServer);

    await postCancellation(order);

    const delivery = await findDelivery(testServer.database, order.delivery.id);
    assertFields(delivery, { state: "accepted", flags: ["cancellation_refused"] });
  });
});
