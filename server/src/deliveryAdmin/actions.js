// Each action returns the delivery's detail as it is after the commit.
import { canMarkDelivered } from "@kolikry/domain";
import { auditAction } from "../audit/service.js";
import { lockCourier } from "../couriers/queries.js";
import { findDelivery, lockDelivery, updateDelivery } from "../deliveries/queries.js";
import { cancelDelivery, completeDelivery } from "../deliveries/transitions.js";
import { ApiError, createNotFoundError } from "../platform/errors.js";
import { publishEvent } from "../platform/events.js";
import { insertHandledFlag } from "./queries.js";
import { getDeliveryDetail } from "./service.js";

function createStatusError({ id, state, courierId, cancelledBy }) {
  const message = `Delivery ${id} has state ${state}, courierId ${courierId} and cancelledBy ${cancelledBy}`;
  return new ApiError("invalid_status", message);
}

/** Locks the delivery's courier, if any, then the delivery. Returns `{courier, delivery}`. */
async function lockCourierAndDelivery(transaction, deliveryId) {
  const unlockedDelivery = await findDelivery(transaction, deliveryId);
  if (!unlockedDelivery) throw createNotFoundError("Delivery", deliveryId);
  const { courierId } = unlockedDelivery;
  const courier = courierId && (await lockCourier(transaction, courierId));
  const delivery = await lockDelivery(transaction, deliveryId);
  // A courier accepted meanwhile, and locking them now would break the lock order.
  if (delivery.courierId !== courierId) throw createStatusError(delivery);
  return { courier, delivery };
}

/** `expectedCourierId` is the courier that the reviewer saw on the delivery, or null. */
export async function cancelDeliveryAsReviewer(dependencies, reviewerId, deliveryId, input) {
  await dependencies.database.runTransaction(async (transaction) => {
    const { delivery } = await lockCourierAndDelivery(transaction, deliveryId);
    const { courierId, endedAt } = delivery;
    if (endedAt || courierId !== input.expectedCourierId) throw createStatusError(delivery);
    const cancellation = { cancelledBy: "reviewer", cancelReason: "reviewer_cancelled" };
    await cancelDelivery(dependencies, transaction, delivery, cancellation);
    if (courierId) await publishEvent(transaction, { type: "delivery", courierId, deliveryId });
    const entry = { reviewerId, action: "delivery_cancelled", subjectId: deliveryId };
    await auditAction(dependencies, transaction, entry);
  });
  return getDeliveryDetail(dependencies, deliveryId);
}

export async function markDeliveryDelivered(dependencies, reviewerId, deliveryId) {
  await dependencies.database.runTransaction(async (transaction) => {
    const { courier, delivery } = await lockCourierAndDelivery(transaction, deliveryId);
    if (!canMarkDelivered(delivery)) throw createStatusError(delivery);
    if (!courier) throw new ApiError("invalid_status", `Courier ${delivery.courierId} was deleted`);
    await completeDelivery(dependencies, transaction, delivery);
    await publishEvent(transaction, { type: "delivery", courierId: courier.id, deliveryId });
    const entry = { reviewerId, action: "delivery_marked_delivered", subjectId: deliveryId };
    await auditAction(dependencies, transaction, entry);
  });
  return getDeliveryDetail(dependencies, deliveryId);
}

export async function markFlagHandled(dependencies, reviewerId, deliveryId, { flag }) {
  const { database, clock } = dependencies;
  await database.runTransaction(async (transaction) => {
    const delivery = await lockDelivery(transaction, deliveryId);
    if (!delivery?.flags.includes(flag)) return; // A retry, or another reviewer handled `flag`.
    const flags = delivery.flags.filter((storedFlag) => storedFlag !== flag);
    await updateDelivery(transaction, deliveryId, { flags });
    await insertHandledFlag(transaction, { deliveryId, flag, reviewerId, handledAt: clock.now() });
    const entry = { reviewerId, action: "delivery_flag_handled", subjectId: deliveryId };
    await auditAction(dependencies, transaction, entry);
  });
  return getDeliveryDetail(dependencies, deliveryId);
}
