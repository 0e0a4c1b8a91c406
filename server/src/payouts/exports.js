// Creating an export and downloading it are separate calls, so that a lost download can be repeated.
import { randomUUID } from "node:crypto";
import { canExportWithdrawal } from "@kolikry/domain";
import { ApiError } from "../platform/errors.js";
import { auditWithdrawalAction, lockExistingWithdrawals } from "./access.js";
import { formatPayoutCsv } from "./csv.js";
import { listExportedPayouts, updateWithdrawal } from "./queries.js";

/** Returns `{id, withdrawalIds}` of a new export of those `withdrawalIds` that are exportable. */
export function createExport(dependencies, reviewerId, { withdrawalIds }) {
  const { database, clock } = dependencies;
  return database.runTransaction(async (transaction) => {
    const exportedIds = (await lockExistingWithdrawals(transaction, withdrawalIds))
      .filter((withdrawal) => canExportWithdrawal(withdrawal, reviewerId))
      .map(({ id }) => id);
    if (exportedIds.length === 0) {
      const message = `withdrawalIds has no claim of reviewer ${reviewerId} that was never exported or reassigned`;
      throw new ApiError("nothing_to_export", message);
    }
    const values = { exportId: randomUUID(), exportedAt: clock.now() };
    for (const withdrawalId of exportedIds) {
      await updateWithdrawal(transaction, withdrawalId, values);
      const entry = { reviewerId, action: "withdrawal_exported", withdrawalId };
      await auditWithdrawalAction(dependencies, transaction, entry);
    }
    return { id: values.exportId, withdrawalIds: exportedIds };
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
    for (const { id: withdrawalId } of payouts) {
      const entry = { reviewerId, action: "withdrawal_downloaded", withdrawalId };
      await auditWithdrawalAction(dependencies, transaction, entry);
    }
    return formatPayoutCsv(payouts, locale);
  });
}
