import { auditAction } from "../audit/service.js";
import { lockCourier } from "../couriers/queries.js";
import { ApiError, createNotFoundError } from "../platform/errors.js";
import { publishEvent } from "../platform/events.js";

/** Locks and returns the courier. Throws invalid_status unless their status is in `statuses`. */
export async function lockCourierInStatus(transaction, courierId, statuses) {
  const courier = await lockCourier(transaction, courierId);
  if (!courier) throw createNotFoundError("Courier", courierId);
  if (!statuses.includes(courier.status)) {
    const message = `Courier ${courierId} has status ${courier.status}, expected ${statuses.join(" or ")}`;
    throw new ApiError("invalid_status", message);
  }
  return courier;
}

/** Audits `action` and sends the courier's phone the new data. */
export async function recordCourierChange(
  dependencies,
  transaction,
  { reviewerId, action, courierId },
) {
  await auditAction(dependencies, transaction, { reviewerId, action, subjectId: courierId });
  await publishEvent(transaction, { type: "status", courierId });
}
