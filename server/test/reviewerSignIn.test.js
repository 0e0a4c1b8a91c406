import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { HOUR_MS, MINUTE_MS } from "@kolikry/domain";
import { recordAttempt } from "../src/reviewers/rateLimits.js";
import {
  countOutcomes,
  createApiClient,
  expectRefusal,
  expectSuccess,
  sendInParallel,
} from "./support/apiClient.js";
import { searchDatabase } from "./support/databaseSearch.js";
import { createReviewer } from "./support/reviewerFixtures.js";
import { setUpTestServer, startSecondServer } from "./support/setUpTestServer.js";

const testServer = setUpTestServer({ environment: { PUBLIC_URL: "https://kolikry.example" } });

function signIn({ email, password }, headers) {
  return testServer.api.post("/admin/session", { email, password }, headers);
}

function failSignIns(attemptCount, { email }) {
  return sendInParallel(attemptCount, () => signIn({ email, password: "wrong password" }));
}

function getCookie(response) {
  return response.headers.get("set-cookie").split(";")[0];
}

describe("reviewer sign-in", () => {
  it("sets a cookie that identifies the reviewer", async () => {
    const { id, email, password, fullName } = await createReviewer(testServer);
    const cookie = getCookie(await signIn({ email, password }));

    const { body } = await createApiClient(testServer.url, { cookie }).get("/admin/session");

    assert.deepEqual(body, { id, email, fullName, role: "reviewer" });
  });

  it("marks the cookie HttpOnly, Secure and SameSite", async () => {
    const { headers } = await signIn(await createReviewer(testServer));

    assert.match(headers.get("set-cookie"), /; HttpOnly; Secure; SameSite=Strict$/);
  });

  it("accepts an address with capitals and surrounding spaces", async () => {
    const { password } = await createReviewer(testServer, { email: "hawa@kolikry.example" });

    await expectSuccess(signIn({ email: " Hawa@Kolikry.example ", password }));
  });

  it("accepts a password whose accents are decomposed", async () => {
    const { email, password } = await createReviewer(testServer, { password: "marché de Kipé" });

    await expectSuccess(signIn({ email, password: password.normalize("NFD") }));
  });

  it("answers a wrong password and an unknown address alike", async () => {
    const [wrongPassword] = await failSignIns(1, await createReviewer(testServer));
    const [unknownAddress] = await failSignIns(1, { email: "nobody@kolikry.example" });

    assert.equal(wrongPassword.body.code, "invalid_credentials");
    assert.deepEqual(unknownAddress.body, wrongPassword.body);
  });

  it("stores neither the password nor the session token", async () => {
    const reviewer = await createReviewer(testServer);
    const [, token] = getCookie(await signIn(reviewer)).split("=");

    assert.deepEqual(await searchDatabase(testServer, [reviewer.password, token]), []);
  });
});

describe("sign-in throttling", () => {
  it("refuses even the right password after 5 failures", async () => {
    const reviewer = await createReviewer(testServer);
    await failSignIns(5, reviewer);

    const { retryAfterSeconds } = await expectRefusal(signIn(reviewer), "rate_limited");

    assert.equal(retryAfterSeconds, 900);
  });

  it("ends after 15 minutes", async () => {
    const reviewer = await createReviewer(testServer);
    await failSignIns(5, reviewer);
    await testServer.advanceClock(15 * MINUTE_MS);

    await expectSuccess(signIn(reviewer));
  });

  it("forgets the failures before a successful sign-in", async () => {
    const reviewer = await createReviewer(testServer);
    await failSignIns(4, reviewer);
    await expectSuccess(signIn(reviewer));

    assert.deepEqual(countOutcomes(await failSignIns(5, reviewer)), { invalid_credentials: 5 });
  });

  it("holds for parallel attempts on two servers", async (context) => {
    const servers = [testServer, await startSecondServer(context, testServer)];
    const { email } = await createReviewer(testServer);

    const responses = await sendInParallel(20, (index) =>
      servers[index % 2].api.post("/admin/session", { email, password: "wrong password" }),
    );

    assert.deepEqual(countOutcomes(responses), { invalid_credentials: 5, rate_limited: 15 });
  });

  it("limits one account to 20 attempts from all IP addresses", async () => {
    const reviewer = await createReviewer(testServer);
    await sendInParallel(20, (index) =>
      recordAttempt(testServer, "sign_in", { email: reviewer.email, ip: `192.0.2.${index}` }),
    );

    await expectRefusal(signIn(reviewer), "rate_limited");
  });

  it("limits one IP address to 50 attempts on all accounts", async () => {
    await sendInParallel(50, (index) =>
      recordAttempt(testServer, "sign_in", { email: `${index}@kolikry.example`, ip: "127.0.0.1" }),
    );

    await expectRefusal(signIn(await createReviewer(testServer)), "rate_limited");
  });
});

describe("a reviewer's session", () => {
  it("ends on sign-out", async () => {
    const { api } = await createReviewer(testServer);
    await expectSuccess(api.delete("/admin/session"));

    await expectRefusal(api.get("/admin/session"), "unauthorized");
  });

  it("expires after 12 hours", async () => {
    const { api } = await createReviewer(testServer);
    await testServer.advanceClock(12 * HOUR_MS);

    await expectRefusal(api.get("/admin/session"), "unauthorized");
  });
});

describe("a write", () => {
  async function signOutWithHeaders(headers) {
    const { api } = await createReviewer(testServer);
    return api.sendRequest("DELETE", "/admin/session", undefined, headers);
  }

  for (const headers of [
    { "sec-fetch-site": "cross-site" },
    { "sec-fetch-site": "same-site" },
    { origin: "https://other.example" },
    { origin: "null" },
  ]) {
    it(`is refused with ${JSON.stringify(headers)}`, async () => {
      await expectRefusal(signOutWithHeaders(headers), "forbidden");
    });
  }

  it("is refused from another origin even when it signs in", async () => {
    const reviewer = await createReviewer(testServer);

    await expectRefusal(signIn(reviewer, { origin: "https://other.example" }), "forbidden");
  });

  it("is accepted from the origin of PUBLIC_URL", async () => {
    await expectSuccess(signOutWithHeaders({ origin: "https://kolikry.example" }));
  });

  it("is accepted from the origin of the Host header", async () => {
    await expectSuccess(signOutWithHeaders({ origin: testServer.url }));
  });

  it("is accepted through a same-origin proxy on another port", async () => {
    const headers = { origin: "http://localhost:5173", "sec-fetch-site": "same-origin" };

    await expectSuccess(signOutWithHeaders(headers));
  });
});

describe("a back-office response", () => {
  it("is not cached", async () => {
    const { api } = await createReviewer(testServer);

    const { headers } = await api.get("/admin/session");

    assert.equal(headers.get("cache-control"), "no-store");
  });

  it("allows scripts from its own origin only", async () => {
    const { headers } = await testServer.api.get("/backoffice/");

    assert.match(headers.get("content-security-policy"), /script-src 'self';/);
  });
});
