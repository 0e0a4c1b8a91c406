import { test } from "node:test";
import fc from "fast-check";
import { terminateDatabaseConnections } from "../support/cluster.js";
import { runDuringDatabaseOutage } from "../support/clusterFixtures.js";
import { createBatchArbitrary, SEED } from "../support/operations/index.js";
import { setUpCluster } from "../support/setUpCluster.js";
import { createWorkload } from "../support/workload.js";

const TRAFFIC = { courierCount: 6, operationCount: 200 };

const cluster = await setUpCluster({ hasDatabaseProxy: true });
const workload = await createWorkload(cluster, TRAFFIC);

const FAULTS = {
  "SIGKILL of a process": () => cluster.processes[0].stop("SIGKILL"),
  "SIGTERM of a process": () => cluster.processes[1].stop("SIGTERM"),
  "terminated database connections": () => terminateDatabaseConnections(cluster),
  "a database outage": () => runDuringDatabaseOutage(cluster),
};

for (const [index, [faultName, injectFault]] of Object.entries(FAULTS).entries()) {
  test(`acknowledged writes and invariants survive ${faultName} in mid-traffic`, async () => {
    const sampling = { seed: SEED + index, numRuns: 1 };
    const [operations] = fc.sample(createBatchArbitrary(TRAFFIC), sampling);

    await workload.runOperationsWithFault(operations, injectFault);

    await workload.assertConsistency();
  });
}
