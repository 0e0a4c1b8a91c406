import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { MINUTE_MS, SECOND_MS } from "@kolikry/domain";
import { expectSuccess, sendInParallel } from "./support/apiClient.js";
import { assertFields } from "./support/assertFields.js";
import {
  createCourier,
  createOnlineCourier,
  getProfile,
  getWallet,
} from "./support/courierFixtures.js";
import {
  createEndedDelivery,
  createMerchant,
  getOffer,
  postDelivery,
  postSteps,
  startDelivery,
} from "./support/deliveryFixtures.js";
import {
  cancelDeliveryAsReviewer,
  claimWithdrawal,
  createWithdrawal,
  reviewApplication,
} from "./support/operationsFixtures.js";
import { createReviewer } from "./support/reviewerFixtures.js";
import { setUpTestServer } from "./support/setUpTestServer.js";
import { openSocket, subscribeToEvents } from "./support/socketClient.js";

const testServer = setUpTestServer();

function subscribeCourier({ token }) {
  return subscribeToEvents(testServer.url, token);
}

describe("the handshake", () => {
  it("answers a ping with a pong after authentication", async () => {
    const socket = await subscribeCourier(await createCourier(testServer));

    socket.sendFrame({ type: "ping" });

    await assert.doesNotReject(socket.waitForEvent("pong"));
  });

  for (const frame of [
    '{"type":"auth","token":"unknown"}',
    '{"type":"auth","token":[]}',
    '{"type":"ping"}',
    "null",
    "{",
  ]) {
    it(`closes with 4401 when the first frame is ${frame}`, async () => {
      const socket = await openSocket(testServer.url);

      socket.sendText(frame);

      assert.equal(await socket.waitForCloseCode(), 4401);
    });
  }

  it("ignores a malformed frame after authentication", async () => {
    const socket = await subscribeCourier(await createCourier(testServer));

    socket.sendText("{");
    socket.sendFrame({ type: "ping" });

    await assert.doesNotReject(socket.waitForEvent("pong"));
  });
});

describe("the limits on sockets", () => {
  it("closes a socket with 1009 for a frame over 1 KiB", async () => {
    const socket = await openSocket(testServer.url);

    socket.sendText("a".repeat(1025));

    assert.equal(await socket.waitForCloseCode(), 1009);
  });

  it("drops the oldest socket of a courier who opens a fourth", async () => {
    const courier = await createCourier(testServer);
    const oldestSocket = await subscribeCourier(courier);

    await sendInParallel(3, () => subscribeCourier(courier));

    assert.equal(await oldestSocket.waitForCloseCode(), 1006);
  });
});

describe("the event offer", () => {
  it("carries the same data as GET /offers/current", async () => {
    const courier = await createOnlineCourier(testServer);
    const socket = await subscribeCourier(courier);

    await postDelivery(testServer);

    assert.deepEqual(await socket.waitForEvent("offer"), await getOffer(courier));
  });

  it("is null when the offer expires", async () => {
    const socket = await subscribeCourier(await createOnlineCourier(testServer));
    await postDelivery(testServer);
    await socket.waitForEvent("offer");

    await testServer.advanceClock(30 * SECOND_MS);

    assert.equal(await socket.waitForEvent("offer"), null);
  });

  it("is null when the merchant cancels", async () => {
    const socket = await subscribeCourier(await createOnlineCourier(testServer));
    const merchant = await createMerchant(testServer);
    const { id } = await postDelivery(testServer, { merchant });
    await socket.waitForEvent("offer");

    await expectSuccess(merchant.api.post(`/merchant/deliveries/${id}/cancel`));

    assert.equal(await socket.waitForEvent("offer"), null);
  });
});

describe("the event wallet", () => {
  it("carries the same data as GET /wallet after an earning", async () => {
    const { courier, delivery } = await startDelivery(testServer, ["at_pickup", "picked_up"]);
    const socket = await subscribeCourier(courier);

    await postSteps(courier, delivery.id, ["delivered"]);

    assert.deepEqual(await socket.waitForEvent("wallet"), await getWallet(courier));
  });

  it("reports that a withdrawal was paid", async () => {
    const courier = await createCourier(testServer);
    const socket = await subscribeCourier(courier);
    const reviewer = await createReviewer(testServer);
    const { id } = await createWithdrawal(testServer, { courier });
    await claimWithdrawal(testServer, id, { reviewer });
    // One event each for the earning, the request and the claim.
    for (let index = 0; index < 3; index++) await socket.waitForEvent("wallet");

    await expectSuccess(reviewer.api.post(`/admin/withdrawals/${id}/settle`, { state: "paid" }));

    assertFields(await socket.waitForEvent("wallet"), { balanceGnf: 0, openWithdrawal: null });
  });

  it("reaches only its own courier", async () => {
    const [courier, otherCourier] = await sendInParallel(2, () => createCourier(testServer));
    const socket = await subscribeCourier(courier);

    await createEndedDelivery(testServer, otherCourier.id);
    await createEndedDelivery(testServer, courier.id);

    assertFields(await socket.waitForEvent("wallet"), { courierId: courier.id, completedCount: 1 });
  });
});

describe("the event status", () => {
  it("carries the same data as GET /courier after a verdict", async () => {
    const courier = await createCourier(testServer, { status: "pending" });
    const socket = await subscribeCourier(courier);

    await reviewApplication(testServer, courier.id);

    assert.deepEqual(await socket.waitForEvent("status"), await getProfile(courier));
  });

  it("is sent when the reviewer's request has the courier's ID in upper case", async () => {
    const courier = await createCourier(testServer, { status: "pending" });
    const socket = await subscribeCourier(courier);

    await reviewApplication(testServer, courier.id.toUpperCase());

    assertFields(await socket.waitForEvent("status"), { status: "approved" });
  });

  it("reports a position timeout", async () => {
    const socket = await subscribeCourier(await createOnlineCourier(testServer));

    await testServer.advanceClock(2 * MINUTE_MS);

    const profile = await socket.waitForEvent("status");
    assertFields(profile, { isOnline: false, offlineReason: "position_timeout" });
  });
});

describe("the event delivery", () => {
  it("reports a cancellation by a reviewer", async () => {
    const { courier, delivery } = await startDelivery(testServer);
    const socket = await subscribeCourier(courier);

    await cancelDeliveryAsReviewer(testServer, delivery.id);

    assertFields(await socket.waitForEvent("delivery"), { id: delivery.id, state: "cancelled" });
  });
});
