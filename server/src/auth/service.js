import { randomInt, timingSafeEqual } from "node:crypto";
import {
  CODE_LENGTH,
  CODE_RESEND_DELAY_MS,
  CODE_TTL_MS,
  DEFAULT_LOCALE,
  MAX_CODE_ATTEMPTS,
  normalizeText,
  parsePhoneNumber,
  SECOND_MS,
  SESSION_IDLE_TIMEOUT_MS,
} from "@kolikry/domain";
import { lockSignedInCourier } from "../couriers/access.js";
import { lockOrInsertCourier } from "../couriers/queries.js";
import { getCourier } from "../couriers/service.js";
import { subtractDuration } from "../platform/clock.js";
import { ApiError } from "../platform/errors.js";
import { hashWithSecret } from "../platform/keyedHash.js";
import { MOBILE_NUMBER_REQUIREMENT } from "../platform/validation.js";
import { endShift } from "../presence/transitions.js";
import { sendSignInSms } from "../sms/service.js";
import { insertWalletIfMissing } from "../wallet/queries.js";
import {
  deleteCode,
  deleteCodesCreatedBefore,
  deleteSessionsUnusedSince,
  insertCode,
  lockCurrentCode,
  updateCode,
} from "./queries.js";
import { enforceCodeRateLimits, LONGEST_RATE_LIMIT_WINDOW_MS } from "./rateLimits.js";
import { endSession, startSession } from "./sessions.js";

function hashCode(config, phone, code) {
  return hashWithSecret(config, `${phone}:${code}`);
}

export function requirePhoneNumber(input) {
  const phone = parsePhoneNumber(input);
  if (!phone) throw new ApiError("invalid_phone", `phone ${MOBILE_NUMBER_REQUIREMENT}`);
  return phone;
}

export async function requestCode(dependencies, { phone: input, locale = DEFAULT_LOCALE, ip }) {
  const { config, database, clock } = dependencies;
  const phone = requirePhoneNumber(input);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  const ipHash = hashWithSecret(config, ip);

  const storedCode = await database.runTransaction(async (transaction) => {
    await enforceCodeRateLimits(dependencies, transaction, { phone, ipHash });
    return insertCode(transaction, { phone, ipHash, locale, createdAt: clock.now() });
  });
  // codeHash is stored after sending: a refused SMS counts towards no limit, so it allows no attempt.
  const activateCode = () =>
    updateCode(database, storedCode.id, { codeHash: hashCode(config, phone, code) });
  try {
    await sendSignInSms(dependencies, { phone, locale, code });
  } catch (error) {
    // After a timeout the SMS may have been sent, so its code is valid and counts towards the limits.
    if (error.name === "TimeoutError") await activateCode();
    else await deleteCode(database, storedCode.id);
    throw new ApiError("sms_unavailable", "The SMS gateway refused the message or timed out", {
      cause: error,
    });
  }
  await activateCode();
  return { resendAfterSeconds: CODE_RESEND_DELAY_MS / SECOND_MS };
}

function assertCodeIsUsable(storedCode, now) {
  if (!storedCode || storedCode.isUsed) {
    throw new ApiError("invalid_code", "phone has no unused code", { remainingAttemptCount: 0 });
  }
  if (storedCode.attemptCount >= MAX_CODE_ATTEMPTS) {
    throw new ApiError("too_many_attempts", `code had ${MAX_CODE_ATTEMPTS} wrong attempts`);
  }
  if (now - storedCode.createdAt >= CODE_TTL_MS) {
    throw new ApiError("code_expired", `code is older than ${CODE_TTL_MS / SECOND_MS} s`);
  }
}

async function recordWrongAttempt(transaction, storedCode) {
  const attemptCount = storedCode.attemptCount + 1;
  await updateCode(transaction, storedCode.id, { attemptCount });
  const remainingAttemptCount = MAX_CODE_ATTEMPTS - attemptCount;
  return new ApiError("invalid_code", "code does not match", { remainingAttemptCount });
}

export async function verifyCode(dependencies, input) {
  const { config, database, clock } = dependencies;
  const phone = requirePhoneNumber(input.phone);
  const codeHash = hashCode(config, phone, normalizeText(input.code).replace(/[ -]/g, ""));

  // The refusal of a wrong attempt is returned, not thrown, so that the attempt count commits.
  const { refusal, token, courierId } = await database.runTransaction(async (transaction) => {
    const storedCode = await lockCurrentCode(transaction, phone);
    const now = clock.now();
    assertCodeIsUsable(storedCode, now);
    if (!timingSafeEqual(codeHash, storedCode.codeHash)) {
      return { refusal: await recordWrongAttempt(transaction, storedCode) };
    }
    const { id } = await lockOrInsertCourier(transaction, {
      phone,
      locale: storedCode.locale,
      now,
    });
    await insertWalletIfMissing(transaction, id);
    await updateCode(transaction, storedCode.id, { isUsed: true });
    return { courierId: id, token: await startSession(transaction, id, now) };
  });
  if (refusal) throw refusal;
  return { token, courier: await getCourier(dependencies, courierId) };
}

export function signOut(dependencies, courierId) {
  return dependencies.database.runTransaction(async (transaction) => {
    const courier = await lockSignedInCourier(transaction, courierId);
    await endShift(dependencies, transaction, courier);
    await endSession(transaction, courierId);
  });
}

export async function deleteExpiredCourierCredentials({ database, clock }) {
  const now = clock.now();
  await deleteCodesCreatedBefore(database, subtractDuration(now, LONGEST_RATE_LIMIT_WINDOW_MS));
  await deleteSessionsUnusedSince(database, subtractDuration(now, SESSION_IDLE_TIMEOUT_MS));
}
