import { MINUTE_MS, OFFER_TIMEOUT_MS, SECOND_MS } from "@kolikry/domain";
import { MAX_BACKOFF_MS } from "../../services/retry.js";
import { buildCourier, buildOffer } from "../support/fixtures.js";
import { flushPromises, startServices } from "../support/startServices.js";

jest.useFakeTimers();

const ACCEPT_ROUTE = "POST /offers/:id/accept";

const getOfferState = (services) => services.offers.store.getState();

async function receiveOffer(offer = buildOffer()) {
  const context = await startServices({ courier: buildCourier({ isOnline: true }) });
  context.server.emitEvent("offer", offer);
  return { ...context, offer };
}

test("the deadline comes from remainingMs when the phone's clock is ten minutes ahead", async () => {
  const expiresAt = new Date(Date.now() - 10 * MINUTE_MS).toISOString();

  const { services } = await receiveOffer(buildOffer({ expiresAt, remainingMs: 25_000 }));

  expect(getOfferState(services).deadlineMs).toBe(Date.now() + 25_000);
});

test("a refetch corrects the deadline of an offer that was delayed in transit", async () => {
  const { server, services, offer } = await receiveOffer();
  server.state.offer = { ...offer, remainingMs: 8000 };

  await services.offers.refreshOffer();

  expect(getOfferState(services).deadlineMs).toBe(Date.now() + 8000);
});

test("an offer expires on the phone without an event from the server", async () => {
  const { server, services } = await receiveOffer();
  server.setReachable(false);

  await jest.advanceTimersByTimeAsync(OFFER_TIMEOUT_MS);

  expect(getOfferState(services).status).toBe("expired");
});

test("an offer whose deadline passed while timers were paused expires on resume", async () => {
  const { device, services } = await receiveOffer();
  device.appState.setActive(false);
  jest.setSystemTime(Date.now() + OFFER_TIMEOUT_MS + SECOND_MS);

  device.appState.setActive(true);

  expect(getOfferState(services).status).toBe("expired");
});

test("accepting closes the offer and starts its delivery", async () => {
  const { services, offer } = await receiveOffer();

  await services.offers.acceptOffer();

  expect(getOfferState(services).offer).toBeNull();
  expect(services.deliveries.getServerDelivery().id).toBe(offer.delivery.id);
});

test("a double tap sends one accept", async () => {
  const { server, services } = await receiveOffer();

  await Promise.all([services.offers.acceptOffer(), services.offers.acceptOffer()]);

  expect(server.getRequests(ACCEPT_ROUTE)).toHaveLength(1);
});

test("a decline is ignored while an accept is in flight", async () => {
  const { server, services } = await receiveOffer();

  await Promise.all([services.offers.acceptOffer(), services.offers.declineOffer()]);

  expect(server.getRequests("POST /offers/:id/decline")).toEqual([]);
});

test.each([
  ["offer_taken", "taken"],
  ["offer_expired", "expired"],
])("the refusal %s gives the status %s", async (code, expectedStatus) => {
  const { server, services } = await receiveOffer();
  server.refuseRequests(ACCEPT_ROUTE, code);

  await services.offers.acceptOffer();

  expect(getOfferState(services).status).toBe(expectedStatus);
});

test("an accept whose response is lost resolves to the delivery", async () => {
  const { server, services, offer } = await receiveOffer();
  server.loseResponses(ACCEPT_ROUTE);

  await services.offers.acceptOffer();

  expect(getOfferState(services).offer).toBeNull();
  expect(services.deliveries.getServerDelivery().id).toBe(offer.delivery.id);
});

test("an accept without network shows an error and is not sent later", async () => {
  const { server, services } = await receiveOffer();
  server.setReachable(false);
  await services.offers.acceptOffer();

  server.setReachable(true);
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

  expect(getOfferState(services).error.code).toBe("network_error");
  expect(server.getRequests(ACCEPT_ROUTE)).toEqual([]);
});

test("an offer whose decline was lost is not shown again", async () => {
  const { server, services } = await receiveOffer();
  server.failRequests("POST /offers/:id/decline");
  await services.offers.declineOffer();

  await services.offers.refreshOffer();

  expect(getOfferState(services).offer).toBeNull();
});

test("a slow response without an offer does not end a newer offer", async () => {
  const { server, services } = await startServices();
  const releaseResponse = server.holdResponses("GET /offers/current");
  services.offers.refreshOffer();
  await flushPromises();
  server.emitEvent("offer", buildOffer());

  releaseResponse();
  await flushPromises();

  expect(getOfferState(services).status).toBe("pending");
});
