import { dispatchCourier, dispatchDelivery } from "./service.js";

/**
 * Runs dispatch in the background of this process, so that no response waits for routing.
 * A failed or interrupted run loses nothing: `retryOpenDeliveries` repeats it.
 */
export function createDispatcher(dependencies) {
  const lastRunsById = new Map();

  // The runs of one delivery or courier are serialized: the second usually has nothing left to route.
  function scheduleRun(dispatch, id) {
    const run = Promise.resolve(lastRunsById.get(id))
      .then(() => dispatch({ ...dependencies, dispatcher }, id))
      .catch((error) => dependencies.logger.error({ err: error }, "dispatch failed"))
      .finally(() => lastRunsById.get(id) === run && lastRunsById.delete(id));
    lastRunsById.set(id, run);
    return run;
  }

  const dispatcher = {
    scheduleDelivery: (deliveryId) => scheduleRun(dispatchDelivery, deliveryId),
    scheduleCourier: (courierId) => scheduleRun(dispatchCourier, courierId),
    waitUntilIdle: () => Promise.all(lastRunsById.values()),
  };
  return dispatcher;
}
