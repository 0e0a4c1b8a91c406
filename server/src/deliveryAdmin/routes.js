import { DELIVERY_VIEWS, STORED_DELIVERY_FLAGS } from "@kolikry/domain";
import {
  allowNull,
  createEnumSchema,
  createObjectSchema,
  createPageQuerySchema,
  DATE_SCHEMA,
  ID_ROUTE_SCHEMA,
  UUID_SCHEMA,
} from "../platform/schemas.js";
import { SHORT_ID_SEARCH_SCHEMA } from "../platform/shortIds.js";
import { cancelDeliveryAsReviewer, markDeliveryDelivered, markFlagHandled } from "./actions.js";
import { getDeliveries, getDeliveryDetail } from "./service.js";

const LIST_SCHEMA = {
  querystring: createPageQuerySchema({
    view: { ...createEnumSchema(DELIVERY_VIEWS), default: "all" },
    search: SHORT_ID_SEARCH_SCHEMA,
    courierId: UUID_SCHEMA,
    from: DATE_SCHEMA,
    to: DATE_SCHEMA,
  }),
};
const CANCELLATION_SCHEMA = {
  ...ID_ROUTE_SCHEMA,
  body: createObjectSchema({ expectedCourierId: allowNull(UUID_SCHEMA) }),
};
const FLAG_SCHEMA = {
  ...ID_ROUTE_SCHEMA,
  body: createObjectSchema({ flag: createEnumSchema(STORED_DELIVERY_FLAGS) }),
};

export function registerDeliveryAdminRoutes(server, dependencies) {
  server.get("/admin/deliveries", { schema: LIST_SCHEMA }, ({ query }) =>
    getDeliveries(dependencies, query),
  );

  server.get("/admin/deliveries/:id", { schema: ID_ROUTE_SCHEMA }, ({ params }) =>
    getDeliveryDetail(dependencies, params.id),
  );

  server.post(
    "/admin/deliveries/:id/cancel",
    { schema: CANCELLATION_SCHEMA },
    ({ reviewer, params, body }) =>
      cancelDeliveryAsReviewer(dependencies, reviewer.id, params.id, body),
  );

  server.post(
    "/admin/deliveries/:id/deliver",
    { schema: ID_ROUTE_SCHEMA },
    ({ reviewer, params }) => markDeliveryDelivered(dependencies, reviewer.id, params.id),
  );

  server.post(
    "/admin/deliveries/:id/handled-flags",
    { schema: FLAG_SCHEMA },
    ({ reviewer, params, body }) => markFlagHandled(dependencies, reviewer.id, params.id, body),
  );
}
