import { MINUTE_MS, SECOND_MS } from "@kolikry/domain";
import {
  createApiClient,
  createBearerClient,
  expectSuccess,
} from "@kolikry/server/test/support/apiClient.js";
import { createRandom } from "@kolikry/server/test/support/random.js";
import { startFaultProxy } from "./faultProxy.js";
import { createSimulatedCourier } from "./simulatedCourier.js";
import { installVirtualTime, waitForDuration } from "./virtualTime.js";

const COURIER_COUNT = 4;
const MAX_SEED = 2 ** 31 - 1;
const FAULT_RATE = 0.2;
const OPERATIONS_INTERVAL_MS = 2 * SECOND_MS;
const TIMEOUT_PER_DELIVERY_MS = 5 * MINUTE_MS;
// Longer than a delayed request, a missed heartbeat and the maximum backoff together.
const RECOVERY_MS = 2 * MINUTE_MS;

async function startPhone({ server, pickSeed, countEvent }) {
  const { phone } = await server.callFixture("createCourier");
  const proxy = await startFaultProxy({
    serverUrl: server.url,
    random: createRandom(pickSeed()),
    onFault: countEvent,
  });
  const courier = createSimulatedCourier({
    apiUrl: proxy.url,
    phone,
    random: createRandom(pickSeed()),
    onKill: () => countEvent("app kill"),
  });
  await courier.signIn(() => server.callFixture("getSignInCode", phone));
  const directApi = createBearerClient(server.url, courier.getServices().session.getToken());
  return { proxy, courier, directApi };
}

/** Pays at once, so that the rule of one open withdrawal cannot hide a duplicate request. */
async function payOpenWithdrawal(reviewerApi, { directApi }) {
  const { openWithdrawal } = await expectSuccess(directApi.get("/wallet"));
  if (!openWithdrawal) return;
  const path = `/admin/withdrawals/${openWithdrawal.id}`;
  await expectSuccess(reviewerApi.post(`${path}/claim`));
  await expectSuccess(reviewerApi.post(`${path}/settle`, { state: "paid" }));
}

async function runShift({ server, phones, deliveryCount }) {
  const { apiKey } = await server.callFixture("createMerchant");
  const { cookie } = await server.callFixture("createReviewer");
  const reviewerApi = createApiClient(server.url, { cookie });
  const postedIds = [];
  const deadlineMs = Date.now() + deliveryCount * TIMEOUT_PER_DELIVERY_MS;
  const countDelivered = () => phones.flatMap(({ courier }) => courier.deliveredIds).length;
  const isDone = () => countDelivered() >= deliveryCount || Date.now() > deadlineMs;

  async function runOperations() {
    while (!isDone()) {
      if (postedIds.length < Math.min(deliveryCount, countDelivered() + COURIER_COUNT)) {
        postedIds.push((await server.callFixture("postDelivery", { merchant: { apiKey } })).id);
      }
      await Promise.all(phones.map((phone) => payOpenWithdrawal(reviewerApi, phone)));
      await waitForDuration(OPERATIONS_INTERVAL_MS);
    }
  }

  await Promise.all([runOperations(), ...phones.map(({ courier }) => courier.workUntil(isDone))]);
  return postedIds;
}

async function listTransactions(api, query = "") {
  const { items, nextCursor } = await expectSuccess(api.get(`/wallet/transactions${query}`));
  return nextCursor ? [...items, ...(await listTransactions(api, `?cursor=${nextCursor}`))] : items;
}

async function collectResult({ courier, directApi }) {
  const transactions = await listTransactions(directApi);
  return {
    ...courier,
    phoneWallet: courier.getServices().wallet.getData(),
    serverWallet: await expectSuccess(directApi.get("/wallet")),
    earnings: transactions.filter(({ type }) => type === "earning"),
    withdrawals: transactions.filter(({ type }) => type === "withdrawal"),
  };
}

/** Has several phones complete `deliveryCount` deliveries under faults, and then recover. */
export async function runSimulation({ server, seed, deliveryCount }) {
  const random = createRandom(seed);
  const pickSeed = () => random.pickInteger(0, MAX_SEED);
  const eventCounts = {};
  const countEvent = (name) => (eventCounts[name] = (eventCounts[name] ?? 0) + 1);
  const phones = [];
  const { startClocks, restoreRealTime } = installVirtualTime(server);
  try {
    for (let index = 0; index < COURIER_COUNT; index += 1) {
      phones.push(await startPhone({ server, pickSeed, countEvent }));
    }
    // After the sign-ins, which are not retried and so must not time out on a slow machine.
    startClocks();
    phones.forEach(({ proxy }) => (proxy.faultRate = FAULT_RATE));
    const postedIds = await runShift({ server, phones, deliveryCount });
    phones.forEach(({ proxy }) => (proxy.faultRate = 0));
    await waitForDuration(RECOVERY_MS);
    return { postedIds, eventCounts, couriers: await Promise.all(phones.map(collectResult)) };
  } finally {
    await Promise.all(phones.map(({ courier }) => courier.killApp()));
    phones.forEach(({ proxy }) => proxy.close());
    await restoreRealTime();
  }
}
