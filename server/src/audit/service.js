import { AUDIT_ACTIONS_BY_SUBJECT_TYPE, AUDIT_SUBJECT_TYPES } from "@kolikry/domain";
import { insertAuditEntries, listAuditEntries } from "./queries.js";

function getSubjectType(action) {
  return AUDIT_SUBJECT_TYPES.find((type) => AUDIT_ACTIONS_BY_SUBJECT_TYPE[type].includes(action));
}

/** Records that `reviewerId` applied `action` to each of `subjects`, which are rows with an `id`. */
export function auditBatchAction({ clock }, client, { reviewerId, action, subjects }) {
  return insertAuditEntries(client, {
    reviewerId,
    action,
    subjectType: getSubjectType(action),
    subjectIds: subjects.map(({ id }) => id),
    createdAt: clock.now(),
  });
}

export function auditAction(dependencies, client, { reviewerId, action, subjectId }) {
  const subjects = [{ id: subjectId }];
  return auditBatchAction(dependencies, client, { reviewerId, action, subjects });
}

export function getAuditLog({ database }, query) {
  return listAuditEntries(database, query);
}
