import { ID_ROUTE_SCHEMA } from "../platform/schemas.js";
import { createAdministratorOptions } from "../reviewers/access.js";
import {
  claimWithdrawal,
  claimWithdrawals,
  openClosingWithdrawal,
  reassignWithdrawal,
  settleWithdrawal,
  settleWithdrawals,
} from "./actions.js";
import { createExport, downloadExport } from "./exports.js";
import {
  BATCH_SCHEMA,
  BATCH_SETTLEMENT_SCHEMA,
  DOWNLOAD_SCHEMA,
  LIST_SCHEMA,
  REASSIGNMENT_SCHEMA,
  SETTLEMENT_SCHEMA,
  SUMMARY_SCHEMA,
} from "./schemas.js";
import { getPayouts, getPayoutSummary } from "./service.js";

export function registerPayoutRoutes(server, dependencies) {
  server.get("/admin/withdrawals", { schema: LIST_SCHEMA }, ({ reviewer, query }) =>
    getPayouts(dependencies, reviewer.id, query),
  );

  server.get("/admin/withdrawals/summary", { schema: SUMMARY_SCHEMA }, ({ reviewer, query }) =>
    getPayoutSummary(dependencies, reviewer.id, query),
  );

  server.post("/admin/withdrawals/claim", { schema: BATCH_SCHEMA }, ({ reviewer, body }) =>
    claimWithdrawals(dependencies, reviewer.id, body),
  );

  server.post("/admin/withdrawals/:id/claim", { schema: ID_ROUTE_SCHEMA }, ({ reviewer, params }) =>
    claimWithdrawal(dependencies, reviewer.id, params.id),
  );

  server.post(
    "/admin/withdrawals/settle",
    { schema: BATCH_SETTLEMENT_SCHEMA },
    ({ reviewer, body }) => settleWithdrawals(dependencies, reviewer.id, body),
  );

  server.post(
    "/admin/withdrawals/:id/settle",
    { schema: SETTLEMENT_SCHEMA },
    ({ reviewer, params, body }) => settleWithdrawal(dependencies, reviewer.id, params.id, body),
  );

  server.post(
    "/admin/withdrawals/:id/reassign",
    createAdministratorOptions(REASSIGNMENT_SCHEMA),
    ({ reviewer, params, body }) => reassignWithdrawal(dependencies, reviewer.id, params.id, body),
  );

  server.post(
    "/admin/couriers/:id/closing-withdrawal",
    { schema: ID_ROUTE_SCHEMA },
    ({ reviewer, params }) => openClosingWithdrawal(dependencies, reviewer.id, params.id),
  );

  server.post("/admin/withdrawal-exports", { schema: BATCH_SCHEMA }, ({ reviewer, body }) =>
    createExport(dependencies, reviewer.id, body),
  );

  server.get(
    "/admin/withdrawal-exports/:id/file",
    { schema: DOWNLOAD_SCHEMA },
    async ({ reviewer, params, query }, reply) => {
      const csv = await downloadExport(dependencies, reviewer.id, params.id, query);
      return reply
        .type("text/csv; charset=utf-8")
        .header("Content-Disposition", "attachment")
        .send(csv);
    },
  );
}
