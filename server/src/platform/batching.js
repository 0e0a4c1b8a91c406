import DataLoader from "dataloader";
import memoize from "memoize";
import sql from "sql-template-tag";

const LOADER_OPTIONS = { cache: false, batchScheduleFn: (callback) => setImmediate(callback) };

/** The SELECT hides the number of `values` from the planner, which then reuses one plan. */
export function createArrayParameter(elementType, values) {
  return sql`(SELECT ${values}::${elementType}[])`;
}

/**
 * Returns `queryRow(client, input)`, whose calls in one event-loop iteration share one statement:
 * under load, the round trips cost more than the queries. `createStatement(inputs)` selects at most
 * one row per input, with that input's 1-based index as `ordinality`. An input without a row gets
 * null, and an input that PostgreSQL refuses fails its whole batch.
 */
export function createBatchedQuery(createStatement) {
  async function queryBatch(client, inputs) {
    const rows = await client.queryRows(createStatement(inputs));
    const rowsByIndex = new Map(rows.map(({ ordinality, ...row }) => [ordinality - 1, row]));
    return inputs.map((input, index) => rowsByIndex.get(index) ?? null);
  }

  const getLoader = memoize(
    (client) => new DataLoader((inputs) => queryBatch(client, inputs), LOADER_OPTIONS),
    { cache: new WeakMap() },
  );
  return (client, input) => getLoader(client).load(input);
}

/**
 * Returns a batched `findRow(client, key)`, which resolves to the first row of `selectRow(keyColumn)`,
 * or null. `keyColumn` is an SQL reference to the key, whose SQL type is `keyType`.
 */
export function createBatchedLookup(keyType, selectRow) {
  return createBatchedQuery(
    (keys) => sql`
      SELECT ordinality, match.*
      FROM unnest(${createArrayParameter(keyType, keys)}) WITH ORDINALITY AS batch (key),
        LATERAL (${selectRow(sql`batch.key`)} LIMIT 1) AS match`,
  );
}
