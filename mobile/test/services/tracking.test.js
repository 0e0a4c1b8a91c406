import {
  CONAKRY_CENTER,
  HOUR_MS,
  MINUTE_MS,
  POSITION_INTERVAL_MS,
  SECOND_MS,
} from "@kolikry/domain";
import { buildCourier, buildDelivery, buildOffer } from "../support/fixtures.js";
import { flushPromises, startServices, startShift } from "../support/startServices.js";

jest.useFakeTimers();

const countReports = (server) => server.getRequests("POST /position").length;

/** Delivers a fix after `delayMs` without firing any timer, as a locked Android phone does. */
function runLocationTask(services, delayMs) {
  jest.setSystemTime(Date.now() + delayMs);
  return services.handleBackgroundPosition(CONAKRY_CENTER);
}

test("a courier who does not move is reported every 15 s", async () => {
  const { server } = await startShift();

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(countReports(server)).toBe(4);
});

test("the location task reports positions while timers are paused", async () => {
  const { server, device, services } = await startShift();
  device.appState.setActive(false);

  for (const delayMs of [15_000, 14_200, 16_100, 14_700]) await runLocationTask(services, delayMs);

  expect(countReports(server)).toBe(4);
});

test("a fix every second is throttled to one report every 15 s", async () => {
  const { server, services } = await startShift();

  for (let second = 0; second < 300; second += 1) {
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    await services.handleBackgroundPosition(CONAKRY_CENTER);
  }

  expect(countReports(server)).toBe(20);
});

test("reports continue after the phone's clock is set back", async () => {
  const { server, services } = await startShift();

  await runLocationTask(services, -HOUR_MS);

  expect(countReports(server)).toBe(1);
});

test("the location task reports after a headless start", async () => {
  const { server, device, relaunchServices } = await startShift();
  device.appState.setActive(false);
  device.location.position = null;

  await runLocationTask(await relaunchServices(), 0);

  expect(countReports(server)).toBe(1);
});

test("a position report makes an offer ring when the socket is dead", async () => {
  const { server, device, services } = await startShift();
  device.appState.setActive(false);
  server.sockets.dropConnections();
  server.emitEvent("offer", buildOffer());

  await runLocationTask(services, POSITION_INTERVAL_MS);

  expect(device.ringer.isRinging).toBe(true);
});

test("a position report reveals that the server set the courier offline", async () => {
  const { server, services } = await startShift();
  server.state.courier = buildCourier({ offlineReason: "position_timeout" });

  await runLocationTask(services, POSITION_INTERVAL_MS);

  expect(services.courier.getData().offlineReason).toBe("position_timeout");
});

test("tracking stops when the courier goes offline", async () => {
  const { server, device, services } = await startShift();
  expect(device.location.isRunningInBackground).toBe(true);

  await services.shift.goOffline();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(device.location.isRunningInBackground).toBe(false);
  expect(countReports(server)).toBe(0);
});

test("tracking stops when the session ends", async () => {
  const { server, device } = await startShift();

  server.endSession();
  await flushPromises();

  expect(device.location.isRunningInBackground).toBe(false);
});

test("a task left running by an earlier launch is stopped for an offline courier", async () => {
  const { device, relaunchServices } = await startServices();
  device.location.isRunningInBackground = true;

  await relaunchServices();

  expect(device.location.isRunningInBackground).toBe(false);
});

test("a courier who was set offline during a delivery is still reported", async () => {
  const courier = buildCourier({ offlineReason: "position_timeout" });
  const { server } = await startServices({ courier, activeDelivery: buildDelivery() });

  await jest.advanceTimersByTimeAsync(POSITION_INTERVAL_MS);

  expect(countReports(server)).toBe(1);
});

test("positions are reported in the foreground where the task cannot start", async () => {
  const { server, services } = await startShift({
    prepare: ({ device }) => (device.location.canRunInBackground = false),
  });

  await jest.advanceTimersByTimeAsync(POSITION_INTERVAL_MS);

  expect(services.tracking.store.getState().isForegroundOnly).toBe(true);
  expect(countReports(server)).toBe(1);
});

test.each(["location_denied", "location_approximate", "location_disabled"])(
  "%s during a shift is reported instead of an old position",
  async (problem) => {
    const { server, device, services } = await startShift();
    device.location.problem = problem;

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(services.tracking.store.getState().trackingProblem).toBe(problem);
    expect(countReports(server)).toBe(0);
  },
);

test("reports resume from the new position once location access is back", async () => {
  const { server, device } = await startShift();
  device.location.problem = "location_disabled";
  await jest.advanceTimersByTimeAsync(POSITION_INTERVAL_MS);

  device.location.problem = null;
  device.location.position = { lat: 9.6, lon: -13.6 };
  await jest.advanceTimersByTimeAsync(POSITION_INTERVAL_MS);

  expect(server.getRequests("POST /position")).toMatchObject([{ body: { lat: 9.6, lon: -13.6 } }]);
});

test("a delivery that continues on another phone asks for location access and is tracked", async () => {
  const { device } = await startServices({
    activeDelivery: buildDelivery(),
    prepare({ device: { location } }) {
      location.problem = "location_denied";
      location.requestAccess = async () => (location.problem = null);
    },
  });

  expect(device.location.isRunningInBackground).toBe(true);
});
