import {
  COURIER_ERROR_STATUSES,
  GENERAL_ERROR_STATUSES,
  UNAUTHORIZED_CLOSE_CODE,
} from "@kolikry/domain";
import { Refusal, ROUTE_HANDLERS, saveDelivery } from "./fakeRoutes.js";
import { createFakeSockets } from "./fakeSockets.js";
import { buildCourier, buildWallet } from "./fixtures.js";

const ERROR_STATUSES = { ...GENERAL_ERROR_STATUSES, ...COURIER_ERROR_STATUSES };
const AXIOS_ERROR_CODES = { network_error: "ERR_NETWORK", timeout: "ETIMEDOUT" };

function throwTransportError(code) {
  throw Object.assign(new Error(`Simulated ${code}`), { code: AXIOS_ERROR_CODES[code] });
}

function parseRequest({ method, url, params = {}, data, headers, onUploadProgress }) {
  for (const route of Object.keys(ROUTE_HANDLERS)) {
    const pattern = new RegExp(`^${route.replace(":id", "([^/]+)")}$`);
    const match = pattern.exec(`${method.toUpperCase()} ${url}`);
    if (!match) continue;
    return {
      route,
      params: match[1] ? { id: match[1] } : {},
      query: Object.fromEntries(Object.entries(params).filter(([, value]) => value)),
      body: typeof data === "string" ? JSON.parse(data) : data,
      headers: headers.toJSON(),
      reportProgress: (progress) => onUploadProgress({ progress }),
    };
  }
  throw new Error(`The fake server has no route for ${method} ${url}.`);
}

/**
 * Creates an in-memory courier API for one courier, reached through `transport`. A `route` is a
 * key of ROUTE_HANDLERS, and an override of a route lasts until `restoreRoute(route)`.
 */
export function createFakeServer(initialState) {
  const state = {
    token: null,
    sessionCount: 0,
    courier: initialState.courier ?? buildCourier(),
    wallet: initialState.wallet ?? buildWallet(),
    offer: initialState.offer ?? null,
    activeDelivery: initialState.activeDelivery ?? null,
    deliveries: initialState.deliveries ?? [],
    transactions: initialState.transactions ?? [],
    withdrawals: initialState.withdrawals ?? [],
  };
  const { sockets, FakeWebSocket } = createFakeSockets(state);
  const overrides = new Map();
  const holds = new Map();
  const requests = [];
  let isReachable = true;

  const handleByDefault = (request) => ROUTE_HANDLERS[request.route](state, request);

  async function handleRequest(request) {
    try {
      const isAuthorized = request.headers.Authorization === `Bearer ${state.token}`;
      if (!isAuthorized && !request.route.startsWith("POST /auth/")) {
        throw new Refusal("unauthorized");
      }
      const body = await (overrides.get(request.route) ?? handleByDefault)(request);
      return { status: body === undefined ? 204 : 200, data: JSON.stringify(body) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { status: ERROR_STATUSES[error.body.code], data: JSON.stringify(error.body) };
    }
  }

  async function httpAdapter(config) {
    if (!isReachable) throwTransportError("network_error");
    const request = parseRequest(config);
    requests.push(request);
    const responseDelay = holds.get(request.route);
    return handleRequest(request).finally(() => responseDelay);
  }

  /** Handles requests at once, but delays their responses until the result is called. */
  function holdResponses(route) {
    let releaseResponses;
    holds.set(route, new Promise((resolve) => (releaseResponses = resolve)));
    return releaseResponses;
  }

  function emitEvent(type, data) {
    if (type === "delivery") saveDelivery(state, data);
    else state[type === "status" ? "courier" : type] = data;
    sockets.sendFrame({ type, data });
  }

  function endSession() {
    state.token = null;
    sockets.closeConnections(UNAUTHORIZED_CLOSE_CODE);
  }

  function setReachable(value) {
    isReachable = sockets.isAccepting = value;
    if (!value) sockets.closeConnections();
  }

  function refuseRequests(route, code, details) {
    overrides.set(route, () => {
      throw new Refusal(code, details);
    });
  }

  /** Applies each request to `route`, and then fails it with a timeout. */
  function loseResponses(route) {
    overrides.set(route, (request) => {
      handleByDefault(request);
      throwTransportError("timeout");
    });
  }

  return {
    transport: { httpAdapter, WebSocket: FakeWebSocket },
    state,
    sockets,
    holdResponses,
    emitEvent,
    endSession,
    setReachable,
    refuseRequests,
    loseResponses,
    failRequests: (route, code = "network_error") =>
      overrides.set(route, () => throwTransportError(code)),
    overrideRoute: (route, handler) => overrides.set(route, handler),
    restoreRoute: (route) => overrides.delete(route),
    getRequests: (route) => requests.filter((request) => request.route === route),
  };
}
