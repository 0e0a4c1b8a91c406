// Each action returns the courier's profile as it is after the commit.
import {
  COURIER_STATUSES,
  isPlateRequired,
  parseApplicationFields,
  validateApplication,
  VERIFIED_STATUSES,
} from "@kolikry/domain";
import { eraseCodesOfPhone } from "../auth/queries.js";
import { requirePhoneNumber } from "../auth/service.js";
import { endSession } from "../auth/sessions.js";
import { updateCourier } from "../couriers/queries.js";
import { isUniqueViolation } from "../platform/database.js";
import { ApiError, assertNoFieldErrors } from "../platform/errors.js";
import { requireReason } from "../platform/freeText.js";
import { forceOffline } from "../presence/transitions.js";
import { lockCourierInStatus, recordCourierChange } from "./access.js";
import { getCourierProfile } from "./service.js";

export async function suspendCourier(dependencies, reviewerId, courierId, { reason }) {
  const suspensionReason = requireReason(reason);
  await dependencies.database.runTransaction(async (transaction) => {
    const courier = await lockCourierInStatus(transaction, courierId, ["approved"]);
    await updateCourier(transaction, courierId, { status: "suspended", suspensionReason });
    await forceOffline(dependencies, transaction, courier, "suspended");
    const change = { reviewerId, action: "courier_suspended", courierId };
    await recordCourierChange(dependencies, transaction, change);
  });
  return getCourierProfile(dependencies, courierId);
}

export async function reinstateCourier(dependencies, reviewerId, courierId) {
  await dependencies.database.runTransaction(async (transaction) => {
    await lockCourierInStatus(transaction, courierId, ["suspended"]);
    const values = { status: "approved", suspensionReason: null, offlineReason: null };
    await updateCourier(transaction, courierId, values);
    const change = { reviewerId, action: "courier_reinstated", courierId };
    await recordCourierChange(dependencies, transaction, change);
  });
  return getCourierProfile(dependencies, courierId);
}

function parseLicenceAndVehicle(courier, input, now) {
  const application = { ...courier, ...input };
  const errors = validateApplication(application, now);
  // A licence that has already expired does not prevent a change of vehicle.
  if (application.licenceExpiry === courier.licenceExpiry) delete errors.licenceExpiry;
  assertNoFieldErrors(errors);
  const { values } = parseApplicationFields(application);
  return { ...values, plate: isPlateRequired(values.vehicleType) ? values.plate : null };
}

export async function updateLicenceAndVehicle(dependencies, reviewerId, courierId, input) {
  const { database, clock } = dependencies;
  await database.runTransaction(async (transaction) => {
    const courier = await lockCourierInStatus(transaction, courierId, VERIFIED_STATUSES);
    const values = parseLicenceAndVehicle(courier, input, clock.now());
    await updateCourier(transaction, courierId, values);
    const change = { reviewerId, action: "courier_updated", courierId };
    await recordCourierChange(dependencies, transaction, change);
  });
  return getCourierProfile(dependencies, courierId);
}

async function assignPhone(transaction, courierId, phone) {
  try {
    await updateCourier(transaction, courierId, { phone });
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    throw new ApiError("phone_taken", "phone belongs to another courier");
  }
}

/** Moves the account to a new sign-in number, and signs out the phone that may have been lost. */
export async function changeCourierPhone(dependencies, reviewerId, courierId, input) {
  const phone = requirePhoneNumber(input.phone);
  await dependencies.database.runTransaction(async (transaction) => {
    const courier = await lockCourierInStatus(transaction, courierId, COURIER_STATUSES);
    if (courier.phone === phone) return; // A retry after a lost response.
    await assignPhone(transaction, courierId, phone);
    await eraseCodesOfPhone(transaction, courier.phone);
    await endSession(transaction, courierId);
    if (courier.isOnline) await forceOffline(dependencies, transaction, courier, null);
    const change = { reviewerId, action: "courier_phone_changed", courierId };
    await recordCourierChange(dependencies, transaction, change);
  });
  return getCourierProfile(dependencies, courierId);
}
