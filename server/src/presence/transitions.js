// Each function takes a `courier` that the caller has locked in `transaction`.
import { getOnlineRefusal } from "@kolikry/domain";
import { updateCourier } from "../couriers/queries.js";
import { findPendingOfferOfCourier } from "../offers/queries.js";
import { releaseOffer } from "../offers/transitions.js";
import { ApiError } from "../platform/errors.js";
import { publishEvent } from "../platform/events.js";
import { deleteOfflinePosition, markPositionOffline, upsertOnlinePosition } from "./queries.js";

export async function setOnline({ clock, dispatcher }, transaction, courier, { lat, lon }) {
  await upsertOnlinePosition(transaction, { courierId: courier.id, lat, lon, now: clock.now() });
  if (courier.offlineReason) await updateCourier(transaction, courier.id, { offlineReason: null });
  transaction.onCommit(() => dispatcher.scheduleCourier(courier.id));
}

/** Sets online again a courier who went offline during a delivery, if they may still work. */
export async function restoreOnline(dependencies, transaction, courier, point) {
  if (courier.isOnline || getOnlineRefusal(courier, dependencies.clock.now())) return;
  await setOnline(dependencies, transaction, courier, point);
  await publishEvent(transaction, { type: "status", courierId: courier.id });
}

async function setOffline(dependencies, transaction, courier, offlineReason) {
  const offer = await findPendingOfferOfCourier(transaction, courier.id);
  if (offer) await releaseOffer(dependencies, transaction, offer, "expired");
  await markPositionOffline(transaction, courier.id);
  if (!courier.activeDeliveryId) await deleteOfflinePosition(transaction, courier.id);
  await updateCourier(transaction, courier.id, { offlineReason, lastSeenAt: courier.lastSeenAt });
}

/** Sets the courier offline on the server's initiative, even during a delivery, and tells the phone. */
export async function forceOffline(dependencies, transaction, courier, offlineReason) {
  await setOffline(dependencies, transaction, courier, offlineReason);
  await publishEvent(transaction, { type: "status", courierId: courier.id });
}

/** Sets the courier offline at their own request. Throws delivery_active during a delivery. */
export async function endShift(dependencies, transaction, courier) {
  if (courier.activeDeliveryId) {
    throw new ApiError("delivery_active", `Delivery ${courier.activeDeliveryId} is active`);
  }
  await setOffline(dependencies, transaction, courier, null);
}
