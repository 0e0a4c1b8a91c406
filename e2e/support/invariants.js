// Each entry maps an invariant to a statement that selects the rows that violate it. One statement
// reads one snapshot, so a check is valid while the server is writing.
import {
  MAX_PICKUP_DISTANCE_METERS,
  MIN_WITHDRAWAL_GNF,
  OFFER_TIMEOUT_MS,
  REOFFER_DELAY_MS,
} from "@kolikry/domain";
import { IS_ACTIVE_DELIVERY } from "@kolikry/server/src/deliveries/queries.js";
import { IS_OPEN_WITHDRAWAL } from "@kolikry/server/src/withdrawals/queries.js";
import sql from "sql-template-tag";

const COURIERS_WITH_ACTIVE_DELIVERY = sql`SELECT courier_id FROM deliveries WHERE ${IS_ACTIVE_DELIVERY}`;

function countAuditEntries(subjectId, action) {
  return sql`(SELECT count(*) FROM audit_entries WHERE subject_id = ${subjectId} AND action = ${action})`;
}

const DISPATCH_INVARIANTS = {
  "a courier has at most one pending offer or active delivery": sql`
    SELECT courier_id FROM (
      SELECT courier_id FROM offers WHERE result = 'pending'
      UNION ALL ${COURIERS_WITH_ACTIVE_DELIVERY}
    ) AS assignments GROUP BY courier_id HAVING count(*) > 1`,

  "an offered delivery has one pending offer, and any other has none": sql`
    SELECT deliveries.id FROM deliveries
    LEFT JOIN offers ON delivery_id = deliveries.id AND result = 'pending'
    GROUP BY deliveries.id HAVING count(offers.id) <> (state = 'offered')::int`,

  "a delivery belongs to the one courier who accepted its offer": sql`
    SELECT deliveries.id FROM deliveries
    LEFT JOIN offers ON delivery_id = deliveries.id AND result = 'accepted'
    GROUP BY deliveries.id HAVING array_agg(offers.courier_id) <> ARRAY[deliveries.courier_id]`,

  "only an online courier has a pending offer": sql`
    SELECT id FROM offers LEFT JOIN positions USING (courier_id)
    WHERE result = 'pending' AND is_online IS NOT TRUE`,

  "only an approved courier is online": sql`
    SELECT id, status FROM couriers JOIN positions ON courier_id = id
    WHERE is_online AND status <> 'approved'`,

  "an offer is within range and lasts OFFER_TIMEOUT_MS": sql`
    SELECT id FROM offers
    WHERE distance_to_pickup_meters > ${MAX_PICKUP_DISTANCE_METERS}
      OR expires_at <> created_at + ${OFFER_TIMEOUT_MS} * interval '1 millisecond'`,

  "an offer is repeated only after it expired and REOFFER_DELAY_MS elapsed": sql`
    SELECT later.id FROM offers AS earlier JOIN offers AS later USING (delivery_id, courier_id)
    WHERE later.created_at > earlier.created_at AND (earlier.result <> 'expired'
      OR later.created_at < earlier.ended_at + ${REOFFER_DELAY_MS} * interval '1 millisecond')`,
};

const DELIVERY_INVARIANTS = {
  "steps apply in order, unless a reviewer marks the delivery as delivered": sql`
    SELECT id FROM deliveries
    WHERE (picked_up_at IS NOT NULL AND arrived_at IS NULL)
      OR arrived_at < accepted_at OR picked_up_at < arrived_at
      OR ended_at < greatest(accepted_at, arrived_at, picked_up_at)
      OR (state = 'delivered' AND picked_up_at IS NULL
        AND ${countAuditEntries(sql`deliveries.id`, "delivery_marked_delivered")} <> 1)`,

  "only its courier or a reviewer cancels an accepted delivery": sql`
    SELECT id FROM deliveries WHERE courier_id IS NOT NULL AND cancelled_by IN ('merchant', 'system')`,

  "a reviewer's cancellation or completion takes effect": sql`
    SELECT deliveries.id FROM deliveries JOIN audit_entries ON subject_id = deliveries.id
    GROUP BY deliveries.id
    HAVING CASE WHEN bool_or(action = 'delivery_marked_delivered') THEN state <> 'delivered'
      ELSE cancelled_by IS DISTINCT FROM 'reviewer' END`,
};

const MONEY_INVARIANTS = {
  "a wallet equals the sums of its transactions and is never negative": sql`
    SELECT wallets.* FROM wallets LEFT JOIN transactions USING (courier_id)
    GROUP BY wallets.courier_id
    HAVING balance_gnf < 0 OR balance_gnf <> coalesce(sum(amount_gnf), 0)
      OR total_earned_gnf <> coalesce(sum(amount_gnf) FILTER (WHERE type = 'earning'), 0)
      OR completed_count <> count(*) FILTER (WHERE type = 'earning')`,

  "the ledger has one earning per delivered delivery, one debit per withdrawal, one reversal per failure, and nothing else": sql`
    WITH expected (type, source_id, courier_id, amount_gnf) AS (
      SELECT 'earning', id, courier_id, earning_gnf FROM deliveries WHERE state = 'delivered'
      UNION ALL SELECT 'withdrawal', id, courier_id, -amount_gnf FROM withdrawals
      UNION ALL SELECT 'reversal', id, courier_id, amount_gnf FROM withdrawals WHERE state = 'failed'
    ), actual AS (
      SELECT type, coalesce(delivery_id, withdrawal_id), courier_id, amount_gnf FROM transactions
    )
    (TABLE expected EXCEPT ALL TABLE actual) UNION ALL (TABLE actual EXCEPT ALL TABLE expected)`,

  "a courier has at most one open withdrawal": sql`
    SELECT courier_id FROM withdrawals WHERE ${IS_OPEN_WITHDRAWAL}
    GROUP BY courier_id HAVING count(*) > 1`,

  "closing withdrawals, and no others, are below MIN_WITHDRAWAL_GNF": sql`
    SELECT id FROM withdrawals WHERE is_closing <> (amount_gnf < ${MIN_WITHDRAWAL_GNF})`,

  "a withdrawal is claimed once": sql`
    SELECT id FROM withdrawals
    WHERE ${countAuditEntries(sql`withdrawals.id`, "withdrawal_claimed")} <> (state <> 'requested')::int`,

  "a withdrawal is settled once, by its claimant": sql`
    WITH expected AS (
      SELECT id, 'withdrawal_' || state AS action, claimed_by FROM withdrawals
      WHERE NOT ${IS_OPEN_WITHDRAWAL}
    ), actual AS (
      SELECT subject_id, action, reviewer_id FROM audit_entries
      WHERE action IN ('withdrawal_paid', 'withdrawal_failed')
    )
    (TABLE expected EXCEPT ALL TABLE actual) UNION ALL (TABLE actual EXCEPT ALL TABLE expected)`,
};

const ACCOUNT_INVARIANTS = {
  "a courier stays suspended until reinstated": sql`
    SELECT id FROM couriers
    WHERE status <> 'deleted' AND (status = 'suspended')::int <>
      ${countAuditEntries(sql`couriers.id`, "courier_suspended")}
      - ${countAuditEntries(sql`couriers.id`, "courier_reinstated")}`,

  "a position is stored only while its courier is online or delivering": sql`
    SELECT courier_id FROM positions WHERE NOT is_online EXCEPT ${COURIERS_WITH_ACTIVE_DELIVERY}`,

  "a deleted courier has no balance, open withdrawal or active delivery": sql`
    SELECT id FROM couriers WHERE status = 'deleted' AND id IN (
      SELECT courier_id FROM wallets WHERE balance_gnf <> 0
      UNION SELECT courier_id FROM withdrawals WHERE ${IS_OPEN_WITHDRAWAL}
      UNION ${COURIERS_WITH_ACTIVE_DELIVERY})`,

  "a deleted courier has no personal data": sql`
    SELECT id FROM couriers WHERE status = 'deleted' AND (
      num_nonnulls(phone, full_name, plate, licence_number, momo_number, suspension_reason) > 0
      OR id IN (
        SELECT courier_id FROM withdrawals WHERE num_nonnulls(number, reference, failure_reason) > 0
        UNION SELECT courier_id FROM documents
        UNION SELECT courier_id FROM courier_sessions))`,
};

const INVARIANTS = {
  ...DISPATCH_INVARIANTS,
  ...DELIVERY_INVARIANTS,
  ...MONEY_INVARIANTS,
  ...ACCOUNT_INVARIANTS,
  // Covers dispatch and the periodic tasks, whose errors reach no client.
  "no transaction deadlocks": sql`
    SELECT deadlocks FROM pg_stat_database WHERE datname = current_database() AND deadlocks > 0`,
};

/** Returns one message for each invariant that `database` violates. */
export async function listInvariantViolations(database) {
  const violations = [];
  for (const [invariant, statement] of Object.entries(INVARIANTS)) {
    const row = await database.queryRow(statement);
    if (row) violations.push(`Expected that ${invariant}, got ${JSON.stringify(row)}`);
  }
  return violations;
}
