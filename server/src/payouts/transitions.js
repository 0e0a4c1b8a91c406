// A reviewer pays only what they have claimed, so these transitions are what prevents a double payment.
// `getRefusal` returns the error code for one locked withdrawal, or null. `applyChange` takes the rest.
import { isClaimedBy } from "@kolikry/domain";
import { auditBatchAction } from "../audit/service.js";
import { publishWalletEvents, recordTransactions } from "../wallet/ledger.js";
import { updateWithdrawals } from "./queries.js";

function reverseWithdrawals(transaction, withdrawals, createdAt) {
  const reversals = withdrawals.map(({ id, courierId, amountGnf }) => ({
    courierId,
    type: "reversal",
    amountGnf,
    withdrawalId: id,
    createdAt,
  }));
  return recordTransactions(transaction, reversals);
}

export const CLAIM_TRANSITION = {
  getRefusal(withdrawal, reviewerId) {
    const isRetry = isClaimedBy(withdrawal, reviewerId);
    return withdrawal.state === "requested" || isRetry ? null : "already_claimed";
  },

  async applyChange(dependencies, transaction, candidates, { reviewerId }) {
    const withdrawals = candidates.filter(({ state }) => state === "requested");
    const values = {
      state: "processing",
      claimedBy: reviewerId,
      claimedAt: dependencies.clock.now(),
    };
    await updateWithdrawals(transaction, withdrawals, values);
    await publishWalletEvents(transaction, withdrawals);
    const entry = { reviewerId, action: "withdrawal_claimed", subjects: withdrawals };
    await auditBatchAction(dependencies, transaction, entry);
  },
};

export const SETTLEMENT_TRANSITION = {
  getRefusal(withdrawal, reviewerId) {
    if (withdrawal.settledAt) return "already_settled";
    return isClaimedBy(withdrawal, reviewerId) ? null : "not_claimant";
  },

  /** `values` is `{state: "paid", reference}` or `{state: "failed", failureReason}`. */
  async applyChange(dependencies, transaction, withdrawals, { reviewerId, ...values }) {
    const settledAt = dependencies.clock.now();
    const isPaid = values.state === "paid";
    await updateWithdrawals(transaction, withdrawals, { ...values, settledAt });
    if (isPaid) await publishWalletEvents(transaction, withdrawals);
    else await reverseWithdrawals(transaction, withdrawals, settledAt);
    const action = isPaid ? "withdrawal_paid" : "withdrawal_failed";
    const entry = { reviewerId, action, subjects: withdrawals };
    await auditBatchAction(dependencies, transaction, entry);
  },
};
