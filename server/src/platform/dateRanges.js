import { addDays, getStartOfDay } from "@kolikry/domain";
import sql from "sql-template-tag";

/** Returns the SQL condition that `column` is within the optional dates `from` and `to`, inclusive. */
export function createDateRangeCondition(column, { from, to }) {
  const lowerBound = from ? sql`${column} >= ${getStartOfDay(from)}` : sql`true`;
  const upperBound = to ? sql`${column} < ${getStartOfDay(addDays(to, 1))}` : sql`true`;
  return sql`${lowerBound} AND ${upperBound}`;
}
