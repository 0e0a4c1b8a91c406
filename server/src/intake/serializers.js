import { isDeliveryActive } from "@kolikry/domain";
import { findCourier } from "../couriers/queries.js";
import { serializeCommonFields } from "../deliveries/serializers.js";

/** Returns `delivery` for the merchant system, with its courier only while it is active. */
export async function serializeMerchantDelivery(client, delivery) {
  const courier = isDeliveryActive(delivery.state)
    ? await findCourier(client, delivery.courierId)
    : null;
  return {
    ...serializeCommonFields(delivery),
    externalId: delivery.externalId,
    merchantPhone: delivery.merchantPhone,
    customerName: delivery.customerName,
    customerPhone: delivery.customerPhone,
    orderReference: delivery.orderReference,
    courier: courier && {
      fullName: courier.fullName,
      vehicleType: courier.vehicleType,
      plate: courier.plate,
    },
  };
}
