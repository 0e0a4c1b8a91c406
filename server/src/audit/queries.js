import sql, { empty } from "sql-template-tag";
import { createDateRangeCondition } from "../platform/dateRanges.js";
import { queryPage } from "../platform/pagination.js";

export async function insertAuditEntries(client, entries) {
  const { reviewerId, action, subjectType, subjectIds, createdAt } = entries;
  await client.executeStatement(sql`
    INSERT INTO audit_entries (reviewer_id, action, subject_type, subject_id, created_at)
    SELECT ${reviewerId}, ${action}, ${subjectType}, unnest(${subjectIds}::uuid[]), ${createdAt}`);
}

/** Names are joined when read, so that those of deleted couriers disappear from the log. */
export function listAuditEntries(client, query) {
  const { reviewerId, action, subjectType, subjectId, from, to, cursor, limit } = query;
  const statement = sql`
    SELECT entry.*, author.full_name AS reviewer_name, couriers.id AS courier_id,
      coalesce(couriers.full_name, reviewers.full_name, merchants.name) AS subject_name
    FROM audit_entries AS entry
    LEFT JOIN reviewers AS author ON author.id = entry.reviewer_id
    LEFT JOIN reviewers ON reviewers.id = entry.subject_id
    LEFT JOIN merchants ON merchants.id = entry.subject_id
    LEFT JOIN withdrawals ON withdrawals.id = entry.subject_id
    LEFT JOIN couriers ON couriers.id = coalesce(withdrawals.courier_id, entry.subject_id)
      AND couriers.status <> 'deleted'
    WHERE true
      ${reviewerId ? sql`AND entry.reviewer_id = ${reviewerId}` : empty}
      ${action ? sql`AND entry.action = ${action}` : empty}
      ${subjectType ? sql`AND entry.subject_type = ${subjectType}` : empty}
      ${subjectId ? sql`AND entry.subject_id = ${subjectId}` : empty}
      AND ${createDateRangeCondition(sql`entry.created_at`, { from, to })}`;
  return queryPage(client, statement, { sortKey: "createdAt", cursor, limit });
}
