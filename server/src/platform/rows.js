import pg from "pg";
import sql, { join, raw } from "sql-template-tag";

/** Returns the quoted snake_case SQL identifier for a camelCase `name`. */
export function toIdentifier(name) {
  return raw(pg.escapeIdentifier(name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)));
}

/** Inserts `values`, keyed by camelCase column name, and returns the new row. */
export function insertRow(client, tableName, values) {
  return client.queryRow(sql`
    INSERT INTO ${toIdentifier(tableName)} (${join(Object.keys(values).map(toIdentifier))})
    VALUES (${join(Object.values(values))})
    RETURNING *`);
}

/** Sets `values`, keyed by camelCase column name, on the rows with `ids` and returns those rows. */
export function updateRows(client, tableName, ids, values) {
  const assignments = Object.entries(values).map(
    ([name, value]) => sql`${toIdentifier(name)} = ${value}`,
  );
  return client.queryRows(sql`
    UPDATE ${toIdentifier(tableName)} SET ${join(assignments)} WHERE id = ANY(${ids}) RETURNING *`);
}

/** Returns the updated row, or null. */
export async function updateRow(client, tableName, id, values) {
  const [row = null] = await updateRows(client, tableName, [id], values);
  return row;
}
