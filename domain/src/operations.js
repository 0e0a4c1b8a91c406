import { isDeliveryActive } from "./delivery.js";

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

/** A withdrawal is exported once, by the reviewer who claimed it first. */
export function canExportWithdrawal({ state, claimedBy, exportedAt, reassignedAt }, reviewerId) {
  return state === "processing" && claimedBy === reviewerId && !exportedAt && !reassignedAt;
}

export function canMarkDelivered({ state, courierId, cancelledBy }) {
  return isDeliveryActive(state) || (cancelledBy === "reviewer" && courierId !== null);
}
