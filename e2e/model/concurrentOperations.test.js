import assert from "node:assert/strict";
import { test } from "node:test";
import { createAdjustableClock } from "@kolikry/server/test/support/clock.js";
import { startTestServer } from "@kolikry/server/test/support/testServer.js";
import fc from "fast-check";
import { createBatchArbitrary, SEED } from "../support/operations/index.js";
import { countReachedStates } from "../support/stateCounts.js";
import { createWorkload } from "../support/workload.js";

const TRAFFIC = { courierCount: 3, operationCount: 50 };
const BATCHES_PER_ROUND = 10;
const MIN_ROUND_COUNT = 4;
const MAX_ROUND_COUNT = 40;
// The minimum state coverage of a run. The counts depend on timing as well as on SEED.
const REQUIRED_STATES = [
  "declinedOffers",
  "timedOutOffers",
  "completedDeliveries",
  "merchantCancellations",
  "reviewerCancellations",
  "problemsAfterPickup",
  "suspensions",
  "paidWithdrawals",
  "failedWithdrawals",
  "reassignedWithdrawals",
  "deletionsAfterPayout",
];

function runRound(workload, seed) {
  const property = fc.asyncProperty(createBatchArbitrary(TRAFFIC), async (operations) => {
    await workload.runOperations(operations);
    await workload.assertConsistency();
  });
  // Each batch continues from the state of the previous one, so a failure cannot be shrunk.
  return fc.assert(property, { seed, numRuns: BATCHES_PER_ROUND, endOnFailure: true });
}

test("random concurrent operations keep the database consistent", async (context) => {
  const testServer = await startTestServer({ adapters: { clock: createAdjustableClock() } });
  context.after(testServer.close);
  const workload = await createWorkload(testServer, TRAFFIC);
  let stateCounts = {};
  const listUnreachedStates = () => REQUIRED_STATES.filter((state) => !stateCounts[state]);

  for (let roundCount = 0; roundCount < MAX_ROUND_COUNT; roundCount++) {
    if (roundCount >= MIN_ROUND_COUNT && listUnreachedStates().length === 0) break;
    await runRound(workload, SEED + roundCount);
    stateCounts = await countReachedStates(testServer.database);
  }

  context.diagnostic(JSON.stringify({ ...workload.statistics, ...stateCounts }));
  assert.deepEqual(listUnreachedStates(), []);
});
