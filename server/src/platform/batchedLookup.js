import DataLoader from "dataloader";
import memoize from "memoize";
import sql from "sql-template-tag";

const LOADER_OPTIONS = { cache: false, batchScheduleFn: (callback) => setImmediate(callback) };

/**
 * Returns `findRow(client, key)`, which resolves to the first row of `selectRow(keyColumn)`, or null.
 * `keyColumn` is an SQL reference to the key. The calls of one event-loop iteration share one
 * statement: when every phone reconnects at once, the round trips cost more than the lookups.
 * Every key must be a valid value of the SQL type `keyType`, or its whole batch fails.
 */
export function createBatchedLookup(keyType, selectRow) {
  async function findRows(client, keys) {
    // The inner SELECT hides the array's length from the planner, which then reuses one plan.
    const rows = await client.queryRows(sql`
      SELECT ordinality, match.*
      FROM unnest((SELECT ${keys}::${keyType}[])) WITH ORDINALITY AS batch (key),
        LATERAL (${selectRow(sql`batch.key`)} LIMIT 1) AS match`);
    const rowsByIndex = new Map(rows.map(({ ordinality, ...row }) => [ordinality - 1, row]));
    return keys.map((key, index) => rowsByIndex.get(index) ?? null);
  }

  const getLoader = memoize(
    (client) => new DataLoader((keys) => findRows(client, keys), LOADER_OPTIONS),
    { cache: new WeakMap() },
  );
  return (client, key) => getLoader(client).load(key);
}
