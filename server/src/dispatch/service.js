import { OFFER_TIMEOUT_MS } from "@kolikry/domain";
import { lockCourier } from "../couriers/queries.js";
import { getPickupPoint } from "../deliveries/points.js";
import { findDelivery, lockDelivery, updateDelivery } from "../deliveries/queries.js";
import { insertOffer } from "../offers/queries.js";
import { addDuration } from "../platform/clock.js";
import { publishEvent } from "../platform/events.js";
import { createRetrySchedule } from "./backoff.js";
import {
  findAvailablePosition,
  isCourierEligible,
  listCandidateCouriers,
  listCandidatePickups,
  listDueRetries,
} from "./queries.js";
import { createCourierSearch, findNearestPickup, findRoadRoute } from "./roadDistance.js";

// Concurrent dispatches can pick the same courier. Past this many lost races, the retry loop takes over.
const MAX_DISPATCH_ATTEMPTS = 10;
const RETRY_BATCH_SIZE = 20;
// A pickup in range in a straight line but not by road is the costliest search, and fails each time.
// The budget keeps many of those from delaying new deliveries.
const RETRY_TIME_BUDGET_MS = 100;

/** Returns `{courierId, route}` of the nearest eligible courier, preferring those not yet asked. */
async function selectCourier({ database, routingEngine, clock }, delivery, findNearestCourier) {
  const pickup = getPickupPoint(delivery);
  for (const isReoffer of [false, true]) {
    const search = { deliveryId: delivery.id, pickup, isReoffer, now: clock.now() };
    const candidates = await listCandidateCouriers(database, search);
    const nearest = await findNearestCourier(candidates);
    const route = nearest && (await findRoadRoute(routingEngine, nearest, pickup));
    if (route) return { courierId: nearest.courierId, route };
  }
  return null;
}

/** Returns false when the courier or the delivery changed while routing ran without locks. */
function createOffer({ database, clock }, deliveryId, { courierId, route }) {
  return database.runTransaction(async (transaction) => {
    await lockCourier(transaction, courierId);
    const delivery = await lockDelivery(transaction, deliveryId);
    const now = clock.now();
    if (delivery.state !== "open") return false;
    if (!(await isCourierEligible(transaction, { courierId, deliveryId, now }))) return false;
    await insertOffer(transaction, {
      deliveryId,
      courierId,
      distanceToPickupMeters: route.distanceMeters,
      pickupPolyline: route.polyline,
      createdAt: now,
      expiresAt: addDuration(now, OFFER_TIMEOUT_MS),
    });
    await updateDelivery(transaction, deliveryId, { state: "offered" });
    await publishEvent(transaction, { type: "offer", courierId });
    return true;
  });
}

/** Offers the delivery, if it is open, to the nearest eligible courier in range. */
export async function dispatchDelivery(dependencies, deliveryId) {
  const { database, routingEngine } = dependencies;
  let delivery = await findDelivery(database, deliveryId);
  const findNearestCourier = createCourierSearch(routingEngine, getPickupPoint(delivery));
  for (let attempt = 0; attempt < MAX_DISPATCH_ATTEMPTS && delivery.state === "open"; attempt++) {
    const selection = await selectCourier(dependencies, delivery, findNearestCourier);
    if (!selection || (await createOffer(dependencies, deliveryId, selection))) return;
    delivery = await findDelivery(database, deliveryId);
  }
}

/** Offers a delivery that is still open to a courier who is in range, but not among its candidates. */
async function createFallbackOffer(dependencies, { courierId, position }, pickup) {
  const { database, routingEngine } = dependencies;
  if ((await findDelivery(database, pickup.deliveryId)).state !== "open") return;
  const route = await findRoadRoute(routingEngine, position, pickup);
  if (route) await createOffer(dependencies, pickup.deliveryId, { courierId, route });
}

/** Dispatches the waiting deliveries in the courier's range, nearest first, until they have an offer. */
export async function dispatchCourier(dependencies, courierId) {
  const { database, routingEngine, clock, dispatcher } = dependencies;
  for (let attempt = 0; attempt < MAX_DISPATCH_ATTEMPTS; attempt++) {
    const now = clock.now();
    const position = await findAvailablePosition(database, courierId, now);
    if (!position) return;
    const excludedIds = dispatcher.listScheduledDeliveryIds();
    const pickups = await listCandidatePickups(database, { courierId, position, excludedIds, now });
    if (pickups.length === 0) return;
    const pickup = await dispatcher.runPickupSearch(() =>
      findNearestPickup(routingEngine, position, pickups),
    );
    if (!pickup) return;
    await dispatcher.scheduleDelivery(pickup.deliveryId);
    await createFallbackOffer(dependencies, { courierId, position }, pickup);
  }
}

/** Covers what no event triggers: a courier moving into range, a re-offer, a killed process. */
export async function retryOpenDeliveries({ database, clock, dispatcher }) {
  const startedAt = clock.now();
  const dueRetries = await listDueRetries(database, { now: startedAt, limit: RETRY_BATCH_SIZE });
  for (const { deliveryId, retryCount, courierId } of dueRetries) {
    await updateDelivery(database, deliveryId, createRetrySchedule(clock.now(), retryCount + 1));
    await dispatcher.scheduleCourier(courierId); // A nearer pickup has priority for this courier.
    await dispatcher.scheduleDelivery(deliveryId);
    if (clock.now() - startedAt > RETRY_TIME_BUDGET_MS) return;
  }
}
