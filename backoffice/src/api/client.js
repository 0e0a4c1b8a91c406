import { SECOND_MS } from "@kolikry/domain";

const REQUEST_TIMEOUT_MS = 60 * SECOND_MS;

/** A refusal of the server, or the code `network_error` when no usable response arrived. */
export class ApiError extends Error {
  constructor({ code, message, fields = {}, retryAfterSeconds }) {
    super(message);
    this.code = code;
    this.fields = fields;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

function encodeBody(body) {
  if (body === undefined || body instanceof FormData) return { body };
  return { body: JSON.stringify(body), headers: { "Content-Type": "application/json" } };
}

async function readResponse(response) {
  const isJson = response.headers.get("Content-Type")?.startsWith("application/json");
  if (!response.ok) {
    // A refusal that is not JSON comes from a proxy in front of the server.
    const proxyRefusal = { code: "service_unavailable", message: `HTTP ${response.status}` };
    throw new ApiError(isJson ? await response.json() : proxyRefusal);
  }
  if (response.status === 204) return null;
  return isJson ? response.json() : response.blob();
}

async function sendRequest(method, path, body) {
  try {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    return await readResponse(await fetch(path, { method, signal, ...encodeBody(body) }));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError({ code: "network_error", message: error.message });
  }
}

/** Appends the non-empty values of `query` to `path`. */
function appendQuery(path, query = {}) {
  const entries = Object.entries(query).filter(([, value]) => (value ?? "") !== "");
  return entries.length > 0 ? `${path}?${new URLSearchParams(entries)}` : path;
}

export const api = {
  get: (path, query) => sendRequest("GET", appendQuery(path, query)),
  post: (path, body) => sendRequest("POST", path, body),
  put: (path, body) => sendRequest("PUT", path, body),
  delete: (path) => sendRequest("DELETE", path),
};
