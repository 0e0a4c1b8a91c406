import sql, { empty } from "sql-template-tag";
import { IS_ACTIVE_DELIVERY, IS_UNASSIGNED_DELIVERY } from "../deliveries/queries.js";
import { createDateRangeCondition } from "../platform/dateRanges.js";
import { queryPage } from "../platform/pagination.js";
import { insertRow } from "../platform/rows.js";
import { createShortIdCondition } from "../platform/shortIds.js";
import {
  createContactTimeoutCondition,
  createStalledCondition,
  createStepTimeoutCondition,
  createUnassignedTimeoutCondition,
} from "./conditions.js";

/** The stored flags of a row of `deliveries`, followed by those that depend on `now`. */
function createFlagsExpression(now) {
  return sql`deliveries.flags || array_remove(ARRAY[
    CASE WHEN ${createUnassignedTimeoutCondition(now)} THEN 'unassigned_timeout' END,
    CASE WHEN ${createContactTimeoutCondition(now)} THEN 'contact_timeout' END,
    CASE WHEN ${createStepTimeoutCondition(now)} THEN 'step_timeout' END
  ], NULL)`;
}

/** A UNION rather than an OR, so that each branch reads its own partial index. */
export function selectFlaggedDeliveryIds(now) {
  return sql`
    SELECT id FROM deliveries WHERE flags <> '{}'
    UNION SELECT id FROM deliveries WHERE ${createUnassignedTimeoutCondition(now)}
    UNION SELECT id FROM deliveries WHERE ${createStalledCondition(now)}`;
}

function createFilterCondition({ view, courierId, from, to }, now) {
  const conditionsByView = {
    all: sql`true`,
    flagged: sql`id = ANY(ARRAY(${selectFlaggedDeliveryIds(now)}))`,
    unassigned: IS_UNASSIGNED_DELIVERY,
    active: IS_ACTIVE_DELIVERY,
    delivered: sql`state = 'delivered'`,
    cancelled: sql`state = 'cancelled'`,
  };
  return sql`${conditionsByView[view]}
    ${courierId ? sql`AND courier_id = ${courierId}` : empty}
    AND ${createDateRangeCondition(sql`created_at`, { from, to })}`;
}

/** A `search` by short ID covers every delivery, whatever the other filters. */
export function listDeliveries(client, { search, cursor, limit, ...filters }, now) {
  const statement = sql`
    SELECT id, state, merchant_name, drop_address, earning_gnf, cancel_reason, created_at, courier_id,
      (SELECT full_name FROM couriers WHERE id = courier_id) AS courier_name,
      ${createFlagsExpression(now)} AS flags
    FROM deliveries
    WHERE ${search ? createShortIdCondition(sql`id`, search) : createFilterCondition(filters, now)}`;
  return queryPage(client, statement, { sortKey: "createdAt", cursor, limit });
}

/** Returns the fields that a reviewer sees in addition to those of `serializeCommonFields`. */
export function findReviewerFields(client, deliveryId, now) {
  return client.queryRow(sql`
    SELECT external_id, order_reference, merchant_phone, customer_name, customer_phone,
      couriers.full_name AS courier_name, couriers.phone AS courier_phone,
      coalesce(seen_at, last_seen_at) AS courier_last_seen_at,
      ${createFlagsExpression(now)} AS flags
    FROM deliveries
      LEFT JOIN couriers ON couriers.id = deliveries.courier_id
      LEFT JOIN positions USING (courier_id)
    WHERE deliveries.id = ${deliveryId}`);
}

export function listOffersOfDelivery(client, deliveryId) {
  return client.queryRows(sql`
    SELECT offers.id, courier_id, full_name AS courier_name, result, distance_to_pickup_meters,
      offers.created_at, ended_at
    FROM offers JOIN couriers ON couriers.id = courier_id
    WHERE delivery_id = ${deliveryId} ORDER BY offers.created_at, ended_at`);
}

export function listHandledFlags(client, deliveryId) {
  return client.queryRows(sql`
    SELECT handled_delivery_flags.id, flag, full_name AS reviewer_name, handled_at
    FROM handled_delivery_flags JOIN reviewers ON reviewers.id = reviewer_id
    WHERE delivery_id = ${deliveryId} ORDER BY handled_at`);
}

export function insertHandledFlag(client, values) {
  return insertRow(client, "handled_delivery_flags", values);
}
