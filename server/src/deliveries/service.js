import { toConakryDate, UNASSIGNED_DELIVERY_STATES, UNASSIGNED_TIMEOUT_MS } from "@kolikry/domain";
import { subtractDuration } from "../platform/clock.js";
import { createNotFoundError } from "../platform/errors.js";
import { listDailyTotals } from "../wallet/queries.js";
import {
  findActiveDelivery,
  findDelivery,
  listEndedDeliveries,
  listUnassignedDeliveries,
  lockDelivery,
} from "./queries.js";
import { serializeCourierDelivery } from "./serializers.js";
import { cancelDelivery } from "./transitions.js";

const CANCELLATION_BATCH_SIZE = 100;

export async function getActiveDelivery({ database }, courierId) {
  const delivery = await findActiveDelivery(database, courierId);
  return delivery && serializeCourierDelivery(delivery);
}

export async function getDelivery({ database }, courierId, deliveryId) {
  const delivery = await findDelivery(database, deliveryId);
  if (delivery?.courierId !== courierId) throw createNotFoundError("Delivery", deliveryId);
  return serializeCourierDelivery(delivery);
}

export async function getHistory({ database }, courierId, query) {
  const { items, nextCursor } = await listEndedDeliveries(database, courierId, query);
  if (items.length === 0) return { items, nextCursor, dailyTotals: [] };
  const dateRange = {
    from: toConakryDate(items.at(-1).endedAt),
    to: toConakryDate(items[0].endedAt),
  };
  const dailyTotals = await listDailyTotals(database, courierId, dateRange);
  return { items: items.map(serializeCourierDelivery), nextCursor, dailyTotals };
}

/** Cancels the deliveries that no courier accepted within UNASSIGNED_TIMEOUT_MS. */
export async function expireUnassignedDeliveries(dependencies) {
  const { database, clock } = dependencies;
  const createdBefore = subtractDuration(clock.now(), UNASSIGNED_TIMEOUT_MS);
  const batch = { createdBefore, limit: CANCELLATION_BATCH_SIZE };
  for (const { id } of await listUnassignedDeliveries(database, batch)) {
    await database.runTransaction(async (transaction) => {
      const delivery = await lockDelivery(transaction, id);
      if (!UNASSIGNED_DELIVERY_STATES.includes(delivery.state)) return;
      const cancellation = { cancelledBy: "system", cancelReason: "no_courier" };
      await cancelDelivery(dependencies, transaction, delivery, cancellation);
    });
  }
}
