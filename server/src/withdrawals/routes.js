import { MAX_REFERENCE_LENGTH, MOMO_OPERATORS } from "@kolikry/domain";
import {
  createEnumSchema,
  createObjectSchema,
  createPageQuerySchema,
  createTextSchema,
  ID_PARAMS_SCHEMA,
  PHONE_INPUT_SCHEMA,
} from "../platform/schemas.js";
import { getWithdrawal, getWithdrawals, requestWithdrawal } from "./service.js";

const IDEMPOTENCY_KEY_SCHEMA = { ...createTextSchema(MAX_REFERENCE_LENGTH), minLength: 1 };

const REQUEST_SCHEMA = {
  headers: { type: "object", properties: { "idempotency-key": IDEMPOTENCY_KEY_SCHEMA } },
  body: createObjectSchema({
    amountGnf: { type: "integer", maximum: Number.MAX_SAFE_INTEGER },
    operator: createEnumSchema(MOMO_OPERATORS),
    number: PHONE_INPUT_SCHEMA,
  }),
};
const LIST_QUERY_SCHEMA = createPageQuerySchema({ idempotencyKey: IDEMPOTENCY_KEY_SCHEMA });

export function registerWithdrawalRoutes(server, dependencies) {
  server.post("/withdrawals", { schema: REQUEST_SCHEMA }, (request) => {
    const idempotencyKey = request.headers["idempotency-key"] ?? null;
    return requestWithdrawal(dependencies, request.courierId, { ...request.body, idempotencyKey });
  });

  server.get("/withdrawals", { schema: { querystring: LIST_QUERY_SCHEMA } }, (request) =>
    getWithdrawals(dependencies, request.courierId, request.query),
  );

  server.get("/withdrawals/:id", { schema: { params: ID_PARAMS_SCHEMA } }, (request) =>
    getWithdrawal(dependencies, request.courierId, request.params.id),
  );
}
