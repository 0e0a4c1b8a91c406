import {
  createApiClient,
  createBearerClient,
  expectSuccess,
} from "@kolikry/server/test/support/apiClient.js";
import { createCourier } from "@kolikry/server/test/support/courierFixtures.js";
import {
  buildDeliveryRequest,
  createMerchant,
  getOffer,
} from "@kolikry/server/test/support/deliveryFixtures.js";
import { waitUntil } from "@kolikry/server/test/support/waitUntil.js";
import { listRunningUrls } from "./clusterProcess.js";

export async function addOnlineCourier(cluster, point) {
  const courier = await createCourier(cluster);
  await expectSuccess(courier.api.post("/courier/online", { isOnline: true, ...point }));
  return courier;
}

/**
 * Has the first process offer a new delivery to a new courier at `pickup`. Tests that share a
 * cluster use pickups that are out of each other's range.
 */
export async function offerDelivery(cluster, pickup) {
  const courier = await addOnlineCourier(cluster, pickup);
  const merchant = await createMerchant(cluster);
  await expectSuccess(merchant.api.post("/merchant/deliveries", buildDeliveryRequest({ pickup })));
  return { courier, merchant, offer: await waitUntil(() => getOffer(courier)) };
}

export function waitForOffer({ url }, courier) {
  const api = createBearerClient(url, courier.token);
  return waitUntil(async () => (await api.get("/offers/current")).body.offer);
}

/** Waits until GET /health answers `expectedStatus` on every running process. */
async function waitForHealthStatus({ processes }, expectedStatus) {
  for (const url of listRunningUrls(processes)) {
    const api = createApiClient(url);
    await waitUntil(async () => (await api.get("/health")).status === expectedStatus);
  }
}

/** Makes the database unreachable for every process while `callback` runs, and returns its result. */
export async function runDuringDatabaseOutage(cluster, callback) {
  await cluster.databaseProxy.stop();
  try {
    await waitForHealthStatus(cluster, 503);
    return await callback?.();
  } finally {
    await cluster.databaseProxy.start();
    await waitForHealthStatus(cluster, 200);
  }
}

export function countSms({ smsGateway }, phone) {
  return smsGateway.messages.filter(({ to }) => to === phone).length;
}
