import assert from "node:assert/strict";
import { createCourier } from "@kolikry/server/test/support/courierFixtures.js";
import { createMerchant } from "@kolikry/server/test/support/deliveryFixtures.js";
import { createAdministrator } from "@kolikry/server/test/support/reviewerFixtures.js";
import pLimit from "p-limit";
import sql from "sql-template-tag";
import { listInvariantViolations } from "./invariants.js";
import { OPERATIONS } from "./operations/index.js";
import { createWriteModel } from "./writeModel.js";

// More than one, so that operations on the same rows overlap.
const CONCURRENT_OPERATIONS_PER_COURIER = 2;

/** Returns a client on `api` that sends `credentials` and fails on 5xx and on validation_failed. */
function createStrictClient(api, credentials) {
  async function sendRequest(method, path, body, headers) {
    const response = await api.sendRequest(method, path, body, { ...credentials, ...headers });
    const { status } = response;
    const message = `${method} ${path} answered ${status}: ${response.body?.message}`;
    assert(status < 500 && status !== 400, message);
    return response;
  }

  return {
    get: (path) => sendRequest("GET", path),
    post: (path, body, headers) => sendRequest("POST", path, body, headers),
    delete: (path) => sendRequest("DELETE", path),
  };
}

/** Creates the actors that run generated operations against `target`, a test server or a cluster. */
export async function createWorkload(target, { courierCount }) {
  const { database, clock, advanceClock } = target;
  const createClient = (credentials) => createStrictClient(target.api, credentials);
  const model = createWriteModel();
  const limitConcurrency = pLimit(courierCount * CONCURRENT_OPERATIONS_PER_COURIER);
  const statistics = { writeCount: 0, refusedWriteCount: 0, retriedWriteCount: 0 };

  async function addCourier() {
    const { id, phone, token } = await createCourier(target);
    const api = createClient({ authorization: `Bearer ${token}` });
    // Operations act on what the courier last saw, so some of them act on stale data.
    const lastSeen = { lastOffer: null, lastDelivery: null, lastWithdrawal: null };
    return { id, phone, api, ...lastSeen, unexpiredOfferIds: new Set() };
  }

  async function addReviewer() {
    const { id, cookie } = await createAdministrator(target);
    // A long run advances the clock by days.
    await database.executeStatement(sql`
      UPDATE reviewer_sessions SET expires_at = 'infinity' WHERE reviewer_id = ${id}`);
    return { id, api: createClient({ cookie }) };
  }

  const { id: merchantId, apiKey } = await createMerchant(target);
  const merchant = { id: merchantId, api: createClient({ authorization: `Bearer ${apiKey}` }) };
  const couriers = await Promise.all(Array.from({ length: courierCount }, addCourier));
  const reviewers = await Promise.all([addReviewer(), addReviewer()]);

  async function replaceCourier(deletedCourier) {
    const newCourier = await addCourier();
    const index = couriers.indexOf(deletedCourier);
    if (index !== -1) couriers[index] = newCourier;
  }

  async function runOperation({ name, courierIndex, reviewerIndex, ...parameters }) {
    const actors = {
      merchant,
      courier: couriers[courierIndex],
      otherCourier: couriers.at(courierIndex - 1),
      reviewer: reviewers[reviewerIndex],
      otherReviewer: reviewers.at(reviewerIndex - 1),
    };
    const context = { model, clock, advanceClock, replaceCourier, ...actors, ...parameters };
    const response = await OPERATIONS[name](context);
    if (response) statistics.writeCount++;
    if (response?.status >= 400) statistics.refusedWriteCount++;
    if (response?.wasRetried) statistics.retriedWriteCount++;
  }

  async function runOperations(operations) {
    try {
      await limitConcurrency.map(operations, runOperation);
    } catch (error) {
      limitConcurrency.clearQueue();
      throw error;
    }
  }

  /** Calls `injectFault` when half of `operations` have started, so that it hits open requests. */
  async function runOperationsWithFault(operations, injectFault) {
    const faultIndex = Math.floor(operations.length / 2);
    await Promise.all([
      runOperations(operations.slice(0, faultIndex)),
      limitConcurrency(injectFault),
      runOperations(operations.slice(faultIndex)),
    ]);
  }

  async function assertConsistency() {
    const violations = await listInvariantViolations(database);
    assert.deepEqual([...violations, ...(await model.listDifferences(database))], []);
  }

  return { merchant, statistics, runOperations, runOperationsWithFault, assertConsistency };
}
