import { useState } from "react";

/** `isRefreshing` is true only during the user's own pull, not during a background refetch. */
export function usePullToRefresh(...refetchFunctions) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    await Promise.allSettled(refetchFunctions.map((refetch) => refetch()));
    setIsRefreshing(false);
  }

  return { isRefreshing, refresh };
}
