import { toConakryDate } from "@kolikry/domain";
import { useWallet } from "./useWallet.js";

const EMPTY_TOTAL = { earnedGnf: 0, completedCount: 0 };

/** Returns today's `{earnedGnf, completedCount}`, or null before the wallet has loaded. */
export function useTodayTotal() {
  const { data: wallet, dataUpdatedAt } = useWallet();
  if (!wallet) return null;
  // Both dates come from the phone's clock, so an error in that clock cancels out.
  const wasLoadedToday = toConakryDate(dataUpdatedAt) === toConakryDate(Date.now());
  return wasLoadedToday ? wallet.today : EMPTY_TOTAL;
}
