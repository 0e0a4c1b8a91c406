import sql from "sql-template-tag";

// An effect names one write, such as "delivery ID picked_up". This statement lists the effects that
// the database holds. `is_implied` marks those that result from another recorded write.
const SELECT_STORED_EFFECTS = sql`
  SELECT format('order %s created', external_id) AS effect, false AS is_implied FROM deliveries
  UNION ALL
  SELECT format('delivery %s answered by %s', delivery_id, courier_id), result = 'accepted'
  FROM offers WHERE result IN ('accepted', 'declined')
  UNION ALL
  SELECT format('delivery %s accepted by %s for %s', id, courier_id, earning_gnf), false
  FROM deliveries WHERE accepted_at IS NOT NULL
  UNION ALL
  SELECT format('delivery %s at_pickup', id), false FROM deliveries WHERE arrived_at IS NOT NULL
  UNION ALL
  SELECT format('delivery %s picked_up', id), false FROM deliveries WHERE picked_up_at IS NOT NULL
  UNION ALL
  SELECT format('delivery %s delivered', id),
    id IN (SELECT subject_id FROM audit_entries WHERE action = 'delivery_marked_delivered')
  FROM deliveries WHERE state = 'delivered'
  UNION ALL
  SELECT format('delivery %s cancelled by %s', id, cancelled_by), false
  FROM deliveries WHERE cancelled_by IN ('courier', 'merchant')
  UNION ALL
  SELECT format('withdrawal %s of %s by %s', id, amount_gnf, courier_id), false
  FROM withdrawals WHERE NOT is_closing
  UNION ALL
  SELECT format('closing withdrawal for %s', courier_id), false FROM withdrawals WHERE is_closing
  UNION ALL
  SELECT format('courier %s deleted', id), false FROM couriers WHERE status = 'deleted'
  UNION ALL
  SELECT format('%s %s by %s', action, subject_id, reviewer_id), false
  FROM audit_entries
  WHERE subject_type IN ('courier', 'delivery', 'withdrawal') AND action <> 'closing_withdrawal_opened'`;

/** Models the database as its clients know it, from the responses to their writes alone. */
export function createWriteModel() {
  const acknowledgedEffects = new Set();
  // The request failed without a definite answer, so its write may or may not have committed.
  const indeterminateEffects = new Set();

  /** `isApplied(body)` tells whether a successful `response` acknowledges `effect`. */
  function recordWrite(effect, response, isApplied = () => true) {
    if (response.status < 300 && isApplied(response.body)) acknowledgedEffects.add(effect);
    else if (response.wasRetried) indeterminateEffects.add(effect);
  }

  /** Lists the differences between the model and `database`. No request may be in flight. */
  async function listDifferences(database) {
    const rows = await database.queryRows(SELECT_STORED_EFFECTS);
    const storedEffects = new Set(rows.map(({ effect }) => effect));
    const lostEffects = [...acknowledgedEffects].filter((effect) => !storedEffects.has(effect));
    const unacknowledgedRows = rows.filter(
      ({ effect, isImplied }) =>
        !isImplied && !acknowledgedEffects.has(effect) && !indeterminateEffects.has(effect),
    );
    return [
      ...lostEffects.map((effect) => `Acknowledged but not stored: ${effect}`),
      ...unacknowledgedRows.map(({ effect }) => `Stored but not acknowledged: ${effect}`),
    ];
  }

  const recordIndeterminateWrite = (effect) => indeterminateEffects.add(effect);
  return { recordWrite, recordIndeterminateWrite, listDifferences };
}
