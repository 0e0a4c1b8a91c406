import { countDaysBetween, toConakryDate } from "./dates.js";
import { LICENCE_WARNING_DAYS } from "./limits.js";

export const LOCALES = ["fr", "en"];
export const DEFAULT_LOCALE = "fr";
export const COURIER_STATUSES = ["draft", "pending", "approved", "rejected", "suspended"];
export const VEHICLE_TYPES = ["motorbike", "car", "bicycle"];

/** Returns "valid", "expiring" or "expired". A licence is valid through `licenceExpiry`. */
export function getLicenceStatus(licenceExpiry, now) {
  const remainingDays = countDaysBetween(toConakryDate(now), licenceExpiry);
  if (remainingDays < 0) return "expired";
  return remainingDays <= LICENCE_WARNING_DAYS ? "expiring" : "valid";
}

/** Returns the error code that prevents `courier` from going online, or null. */
export function getOnlineRefusal(courier, now) {
  if (courier.status !== "approved") return "not_approved";
  if (getLicenceStatus(courier.licenceExpiry, now) === "expired") return "licence_expired";
  return null;
}

/** Returns the error code that prevents deleting an account, or null. */
export function getDeletionRefusal({ hasActiveDelivery, balanceGnf, hasOpenWithdrawal }) {
  if (hasActiveDelivery) return "delivery_active";
  if (balanceGnf > 0) return "balance_nonzero";
  if (hasOpenWithdrawal) return "open_withdrawal";
  return null;
}
