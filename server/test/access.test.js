// These tests walk the server's own route table, so a new route is covered without an edit here.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, it } from "node:test";
import { createCourier } from "./support/courierFixtures.js";
import { createMerchant } from "./support/deliveryFixtures.js";
import { createAdministrator, createReviewer } from "./support/reviewerFixtures.js";
import { buildValidBody, createValidRequest } from "./support/routeFixtures.js";
import {
  callRoute,
  getClientKind,
  getCredentialHeaders,
  recordRoutes,
} from "./support/routeTable.js";
import { setUpTestServer } from "./support/setUpTestServer.js";

const PUBLIC_ROUTE_NAMES = [
  "GET /backoffice",
  "GET /backoffice/*",
  "GET /backoffice/assets/:fileName",
  "GET /events", // Authenticated by its first frame.
  "GET /health",
  "GET /merchant/openapi.json",
  "POST /admin/password",
  "POST /admin/password/check-token",
  "POST /admin/password/reset",
  "POST /admin/session",
  "POST /auth/code",
  "POST /auth/verify",
];

const ADMINISTRATOR_URL_PREFIXES = [
  "/admin/audit-entries",
  "/admin/couriers/:id/phone",
  "/admin/merchants",
  "/admin/reviewers",
  "/admin/withdrawals/:id/reassign",
];

const ACCOUNT_FACTORIES = {
  courier: createCourier,
  merchant: createMerchant,
  reviewer: createAdministrator,
};

const routes = recordRoutes();
const testServer = setUpTestServer();

function isPublic({ name }) {
  return PUBLIC_ROUTE_NAMES.includes(name.replace(/^HEAD/, "GET"));
}

function isAdministratorOnly({ url }) {
  return ADMINISTRATOR_URL_PREFIXES.some((prefix) => url.startsWith(prefix));
}

function listRouteNames(isIncluded) {
  return routes.filter(isIncluded).map(({ name }) => name);
}

/** Calls every route that is not public with `headers`, and returns the names of those that answer `status`. */
async function listRoutesAnswering(status, headers) {
  const names = [];
  for (const route of routes.filter((candidate) => !isPublic(candidate))) {
    const id = randomUUID();
    // A DELETE gets a malformed body, so that it fails after authentication and ends no session.
    const body = route.method === "DELETE" ? "{" : buildValidBody(route, id);
    const response = await callRoute(testServer, route, { id, headers, body });
    if (response.status === status) names.push(route.name);
  }
  return names;
}

describe("authentication", () => {
  it("has a route for each name that is listed as public", () => {
    const names = listRouteNames((route) => route.method !== "HEAD" && isPublic(route));

    assert.deepEqual(names.sort(), PUBLIC_ROUTE_NAMES);
  });

  it("refuses a request without a credential on every route that is not public", async () => {
    const expectedNames = listRouteNames((route) => !isPublic(route));

    assert.deepEqual(await listRoutesAnswering(401, {}), expectedNames);
  });

  it("refuses an unknown credential on every route that is not public", async () => {
    const headers = { authorization: "Bearer unknown", cookie: "kolikry_session=unknown" };
    const expectedNames = listRouteNames((route) => !isPublic(route));

    assert.deepEqual(await listRoutesAnswering(401, headers), expectedNames);
  });

  for (const [kind, createAccount] of Object.entries(ACCOUNT_FACTORIES)) {
    it(`accepts a ${kind} credential on ${kind} routes only`, async () => {
      const headers = getCredentialHeaders(await createAccount(testServer));
      const expectedNames = listRouteNames(
        (route) => !isPublic(route) && getClientKind(route) !== kind,
      );

      assert.deepEqual(await listRoutesAnswering(401, headers), expectedNames);
    });
  }
});

describe("authorization", () => {
  it("forbids a reviewer the administrator routes, and no others", async () => {
    const headers = getCredentialHeaders(await createReviewer(testServer));

    assert.deepEqual(await listRoutesAnswering(403, headers), listRouteNames(isAdministratorOnly));
  });

  it("forbids an administrator no route", async () => {
    const headers = getCredentialHeaders(await createAdministrator(testServer));

    assert.deepEqual(await listRoutesAnswering(403, headers), []);
  });

  for (const kind of ["courier", "merchant"]) {
    it(`refuses another ${kind} each request that succeeds for the resource's owner`, async (context) => {
      const resourceRoutes = routes.filter(
        (route) =>
          getClientKind(route) === kind &&
          route.url.includes(":") &&
          route.method !== "HEAD" &&
          !isPublic(route),
      );

      for (const route of resourceRoutes) {
        await context.test(route.name, async () => {
          const request = await createValidRequest(testServer, route);
          const headers = getCredentialHeaders(await ACCOUNT_FACTORIES[kind](testServer));

          const response = await callRoute(testServer, route, { ...request, headers });
          const ownerResponse = await callRoute(testServer, route, request);

          const expectedCode = route.url === "/offers/:id/accept" ? "offer_taken" : "not_found";
          assert.deepEqual([response.code, ownerResponse.code], [expectedCode, null]);
        });
      }
    });
  }
});
