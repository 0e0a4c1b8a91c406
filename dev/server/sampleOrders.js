import { randomUUID } from "node:crypto";
import { calculateDistanceMeters } from "@kolikry/domain";
import { pickPointNear } from "@kolikry/server/test/support/random.js";
import { CUSTOMER_NAMES, LANDMARKS, NEIGHBOURHOODS, SHOPS } from "./sampleData.js";

// From the range that North America reserves for fiction, so that the call buttons reach nobody.
const MERCHANT_PHONE = "+12025550101";
const CUSTOMER_PHONE = "+12025550102";

/** Returns a body for POST /merchant/deliveries, from near `origin` to an adjacent neighbourhood. */
export function generateOrder(random, origin, { maxOffsetMeters }) {
  const [pickupArea, ...otherAreas] = NEIGHBOURHOODS.toSorted(
    (left, right) => calculateDistanceMeters(origin, left) - calculateDistanceMeters(origin, right),
  );
  const dropArea = random.pickItem(otherAreas.slice(0, 2));
  const pickup = pickPointNear(random, origin, maxOffsetMeters);
  const dropOff = pickPointNear(random, dropArea, maxOffsetMeters);
  return {
    ...random.pickItem(SHOPS),
    externalId: randomUUID(),
    orderReference: String(random.pickInteger(1000, 9999)),
    merchantPhone: MERCHANT_PHONE,
    customerName: random.pickItem(CUSTOMER_NAMES),
    customerPhone: CUSTOMER_PHONE,
    pickupLat: pickup.lat,
    pickupLon: pickup.lon,
    pickupAddress: `${pickupArea.name}, ${random.pickItem(LANDMARKS)}`,
    dropLat: dropOff.lat,
    dropLon: dropOff.lon,
    dropAddress: `${dropArea.name}, ${random.pickItem(LANDMARKS)}`,
  };
}
