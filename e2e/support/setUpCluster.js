import { after, beforeEach } from "node:test";
import { startCluster } from "./cluster.js";

/** Gives the tests of the current file one cluster, whose stopped processes restart between tests. */
export async function setUpCluster(options) {
  const cluster = await startCluster(options);
  beforeEach(() => {
    const stoppedProcesses = cluster.processes.filter(({ url }) => url === null);
    return Promise.all(stoppedProcesses.map(({ start }) => start()));
  });
  after(cluster.close);
  return cluster;
}
