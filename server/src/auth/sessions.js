import { HOUR_MS, SESSION_IDLE_TIMEOUT_MS } from "@kolikry/domain";
import { ApiError } from "../platform/errors.js";
import { publishEvent } from "../platform/events.js";
import { generateToken, hashToken } from "../platform/tokens.js";
import { deleteSession, findSession, replaceSession, touchSession } from "./queries.js";

// Limits the writes that keep a session alive.
const SESSION_TOUCH_INTERVAL_MS = HOUR_MS;

/** Replaces the courier's session and returns the new token. */
export async function startSession(transaction, courierId, now) {
  const token = generateToken();
  await replaceSession(transaction, { courierId, tokenHash: hashToken(token), now });
  await publishEvent(transaction, { type: "session", courierId });
  return token;
}

export async function endSession(transaction, courierId) {
  await deleteSession(transaction, courierId);
  await publishEvent(transaction, { type: "session", courierId });
}

/** Returns the ID of the courier who owns `token`, or throws unauthorized. */
export async function authenticateCourier({ database, clock }, token) {
  const tokenHash = hashToken(token);
  const session = await findSession(database, tokenHash);
  const now = clock.now();
  if (!session || now - session.lastUsedAt >= SESSION_IDLE_TIMEOUT_MS) {
    throw new ApiError("unauthorized", "The session token is unknown or expired");
  }
  if (now - session.lastUsedAt >= SESSION_TOUCH_INTERVAL_MS) {
    await touchSession(database, tokenHash, now);
  }
  return session.courierId;
}
