import { api } from "../api/client.js";
import { useApiMutation } from "./useApiMutation.js";

/** Reloads the app at its base URL, which drops every cached name and document from memory. */
export function restartApp() {
  window.location.assign(import.meta.env.BASE_URL);
}

export function useSignOut() {
  return useApiMutation(() => api.delete("/admin/session"), {
    onSuccess: restartApp,
    shouldRefetch: false,
  });
}
