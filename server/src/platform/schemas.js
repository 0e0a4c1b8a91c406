import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from "@kolikry/domain";

const MAX_CURSOR_LENGTH = 100;
const MAX_PHONE_INPUT_LENGTH = 50;

// PostgreSQL can store neither NUL nor an unpaired surrogate.
export const STORABLE_TEXT_PATTERN = "^[^\\u0000\\ud800-\\udfff]*$";

export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export function createTextSchema(maxLength) {
  return { type: "string", maxLength, pattern: STORABLE_TEXT_PATTERN };
}

export function createEnumSchema(values) {
  return { type: "string", enum: values };
}

export function allowNull(schema) {
  return { ...schema, nullable: true };
}

/** Returns an object schema. Validation removes the properties that it does not list. */
export function createObjectSchema(requiredProperties, optionalProperties = {}) {
  return {
    type: "object",
    required: Object.keys(requiredProperties),
    properties: { ...requiredProperties, ...optionalProperties },
    additionalProperties: false,
  };
}

/** Returns the query-string schema of a paged list with optional `filters`. */
export function createPageQuerySchema(filters = {}) {
  const limit = { type: "integer", minimum: 1, maximum: MAX_PAGE_SIZE, default: DEFAULT_PAGE_SIZE };
  return createObjectSchema({}, { ...filters, limit, cursor: createTextSchema(MAX_CURSOR_LENGTH) });
}

export const UUID_SCHEMA = { type: "string", format: "uuid" };
export const DATE_SCHEMA = { type: "string", format: "date" };
export const LATITUDE_SCHEMA = { type: "number", minimum: -90, maximum: 90 };
export const LONGITUDE_SCHEMA = { type: "number", minimum: -180, maximum: 180 };
export const PHONE_INPUT_SCHEMA = createTextSchema(MAX_PHONE_INPUT_LENGTH);
export const POINT_PROPERTIES = { lat: LATITUDE_SCHEMA, lon: LONGITUDE_SCHEMA };
export const ID_PARAMS_SCHEMA = createObjectSchema({ id: UUID_SCHEMA });
export const ID_ROUTE_SCHEMA = { params: ID_PARAMS_SCHEMA };
