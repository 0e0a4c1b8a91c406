import { randomUUID } from "node:crypto";
import { formatApiKeyPrefix, MINUTE_MS } from "@kolikry/domain";
import { ApiError } from "../platform/errors.js";
import { generateToken, hashToken } from "../platform/tokens.js";
import { findValidApiKey, insertApiKey, updateApiKey } from "./queries.js";

// Limits the writes that record a key's last use.
const KEY_TOUCH_INTERVAL_MS = MINUTE_MS;

/** Returns a new `{id, apiKey}`. Only its hash is stored, so `apiKey` cannot be read again. */
export async function issueApiKey(transaction, merchantId, createdAt) {
  const id = randomUUID();
  const apiKey = `${formatApiKeyPrefix(id)}_${generateToken()}`;
  await insertApiKey(transaction, { id, merchantId, keyHash: hashToken(apiKey), createdAt });
  return { id, apiKey };
}

/** Returns the ID of the merchant that owns `apiKey`, or throws unauthorized. */
export async function authenticateMerchant({ database, clock }, apiKey) {
  const storedKey = await findValidApiKey(database, hashToken(apiKey));
  if (!storedKey) throw new ApiError("unauthorized", "The API key is unknown or revoked");
  const now = clock.now();
  if (!storedKey.lastUsedAt || now - storedKey.lastUsedAt >= KEY_TOUCH_INTERVAL_MS) {
    await updateApiKey(database, storedKey.id, { lastUsedAt: now });
  }
  return storedKey.merchantId;
}
