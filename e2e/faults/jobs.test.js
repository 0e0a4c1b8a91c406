import assert from "node:assert/strict";
import { afterEach, test } from "node:test";
import { unlockStaleJobs } from "@kolikry/server/src/platform/jobs.js";
import { enqueueVerdictSms } from "@kolikry/server/src/sms/service.js";
import { createCourier } from "@kolikry/server/test/support/courierFixtures.js";
import { waitForBlockedStatements } from "@kolikry/server/test/support/locks.js";
import { waitUntil } from "@kolikry/server/test/support/waitUntil.js";
import sql from "sql-template-tag";
import { terminateDatabaseConnections } from "../support/cluster.js";
import { countSms } from "../support/clusterFixtures.js";
import { setUpCluster } from "../support/setUpCluster.js";

// The gateway answers only when a test tells it to, so a job keeps running until then.
const gatewayResponses = [];
const cluster = await setUpCluster({
  processCount: 1,
  kannelOptions: { sendResponse: (response) => gatewayResponses.push(response) },
});
const [serverProcess] = cluster.processes;

function answerGatewayRequests(status) {
  gatewayResponses.splice(0).forEach((response) => response.writeHead(status).end());
}

afterEach(() => answerGatewayRequests(202));

async function enqueueSmsToNewCourier() {
  const courier = await createCourier(cluster);
  await enqueueVerdictSms(cluster.database, courier.id, "approved");
  return courier;
}

async function startSmsJob() {
  const courier = await enqueueSmsToNewCourier();
  await waitUntil(() => countSms(cluster, courier.phone) > 0);
  return courier;
}

/** Ends the running job with `gatewayStatus`, and cuts the connection that stores its outcome. */
function endJobWithCutConnection(gatewayStatus) {
  const { database } = cluster;
  return database.runTransaction(async (transaction) => {
    await transaction.executeStatement(sql`SELECT FROM graphile_worker._private_jobs FOR UPDATE`);
    answerGatewayRequests(gatewayStatus);
    await waitForBlockedStatements(database, 1);
    await terminateDatabaseConnections(cluster);
  });
}

for (const [outcome, gatewayStatus] of Object.entries({ success: 202, failure: 500 })) {
  test(`a process that cannot store the ${outcome} of a job still runs the next job`, async () => {
    await startSmsJob();

    await endJobWithCutConnection(gatewayStatus);

    const courier = await enqueueSmsToNewCourier();
    assert.equal(await waitUntil(() => countSms(cluster, courier.phone)), 1);
  });
}

test("the job of a killed process runs again once its lock is stale", async () => {
  const courier = await startSmsJob();
  await serverProcess.stop("SIGKILL");
  await serverProcess.start();

  // graphile-worker stamps its locks with the database's time, which a test cannot advance.
  await cluster.database.executeStatement(sql`
    UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '3 minutes'`);
  await unlockStaleJobs(cluster);

  await waitUntil(() => countSms(cluster, courier.phone) > 1);
  assert.equal(countSms(cluster, courier.phone), 2);
});
