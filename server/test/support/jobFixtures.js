import { runOnce } from "graphile-worker";
import sql from "sql-template-tag";
import { JOB_HANDLERS } from "../../src/backgroundWork.js";
import { createRunnerOptions } from "../../src/platform/jobs.js";
import { waitUntil } from "./waitUntil.js";

function findLockedJob(database) {
  return database.queryRow(sql`SELECT id FROM graphile_worker.jobs WHERE locked_at IS NOT NULL`);
}

/** Runs the jobs that are due, and waits until their outcomes are stored. */
export async function runDueJobs(dependencies) {
  await runOnce(createRunnerOptions(dependencies, JOB_HANDLERS));
  // runOnce can resolve before the outcome of its last job is stored.
  await waitUntil(async () => (await findLockedJob(dependencies.database)) === null);
}

/** Makes the jobs that wait for a retry due. Their backoff follows PostgreSQL's time, not the test clock. */
export function skipJobBackoff({ database }, { isLastAttempt = false } = {}) {
  return database.executeStatement(sql`
    SELECT graphile_worker.reschedule_jobs(ARRAY[id], run_at => now(),
      attempts => CASE WHEN ${isLastAttempt} THEN max_attempts - 1 ELSE attempts END)
    FROM graphile_worker.jobs`);
}

export async function runJobRetries(testServer, options) {
  await skipJobBackoff(testServer, options);
  await runDueJobs(testServer);
}
