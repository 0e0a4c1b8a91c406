import { CONAKRY_CENTER, MINUTE_MS } from "@kolikry/domain";
import { selectActiveDelivery } from "../../services/deliveryState.js";
import { MAX_BACKOFF_MS } from "../../services/retry.js";
import { buildCourier, buildDelivery } from "../support/fixtures.js";
import { flushPromises, signIn, startServices } from "../support/startServices.js";

jest.useFakeTimers();

const STEP_ROUTE = "POST /deliveries/:id/step";

const getDelivery = (services) => selectActiveDelivery(services.deliveries.store.getState());
const getSentSteps = (server) => server.getRequests(STEP_ROUTE).map(({ body }) => body.step);

async function startDelivery(state) {
  const delivery = buildDelivery({ state });
  const context = await startServices({ activeDelivery: delivery });
  const submitStep = (step) => context.services.deliveries.submitStep(delivery.id, step);
  return { ...context, delivery, submitStep };
}

test("a step is stored before it is sent", async () => {
  const { server, device, submitStep } = await startDelivery("picked_up");
  let storedQueue;
  server.overrideRoute(STEP_ROUTE, () => {
    storedQueue = JSON.parse(device.storage.items.get("deliveries")).queue;
    return { ...server.state.activeDelivery, state: "delivered" };
  });

  await submitStep("delivered");
  await flushPromises();

  expect(storedQueue).toMatchObject([{ body: { step: "delivered" } }]);
});

test("a step that cannot be stored is reported and not applied", async () => {
  const { device, services, submitStep } = await startDelivery("picked_up");
  device.storage.setItem = () => Promise.reject(new Error("database or disk is full"));

  await expect(submitStep("delivered")).rejects.toMatchObject({ code: "storage_failed" });
  expect(getDelivery(services).state).toBe("picked_up");
});

test("a step queued before the app was killed is sent after the relaunch", async () => {
  const { server, submitStep, relaunchServices } = await startDelivery("picked_up");
  server.setReachable(false);
  await submitStep("delivered");
  await flushPromises();
  server.setReachable(true);

  await relaunchServices();

  expect(server.state.wallet.balanceGnf).toBe(16_000);
});

test("steps queued without network are sent in order when it returns", async () => {
  const { server, device, submitStep } = await startDelivery("accepted");
  server.setReachable(false);
  for (const step of ["at_pickup", "picked_up", "delivered"]) await submitStep(step);
  await flushPromises();

  server.setReachable(true);
  device.network.setConnected(true);
  await flushPromises();

  expect(getSentSteps(server)).toEqual(["at_pickup", "picked_up", "delivered"]);
});

test("a step carries the position of the tap, not that of the retry", async () => {
  const { server, device, submitStep } = await startDelivery("picked_up");
  server.setReachable(false);
  await submitStep("delivered");
  await flushPromises();

  device.location.moveTo({ lat: 9.7, lon: -13.5 });
  server.setReachable(true);
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

  expect(server.getRequests(STEP_ROUTE)[0].body).toEqual({ step: "delivered", ...CONAKRY_CENTER });
});

test("two simultaneous taps queue one step", async () => {
  const { server, submitStep } = await startDelivery("accepted");

  await Promise.all([submitStep("at_pickup"), submitStep("at_pickup")]);
  await flushPromises();

  expect(getSentSteps(server)).toEqual(["at_pickup"]);
});

test("a failing step is retried with backoff", async () => {
  const { server, submitStep } = await startDelivery("accepted");
  server.refuseRequests(STEP_ROUTE, "service_unavailable");

  await submitStep("at_pickup");
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(getSentSteps(server).length).toBeGreaterThanOrEqual(6);
  expect(getSentSteps(server).length).toBeLessThanOrEqual(14);
});

test("a refused step is not retried", async () => {
  const { server, submitStep } = await startDelivery("accepted");
  server.refuseRequests(STEP_ROUTE, "invalid_step");

  await submitStep("at_pickup");
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(getSentSteps(server)).toEqual(["at_pickup"]);
});

test("a refused step restores the server's state", async () => {
  const { server, services, submitStep } = await startDelivery("accepted");
  server.refuseRequests(STEP_ROUTE, "invalid_step");

  await submitStep("at_pickup");
  await flushPromises();

  expect(getDelivery(services).state).toBe("accepted");
});

test("a cold start without network restores the delivery with its queued steps", async () => {
  const { server, delivery, submitStep, relaunchServices } = await startDelivery("accepted");
  server.setReachable(false);
  await submitStep("at_pickup");

  expect(getDelivery(await relaunchServices())).toEqual({ ...delivery, state: "at_pickup" });
});

test("a late step does not affect the next delivery", async () => {
  const { server, services, delivery, submitStep } = await startDelivery("picked_up");
  server.loseResponses(STEP_ROUTE);
  await submitStep("delivered");
  await flushPromises();
  const nextDelivery = buildDelivery();
  server.state.activeDelivery = nextDelivery;
  await services.deliveries.refreshDelivery();

  server.restoreRoute(STEP_ROUTE);
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

  const deliveryIds = server.getRequests(STEP_ROUTE).map(({ params }) => params.id);
  expect(deliveryIds).toEqual([delivery.id, delivery.id]);
  expect(getDelivery(services)).toEqual(nextDelivery);
});

describe("when the session ends with a queued step", () => {
  async function endSessionWithQueuedStep() {
    const context = await startDelivery("picked_up");
    context.server.state.token = null;
    await context.submitStep("delivered");
    await flushPromises();
    return context;
  }

  test("the step is sent when its courier signs in again", async () => {
    const { server, services } = await endSessionWithQueuedStep();

    await signIn({ server, services });

    expect(server.state.wallet.balanceGnf).toBe(16_000);
  });

  test("the step is not sent under another courier", async () => {
    const { server, services } = await endSessionWithQueuedStep();
    const requestCount = getSentSteps(server).length;
    Object.assign(server.state, { courier: buildCourier({ id: "other" }), activeDelivery: null });

    await signIn({ server, services });
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(getSentSteps(server)).toHaveLength(requestCount);
  });
});
