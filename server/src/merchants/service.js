// A `change` is `{reviewerId, merchantId}`: the administrator who acts and the merchant that changes.
import { normalizeText } from "@kolikry/domain";
import { recordAuditEntry } from "../audit/queries.js";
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

function auditMerchantAction({ clock }, transaction, { reviewerId, merchantId }, action) {
  const subject = { subjectType: "merchant", subjectId: merchantId };
  return recordAuditEntry(transaction, { reviewerId, action, ...subject, createdAt: clock.now() });
}

/** Locks the merchant, audits `action`, and returns the result of `callback(transaction, merchant)`. */
export function changeMerchant(dependencies, change, action, callback) {
  return dependencies.database.runTransaction(async (transaction) => {
    const merchant = await lockMerchant(transaction, change.merchantId);
    if (!merchant) throw createNotFoundError("Merchant", change.merchantId);
    await auditMerchantAction(dependencies, transaction, change, action);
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
    const change = { reviewerId, merchantId };
    await auditMerchantAction(dependencies, transaction, change, "merchant_created");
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
