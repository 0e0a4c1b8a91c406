import { authenticateMerchant } from "../merchants/apiKeys.js";
import { ID_PARAMS_SCHEMA } from "../platform/schemas.js";
import { getBearerToken } from "../platform/tokens.js";
import { DELIVERY_REQUEST_SCHEMA } from "./deliveryRequest.js";
import { cancelMerchantDelivery, createMerchantDelivery, getMerchantDelivery } from "./service.js";

export function registerIntakeRoutes(server, dependencies) {
  const options = { schema: { params: ID_PARAMS_SCHEMA } };

  server.decorateRequest("merchantId", null);
  server.addHook("onRequest", async (request) => {
    request.merchantId = await authenticateMerchant(dependencies, getBearerToken(request));
  });

  server.post("/merchant/deliveries", { schema: { body: DELIVERY_REQUEST_SCHEMA } }, (request) =>
    createMerchantDelivery(dependencies, request.merchantId, request.body),
  );

  server.get("/merchant/deliveries/:id", options, (request) =>
    getMerchantDelivery(dependencies, request.merchantId, request.params.id),
  );

  server.post("/merchant/deliveries/:id/cancel", options, (request) =>
    cancelMerchantDelivery(dependencies, request.merchantId, request.params.id),
  );
}
