import sql from "sql-template-tag";
import { IS_ACTIVE_DELIVERY, IS_UNASSIGNED_DELIVERY } from "../deliveries/queries.js";
import { IS_OPEN_WITHDRAWAL } from "../withdrawals/queries.js";

export function pingDatabase(client) {
  return client.executeStatement(sql`SELECT 1`);
}

export function countWorkload(client) {
  return client.queryRow(sql`
    SELECT
      (SELECT count(*) FROM positions WHERE is_online) AS online_courier_count,
      (SELECT count(*) FROM deliveries WHERE ${IS_UNASSIGNED_DELIVERY}) AS unassigned_delivery_count,
      (SELECT count(*) FROM deliveries WHERE ${IS_ACTIVE_DELIVERY}) AS active_delivery_count,
      (SELECT count(*) FROM withdrawals WHERE ${IS_OPEN_WITHDRAWAL}) AS open_withdrawal_count,
      (SELECT count(last_error) FROM graphile_worker.jobs) AS failed_job_count`);
}
