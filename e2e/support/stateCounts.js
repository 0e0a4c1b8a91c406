import sql from "sql-template-tag";

/** Counts the rows in states that only a long sequence of operations reaches. */
export function countReachedStates(database) {
  return database.queryRow(sql`
    SELECT * FROM (
      SELECT count(*) FILTER (WHERE result = 'declined') AS declined_offers,
        count(*) FILTER (WHERE result = 'expired' AND ended_at = expires_at) AS timed_out_offers,
        count(*) - count(DISTINCT (delivery_id, courier_id)) AS repeated_offers
      FROM offers
    ) AS offer_counts, (
      SELECT count(*) FILTER (WHERE state = 'delivered') AS completed_deliveries,
        count(*) FILTER (WHERE cancelled_by = 'merchant') AS merchant_cancellations,
        count(*) FILTER (WHERE cancelled_by = 'reviewer') AS reviewer_cancellations,
        count(*) FILTER (WHERE cancelled_by = 'system') AS system_cancellations,
        count(*) FILTER (WHERE cancelled_by = 'courier') AS courier_cancellations,
        count(*) FILTER (WHERE 'problem_after_pickup' = ANY (flags)) AS problems_after_pickup
      FROM deliveries
    ) AS delivery_counts, (
      SELECT count(*) AS completions_after_cancellation
      FROM deliveries JOIN audit_entries ON subject_id = deliveries.id
      WHERE state = 'delivered' AND action = 'delivery_cancelled'
    ) AS correction_counts, (
      SELECT count(*) FILTER (WHERE state = 'paid') AS paid_withdrawals,
        count(*) FILTER (WHERE state = 'failed') AS failed_withdrawals,
        count(*) FILTER (WHERE is_closing) AS closing_withdrawals,
        count(reassigned_at) AS reassigned_withdrawals,
        count(DISTINCT courier_id) FILTER (WHERE number IS NULL) AS deletions_after_payout
      FROM withdrawals
    ) AS withdrawal_counts, (
      SELECT count(*) AS suspensions FROM audit_entries WHERE action = 'courier_suspended'
    ) AS courier_counts`);
}
