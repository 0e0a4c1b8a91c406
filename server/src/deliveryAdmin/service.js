import { findDelivery } from "../deliveries/queries.js";
import { serializeCommonFields } from "../deliveries/serializers.js";
import { createNotFoundError } from "../platform/errors.js";
import {
  findReviewerFields,
  listDeliveries,
  listHandledFlags,
  listOffersOfDelivery,
} from "./queries.js";

export function getDeliveries({ database, clock }, query) {
  return listDeliveries(database, query, clock.now());
}

export function getDeliveryDetail({ database, clock }, deliveryId) {
  return database.readSnapshot(async (snapshot) => {
    const delivery = await findDelivery(snapshot, deliveryId);
    if (!delivery) throw createNotFoundError("Delivery", deliveryId);
    return {
      ...serializeCommonFields(delivery),
      ...(await findReviewerFields(snapshot, deliveryId, clock.now())),
      offers: await listOffersOfDelivery(snapshot, deliveryId),
      handledFlags: await listHandledFlags(snapshot, deliveryId),
    };
  });
}
