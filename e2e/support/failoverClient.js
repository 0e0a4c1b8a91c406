import { createApiClient } from "@kolikry/server/test/support/apiClient.js";
import { waitUntil } from "@kolikry/server/test/support/waitUntil.js";
import { listRunningUrls } from "./clusterProcess.js";

/**
 * Returns a client that alternates between `processes`. It repeats a request after a connection
 * error or a 503, and then sets `wasRetried` on the response.
 */
export function createFailoverClient(processes) {
  let requestCount = 0;

  async function attemptRequest(request) {
    const urls = listRunningUrls(processes);
    const api = createApiClient(urls[requestCount++ % urls.length]);
    const response = await api.sendRequest(...request).catch(() => null);
    return response?.status === 503 ? null : response;
  }

  async function sendRequest(...request) {
    const response = await attemptRequest(request);
    return response ?? { ...(await waitUntil(() => attemptRequest(request))), wasRetried: true };
  }

  return { sendRequest };
}
