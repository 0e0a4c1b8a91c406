// Each fixture takes the result of `startTestServer` as its first argument.
import { randomBytes } from "node:crypto";
import { hashPassword } from "../../src/reviewers/passwords.js";
import { insertReviewer } from "../../src/reviewers/queries.js";
import { startReviewerSession } from "../../src/reviewers/sessions.js";
import { createApiClient } from "./apiClient.js";

// Hashing is slow by design, so each password is hashed once.
const passwordHashes = new Map();

function getPasswordHash(password) {
  if (!passwordHashes.has(password)) passwordHashes.set(password, hashPassword(password));
  return passwordHashes.get(password);
}

/** Inserts a signed-in reviewer. Returns `{id, email, password, fullName, cookie, api}`. */
export async function createReviewer({ database, clock, url }, values = {}) {
  const {
    role = "reviewer",
    email = `${role}.${randomBytes(4).toString("hex")}@kolikry.example`,
    password = "correct horse battery",
    fullName = "Hawa Sow",
  } = values;
  const createdAt = clock.now();
  const passwordHash = await getPasswordHash(password);
  const { id } = await insertReviewer(database, { email, fullName, role, passwordHash, createdAt });
  const cookie = `kolikry_session=${await startReviewerSession(database, id, createdAt)}`;
  return { id, email, password, fullName, cookie, api: createApiClient(url, { cookie }) };
}

export function createAdministrator(testServer, values) {
  return createReviewer(testServer, { role: "administrator", fullName: "Alpha Bah", ...values });
}

/** Sends the queued mail and returns the link in the newest one addressed to `email`. */
export async function getPasswordLink({ runJobs, mailer }, email) {
  await runJobs();
  return mailer.messages.find((message) => message.to === email)?.text.match(/http\S+/)[0];
}

/** Sets a password through `link`, as its page does, and resolves to the response. */
export function followPasswordLink({ api }, link, password = "a new long password") {
  return api.post("/admin/password", { token: new URL(link).hash.slice(1), password });
}
