import { notifyManager, useQueryClient } from "@tanstack/react-query";
import { useCallback, useSyncExternalStore } from "react";
import { API_QUERY_KEY } from "../api/queryClient.js";

const FAILED_REFRESH_FILTER = {
  queryKey: API_QUERY_KEY,
  type: "active",
  predicate: ({ state }) => state.data !== undefined && state.status === "error",
};

/** Returns true while the page shows data whose last refresh failed. */
export function useHasStaleData() {
  const cache = useQueryClient().getQueryCache();
  // The cache also notifies during a render, so its calls are deferred.
  const subscribe = useCallback(
    (listener) => cache.subscribe(notifyManager.batchCalls(listener)),
    [cache],
  );
  return useSyncExternalStore(subscribe, () => cache.findAll(FAILED_REFRESH_FILTER).length > 0);
}
