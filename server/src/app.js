import {
  registerSignInRoutes,
  registerSignOutRoute,
  requireCourierSession,
} from "./auth/routes.js";
import { registerBackoffice } from "./backofficeApi.js";
import { registerCourierRoutes } from "./couriers/routes.js";
import { registerDeliveryRoutes } from "./deliveries/routes.js";
import { createDispatcher } from "./dispatch/dispatcher.js";
import { registerDocumentRoutes } from "./documents/routes.js";
import { registerEventRoute } from "./events/routes.js";
import { serveMetrics } from "./health/metrics.js";
import { registerHealthRoute } from "./health/routes.js";
import { registerMerchantApi } from "./intake/routes.js";
import { registerOfferRoutes } from "./offers/routes.js";
import { createHttpServer } from "./platform/httpServer.js";
import { registerOnlineRoute, registerPositionRoute } from "./presence/routes.js";
import { registerWalletRoutes } from "./wallet/routes.js";
import { registerWithdrawalRoutes } from "./withdrawals/routes.js";

function registerCourierApi(scope, dependencies) {
  requireCourierSession(scope, dependencies);
  registerSignOutRoute(scope, dependencies);
  registerCourierRoutes(scope, dependencies);
  registerDocumentRoutes(scope, dependencies);
  registerOnlineRoute(scope, dependencies);
  registerOfferRoutes(scope, dependencies);
  registerDeliveryRoutes(scope, dependencies);
  registerWalletRoutes(scope, dependencies);
  registerWithdrawalRoutes(scope, dependencies);
}

/**
 * Builds the HTTP server on `adapters`:
 * {config, database, routingEngine, smsGateway, mailer, webhookClient, clock}.
 * `server.dependencies` adds `logger` and `dispatcher`, and is the first argument of every service.
 */
export function buildServer(adapters) {
  const server = createHttpServer(adapters.config);
  const dispatcher = createDispatcher({ ...adapters, logger: server.log });
  const dependencies = { ...adapters, logger: server.log, dispatcher };
  server.decorate("dependencies", dependencies);
  server.addHook("onClose", () => dispatcher.waitUntilIdle());

  server.register(async (api) => {
    if (adapters.config.metricsPort) await serveMetrics(api, dependencies);
    await registerEventRoute(api, dependencies);
    registerHealthRoute(api, dependencies);
    registerSignInRoutes(api, dependencies);
    registerPositionRoute(api, dependencies);
    // Each scope has its own authentication hook.
    api.register(async (scope) => registerCourierApi(scope, dependencies));
    api.register((scope) => registerMerchantApi(scope, dependencies));
    api.register((scope) => registerBackoffice(scope, dependencies));
  });
  return server;
}
