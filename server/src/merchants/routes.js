import { MAX_NAME_LENGTH, MAX_WEBHOOK_URL_LENGTH } from "@kolikry/domain";
import {
  createObjectSchema,
  createPageQuerySchema,
  createTextSchema,
  ID_PARAMS_SCHEMA,
  UUID_SCHEMA,
} from "../platform/schemas.js";
import { createAdministratorOptions } from "../reviewers/access.js";
import {
  getFailedWebhooks,
  removeWebhook,
  retryFailedWebhooks,
  rotateWebhookSecret,
  setWebhookUrl,
} from "../webhooks/settings.js";
import {
  createApiKey,
  createMerchant,
  getApiKeys,
  getMerchant,
  getMerchants,
  revokeApiKey,
} from "./service.js";

const LIST_OPTIONS = createAdministratorOptions({ querystring: createPageQuerySchema() });
const CREATION_OPTIONS = createAdministratorOptions({
  body: createObjectSchema({ name: createTextSchema(MAX_NAME_LENGTH) }),
});
const MERCHANT_OPTIONS = createAdministratorOptions({ params: ID_PARAMS_SCHEMA });
const NESTED_LIST_OPTIONS = createAdministratorOptions({
  params: ID_PARAMS_SCHEMA,
  querystring: createPageQuerySchema(),
});
const API_KEY_OPTIONS = createAdministratorOptions({
  params: createObjectSchema({ id: UUID_SCHEMA, keyId: UUID_SCHEMA }),
});
const WEBHOOK_URL_OPTIONS = createAdministratorOptions({
  params: ID_PARAMS_SCHEMA,
  body: createObjectSchema({ url: createTextSchema(MAX_WEBHOOK_URL_LENGTH) }),
});

function describeChange(request) {
  return { reviewerId: request.reviewer.id, merchantId: request.params.id };
}

export function registerMerchantRoutes(server, dependencies) {
  server.get("/admin/merchants", LIST_OPTIONS, (request) =>
    getMerchants(dependencies, request.query),
  );

  server.post("/admin/merchants", CREATION_OPTIONS, (request) =>
    createMerchant(dependencies, request.reviewer.id, request.body),
  );

  server.get("/admin/merchants/:id", MERCHANT_OPTIONS, (request) =>
    getMerchant(dependencies, request.params.id),
  );

  server.get("/admin/merchants/:id/api-keys", NESTED_LIST_OPTIONS, (request) =>
    getApiKeys(dependencies, request.params.id, request.query),
  );

  server.post("/admin/merchants/:id/api-keys", MERCHANT_OPTIONS, (request) =>
    createApiKey(dependencies, describeChange(request)),
  );

  server.delete("/admin/merchants/:id/api-keys/:keyId", API_KEY_OPTIONS, async (request, reply) => {
    await revokeApiKey(dependencies, describeChange(request), request.params.keyId);
    return reply.code(204).send();
  });
}

export function registerWebhookRoutes(server, dependencies) {
  server.put("/admin/merchants/:id/webhook", WEBHOOK_URL_OPTIONS, (request) =>
    setWebhookUrl(dependencies, describeChange(request), request.body.url),
  );

  server.delete("/admin/merchants/:id/webhook", MERCHANT_OPTIONS, async (request, reply) => {
    await removeWebhook(dependencies, describeChange(request));
    return reply.code(204).send();
  });

  server.post("/admin/merchants/:id/webhook/secret", MERCHANT_OPTIONS, (request) =>
    rotateWebhookSecret(dependencies, describeChange(request)),
  );

  server.get("/admin/merchants/:id/webhook/failures", NESTED_LIST_OPTIONS, (request) =>
    getFailedWebhooks(dependencies, request.params.id, request.query),
  );

  server.post("/admin/merchants/:id/webhook/retry", MERCHANT_OPTIONS, (request) =>
    retryFailedWebhooks(dependencies, describeChange(request)),
  );
}
