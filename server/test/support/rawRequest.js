import { once } from "node:events";
import { request as createRequest } from "node:http";
import { buffer, json } from "node:stream/consumers";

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

/**
 * Sends `body` (text or bytes) unchanged, and returns `{status, headers, body}` with the body as
 * bytes. It uses node:http, which takes a fraction of the CPU time of fetch.
 */
export async function sendRawRequest(url, { method, headers, body = "" }) {
  const options = { method, headers: { "content-length": Buffer.byteLength(body), ...headers } };
  const message = await new Promise((resolve, reject) => {
    createRequest(url, options, resolve).on("error", reject).end(body);
  });
  return { status: message.statusCode, headers: message.headers, body: await buffer(message) };
}
