import { ROUTES } from "../constants/routes.js";

const MAIN_ROUTES = [
  ROUTES.tabs,
  ROUTES.withdraw,
  ROUTES.withdrawalDetail,
  ROUTES.deliveryDetail,
  ROUTES.personalData,
  ROUTES.documents,
  ROUTES.mobileMoney,
];

/**
 * Returns the routes that a courier can reach. The navigator closes any open route that is not
 * in the list, and opens the first one when none remains.
 */
export function getCourierRoutes({ status, hasOutcome, hasActiveDelivery }) {
  if (hasOutcome) return [ROUTES.completion];
  if (hasActiveDelivery) return [ROUTES.activeDelivery];
  if (status === "draft") return [ROUTES.application, ROUTES.account];
  if (status === "approved") return [...MAIN_ROUTES, ROUTES.applicationStatus];
  if (status === "rejected") return [ROUTES.applicationStatus, ROUTES.application, ...MAIN_ROUTES];
  return [ROUTES.applicationStatus, ...MAIN_ROUTES];
}
