// A reviewer pays only what they have claimed, so these transitions are what prevents a double payment.
// Each takes a locked `withdrawal` and returns null, or the refusal code when it changed nothing.
import { publishEvent } from "../platform/events.js";
import { recordTransaction } from "../wallet/ledger.js";
import { auditWithdrawalAction } from "./access.js";
import { updateWithdrawal } from "./queries.js";

export async function applyClaim(dependencies, transaction, withdrawal, { reviewerId }) {
  const { id: withdrawalId, courierId, state, claimedBy } = withdrawal;
  if (state === "processing" && claimedBy === reviewerId) return null; // A retry after a lost response.
  if (state !== "requested") return "already_claimed";
  await updateWithdrawal(transaction, withdrawalId, {
    state: "processing",
    claimedBy: reviewerId,
    claimedAt: dependencies.clock.now(),
  });
  await publishEvent(transaction, { type: "wallet", courierId });
  const entry = { reviewerId, action: "withdrawal_claimed", withdrawalId };
  await auditWithdrawalAction(dependencies, transaction, entry);
  return null;
}

/** `settlement` is `{reviewerId, state: "paid", reference}` or `{reviewerId, state: "failed", failureReason}`. */
export async function applySettlement(dependencies, transaction, withdrawal, settlement) {
  const { id: withdrawalId, courierId, amountGnf } = withdrawal;
  const { reviewerId, ...values } = settlement;
  if (withdrawal.settledAt) return "already_settled";
  if (withdrawal.claimedBy !== reviewerId) return "not_claimant";
  const now = dependencies.clock.now();
  const isPaid = values.state === "paid";
  await updateWithdrawal(transaction, withdrawalId, { ...values, settledAt: now });
  if (isPaid) {
    await publishEvent(transaction, { type: "wallet", courierId });
  } else {
    const reversal = { courierId, type: "reversal", amountGnf, withdrawalId, createdAt: now };
    await recordTransaction(transaction, reversal);
  }
  const action = isPaid ? "withdrawal_paid" : "withdrawal_failed";
  await auditWithdrawalAction(dependencies, transaction, { reviewerId, action, withdrawalId });
  return null;
}
