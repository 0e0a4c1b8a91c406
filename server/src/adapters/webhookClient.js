import http from "node:http";
import https from "node:https";
import { SECOND_MS } from "@kolikry/domain";
import { Webhook } from "standardwebhooks";
import { resolveWebhookUrl } from "./webhookAddresses.js";

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const TRANSPORTS = { "http:": http, "https:": https };

function createHeaders({ secret, messageId, body }) {
  // Not the injected clock: the receiver compares this timestamp with its own system time.
  const sentAt = new Date();
  return {
    "content-type": "application/json",
    "user-agent": "Kolikry-Webhooks",
    "webhook-id": messageId,
    "webhook-timestamp": Math.floor(sentAt.getTime() / SECOND_MS),
    "webhook-signature": new Webhook(secret).sign(messageId, sentAt, body),
  };
}

/** Resolves to the response's status. Unlike fetch, node:http takes a lookup and follows no redirect. */
function postMessage(message, addresses) {
  const url = new URL(message.url);
  const options = {
    method: "POST",
    headers: createHeaders(message),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    // Connects to the checked addresses, since a second DNS answer could differ from the first.
    autoSelectFamily: true,
    lookup: (hostname, lookupOptions, callback) => setImmediate(callback, null, addresses),
  };
  return new Promise((resolve, reject) => {
    const request = TRANSPORTS[url.protocol].request(url, options, (response) => {
      response.resume();
      resolve(response.statusCode);
    });
    request.on("error", reject);
    request.end(message.body);
  });
}

export function createWebhookClient(addressPolicy) {
  /** Returns `{failureCode}` if no webhook can be sent to `url`. Sends no request. */
  function checkUrl(url) {
    return resolveWebhookUrl(addressPolicy, url);
  }

  /**
   * Signs and posts `message`: {url, secret, messageId, body}.
   * Returns null after a 2xx response, and otherwise `{failureCode, responseStatus?}`.
   */
  async function sendMessage(message) {
    const { addresses, failureCode } = await checkUrl(message.url);
    if (failureCode) return { failureCode };
    try {
      const responseStatus = await postMessage(message, addresses);
      return responseStatus < 300 ? null : { failureCode: "http_error", responseStatus };
    } catch (error) {
      return { failureCode: error.name === "AbortError" ? "timeout" : "connection_failed" };
    }
  }

  return { checkUrl, sendMessage };
}
