// A `change` is `{reviewerId, merchantId}`: the administrator who acts and the merchant that changes.
import { normalizeText } from "@kolikry/domain";
import { auditAction } from "../audit/service.js";
import { createNotFoundError, createValidationError } from "../platform/errors.js";
import { issueApiKey } from "./apiKeys.js";
import {
  findApiKey,
  findMerchant,
  insertMerchant,
  listApiKeys,
  listMerchants,
  lockMerchant,
  updateApiKey,
} from "./queries.js";

/** Locks the merchant, audits `action`, and returns the result of `callback(transaction, merchant)`. */
export function changeMerchant(dependencies, change, action, callback) {
  return dependencies.database.runTransaction(async (transaction) => {
    const merchant = await lockMerchant(transaction, change.merchantId);
    if (!merchant) throw createNotFoundError("Merchant", change.merchantId);
    const entry = { reviewerId: change.reviewerId, action, subjectId: merchant.id };
    await auditAction(dependencies, transaction, entry);
    return callback(transaction, merchant);
  });
}

export function getMerchants({ database }, query) {
  return listMerchants(database, query);
}

export async function getMerchant({ database }, merchantId) {
  const merchant = await findMerchant(database, merchantId);
  if (!merchant) throw createNotFoundError("Merchant", merchantId);
  return merchant;
}

export async function createMerchant(dependencies, reviewerId, input) {
  const { database, clock } = dependencies;
  const name = normalizeText(input.name);
  if (!name) throw createValidationError({ name: "required" });
  return database.runTransaction(async (transaction) => {
    const { id: merchantId } = await insertMerchant(transaction, { name, createdAt: clock.now() });
    const entry = { reviewerId, action: "merchant_created", subjectId: merchantId };
    await auditAction(dependencies, transaction, entry);
    return findMerchant(transaction, merchantId);
  });
}

export function getApiKeys({ database }, merchantId, query) {
  return listApiKeys(database, merchantId, query);
}

export function createApiKey(dependencies, change) {
  return changeMerchant(dependencies, change, "api_key_created", (transaction) =>
    issueApiKey(transaction, change.merchantId, dependencies.clock.now()),
  );
}

export function revokeApiKey(dependencies, change, keyId) {
  return changeMerchant(dependencies, change, "api_key_revoked", async (transaction) => {
    const storedKey = await findApiKey(transaction, change.merchantId, keyId);
    if (!storedKey) throw createNotFoundError("API key", keyId);
    const revokedAt = storedKey.revokedAt ?? dependencies.clock.now();
    await updateApiKey(transaction, keyId, { revokedAt });
  });
}
