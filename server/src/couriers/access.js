import { ApiError } from "../platform/errors.js";
import { findCourier, lockCourier } from "./queries.js";

// A courier can be deleted between the authentication of a request and its handler.
function requireCourier(courier, courierId) {
  if (!courier) throw new ApiError("unauthorized", `Courier ${courierId} was deleted`);
  return courier;
}

export async function findSignedInCourier(client, courierId) {
  return requireCourier(await findCourier(client, courierId), courierId);
}

export async function lockSignedInCourier(transaction, courierId) {
  return requireCourier(await lockCourier(transaction, courierId), courierId);
}
