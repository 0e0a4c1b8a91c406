import { listAuditEntries } from "./queries.js";

export function getAuditLog({ database }, query) {
  return listAuditEntries(database, query);
}
