import { dispatchCourier, dispatchDelivery } from "./service.js";

/**
 * Runs dispatch in the background of this process, so that no response waits for routing.
 * A failed or interrupted run loses nothing: `retryOpenDeliveries` repeats it.
 */
export function createDispatcher(dependencies) {
  const pendingRuns = new Set();

  function trackRun(promise) {
    const run = promise
      .catch((error) => dependencies.logger.error({ err: error }, "dispatch failed"))
      .finally(() => pendingRuns.delete(run));
    pendingRuns.add(run);
  }

  return {
    scheduleDelivery: (deliveryId) => trackRun(dispatchDelivery(dependencies, deliveryId)),
    scheduleCourier: (courierId) => trackRun(dispatchCourier(dependencies, courierId)),
    waitUntilIdle: () => Promise.all(pendingRuns),
  };
}
