import assert from "node:assert/strict";
import { test } from "node:test";
import { startServerProcess } from "@kolikry/server/test/support/serverProcess.js";
import { FAULT_TARGETS, FAULT_TYPES } from "./faultProxy.js";
import { runSimulation } from "./simulation.js";

const seed = Number(process.env.SEED ?? 1);
const deliveryCount = Number(process.env.DELIVERY_COUNT ?? 12);

const server = await startServerProcess();
const { postedIds, eventCounts, couriers } = await runSimulation({
  server,
  seed,
  deliveryCount,
}).finally(server.close);

test("every kind of fault occurred", (context) => {
  const withdrawalCount = couriers.flatMap(({ withdrawals }) => withdrawals).length;
  context.diagnostic(JSON.stringify({ seed, deliveryCount, withdrawalCount, ...eventCounts }));

  const faults = FAULT_TARGETS.flatMap((target) => FAULT_TYPES.map((type) => `${target} ${type}`));
  assert.deepEqual(Object.keys(eventCounts).sort(), ["app kill", ...faults].sort());
});

test("each delivery is marked delivered exactly once on a phone", () => {
  const deliveredIds = couriers.flatMap((courier) => courier.deliveredIds);

  assert.equal(postedIds.length, deliveryCount);
  assert.deepEqual(deliveredIds.toSorted(), postedIds.toSorted());
});

test("no step is refused", () => {
  const outcomeTypes = new Set(couriers.flatMap((courier) => [...courier.outcomeTypes]));

  assert.deepEqual([...outcomeTypes], ["delivered"]);
});

test("each delivery earns exactly once, for the courier who made it", () => {
  for (const { earnings, deliveredIds } of couriers) {
    assert.deepEqual(earnings.map(({ deliveryId }) => deliveryId).sort(), deliveredIds.toSorted());
  }
});

test("no withdrawal is duplicated", () => {
  for (const { withdrawals } of couriers) {
    const amounts = withdrawals.map(({ amountGnf }) => amountGnf);
    assert.deepEqual(amounts, [...new Set(amounts)]);
  }
});

test("each withdrawal that a phone confirmed exists on the server", () => {
  const confirmedIds = couriers.flatMap((courier) => courier.confirmedWithdrawalIds);
  const withdrawals = couriers.flatMap((courier) => courier.withdrawals);
  const serverIds = withdrawals.map(({ withdrawalId }) => withdrawalId);
  const missingIds = confirmedIds.filter((id) => !serverIds.includes(id));

  assert.notEqual(confirmedIds.length, 0);
  assert.deepEqual(missingIds, []);
});

test("each phone ends with the server's wallet", () => {
  for (const { phoneWallet, serverWallet } of couriers) assert.deepEqual(phoneWallet, serverWallet);
});
