import { DELIVERY_STATES, DELIVERY_STEPS, PROBLEM_REASONS, VEHICLE_TYPES } from "@kolikry/domain";
import {
  allowNull,
  createEnumSchema,
  createObjectSchema,
  UUID_SCHEMA,
} from "../platform/schemas.js";
import { DELIVERY_REQUEST_SCHEMA } from "./deliveryRequest.js";

const TEXT_SCHEMA = { type: "string" };
const TIMESTAMP_SCHEMA = { type: "string", format: "date-time" };

const STATE_PROPERTIES = {
  id: UUID_SCHEMA,
  externalId: TEXT_SCHEMA,
  state: createEnumSchema(DELIVERY_STATES),
  cancelReason: allowNull(
    createEnumSchema([
      ...PROBLEM_REASONS,
      "merchant_cancelled",
      "reviewer_cancelled",
      "no_courier",
      null,
    ]),
  ),
  cancelledBy: allowNull(createEnumSchema(["courier", "reviewer", "merchant", "system", null])),
};

const COURIER_SCHEMA = createObjectSchema({
  fullName: TEXT_SCHEMA,
  vehicleType: createEnumSchema(VEHICLE_TYPES),
  plate: allowNull(TEXT_SCHEMA),
});

const DELIVERY_SCHEMA = createObjectSchema({
  ...STATE_PROPERTIES,
  ...DELIVERY_REQUEST_SCHEMA.properties,
  tripMeters: { type: "integer", description: "Road distance from the pickup to the drop-off" },
  tripSeconds: { type: "integer", description: "Estimated duration of that trip by motorbike" },
  tripPolyline: { type: "string", description: "That trip as an encoded polyline of precision 5" },
  earningGnf: { type: "integer", description: "The courier's earning in Guinean francs" },
  courierId: allowNull(UUID_SCHEMA),
  courier: allowNull({ ...COURIER_SCHEMA, description: "Null unless the delivery is active" }),
  createdAt: TIMESTAMP_SCHEMA,
  acceptedAt: allowNull(TIMESTAMP_SCHEMA),
  arrivedAt: allowNull(TIMESTAMP_SCHEMA),
  pickedUpAt: allowNull(TIMESTAMP_SCHEMA),
  deliveredAt: allowNull(TIMESTAMP_SCHEMA),
  endedAt: allowNull(TIMESTAMP_SCHEMA),
});

const REFUSAL_SCHEMA = createObjectSchema(
  { code: TEXT_SCHEMA, message: TEXT_SCHEMA },
  { fields: { type: "object", additionalProperties: TEXT_SCHEMA } },
);

const WEBHOOK_EVENT_SCHEMA = createObjectSchema({
  type: createEnumSchema(["accepted", ...DELIVERY_STEPS].map((state) => `delivery.${state}`)),
  timestamp: TIMESTAMP_SCHEMA,
  data: createObjectSchema(STATE_PROPERTIES),
});

/** Routes refer to these by `$id`, which also names them in the OpenAPI document. */
export const SHARED_SCHEMAS = [
  { $id: "Delivery", ...DELIVERY_SCHEMA },
  { $id: "Refusal", ...REFUSAL_SCHEMA },
  { $id: "WebhookEvent", ...WEBHOOK_EVENT_SCHEMA },
];

/** Returns a route's responses: a delivery, the general refusals, and those of `codesByStatus`. */
export function createDeliveryResponses(codesByStatus) {
  const generalCodes = {
    400: "validation_failed",
    401: "unauthorized",
    503: "service_unavailable",
  };
  const refusals = Object.entries({ ...generalCodes, ...codesByStatus }).map(([status, code]) => [
    status,
    { description: `Refused with the code \`${code}\``, $ref: "Refusal#" },
  ]);
  return {
    200: { description: "The delivery", $ref: "Delivery#" },
    ...Object.fromEntries(refusals),
  };
}
