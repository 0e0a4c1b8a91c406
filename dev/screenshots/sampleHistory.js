import { DAY_MS, MINUTE_MS } from "@kolikry/domain";
import {
  createEndedDelivery,
  createMerchant,
} from "@kolikry/server/test/support/deliveryFixtures.js";
import { KALOUM, KIPE, MADINA, offsetPoint } from "@kolikry/server/test/support/places.js";

// Indexed by the number of days before today.
const DAILY_DELIVERY_COUNTS = [5, 7, 3, 6, 4, 2, 6];
const DELIVERY_INTERVAL_MS = 53 * MINUTE_MS;
const SAMPLE_DELIVERIES = [
  { merchantName: "Boulangerie de Kipé", dropOff: offsetPoint(KIPE, { eastMeters: 900 }) },
  { merchantName: "Grillades du Port", dropOff: KALOUM, cancelReason: "merchant_closed" },
  { merchantName: "Tissus de Madina", dropOff: MADINA },
  { merchantName: "Épicerie Nongo", dropOff: offsetPoint(KIPE, { northMeters: -800 }) },
  { merchantName: "Librairie de Dixinn", dropOff: KALOUM },
];

/** Inserts a week of ended deliveries, over one page of them. Returns them newest first. */
export async function insertSampleHistory({ server, variant }, courier) {
  const merchant = await createMerchant(server);
  const samples = [variant.deliveryValues, ...SAMPLE_DELIVERIES];
  const deliveries = [];

  async function insertDelivery(ageMs, values) {
    const endedAt = new Date(server.clock.now() - ageMs);
    deliveries.push(
      await createEndedDelivery(server, courier.id, { merchant, endedAt, ...values }),
    );
  }

  for (const [dayIndex, deliveryCount] of DAILY_DELIVERY_COUNTS.entries()) {
    for (let index = 1; index <= deliveryCount; index += 1) {
      await insertDelivery(
        dayIndex * DAY_MS + index * DELIVERY_INTERVAL_MS,
        samples[deliveries.length % samples.length],
      );
    }
  }
  // Adds the variant's balance, outside every period that a screenshot shows.
  await insertDelivery(365 * DAY_MS, { earningGnf: variant.balanceGnf });
  return deliveries;
}
