export const UNASSIGNED_DELIVERY_STATES = ["open", "offered"];
export const ACTIVE_DELIVERY_STATES = ["accepted", "at_pickup", "picked_up"];
export const DELIVERY_STATES = [
  ...UNASSIGNED_DELIVERY_STATES,
  ...ACTIVE_DELIVERY_STATES,
  "delivered",
  "cancelled",
];

/** A step is named after the state that it leads to. */
export const DELIVERY_STEPS = ["at_pickup", "picked_up", "delivered", "cancelled"];

export const PROBLEM_REASONS = [
  "merchant_closed",
  "order_cancelled",
  "customer_unreachable",
  "wrong_address",
  "parcel_problem",
  "vehicle_problem",
  "other",
];

const STATE_SEQUENCE = [...ACTIVE_DELIVERY_STATES, "delivered"];
const AVERAGE_SPEED_KMH = { motorbike: 20, car: 14, bicycle: 12 };

export function isDeliveryActive(state) {
  return ACTIVE_DELIVERY_STATES.includes(state);
}

/** Returns the step that follows `state`, or null when the delivery is not active. */
export function getNextStep(state) {
  return isDeliveryActive(state) ? STATE_SEQUENCE[STATE_SEQUENCE.indexOf(state) + 1] : null;
}

/** Returns true when `step` changes a delivery that is in `state`. */
export function canApplyStep(state, step) {
  return step === "cancelled" ? isDeliveryActive(state) : step === getNextStep(state);
}

/** Returns true when the courier's `step` has already been applied to `delivery`. */
export function isStepApplied(delivery, step) {
  if (delivery.state === "cancelled") {
    return step === "cancelled" && delivery.cancelledBy === "courier";
  }
  return (
    step !== "cancelled" && STATE_SEQUENCE.indexOf(step) <= STATE_SEQUENCE.indexOf(delivery.state)
  );
}

export function estimateDurationSeconds(distanceMeters, vehicleType) {
  return Math.round((distanceMeters * 3.6) / AVERAGE_SPEED_KMH[vehicleType]);
}
