import sql from "sql-template-tag";
import { queryPage } from "../platform/pagination.js";
import { insertRow, updateRow } from "../platform/rows.js";
import { IS_FAILED_MESSAGE } from "../webhooks/queries.js";

/** Selects merchants with the columns that an administrator may see. */
const SELECT_MERCHANTS = sql`
  SELECT id, name, webhook_url, webhook_succeeded_at, created_at,
    (SELECT count(*) FROM merchant_api_keys WHERE merchant_id = merchants.id AND revoked_at IS NULL)
      AS active_key_count,
    (SELECT max(last_used_at) FROM merchant_api_keys WHERE merchant_id = merchants.id)
      AS last_used_at,
    (SELECT count(*) FROM webhook_messages WHERE merchant_id = merchants.id AND ${IS_FAILED_MESSAGE})
      AS failed_webhook_count
  FROM merchants`;

export function insertMerchant(client, values) {
  return insertRow(client, "merchants", values);
}

export function updateMerchant(client, merchantId, values) {
  return updateRow(client, "merchants", merchantId, values);
}

export function findMerchant(client, merchantId) {
  return client.queryRow(sql`${SELECT_MERCHANTS} WHERE id = ${merchantId}`);
}

export function lockMerchant(transaction, merchantId) {
  return transaction.queryRow(sql`
    SELECT * FROM merchants WHERE id = ${merchantId} FOR NO KEY UPDATE`);
}

export function listMerchants(client, { cursor, limit }) {
  return queryPage(client, SELECT_MERCHANTS, { sortKey: "createdAt", cursor, limit });
}

export function insertApiKey(client, values) {
  return insertRow(client, "merchant_api_keys", values);
}

export function updateApiKey(client, keyId, values) {
  return updateRow(client, "merchant_api_keys", keyId, values);
}

export function findValidApiKey(client, keyHash) {
  return client.queryRow(sql`
    SELECT id, merchant_id, last_used_at FROM merchant_api_keys
    WHERE key_hash = ${keyHash} AND revoked_at IS NULL`);
}

function selectApiKeys(merchantId) {
  return sql`
    SELECT id, created_at, last_used_at, revoked_at FROM merchant_api_keys
    WHERE merchant_id = ${merchantId}`;
}

export function findApiKey(client, merchantId, keyId) {
  return client.queryRow(sql`${selectApiKeys(merchantId)} AND id = ${keyId}`);
}

export function listApiKeys(client, merchantId, { cursor, limit }) {
  return queryPage(client, selectApiKeys(merchantId), { sortKey: "createdAt", cursor, limit });
}
