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
  for (const { scope, maxCount, windowMs, code = "rate_limited", ...filter } of limits) {
    const since = subtractDuration(clock.now(), windowMs);
    const oldestCode = await findNthNewestCode(transaction, { ...filter, since, rank: maxCount });
    if (oldestCode) {
      const message = `This ${scope} has reached its limit of ${maxCount} per ${windowMs / SECOND_MS} s`;
      const retryAfterSeconds = Math.ceil((oldestCode.createdAt - since) / SECOND_MS);
      throw new ApiError(code, message, { retryAfterSeconds });
    }
  }
}
