import { HOUR_MS } from "./limits.js";
import { normalizeText } from "./text.js";

export const REVIEWER_ROLES = ["reviewer", "administrator"];
export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 12;
export const MAX_PASSWORD_LENGTH = 200;
export const INVITATION_TTL_MS = 72 * HOUR_MS;
export const PASSWORD_RESET_TTL_MS = HOUR_MS;

// One bare address: a comma, a space or angle brackets would let a mailer read several recipients.
const EMAIL_PATTERN = /^[a-z0-9._%+'-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/;

export function normalizeEmail(input) {
  return normalizeText(input).toLowerCase();
}

/** Parses a typed or pasted e-mail address. Returns it in lower case, or null if invalid. */
export function parseEmail(input) {
  const email = normalizeEmail(input);
  return EMAIL_PATTERN.test(email) ? email : null;
}
