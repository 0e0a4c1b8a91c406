import { addDays, toConakryDate } from "@kolikry/domain";
import { countWorkload } from "../health/queries.js";
import { countFlaggedDeliveries, listDailyActivity, summarizeQueues } from "./queries.js";

const CHART_DAY_COUNT = 14;

export function getQueueCounts({ database }) {
  return summarizeQueues(database);
}

export async function getDashboard({ database, clock }) {
  const now = clock.now();
  const today = toConakryDate(now);
  const [queues, { failedJobCount, ...workload }, flagged, days] = await Promise.all([
    summarizeQueues(database),
    countWorkload(database),
    countFlaggedDeliveries(database, now),
    listDailyActivity(database, { from: addDays(today, 1 - CHART_DAY_COUNT), to: today }),
  ]);
  return { ...queues, ...workload, ...flagged, days };
}
