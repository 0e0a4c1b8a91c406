import assert from "node:assert/strict";
import { after, afterEach, describe, it } from "node:test";
import { HOUR_MS } from "@kolikry/domain";
import { createSmtpMailer } from "../src/adapters/smtp.js";
import { expectSuccess } from "./support/apiClient.js";
import { createCourier } from "./support/courierFixtures.js";
import { runJobRetries } from "./support/jobFixtures.js";
import { createAdministrator, followPasswordLink } from "./support/reviewerFixtures.js";
import { setUpTestServer } from "./support/setUpTestServer.js";
import { startSmtpListener } from "./support/smtpListener.js";

const MAIL = { to: "fanta@kolikry.example", subject: "Accès à l’équipe", text: "Bonjour Keïta\n" };

let isRefusing = false;
const listener = await startSmtpListener({
  onRcptTo: ({ address }, session, callback) =>
    callback(isRefusing ? new Error(`${address} is unavailable`) : null),
});
const mailer = createSmtpMailer({
  smtpUrl: listener.url,
  mailFrom: "Kolikry <no-reply@kolikry.example>",
});
// A failed job is expected here, and would be logged as an error.
const testServer = setUpTestServer({ adapters: { mailer }, environment: { LOG_LEVEL: "silent" } });

describe("mail over SMTP", () => {
  afterEach(() => {
    isRefusing = false;
    listener.messages.splice(0);
  });
  after(listener.close);

  it("arrives with its sender and its accents", async () => {
    await mailer.sendMail(MAIL);

    assert.deepEqual(listener.messages, [{ ...MAIL, from: "no-reply@kolikry.example" }]);
  });

  it("fails with an error that omits the refused address", async () => {
    isRefusing = true;

    await assert.rejects(mailer.sendMail(MAIL), {
      message: "SMTP command RCPT TO failed with EENVELOPE, reply code 550",
    });
  });

  it("carries an invitation link that works", async () => {
    const { api } = await createAdministrator(testServer);
    await api.post("/admin/reviewers", { email: MAIL.to, fullName: "Fanta", role: "reviewer" });
    await testServer.runJobs();

    const [link] = listener.messages[0].text.match(/http\S+/);

    await expectSuccess(followPasswordLink(testServer, link));
  });

  it("carries an alert after a first refusal", async () => {
    await createCourier(testServer, { status: "pending" });
    await testServer.advanceClock(36 * HOUR_MS);
    isRefusing = true;
    await testServer.runJobs();
    isRefusing = false;

    await runJobRetries(testServer);

    assert.match(listener.messages[0].text, /^Dossiers en attente depuis 36 h \(1\)/);
  });
});
