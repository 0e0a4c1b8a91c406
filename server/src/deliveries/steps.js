import {
  calculateDistanceMeters,
  canApplyStep,
  isStepApplied,
  MAX_DROP_OFF_DISTANCE_METERS,
} from "@kolikry/domain";
import { lockSignedInCourier } from "../couriers/access.js";
import { ApiError, createNotFoundError } from "../platform/errors.js";
import { forceOffline, restoreOnline } from "../presence/transitions.js";
import { getDropPoint } from "./points.js";
import { addDeliveryFlag, lockDelivery } from "./queries.js";
import { serializeCourierDelivery } from "./serializers.js";
import { cancelDelivery, changeDeliveryState, completeDelivery } from "./transitions.js";

function assertStepIsApplicable({ id, state, cancelledBy }, step) {
  if (state === "cancelled") {
    throw new ApiError("delivery_cancelled", `Delivery ${id} was cancelled by ${cancelledBy}`);
  }
  if (!canApplyStep(state, step)) {
    throw new ApiError("invalid_step", `step ${step} cannot follow state ${state}`);
  }
}

async function applyStep(dependencies, transaction, delivery, { step, reason, point }) {
  if (step === "cancelled") {
    const cancellation = { cancelledBy: "courier", cancelReason: reason };
    return cancelDelivery(dependencies, transaction, delivery, cancellation);
  }
  if (step === "delivered") {
    if (calculateDistanceMeters(point, getDropPoint(delivery)) > MAX_DROP_OFF_DISTANCE_METERS) {
      await addDeliveryFlag(transaction, delivery.id, "far_from_drop_off");
    }
    return completeDelivery(dependencies, transaction, delivery);
  }
  return changeDeliveryState(dependencies, transaction, delivery.id, { state: step });
}

export function recordStep(dependencies, courierId, deliveryId, { step, reason, lat, lon }) {
  return dependencies.database.runTransaction(async (transaction) => {
    const courier = await lockSignedInCourier(transaction, courierId);
    const delivery = await lockDelivery(transaction, deliveryId);
    if (delivery?.courierId !== courierId) throw createNotFoundError("Delivery", deliveryId);
    if (isStepApplied(delivery, step)) return serializeCourierDelivery(delivery);
    assertStepIsApplicable(delivery, step);

    const point = { lat: lat ?? courier.lastLat, lon: lon ?? courier.lastLon };
    if (step === "cancelled" && delivery.state === "picked_up") {
      // The courier has a parcel to return, and gets no offer until they go online again.
      await forceOffline(dependencies, transaction, courier, "problem_after_pickup");
      await addDeliveryFlag(transaction, deliveryId, "problem_after_pickup");
    } else {
      await restoreOnline(dependencies, transaction, courier, point);
    }
    const report = { step, reason, point };
    return serializeCourierDelivery(await applyStep(dependencies, transaction, delivery, report));
  });
}
