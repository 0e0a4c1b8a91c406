import { MINUTE_MS } from "@kolikry/domain";
import { hashWithSecret } from "../platform/keyedHash.js";
import { enforceRateLimits } from "../platform/rateLimits.js";
import { deleteAttempts, insertAttempt } from "./queries.js";

export const ATTEMPT_WINDOW_MS = 15 * MINUTE_MS;
// The lowest limit is per pair, so that one remote client cannot lock a reviewer out.
const MAX_ATTEMPTS_PER_EMAIL_AND_IP = 5;
const MAX_ATTEMPTS_PER_EMAIL = 20;
const MAX_ATTEMPTS_PER_IP = 50;

function hashSource(config, { email, ip }) {
  return { emailHash: hashWithSecret(config, email), ipHash: hashWithSecret(config, ip) };
}

/** Counts an attempt of `kind` from `source` ({email, ip}), or throws rate_limited. */
export function recordAttempt(dependencies, kind, source) {
  const { config, database, clock } = dependencies;
  const { emailHash, ipHash } = hashSource(config, source);
  const attempt = { kind, emailHash, ipHash };
  const limits = [
    {
      scope: "pair of email and IP address",
      filter: attempt,
      maxCount: MAX_ATTEMPTS_PER_EMAIL_AND_IP,
    },
    { scope: "email", filter: { kind, emailHash }, maxCount: MAX_ATTEMPTS_PER_EMAIL },
    { scope: "IP address", filter: { kind, ipHash }, maxCount: MAX_ATTEMPTS_PER_IP },
  ].map((limit) => ({ ...limit, windowMs: ATTEMPT_WINDOW_MS }));
  return database.runTransaction(async (transaction) => {
    await enforceRateLimits(dependencies, transaction, "reviewer_attempts", limits);
    await insertAttempt(transaction, { ...attempt, createdAt: clock.now() });
  });
}

export function clearAttempts({ config }, transaction, source) {
  return deleteAttempts(transaction, hashSource(config, source));
}
