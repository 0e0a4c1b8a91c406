import assert from "node:assert/strict";
import { once } from "node:events";
import http from "node:http";
import { test } from "node:test";
import { OFFER_TIMEOUT_MS } from "@kolikry/domain";
import { createCourier } from "@kolikry/server/test/support/courierFixtures.js";
import { suspendCourier } from "@kolikry/server/test/support/operationsFixtures.js";
import { KALOUM } from "@kolikry/server/test/support/places.js";
import { subscribeToEvents } from "@kolikry/server/test/support/socketClient.js";
import { addOnlineCourier, offerDelivery, waitForOffer } from "../support/clusterFixtures.js";
import { setUpCluster } from "../support/setUpCluster.js";

const cluster = await setUpCluster();
const [firstProcess, secondProcess] = cluster.processes;

/** Resolves to a keep-alive request once the server has its headers and waits for its body. */
async function startProfileUpdate(courier) {
  const request = http.request(`${firstProcess.url}/courier`, {
    method: "PUT",
    agent: new http.Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${courier.token}`,
      "content-type": "application/json",
      expect: "100-continue",
    },
  });
  await once(request, "continue");
  return request;
}

test("a courier connected to one process gets an event caused on the other", async () => {
  const courier = await createCourier(cluster);
  const socket = await subscribeToEvents(secondProcess.url, courier.token);

  await suspendCourier({ ...cluster, url: firstProcess.url }, courier.id);

  assert.equal((await socket.waitForEvent("status")).status, "suspended");
});

test("an offer made by a killed process expires and goes to the next courier", async () => {
  const { offer } = await offerDelivery(cluster, KALOUM);
  const nextCourier = await addOnlineCourier(cluster, KALOUM);

  await firstProcess.stop("SIGKILL");
  cluster.advanceClock(OFFER_TIMEOUT_MS);

  const nextOffer = await waitForOffer(secondProcess, nextCourier);
  assert.equal(nextOffer.delivery.id, offer.delivery.id);
});

test("SIGTERM closes sockets, answers the request in flight, then exits with 0", async () => {
  const courier = await createCourier(cluster);
  const socket = await subscribeToEvents(firstProcess.url, courier.token);
  const request = await startProfileUpdate(courier);

  const exitCode = firstProcess.stop("SIGTERM");
  await socket.waitForCloseCode();
  const [response] = await once(request.end(JSON.stringify({ locale: "en" })), "response");

  assert.equal(response.resume().statusCode, 200);
  assert.equal(await exitCode, 0);
});
