import { CONAKRY_CENTER } from "@kolikry/domain";
import { FIRST_FIX_TIMEOUT_MS } from "../../services/position.js";
import { buildCourier } from "../support/fixtures.js";
import { flushPromises, startServices } from "../support/startServices.js";

jest.useFakeTimers();

const ONLINE_ROUTE = "POST /courier/online";

const getProblem = (services) => services.shift.store.getState().problem;

async function goOnlineWithoutFix({ device, services }) {
  device.location.getCurrentPosition = () => new Promise(() => {});
  services.shift.goOnline();
  await jest.advanceTimersByTimeAsync(FIRST_FIX_TIMEOUT_MS);
}

test("a double tap goes online once, with the current position", async () => {
  const { server, services } = await startServices();

  await Promise.all([services.shift.goOnline(), services.shift.goOnline()]);

  expect(server.getRequests(ONLINE_ROUTE)).toMatchObject([
    { body: { isOnline: true, ...CONAKRY_CENTER } },
  ]);
});

test("a courier under review is refused before any permission prompt", async () => {
  const { device, services } = await startServices({
    courier: buildCourier({ status: "pending" }),
  });
  const requestAccess = jest.spyOn(device.location, "requestAccess");

  await services.shift.goOnline();

  expect(getProblem(services)).toBe("not_approved");
  expect(requestAccess).not.toHaveBeenCalled();
});

test.each(["location_denied", "location_approximate", "location_disabled"])(
  "%s keeps the courier offline",
  async (problem) => {
    const { server, device, services } = await startServices();
    device.location.problem = problem;

    await services.shift.goOnline();

    expect(getProblem(services)).toBe(problem);
    expect(server.getRequests(ONLINE_ROUTE)).toEqual([]);
  },
);

test("a location problem clears when the courier returns from fixing it", async () => {
  const { device, services } = await startServices();
  device.location.problem = "location_denied";
  await services.shift.goOnline();

  device.location.problem = null;
  device.appState.setActive(true);
  await flushPromises();

  expect(getProblem(services)).toBeNull();
});

test("a recent last known position replaces a first fix that never arrives", async () => {
  const context = await startServices();
  context.device.location.lastKnownPosition = { lat: 9.6, lon: -13.6 };

  await goOnlineWithoutFix(context);

  expect(context.server.getRequests(ONLINE_ROUTE)[0].body).toMatchObject({ lat: 9.6, lon: -13.6 });
});

test("without any position, the switch reports location_unavailable", async () => {
  const context = await startServices();

  await goOnlineWithoutFix(context);

  expect(getProblem(context.services)).toBe("location_unavailable");
});

test("a lost response resolves to the server's online state", async () => {
  const { server, services } = await startServices();
  server.loseResponses(ONLINE_ROUTE);

  await services.shift.goOnline();
  await flushPromises();

  expect(services.courier.getData().isOnline).toBe(true);
  expect(getProblem(services)).toBeNull();
});

test("a slow response does not overwrite a newer suspension", async () => {
  const { server, services } = await startServices();
  const releaseResponse = server.holdResponses(ONLINE_ROUTE);
  services.shift.goOnline();
  await flushPromises();
  server.emitEvent("status", buildCourier({ status: "suspended" }));

  releaseResponse();
  await flushPromises();

  expect(services.courier.getData()).toMatchObject({ status: "suspended", isOnline: false });
});

test("a delayed timeout event does not undo going online again", async () => {
  const { server, services } = await startServices();
  await services.shift.goOnline();

  const data = buildCourier({ offlineReason: "position_timeout" });
  server.sockets.sendFrame({ type: "status", data });
  await flushPromises();

  expect(services.courier.getData().isOnline).toBe(true);
});

test("blocked notifications are reported but do not prevent a shift", async () => {
  const { device, services } = await startServices();
  device.notifications.isAllowed = false;

  await services.shift.goOnline();

  expect(services.alerts.store.getState().areNotificationsBlocked).toBe(true);
  expect(services.courier.getData().isOnline).toBe(true);
});
