import { HOUR_MS, MINUTE_MS } from "@kolikry/domain";
import { HEARTBEAT_INTERVAL_MS, REPLY_TIMEOUT_MS } from "../../services/eventSocket.js";
import { calculateBackoffMs, MAX_BACKOFF_MS } from "../../services/retry.js";
import { buildDelivery, buildWallet } from "../support/fixtures.js";
import { flushPromises, startServices } from "../support/startServices.js";

jest.useFakeTimers();

const isConnected = (services) => services.connectivity.store.getState().isConnected;

test("a missed pong forces a reconnect and a refetch", async () => {
  const { server, services } = await startServices();
  server.sockets.dropConnections();
  server.emitEvent("wallet", buildWallet({ balanceGnf: 16_000 }));

  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS + REPLY_TIMEOUT_MS + MAX_BACKOFF_MS);

  expect(services.wallet.getData().balanceGnf).toBe(16_000);
});

test("a healthy socket stays open and nothing is polled", async () => {
  const { server } = await startServices();
  const requestCount = server.getRequests("GET /wallet").length;

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(server.sockets.attemptCount).toBe(1);
  expect(server.getRequests("GET /wallet")).toHaveLength(requestCount);
});

test("reconnects back off while the server is unreachable", async () => {
  const { server } = await startServices();
  server.setReachable(false);

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(server.sockets.attemptCount).toBeGreaterThanOrEqual(6);
  expect(server.sockets.attemptCount).toBeLessThanOrEqual(11);
});

test("backoff delays have jitter", () => {
  const delaysMs = Array.from({ length: 20 }, () => calculateBackoffMs(5000));

  expect(new Set(delaysMs).size).toBeGreaterThan(1);
});

test("a backoff delay never exceeds MAX_BACKOFF_MS", () => {
  expect(calculateBackoffMs(5000)).toBeLessThanOrEqual(MAX_BACKOFF_MS);
});

test("resuming the app refetches the server's state", async () => {
  const { server, device, services } = await startServices();
  server.state.wallet = buildWallet({ balanceGnf: 16_000 });

  device.appState.setActive(true);
  await flushPromises();

  expect(services.wallet.getData().balanceGnf).toBe(16_000);
});

test("an unreachable server counts as no connection", async () => {
  const { server, services } = await startServices();

  server.setReachable(false);
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

  expect(isConnected(services)).toBe(false);
});

test("a network that blocks only WebSockets counts as connected", async () => {
  const { services } = await startServices({
    prepare: ({ server }) => (server.sockets.isAccepting = false),
  });

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(isConnected(services)).toBe(true);
});

test("repeated socket failures do not repeat the HTTP probe", async () => {
  const { server } = await startServices({
    prepare: (fakes) => (fakes.server.sockets.isAccepting = false),
  });
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  const requestCount = server.getRequests("GET /courier").length;

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(server.getRequests("GET /courier")).toHaveLength(requestCount);
});

test("the network state is read again when the app resumes", async () => {
  const { device, services } = await startServices({ isSignedIn: false });
  device.network.setConnected(false);
  device.network.hasSignal = true;

  device.appState.setActive(true);
  await flushPromises();

  expect(isConnected(services)).toBe(true);
});

test("a server response overrides a stale offline state from the system", async () => {
  const { device, services } = await startServices({ isSignedIn: false });
  device.network.setConnected(false);

  await services.account.requestCode("+224622123456");

  expect(isConnected(services)).toBe(true);
});

test.each([200, 401, 403])(
  "a carrier's page with status %i does not drop a step",
  async (status) => {
    const activeDelivery = buildDelivery({ state: "picked_up" });
    const { device, relaunchServices } = await startServices({ activeDelivery });
    device.httpAdapter = async () => ({ status, data: "<html>Rechargez votre compte</html>" });
    const services = await relaunchServices();

    await services.deliveries.submitStep(activeDelivery.id, "delivered");
    await flushPromises();

    expect(services.deliveries.hasQueuedSteps()).toBe(true);
  },
);

test("a refusal carries the server's code and details", async () => {
  const { server, services } = await startServices({ isSignedIn: false });
  server.refuseRequests("POST /auth/code", "rate_limited", { retryAfterSeconds: 90 });

  await expect(services.account.requestCode("+224622123456")).rejects.toMatchObject({
    code: "rate_limited",
    status: 429,
    retryAfterSeconds: 90,
  });
});
