import { DEFAULT_LOCALE, normalizeEmail } from "@kolikry/domain";
import { auditAction } from "../audit/service.js";
import { subtractDuration } from "../platform/clock.js";
import { ApiError } from "../platform/errors.js";
import { hashToken } from "../platform/tokens.js";
import { enqueuePasswordMail } from "./passwordLinks.js";
import { hashPassword, verifyPassword } from "./passwords.js";
import {
  deleteAttemptsCreatedBefore,
  deleteCredentialsExpiredAt,
  deleteCredentialsOfReviewer,
  deleteSession,
  findEnabledReviewerByEmail,
  findReviewerByPasswordToken,
  lockReviewer,
  updateReviewer,
} from "./queries.js";
import { ATTEMPT_WINDOW_MS, clearAttempts, recordAttempt } from "./rateLimits.js";
import { startReviewerSession } from "./sessions.js";

function createCredentialsError() {
  return new ApiError("invalid_credentials", "email and password match no active account");
}

/** Returns the token of a new session. */
export async function signIn(dependencies, { email: input, password, ip }) {
  const { database, clock } = dependencies;
  const email = normalizeEmail(input);
  await recordAttempt(dependencies, "sign_in", { email, ip });
  const reviewer = await findEnabledReviewerByEmail(database, email);
  if (!(await verifyPassword(reviewer?.passwordHash, password))) throw createCredentialsError();

  return database.runTransaction(async (transaction) => {
    // The account can change during the verification, which is too slow to hold a lock.
    const { status, passwordHash } = await lockReviewer(transaction, reviewer.id);
    if (status !== "active" || passwordHash !== reviewer.passwordHash) {
      throw createCredentialsError();
    }
    await clearAttempts(dependencies, transaction, { email, ip });
    const entry = { reviewerId: reviewer.id, action: "signed_in", subjectId: reviewer.id };
    await auditAction(dependencies, transaction, entry);
    return startReviewerSession(transaction, reviewer.id, clock.now());
  });
}

export function signOut(dependencies, reviewerId, sessionToken) {
  return dependencies.database.runTransaction(async (transaction) => {
    await deleteSession(transaction, hashToken(sessionToken));
    const entry = { reviewerId, action: "signed_out", subjectId: reviewerId };
    await auditAction(dependencies, transaction, entry);
  });
}

/** Succeeds for an unknown address too, so that the response does not reveal which accounts exist. */
export async function requestPasswordReset(
  dependencies,
  { email: input, locale = DEFAULT_LOCALE, ip },
) {
  const { database } = dependencies;
  const email = normalizeEmail(input);
  await recordAttempt(dependencies, "password_reset", { email, ip });
  const reviewer = await findEnabledReviewerByEmail(database, email);
  if (reviewer) await enqueuePasswordMail(database, reviewer.id, locale);
}

async function requireTokenOwner(client, token, now) {
  const reviewer = await findReviewerByPasswordToken(client, hashToken(token), now);
  if (!reviewer) throw new ApiError("invalid_token", "token is unknown, used or expired");
  return reviewer;
}

export function getPasswordTokenOwner({ database, clock }, token) {
  return requireTokenOwner(database, token, clock.now());
}

/** Sets the password, ends the account's sessions and links, and returns a new session's token. */
export async function setPassword(dependencies, { token, password, ip }) {
  const { database, clock } = dependencies;
  const { id, email } = await getPasswordTokenOwner(dependencies, token);
  const passwordHash = await hashPassword(password);

  return database.runTransaction(async (transaction) => {
    await lockReviewer(transaction, id);
    await requireTokenOwner(transaction, token, clock.now());
    await updateReviewer(transaction, id, { passwordHash });
    await deleteCredentialsOfReviewer(transaction, id);
    await clearAttempts(dependencies, transaction, { email, ip });
    const entry = { reviewerId: id, action: "password_set", subjectId: id };
    await auditAction(dependencies, transaction, entry);
    return startReviewerSession(transaction, id, clock.now());
  });
}

export async function deleteExpiredReviewerCredentials({ database, clock }) {
  const now = clock.now();
  await deleteCredentialsExpiredAt(database, now);
  await deleteAttemptsCreatedBefore(database, subtractDuration(now, ATTEMPT_WINDOW_MS));
}
