const TRANSIENT_ERROR_CODES = [
  "network_error",
  "timeout",
  "rate_limited",
  "internal_error",
  "service_unavailable",
];

/** An expected failure. Screens choose their text by `code`; `details` become properties. */
export class AppError extends Error {
  constructor(code, message, details) {
    super(message);
    Object.assign(this, details, { name: "AppError", code });
  }
}

/** Returns true when `error` is not final: the request may have been applied, or may be later. */
export function isTransientError(error) {
  return TRANSIENT_ERROR_CODES.includes(error.code);
}

export function getErrorCode(error) {
  return error instanceof AppError ? error.code : "unknown_error";
}
