import assert from "node:assert/strict";
import { beforeEach, describe, it } from "node:test";
import {
  formatShortId,
  SECOND_MS,
  STALLED_POSITION_TIMEOUT_MS,
  STALLED_STEP_TIMEOUT_MS,
  UNASSIGNED_FLAG_DELAY_MS,
} from "@kolikry/domain";
import {
  countOutcomes,
  expectRefusal,
  expectSuccess,
  sendInParallel,
} from "./support/apiClient.js";
import { assertFields } from "./support/assertFields.js";
import { listAuditActions, listIds } from "./support/backofficeLists.js";
import { createCourier, createOnlineCourier, getWallet } from "./support/courierFixtures.js";
import {
  acceptCurrentOffer,
  createEndedDelivery,
  declineCurrentOffer,
  getOffer,
  postDelivery,
  startDelivery,
} from "./support/deliveryFixtures.js";
import { cancelDeliveryAsReviewer } from "./support/operationsFixtures.js";
import { KIPE, TAOUYAH } from "./support/places.js";
import { createReviewer } from "./support/reviewerFixtures.js";
import { setUpTestServer } from "./support/setUpTestServer.js";
import { subscribeToEvents } from "./support/socketClient.js";

const ALL_STEPS = ["at_pickup", "picked_up", "delivered"];
const testServer = setUpTestServer();
let reviewer;

beforeEach(async () => {
  reviewer = await createReviewer(testServer);
});

function getDetail({ id }) {
  return expectSuccess(reviewer.api.get(`/admin/deliveries/${id}`));
}

function postAction({ id }, action, body) {
  return reviewer.api.post(`/admin/deliveries/${id}/${action}`, body);
}

function listDeliveryIds(query) {
  return listIds(reviewer, "/admin/deliveries", query);
}

describe("the list of deliveries", () => {
  it("puts each delivery in the view of its state", async () => {
    const { courier, delivery: active } = await startDelivery(testServer);
    const deliveriesByView = {
      active,
      unassigned: await postDelivery(testServer),
      delivered: await createEndedDelivery(testServer, courier.id),
      cancelled: await createEndedDelivery(testServer, courier.id, { cancelReason: "other" }),
    };

    for (const [view, { id }] of Object.entries(deliveriesByView)) {
      assert.deepEqual(await listDeliveryIds({ view }), [id], `view ${view}`);
    }
  });

  it("filters by an inclusive range of dates", async () => {
    const courier = await createCourier(testServer);
    await createEndedDelivery(testServer, courier.id, { endedAt: "2027-01-05T23:59:00Z" });
    const { id } = await createEndedDelivery(testServer, courier.id, {
      endedAt: "2027-01-06T23:59:00Z",
    });
    await createEndedDelivery(testServer, courier.id, { endedAt: "2027-01-07T00:30:00Z" });

    assert.deepEqual(await listDeliveryIds({ from: "2027-01-06", to: "2027-01-06" }), [id]);
  });

  it("filters by courier", async () => {
    const { courier, delivery } = await startDelivery(testServer);
    await startDelivery(testServer);

    assert.deepEqual(await listDeliveryIds({ courierId: courier.id }), [delivery.id]);
  });

  it("finds a reference whatever the view", async () => {
    await postDelivery(testServer);
    const { id } = await postDelivery(testServer);

    assert.deepEqual(await listDeliveryIds({ search: formatShortId(id), view: "cancelled" }), [id]);
  });
});

describe("a delivery's detail", () => {
  it("lists its offers in order", async () => {
    const nearest = await createOnlineCourier(testServer, TAOUYAH);
    const farthest = await createOnlineCourier(testServer, KIPE);
    const delivery = await postDelivery(testServer);
    await testServer.advanceClock(SECOND_MS);
    await declineCurrentOffer(testServer, nearest);
    await acceptCurrentOffer(farthest);

    const { offers } = await getDetail(delivery);

    assert.deepEqual(
      offers.map(({ courierId, result }) => [courierId, result]),
      [
        [nearest.id, "declined"],
        [farthest.id, "accepted"],
      ],
    );
  });
});

describe("flags", () => {
  it("mark a delivery that nobody has accepted for 10 minutes", async () => {
    const { id } = await postDelivery(testServer);

    await testServer.advanceClock(UNASSIGNED_FLAG_DELAY_MS - 1);
    assert.deepEqual(await listDeliveryIds({ view: "flagged" }), []);
    await testServer.advanceClock(1);
    assert.deepEqual(await listDeliveryIds({ view: "flagged" }), [id]);
  });

  it("mark 10 minutes without a position or a step", async () => {
    const { delivery } = await startDelivery(testServer);

    await testServer.advanceClock(STALLED_POSITION_TIMEOUT_MS);

    assertFields(await getDetail(delivery), { flags: ["contact_timeout"] });
  });

  it("mark 60 minutes without a step, though positions arrive", async () => {
    const { courier, delivery } = await startDelivery(testServer);

    await testServer.advanceClock(STALLED_STEP_TIMEOUT_MS);
    await expectSuccess(courier.api.post("/position", TAOUYAH));

    assertFields(await getDetail(delivery), { flags: ["step_timeout"] });
  });

  it("move to the delivery's history once, when marked as handled", async () => {
    const { merchant, delivery } = await startDelivery(testServer);
    await merchant.api.post(`/merchant/deliveries/${delivery.id}/cancel`);
    const body = { flag: "cancellation_refused" };

    await sendInParallel(2, () => expectSuccess(postAction(delivery, "handled-flags", body)));

    const { flags, handledFlags } = await getDetail(delivery);
    assert.deepEqual(flags, []);
    assert.deepEqual(
      handledFlags.map(({ flag }) => flag),
      ["cancellation_refused"],
    );
  });
});

describe("cancelling", () => {
  it("sends the courier the cancelled delivery", async (context) => {
    const { courier, delivery } = await startDelivery(testServer);
    const socket = await subscribeToEvents(testServer.url, courier.token);
    context.after(socket.close);

    await cancelDeliveryAsReviewer(testServer, delivery.id);

    const expected = { id: delivery.id, state: "cancelled", cancelledBy: "reviewer" };
    assertFields(await socket.waitForEvent("delivery"), expected);
  });

  it("ends the pending offer", async () => {
    const courier = await createOnlineCourier(testServer);
    const delivery = await postDelivery(testServer);

    await cancelDeliveryAsReviewer(testServer, delivery.id);

    assert.equal(await getOffer(courier), null);
  });

  it("is refused when a courier accepted since the reviewer looked", async () => {
    const { delivery } = await startDelivery(testServer);

    await expectRefusal(
      postAction(delivery, "cancel", { expectedCourierId: null }),
      "invalid_status",
    );
  });

  it("is refused once the parcel is delivered", async () => {
    const { courier, delivery } = await startDelivery(testServer, ALL_STEPS);

    const response = postAction(delivery, "cancel", { expectedCourierId: courier.id });

    await expectRefusal(response, "invalid_status");
  });
});

describe("marking as delivered", () => {
  it("credits the earning once when it is sent several times at once", async () => {
    const { courier, delivery } = await startDelivery(testServer);

    const responses = await sendInParallel(3, () => postAction(delivery, "deliver"));

    assert.deepEqual(countOutcomes(responses), { success: 1, invalid_status: 2 });
    assertFields(await getWallet(courier), { balanceGnf: delivery.earningGnf, completedCount: 1 });
  });

  it("credits the earning after a reviewer's cancellation", async () => {
    const { courier, delivery } = await startDelivery(testServer);
    await cancelDeliveryAsReviewer(testServer, delivery.id);

    await expectSuccess(postAction(delivery, "deliver"));

    assertFields(await getWallet(courier), { balanceGnf: delivery.earningGnf, completedCount: 1 });
  });

  it("is audited, like the cancellation that it replaces", async () => {
    const { delivery } = await startDelivery(testServer);
    await cancelDeliveryAsReviewer(testServer, delivery.id);

    await expectSuccess(postAction(delivery, "deliver"));

    const actions = await listAuditActions(testServer, delivery.id);
    assert.deepEqual(actions, ["delivery_cancelled", "delivery_marked_delivered"]);
  });

  it("is refused after the courier reported a problem", async () => {
    const courier = await createCourier(testServer);
    const delivery = await createEndedDelivery(testServer, courier.id, { cancelReason: "other" });

    await expectRefusal(postAction(delivery, "deliver"), "invalid_status");
  });

  it("is refused for a delivery that never had a courier", async () => {
    const delivery = await postDelivery(testServer);
    await cancelDeliveryAsReviewer(testServer, delivery.id);

    await expectRefusal(postAction(delivery, "deliver"), "invalid_status");
  });

  it("is refused once the courier has deleted their account", async () => {
    const { courier, delivery } = await startDelivery(testServer);
    await cancelDeliveryAsReviewer(testServer, delivery.id);
    await expectSuccess(courier.api.delete("/courier"));

    await expectRefusal(postAction(delivery, "deliver"), "invalid_status");
  });
});
