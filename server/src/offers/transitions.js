// An offer changes only under the lock of its delivery.
import { lockDelivery, updateDelivery } from "../deliveries/queries.js";
import { createRetrySchedule } from "../dispatch/backoff.js";
import { publishEvent } from "../platform/events.js";
import { setOfferResult } from "./queries.js";

/** Ends `offer`, whose delivery the caller has locked. Returns false if it had already ended. */
export async function endOffer({ clock, dispatcher }, transaction, offer, result) {
  const wasPending = await setOfferResult(transaction, offer.id, { result, now: clock.now() });
  if (!wasPending) return false;
  await publishEvent(transaction, { type: "offer", courierId: offer.courierId });
  if (result !== "accepted") {
    transaction.onCommit(() => dispatcher.scheduleCourier(offer.courierId));
  }
  return true;
}

/** Ends `offer` as "declined" or "expired", and passes its delivery to the next courier. */
export async function releaseOffer(dependencies, transaction, offer, result) {
  const { clock, dispatcher } = dependencies;
  await lockDelivery(transaction, offer.deliveryId);
  if (!(await endOffer(dependencies, transaction, offer, result))) return;
  const values = { state: "open", ...createRetrySchedule(clock.now()) };
  await updateDelivery(transaction, offer.deliveryId, values);
  transaction.onCommit(() => dispatcher.scheduleDelivery(offer.deliveryId));
}
