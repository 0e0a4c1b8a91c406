import { once } from "node:events";
import { request as createRequest } from "node:http";
import { json } from "node:stream/consumers";

const RESPONSE_TIMEOUT_MS = 20_000;

/** Returns a `request` whose body the caller writes, and the promise of its JSON `response`. */
export function startRequest(url, method, headers) {
  const signal = AbortSignal.timeout(RESPONSE_TIMEOUT_MS);
  const request = createRequest(url, { method, headers, signal });
  const response = once(request, "response").then(async ([message]) => ({
    status: message.statusCode,
    body: await json(message),
  }));
  return { request, response };
}
