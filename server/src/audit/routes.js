import { AUDIT_ACTIONS, AUDIT_SUBJECT_TYPES } from "@kolikry/domain";
import {
  createEnumSchema,
  createPageQuerySchema,
  DATE_SCHEMA,
  UUID_SCHEMA,
} from "../platform/schemas.js";
import { createAdministratorOptions } from "../reviewers/access.js";
import { getAuditLog } from "./service.js";

const AUDIT_QUERY_SCHEMA = createPageQuerySchema({
  reviewerId: UUID_SCHEMA,
  action: createEnumSchema(AUDIT_ACTIONS),
  subjectType: createEnumSchema(AUDIT_SUBJECT_TYPES),
  subjectId: UUID_SCHEMA,
  from: DATE_SCHEMA,
  to: DATE_SCHEMA,
});

export function registerAuditRoute(server, dependencies) {
  const options = createAdministratorOptions({ querystring: AUDIT_QUERY_SCHEMA });
  server.get("/admin/audit-entries", options, (request) =>
    getAuditLog(dependencies, request.query),
  );
}
