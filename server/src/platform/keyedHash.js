import { createHmac } from "node:crypto";

/** Hashes `text` that has too few possible values for an unkeyed hash to hide, such as a code. */
export function hashWithSecret({ secretKey }, text) {
  return createHmac("sha256", secretKey).update(text).digest();
}
