import { isValidDate } from "@kolikry/domain";
import Ajv from "ajv";
import { createValidationError } from "./errors.js";
import { UUID_PATTERN } from "./schemas.js";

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

export function compileValidator({ schema, httpPart }) {
  return (httpPart === "body" ? bodyAjv : stringAjv).compile(schema);
}

/** Converts Ajv's `errors` for one `httpPart` of a request into validation_failed. */
export function formatSchemaErrors(errors, httpPart) {
  const fieldErrors = errors.filter((error) => error.keyword !== "if");
  const fields = {};
  for (const { instancePath, keyword, params } of fieldErrors) {
    const name = instancePath.split("/")[1] ?? params.missingProperty ?? httpPart;
    fields[name] ??= FIELD_CODES_BY_KEYWORD[keyword] ?? "invalid";
  }
  return createValidationError(fields, bodyAjv.errorsText(fieldErrors, { dataVar: httpPart }));
}
