import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";
import { OFFER_TIMEOUT_MS } from "@kolikry/domain";
import { TRY_AGAIN_CLOSE_CODE } from "@kolikry/server/src/events/socket.js";
import { createCourier } from "@kolikry/server/test/support/courierFixtures.js";
import { suspendCourier } from "@kolikry/server/test/support/operationsFixtures.js";
import { KALOUM } from "@kolikry/server/test/support/places.js";
import { waitUntil } from "@kolikry/server/test/support/waitUntil.js";
import WebSocket from "ws";
import {
  addOnlineCourier,
  offerDelivery,
  runDuringDatabaseOutage,
  waitForOffer,
} from "../support/clusterFixtures.js";
import { setUpCluster } from "../support/setUpCluster.js";

const cluster = await setUpCluster({ processCount: 1, hasDatabaseProxy: true });

/** Resolves to a subscribed socket, or to null if the server closes it. */
async function attemptSubscription(courier) {
  const socket = new WebSocket(`${cluster.url}/events`);
  await once(socket, "open");
  socket.send(JSON.stringify({ type: "auth", token: courier.token }));
  await Promise.race([once(socket, "message"), once(socket, "close")]);
  return socket.readyState === WebSocket.OPEN ? socket : null;
}

test("a request gets service_unavailable while the database is down", async () => {
  const courier = await createCourier(cluster);

  const response = await runDuringDatabaseOutage(cluster, () => courier.api.get("/wallet"));

  assert.equal(response.body.code, "service_unavailable");
});

test("an outage closes sockets, so that phones refetch what they missed", async () => {
  const courier = await createCourier(cluster);
  const socket = await waitUntil(() => attemptSubscription(courier));

  const [[closeCode]] = await Promise.all([
    once(socket, "close"),
    runDuringDatabaseOutage(cluster),
  ]);

  assert.equal(closeCode, TRY_AGAIN_CLOSE_CODE);
});

test("events resume after an outage", async () => {
  const courier = await createCourier(cluster);
  await runDuringDatabaseOutage(cluster);
  const socket = await waitUntil(() => attemptSubscription(courier));

  const [[frame]] = await Promise.all([
    once(socket, "message"),
    suspendCourier(cluster, courier.id),
  ]);

  assert.equal(JSON.parse(frame).data.status, "suspended");
});

test("an offer that expires during an outage goes to the next courier", async () => {
  const { offer } = await offerDelivery(cluster, KALOUM);
  const nextCourier = await addOnlineCourier(cluster, KALOUM);

  await runDuringDatabaseOutage(cluster, () => cluster.advanceClock(OFFER_TIMEOUT_MS));

  const nextOffer = await waitForOffer(cluster, nextCourier);
  assert.equal(nextOffer.delivery.id, offer.delivery.id);
});

test("SIGTERM exits with 0 while the database is down", async () => {
  const exitCode = await runDuringDatabaseOutage(cluster, () =>
    cluster.processes[0].stop("SIGTERM"),
  );

  assert.equal(exitCode, 0);
});
