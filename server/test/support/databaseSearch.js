import sql, { raw } from "sql-template-tag";

/** Returns "TABLE: text" for each of `texts` that a table holds in any letter case, or as bytes. */
export async function searchDatabase({ database }, texts) {
  const tables = await database.queryRows(sql`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`);
  const matches = [];
  for (const { name } of tables) {
    const rows = await database.queryRows(sql`
      SELECT DISTINCT term
      FROM ${raw(name)} AS stored_row, json_each_text(to_json(stored_row)) AS cell,
        unnest(${texts}::text[]) AS term
      WHERE strpos(lower(cell.value), lower(term)) > 0
        OR strpos(cell.value, encode(convert_to(term, 'UTF8'), 'hex')) > 0`);
    matches.push(...rows.map(({ term }) => `${name}: ${term}`));
  }
  return matches;
}
