import { ApiError, createNotFoundError } from "../platform/errors.js";
import { lockWithdrawals } from "./queries.js";

/** Locks and returns the withdrawals. Throws not_found unless every ID exists. */
export async function lockExistingWithdrawals(transaction, withdrawalIds) {
  const withdrawals = await lockWithdrawals(transaction, withdrawalIds);
  const lockedIds = new Set(withdrawals.map(({ id }) => id));
  const missingId = withdrawalIds.find((id) => !lockedIds.has(id.toLowerCase()));
  if (missingId) throw createNotFoundError("Withdrawal", missingId);
  return withdrawals;
}

export function createWithdrawalError(code, { id, state, claimedBy }) {
  return new ApiError(code, `Withdrawal ${id} has state ${state} and claimedBy ${claimedBy}`);
}
