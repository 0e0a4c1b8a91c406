import { useQuery } from "@tanstack/react-query";
import { api } from "../api/client.js";
import { SESSION_QUERY_KEY } from "../api/queryClient.js";

async function fetchSession({ client }) {
  try {
    return { reviewer: await api.get("/admin/session"), isExpired: false };
  } catch (error) {
    if (error.code !== "unauthorized") throw error;
    // The last reviewer is kept, so that their page and its unsent text stay mounted.
    return { reviewer: client.getQueryData(SESSION_QUERY_KEY)?.reviewer, isExpired: true };
  }
}

export function useSessionQuery() {
  return useQuery({ queryKey: SESSION_QUERY_KEY, queryFn: fetchSession });
}
