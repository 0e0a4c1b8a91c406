import { HOUR_MS } from "@kolikry/domain";
import { addDuration } from "../platform/clock.js";
import { ApiError } from "../platform/errors.js";
import { generateToken, hashToken } from "../platform/tokens.js";
import { findReviewerBySession, insertSession, updateReviewer } from "./queries.js";

// Counted from sign-in: an open page polls, so an idle timeout would never elapse.
export const REVIEWER_SESSION_TTL_MS = 12 * HOUR_MS;

/** Inserts a session and returns its token. */
export async function startReviewerSession(transaction, reviewerId, now) {
  const token = generateToken();
  const expiresAt = addDuration(now, REVIEWER_SESSION_TTL_MS);
  await insertSession(transaction, { tokenHash: hashToken(token), reviewerId, expiresAt });
  await updateReviewer(transaction, reviewerId, { lastSignedInAt: now });
  return token;
}

/** Returns the `{id, role, fullName, email}` of the reviewer who owns `token`, or throws. */
export async function authenticateReviewer({ database, clock }, token) {
  const reviewer = await findReviewerBySession(database, hashToken(token), clock.now());
  if (!reviewer) throw new ApiError("unauthorized", "The session cookie is unknown or expired");
  return reviewer;
}
