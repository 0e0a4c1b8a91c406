import { formatShortId } from "./reference.js";

export const MAX_WEBHOOK_URL_LENGTH = 500;

/** Returns the public start of an API key, by which people recognize it in the back office. */
export function formatApiKeyPrefix(keyId) {
  return `kolikry_${formatShortId(keyId)}`;
}
