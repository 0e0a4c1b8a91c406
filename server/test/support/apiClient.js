import { sendRawRequest } from "./rawRequest.js";

/** Returns `{headers, body}` for a `value` that is undefined, a FormData or a JSON value. */
async function encodeBody(value) {
  if (value === undefined) return {};
  if (value instanceof FormData) {
    const multipart = new Response(value);
    const body = Buffer.from(await multipart.arrayBuffer());
    return { headers: Object.fromEntries(multipart.headers), body };
  }
  return { headers: { "content-type": "application/json" }, body: JSON.stringify(value) };
}

function decodeBody({ status, headers, body }) {
  if (status === 204) return null;
  return headers["content-type"]?.startsWith("application/json") ? JSON.parse(body) : body;
}

/** Returns a client whose `get`, `post`, `put` and `delete` resolve to `{status, headers, body}`. */
export function createApiClient(baseUrl, defaultHeaders = {}) {
  async function sendRequest(method, path, body, headers) {
    const content = await encodeBody(body);
    const response = await sendRawRequest(`${baseUrl}${path}`, {
      method,
      headers: { ...content.headers, ...defaultHeaders, ...headers },
      body: content.body,
    });
    return {
      status: response.status,
      headers: new Headers(response.headers),
      body: decodeBody(response),
    };
  }

  return {
    sendRequest,
    get: (path) => sendRequest("GET", path),
    post: (path, body, headers) => sendRequest("POST", path, body, headers),
    put: (path, body) => sendRequest("PUT", path, body),
    delete: (path) => sendRequest("DELETE", path),
  };
}

export function createBearerClient(baseUrl, token) {
  return createApiClient(baseUrl, { authorization: `Bearer ${token}` });
}

/** Resolves to the body of a successful response, and throws on a refusal. */
export async function expectSuccess(pendingResponse) {
  const { status, body } = await pendingResponse;
  if (status >= 300) throw new Error(`Expected HTTP 2xx, got ${status} ${JSON.stringify(body)}`);
  return body;
}

/** Resolves to the body of a refusal with `expectedCode`, and throws on any other response. */
export async function expectRefusal(pendingResponse, expectedCode) {
  const { status, body } = await pendingResponse;
  if (status < 400 || body.code !== expectedCode) {
    throw new Error(`Expected refusal ${expectedCode}, got ${status} ${JSON.stringify(body)}`);
  }
  return body;
}

/** Calls `sendRequest(index)` `requestCount` times at once and resolves to the results. */
export function sendInParallel(requestCount, sendRequest) {
  return Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));
}

/** Counts `responses` by refusal code, as in `{success: 1, open_withdrawal: 9}`. */
export function countOutcomes(responses) {
  const counts = {};
  for (const { status, body } of responses) {
    const outcome = status < 300 ? "success" : body.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
