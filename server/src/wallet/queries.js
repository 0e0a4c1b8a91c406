import sql from "sql-template-tag";
import { createDateRangeCondition } from "../platform/dateRanges.js";
import { queryPage } from "../platform/pagination.js";
import { selectOpenWithdrawal } from "../withdrawals/queries.js";

export function insertWalletIfMissing(client, courierId) {
  return client.executeStatement(sql`
    INSERT INTO wallets (courier_id) VALUES (${courierId}) ON CONFLICT DO NOTHING`);
}

export function findWallet(client, courierId) {
  return client.queryRow(sql`SELECT * FROM wallets WHERE courier_id = ${courierId}`);
}

/** Sums the transactions of the table `source` by courier. */
function selectLedgerTotals(source) {
  return sql`
    SELECT courier_id, sum(amount_gnf) AS amount_gnf,
      coalesce(sum(amount_gnf) FILTER (WHERE type = 'earning'), 0) AS earned_gnf,
      count(*) FILTER (WHERE type = 'earning') AS earning_count
    FROM ${source} GROUP BY courier_id`;
}

/** Inserts `entries` as transactions, and adds them to their couriers' wallets. */
export function appendToLedger(client, entries) {
  // The planner cannot count the JSON's rows, so without the ANY condition it may scan every wallet.
  return client.executeStatement(sql`
    WITH inserted AS (
      INSERT INTO transactions (
        courier_id, type, amount_gnf, delivery_id, withdrawal_id, created_at, merchant_name)
      SELECT "courierId", type, "amountGnf", "deliveryId", "withdrawalId", "createdAt",
        (SELECT merchant_name FROM deliveries WHERE id = "deliveryId")
      FROM json_to_recordset(${JSON.stringify(entries)}) AS (
        "courierId" uuid, type text, "amountGnf" bigint, "deliveryId" uuid, "withdrawalId" uuid,
        "createdAt" timestamptz)
      RETURNING *
    )
    UPDATE wallets SET
      balance_gnf = balance_gnf + amount_gnf,
      total_earned_gnf = total_earned_gnf + earned_gnf,
      completed_count = completed_count + earning_count
    FROM (${selectLedgerTotals(sql`inserted`)}) AS ledger
    WHERE wallets.courier_id = ledger.courier_id
      AND wallets.courier_id = ANY(${entries.map(({ courierId }) => courierId)})`);
}

export function listTransactions(client, courierId, { cursor, limit }) {
  const statement = sql`
    SELECT transactions.*,
      (SELECT state FROM withdrawals WHERE id = withdrawal_id) AS withdrawal_state,
      (SELECT operator FROM withdrawals WHERE id = withdrawal_id) AS withdrawal_operator
    FROM transactions WHERE courier_id = ${courierId}`;
  return queryPage(client, statement, { sortKey: "createdAt", cursor, limit });
}

function selectDailyTotals(courierId, dateRange) {
  return sql`
    SELECT (created_at AT TIME ZONE 'UTC')::date AS date,
      sum(amount_gnf) AS "earnedGnf", count(*) AS "completedCount"
    FROM transactions
    WHERE courier_id = ${courierId} AND type = 'earning'
      AND ${createDateRangeCondition(sql`created_at`, dateRange)}
    GROUP BY date ORDER BY date DESC`;
}

/** Returns `{date, earnedGnf, completedCount}` for each date of `dateRange` with an earning. */
export function listDailyTotals(client, courierId, dateRange) {
  return client.queryRows(selectDailyTotals(courierId, dateRange));
}

/** Returns the wallet with its `dailyTotals` and `openWithdrawal`, all from one snapshot. */
export async function findWalletSummary(client, courierId, dateRange) {
  const row = await client.queryRow(sql`
    SELECT balance_gnf, total_earned_gnf, completed_count, withdrawal.*,
      (SELECT coalesce(json_agg(total), '[]') FROM (${selectDailyTotals(courierId, dateRange)}) AS total)
        AS daily_totals
    FROM wallets LEFT JOIN (${selectOpenWithdrawal(courierId)}) AS withdrawal ON true
    WHERE wallets.courier_id = ${courierId}`);
  const { balanceGnf, totalEarnedGnf, completedCount, dailyTotals, ...withdrawal } = row;
  const openWithdrawal = withdrawal.id ? withdrawal : null;
  return { courierId, balanceGnf, totalEarnedGnf, completedCount, dailyTotals, openWithdrawal };
}

/** Returns the wallets whose figures differ from the sums of their transactions. */
export function listInconsistentWallets(client) {
  return client.queryRows(sql`
    SELECT courier_id, balance_gnf, coalesce(ledger.amount_gnf, 0) AS ledger_balance_gnf
    FROM wallets LEFT JOIN (${selectLedgerTotals(sql`transactions`)}) AS ledger USING (courier_id)
    WHERE balance_gnf <> coalesce(ledger.amount_gnf, 0)
      OR total_earned_gnf <> coalesce(earned_gnf, 0)
      OR completed_count <> coalesce(earning_count, 0)`);
}
