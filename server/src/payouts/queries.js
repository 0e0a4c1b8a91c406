import sql, { empty } from "sql-template-tag";
import { queryPage } from "../platform/pagination.js";
import { updateRows } from "../platform/rows.js";
import { createShortIdCondition } from "../platform/shortIds.js";
import { IS_OPEN_WITHDRAWAL } from "../withdrawals/queries.js";

const IS_NEW_ACCOUNT = sql`
  (operator, number) IS DISTINCT FROM (approved_momo_operator, approved_momo_number)
  AND NOT EXISTS (
    SELECT FROM withdrawals AS earlier
    WHERE earlier.state = 'paid' AND earlier.courier_id = withdrawals.courier_id
      AND earlier.operator = withdrawals.operator AND earlier.number = withdrawals.number)`;

const RISK_FLAGS = sql`
  array_remove(ARRAY[
    CASE WHEN exported_at IS NOT NULL OR reassigned_at IS NOT NULL THEN 'may_already_be_paid' END,
    CASE WHEN couriers.status = 'suspended' THEN 'suspended_courier' END,
    CASE WHEN ${IS_NEW_ACCOUNT} THEN 'new_account' END
  ], NULL)`;

/** A payout is a withdrawal with the columns that a reviewer sees. */
const SELECT_PAYOUTS = sql`
  SELECT withdrawals.id, courier_id, couriers.full_name AS courier_name,
    couriers.locale AS courier_locale, amount_gnf, operator, number, state, is_closing, reference,
    failure_reason, claimed_by, export_id,
    (SELECT full_name FROM reviewers WHERE id = claimed_by) AS claimant_name,
    withdrawals.created_at, claimed_at, exported_at, reassigned_at, settled_at,
    CASE WHEN ${IS_OPEN_WITHDRAWAL} THEN ${RISK_FLAGS} ELSE '{}' END AS flags
  FROM withdrawals JOIN couriers ON couriers.id = courier_id`;

const OLDEST_FIRST = { sortKey: "createdAt", direction: "ascending" };
const LAST_SETTLED_FIRST = { sortKey: "settledAt", direction: "descending" };

function createClaimantCondition(reviewerId) {
  return sql`state = 'processing' AND claimed_by = ${reviewerId}`;
}

function createOperatorFilter(operator) {
  return operator ? sql`AND operator = ${operator}` : empty;
}

export function findPayout(client, withdrawalId) {
  return client.queryRow(sql`${SELECT_PAYOUTS} WHERE withdrawals.id = ${withdrawalId}`);
}

/** Matches the short ID of a withdrawal, or that of its export. */
export function searchPayouts(client, { search, cursor, limit }) {
  const statement = sql`${SELECT_PAYOUTS}
    WHERE ${createShortIdCondition(sql`withdrawals.id`, search)}
      OR ${createShortIdCondition(sql`export_id`, search)}`;
  return queryPage(client, statement, { ...OLDEST_FIRST, cursor, limit });
}

export function listPayouts(client, reviewerId, { view, operator, cursor, limit }) {
  const views = {
    open: { condition: IS_OPEN_WITHDRAWAL, order: OLDEST_FIRST },
    requested: { condition: sql`state = 'requested'`, order: OLDEST_FIRST },
    mine: { condition: createClaimantCondition(reviewerId), order: OLDEST_FIRST },
    paid: { condition: sql`state = 'paid'`, order: LAST_SETTLED_FIRST },
    failed: { condition: sql`state = 'failed'`, order: LAST_SETTLED_FIRST },
  };
  const { condition, order } = views[view];
  const statement = sql`${SELECT_PAYOUTS} WHERE ${condition} ${createOperatorFilter(operator)}`;
  return queryPage(client, statement, { ...order, cursor, limit });
}

/** Returns `{withdrawalCount, amountGnf, medianDelayMs}` of the withdrawals in `state`. */
export function sumWithdrawals(client, { state, operator, settledSince }) {
  return client.queryRow(sql`
    SELECT count(*) AS withdrawal_count, coalesce(sum(amount_gnf), 0) AS amount_gnf,
      1000 * extract(epoch FROM percentile_cont(0.5) WITHIN GROUP (ORDER BY settled_at - created_at))
        AS median_delay_ms
    FROM withdrawals
    WHERE state = ${state} ${createOperatorFilter(operator)}
      ${settledSince ? sql`AND settled_at >= ${settledSince}` : empty}`);
}

/** Locks the couriers of `withdrawalIds`, then the withdrawals, and returns the withdrawals. */
export async function lockWithdrawals(transaction, withdrawalIds) {
  await transaction.executeStatement(sql`
    SELECT FROM couriers
    WHERE id IN (SELECT courier_id FROM withdrawals WHERE id = ANY(${withdrawalIds}))
    ORDER BY id FOR NO KEY UPDATE`);
  return transaction.queryRows(sql`
    SELECT * FROM withdrawals WHERE id = ANY(${withdrawalIds}) ORDER BY id FOR NO KEY UPDATE`);
}

export function updateWithdrawals(client, withdrawals, values) {
  const withdrawalIds = withdrawals.map(({ id }) => id);
  return updateRows(client, "withdrawals", withdrawalIds, values);
}

/** Returns the exports that still have withdrawals for `reviewerId` to settle, oldest first. */
export function listOpenExports(client, reviewerId) {
  return client.queryRows(sql`
    SELECT export_id AS id, exported_at, array_agg(id) AS withdrawal_ids,
      sum(amount_gnf) AS amount_gnf
    FROM withdrawals WHERE ${createClaimantCondition(reviewerId)} AND export_id IS NOT NULL
    GROUP BY export_id, exported_at ORDER BY exported_at, export_id`);
}

/** Returns the payouts of an export that `reviewerId` has yet to settle. */
export function listExportedPayouts(client, reviewerId, exportId) {
  return client.queryRows(sql`
    ${SELECT_PAYOUTS} WHERE ${createClaimantCondition(reviewerId)} AND export_id = ${exportId}
    ORDER BY operator, withdrawals.created_at, withdrawals.id`);
}
