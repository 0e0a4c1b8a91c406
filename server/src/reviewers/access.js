import { SECOND_MS } from "@kolikry/domain";
import { ApiError } from "../platform/errors.js";
import { authenticateReviewer, REVIEWER_SESSION_TTL_MS } from "./sessions.js";

const SESSION_COOKIE_NAME = "kolikry_session";
const SESSION_COOKIE_OPTIONS = { path: "/admin", httpOnly: true, secure: true, sameSite: "strict" };
const SAFE_METHODS = ["GET", "HEAD"];

export function getSessionToken(request) {
  const token = request.cookies[SESSION_COOKIE_NAME];
  if (!token) throw new ApiError("unauthorized", `Cookie ${SESSION_COOKIE_NAME} is missing`);
  return token;
}

export function setSessionCookie(reply, token) {
  const maxAge = REVIEWER_SESSION_TTL_MS / SECOND_MS;
  reply.setCookie(SESSION_COOKIE_NAME, token, { ...SESSION_COOKIE_OPTIONS, maxAge });
}

export function clearSessionCookie(reply) {
  reply.clearCookie(SESSION_COOKIE_NAME, SESSION_COOKIE_OPTIONS);
}

/** Current browsers send Sec-Fetch-Site, older ones only Origin, and other clients neither. */
function isCrossOrigin(request, publicUrl) {
  const { origin, "sec-fetch-site": fetchSite } = request.headers;
  if (fetchSite) return fetchSite !== "same-origin";
  if (!origin) return false;
  return ![new URL(publicUrl).origin, `${request.protocol}://${request.host}`].includes(origin);
}

/** SameSite alone would admit writes from sibling subdomains, and cross-site sign-ins. */
export function refuseCrossOriginWrites(server, { config }) {
  server.addHook("onRequest", async (request) => {
    if (!SAFE_METHODS.includes(request.method) && isCrossOrigin(request, config.publicUrl)) {
      throw new ApiError("forbidden", `A cross-origin ${request.method} request is not allowed`);
    }
  });
}

/** Requires a reviewer's cookie on every route of `server`, and sets `request.reviewer`. */
export function requireReviewerSession(server, dependencies) {
  server.decorateRequest("reviewer", null);
  server.addHook("onRequest", async (request) => {
    request.reviewer = await authenticateReviewer(dependencies, getSessionToken(request));
    const { role } = request.reviewer;
    if (request.routeOptions.config.isAdministratorOnly && role !== "administrator") {
      throw new ApiError("forbidden", `role must be administrator, got ${role}`);
    }
  });
}

/** Returns the options of a route that has `schema` and admits administrators only. */
export function createAdministratorOptions(schema) {
  return { schema, config: { isAdministratorOnly: true } };
}
