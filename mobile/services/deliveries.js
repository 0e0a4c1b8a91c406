import { isDeliveryActive } from "@kolikry/domain";
import {
  applyRefusal,
  applyServerDelivery,
  enqueueStep,
  INITIAL_DELIVERY_STATE,
  selectOwnQueue,
  switchCourier,
} from "./deliveryState.js";
import { isTransientError } from "./errors.js";
import { createPersistedStore } from "./persistedStore.js";
import { createRetryingTask } from "./retry.js";

/**
 * Runs the active delivery and its step queue. Both are stored in one record with the outcome, so
 * that a killed app never restores one without the others.
 */
export function createDeliveries({ device, api, position, onDeliveryEnded }) {
  const store = createPersistedStore(device.storage, "deliveries", INITIAL_DELIVERY_STATE);
  const flushTask = createRetryingTask(sendQueue);
  const refreshTask = createRetryingTask(fetchActiveDelivery);
  const endedDeliveryIds = new Set();

  const getServerDelivery = () => store.getState().serverDelivery;
  const getOwnQueue = () => selectOwnQueue(store.getState());

  function applyDelivery(delivery) {
    const isActive = isDeliveryActive(delivery.state);
    // A slow response must not reactivate a delivery that an event has ended.
    if (isActive && endedDeliveryIds.has(delivery.id)) return;
    store.setState((state) => applyServerDelivery(state, delivery));
    if (isActive) return;
    endedDeliveryIds.add(delivery.id);
    onDeliveryEnded();
  }

  async function fetchActiveDelivery() {
    const knownDelivery = getServerDelivery();
    let delivery = await api.getActiveDelivery();
    // The known delivery ended while events could not reach the phone.
    if (!delivery && knownDelivery) delivery = await api.getDelivery(knownDelivery.id);
    if (!delivery) return;
    const mayBeStale = getServerDelivery() !== knownDelivery && isDeliveryActive(delivery.state);
    if (mayBeStale) refreshTask.runTask();
    else applyDelivery(delivery);
  }

  async function sendEntry(entry) {
    try {
      applyDelivery(await api.sendStep(entry.delivery.id, entry.body));
    } catch (error) {
      if (isTransientError(error) || error.code === "unauthorized") throw error;
      if (error.code === "delivery_cancelled") {
        applyDelivery(await api.getDelivery(entry.delivery.id));
      }
      store.setState((state) => applyRefusal(state, entry, error.code));
      refreshTask.runTask();
    }
  }

  async function sendQueue() {
    for (const entry of getOwnQueue()) {
      // The response to an earlier entry may have dropped this one.
      if (getOwnQueue().includes(entry)) await sendEntry(entry);
    }
  }

  /** Resolves once the step is stored; sending follows. Rejects with `storage_failed`. */
  async function submitStep(deliveryId, step, reason) {
    const body = { step, reason, ...position.getRecentPosition() };
    await store.commitState((state) => enqueueStep(state, deliveryId, body));
    flushTask.runTask();
  }

  function cancelRetries() {
    flushTask.cancelRetry();
    refreshTask.cancelRetry();
  }

  return {
    store,
    applyDelivery,
    submitStep,
    cancelRetries,
    getServerDelivery,
    hasQueuedSteps: () => getOwnQueue().length > 0,
    flushQueue: flushTask.runTask,
    refreshDelivery: refreshTask.runTask,
    setCourierId: (courierId) => store.setState((state) => switchCourier(state, courierId)),
    dismissOutcome: () => store.setState({ outcome: null }),
  };
}
