async function readBody(response) {
  if (response.status === 204) return null;
  const isJson = response.headers.get("content-type")?.startsWith("application/json");
  return isJson ? response.json() : Buffer.from(await response.arrayBuffer());
}

/** Returns a client whose `get`, `post`, `put` and `delete` resolve to `{status, headers, body}`. */
export function createApiClient(baseUrl, defaultHeaders = {}) {
  async function sendRequest(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${baseUrl}${path}`, {
      method,
      headers: {
        ...(isJson && { "content-type": "application/json" }),
        ...defaultHeaders,
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    return { status: response.status, headers: response.headers, body: await readBody(response) };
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
