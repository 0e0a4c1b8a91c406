import { subscribe } from "node:diagnostics_channel";
import { waitUntil } from "@kolikry/server/test/support/waitUntil.js";

const responses = [];

subscribe("http.server.request.start", ({ request, response }) => {
  if (request.url.startsWith("/admin/")) responses.push(response);
});

/**
 * Waits until the server has answered every back-office request. A handler keeps running after the
 * page aborts its request, and would fail if its rows were deleted meanwhile.
 */
export async function waitForApiResponses() {
  const startedResponses = responses.splice(0);
  await waitUntil(() => startedResponses.every((response) => response.writableEnded));
}
