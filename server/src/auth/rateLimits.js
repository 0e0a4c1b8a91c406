import {
  CODE_RESEND_DELAY_MS,
  DAY_MS,
  HOUR_MS,
  MAX_CODES_PER_IP_PER_HOUR,
  MAX_CODES_PER_PHONE_PER_DAY,
  MAX_CODES_PER_PHONE_PER_HOUR,
  SECOND_MS,
} from "@kolikry/domain";
import { subtractDuration } from "../platform/clock.js";
import { ApiError } from "../platform/errors.js";
import { findNthNewestCode, lockCodeRequests } from "./queries.js";

export const LONGEST_RATE_LIMIT_WINDOW_MS = DAY_MS;

/** Returns the time until the limit allows another code, or 0 if it does at `now`. */
async function getRetryAfterMs(client, { phone, ipHash, maxCount, windowMs }, now) {
  const since = subtractDuration(now, windowMs);
  const oldestCode = await findNthNewestCode(client, { phone, ipHash, since, rank: maxCount });
  return oldestCode ? oldestCode.createdAt - since : 0;
}

function createRateLimitError({ scope, maxCount, windowMs, retryAfterMs, code = "rate_limited" }) {
  const message = `This ${scope} has reached its limit of ${maxCount} per ${windowMs / SECOND_MS} s`;
  return new ApiError(code, message, { retryAfterSeconds: Math.ceil(retryAfterMs / SECOND_MS) });
}

/** Throws unless one more code for `phone` from `ipHash` fits every sliding window. */
export async function enforceCodeRateLimits({ config, clock }, transaction, { phone, ipHash }) {
  const limits = [
    { scope: "phone", phone, maxCount: MAX_CODES_PER_PHONE_PER_DAY, windowMs: DAY_MS },
    { scope: "phone", phone, maxCount: MAX_CODES_PER_PHONE_PER_HOUR, windowMs: HOUR_MS },
    { scope: "IP address", ipHash, maxCount: MAX_CODES_PER_IP_PER_HOUR, windowMs: HOUR_MS },
    { scope: "service", maxCount: config.maxCodesPerHour, windowMs: HOUR_MS },
    { scope: "phone", phone, maxCount: 1, windowMs: CODE_RESEND_DELAY_MS, code: "resend_too_soon" },
  ];
  await lockCodeRequests(transaction);
  const now = clock.now();
  const results = [];
  for (const limit of limits) {
    results.push({ ...limit, retryAfterMs: await getRetryAfterMs(transaction, limit, now) });
  }
  const [strictestLimit] = results.sort((left, right) => right.retryAfterMs - left.retryAfterMs);
  if (strictestLimit.retryAfterMs > 0) throw createRateLimitError(strictestLimit);
}
