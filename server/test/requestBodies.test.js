import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { expectRefusal, expectSuccess } from "./support/apiClient.js";
import { assertFields } from "./support/assertFields.js";
import { createCourier } from "./support/courierFixtures.js";
import { startRequest } from "./support/rawRequest.js";
import { setUpTestServer } from "./support/setUpTestServer.js";

const PROFILE_JSON = '{"fullName":"Sékou Touré"}';
const testServer = setUpTestServer();

/** Sends `body` to PUT /courier byte for byte, in chunks and so without a Content-Length. */
async function putProfile(body, contentType = "application/json") {
  const { token } = await createCourier(testServer, { status: "draft" });
  const headers = { authorization: `Bearer ${token}`, "content-type": contentType };
  const { request, response } = startRequest(`${testServer.url}/courier`, "PUT", headers);
  request.write(body);
  request.end();
  return response;
}

async function getValidationMessage(body, contentType) {
  return (await expectRefusal(putProfile(body, contentType), "validation_failed")).message;
}

describe("a JSON body", () => {
  it("may have 16 KiB", async () => {
    await expectSuccess(putProfile("{}".padEnd(16 * 1024)));
  });

  it("is refused one byte over 16 KiB", async () => {
    await expectRefusal(putProfile("{}".padEnd(16 * 1024 + 1)), "payload_too_large");
  });

  it("may start with a byte order mark", async () => {
    const profile = await expectSuccess(putProfile(`\ufeff${PROFILE_JSON}`));

    assertFields(profile, { fullName: "Sékou Touré" });
  });

  it("keeps quotes, markup, N'Ko and emoji as text", async () => {
    const fullName = `'); -- <b>"$1"</b> \\ ߒߞߏ 🛵`;

    assertFields(await expectSuccess(putProfile(JSON.stringify({ fullName }))), { fullName });
  });

  for (const contentType of ["application/json", "application/x-www-form-urlencoded"]) {
    it(`may be absent despite Content-Type ${contentType} where the route takes none`, async () => {
      const { api } = await createCourier(testServer, { status: "pending" });

      await expectSuccess(api.post("/courier/submit", undefined, { "content-type": contentType }));
    });
  }
});

describe("the message of validation_failed", () => {
  it("names the encoding for a body in Latin-1", async () => {
    assert.match(await getValidationMessage(Buffer.from(PROFILE_JSON, "latin1")), /UTF-8/);
  });

  it("names the expected Content-Type", async () => {
    assert.match(await getValidationMessage(PROFILE_JSON, "text/plain"), /application\/json/);
  });

  it("reports a JSON syntax error", async () => {
    assert.match(await getValidationMessage('{"locale":"fr",}'), /not valid JSON/);
  });

  it("lists the allowed values of a field", async () => {
    assert.equal(
      await getValidationMessage('{"locale":"FR"}'),
      "body/locale must be one of fr, en",
    );
  });

  it("names a NUL character and its field", async () => {
    assert.match(await getValidationMessage('{"fullName":"a\\u0000"}'), /fullName .* NUL/);
  });
});
