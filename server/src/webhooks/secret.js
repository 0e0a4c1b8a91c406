import { hkdfSync } from "node:crypto";

const SECRET_BYTES = 32;

/** Returns the signing secret for `webhookSalt`, in the format of Standard Webhooks. */
export function deriveWebhookSecret({ secretKey }, webhookSalt) {
  const secret = hkdfSync("sha256", secretKey, webhookSalt, "webhook", SECRET_BYTES);
  return `whsec_${Buffer.from(secret).toString("base64")}`;
}
