import { getStartOfDay } from "@kolikry/domain";
import sql from "sql-template-tag";
import { selectFlaggedDeliveryIds } from "../deliveryAdmin/queries.js";
import { IS_OPEN_WITHDRAWAL } from "../withdrawals/queries.js";

export function summarizeQueues(client) {
  return client.queryRow(sql`
    SELECT * FROM
      (SELECT count(*) AS application_count, min(submitted_at) AS oldest_application_at
        FROM couriers WHERE status = 'pending') AS applications,
      (SELECT count(*) AS withdrawal_count, min(created_at) AS oldest_withdrawal_at
        FROM withdrawals WHERE ${IS_OPEN_WITHDRAWAL}) AS open_withdrawals`);
}

export function countFlaggedDeliveries(client, now) {
  return client.queryRow(sql`
    SELECT count(*) AS flagged_delivery_count FROM (${selectFlaggedDeliveryIds(now)}) AS flagged`);
}

/** Returns `{date, deliveredCount, paidGnf}` for each date from `from` to `to`. */
export function listDailyActivity(client, { from, to }) {
  return client.queryRows(sql`
    SELECT day_start::date AS date,
      (SELECT count(*) FROM deliveries
        WHERE state = 'delivered' AND ended_at >= day_start AND ended_at < day_start + '1 day'
      ) AS delivered_count,
      (SELECT coalesce(sum(amount_gnf), 0) FROM withdrawals
        WHERE state = 'paid' AND settled_at >= day_start AND settled_at < day_start + '1 day'
      ) AS paid_gnf
    FROM generate_series(${getStartOfDay(from)}::timestamptz, ${getStartOfDay(to)}, '1 day') AS day_start
    ORDER BY day_start`);
}
