import { isDeliveryActive } from "./delivery.js";
import { HOUR_MS } from "./limits.js";

// Past these waiting times, an alert is mailed and the back office shows the time in red.
export const APPLICATION_ALERT_DELAY_MS = 36 * HOUR_MS;
export const WITHDRAWAL_ALERT_DELAY_MS = 4 * HOUR_MS;

// Values of the `view` filter of the back office's lists.
export const WITHDRAWAL_VIEWS = ["open", "requested", "mine", "paid", "failed"];
export const DELIVERY_VIEWS = ["all", "flagged", "unassigned", "active", "delivered", "cancelled"];

/** These flags stay until a reviewer marks them as handled. The others end with their cause. */
export const STORED_DELIVERY_FLAGS = [
  "problem_after_pickup",
  "cancellation_refused",
  "far_from_drop_off",
];

/** Statuses of a courier whose application was approved, and whose data only a reviewer can change. */
export const VERIFIED_STATUSES = ["approved", "suspended"];

/** Returns true when `reviewerId` is the one person who may pay the withdrawal now. */
export function isClaimedBy({ state, claimedBy }, reviewerId) {
  return state === "processing" && claimedBy === reviewerId;
}

/** A withdrawal is exported once, by the reviewer who claimed it first. */
export function canExportWithdrawal(withdrawal, reviewerId) {
  return isClaimedBy(withdrawal, reviewerId) && !withdrawal.exportedAt && !withdrawal.reassignedAt;
}

export function canMarkDelivered({ state, courierId, cancelledBy }) {
  return isDeliveryActive(state) || (cancelledBy === "reviewer" && courierId !== null);
}
