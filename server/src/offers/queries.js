import sql from "sql-template-tag";
import { createBatchedLookup } from "../platform/batching.js";
import { insertRow, updateRow } from "../platform/rows.js";

export function insertOffer(client, values) {
  return insertRow(client, "offers", values);
}

export function updateOffer(client, offerId, values) {
  return updateRow(client, "offers", offerId, values);
}

export function findOffer(client, offerId) {
  return client.queryRow(sql`SELECT * FROM offers WHERE id = ${offerId}`);
}

export function findLatestOffer(client, { deliveryId, courierId }) {
  return client.queryRow(sql`
    SELECT * FROM offers WHERE delivery_id = ${deliveryId} AND courier_id = ${courierId}
    ORDER BY created_at DESC LIMIT 1`);
}

/** Returns the pending offer with its courier's `vehicleType`, or null. */
export const findPendingOfferOfCourier = createBatchedLookup(
  sql`uuid`,
  (keyColumn) => sql`
    SELECT offers.*, vehicle_type FROM offers JOIN couriers ON couriers.id = courier_id
    WHERE courier_id = ${keyColumn} AND result = 'pending'`,
);

export function findPendingOfferOfDelivery(client, deliveryId) {
  return client.queryRow(sql`
    SELECT * FROM offers WHERE delivery_id = ${deliveryId} AND result = 'pending'`);
}

export function listOverdueOffers(client, now) {
  return client.queryRows(sql`
    SELECT id, delivery_id, courier_id FROM offers
    WHERE result = 'pending' AND expires_at <= ${now}
    ORDER BY expires_at`);
}

/** Returns false when the offer was no longer pending. */
export async function setOfferResult(client, offerId, { result, now }) {
  const rowCount = await client.executeStatement(sql`
    UPDATE offers SET result = ${result}, ended_at = least(${now}, expires_at), pickup_polyline = NULL
    WHERE id = ${offerId} AND result = 'pending'`);
  return rowCount === 1;
}
