import pLimit, { limitFunction } from "p-limit";
import { dispatchCourier, dispatchDelivery } from "./service.js";

// Under overload, more concurrent searches would all finish late and pick the same courier.
const MAX_CONCURRENT_DELIVERY_RUNS = 4;
const MAX_QUEUED_PICKUP_SEARCHES = 10;

/**
 * Runs dispatch in the background of this process, so that no response waits for routing.
 * A failed, skipped or interrupted run loses nothing: `retryOpenDeliveries` repeats it.
 */
export function createDispatcher(dependencies) {
  const deliveryRuns = new Map();
  const courierRuns = new Map();
  const dispatchDeliveryInOrder = limitFunction(dispatchDelivery, {
    concurrency: MAX_CONCURRENT_DELIVERY_RUNS,
  });
  const pickupSearchQueue = pLimit(1);

  // The runs of one delivery or courier are serialized: the second usually has nothing left to route.
  function scheduleRun(lastRunsById, dispatch, id) {
    const run = Promise.resolve(lastRunsById.get(id))
      .then(() => dispatch({ ...dependencies, dispatcher }, id))
      .catch((error) => dependencies.logger.error({ err: error }, "dispatch failed"))
      .finally(() => lastRunsById.get(id) === run && lastRunsById.delete(id));
    lastRunsById.set(id, run);
    return run;
  }

  /** Gives searches among waiting deliveries one routing thread. Returns null when overloaded. */
  function runPickupSearch(search) {
    const isOverloaded = pickupSearchQueue.pendingCount >= MAX_QUEUED_PICKUP_SEARCHES;
    return isOverloaded ? null : pickupSearchQueue(search);
  }

  const dispatcher = {
    scheduleDelivery: (deliveryId) =>
      scheduleRun(deliveryRuns, dispatchDeliveryInOrder, deliveryId),
    scheduleCourier: (courierId) => scheduleRun(courierRuns, dispatchCourier, courierId),
    listScheduledDeliveryIds: () => [...deliveryRuns.keys()],
    runPickupSearch,
    waitUntilIdle: () => Promise.all([...deliveryRuns.values(), ...courierRuns.values()]),
  };
  return dispatcher;
}
