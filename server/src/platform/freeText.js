import { MAX_REASON_LENGTH, normalizeText } from "@kolikry/domain";
import { createValidationError } from "./errors.js";
import { createTextSchema } from "./schemas.js";

export const REASON_SCHEMA = createTextSchema(MAX_REASON_LENGTH);

/** Returns `input` normalized, or null when it is absent or blank. */
export function parseOptionalText(input) {
  return normalizeText(input ?? "") || null;
}

/** Returns `input` normalized. Throws validation_failed for `reason` when it is absent or blank. */
export function requireReason(input) {
  const reason = parseOptionalText(input);
  if (!reason) throw createValidationError({ reason: "required" });
  return reason;
}
