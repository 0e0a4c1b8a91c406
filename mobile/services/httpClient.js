import { SECOND_MS } from "@kolikry/domain";
import axios from "axios";
import { AppError } from "./errors.js";

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** Returns false for a page from a proxy, such as a carrier's "no data credit" portal. */
function isApiResponse({ status, data }) {
  if (status === 204) return true;
  if (typeof data !== "object" || data === null) return false;
  return status < 300 || typeof data.code === "string";
}

/** Creates the client through which every request goes. All its failures are `AppError`s. */
export function createHttpClient({ config, device, session, connectivity }) {
  const client = axios.create({
    baseURL: config.apiUrl,
    adapter: device.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    // The default Accept header would add 43 bytes to each position report.
    headers: { Accept: false },
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });

  function getAuthHeaders() {
    const token = session.getToken();
    return token ? { Authorization: `Bearer ${token}` } : {};
  }

  async function fetchResponse(request) {
    try {
      const response = await client.request(request);
      if (isApiResponse(response)) return response;
      throw new Error(`status ${response.status} with a body that is not the API's JSON`);
    } catch (error) {
      if (!axios.isCancel(error)) connectivity.setConnected(false);
      const code = error.code === "ETIMEDOUT" ? "timeout" : "network_error";
      throw new AppError(code, `${request.method} ${request.url} failed: ${error.message}`);
    }
  }

  async function sendAnonymousRequest(method, url, options) {
    const { status, data } = await fetchResponse({ method, url, ...options });
    connectivity.setConnected(true);
    if (status < 300) return data;
    const { code, message, ...details } = data;
    throw new AppError(code, message, { ...details, status });
  }

  function assertCurrentSession(token) {
    if (token === null || token !== session.getToken()) {
      throw new AppError("unauthorized", "The session of this request has ended.");
    }
  }

  /** A response that outlives its session is discarded, so it cannot affect the next courier. */
  async function sendRequest(method, url, options) {
    const token = session.getToken();
    assertCurrentSession(token);
    try {
      const headers = { ...options?.headers, ...getAuthHeaders() };
      const data = await sendAnonymousRequest(method, url, { ...options, headers });
      assertCurrentSession(token);
      return data;
    } catch (error) {
      assertCurrentSession(token);
      if (error.code === "unauthorized") session.handleUnauthorized();
      throw error;
    }
  }

  return { sendRequest, sendAnonymousRequest, getAuthHeaders };
}
