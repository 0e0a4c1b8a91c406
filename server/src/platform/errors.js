import {
  BACKOFFICE_ERROR_STATUSES,
  COURIER_ERROR_STATUSES,
  GENERAL_ERROR_STATUSES,
  MERCHANT_ERROR_STATUSES,
} from "@kolikry/domain";

const ERROR_STATUSES = {
  ...GENERAL_ERROR_STATUSES,
  ...COURIER_ERROR_STATUSES,
  ...MERCHANT_ERROR_STATUSES,
  ...BACKOFFICE_ERROR_STATUSES,
};

/** A refusal, sent as `{code, message, ...details}`. `cause` is logged and never sent. */
export class ApiError extends Error {
  constructor(code, message, { cause, ...details } = {}) {
    super(message, { cause });
    this.code = code;
    this.statusCode = ERROR_STATUSES[code];
    this.details = details;
  }
}

/** Formats `{plate: "required"}` as "plate: required". */
export function formatFieldErrors(fields) {
  return Object.entries(fields)
    .map(([name, code]) => `${name}: ${code}`)
    .join(", ");
}

export function createValidationError(fields, message = formatFieldErrors(fields)) {
  return new ApiError("validation_failed", message, { fields });
}

/** Throws validation_failed unless `fields`, a map of field name to error code, is empty. */
export function assertNoFieldErrors(fields) {
  if (Object.keys(fields).length > 0) throw createValidationError(fields);
}

export function createNotFoundError(entityName, id) {
  return new ApiError("not_found", `${entityName} ${id} was not found`);
}
