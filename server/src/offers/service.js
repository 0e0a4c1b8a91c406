import { estimateDurationSeconds, UNASSIGNED_DELIVERY_STATES } from "@kolikry/domain";
import { lockSignedInCourier } from "../couriers/access.js";
import { findDelivery, lockDelivery } from "../deliveries/queries.js";
import { serializeCourierDelivery } from "../deliveries/serializers.js";
import { assignDelivery } from "../deliveries/transitions.js";
import { ApiError, createNotFoundError } from "../platform/errors.js";
import {
  findLatestOffer,
  findOffer,
  findPendingOfferOfCourier,
  listOverdueOffers,
  updateOffer,
} from "./queries.js";
import { endOffer, releaseOffer } from "./transitions.js";

export async function getCurrentOffer({ database, clock }, courierId) {
  const offer = await findPendingOfferOfCourier(database, courierId);
  if (!offer) return null;
  const delivery = await findDelivery(database, offer.deliveryId);
  const remainingMs = offer.expiresAt - clock.now();
  if (remainingMs <= 0 || delivery.state !== "offered") return null;
  return {
    id: offer.id,
    expiresAt: offer.expiresAt,
    remainingMs,
    distanceToPickupMeters: offer.distanceToPickupMeters,
    pickupSeconds: estimateDurationSeconds(offer.distanceToPickupMeters, offer.vehicleType),
    pickupPolyline: offer.pickupPolyline,
    delivery: serializeCourierDelivery({ ...delivery, vehicleType: offer.vehicleType }),
  };
}

export function acceptOffer(dependencies, courierId, offerId) {
  return dependencies.database.runTransaction(async (transaction) => {
    const courier = await lockSignedInCourier(transaction, courierId);
    const offer = await findOffer(transaction, offerId);
    if (!offer) throw createNotFoundError("Offer", offerId);
    if (offer.courierId !== courierId) {
      throw new ApiError("offer_taken", `Offer ${offerId} belongs to another courier`);
    }
    const delivery = await lockDelivery(transaction, offer.deliveryId);
    if (offer.result === "accepted") return serializeCourierDelivery(delivery);
    if (!UNASSIGNED_DELIVERY_STATES.includes(delivery.state)) {
      throw new ApiError("offer_taken", `Delivery ${delivery.id} is in state ${delivery.state}`);
    }
    const isBeforeExpiry = dependencies.clock.now() < offer.expiresAt;
    const isAccepted =
      isBeforeExpiry && (await endOffer(dependencies, transaction, offer, "accepted"));
    if (!isAccepted) throw new ApiError("offer_expired", `Offer ${offerId} has ended`);
    return serializeCourierDelivery(
      await assignDelivery(dependencies, transaction, offer, courier),
    );
  });
}

/**
 * Declines the delivery of `offerId` permanently. A delayed request can arrive after that offer has
 * expired or been repeated, so it applies to the courier's latest offer of the delivery.
 */
export function declineOffer(dependencies, courierId, offerId) {
  return dependencies.database.runTransaction(async (transaction) => {
    const offer = await findOffer(transaction, offerId);
    if (offer?.courierId !== courierId) throw createNotFoundError("Offer", offerId);
    const { deliveryId } = offer;
    await lockDelivery(transaction, deliveryId);
    const latestOffer = await findLatestOffer(transaction, { deliveryId, courierId });
    if (latestOffer.result === "pending") {
      await releaseOffer(dependencies, transaction, latestOffer, "declined");
    } else if (latestOffer.result === "expired") {
      await updateOffer(transaction, latestOffer.id, { result: "declined" });
    }
  });
}

export async function expireOffers(dependencies) {
  const { database, clock } = dependencies;
  for (const offer of await listOverdueOffers(database, clock.now())) {
    await database.runTransaction((transaction) =>
      releaseOffer(dependencies, transaction, offer, "expired"),
    );
  }
}
