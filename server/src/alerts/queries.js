import { APPLICATION_ALERT_DELAY_MS, WITHDRAWAL_ALERT_DELAY_MS } from "@kolikry/domain";
import sql from "sql-template-tag";
import { createStalledCondition } from "../deliveryAdmin/conditions.js";
import { acquireAdvisoryLock } from "../platform/advisoryLocks.js";
import { subtractDuration } from "../platform/clock.js";
import { IS_OPEN_WITHDRAWAL } from "../withdrawals/queries.js";

/** Serializes scans across processes, so that simultaneous alerts stay in one mail. */
export function lockAlerts(transaction) {
  return acquireAdvisoryLock(transaction, "alerts");
}

/** Records the alerts that hold at `now` and returns the new ones as `{kind, subjectId, startedAt}`. */
export function insertNewAlerts(transaction, now) {
  // `flags <> '{}'` selects the partial index of flagged deliveries.
  return transaction.queryRows(sql`
    INSERT INTO reported_alerts (kind, subject_id, started_at)
    SELECT 'application_waiting', id, submitted_at AS started_at FROM couriers
    WHERE status = 'pending' AND submitted_at <= ${subtractDuration(now, APPLICATION_ALERT_DELAY_MS)}
    UNION ALL
    SELECT 'withdrawal_waiting', id, created_at FROM withdrawals
    WHERE ${IS_OPEN_WITHDRAWAL} AND created_at <= ${subtractDuration(now, WITHDRAWAL_ALERT_DELAY_MS)}
    UNION ALL
    SELECT 'delivery_stalled', id, accepted_at FROM deliveries
    WHERE ${createStalledCondition(now)}
    UNION ALL
    SELECT 'problem_after_pickup', id, ended_at FROM deliveries
    WHERE flags <> '{}' AND 'problem_after_pickup' = ANY (flags) AND state = 'cancelled'
    ORDER BY started_at
    ON CONFLICT DO NOTHING
    RETURNING *`);
}
