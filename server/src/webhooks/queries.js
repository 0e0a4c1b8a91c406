import sql from "sql-template-tag";
import { queryPage } from "../platform/pagination.js";
import { updateRow } from "../platform/rows.js";

export const IS_FAILED_MESSAGE = sql`webhook_messages.failure_code IS NOT NULL`;

/** Inserts a message and returns its `{id}`, or returns null if the merchant has no webhook. */
export function insertMessageIfSubscribed(client, { merchantId, payload, createdAt }) {
  return client.queryRow(sql`
    INSERT INTO webhook_messages (merchant_id, payload, created_at)
    SELECT id, ${JSON.stringify(payload)}, ${createdAt}
    FROM merchants WHERE id = ${merchantId} AND webhook_url IS NOT NULL
    RETURNING id`);
}

export function findMessage(client, messageId) {
  return client.queryRow(sql`
    SELECT webhook_messages.*, webhook_url, webhook_salt
    FROM webhook_messages JOIN merchants ON merchants.id = merchant_id
    WHERE webhook_messages.id = ${messageId}`);
}

export function updateMessage(client, messageId, values) {
  return updateRow(client, "webhook_messages", messageId, values);
}

export function deleteMessage(client, messageId) {
  return client.executeStatement(sql`DELETE FROM webhook_messages WHERE id = ${messageId}`);
}

export function deleteMessagesOfMerchant(client, merchantId) {
  return client.executeStatement(sql`
    DELETE FROM webhook_messages WHERE merchant_id = ${merchantId}`);
}

export function listFailedMessages(client, merchantId, { cursor, limit }) {
  const statement = sql`
    SELECT * FROM webhook_messages WHERE merchant_id = ${merchantId} AND ${IS_FAILED_MESSAGE}`;
  return queryPage(client, statement, { sortKey: "createdAt", cursor, limit });
}

/** Clears `is_abandoned` on the merchant's failed messages, and returns the `{id}` of each. */
export function reopenFailedMessages(client, merchantId) {
  return client.queryRows(sql`
    UPDATE webhook_messages SET is_abandoned = false
    WHERE merchant_id = ${merchantId} AND ${IS_FAILED_MESSAGE}
    RETURNING id`);
}
