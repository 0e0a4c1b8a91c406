import sql from "sql-template-tag";
import { createBatchedLookup } from "../platform/batching.js";
import { createDateRangeCondition } from "../platform/dateRanges.js";
import { queryPage } from "../platform/pagination.js";
import { insertRow, updateRow } from "../platform/rows.js";

// Literals, so that the planner matches them to the partial indexes.
export const IS_ACTIVE_DELIVERY = sql`deliveries.state IN ('accepted', 'at_pickup', 'picked_up')`;
export const IS_UNASSIGNED_DELIVERY = sql`deliveries.state IN ('open', 'offered')`;

export function insertDelivery(client, values) {
  return insertRow(client, "deliveries", values);
}

export function updateDelivery(client, deliveryId, values) {
  return updateRow(client, "deliveries", deliveryId, values);
}

export function findDelivery(client, deliveryId) {
  return client.queryRow(sql`SELECT * FROM deliveries WHERE id = ${deliveryId}`);
}

export function lockDelivery(transaction, deliveryId) {
  return transaction.queryRow(sql`
    SELECT * FROM deliveries WHERE id = ${deliveryId} FOR NO KEY UPDATE`);
}

export function findDeliveryByExternalId(client, merchantId, externalId) {
  return client.queryRow(sql`
    SELECT * FROM deliveries WHERE merchant_id = ${merchantId} AND external_id = ${externalId}`);
}

export const findActiveDelivery = createBatchedLookup(
  sql`uuid`,
  (keyColumn) => sql`
    SELECT * FROM deliveries WHERE courier_id = ${keyColumn} AND ${IS_ACTIVE_DELIVERY}`,
);

export function addDeliveryFlag(client, deliveryId, flag) {
  return client.executeStatement(sql`
    UPDATE deliveries SET flags = array_append(array_remove(flags, ${flag}), ${flag})
    WHERE id = ${deliveryId}`);
}

export function listEndedDeliveries(client, courierId, { from, to, cursor, limit }) {
  const statement = sql`
    SELECT * FROM deliveries
    WHERE courier_id = ${courierId} AND ended_at IS NOT NULL
      AND ${createDateRangeCondition(sql`ended_at`, { from, to })}`;
  return queryPage(client, statement, { sortKey: "endedAt", cursor, limit });
}

export function listUnassignedDeliveries(client, { createdBefore, limit }) {
  return client.queryRows(sql`
    SELECT id FROM deliveries WHERE ${IS_UNASSIGNED_DELIVERY} AND created_at <= ${createdBefore}
    ORDER BY created_at LIMIT ${limit}`);
}
