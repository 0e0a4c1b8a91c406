// Pure transitions of the delivery store, whose state is:
//   courierId       the signed-in courier, or null
//   serverDelivery  the active delivery as the server last reported it, or null
//   queue           unsent steps of any courier, oldest first: {courierId, delivery, body}, where
//                   `delivery` is the delivery as the courier saw it before the step
//   outcome         how the last delivery ended, until the courier dismisses it, or null
import { canApplyStep, isDeliveryActive, isStepApplied } from "@kolikry/domain";

export const INITIAL_DELIVERY_STATE = {
  courierId: null,
  serverDelivery: null,
  queue: [],
  outcome: null,
};

export function selectOwnQueue({ queue, courierId }) {
  return queue.filter((entry) => entry.courierId === courierId);
}

function findLastEntry(queue, deliveryId) {
  return queue.findLast((entry) => entry.delivery.id === deliveryId);
}

function removeEntries(queue, deliveryId) {
  return queue.filter((entry) => entry.delivery.id !== deliveryId);
}

/** Returns the active delivery with its queued steps applied, or null if they end it. */
export function selectActiveDelivery({ serverDelivery, queue }) {
  const step = serverDelivery && findLastEntry(queue, serverDelivery.id)?.body.step;
  if (!step || isStepApplied(serverDelivery, step)) return serverDelivery;
  return isDeliveryActive(step) ? { ...serverDelivery, state: step } : null;
}

function getOutcomeType({ state, cancelledBy }) {
  if (state === "delivered") return "delivered";
  return cancelledBy === "courier" ? "problem" : "cancelled";
}

function createOutcome(delivery, lastActiveState) {
  return {
    type: getOutcomeType(delivery),
    delivery,
    hasParcel: delivery.state === "cancelled" && lastActiveState === "picked_up",
    isQueued: false,
    errorCode: null,
  };
}

function createQueuedOutcome({ delivery, body: { step, reason } }) {
  const cancellation = step === "cancelled" && { cancelledBy: "courier", cancelReason: reason };
  const endedDelivery = { ...delivery, state: step, ...cancellation };
  return { ...createOutcome(endedDelivery, delivery.state), isQueued: true };
}

function createRefusedOutcome(delivery, errorCode) {
  return { type: "refused", delivery, hasParcel: false, isQueued: false, errorCode };
}

/** Returns the outcome to show now that the server reports `endedDelivery`. */
function resolveOutcome({ serverDelivery, queue, outcome }, endedDelivery) {
  const entry = findLastEntry(queue, endedDelivery.id);
  if (!entry) {
    const wasActive = serverDelivery?.id === endedDelivery.id;
    return wasActive ? createOutcome(endedDelivery, serverDelivery.state) : outcome;
  }
  const { step } = entry.body;
  if (isDeliveryActive(step)) return createOutcome(endedDelivery, step);
  if (step === "delivered" && endedDelivery.state === "cancelled") {
    return createRefusedOutcome(endedDelivery, "delivery_cancelled");
  }
  const wasDismissed = outcome?.delivery.id !== endedDelivery.id;
  if (wasDismissed && isStepApplied(endedDelivery, step)) return outcome;
  return createOutcome(endedDelivery, entry.delivery.state);
}

/** Queues `body` if its step follows the current state of delivery `deliveryId`. */
export function enqueueStep(state, deliveryId, body) {
  const delivery = selectActiveDelivery(state);
  if (delivery?.id !== deliveryId || !canApplyStep(delivery.state, body.step)) return state;
  // The queue can outlive the session, so it does not keep the customer's number.
  const entry = {
    courierId: state.courierId,
    delivery: { ...delivery, customerPhone: null },
    body,
  };
  const outcome = isDeliveryActive(body.step) ? state.outcome : createQueuedOutcome(entry);
  return { ...state, queue: [...state.queue, entry], outcome };
}

/** Records `delivery` as the server reports it, and drops the steps that it makes obsolete. */
export function applyServerDelivery(state, delivery) {
  if (isDeliveryActive(delivery.state)) {
    const isApplied = (entry) =>
      entry.delivery.id === delivery.id && isStepApplied(delivery, entry.body.step);
    const isNewDelivery = delivery.id !== state.serverDelivery?.id;
    return {
      ...state,
      serverDelivery: delivery,
      queue: state.queue.filter((entry) => !isApplied(entry)),
      outcome: isNewDelivery ? null : state.outcome,
    };
  }
  return {
    ...state,
    serverDelivery: state.serverDelivery?.id === delivery.id ? null : state.serverDelivery,
    queue: removeEntries(state.queue, delivery.id),
    outcome: resolveOutcome(state, delivery),
  };
}

/** Drops the refused `entry` and the later steps of its delivery, which depend on it. */
export function applyRefusal(state, entry, errorCode) {
  if (!state.queue.includes(entry)) return state;
  return {
    ...state,
    queue: removeEntries(state.queue, entry.delivery.id),
    outcome: createRefusedOutcome(entry.delivery, errorCode),
  };
}

/** Keeps only the queue when the courier changes, so that its steps wait for their owner. */
export function switchCourier(state, courierId) {
  if (courierId === state.courierId) return state;
  return { ...INITIAL_DELIVERY_STATE, courierId, queue: state.queue };
}
