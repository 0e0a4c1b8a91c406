import { publishEvent } from "../platform/events.js";
import { addToWallet, insertTransaction } from "./queries.js";

/**
 * Appends `entry` ({courierId, type, amountGnf, deliveryId or withdrawalId, createdAt}) to the ledger
 * and applies it to the wallet. Nothing else changes a balance. The caller has locked the courier.
 */
export async function recordTransaction(transaction, entry) {
  await insertTransaction(transaction, entry);
  await addToWallet(transaction, entry);
  await publishEvent(transaction, { type: "wallet", courierId: entry.courierId });
}
