import { findCourier } from "../couriers/queries.js";
import { listDocuments } from "../documents/queries.js";
import { createNotFoundError } from "../platform/errors.js";
import { findWallet } from "../wallet/queries.js";
import { findOpenWithdrawal } from "../withdrawals/queries.js";
import { serializeReviewerDocument } from "./documents.js";
import { listCouriers, listDuplicates } from "./queries.js";

export function getCouriers({ database }, query) {
  return listCouriers(database, query);
}

/** Returns the courier with `documents`, `wallet`, `openWithdrawal` and `duplicates`. */
export function getCourierProfile({ database }, courierId) {
  return database.readSnapshot(async (snapshot) => {
    const courier = await findCourier(snapshot, courierId);
    if (!courier) throw createNotFoundError("Courier", courierId);
    const { lastLat, lastLon, ...profile } = courier;
    return {
      ...profile,
      documents: (await listDocuments(snapshot, courierId)).map(serializeReviewerDocument),
      wallet: await findWallet(snapshot, courierId),
      openWithdrawal: await findOpenWithdrawal(snapshot, courierId),
      duplicates: await listDuplicates(snapshot, courier),
    };
  });
}
