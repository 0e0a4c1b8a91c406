import { createObjectSchema, POINT_PROPERTIES } from "../platform/schemas.js";
import { getBearerToken } from "../platform/tokens.js";
import { changeOnlineState, reportPosition } from "./service.js";

const ONLINE_STATE_SCHEMA = {
  ...createObjectSchema({ isOnline: { type: "boolean" } }, POINT_PROPERTIES),
  if: { properties: { isOnline: { const: true } }, required: ["isOnline"] },
  then: { required: ["lat", "lon"] },
};

export function registerOnlineRoute(server, dependencies) {
  server.post("/courier/online", { schema: { body: ONLINE_STATE_SCHEMA } }, (request) =>
    changeOnlineState(dependencies, request.courierId, request.body),
  );
}

async function requireBearerHeader(request) {
  getBearerToken(request);
}

/** Needs no session hook: `reportPosition` checks the token in its UPDATE. */
export function registerPositionRoute(server, dependencies) {
  const options = {
    schema: { body: createObjectSchema(POINT_PROPERTIES) },
    config: { isPolled: true },
    onRequest: requireBearerHeader,
  };
  server.post("/position", options, (request) =>
    reportPosition(dependencies, getBearerToken(request), request.body),
  );
}
