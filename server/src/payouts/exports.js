// Creating an export and downloading it are separate calls, so that a lost download can be repeated.
import { randomUUID } from "node:crypto";
import { canExportWithdrawal } from "@kolikry/domain";
import { auditBatchAction } from "../audit/service.js";
import { ApiError } from "../platform/errors.js";
import { lockExistingWithdrawals } from "./access.js";
import { formatPayoutCsv } from "./csv.js";
import { listExportedPayouts, updateWithdrawals } from "./queries.js";

/** Returns `{id, withdrawalIds}` of a new export of those `withdrawalIds` that are exportable. */
export function createExport(dependencies, reviewerId, { withdrawalIds }) {
  const { database, clock } = dependencies;
  return database.runTransaction(async (transaction) => {
    const candidates = await lockExistingWithdrawals(transaction, withdrawalIds);
    const withdrawals = candidates.filter((candidate) =>
      canExportWithdrawal(candidate, reviewerId),
    );
    if (withdrawals.length === 0) {
      const message = `withdrawalIds has no claim of reviewer ${reviewerId} that was never exported or reassigned`;
      throw new ApiError("nothing_to_export", message);
    }
    const exportId = randomUUID();
    await updateWithdrawals(transaction, withdrawals, { exportId, exportedAt: clock.now() });
    const entry = { reviewerId, action: "withdrawal_exported", subjects: withdrawals };
    await auditBatchAction(dependencies, transaction, entry);
    return { id: exportId, withdrawalIds: withdrawals.map(({ id }) => id) };
  });
}

/** Returns as CSV the rows of the export that `reviewerId` has yet to settle. */
export function downloadExport(dependencies, reviewerId, exportId, { locale }) {
  return dependencies.database.runTransaction(async (transaction) => {
    const payouts = await listExportedPayouts(transaction, reviewerId, exportId);
    if (payouts.length === 0) {
      const message = `Export ${exportId} has no open claim of reviewer ${reviewerId}`;
      throw new ApiError("nothing_to_export", message);
    }
    const entry = { reviewerId, action: "withdrawal_downloaded", subjects: payouts };
    await auditBatchAction(dependencies, transaction, entry);
    return formatPayoutCsv(payouts, locale);
  });
}
