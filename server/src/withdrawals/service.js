import { getWithdrawalRefusal, MIN_WITHDRAWAL_GNF, parsePhoneNumber } from "@kolikry/domain";
import { lockSignedInCourier } from "../couriers/access.js";
import { ApiError, createNotFoundError, createValidationError } from "../platform/errors.js";
import { MOBILE_NUMBER_REQUIREMENT } from "../platform/validation.js";
import { recordTransaction } from "../wallet/ledger.js";
import { findWallet } from "../wallet/queries.js";
import {
  findOpenWithdrawal,
  findWithdrawal,
  findWithdrawalByKey,
  insertWithdrawal,
  listWithdrawals,
} from "./queries.js";

async function assertWithdrawalIsAllowed(transaction, courierId, amountGnf) {
  const { balanceGnf } = await findWallet(transaction, courierId);
  const hasOpenWithdrawal = (await findOpenWithdrawal(transaction, courierId)) !== null;
  const refusal = getWithdrawalRefusal({ amountGnf, balanceGnf, hasOpenWithdrawal });
  const messages = {
    below_minimum: `amountGnf ${amountGnf} is below the minimum of ${MIN_WITHDRAWAL_GNF}`,
    open_withdrawal: `Courier ${courierId} already has an open withdrawal`,
    insufficient_balance: `amountGnf ${amountGnf} exceeds balanceGnf ${balanceGnf}`,
  };
  if (refusal) throw new ApiError(refusal, messages[refusal]);
}

function assertSameRequest(withdrawal, values) {
  if (Object.keys(values).every((field) => values[field] === withdrawal[field])) return;
  const message = `Idempotency-Key belongs to withdrawal ${withdrawal.id}, which has other values`;
  throw new ApiError("idempotency_conflict", message);
}

/** Inserts a withdrawal with `values` and debits it. The caller has locked the courier. */
export async function openWithdrawal(transaction, values) {
  const { id, courierId, amountGnf, createdAt } = await insertWithdrawal(transaction, values);
  await recordTransaction(transaction, {
    courierId,
    type: "withdrawal",
    amountGnf: -amountGnf,
    withdrawalId: id,
    createdAt,
  });
  return findWithdrawal(transaction, courierId, id);
}

export async function requestWithdrawal({ database, clock }, courierId, input) {
  const { amountGnf, operator, idempotencyKey } = input;
  const number = parsePhoneNumber(input.number);
  if (!number) {
    throw createValidationError({ number: "invalid_phone" }, `number ${MOBILE_NUMBER_REQUIREMENT}`);
  }
  const values = { courierId, amountGnf, operator, number };

  return database.runTransaction(async (transaction) => {
    await lockSignedInCourier(transaction, courierId);
    const existingWithdrawal = await findWithdrawalByKey(transaction, courierId, idempotencyKey);
    if (existingWithdrawal) {
      assertSameRequest(existingWithdrawal, values);
      return existingWithdrawal;
    }
    await assertWithdrawalIsAllowed(transaction, courierId, amountGnf);
    return openWithdrawal(transaction, { ...values, idempotencyKey, createdAt: clock.now() });
  });
}

export async function getWithdrawal({ database }, courierId, withdrawalId) {
  const withdrawal = await findWithdrawal(database, courierId, withdrawalId);
  if (!withdrawal) throw createNotFoundError("Withdrawal", withdrawalId);
  return withdrawal;
}

export function getWithdrawals({ database }, courierId, query) {
  return listWithdrawals(database, courierId, query);
}
