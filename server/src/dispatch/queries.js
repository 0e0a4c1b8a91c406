import {
  MAX_DISPATCH_CANDIDATES,
  MAX_PICKUP_DISTANCE_METERS,
  POSITION_TIMEOUT_MS,
  REOFFER_DELAY_MS,
  toConakryDate,
} from "@kolikry/domain";
import sql, { empty } from "sql-template-tag";
import { IS_ACTIVE_DELIVERY } from "../deliveries/queries.js";
import { subtractDuration } from "../platform/clock.js";

// The margin covers the error of project_point.
const SEARCH_RADIUS_METERS = MAX_PICKUP_DISTANCE_METERS * 1.02;
const PICKUP_LOCATION = sql`project_point(waiting.pickup_lat, waiting.pickup_lon)`;

/** Condition on a `positions` row: its courier can take an offer at `now`. */
function buildAvailabilityCondition(now) {
  return sql`
    is_online AND seen_at > ${subtractDuration(now, POSITION_TIMEOUT_MS)}
    AND (SELECT licence_expiry FROM couriers WHERE id = positions.courier_id) >= ${toConakryDate(now)}
    AND NOT EXISTS (
      SELECT FROM offers WHERE courier_id = positions.courier_id AND result = 'pending')
    AND NOT EXISTS (
      SELECT FROM deliveries WHERE courier_id = positions.courier_id AND ${IS_ACTIVE_DELIVERY})`;
}

/** Condition: the courier neither declined the delivery nor let it expire within REOFFER_DELAY_MS. */
function buildReofferCondition({ deliveryId, courierId, now }) {
  return sql`NOT EXISTS (
    SELECT FROM offers
    WHERE delivery_id = ${deliveryId} AND courier_id = ${courierId}
      AND (result = 'declined' OR ended_at > ${subtractDuration(now, REOFFER_DELAY_MS)}))`;
}

/** Condition on a `positions` row: its courier can be offered the delivery at `now`. */
function buildEligibilityCondition(deliveryId, now) {
  const courierId = sql`positions.courier_id`;
  return sql`${buildAvailabilityCondition(now)}
    AND ${buildReofferCondition({ deliveryId, courierId, now })}`;
}

/**
 * Returns `{courierId, lat, lon}` of the eligible couriers nearest to `pickup` in a straight line:
 * those who have had an offer of the delivery if `isReoffer`, and otherwise those who have not.
 */
export function listCandidateCouriers(client, { deliveryId, pickup, isReoffer, now }) {
  return client.queryRows(sql`
    SELECT courier_id, lat, lon FROM positions
    WHERE ${buildEligibilityCondition(deliveryId, now)}
      AND ${isReoffer ? empty : sql`NOT`} EXISTS (
        SELECT FROM offers WHERE delivery_id = ${deliveryId} AND courier_id = positions.courier_id)
    ORDER BY location <-> project_point(${pickup.lat}, ${pickup.lon})
    LIMIT ${MAX_DISPATCH_CANDIDATES}`);
}

export async function isCourierEligible(client, { courierId, deliveryId, now }) {
  const rowCount = await client.executeStatement(sql`
    SELECT FROM positions
    WHERE courier_id = ${courierId} AND ${buildEligibilityCondition(deliveryId, now)}`);
  return rowCount === 1;
}

/** Returns the courier's `{lat, lon}`, or null unless they can take an offer. */
export function findAvailablePosition(client, courierId, now) {
  return client.queryRow(sql`
    SELECT lat, lon FROM positions
    WHERE courier_id = ${courierId} AND ${buildAvailabilityCondition(now)}`);
}

/** Returns `{deliveryId, lat, lon}` of the nearest open deliveries that the courier can be offered. */
export function listCandidatePickups(client, { courierId, position, excludedIds, now }) {
  const location = sql`project_point(${position.lat}, ${position.lon})`;
  return client.queryRows(sql`
    SELECT id AS delivery_id, pickup_lat AS lat, pickup_lon AS lon FROM deliveries AS waiting
    WHERE state = 'open' AND id <> ALL (${excludedIds})
      AND ${PICKUP_LOCATION} <@ circle(${location}, ${SEARCH_RADIUS_METERS})
      AND ${buildReofferCondition({ deliveryId: sql`waiting.id`, courierId, now })}
    ORDER BY ${PICKUP_LOCATION} <-> ${location}
    LIMIT ${MAX_DISPATCH_CANDIDATES}`);
}

/**
 * Returns `{deliveryId, retryCount, courierId}` of the open deliveries that are due for a retry and
 * have an eligible courier within straight-line range. `courierId` is the nearest of those.
 */
export function listDueRetries(client, { now, limit }) {
  return client.queryRows(sql`
    SELECT waiting.id AS delivery_id, retry_count, nearest.courier_id
    FROM deliveries AS waiting, LATERAL (
      SELECT courier_id, location <-> ${PICKUP_LOCATION} AS distance_meters FROM positions
      WHERE ${buildEligibilityCondition(sql`waiting.id`, now)}
      ORDER BY distance_meters LIMIT 1
    ) AS nearest
    WHERE state = 'open' AND retry_at <= ${now} AND distance_meters <= ${SEARCH_RADIUS_METERS}
    ORDER BY retry_count, retry_at LIMIT ${limit}`);
}
