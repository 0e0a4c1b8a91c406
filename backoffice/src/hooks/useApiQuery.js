import { SECOND_MS } from "@kolikry/domain";
import { useQuery } from "@tanstack/react-query";
import { api } from "../api/client.js";
import { API_QUERY_KEY } from "../api/queryClient.js";
import { useSession } from "../context/SessionContext.jsx";

const REFRESH_INTERVAL_MS = 10 * SECOND_MS;

/** Reads `path` with the parameters `query`, and refreshes it while the session lasts. */
export function useApiQuery(path, query, options) {
  const { isExpired } = useSession();
  return useQuery({
    queryKey: [...API_QUERY_KEY, path, query],
    queryFn: () => api.get(path, query),
    refetchInterval: isExpired ? false : REFRESH_INTERVAL_MS,
    ...options,
  });
}
