import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@kolikry/domain";
import sql from "sql-template-tag";
import { deleteExpiredCourierCredentials } from "../src/auth/service.js";
import {
  countOutcomes,
  expectRefusal,
  expectSuccess,
  sendInParallel,
} from "./support/apiClient.js";
import { generatePhoneNumber, signInCourier } from "./support/courierFixtures.js";
import { searchDatabase } from "./support/databaseSearch.js";
import { setUpTestServer, startSecondServer } from "./support/setUpTestServer.js";

const PHONE = "+224664123456";
const CLIENT_ADDRESS = "203.0.113.1";
const OTHER_CLIENT_ADDRESS = "203.0.113.2";
const testServer = setUpTestServer();

function postCodeRequest() {
  return testServer.api.post("/auth/code", { phone: PHONE });
}

async function requestCodes(codeCount, intervalMs) {
  for (let index = 0; index < codeCount; index++) {
    await expectSuccess(postCodeRequest());
    await testServer.advanceClock(intervalMs);
  }
}

function postNewNumber({ api }, forwardedAddress = CLIENT_ADDRESS) {
  const headers = { "x-forwarded-for": forwardedAddress };
  return api.post("/auth/code", { phone: generatePhoneNumber() }, headers);
}

/** Requests one code from CLIENT_ADDRESS and copies its row, which is faster than `codeCount` requests. */
async function recordCodesFromAddress(server, codeCount) {
  await expectSuccess(postNewNumber(server));
  await server.database.executeStatement(sql`
    INSERT INTO sign_in_codes (phone, code_hash, ip_hash, locale, created_at)
    SELECT phone, code_hash, ip_hash, locale, created_at
    FROM sign_in_codes, generate_series(2, ${codeCount})`);
}

describe("the limits of one number", () => {
  it("refuses a resend within 60 s and states the remaining time", async () => {
    await requestCodes(1, 45 * SECOND_MS);

    const { headers, body } = await postCodeRequest();

    assert.equal(body.code, "resend_too_soon");
    assert.equal(headers.get("retry-after"), "15");
  });

  it("sends one SMS for parallel requests", async () => {
    const responses = await sendInParallel(10, postCodeRequest);

    assert.deepEqual(countOutcomes(responses), { success: 1, resend_too_soon: 9 });
    assert.equal(testServer.smsGateway.messages.length, 1);
  });

  it("refuses the sixth code of an hour until the first is an hour old", async () => {
    await requestCodes(5, MINUTE_MS);

    const { status, headers, body } = await postCodeRequest();

    assert.deepEqual([status, body.code], [429, "rate_limited"]);
    assert.equal(headers.get("retry-after"), String(55 * 60));
  });

  it("refuses the eleventh code of a day until the first is a day old", async () => {
    await requestCodes(10, HOUR_MS);

    const refusal = await expectRefusal(postCodeRequest(), "rate_limited");

    assert.equal(refusal.retryAfterSeconds, 14 * 3600);
  });

  it("accepts a request after Retry-After when two limits apply", async () => {
    await requestCodes(5, 4 * HOUR_MS + 45 * MINUTE_MS);
    await requestCodes(5, MINUTE_MS);
    const { retryAfterSeconds } = await expectRefusal(postCodeRequest(), "rate_limited");
    await testServer.advanceClock(retryAfterSeconds * SECOND_MS);

    await expectSuccess(postCodeRequest());
  });
});

describe("the limit of one IP address", () => {
  it("allows 300 codes an hour", async () => {
    await recordCodesFromAddress(testServer, 298);

    const responses = await sendInParallel(5, () => postNewNumber(testServer));

    assert.deepEqual(countOutcomes(responses), { success: 2, rate_limited: 3 });
  });

  it("ignores X-Forwarded-For by default", async () => {
    await recordCodesFromAddress(testServer, 300);

    await expectRefusal(postNewNumber(testServer, OTHER_CLIENT_ADDRESS), "rate_limited");
  });

  it("ignores X-Forwarded-For from a peer outside TRUSTED_PROXIES", async (context) => {
    const server = await startSecondServer(context, testServer, { TRUSTED_PROXIES: "192.0.2.1" });
    await recordCodesFromAddress(server, 300);

    await expectRefusal(postNewNumber(server, OTHER_CLIENT_ADDRESS), "rate_limited");
  });

  it("counts the clients of a trusted proxy separately", async (context) => {
    const server = await startSecondServer(context, testServer, { TRUSTED_PROXIES: "127.0.0.1" });
    await recordCodesFromAddress(server, 300);

    await expectSuccess(postNewNumber(server, OTHER_CLIENT_ADDRESS));
  });

  it("ignores an address that the client of a trusted proxy prepended", async (context) => {
    const server = await startSecondServer(context, testServer, { TRUSTED_PROXIES: "127.0.0.1" });
    await recordCodesFromAddress(server, 300);

    const response = postNewNumber(server, `${OTHER_CLIENT_ADDRESS}, ${CLIENT_ADDRESS}`);

    await expectRefusal(response, "rate_limited");
  });
});

describe("MAX_CODES_PER_HOUR", () => {
  it("caps the codes of all numbers together", async (context) => {
    const server = await startSecondServer(context, testServer, { MAX_CODES_PER_HOUR: "3" });

    const responses = await sendInParallel(8, () => postNewNumber(server));

    assert.deepEqual(countOutcomes(responses), { success: 3, rate_limited: 5 });
  });

  it("still counts the codes of a deleted account", async (context) => {
    const server = await startSecondServer(context, testServer, { MAX_CODES_PER_HOUR: "1" });
    const courier = await signInCourier(server);
    await expectSuccess(courier.api.delete("/courier"));

    await expectRefusal(postNewNumber(server), "rate_limited");
  });
});

describe("the clean-up of codes", () => {
  it("keeps the codes that count towards the daily limit", async () => {
    await requestCodes(10, 2 * HOUR_MS);

    await deleteExpiredCourierCredentials(testServer);

    await expectRefusal(postCodeRequest(), "rate_limited");
  });

  it("erases a number that never signed in after a day", async () => {
    await requestCodes(1, DAY_MS + 1);

    await deleteExpiredCourierCredentials(testServer);

    assert.deepEqual(await searchDatabase(testServer, [PHONE]), []);
  });
});
