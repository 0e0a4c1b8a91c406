import { ApiError } from "../platform/errors.js";
import { hashToken } from "../platform/tokens.js";
import { findValidApiKey } from "./queries.js";

/** Returns the ID of the merchant that owns `apiKey`, or throws unauthorized. */
export async function authenticateMerchant({ database }, apiKey) {
  const storedKey = await findValidApiKey(database, hashToken(apiKey));
  if (!storedKey) throw new ApiError("unauthorized", "The API key is unknown or revoked");
  return storedKey.merchantId;
}
