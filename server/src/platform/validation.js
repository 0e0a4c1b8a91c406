import { isValidDate } from "@kolikry/domain";
import Ajv from "ajv";
import { createValidationError } from "./errors.js";
import { STORABLE_TEXT_PATTERN, UUID_PATTERN } from "./schemas.js";

export const DATE_REQUIREMENT = "must be a calendar date in the format YYYY-MM-DD";
export const MOBILE_NUMBER_REQUIREMENT = "must be a 9-digit Guinean mobile number";

const FIELD_CODES_BY_KEYWORD = {
  required: "required",
  dependencies: "required",
  maxLength: "too_long",
};

function createAjv(options) {
  return new Ajv({
    ...options,
    allErrors: true,
    useDefaults: true,
    removeAdditional: true,
    formats: { uuid: UUID_PATTERN, date: isValidDate },
  });
}

// Coercion would turn `lat: null` into 0 and `amountGnf: "10.000"` into 10, so bodies get none.
const bodyAjv = createAjv({ coerceTypes: false });
// "1e999" is coerced to Infinity, for which strictNumbers would skip `minimum` and `maximum`.
const stringAjv = createAjv({ coerceTypes: true, strictNumbers: false });

/** The server compares UUIDs as strings with those of PostgreSQL, which are in lower case. */
function lowercaseUuids(params) {
  const entries = Object.entries(params).map(([name, value]) => [
    name,
    UUID_PATTERN.test(value) ? value.toLowerCase() : value,
  ]);
  return Object.fromEntries(entries);
}

/** Ajv compiles and caches `schema` at its first use, which keeps that cost out of start-up. */
export function compileValidator({ schema, httpPart }) {
  const ajv = httpPart === "body" ? bodyAjv : stringAjv;
  return function validateValue(value) {
    if (!ajv.validate(schema, value)) return { error: ajv.errors };
    return { value: httpPart === "params" ? lowercaseUuids(value) : value };
  };
}

/** Replaces the messages of Ajv that do not say what is expected. */
function describeRequirement({ params, message }) {
  if (params.allowedValues) return `must be one of ${params.allowedValues.join(", ")}`;
  if (params.format === "date") return DATE_REQUIREMENT;
  if (params.pattern === STORABLE_TEXT_PATTERN) return "must have no NUL or unpaired surrogate";
  return message;
}

/** Converts Ajv's `errors` for one `httpPart` of a request into validation_failed. */
export function formatSchemaErrors(errors, httpPart) {
  const fields = {};
  const messages = {};
  for (const error of errors.filter(({ keyword }) => keyword !== "if")) {
    const { instancePath, keyword, params } = error;
    const name = instancePath.split("/")[1] ?? params.missingProperty ?? httpPart;
    fields[name] ??= FIELD_CODES_BY_KEYWORD[keyword] ?? "invalid";
    messages[name] ??= `${httpPart}${instancePath} ${describeRequirement(error)}`;
  }
  return createValidationError(fields, Object.values(messages).join("; "));
}
