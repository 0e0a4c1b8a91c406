// An operation sends one write and returns the response, or null when it has nothing to act on. Its
// argument holds the model, the actors and the random parameters.
import { OFFER_TIMEOUT_MS, POSITION_TIMEOUT_MS, UNASSIGNED_TIMEOUT_MS } from "@kolikry/domain";
import { offsetPoint, TAOUYAH } from "@kolikry/server/test/support/places.js";
import fc from "fast-check";
import * as courierOperations from "./courier.js";
import * as merchantOperations from "./merchant.js";
import * as reviewerOperations from "./reviewer.js";

export const SEED = Number(process.env.SEED ?? 1);

const MAX_OFFSET_METERS = 800;

function createClockOperation(durationMs) {
  return async function advanceTime({ advanceClock }) {
    await advanceClock(durationMs);
    return null;
  };
}

export const OPERATIONS = {
  ...courierOperations,
  ...merchantOperations,
  ...reviewerOperations,
  expireOffers: createClockOperation(OFFER_TIMEOUT_MS),
  expirePositions: createClockOperation(POSITION_TIMEOUT_MS),
  expireDeliveries: createClockOperation(UNASSIGNED_TIMEOUT_MS),
};

// Operations that advance a delivery have the highest weights, so that sequences reach a settlement.
const WEIGHTS_PER_COURIER = {
  createDelivery: 60,
  goOnline: 70,
  goOffline: 10,
  reportPosition: 30,
  acceptOffer: 150,
  acceptOfferOfOtherCourier: 10,
  declineOffer: 25,
  sendNextStep: 300,
  sendRandomStep: 20,
  cancelAsCourier: 15,
  cancelAfterPickup: 50,
  cancelAsMerchant: 25,
  cancelOfferedDelivery: 10,
  cancelActiveDelivery: 15,
  markDelivered: 20,
  suspendCourier: 10,
  reinstateCourier: 60,
  requestWithdrawal: 70,
  openClosingWithdrawal: 25,
  claimWithdrawal: 70,
  reassignWithdrawal: 25,
  settleWithdrawal: 80,
  settleTwoWithdrawals: 25,
  deleteAccount: 20,
};
// These affect every courier at once, so their weights do not grow with the number of couriers.
const CLOCK_WEIGHTS = { expireOffers: 30, expirePositions: 6, expireDeliveries: 3 };

function listWeightedNames(weights, factor = 1) {
  return Object.entries(weights).map(([name, weight]) => ({
    arbitrary: fc.constant(name),
    weight: weight * factor,
  }));
}

const pointArbitrary = fc
  .record({ northMeters: fc.nat(MAX_OFFSET_METERS), eastMeters: fc.nat(MAX_OFFSET_METERS) })
  .map((offset) => offsetPoint(TAOUYAH, offset));

/** Generates arrays of `operationCount` operations on `courierCount` couriers. */
export function createBatchArbitrary({ courierCount, operationCount }) {
  const operationArbitrary = fc.record({
    name: fc.oneof(
      ...listWeightedNames(WEIGHTS_PER_COURIER, courierCount),
      ...listWeightedNames(CLOCK_WEIGHTS),
    ),
    courierIndex: fc.nat(courierCount - 1),
    reviewerIndex: fc.nat(1),
    point: pointArbitrary,
    step: fc.constantFrom("at_pickup", "picked_up", "delivered"),
    // The balance that a withdrawal leaves: nothing, less than the minimum, more, or an overdraft.
    remainderGnf: fc.constantFrom(0, 0, 1500, 10_000, -500),
    settlementState: fc.constantFrom("paid", "paid", "failed"),
  });
  const length = { minLength: operationCount, maxLength: operationCount };
  return fc.noBias(fc.array(operationArbitrary, length));
}
