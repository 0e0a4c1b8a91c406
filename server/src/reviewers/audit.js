import { recordAuditEntry } from "../audit/queries.js";

/** Records that `actorId` applied `action` to the account `subjectId`, by default their own. */
export function auditAccountAction(
  { clock },
  transaction,
  { actorId, action, subjectId = actorId },
) {
  return recordAuditEntry(transaction, {
    reviewerId: actorId,
    action,
    subjectType: "reviewer",
    subjectId,
    createdAt: clock.now(),
  });
}
