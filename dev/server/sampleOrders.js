import { randomInt, randomUUID } from "node:crypto";
import { calculateDistanceMeters } from "@kolikry/domain";
import { offsetPoint } from "@kolikry/server/test/support/places.js";
import { CUSTOMER_NAMES, LANDMARKS, NEIGHBOURHOODS, SHOPS } from "./sampleData.js";

// From the range that North America reserves for fiction, so that the call buttons reach nobody.
const MERCHANT_PHONE = "+12025550101";
const CUSTOMER_PHONE = "+12025550102";

export function pickRandomItem(items) {
  return items[randomInt(items.length)];
}

function pickPointNear(point, maxOffsetMeters) {
  const pickOffset = () => randomInt(-maxOffsetMeters, maxOffsetMeters);
  return offsetPoint(point, { northMeters: pickOffset(), eastMeters: pickOffset() });
}

/** Returns a body for POST /merchant/deliveries, from near `origin` to an adjacent neighbourhood. */
export function generateOrder(origin, { maxOffsetMeters }) {
  const [pickupArea, ...otherAreas] = NEIGHBOURHOODS.toSorted(
    (left, right) => calculateDistanceMeters(origin, left) - calculateDistanceMeters(origin, right),
  );
  const dropArea = pickRandomItem(otherAreas.slice(0, 2));
  const pickup = pickPointNear(origin, maxOffsetMeters);
  const dropOff = pickPointNear(dropArea, maxOffsetMeters);
  return {
    ...pickRandomItem(SHOPS),
    externalId: randomUUID(),
    orderReference: String(randomInt(1000, 10_000)),
    merchantPhone: MERCHANT_PHONE,
    customerName: pickRandomItem(CUSTOMER_NAMES),
    customerPhone: CUSTOMER_PHONE,
    pickupLat: pickup.lat,
    pickupLon: pickup.lon,
    pickupAddress: `${pickupArea.name}, ${pickRandomItem(LANDMARKS)}`,
    dropLat: dropOff.lat,
    dropLon: dropOff.lon,
    dropAddress: `${dropArea.name}, ${pickRandomItem(LANDMARKS)}`,
  };
}
