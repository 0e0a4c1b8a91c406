import sql from "sql-template-tag";
import { waitUntil } from "./waitUntil.js";

/** `runJobs` can return before graphile-worker has recorded the failure of its last job. */
function waitUntilJobsAreUnlocked(database) {
  const statement = sql`SELECT id FROM graphile_worker.jobs WHERE locked_at IS NOT NULL`;
  return waitUntil(async () => (await database.queryRow(statement)) === null);
}

/** Runs the jobs that wait for a retry. Their backoff follows PostgreSQL's time, not the test clock. */
export async function runJobRetries({ database, runJobs }, { isLastAttempt = false } = {}) {
  await waitUntilJobsAreUnlocked(database);
  await database.executeStatement(sql`
    SELECT graphile_worker.reschedule_jobs(ARRAY[id], run_at => now(),
      attempts => CASE WHEN ${isLastAttempt} THEN max_attempts - 1 ELSE attempts END)
    FROM graphile_worker.jobs`);
  await runJobs();
  await waitUntilJobsAreUnlocked(database);
}
