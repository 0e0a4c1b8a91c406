// Sliding-window limits on the rows of a table with a `created_at` column. A limit is
// `{scope, filter, maxCount, windowMs, code?}`, and counts the rows whose columns equal `filter`.
import { SECOND_MS } from "@kolikry/domain";
import sql, { join } from "sql-template-tag";
import { acquireAdvisoryLock } from "./advisoryLocks.js";
import { subtractDuration } from "./clock.js";
import { ApiError } from "./errors.js";
import { toIdentifier } from "./rows.js";

/** Returns the time until the limit allows another row, or 0 if it does at `now`. */
async function getRetryAfterMs(client, tableName, { filter, maxCount, windowMs }, now) {
  const windowStart = subtractDuration(now, windowMs);
  const conditions = [
    sql`created_at > ${windowStart}`,
    ...Object.entries(filter).map(([name, value]) => sql`${toIdentifier(name)} = ${value}`),
  ];
  const oldestRow = await client.queryRow(sql`
    SELECT created_at FROM ${toIdentifier(tableName)} WHERE ${join(conditions, " AND ")}
    ORDER BY created_at DESC OFFSET ${maxCount - 1} LIMIT 1`);
  return oldestRow ? oldestRow.createdAt - windowStart : 0;
}

function createRateLimitError({ scope, maxCount, windowMs, retryAfterMs, code = "rate_limited" }) {
  const message = `This ${scope} has reached its limit of ${maxCount} per ${windowMs / SECOND_MS} s`;
  return new ApiError(code, message, { retryAfterSeconds: Math.ceil(retryAfterMs / SECOND_MS) });
}

/** Throws unless one more row of `tableName`, which the caller then inserts, fits all `limits`. */
export async function enforceRateLimits({ clock }, transaction, tableName, limits) {
  // Serializes requests across processes, so that parallel ones cannot exceed a limit.
  await acquireAdvisoryLock(transaction, tableName);
  const now = clock.now();
  const results = [];
  for (const limit of limits) {
    const retryAfterMs = await getRetryAfterMs(transaction, tableName, limit, now);
    results.push({ ...limit, retryAfterMs });
  }
  const [strictestLimit] = results.sort((left, right) => right.retryAfterMs - left.retryAfterMs);
  if (strictestLimit.retryAfterMs > 0) throw createRateLimitError(strictestLimit);
}
