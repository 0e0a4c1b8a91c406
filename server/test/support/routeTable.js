import { subscribe } from "node:diagnostics_channel";
import { sendRawRequest } from "./rawRequest.js";

/** Returns an array that receives `{name, method, url, schema}` for each route registered later. */
export function recordRoutes() {
  const routes = [];
  subscribe("fastify.initialization", ({ fastify }) => {
    fastify.addHook("onRoute", ({ method: methods, url, schema = {} }) => {
      for (const method of [methods].flat()) {
        routes.push({ name: `${method} ${url}`, method, url, schema });
      }
    });
  });
  return routes;
}

/** Returns the kind of client that `route` serves: "reviewer", "merchant" or "courier". */
export function getClientKind({ url }) {
  if (url.startsWith("/admin/")) return "reviewer";
  return url.startsWith("/merchant/") ? "merchant" : "courier";
}

/** Returns the headers that authenticate a courier, merchant or reviewer fixture. */
export function getCredentialHeaders({ token, apiKey, cookie }) {
  return cookie ? { cookie } : { authorization: `Bearer ${token ?? apiKey}` };
}

/**
 * Calls `route` with `id` as each path parameter, and with `query` and `body` exactly as given.
 * Returns `{status, code}`, where `code` is that of a refusal.
 */
export async function callRoute({ url }, route, { id, query = "", headers, body }) {
  const path = route.url.replace(/:\w+|\*/g, () => id);
  const response = await sendRawRequest(`${url}${path}?${query}`, {
    method: route.method,
    headers: { "content-type": "application/json", ...headers },
    body,
  });
  const text = response.body.toString();
  const code = response.status >= 400 && text ? JSON.parse(text).code : null;
  return { status: response.status, code };
}
