import { AppError, isTransientError } from "./errors.js";
import { createLiveQuery } from "./liveQuery.js";

/** Holds the wallet, and sends withdrawal requests. */
export function createWallet({ device, api, queryClient }) {
  const query = createLiveQuery(queryClient, "wallet", api.getWallet);

  async function findWithdrawal(idempotencyKey) {
    try {
      const { items } = await api.listWithdrawals({ idempotencyKey });
      return items[0];
    } catch (error) {
      const message = `Lookup of idempotencyKey ${idempotencyKey} failed: ${error.message}`;
      throw new AppError("withdrawal_unconfirmed", message);
    }
  }

  async function sendWithdrawal(input, idempotencyKey) {
    try {
      return await api.createWithdrawal(input, idempotencyKey);
    } catch (error) {
      const withdrawal = isTransientError(error) && (await findWithdrawal(idempotencyKey));
      if (withdrawal) return withdrawal;
      throw error;
    } finally {
      query.refreshData();
    }
  }

  /**
   * Returns the `requestWithdrawal` function for one form. It sends equal inputs under one
   * idempotency key, so neither a double tap nor a retry can withdraw twice.
   */
  function createWithdrawalRequester() {
    let attempt = null;

    return function requestWithdrawal({ amountGnf, operator, number }) {
      const input = { amountGnf, operator, number };
      const serializedInput = JSON.stringify(input);
      if (attempt?.request) return attempt.request;
      if (attempt?.serializedInput !== serializedInput) {
        attempt = { serializedInput, idempotencyKey: device.system.createUuid() };
      }
      attempt.request = sendWithdrawal(input, attempt.idempotencyKey).finally(() => {
        attempt.request = null;
      });
      return attempt.request;
    };
  }

  return { ...query, createWithdrawalRequester };
}
