import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { MINUTE_MS } from "@kolikry/domain";
import {
  countOutcomes,
  expectRefusal,
  expectSuccess,
  sendInParallel,
} from "./support/apiClient.js";
import { assertFields } from "./support/assertFields.js";
import { createCourier } from "./support/courierFixtures.js";
import { setUpTestServer, startSecondServer } from "./support/setUpTestServer.js";
import { requestSignInCode } from "./support/signInFixtures.js";

const PHONE = "+224622123456";
// A refused SMS is logged as an error.
const testServer = setUpTestServer({ environment: { LOG_LEVEL: "silent" } });

function postCodeRequest(values) {
  return testServer.api.post("/auth/code", { phone: PHONE, ...values });
}

function postCode(code, { api } = testServer) {
  return api.post("/auth/verify", { phone: PHONE, code });
}

function refuseNextSms(context) {
  const refuseSms = () => Promise.reject(new Error("Kannel answered HTTP 403"));
  context.mock.method(testServer.smsGateway, "sendSms", refuseSms, { times: 1 });
}

describe("POST /auth/code", () => {
  it("sends one SMS with a 6-digit code to the number", async () => {
    const body = await expectSuccess(postCodeRequest());

    const [message, ...otherMessages] = testServer.smsGateway.messages;
    assert.deepEqual(body, { resendAfterSeconds: 60 });
    assert.equal(message.to, PHONE);
    assert.match(message.text, /^\d{6} est votre code Kolikry/);
    assert.deepEqual(otherMessages, []);
  });

  it("writes the SMS in the requested locale", async () => {
    await expectSuccess(postCodeRequest({ locale: "en" }));

    assert.match(testServer.smsGateway.messages[0].text, /is your Kolikry code/);
  });

  it("accepts a number pasted from a contact list", async () => {
    await expectSuccess(postCodeRequest({ phone: "\u202a(+224) 622\u00a012.34-56\u202c" }));

    assert.equal(testServer.smsGateway.messages[0].to, PHONE);
  });

  it("sends nothing to a number that is not a Guinean mobile", async () => {
    await expectRefusal(postCodeRequest({ phone: "+33612345678" }), "invalid_phone");

    assert.deepEqual(testServer.smsGateway.messages, []);
  });
});

describe("POST /auth/verify", () => {
  it("creates an empty draft for a new number, in the locale of its code", async () => {
    const { code } = await requestSignInCode(testServer, PHONE, "en");

    const { courier } = await expectSuccess(postCode(code));

    assertFields(courier, {
      phone: PHONE,
      locale: "en",
      status: "draft",
      fullName: null,
      documents: [],
    });
  });

  it("returns the existing courier of a known number", async () => {
    const { id } = await createCourier(testServer, { phone: PHONE });
    const { code } = await requestSignInCode(testServer, PHONE);

    const { courier } = await expectSuccess(postCode(code));

    assertFields(courier, { id, status: "approved" });
  });

  it("accepts a code pasted with spaces", async () => {
    const { code } = await requestSignInCode(testServer, PHONE);

    await expectSuccess(postCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`));
  });

  it("refuses a wrong code with the remaining attempt count", async () => {
    const { wrongCode } = await requestSignInCode(testServer, PHONE);

    const refusal = await expectRefusal(postCode(wrongCode), "invalid_code");

    assert.equal(refusal.remainingAttemptCount, 4);
  });

  it("refuses the code of another number", async () => {
    const { code } = await requestSignInCode(testServer, "+224664000000");

    await expectRefusal(postCode(code), "invalid_code");
  });

  it("accepts a code once, even in parallel", async () => {
    const { code } = await requestSignInCode(testServer, PHONE);

    const responses = await sendInParallel(5, () => postCode(code));

    assert.deepEqual(countOutcomes(responses), { success: 1, invalid_code: 4 });
  });

  it("refuses a code that a newer one replaced", async () => {
    const { code } = await requestSignInCode(testServer, PHONE);
    await testServer.advanceClock(MINUTE_MS);
    await requestSignInCode(testServer, PHONE);

    await expectRefusal(postCode(code), "invalid_code");
  });

  it("accepts a code until it is 10 minutes old", async () => {
    const { code } = await requestSignInCode(testServer, PHONE);
    await testServer.advanceClock(10 * MINUTE_MS - 1);

    await expectSuccess(postCode(code));
  });

  it("refuses a code that is 10 minutes old", async () => {
    const { code } = await requestSignInCode(testServer, PHONE);
    await testServer.advanceClock(10 * MINUTE_MS);

    await expectRefusal(postCode(code), "code_expired");
  });

  it("cannot check a code without the SECRET_KEY that hashed it", async (context) => {
    const secondServer = await startSecondServer(context, testServer, {
      SECRET_KEY: "x".repeat(32),
    });
    const { code } = await requestSignInCode(testServer, PHONE);

    await expectRefusal(postCode(code, secondServer), "invalid_code");
  });
});

describe("the attempt limit", () => {
  it("accepts the right code after 4 wrong ones", async () => {
    const { code, wrongCode } = await requestSignInCode(testServer, PHONE);
    await sendInParallel(4, () => postCode(wrongCode));

    await expectSuccess(postCode(code));
  });

  it("refuses the right code after 5 wrong ones", async () => {
    const { code, wrongCode } = await requestSignInCode(testServer, PHONE);
    await sendInParallel(5, () => postCode(wrongCode));

    await expectRefusal(postCode(code), "too_many_attempts");
  });

  it("checks only 5 of 40 parallel attempts", async () => {
    const { wrongCode } = await requestSignInCode(testServer, PHONE);

    const responses = await sendInParallel(40, () => postCode(wrongCode));

    assert.deepEqual(countOutcomes(responses), { invalid_code: 5, too_many_attempts: 35 });
  });

  it("checks only 5 of 40 parallel attempts on two servers", async (context) => {
    const servers = [testServer, await startSecondServer(context, testServer)];
    const { wrongCode } = await requestSignInCode(testServer, PHONE);

    const responses = await sendInParallel(40, (index) => postCode(wrongCode, servers[index % 2]));

    assert.deepEqual(countOutcomes(responses), { invalid_code: 5, too_many_attempts: 35 });
  });
});

describe("a failing SMS gateway", () => {
  it("is reported as sms_unavailable with status 503", async (context) => {
    refuseNextSms(context);

    const { status, body } = await postCodeRequest();

    assert.deepEqual([status, body.code], [503, "sms_unavailable"]);
  });

  it("lets the courier retry at once", async (context) => {
    refuseNextSms(context);
    await expectRefusal(postCodeRequest(), "sms_unavailable");

    await expectSuccess(postCodeRequest());
  });

  it("leaves the previous code valid", async (context) => {
    const { code } = await requestSignInCode(testServer, PHONE);
    await testServer.advanceClock(MINUTE_MS);
    refuseNextSms(context);
    await expectRefusal(postCodeRequest(), "sms_unavailable");

    await expectSuccess(postCode(code));
  });

  // A refused code counts towards no limit, so each request would otherwise allow 5 more guesses.
  it("leaves a code unusable until the gateway accepts it", async (context) => {
    let verification;
    context.mock.method(testServer.smsGateway, "sendSms", async ({ text }) => {
      verification = await postCode(text.slice(0, 6));
    });

    await expectSuccess(postCodeRequest());

    await expectRefusal(verification, "invalid_code");
  });
});

describe("a timeout of the SMS gateway", () => {
  /** Requests a code whose SMS is sent although the gateway times out, and returns that code. */
  async function requestCodeWithTimeout(context) {
    const rejectWithTimeout = () => Promise.reject(new DOMException("Timed out", "TimeoutError"));
    const { mock } = context.mock.method(testServer.smsGateway, "sendSms", rejectWithTimeout);
    await expectRefusal(postCodeRequest(), "sms_unavailable");
    return mock.calls[0].arguments[0].text.slice(0, 6);
  }

  it("counts towards MAX_CODES_PER_HOUR", async (context) => {
    const { api } = await startSecondServer(context, testServer, { MAX_CODES_PER_HOUR: "1" });

    await requestCodeWithTimeout(context);

    await expectRefusal(api.post("/auth/code", { phone: "+224664000001" }), "rate_limited");
  });

  it("leaves its code valid", async (context) => {
    const code = await requestCodeWithTimeout(context);

    await expectSuccess(postCode(code));
  });
});
