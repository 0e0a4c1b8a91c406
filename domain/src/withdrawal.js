import { MIN_WITHDRAWAL_GNF } from "./limits.js";

/** Returns the error code that prevents withdrawing `amountGnf`, or null. */
export function getWithdrawalRefusal({ amountGnf, balanceGnf, hasOpenWithdrawal }) {
  if (amountGnf < MIN_WITHDRAWAL_GNF) return "below_minimum";
  if (hasOpenWithdrawal) return "open_withdrawal";
  if (amountGnf > balanceGnf) return "insufficient_balance";
  return null;
}

/** Returns true when `balanceGnf` is positive but too small for a courier's own withdrawal. */
export function isRemainderBelowMinimum(balanceGnf) {
  return balanceGnf > 0 && balanceGnf < MIN_WITHDRAWAL_GNF;
}
