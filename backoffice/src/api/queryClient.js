import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";

export const SESSION_QUERY_KEY = ["session"];
/** The key prefix of every query but the session's. */
export const API_QUERY_KEY = ["api"];

const TRANSIENT_ERROR_CODES = ["network_error", "service_unavailable"];
const ACCESS_ERROR_CODES = ["unauthorized", "forbidden"];

/** An access refusal means that the session has ended or that the reviewer's role has changed. */
function refetchSessionOnAccessError(error) {
  if (ACCESS_ERROR_CODES.includes(error.code)) {
    queryClient.invalidateQueries({ queryKey: SESSION_QUERY_KEY });
  }
}

// The default network mode would hold an offline mutation, such as a payment, and send it later.
export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: refetchSessionOnAccessError }),
  mutationCache: new MutationCache({ onError: refetchSessionOnAccessError }),
  defaultOptions: {
    queries: {
      networkMode: "always",
      refetchOnReconnect: true,
      retry: (retryCount, error) => retryCount < 1 && TRANSIENT_ERROR_CODES.includes(error.code),
    },
    mutations: { networkMode: "always" },
  },
});
