import { hash, randomBytes } from "node:crypto";
import { ApiError } from "./errors.js";

const TOKEN_BYTES = 32;

export function generateToken() {
  return randomBytes(TOKEN_BYTES).toString("base64url");
}

/** Returns the digest under which a token is stored. Tokens are random, so they need no salt. */
export function hashToken(token) {
  return hash("sha256", token, "buffer");
}

export function getBearerToken(request) {
  const match = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "");
  if (!match) throw new ApiError("unauthorized", "Authorization header must be `Bearer TOKEN`");
  return match[1];
}
