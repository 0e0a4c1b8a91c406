import { POSITION_TIMEOUT_MS, SESSION_IDLE_TIMEOUT_MS, toConakryDate } from "@kolikry/domain";
import sql from "sql-template-tag";
import { subtractDuration } from "../platform/clock.js";

/**
 * Authenticates and stores a position in one prepared statement, since this is the hot path.
 * Returns `{isOnline, offerId}`, or null for an invalid session or a courier with no position row.
 */
export function updatePositionByToken(client, { tokenHash, lat, lon, now }) {
  return client.queryRow(sql`
    UPDATE positions SET lat = ${lat}, lon = ${lon}, seen_at = ${now}
    WHERE courier_id = (
      SELECT courier_id FROM courier_sessions
      WHERE token_hash = ${tokenHash}
        AND last_used_at > ${subtractDuration(now, SESSION_IDLE_TIMEOUT_MS)})
    RETURNING is_online, (
      SELECT id FROM offers
      WHERE courier_id = positions.courier_id AND result = 'pending' AND expires_at > seen_at
    ) AS offer_id`);
}

export function upsertOnlinePosition(client, { courierId, lat, lon, now }) {
  return client.executeStatement(sql`
    INSERT INTO positions (courier_id, lat, lon, seen_at, is_online)
    VALUES (${courierId}, ${lat}, ${lon}, ${now}, true)
    ON CONFLICT (courier_id) DO UPDATE
      SET lat = ${lat}, lon = ${lon}, seen_at = ${now}, is_online = true`);
}

export function markPositionOffline(client, courierId) {
  return client.executeStatement(sql`
    UPDATE positions SET is_online = false WHERE courier_id = ${courierId}`);
}

export function deleteOfflinePosition(client, courierId) {
  return client.executeStatement(sql`
    DELETE FROM positions WHERE courier_id = ${courierId} AND NOT is_online`);
}

/** Returns `{courierId}` of online couriers whose position timed out or whose licence expired. */
export function listCouriersToSetOffline(client, { now, limit }) {
  return client.queryRows(sql`
    SELECT courier_id FROM positions
    WHERE is_online AND seen_at <= ${subtractDuration(now, POSITION_TIMEOUT_MS)}
    UNION
    SELECT courier_id FROM couriers JOIN positions ON courier_id = id
    WHERE is_online AND status = 'approved' AND licence_expiry < ${toConakryDate(now)}
    LIMIT ${limit}`);
}
