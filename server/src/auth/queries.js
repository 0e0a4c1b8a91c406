import sql from "sql-template-tag";
import { acquireAdvisoryLock } from "../platform/advisoryLocks.js";
import { createBatchedLookup } from "../platform/batching.js";
import { insertRow, updateRow } from "../platform/rows.js";

/** Serializes the verifications of `phone` and returns its current code, or null. */
export async function lockCurrentCode(transaction, phone) {
  await acquireAdvisoryLock(transaction, phone);
  return transaction.queryRow(sql`
    SELECT * FROM sign_in_codes WHERE phone = ${phone} AND code_hash IS NOT NULL
    ORDER BY created_at DESC LIMIT 1`);
}

export function insertCode(client, values) {
  return insertRow(client, "sign_in_codes", values);
}

export function updateCode(client, codeId, values) {
  return updateRow(client, "sign_in_codes", codeId, values);
}

export function deleteCode(client, codeId) {
  return client.executeStatement(sql`DELETE FROM sign_in_codes WHERE id = ${codeId}`);
}

/** Keeps the anonymous rows, so that deleting accounts cannot reset the limit on SMS cost. */
export function eraseCodesOfPhone(client, phone) {
  return client.executeStatement(sql`
    UPDATE sign_in_codes SET phone = NULL, code_hash = NULL WHERE phone = ${phone}`);
}

export function deleteCodesCreatedBefore(client, cutoff) {
  return client.executeStatement(sql`DELETE FROM sign_in_codes WHERE created_at < ${cutoff}`);
}

export function replaceSession(client, { courierId, tokenHash, now }) {
  return client.executeStatement(sql`
    INSERT INTO courier_sessions (courier_id, token_hash, last_used_at)
    VALUES (${courierId}, ${tokenHash}, ${now})
    ON CONFLICT (courier_id) DO UPDATE SET token_hash = ${tokenHash}, last_used_at = ${now}`);
}

export const findSession = createBatchedLookup(
  sql`bytea`,
  (keyColumn) => sql`
    SELECT courier_id, last_used_at FROM courier_sessions WHERE token_hash = ${keyColumn}`,
);

export function touchSession(client, tokenHash, now) {
  return client.executeStatement(sql`
    UPDATE courier_sessions SET last_used_at = ${now} WHERE token_hash = ${tokenHash}`);
}

export function deleteSession(client, courierId) {
  return client.executeStatement(sql`DELETE FROM courier_sessions WHERE courier_id = ${courierId}`);
}

export function deleteSessionsUnusedSince(client, cutoff) {
  return client.executeStatement(sql`DELETE FROM courier_sessions WHERE last_used_at < ${cutoff}`);
}
