import { addDays, EARNINGS_CHART_DAYS, toConakryDate } from "@kolikry/domain";
import { findWalletSummary, listTransactions } from "./queries.js";

export async function getWallet({ database, clock }, courierId) {
  const to = toConakryDate(clock.now());
  const from = addDays(to, 1 - EARNINGS_CHART_DAYS);
  const { dailyTotals, ...wallet } = await findWalletSummary(database, courierId, { from, to });
  const dailyEarnings = Array.from({ length: EARNINGS_CHART_DAYS }, (_, dayIndex) => {
    const date = addDays(from, dayIndex);
    return (
      dailyTotals.find((total) => total.date === date) ?? { date, earnedGnf: 0, completedCount: 0 }
    );
  });
  return { ...wallet, today: dailyEarnings.at(-1), dailyEarnings };
}

export function getTransactions({ database }, courierId, query) {
  return listTransactions(database, courierId, query);
}
