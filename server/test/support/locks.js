import sql from "sql-template-tag";
import { waitUntil } from "./waitUntil.js";

/** Waits until at least `minCount` statements on `database` wait for a lock. */
export function waitForBlockedStatements(database, minCount) {
  return waitUntil(async () => {
    const { count } = await database.queryRow(sql`
      SELECT count(*) FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock'`);
    return count >= minCount;
  });
}
