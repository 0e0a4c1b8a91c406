import { MINUTE_MS, SECOND_MS } from "@kolikry/domain";
import { Logger, run } from "graphile-worker";
import sql from "sql-template-tag";
import { startLoop } from "./loop.js";

const JOB_CONCURRENCY = 4;
// With graphile-worker's exponential backoff, 12 attempts span about 16 hours.
const MAX_JOB_ATTEMPTS = 12;
// Longer than the timeout of every adapter that a job calls.
const STALE_LOCK_TIMEOUT_MS = 2 * MINUTE_MS;
const RUNNER_RESTART_INTERVAL_MS = SECOND_MS;
// When graphile-worker cannot store a job's outcome, it crashes the process with an unhandled
// rejection. With batching enabled, it stops only its runner, which can be started again.
const RUNNER_PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

/**
 * Enqueues a job that runs at least once after `client` commits. `payload` holds no personal data.
 * Jobs with a lower `priority` number run first.
 */
export async function enqueueJob(client, name, payload, { jobKey = null, priority = 0 } = {}) {
  await client.executeStatement(sql`
    SELECT graphile_worker.add_job(${name}, ${JSON.stringify(payload)},
      max_attempts => ${MAX_JOB_ATTEMPTS}, job_key => ${jobKey}, priority => ${priority})`);
}

export async function removeJob(client, jobKey) {
  await client.executeStatement(sql`SELECT graphile_worker.remove_job(${jobKey})`);
}

/** Releases the jobs of killed processes, which graphile-worker leaves locked for 4 hours. */
export async function unlockStaleJobs({ database }) {
  await database.executeStatement(sql`
    SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
    FROM graphile_worker.jobs
    WHERE locked_at < now() - ${STALE_LOCK_TIMEOUT_MS} * interval '1 millisecond'`);
}

/** `handlers` maps a job name to `async (dependencies, payload, job)`. */
export function createRunnerOptions(dependencies, handlers) {
  const { database, logger } = dependencies;
  const tasks = Object.entries(handlers).map(([name, handleJob]) => [
    name,
    (payload, helpers) => handleJob(dependencies, payload, helpers.job),
  ]);
  const logMessage = (level, message) => logger[level === "error" ? "error" : "debug"](message);
  return {
    pgPool: database.pool,
    taskList: Object.fromEntries(tasks),
    logger: new Logger(() => logMessage),
    noHandleSignals: true,
  };
}

/** Runs jobs and `crontab` until `stop()`, and restarts the runner after a database failure. */
export async function startJobRunner(dependencies, handlers, crontab) {
  let runner = null;

  async function startRunnerIfStopped() {
    if (runner) return;
    runner = await run({
      ...createRunnerOptions(dependencies, handlers),
      crontab,
      concurrency: JOB_CONCURRENCY,
      preset: RUNNER_PRESET,
    });
    runner.events.once("stop", () => (runner = null));
  }

  await startRunnerIfStopped();
  const stopLoop = startLoop(startRunnerIfStopped, {
    intervalMs: RUNNER_RESTART_INTERVAL_MS,
    logger: dependencies.logger,
  });
  return {
    async stop() {
      await stopLoop();
      await runner?.stop();
    },
  };
}
