import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { HOUR_MS } from "@kolikry/domain";
import sql from "sql-template-tag";
import { deleteExpiredReviewerCredentials } from "../src/reviewers/service.js";
import {
  countOutcomes,
  expectRefusal,
  expectSuccess,
  sendInParallel,
} from "./support/apiClient.js";
import { searchDatabase } from "./support/databaseSearch.js";
import { createReviewer, followPasswordLink, getPasswordLink } from "./support/reviewerFixtures.js";
import { setUpTestServer } from "./support/setUpTestServer.js";

const testServer = setUpTestServer();

function signIn(email, password) {
  return testServer.api.post("/admin/session", { email, password });
}

async function requestResetLink({ email }, locale) {
  await expectSuccess(testServer.api.post("/admin/password/reset", { email, locale }));
  return getPasswordLink(testServer, email);
}

describe("a password reset", () => {
  it("replaces the password", async () => {
    const reviewer = await createReviewer(testServer);
    const password = "another long password";

    await followPasswordLink(testServer, await requestResetLink(reviewer), password);

    await expectSuccess(signIn(reviewer.email, password));
    await expectRefusal(signIn(reviewer.email, reviewer.password), "invalid_credentials");
  });

  it("ends the other sessions", async () => {
    const reviewer = await createReviewer(testServer);

    await followPasswordLink(testServer, await requestResetLink(reviewer));

    await expectRefusal(reviewer.api.get("/admin/session"), "unauthorized");
  });

  it("is mailed in the requested language", async () => {
    await requestResetLink(await createReviewer(testServer), "en");

    assert.equal(testServer.mailer.messages[0].subject, "Reset your Kolikry password");
  });

  it("succeeds without a mail for an unknown address", async () => {
    await requestResetLink({ email: "nobody@kolikry.example" });

    assert.deepEqual(testServer.mailer.messages, []);
  });

  it("has a link that works once, also in parallel", async () => {
    const link = await requestResetLink(await createReviewer(testServer));

    const responses = await sendInParallel(3, () => followPasswordLink(testServer, link));

    assert.deepEqual(countOutcomes(responses), { success: 1, invalid_token: 2 });
  });

  it("has a link that expires after an hour", async () => {
    const link = await requestResetLink(await createReviewer(testServer));
    await testServer.advanceClock(HOUR_MS);

    await expectRefusal(followPasswordLink(testServer, link), "invalid_token");
  });

  it("is stored without its token", async () => {
    const link = await requestResetLink(await createReviewer(testServer));

    assert.deepEqual(await searchDatabase(testServer, [new URL(link).hash.slice(1)]), []);
  });

  it("refuses a password under 12 characters", async () => {
    const link = await requestResetLink(await createReviewer(testServer));

    await expectRefusal(followPasswordLink(testServer, link, "x".repeat(11)), "validation_failed");
  });

  it("is throttled", async () => {
    const { email } = await createReviewer(testServer);

    const responses = await sendInParallel(6, () =>
      testServer.api.post("/admin/password/reset", { email }),
    );

    assert.deepEqual(countOutcomes(responses), { success: 5, rate_limited: 1 });
  });
});

describe("the clean-up of reviewer credentials", () => {
  it("deletes only the expired sessions, links and attempts", async () => {
    await requestResetLink(await createReviewer(testServer));
    await testServer.advanceClock(12 * HOUR_MS);
    await requestResetLink(await createReviewer(testServer));

    await deleteExpiredReviewerCredentials(testServer);

    const rowCounts = await testServer.database.queryRow(sql`
      SELECT (SELECT count(*) FROM reviewer_sessions) AS session_count,
        (SELECT count(*) FROM reviewer_password_tokens) AS token_count,
        (SELECT count(*) FROM reviewer_attempts) AS attempt_count`);
    assert.deepEqual(rowCounts, { sessionCount: 1, tokenCount: 1, attemptCount: 1 });
  });
});
