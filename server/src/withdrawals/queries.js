import sql, { empty } from "sql-template-tag";
import { queryPage } from "../platform/pagination.js";
import { insertRow } from "../platform/rows.js";

export const IS_OPEN_WITHDRAWAL = sql`withdrawals.state IN ('requested', 'processing')`;

/** Selects the withdrawals of a courier, with the columns that the courier may see. */
function selectWithdrawals(courierId) {
  return sql`
    SELECT id, courier_id, amount_gnf, operator, number, state, reference, failure_reason,
      created_at, claimed_at, settled_at
    FROM withdrawals WHERE courier_id = ${courierId}`;
}

export function insertWithdrawal(client, values) {
  return insertRow(client, "withdrawals", values);
}

export function findWithdrawal(client, courierId, withdrawalId) {
  return client.queryRow(sql`${selectWithdrawals(courierId)} AND id = ${withdrawalId}`);
}

export function selectOpenWithdrawal(courierId) {
  return sql`${selectWithdrawals(courierId)} AND ${IS_OPEN_WITHDRAWAL}`;
}

export function findOpenWithdrawal(client, courierId) {
  return client.queryRow(selectOpenWithdrawal(courierId));
}

export function findWithdrawalByKey(client, courierId, idempotencyKey) {
  return client.queryRow(sql`
    ${selectWithdrawals(courierId)} AND idempotency_key = ${idempotencyKey}`);
}

export function listWithdrawals(client, courierId, { idempotencyKey, cursor, limit }) {
  const statement = sql`${selectWithdrawals(courierId)}
    ${idempotencyKey ? sql`AND idempotency_key = ${idempotencyKey}` : empty}`;
  return queryPage(client, statement, { sortKey: "createdAt", cursor, limit });
}

export function eraseWithdrawalDetails(client, courierId) {
  return client.executeStatement(sql`
    UPDATE withdrawals
    SET number = NULL, reference = NULL, failure_reason = NULL, idempotency_key = NULL
    WHERE courier_id = ${courierId}`);
}
