import { DELIVERY_STEPS, PROBLEM_REASONS } from "@kolikry/domain";
import {
  createEnumSchema,
  createObjectSchema,
  createPageQuerySchema,
  DATE_SCHEMA,
  ID_PARAMS_SCHEMA,
  POINT_PROPERTIES,
} from "../platform/schemas.js";
import { getActiveDelivery, getDelivery, getHistory } from "./service.js";
import { recordStep } from "./steps.js";

const HISTORY_QUERY_SCHEMA = createPageQuerySchema({ from: DATE_SCHEMA, to: DATE_SCHEMA });

const STEP_SCHEMA = {
  ...createObjectSchema(
    { step: createEnumSchema(DELIVERY_STEPS) },
    { reason: createEnumSchema(PROBLEM_REASONS), ...POINT_PROPERTIES },
  ),
  dependencies: { lat: ["lon"], lon: ["lat"] },
  if: { properties: { step: { const: "cancelled" } }, required: ["step"] },
  then: { required: ["reason"] },
};

export function registerDeliveryRoutes(server, dependencies) {
  server.get("/deliveries", { schema: { querystring: HISTORY_QUERY_SCHEMA } }, (request) =>
    getHistory(dependencies, request.courierId, request.query),
  );

  server.get("/deliveries/active", async (request) => ({
    delivery: await getActiveDelivery(dependencies, request.courierId),
  }));

  server.get("/deliveries/:id", { schema: { params: ID_PARAMS_SCHEMA } }, (request) =>
    getDelivery(dependencies, request.courierId, request.params.id),
  );

  server.post(
    "/deliveries/:id/step",
    { schema: { params: ID_PARAMS_SCHEMA, body: STEP_SCHEMA } },
    (request) => recordStep(dependencies, request.courierId, request.params.id, request.body),
  );
}
