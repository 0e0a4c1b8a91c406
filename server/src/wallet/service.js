import { addDays, EARNINGS_CHART_DAYS, toConakryDate } from "@kolikry/domain";
import { findOpenWithdrawal } from "../withdrawals/queries.js";
import { findWallet, listDailyTotals, listTransactions } from "./queries.js";

async function getDailyEarnings(client, courierId, today) {
  const from = addDays(today, 1 - EARNINGS_CHART_DAYS);
  const totals = await listDailyTotals(client, courierId, { from, to: today });
  return Array.from({ length: EARNINGS_CHART_DAYS }, (_, dayIndex) => {
    const date = addDays(from, dayIndex);
    return totals.find((total) => total.date === date) ?? { date, earnedGnf: 0, completedCount: 0 };
  });
}

export function getWallet({ database, clock }, courierId) {
  return database.readSnapshot(async (snapshot) => {
    const wallet = await findWallet(snapshot, courierId);
    const dailyEarnings = await getDailyEarnings(snapshot, courierId, toConakryDate(clock.now()));
    const openWithdrawal = await findOpenWithdrawal(snapshot, courierId);
    return { ...wallet, today: dailyEarnings.at(-1), dailyEarnings, openWithdrawal };
  });
}

export function getTransactions({ database }, courierId, query) {
  return listTransactions(database, courierId, query);
}
