import {
  CODE_RESEND_DELAY_MS,
  DAY_MS,
  HOUR_MS,
  MAX_CODES_PER_IP_PER_HOUR,
  MAX_CODES_PER_PHONE_PER_DAY,
  MAX_CODES_PER_PHONE_PER_HOUR,
} from "@kolikry/domain";
import { enforceRateLimits } from "../platform/rateLimits.js";

export const LONGEST_RATE_LIMIT_WINDOW_MS = DAY_MS;

/** Throws unless one more code for `phone` from `ipHash` fits every limit. */
export function enforceCodeRateLimits(dependencies, transaction, { phone, ipHash }) {
  const perPhone = { scope: "phone", filter: { phone } };
  const perIp = { scope: "IP address", filter: { ipHash } };
  const overall = { scope: "service", filter: {} };
  return enforceRateLimits(dependencies, transaction, "sign_in_codes", [
    { ...perPhone, maxCount: MAX_CODES_PER_PHONE_PER_DAY, windowMs: DAY_MS },
    { ...perPhone, maxCount: MAX_CODES_PER_PHONE_PER_HOUR, windowMs: HOUR_MS },
    { ...perIp, maxCount: MAX_CODES_PER_IP_PER_HOUR, windowMs: HOUR_MS },
    { ...overall, maxCount: dependencies.config.maxCodesPerHour, windowMs: HOUR_MS },
    { ...perPhone, maxCount: 1, windowMs: CODE_RESEND_DELAY_MS, code: "resend_too_soon" },
  ]);
}
