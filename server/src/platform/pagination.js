import sql, { empty } from "sql-template-tag";
import { createValidationError } from "./errors.js";
import { toIdentifier } from "./rows.js";
import { UUID_PATTERN } from "./schemas.js";

const DIRECTIONS = {
  ascending: { order: sql`ASC`, comparison: sql`>` },
  descending: { order: sql`DESC`, comparison: sql`<` },
};

function encodeCursor(timestamp, id) {
  return Buffer.from(`${timestamp.getTime()},${id}`).toString("base64url");
}

function decodeCursor(cursor) {
  const [epochMs, id] = Buffer.from(cursor, "base64url").toString().split(",");
  if (!/^\d{1,13}$/.test(epochMs) || !UUID_PATTERN.test(id)) {
    throw createValidationError({ cursor: "invalid" }, "cursor must be the nextCursor of a page");
  }
  return { timestamp: new Date(Number(epochMs)), id };
}

/**
 * Returns one page of `statement` as `{items, nextCursor}`, ordered by the timestamp `sortKey` and
 * then by `id`. `statement` selects both columns and has no ORDER BY or LIMIT.
 */
export async function queryPage(client, statement, page) {
  const { sortKey, direction = "descending", cursor, limit } = page;
  const { order, comparison } = DIRECTIONS[direction];
  const sortColumn = toIdentifier(sortKey);
  const start = cursor ? decodeCursor(cursor) : null;
  const rows = await client.queryRows(sql`
    SELECT * FROM (${statement}) AS page
    ${start ? sql`WHERE (${sortColumn}, id) ${comparison} (${start.timestamp}, ${start.id})` : empty}
    ORDER BY ${sortColumn} ${order}, id ${order}
    LIMIT ${limit + 1}`);
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const nextCursor = rows.length > limit ? encodeCursor(lastItem[sortKey], lastItem.id) : null;
  return { items, nextCursor };
}
