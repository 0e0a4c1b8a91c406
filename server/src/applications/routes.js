import { DOCUMENT_KINDS, MOMO_OPERATORS } from "@kolikry/domain";
import { REASON_SCHEMA } from "../platform/freeText.js";
import {
  allowNull,
  createEnumSchema,
  createObjectSchema,
  createPageQuerySchema,
  ID_PARAMS_SCHEMA,
  PHONE_INPUT_SCHEMA,
} from "../platform/schemas.js";
import { getApplications, reviewApplication } from "./service.js";

const REFUSED_DOCUMENTS_SCHEMA = {
  type: "array",
  items: createObjectSchema(
    { kind: createEnumSchema(DOCUMENT_KINDS) },
    { note: allowNull(REASON_SCHEMA) },
  ),
  maxItems: DOCUMENT_KINDS.length,
  default: [],
};

const REVIEW_SCHEMA = {
  ...createObjectSchema(
    { verdict: createEnumSchema(["approved", "rejected"]), submittedAt: { type: "string" } },
    {
      reason: REASON_SCHEMA,
      refusedDocuments: REFUSED_DOCUMENTS_SCHEMA,
      momoOperator: createEnumSchema(MOMO_OPERATORS),
      momoNumber: PHONE_INPUT_SCHEMA,
    },
  ),
  if: { properties: { verdict: { const: "approved" } }, required: ["verdict"] },
  then: { properties: { refusedDocuments: { type: "array", maxItems: 0 } } },
};

export function registerApplicationRoutes(server, dependencies) {
  server.get(
    "/admin/applications",
    { schema: { querystring: createPageQuerySchema() } },
    ({ query }) => getApplications(dependencies, query),
  );

  server.post(
    "/admin/couriers/:id/review",
    { schema: { params: ID_PARAMS_SCHEMA, body: REVIEW_SCHEMA } },
    ({ reviewer, params, body }) => reviewApplication(dependencies, reviewer.id, params.id, body),
  );
}
