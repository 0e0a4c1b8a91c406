import path from "node:path";
import cookie from "@fastify/cookie";
import helmet from "@fastify/helmet";
import staticFiles from "@fastify/static";
import { registerAuditRoute } from "./audit/routes.js";
import { createObjectSchema } from "./platform/schemas.js";
import { registerMerchantRoutes, registerWebhookRoutes } from "./merchants/routes.js";
import { registerOperationsApi } from "./operationsApi.js";
import { refuseCrossOriginWrites, requireReviewerSession } from "./reviewers/access.js";
import { BACKOFFICE_PATH } from "./reviewers/backofficeUrl.js";
import {
  registerReviewerSessionRoutes,
  registerReviewerSignInRoutes,
  registerTeamRoutes,
} from "./reviewers/routes.js";

const BUILD_DIRECTORY = path.join(import.meta.dirname, "../../backoffice/dist");

// Every resource is same-origin, so upgrade-insecure-requests would only break plain HTTP on loopback.
const HELMET_OPTIONS = {
  contentSecurityPolicy: {
    directives: {
      fontSrc: ["'self'"],
      imgSrc: ["'self'", "data:", "blob:"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      upgradeInsecureRequests: null,
    },
  },
};

const ASSET_SCHEMA = {
  params: createObjectSchema({ fileName: { type: "string", pattern: "^\\w[\\w.-]*$" } }),
};
// Asset names hold a content hash.
const ASSET_CACHE_OPTIONS = { immutable: true, maxAge: "1y" };

function serveWebApp(scope) {
  // Registered without a root, which it would expect to exist before the first build.
  scope.register(staticFiles, { serve: false });

  scope.get(`${BACKOFFICE_PATH}/assets/:fileName`, { schema: ASSET_SCHEMA }, (request, reply) =>
    reply.sendFile(`assets/${request.params.fileName}`, BUILD_DIRECTORY, ASSET_CACHE_OPTIONS),
  );
  // The browser's router resolves every other path.
  scope.get(`${BACKOFFICE_PATH}/*`, (request, reply) =>
    reply.sendFile("index.html", BUILD_DIRECTORY),
  );
  scope.get(BACKOFFICE_PATH, (request, reply) => reply.redirect(`${BACKOFFICE_PATH}/`));
}

function registerReviewerApi(scope, dependencies) {
  requireReviewerSession(scope, dependencies);
  registerReviewerSessionRoutes(scope, dependencies);
  registerTeamRoutes(scope, dependencies);
  registerMerchantRoutes(scope, dependencies);
  registerWebhookRoutes(scope, dependencies);
  registerAuditRoute(scope, dependencies);
  registerOperationsApi(scope, dependencies);
}

async function registerAdminApi(api, dependencies) {
  await api.register(cookie);
  api.addHook("onRequest", async (request, reply) => {
    reply.header("Cache-Control", "no-store");
  });
  refuseCrossOriginWrites(api, dependencies);
  registerReviewerSignInRoutes(api, dependencies);
  api.register(async (scope) => registerReviewerApi(scope, dependencies));
}

/** Registers the web app at /backoffice/ and its API at /admin/. */
export async function registerBackoffice(server, dependencies) {
  await server.register(helmet, HELMET_OPTIONS);
  server.register(async (scope) => serveWebApp(scope));
  server.register((scope) => registerAdminApi(scope, dependencies));
}
