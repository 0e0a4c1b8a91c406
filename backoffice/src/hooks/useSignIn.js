import { useQueryClient } from "@tanstack/react-query";
import { api } from "../api/client.js";
import { SESSION_QUERY_KEY } from "../api/queryClient.js";
import { useApiMutation } from "./useApiMutation.js";

/** Returns a mutation that posts to `path`, a route that starts a session, and stores that session. */
export function useSignIn(path, { form, onSuccess }) {
  const queryClient = useQueryClient();
  return useApiMutation((body) => api.post(path, body), {
    form,
    async onSuccess(reviewer) {
      await queryClient.cancelQueries({ queryKey: SESSION_QUERY_KEY });
      queryClient.setQueryData(SESSION_QUERY_KEY, { reviewer, isExpired: false });
      onSuccess?.();
    },
  });
}
