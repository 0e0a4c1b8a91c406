import { MINUTE_MS, SECOND_MS } from "@kolikry/domain";
import { subtractDuration } from "../platform/clock.js";
import { ApiError } from "../platform/errors.js";
import { hashWithSecret } from "../platform/keyedHash.js";
import { deleteAttempts, findNthNewestAttempt, insertAttempt, lockAttempts } from "./queries.js";

export const ATTEMPT_WINDOW_MS = 15 * MINUTE_MS;
// The lowest limit is per pair, so that one remote client cannot lock a reviewer out.
const MAX_ATTEMPTS_PER_EMAIL_AND_IP = 5;
const MAX_ATTEMPTS_PER_EMAIL = 20;
const MAX_ATTEMPTS_PER_IP = 50;

function hashSource(config, { email, ip }) {
  return { emailHash: hashWithSecret(config, email), ipHash: hashWithSecret(config, ip) };
}

/** Counts an attempt of `kind` from `source` ({email, ip}), or throws rate_limited. */
export function recordAttempt({ config, database, clock }, kind, source) {
  const { emailHash, ipHash } = hashSource(config, source);
  const limits = [
    { emailHash, ipHash, maxCount: MAX_ATTEMPTS_PER_EMAIL_AND_IP },
    { emailHash, maxCount: MAX_ATTEMPTS_PER_EMAIL },
    { ipHash, maxCount: MAX_ATTEMPTS_PER_IP },
  ];
  return database.runTransaction(async (transaction) => {
    await lockAttempts(transaction);
    const since = subtractDuration(clock.now(), ATTEMPT_WINDOW_MS);
    for (const { maxCount, ...hashes } of limits) {
      const filter = { ...hashes, kind, since, rank: maxCount };
      const oldestAttempt = await findNthNewestAttempt(transaction, filter);
      if (oldestAttempt) {
        const message = `${kind} is limited to ${maxCount} attempts per ${ATTEMPT_WINDOW_MS / SECOND_MS} s`;
        const retryAfterSeconds = Math.ceil((oldestAttempt.createdAt - since) / SECOND_MS);
        throw new ApiError("rate_limited", message, { retryAfterSeconds });
      }
    }
    await insertAttempt(transaction, { kind, emailHash, ipHash, createdAt: clock.now() });
  });
}

export function clearAttempts({ config }, transaction, source) {
  return deleteAttempts(transaction, hashSource(config, source));
}
