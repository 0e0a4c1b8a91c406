import { getStartOfDay, toConakryDate } from "@kolikry/domain";
import { listOpenExports, listPayouts, searchPayouts, sumWithdrawals } from "./queries.js";

/** A `search` by short ID covers every withdrawal, whatever the other filters. */
export function getPayouts({ database }, reviewerId, query) {
  return query.search ? searchPayouts(database, query) : listPayouts(database, reviewerId, query);
}

export function getPayoutSummary({ database, clock }, reviewerId, { operator }) {
  const settledSince = getStartOfDay(toConakryDate(clock.now()));
  return database.readSnapshot(async (snapshot) => ({
    requested: await sumWithdrawals(snapshot, { state: "requested", operator }),
    processing: await sumWithdrawals(snapshot, { state: "processing", operator }),
    paidToday: await sumWithdrawals(snapshot, { state: "paid", operator, settledSince }),
    openExports: await listOpenExports(snapshot, reviewerId),
  }));
}
