import { OFFER_TIMEOUT_MS, SECOND_MS } from "@kolikry/domain";
import { findAvailablePosition } from "@kolikry/server/src/dispatch/queries.js";
import { subtractDuration } from "@kolikry/server/src/platform/clock.js";
import { startLoop } from "@kolikry/server/src/platform/loop.js";
import { createBearerClient } from "@kolikry/server/test/support/apiClient.js";
import { createRandom } from "@kolikry/server/test/support/random.js";
import sql from "sql-template-tag";
import { MERCHANT_API_KEY } from "./logins.js";
import { generateOrder } from "./sampleOrders.js";

const POLL_INTERVAL_MS = 2 * SECOND_MS;
// Leaves the courier time to look at the other screens between two offers.
const ORDER_INTERVAL_MS = 20 * SECOND_MS;
const EXTERNAL_ID_PREFIX = "simulated-";

function listIdleCouriers(database, idleSince) {
  return database.queryRows(sql`
    SELECT courier_id FROM positions WHERE is_online
    EXCEPT SELECT courier_id FROM offers WHERE ended_at > ${idleSince}
    EXCEPT SELECT courier_id FROM deliveries WHERE ended_at > ${idleSince}`);
}

function listOpenOrders(database, createdBefore) {
  return database.queryRows(sql`
    SELECT id FROM deliveries
    WHERE state = 'open' AND created_at < ${createdBefore}
      AND starts_with(external_id, ${EXTERNAL_ID_PREFIX})`);
}

/**
 * Posts a delivery near each idle online courier through the merchant API at `serverUrl`, and
 * cancels those that nobody takes. Returns a function that stops it.
 */
export function startSimulatedMerchant({ database, clock, logger }, serverUrl) {
  const api = createBearerClient(serverUrl, MERCHANT_API_KEY);
  const random = createRandom(Date.now());

  async function postOrder(position) {
    const order = generateOrder(random, position, { maxOffsetMeters: 700 });
    const externalId = `${EXTERNAL_ID_PREFIX}${order.externalId}`;
    const { body } = await api.post("/merchant/deliveries", { ...order, externalId });
    console.log(`[merchant] ${body.message ?? `${order.merchantName} posted a delivery`}`);
  }

  async function updateOrders() {
    const now = clock.now();
    for (const { id } of await listOpenOrders(database, subtractDuration(now, OFFER_TIMEOUT_MS))) {
      await api.post(`/merchant/deliveries/${id}/cancel`);
    }
    const idleSince = subtractDuration(now, ORDER_INTERVAL_MS);
    for (const { courierId } of await listIdleCouriers(database, idleSince)) {
      const position = await findAvailablePosition(database, courierId, now);
      if (position) await postOrder(position);
    }
  }

  return startLoop(updateOrders, { intervalMs: POLL_INTERVAL_MS, logger });
}
