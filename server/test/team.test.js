import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import path from "node:path";
import { describe, it } from "node:test";
import { promisify } from "node:util";
import { HOUR_MS } from "@kolikry/domain";
import { countOutcomes, expectRefusal, expectSuccess } from "./support/apiClient.js";
import { assertFields } from "./support/assertFields.js";
import { listAuditActions } from "./support/backofficeLists.js";
import { claimWithdrawal, createWithdrawal } from "./support/operationsFixtures.js";
import {
  createAdministrator,
  createReviewer,
  followPasswordLink,
  getPasswordLink,
} from "./support/reviewerFixtures.js";
import { setUpTestServer } from "./support/setUpTestServer.js";

const INVITEE = { email: "fanta@kolikry.example", fullName: "Fanta Keïta", role: "reviewer" };

const testServer = setUpTestServer();

async function postAsAdministrator(route, body) {
  return (await createAdministrator(testServer)).api.post(route, body);
}

function inviteMember(values) {
  return postAsAdministrator("/admin/reviewers", { ...INVITEE, ...values });
}

function disableMember({ id }) {
  return expectSuccess(postAsAdministrator(`/admin/reviewers/${id}/disable`));
}

describe("an invitation", () => {
  it("mails a link that signs the new member in", async () => {
    await expectSuccess(inviteMember());
    const link = await getPasswordLink(testServer, INVITEE.email);

    assertFields(await expectSuccess(followPasswordLink(testServer, link)), INVITEE);
  });

  it("expires after 72 hours", async () => {
    await expectSuccess(inviteMember());
    const link = await getPasswordLink(testServer, INVITEE.email);
    await testServer.advanceClock(72 * HOUR_MS);

    await expectRefusal(followPasswordLink(testServer, link), "invalid_token");
  });

  it("can be sent again after it expired", async () => {
    const { id } = await expectSuccess(inviteMember());
    await testServer.runJobs();
    await testServer.advanceClock(72 * HOUR_MS);

    await expectSuccess(postAsAdministrator(`/admin/reviewers/${id}/invitation`, {}));

    const link = await getPasswordLink(testServer, INVITEE.email);
    await expectSuccess(followPasswordLink(testServer, link));
  });

  it("cannot be sent again to an active member", async () => {
    const { id } = await createReviewer(testServer);

    await expectRefusal(
      postAsAdministrator(`/admin/reviewers/${id}/invitation`, {}),
      "invalid_status",
    );
  });

  it("is refused for an address that has an account, in any letter case", async () => {
    await expectSuccess(inviteMember());

    await expectRefusal(inviteMember({ email: "Fanta@Kolikry.example" }), "email_taken");
  });

  it("is refused for a list of addresses", async () => {
    const { body } = await inviteMember({ email: "a@kolikry.example, b@kolikry.example" });

    assert.deepEqual(body.fields, { email: "invalid_email" });
  });

  it("is refused for a blank name", async () => {
    const { body } = await inviteMember({ fullName: " " });

    assert.deepEqual(body.fields, { fullName: "required" });
  });
});

describe("a disabled member", () => {
  it("loses their session", async () => {
    const reviewer = await createReviewer(testServer);
    await disableMember(reviewer);

    await expectRefusal(reviewer.api.get("/admin/session"), "unauthorized");
  });

  it("cannot sign in", async () => {
    const { id, email, password } = await createReviewer(testServer);
    await disableMember({ id });

    await expectRefusal(
      testServer.api.post("/admin/session", { email, password }),
      "invalid_credentials",
    );
  });

  it("cannot use an earlier invitation", async () => {
    const member = await expectSuccess(inviteMember());
    const link = await getPasswordLink(testServer, INVITEE.email);
    await disableMember(member);

    await expectRefusal(followPasswordLink(testServer, link), "invalid_token");
  });

  it("keeps their claimed withdrawals", async () => {
    const reviewer = await createReviewer(testServer);
    await claimWithdrawal(testServer, (await createWithdrawal(testServer)).id, { reviewer });

    assertFields(await disableMember(reviewer), { claimedWithdrawalCount: 1 });
  });

  it("can sign in once enabled again", async () => {
    const { id, email, password } = await createReviewer(testServer);
    await disableMember({ id });

    await expectSuccess(postAsAdministrator(`/admin/reviewers/${id}/enable`));

    await expectSuccess(testServer.api.post("/admin/session", { email, password }));
  });
});

describe("the administrator role", () => {
  it("applies to the current session of a promoted reviewer", async () => {
    const { api } = await createAdministrator(testServer);
    const reviewer = await createReviewer(testServer);

    await api.put(`/admin/reviewers/${reviewer.id}/role`, { role: "administrator" });

    await expectSuccess(reviewer.api.get("/admin/reviewers"));
  });

  it("cannot be taken from the last active administrator", async () => {
    const { id, api } = await createAdministrator(testServer);
    await expectSuccess(api.post("/admin/reviewers", { ...INVITEE, role: "administrator" }));

    await expectRefusal(
      api.put(`/admin/reviewers/${id}/role`, { role: "reviewer" }),
      "last_administrator",
    );
  });

  it("stays with one of two administrators who disable themselves at once", async () => {
    const administrators = [
      await createAdministrator(testServer),
      await createAdministrator(testServer),
    ];

    const responses = await Promise.all(
      administrators.map(({ id, api }) => api.post(`/admin/reviewers/${id}/disable`)),
    );

    assert.deepEqual(countOutcomes(responses), { success: 1, last_administrator: 1 });
  });
});

describe("an account", () => {
  it("has an audit entry for each change", async () => {
    const { api } = await createAdministrator(testServer);
    const { id } = await expectSuccess(inviteMember());
    await api.post(`/admin/reviewers/${id}/invitation`, {});
    await followPasswordLink(testServer, await getPasswordLink(testServer, INVITEE.email));
    await api.put(`/admin/reviewers/${id}/role`, { role: "administrator" });
    await api.put(`/admin/reviewers/${id}/role`, { role: "reviewer" });
    await api.post(`/admin/reviewers/${id}/disable`);
    await api.post(`/admin/reviewers/${id}/enable`);

    assert.deepEqual(await listAuditActions(testServer, id), [
      "invitation_resent",
      "password_set",
      "reviewer_demoted",
      "reviewer_disabled",
      "reviewer_enabled",
      "reviewer_invited",
      "reviewer_promoted",
    ]);
  });
});

describe("the create-administrator command", () => {
  function executeCommand(...commandArguments) {
    const scriptPath = path.join(import.meta.dirname, "../src/commands/createAdministrator.js");
    const { databaseUrl, publicUrl } = testServer.config;
    const env = { ...process.env, DATABASE_URL: databaseUrl, PUBLIC_URL: publicUrl };
    return promisify(execFile)(process.execPath, [scriptPath, ...commandArguments], { env });
  }

  it("prints a link that signs the first administrator in", async () => {
    const { stdout } = await executeCommand("--email", INVITEE.email, "--name", INVITEE.fullName);

    const { body } = await followPasswordLink(testServer, stdout.match(/http\S+/)[0]);

    assertFields(body, { ...INVITEE, role: "administrator" });
  });

  it("prints its usage when an option is missing", async () => {
    await assert.rejects(executeCommand("--email", INVITEE.email), { code: 1, stderr: /^Usage/ });
  });
});
