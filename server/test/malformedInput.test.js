// These tests walk the server's own route table, so a new route is covered without an edit here.
import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { createValidRequest } from "./support/routeFixtures.js";
import { callRoute, recordRoutes } from "./support/routeTable.js";
import { setUpTestServer } from "./support/setUpTestServer.js";

const UNKNOWN_ID = "00000000-0000-0000-0000-000000000000";

// JSON source text. Values that a field may accept come last, since a success changes the resource.
const FIELD_VALUES = [
  ...['"a\\u0000b"', '"\\ud800"', '[{"kind":"selfie","note":"\\u0000"}]', '["\\u0000"]', "[null]"],
  ...["1e999", "1e308", "-1e308", "{}", `"${"é".repeat(5000)}"`],
  ...['"2027-02-30"', '"0000-01-01"', '"+275760-09-13T00:00:00.000Z"', `"${UNKNOWN_ID}"`],
  ...["5e-324", "null", '""', '"__proto__"', `"'\\\\%_"`],
];

const URL_VALUES = [
  ...["", "%00", "%ff", "%", "%27%5C", "..%2F", "__proto__", "a".repeat(300), UNKNOWN_ID],
  ...["-1", "1e999", "99999999999999999999", "2027-02-30", "0000-01-01", "9999-12-31"],
  ...["9999999999999", "9".repeat(17)].map((epochMs) =>
    Buffer.from(`${epochMs},${UNKNOWN_ID}`).toString("base64url"),
  ),
];

const MULTIPART_TYPE = "multipart/form-data; boundary=b";
const PART_START = "--b\r\nContent-Disposition: form-data; name=";
const BODIES = [
  ...["{", '{"__proto__":{}}', "[".repeat(8000) + "]".repeat(8000), "null", "1", ""].map((body) => [
    "application/json",
    body,
  ]),
  ["application/x-www-form-urlencoded", "a=b"],
  [";", "{}"],
  ["multipart/form-data", "no boundary"],
  [MULTIPART_TYPE, ""],
  [MULTIPART_TYPE, `${PART_START}"file"; filename="a.jpg"\r\n\r\ntruncated`],
  [MULTIPART_TYPE, `${PART_START}"__proto__"\r\n\r\na\r\n--b--`],
  [MULTIPART_TYPE, `${PART_START}"kind"\r\nContent-Type: application/json\r\n\r\n{\r\n--b--`],
];

const routes = recordRoutes();
const testServer = setUpTestServer();

// Each function returns changes to a valid request, as options of `callRoute`.
function listPathChanges({ url }) {
  return /[:*]/.test(url) ? URL_VALUES.map((id) => ({ id })) : [];
}

function listQueryChanges({ schema }) {
  return Object.keys(schema.querystring?.properties ?? {}).flatMap((name) =>
    [...URL_VALUES, `1&${name}=2`].map((value) => ({ query: `${name}=${value}` })),
  );
}

function listFieldChanges({ schema }, validBody) {
  const names = Object.keys(schema.body?.properties ?? {});
  return FIELD_VALUES.flatMap((value) =>
    names.map((name) => {
      const template = JSON.stringify({ ...JSON.parse(validBody), [name]: "PLACEHOLDER" });
      return { body: template.replace('"PLACEHOLDER"', () => value) };
    }),
  );
}

function listBodyChanges({ method }, headers) {
  if (method === "GET") return [];
  return BODIES.map(([type, body]) => ({ body, headers: { ...headers, "content-type": type } }));
}

async function listServerErrors(route, validRequest) {
  const changes = [
    ...listPathChanges(route),
    ...listQueryChanges(route),
    ...listFieldChanges(route, validRequest.body),
    ...listBodyChanges(route, validRequest.headers),
  ];
  const errors = [];
  for (const change of changes) {
    const { status } = await callRoute(testServer, route, { ...validRequest, ...change });
    if (status >= 500) errors.push({ status, ...change });
  }
  return errors;
}

describe("the valid request that each malformed one starts from", () => {
  // Otherwise a changed field never reaches the handler. Add a new field to SAMPLE_VALUES.
  it("passes validation on each route that takes JSON", async (context) => {
    for (const route of routes.filter(({ schema }) => schema.body)) {
      await context.test(route.name, async () => {
        const validRequest = await createValidRequest(testServer, route);

        const { code } = await callRoute(testServer, route, validRequest);

        assert.doesNotMatch(code ?? "", /validation_failed|unauthorized|not_found/);
      });
    }
  });
});

describe("a malformed path, query or body", () => {
  it("causes no server error on any route", async (context) => {
    for (const route of routes.filter(({ method }) => method !== "HEAD")) {
      await context.test(route.name, async () => {
        const validRequest = await createValidRequest(testServer, route);

        assert.deepEqual(await listServerErrors(route, validRequest), []);
      });
    }
  });
});
