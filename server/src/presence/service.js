import { getOnlineRefusal, POSITION_TIMEOUT_MS } from "@kolikry/domain";
import { authenticateCourier } from "../auth/sessions.js";
import { findSignedInCourier, lockSignedInCourier } from "../couriers/access.js";
import { lockCourier } from "../couriers/queries.js";
import { getCourier } from "../couriers/service.js";
import { ApiError } from "../platform/errors.js";
import { hashToken } from "../platform/tokens.js";
import { listCouriersToSetOffline, updatePositionByToken } from "./queries.js";
import { endShift, forceOffline, restoreOnline, setOnline } from "./transitions.js";

// Limits the duration of one run, and so of a shutdown, when every position times out at once.
const OFFLINE_BATCH_SIZE = 1000;

export async function changeOnlineState(dependencies, courierId, { isOnline, ...point }) {
  await dependencies.database.runTransaction(async (transaction) => {
    const courier = await lockSignedInCourier(transaction, courierId);
    if (!isOnline) return endShift(dependencies, transaction, courier);
    const refusal = getOnlineRefusal(courier, dependencies.clock.now());
    if (refusal) {
      const message = `Cannot go online with status ${courier.status} and licenceExpiry ${courier.licenceExpiry}`;
      throw new ApiError(refusal, message);
    }
    await setOnline(dependencies, transaction, courier, point);
  });
  return getCourier(dependencies, courierId);
}

export async function reportPosition(dependencies, token, point) {
  const { database, clock } = dependencies;
  const position = { ...point, tokenHash: hashToken(token), now: clock.now() };
  const presence = await updatePositionByToken(database, position);
  if (presence?.isOnline) return presence;

  const courierId = await authenticateCourier(dependencies, token);
  const { isOnline } = await database.runTransaction(async (transaction) => {
    const courier = await lockSignedInCourier(transaction, courierId);
    if (!courier.activeDeliveryId) return courier;
    await restoreOnline(dependencies, transaction, courier, point);
    return findSignedInCourier(transaction, courierId);
  });
  return { isOnline, offerId: null };
}

function getForcedOfflineReason(courier, now) {
  if (!courier?.isOnline) return null;
  if (getOnlineRefusal(courier, now) === "licence_expired") return "licence_expired";
  return now - courier.lastSeenAt >= POSITION_TIMEOUT_MS ? "position_timeout" : null;
}

/** Sets offline the couriers whose position timed out or whose licence expired. */
export async function expirePresences(dependencies) {
  const { database, clock } = dependencies;
  const batch = { now: clock.now(), limit: OFFLINE_BATCH_SIZE };
  for (const { courierId } of await listCouriersToSetOffline(database, batch)) {
    await database.runTransaction(async (transaction) => {
      const courier = await lockCourier(transaction, courierId);
      const offlineReason = getForcedOfflineReason(courier, clock.now());
      if (offlineReason) await forceOffline(dependencies, transaction, courier, offlineReason);
    });
  }
}
