import { MAX_REFERENCE_LENGTH, normalizeText, SHORT_ID_LENGTH } from "@kolikry/domain";
import sql from "sql-template-tag";
import { createTextSchema } from "./schemas.js";

const UUID_DIGIT_COUNT = 32;
// Hexadecimal digits, which people may split into groups when they read them out.
const SHORT_ID_PATTERN = new RegExp(`(?<![\\p{L}\\d])(?:[\\da-f][ -]?){${SHORT_ID_LENGTH}}`, "iu");

export const SHORT_ID_SEARCH_SCHEMA = createTextSchema(MAX_REFERENCE_LENGTH);

/**
 * Returns the SQL condition that `idColumn` starts with the short ID in `search`, such as
 * "Réf. 3FA8 5F64" or a whole UUID. It is a range, so that it uses the primary key.
 */
export function createShortIdCondition(idColumn, search) {
  const [match] = SHORT_ID_PATTERN.exec(normalizeText(search)) ?? [];
  if (!match) return sql`false`;
  const prefix = match.replace(/[ -]/g, "");
  const [minId, maxId] = ["0", "f"].map((digit) => prefix.padEnd(UUID_DIGIT_COUNT, digit));
  return sql`${idColumn} BETWEEN ${minId} AND ${maxId}`;
}
