import { registerApplicationRoutes } from "./applications/routes.js";
import { registerCourierAdminRoutes } from "./courierAdmin/routes.js";
import { registerDashboardRoutes } from "./dashboard/routes.js";
import { registerDeliveryAdminRoutes } from "./deliveryAdmin/routes.js";
import { registerPayoutRoutes } from "./payouts/routes.js";

/** Registers the routes of a reviewer's daily work on `scope`, which sets `request.reviewer`. */
export function registerOperationsApi(scope, dependencies) {
  registerDashboardRoutes(scope, dependencies);
  registerApplicationRoutes(scope, dependencies);
  registerPayoutRoutes(scope, dependencies);
  registerCourierAdminRoutes(scope, dependencies);
  registerDeliveryAdminRoutes(scope, dependencies);
}
