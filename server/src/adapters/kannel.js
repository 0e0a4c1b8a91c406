import { MINUTE_MS, SECOND_MS } from "@kolikry/domain";

// Shorter than the phone's request timeout, so that the courier gets sms_unavailable.
const REQUEST_TIMEOUT_MS = 5 * SECOND_MS;
const GSM_7_BIT_CODING = "0";

export function createKannelGateway({ kannelUrl, kannelUsername, kannelPassword, smsSender }) {
  /**
   * Resolves once Kannel has accepted the message, which it drops if undelivered after `ttlMs`.
   * Rejects with an error named "TimeoutError" when Kannel does not answer.
   */
  async function sendSms({ to, text, ttlMs }) {
    // The URL holds the password and the text, so it appears in no error and no log.
    const url = new URL("/cgi-bin/sendsms", kannelUrl);
    url.search = new URLSearchParams({
      username: kannelUsername,
      password: kannelPassword,
      from: smsSender,
      to,
      text,
      charset: "UTF-8",
      coding: GSM_7_BIT_CODING,
      validity: ttlMs / MINUTE_MS,
    });
    const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    await response.body?.cancel();
    if (response.status !== 202) {
      throw new Error(`Kannel answered HTTP ${response.status}, expected 202`);
    }
  }

  return { sendSms };
}
