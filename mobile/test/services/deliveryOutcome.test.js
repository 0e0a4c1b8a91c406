import { selectActiveDelivery } from "../../services/deliveryState.js";
import { MAX_BACKOFF_MS } from "../../services/retry.js";
import { buildDelivery } from "../support/fixtures.js";
import { flushPromises, startServices } from "../support/startServices.js";

jest.useFakeTimers();

const STEP_ROUTE = "POST /deliveries/:id/step";

const getOutcome = (services) => services.deliveries.store.getState().outcome;

async function startDelivery(state) {
  const delivery = buildDelivery({ state });
  const context = await startServices({ activeDelivery: delivery });
  const { server, services } = context;
  return {
    ...context,
    delivery,
    async submitStep(step, reason) {
      await services.deliveries.submitStep(delivery.id, step, reason);
      await flushPromises();
    },
    cancelAsReviewer() {
      server.emitEvent("delivery", { ...delivery, state: "cancelled", cancelledBy: "reviewer" });
    },
    reconnect() {
      server.setReachable(true);
      return jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);
    },
  };
}

test("a queued delivery becomes credited when the server confirms it", async () => {
  const { server, services, submitStep, reconnect } = await startDelivery("picked_up");
  server.setReachable(false);
  await submitStep("delivered");
  expect(getOutcome(services)).toMatchObject({ type: "delivered", isQueued: true });

  await reconnect();

  expect(getOutcome(services)).toMatchObject({ type: "delivered", isQueued: false });
});

test("a dismissed outcome does not come back when the server confirms it", async () => {
  const { server, services, submitStep, reconnect } = await startDelivery("picked_up");
  server.setReachable(false);
  await submitStep("delivered");
  services.deliveries.dismissOutcome();

  await reconnect();

  expect(getOutcome(services)).toBeNull();
});

test("a problem before pickup leaves no parcel to return", async () => {
  const { services, submitStep } = await startDelivery("at_pickup");

  await submitStep("cancelled", "merchant_closed");

  expect(getOutcome(services)).toMatchObject({ type: "problem", hasParcel: false });
});

test("a problem after pickup keeps the merchant's number across a restart", async () => {
  const { delivery, submitStep, relaunchServices } = await startDelivery("picked_up");
  await submitStep("cancelled", "customer_unreachable");

  expect(getOutcome(await relaunchServices())).toMatchObject({
    type: "problem",
    hasParcel: true,
    delivery: { merchantPhone: delivery.merchantPhone, cancelReason: "customer_unreachable" },
  });
});

test("a reviewer's cancellation ends the delivery", async () => {
  const { services, cancelAsReviewer } = await startDelivery("accepted");

  cancelAsReviewer();

  expect(getOutcome(services)).toMatchObject({ type: "cancelled", hasParcel: false });
});

test("a cancellation that happened without network is shown after the reconnect", async () => {
  const { server, services, cancelAsReviewer, reconnect } = await startDelivery("accepted");
  server.setReachable(false);
  cancelAsReviewer();

  await reconnect();

  expect(getOutcome(services)).toMatchObject({ type: "cancelled" });
});

test("a parcel whose pickup was only queued must be returned after a cancellation", async () => {
  const context = await startDelivery("at_pickup");
  context.server.setReachable(false);
  await context.submitStep("picked_up");
  context.cancelAsReviewer();

  await context.reconnect();

  expect(getOutcome(context.services)).toMatchObject({ type: "cancelled", hasParcel: true });
});

test("a queued delivery that was cancelled meanwhile is reported, even if dismissed", async () => {
  const context = await startDelivery("picked_up");
  context.server.setReachable(false);
  await context.submitStep("delivered");
  context.services.deliveries.dismissOutcome();
  context.cancelAsReviewer();

  await context.reconnect();

  expect(getOutcome(context.services)).toMatchObject({
    type: "refused",
    errorCode: "delivery_cancelled",
  });
});

test("a refused step is reported with its code", async () => {
  const { server, services, submitStep } = await startDelivery("accepted");
  server.refuseRequests(STEP_ROUTE, "invalid_step");

  await submitStep("at_pickup");

  expect(getOutcome(services)).toMatchObject({ type: "refused", errorCode: "invalid_step" });
});

test("a slow step response does not bring back a cancelled delivery", async () => {
  const { server, services, submitStep, cancelAsReviewer } = await startDelivery("accepted");
  const releaseResponse = server.holdResponses(STEP_ROUTE);
  await submitStep("at_pickup");
  cancelAsReviewer();

  releaseResponse();
  await flushPromises();

  expect(selectActiveDelivery(services.deliveries.store.getState())).toBeNull();
});

test("a slow refetch does not undo a step", async () => {
  const { server, services, submitStep } = await startDelivery("accepted");
  const releaseResponse = server.holdResponses("GET /deliveries/active");
  services.deliveries.refreshDelivery();
  await flushPromises();
  await submitStep("at_pickup");

  releaseResponse();
  await flushPromises();

  expect(services.deliveries.getServerDelivery().state).toBe("at_pickup");
});
