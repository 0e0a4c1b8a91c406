import sql from "sql-template-tag";
import { insertRow } from "../platform/rows.js";

export function insertMerchant(client, values) {
  return insertRow(client, "merchants", values);
}

export function insertApiKey(client, values) {
  return insertRow(client, "merchant_api_keys", values);
}

export function findValidApiKey(client, keyHash) {
  return client.queryRow(sql`
    SELECT merchant_id FROM merchant_api_keys WHERE key_hash = ${keyHash} AND revoked_at IS NULL`);
}
