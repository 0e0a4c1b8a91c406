import { useState } from "react";

/** `isRefreshing` is true only during the user's own pull, not during a background refetch. */
export function usePullToRefresh(refetch) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return { isRefreshing, handleRefresh };
}
