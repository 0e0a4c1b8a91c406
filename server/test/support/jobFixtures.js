import sql from "sql-template-tag";
import { waitUntil } from "./waitUntil.js";

const SELECT_LOCKED_JOBS = sql`SELECT id FROM graphile_worker.jobs WHERE locked_at IS NOT NULL`;

/** Runs the jobs that wait for a retry. Their backoff follows PostgreSQL's time, not the test clock. */
export async function runJobRetries({ database, runJobs }, { isLastAttempt = false } = {}) {
  // graphile-worker can return before it has recorded the failure of its last job.
  await waitUntil(async () => (await database.queryRow(SELECT_LOCKED_JOBS)) === null);
  await database.executeStatement(sql`
    SELECT graphile_worker.reschedule_jobs(ARRAY[id], run_at => now(),
      attempts => CASE WHEN ${isLastAttempt} THEN max_attempts - 1 ELSE attempts END)
    FROM graphile_worker.jobs`);
  await runJobs();
}
