import { toSearchText } from "@kolikry/domain";
import sql from "sql-template-tag";
import { IS_ACTIVE_DELIVERY } from "../deliveries/queries.js";
import { updateRow } from "../platform/rows.js";

/** Returns the courier with their presence and `activeDeliveryId`, or null if unknown or deleted. */
export function findCourier(client, courierId) {
  return client.queryRow(sql`
    SELECT id, phone, locale, status, full_name, vehicle_type, plate, licence_number, licence_expiry,
      momo_operator, momo_number, rejection_reason, suspension_reason, offline_reason,
      submitted_at, reviewed_at, created_at,
      coalesce(is_online, false) AS is_online, lat AS last_lat, lon AS last_lon,
      coalesce(seen_at, last_seen_at) AS last_seen_at,
      (SELECT id FROM deliveries WHERE courier_id = couriers.id AND ${IS_ACTIVE_DELIVERY})
        AS active_delivery_id
    FROM couriers LEFT JOIN positions ON positions.courier_id = couriers.id
    WHERE id = ${courierId} AND status <> 'deleted'`);
}

/**
 * Locks the courier, then reads it as `findCourier` does. The read is a second statement because
 * the joins of a locking statement see the snapshot from before the wait.
 */
export async function lockCourier(transaction, courierId) {
  await transaction.executeStatement(sql`
    SELECT FROM couriers WHERE id = ${courierId} FOR NO KEY UPDATE`);
  return findCourier(transaction, courierId);
}

/** Returns `{id}` of the courier with `phone`, who is created as a draft if new. */
export function lockOrInsertCourier(transaction, { phone, locale, now }) {
  return transaction.queryRow(sql`
    INSERT INTO couriers (phone, locale, created_at) VALUES (${phone}, ${locale}, ${now})
    ON CONFLICT (phone) DO UPDATE SET locale = couriers.locale
    RETURNING id`);
}

export async function updateCourier(client, courierId, values) {
  const searchValues =
    "fullName" in values ? { searchName: values.fullName && toSearchText(values.fullName) } : {};
  await updateRow(client, "couriers", courierId, { ...values, ...searchValues });
}
