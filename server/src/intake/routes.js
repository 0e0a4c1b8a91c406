import { authenticateMerchant } from "../merchants/apiKeys.js";
import { ID_PARAMS_SCHEMA } from "../platform/schemas.js";
import { getBearerToken } from "../platform/tokens.js";
import { DELIVERY_REQUEST_SCHEMA } from "./deliveryRequest.js";
import { serveOpenApiDocument } from "./openApi.js";
import { createDeliveryResponses } from "./responseSchemas.js";
import { cancelMerchantDelivery, createMerchantDelivery, getMerchantDelivery } from "./service.js";

const CREATION_SCHEMA = {
  operationId: "createDelivery",
  summary: "Post a delivery",
  description: "Repeating a request with the same externalId returns the same delivery.",
  body: DELIVERY_REQUEST_SCHEMA,
  response: createDeliveryResponses({
    409: "external_id_conflict",
    413: "payload_too_large",
    422: "unroutable",
  }),
};
const LOOKUP_SCHEMA = {
  operationId: "getDelivery",
  summary: "Read a delivery",
  params: ID_PARAMS_SCHEMA,
  response: createDeliveryResponses({ 404: "not_found" }),
};
const CANCELLATION_SCHEMA = {
  operationId: "cancelDelivery",
  summary: "Cancel a delivery",
  description: "Once a courier has accepted, the request is refused and flags the delivery.",
  params: ID_PARAMS_SCHEMA,
  response: createDeliveryResponses({ 404: "not_found", 409: "delivery_accepted" }),
};

function registerIntakeRoutes(server, dependencies) {
  server.decorateRequest("merchantId", null);
  server.addHook("onRequest", async (request) => {
    request.merchantId = await authenticateMerchant(dependencies, getBearerToken(request));
  });

  server.post("/merchant/deliveries", { schema: CREATION_SCHEMA }, (request) =>
    createMerchantDelivery(dependencies, request.merchantId, request.body),
  );

  server.get("/merchant/deliveries/:id", { schema: LOOKUP_SCHEMA }, (request) =>
    getMerchantDelivery(dependencies, request.merchantId, request.params.id),
  );

  server.post("/merchant/deliveries/:id/cancel", { schema: CANCELLATION_SCHEMA }, (request) =>
    cancelMerchantDelivery(dependencies, request.merchantId, request.params.id),
  );
}

/** The OpenAPI document is public, so the routes that need a key get a scope of their own. */
export async function registerMerchantApi(server, dependencies) {
  await serveOpenApiDocument(server, dependencies);
  server.register(async (scope) => registerIntakeRoutes(scope, dependencies));
}
