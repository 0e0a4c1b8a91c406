import { publishEvents } from "../platform/events.js";
import { appendToLedger } from "./queries.js";

/** Sends the wallet to the courier of each of `records`, when `transaction` commits. */
export function publishWalletEvents(transaction, records) {
  const events = records.map(({ courierId }) => ({ type: "wallet", courierId }));
  return publishEvents(transaction, events);
}

/**
 * Appends `entries` ({courierId, type, amountGnf, deliveryId or withdrawalId, createdAt}) to the ledger
 * and applies them to the wallets. Nothing else changes a balance. The caller has locked the couriers.
 */
export async function recordTransactions(transaction, entries) {
  await appendToLedger(transaction, entries);
  await publishWalletEvents(transaction, entries);
}

export function recordTransaction(transaction, entry) {
  return recordTransactions(transaction, [entry]);
}
