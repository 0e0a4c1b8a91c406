import sql from "sql-template-tag";
import { queryPage } from "../platform/pagination.js";
import { updateRow } from "../platform/rows.js";

export function listPendingApplications(client, { cursor, limit }) {
  const statement = sql`
    SELECT id, full_name, vehicle_type, submitted_at, reviewed_at
    FROM couriers WHERE status = 'pending'`;
  const page = { sortKey: "submittedAt", direction: "ascending", cursor, limit };
  return queryPage(client, statement, page);
}

export function updateDocument(client, documentId, values) {
  return updateRow(client, "documents", documentId, values);
}
