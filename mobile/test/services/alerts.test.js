import { OFFER_TIMEOUT_MS, POSITION_TIMEOUT_MS } from "@kolikry/domain";
import { buildCourier, buildDelivery, buildOffer } from "../support/fixtures.js";
import { keepComposerOpen } from "../support/keepComposerOpen.js";
import { flushPromises, startServices, startShift } from "../support/startServices.js";

jest.useFakeTimers();

test("an offer rings until it is answered", async () => {
  const { server, device, services } = await startShift();
  server.emitEvent("offer", buildOffer());
  expect(device.ringer.isRinging).toBe(true);

  await services.offers.declineOffer();

  expect(device.ringer.isRinging).toBe(false);
});

test("an offer in the foreground shows no notification", async () => {
  const { server, device } = await startShift();

  server.emitEvent("offer", buildOffer());

  expect(device.notifications.visible.size).toBe(0);
});

test("an offer in the background shows a notification with its earning", async () => {
  const { server, device } = await startShift();
  device.appState.setActive(false);

  server.emitEvent("offer", buildOffer());

  expect(device.notifications.visible.get("offer").title).toBe(
    "New delivery · 16\u00a0000\u00a0GNF",
  );
});

test("the notification disappears when the offer ends", async () => {
  const { server, device } = await startShift();
  device.appState.setActive(false);
  server.emitEvent("offer", buildOffer());

  await jest.advanceTimersByTimeAsync(OFFER_TIMEOUT_MS);

  expect(device.notifications.visible.has("offer")).toBe(false);
});

describe("an offer behind the mail composer", () => {
  async function receiveOfferBehindComposer() {
    const { server, device, services } = await startShift();
    const closeComposer = keepComposerOpen(device);
    services.supportMail.composeMail({ subject: "Courier support" });
    server.emitEvent("offer", buildOffer());
    return { device, closeComposer };
  }

  test("shows a notification", async () => {
    const { device } = await receiveOfferBehindComposer();

    expect(device.notifications.visible.has("offer")).toBe(true);
  });

  test("has no notification once the composer has closed", async () => {
    const { device, closeComposer } = await receiveOfferBehindComposer();

    closeComposer();
    await flushPromises();

    expect(device.notifications.visible.has("offer")).toBe(false);
  });
});

test("the screen stays awake during an offer", async () => {
  const { server, device } = await startShift();

  server.emitEvent("offer", buildOffer());

  expect(device.display.isKeptAwake).toBe(true);
});

test("the screen stays awake until the delivery ends", async () => {
  const activeDelivery = buildDelivery({ state: "picked_up" });
  const { device, services } = await startServices({ activeDelivery });
  expect(device.display.isKeptAwake).toBe(true);

  await services.deliveries.submitStep(activeDelivery.id, "delivered");

  expect(device.display.isKeptAwake).toBe(false);
});

test("a cancellation in the background shows a notification", async () => {
  const activeDelivery = buildDelivery();
  const { server, device } = await startServices({ activeDelivery });
  device.appState.setActive(false);

  server.emitEvent("delivery", { ...activeDelivery, state: "cancelled", cancelledBy: "reviewer" });

  expect(device.notifications.visible.get("cancelled").body).toContain(activeDelivery.merchantName);
});

describe("the offline notification", () => {
  const isShown = (device) => device.notifications.visible.has("offline");

  test("is shown when the server sets the courier offline for silence", async () => {
    const { server, device } = await startShift();

    server.emitEvent("status", buildCourier({ offlineReason: "position_timeout" }));

    expect(isShown(device)).toBe(true);
  });

  test("is shown even if the system has killed the app", async () => {
    const { device, services } = await startShift();
    await services.stopServices();

    await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

    expect(isShown(device)).toBe(true);
  });

  test("is not shown while positions reach the server", async () => {
    const { device } = await startShift();

    await jest.advanceTimersByTimeAsync(3 * POSITION_TIMEOUT_MS);

    expect(isShown(device)).toBe(false);
  });

  test("is not shown after the courier went offline", async () => {
    const { device, services } = await startShift();
    await services.shift.goOffline();

    await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

    expect(isShown(device)).toBe(false);
  });

  test("is not shown during a delivery without network", async () => {
    const { server, device, services } = await startShift();
    server.emitEvent("offer", buildOffer());
    await services.offers.acceptOffer();
    server.setReachable(false);

    await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

    expect(isShown(device)).toBe(false);
  });
});
