import { isRemainderBelowMinimum, MIN_WITHDRAWAL_GNF, VERIFIED_STATUSES } from "@kolikry/domain";
import { auditAction } from "../audit/service.js";
import { lockCourierInStatus } from "../courierAdmin/access.js";
import { ApiError, createValidationError } from "../platform/errors.js";
import { parseOptionalText, requireReason } from "../platform/freeText.js";
import { findReviewer } from "../reviewers/queries.js";
import { findWallet } from "../wallet/queries.js";
import { findOpenWithdrawal } from "../withdrawals/queries.js";
import { openWithdrawal } from "../withdrawals/service.js";
import { createWithdrawalError, lockExistingWithdrawals } from "./access.js";
import { findPayout, updateWithdrawals } from "./queries.js";
import { CLAIM_TRANSITION, SETTLEMENT_TRANSITION } from "./transitions.js";

/** Returns the changed withdrawal, or throws the refusal of `transition`. */
function changeWithdrawal(dependencies, withdrawalId, transition, values) {
  return dependencies.database.runTransaction(async (transaction) => {
    const [withdrawal] = await lockExistingWithdrawals(transaction, [withdrawalId]);
    const refusal = transition.getRefusal(withdrawal, values.reviewerId);
    if (refusal) throw createWithdrawalError(refusal, withdrawal);
    await transition.applyChange(dependencies, transaction, [withdrawal], values);
    return findPayout(transaction, withdrawalId);
  });
}

/** Returns `{withdrawalIds, refusals: [{id, code}]}`: a refused row does not prevent the others. */
function changeWithdrawals(dependencies, withdrawalIds, transition, values) {
  return dependencies.database.runTransaction(async (transaction) => {
    const withdrawals = [];
    const refusals = [];
    for (const withdrawal of await lockExistingWithdrawals(transaction, withdrawalIds)) {
      const code = transition.getRefusal(withdrawal, values.reviewerId);
      if (code) refusals.push({ id: withdrawal.id, code });
      else withdrawals.push(withdrawal);
    }
    await transition.applyChange(dependencies, transaction, withdrawals, values);
    return { withdrawalIds: withdrawals.map(({ id }) => id), refusals };
  });
}

function parseSettlement(reviewerId, { state, reference, reason }) {
  return state === "paid"
    ? { reviewerId, state, reference: parseOptionalText(reference) }
    : { reviewerId, state, failureReason: requireReason(reason) };
}

export function claimWithdrawal(dependencies, reviewerId, withdrawalId) {
  return changeWithdrawal(dependencies, withdrawalId, CLAIM_TRANSITION, { reviewerId });
}

export function claimWithdrawals(dependencies, reviewerId, { withdrawalIds }) {
  return changeWithdrawals(dependencies, withdrawalIds, CLAIM_TRANSITION, { reviewerId });
}

export function settleWithdrawal(dependencies, reviewerId, withdrawalId, input) {
  const settlement = parseSettlement(reviewerId, input);
  return changeWithdrawal(dependencies, withdrawalId, SETTLEMENT_TRANSITION, settlement);
}

export function settleWithdrawals(dependencies, reviewerId, { withdrawalIds, ...input }) {
  const settlement = parseSettlement(reviewerId, input);
  return changeWithdrawals(dependencies, withdrawalIds, SETTLEMENT_TRANSITION, settlement);
}

/** Moves a claim from `expectedClaimantId` to `claimantId`, and out of the export that held it. */
export function reassignWithdrawal(dependencies, reviewerId, withdrawalId, input) {
  const { database, clock } = dependencies;
  const { claimantId, expectedClaimantId } = input;
  return database.runTransaction(async (transaction) => {
    const [withdrawal] = await lockExistingWithdrawals(transaction, [withdrawalId]);
    if (withdrawal.settledAt) throw createWithdrawalError("already_settled", withdrawal);
    if (withdrawal.claimedBy !== expectedClaimantId) {
      throw createWithdrawalError("invalid_status", withdrawal);
    }
    const claimant = await findReviewer(transaction, claimantId);
    if (claimant?.status !== "active" || claimant.id === withdrawal.claimedBy) {
      const message = `claimantId ${claimantId} must be another active reviewer`;
      throw createValidationError({ claimantId: "invalid" }, message);
    }
    const values = { claimedBy: claimantId, reassignedAt: clock.now(), exportId: null };
    await updateWithdrawals(transaction, [withdrawal], values);
    const entry = { reviewerId, action: "withdrawal_reassigned", subjectId: withdrawal.id };
    await auditAction(dependencies, transaction, entry);
    return findPayout(transaction, withdrawalId);
  });
}

/** Withdraws a whole balance that is below the minimum, so that the account can be deleted. */
export function openClosingWithdrawal(dependencies, reviewerId, courierId) {
  const { database, clock } = dependencies;
  return database.runTransaction(async (transaction) => {
    const courier = await lockCourierInStatus(transaction, courierId, VERIFIED_STATUSES);
    if (await findOpenWithdrawal(transaction, courierId)) {
      throw new ApiError("open_withdrawal", `Courier ${courierId} already has an open withdrawal`);
    }
    const { balanceGnf } = await findWallet(transaction, courierId);
    if (!isRemainderBelowMinimum(balanceGnf)) {
      const message = `balanceGnf ${balanceGnf} must be above 0 and below ${MIN_WITHDRAWAL_GNF}`;
      throw new ApiError("balance_not_closable", message);
    }
    const withdrawal = await openWithdrawal(transaction, {
      courierId,
      amountGnf: balanceGnf,
      operator: courier.momoOperator,
      number: courier.momoNumber,
      isClosing: true,
      createdAt: clock.now(),
    });
    const entry = { reviewerId, action: "closing_withdrawal_opened", subjectId: withdrawal.id };
    await auditAction(dependencies, transaction, entry);
    return findPayout(transaction, withdrawal.id);
  });
}
