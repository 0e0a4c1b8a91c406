import { estimateDurationSeconds, isDeliveryActive } from "@kolikry/domain";

/** Returns the fields of `delivery` that every client may see. */
export function serializeCommonFields(delivery) {
  return {
    id: delivery.id,
    state: delivery.state,
    courierId: delivery.courierId,
    merchantName: delivery.merchantName,
    parcelDescription: delivery.parcelDescription,
    pickupLat: delivery.pickupLat,
    pickupLon: delivery.pickupLon,
    pickupAddress: delivery.pickupAddress,
    dropLat: delivery.dropLat,
    dropLon: delivery.dropLon,
    dropAddress: delivery.dropAddress,
    tripMeters: delivery.tripMeters,
    tripSeconds: delivery.tripSeconds,
    tripPolyline: delivery.tripPolyline,
    earningGnf: delivery.earningGnf,
    cancelReason: delivery.cancelReason,
    cancelledBy: delivery.cancelledBy,
    createdAt: delivery.createdAt,
    acceptedAt: delivery.acceptedAt,
    arrivedAt: delivery.arrivedAt,
    pickedUpAt: delivery.pickedUpAt,
    deliveredAt: delivery.state === "delivered" ? delivery.endedAt : null,
    endedAt: delivery.endedAt,
  };
}

/** Reveals the merchant's contact from acceptance on, and the customer's only while active. */
export function serializeCourierDelivery(delivery) {
  const { distanceToPickupMeters, vehicleType } = delivery;
  const isAccepted = delivery.acceptedAt !== null;
  const isActive = isDeliveryActive(delivery.state);
  return {
    ...serializeCommonFields(delivery),
    merchantPhone: isAccepted ? delivery.merchantPhone : null,
    orderReference: isAccepted ? delivery.orderReference : null,
    customerName: isActive ? delivery.customerName : null,
    customerPhone: isActive ? delivery.customerPhone : null,
    distanceToPickupMeters,
    pickupSeconds: isAccepted ? estimateDurationSeconds(distanceToPickupMeters, vehicleType) : null,
    pickupPolyline: delivery.pickupPolyline,
    tripSeconds: estimateDurationSeconds(delivery.tripMeters, vehicleType),
    baseEarningGnf: delivery.baseEarningGnf,
  };
}
