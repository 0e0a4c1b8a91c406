// A long run of the model's operations on two processes, with one fault in every batch.
import assert from "node:assert/strict";
import { parseArgs } from "node:util";
import { MINUTE_MS, UNASSIGNED_TIMEOUT_MS } from "@kolikry/domain";
import { countWorkload } from "@kolikry/server/src/health/queries.js";
import { waitUntil } from "@kolikry/server/test/support/waitUntil.js";
import { connectWebhook } from "@kolikry/server/test/support/webhookReceiver.js";
import fc from "fast-check";
import sql from "sql-template-tag";
import { startCluster, terminateDatabaseConnections } from "../support/cluster.js";
import { createBatchArbitrary, SEED } from "../support/operations/index.js";
import { countReachedStates } from "../support/stateCounts.js";
import { createWorkload } from "../support/workload.js";

const TRAFFIC = { courierCount: 6, operationCount: 1000 };
// The job of a killed process stays locked for up to 2.5 minutes.
const QUEUE_DRAIN_TIMEOUT_MS = 5 * MINUTE_MS;

const { values: minimums } = parseArgs({
  options: {
    writes: { type: "string", default: "100000" },
    kills: { type: "string", default: "50" },
  },
});
const faultCounts = { killCount: 0, connectionCutCount: 0 };

async function killAndRestartProcess({ processes }) {
  const clusterProcess = processes[faultCounts.killCount++ % processes.length];
  await clusterProcess.stop("SIGKILL");
  await clusterProcess.start();
}

async function cutConnections(cluster) {
  faultCounts.connectionCutCount++;
  await terminateDatabaseConnections(cluster);
}

async function runBatches(cluster, workload) {
  const { statistics } = workload;
  const isComplete = () =>
    statistics.writeCount >= Number(minimums.writes) &&
    faultCounts.killCount >= Number(minimums.kills);
  const seedStreamArbitrary = fc.noBias(fc.infiniteStream(fc.integer()));
  const [batchSeeds] = fc.sample(seedStreamArbitrary, { seed: SEED, numRuns: 1 });

  for (let batchIndex = 0; !isComplete(); batchIndex++) {
    const sampling = { seed: batchSeeds.next().value, numRuns: 1 };
    const [operations] = fc.sample(createBatchArbitrary(TRAFFIC), sampling);
    const injectFault = batchIndex % 2 === 0 ? killAndRestartProcess : cutConnections;
    await workload.runOperationsWithFault(operations, () => injectFault(cluster));
    await workload.assertConsistency();
    console.log(`${statistics.writeCount} writes, ${faultCounts.killCount} kills`);
  }
}

async function waitForDeadlinesToApply({ database, advanceClock }) {
  advanceClock(UNASSIGNED_TIMEOUT_MS);
  await waitUntil(async () => {
    const { onlineCourierCount, unassignedDeliveryCount } = await countWorkload(database);
    return onlineCourierCount === 0 && unassignedDeliveryCount === 0;
  }, QUEUE_DRAIN_TIMEOUT_MS);
}

async function assertFinalStatesWereAnnounced({ database, webhookReceiver }) {
  const findQueuedMessage = () => database.queryRow(sql`SELECT id FROM webhook_messages LIMIT 1`);
  await waitUntil(async () => !(await findQueuedMessage()), QUEUE_DRAIN_TIMEOUT_MS);
  const announcements = new Set(
    webhookReceiver.events.map(({ data }) => `${data.id} ${data.state}`),
  );
  const deliveries = await database.queryRows(sql`SELECT id, state FROM deliveries`);
  const unannounced = deliveries.filter(({ id, state }) => !announcements.has(`${id} ${state}`));
  assert.deepEqual(unannounced, []);
}

const cluster = await startCluster();
try {
  const workload = await createWorkload(cluster, TRAFFIC);
  await connectWebhook(cluster, workload.merchant.id, cluster.webhookReceiver);
  await runBatches(cluster, workload);
  await waitForDeadlinesToApply(cluster);
  await assertFinalStatesWereAnnounced(cluster);
  await workload.assertConsistency();
  console.table({
    ...workload.statistics,
    ...faultCounts,
    webhookCount: cluster.webhookReceiver.events.length,
    ...(await countReachedStates(cluster.database)),
    durationSeconds: Math.round(process.uptime()),
  });
  console.log(`No invariant was violated with SEED=${SEED}.`);
} finally {
  await cluster.close();
}
