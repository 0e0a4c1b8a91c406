import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { MINUTE_MS } from "@kolikry/domain";
import { findDelivery } from "../src/deliveries/queries.js";
import {
  countOutcomes,
  expectRefusal,
  expectSuccess,
  sendInParallel,
} from "./support/apiClient.js";
import { assertFields } from "./support/assertFields.js";
import { getProfile, getWallet } from "./support/courierFixtures.js";
import { searchDatabase } from "./support/databaseSearch.js";
import {
  acceptCurrentOffer,
  getOffer,
  postDelivery,
  startDelivery,
} from "./support/deliveryFixtures.js";
import { KIPE, offsetPoint } from "./support/places.js";
import { setUpTestServer } from "./support/setUpTestServer.js";

const PICKUP_STEPS = ["at_pickup", "picked_up"];
const ALL_STEPS = [...PICKUP_STEPS, "delivered"];
const PROBLEM = { step: "cancelled", reason: "vehicle_problem" };
const testServer = setUpTestServer();

function postStep({ courier, delivery }, body) {
  return courier.api.post(`/deliveries/${delivery.id}/step`, body);
}

function getDelivery({ courier, delivery }) {
  return expectSuccess(courier.api.get(`/deliveries/${delivery.id}`));
}

async function getFlags({ delivery }) {
  return (await findDelivery(testServer.database, delivery.id)).flags;
}

describe("the order of steps", () => {
  it("records the time of each step", async () => {
    const assignment = await startDelivery(testServer);

    for (const step of ALL_STEPS) {
      await testServer.advanceClock(MINUTE_MS);
      assertFields(await expectSuccess(postStep(assignment, { step })), { state: step });
    }

    assertFields(await getDelivery(assignment), {
      acceptedAt: "2027-01-08T12:00:00.000Z",
      arrivedAt: "2027-01-08T12:01:00.000Z",
      pickedUpAt: "2027-01-08T12:02:00.000Z",
      deliveredAt: "2027-01-08T12:03:00.000Z",
    });
  });

  it("refuses a step that skips another", async () => {
    const assignment = await startDelivery(testServer, ["at_pickup"]);

    await expectRefusal(postStep(assignment, { step: "delivered" }), "invalid_step");

    assertFields(await getDelivery(assignment), { state: "at_pickup" });
  });

  it("accepts a repeated earlier step and changes nothing", async () => {
    const assignment = await startDelivery(testServer, PICKUP_STEPS);
    const expectedDelivery = await getDelivery(assignment);
    await testServer.advanceClock(MINUTE_MS);

    const delivery = await expectSuccess(postStep(assignment, { step: "at_pickup" }));

    assert.deepEqual(delivery, expectedDelivery);
  });

  it("does not apply a late step to the courier's next delivery", async () => {
    const assignment = await startDelivery(testServer, ALL_STEPS);
    const { courier } = assignment;
    await postDelivery(testServer);
    const delivery = await acceptCurrentOffer(courier);

    await expectSuccess(postStep(assignment, { step: "at_pickup" }));

    assert.deepEqual(await getDelivery({ courier, delivery }), delivery);
  });
});

describe("the step delivered", () => {
  it("credits the earning that the offer showed", async () => {
    const { courier, delivery } = await startDelivery(testServer, ALL_STEPS);

    assert.equal(delivery.earningGnf, 16_000);
    assertFields(await getWallet(courier), {
      balanceGnf: 16_000,
      totalEarnedGnf: 16_000,
      completedCount: 1,
    });
  });

  it("earns once when it arrives several times in parallel", async () => {
    const assignment = await startDelivery(testServer, PICKUP_STEPS);

    const responses = await sendInParallel(10, () => postStep(assignment, { step: "delivered" }));

    assert.deepEqual(countOutcomes(responses), { success: 10 });
    assertFields(await getWallet(assignment.courier), { balanceGnf: 16_000, completedCount: 1 });
  });

  it("either earns or is cancelled when a problem arrives at the same time", async () => {
    const assignment = await startDelivery(testServer, PICKUP_STEPS);

    const responses = await Promise.all([
      postStep(assignment, { step: "delivered" }),
      postStep(assignment, PROBLEM),
    ]);

    const { state } = await getDelivery(assignment);
    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
    assertFields(await getWallet(assignment.courier), {
      balanceGnf: state === "delivered" ? 16_000 : 0,
    });
  });

  it("leaves the courier online without an active delivery", async () => {
    const { courier } = await startDelivery(testServer, ALL_STEPS);

    assertFields(await getProfile(courier), { isOnline: true });
    assert.deepEqual(await expectSuccess(courier.api.get("/deliveries/active")), {
      delivery: null,
    });
  });

  it("hides the customer and keeps the merchant's number", async () => {
    const assignment = await startDelivery(testServer, ALL_STEPS);

    assertFields(await getDelivery(assignment), {
      customerName: null,
      customerPhone: null,
      merchantPhone: "+224628000001",
    });
  });

  it("erases the route that starts at the courier's position", async () => {
    const { delivery } = await startDelivery(testServer, ALL_STEPS);

    assert.deepEqual(await searchDatabase(testServer, [delivery.pickupPolyline]), []);
  });

  it("is not flagged within 500 m of the drop-off", async () => {
    const assignment = await startDelivery(testServer, PICKUP_STEPS);
    const point = offsetPoint(KIPE, { northMeters: 490 });

    await expectSuccess(postStep(assignment, { step: "delivered", ...point }));

    assert.deepEqual(await getFlags(assignment), []);
  });

  it("is accepted and flagged over 500 m from the drop-off", async () => {
    const assignment = await startDelivery(testServer, PICKUP_STEPS);
    const point = offsetPoint(KIPE, { northMeters: 510 });

    await expectSuccess(postStep(assignment, { step: "delivered", ...point }));

    assert.deepEqual(await getFlags(assignment), ["far_from_drop_off"]);
  });
});

describe("a problem", () => {
  it("cancels the delivery with its reason and without an earning", async () => {
    const assignment = await startDelivery(testServer);

    const delivery = await expectSuccess(postStep(assignment, PROBLEM));

    assertFields(delivery, {
      state: "cancelled",
      cancelReason: "vehicle_problem",
      cancelledBy: "courier",
    });
    assertFields(await getWallet(assignment.courier), { balanceGnf: 0, completedCount: 0 });
  });

  it("requires a reason", async () => {
    const { body } = await postStep(await startDelivery(testServer), { step: "cancelled" });

    assert.deepEqual(body.fields, { reason: "required" });
  });

  it("keeps its first reason when repeated", async () => {
    const assignment = await startDelivery(testServer);
    await expectSuccess(postStep(assignment, PROBLEM));

    const delivery = await expectSuccess(postStep(assignment, { ...PROBLEM, reason: "other" }));

    assert.equal(delivery.cancelReason, "vehicle_problem");
  });

  it("makes later steps fail with delivery_cancelled", async () => {
    const assignment = await startDelivery(testServer, PICKUP_STEPS);
    await expectSuccess(postStep(assignment, PROBLEM));

    await expectRefusal(postStep(assignment, { step: "delivered" }), "delivery_cancelled");
  });

  it("is refused once the delivery is delivered", async () => {
    const assignment = await startDelivery(testServer, ALL_STEPS);

    await expectRefusal(postStep(assignment, PROBLEM), "invalid_step");
  });

  it("leaves the courier online before pickup", async () => {
    const assignment = await startDelivery(testServer, ["at_pickup"]);

    await expectSuccess(postStep(assignment, PROBLEM));

    assertFields(await getProfile(assignment.courier), { isOnline: true });
  });

  it("sets the courier offline after pickup, so that no offer follows", async () => {
    const assignment = await startDelivery(testServer, PICKUP_STEPS);
    await postDelivery(testServer);

    await expectSuccess(postStep(assignment, PROBLEM));
    await testServer.dispatcher.waitUntilIdle();

    assertFields(await getProfile(assignment.courier), {
      isOnline: false,
      offlineReason: "problem_after_pickup",
      lastLat: null,
    });
    assert.equal(await getOffer(assignment.courier), null);
  });

  it("flags the delivery for operations after pickup", async () => {
    const assignment = await startDelivery(testServer, PICKUP_STEPS);

    await expectSuccess(postStep(assignment, PROBLEM));

    assert.deepEqual(await getFlags(assignment), ["problem_after_pickup"]);
  });
});
