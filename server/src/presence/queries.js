import { POSITION_TIMEOUT_MS, SESSION_IDLE_TIMEOUT_MS, toConakryDate } from "@kolikry/domain";
import sql from "sql-template-tag";
import { createArrayParameter, createBatchedQuery } from "../platform/batching.js";
import { subtractDuration } from "../platform/clock.js";

/** Selects `reports` in the order of their tokens, so that concurrent batches cannot deadlock. */
function selectSortedReports(reports) {
  function createColumn(type, key) {
    const values = reports.map((report) => report[key]);
    return createArrayParameter(type, values);
  }
  return sql`
    SELECT * FROM unnest(
      ${createColumn(sql`bytea`, "tokenHash")}, ${createColumn(sql`float8`, "lat")},
      ${createColumn(sql`float8`, "lon")}, ${createColumn(sql`timestamptz`, "now")}
    ) WITH ORDINALITY AS report (token_hash, lat, lon, seen_at)
    ORDER BY token_hash`;
}

/**
 * Authenticates and stores `{tokenHash, lat, lon, now}` in one statement, since this is the hot path.
 * Returns `{isOnline, offerId}`, or null for an invalid session or a courier with no position row.
 */
export const updatePositionByToken = createBatchedQuery(
  (reports) => sql`
    WITH locked AS (
      SELECT * FROM (${selectSortedReports(reports)}) AS report, LATERAL (
        SELECT courier_id, is_online FROM positions
        WHERE courier_id = (
          SELECT courier_id FROM courier_sessions
          WHERE token_hash = report.token_hash
            AND last_used_at > report.seen_at - ${SESSION_IDLE_TIMEOUT_MS} * interval '1 millisecond')
        FOR UPDATE) AS position
    ), updated AS (
      UPDATE positions SET lat = locked.lat, lon = locked.lon, seen_at = locked.seen_at
      FROM locked WHERE positions.courier_id = locked.courier_id
    )
    SELECT ordinality, is_online, (
      SELECT id FROM offers
      WHERE courier_id = locked.courier_id AND result = 'pending' AND expires_at > seen_at
    ) AS offer_id
    FROM locked`,
);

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
