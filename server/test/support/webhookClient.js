import { createWebhookClient } from "../../src/adapters/webhookClient.js";

const LOOPBACK_ADDRESS = "127.0.0.1";

/** Returns the real webhook client with a policy that reaches loopback only and queries no DNS. */
export function createLoopbackWebhookClient() {
  return createWebhookClient({
    protocols: ["http:", "https:"],
    isAddressAllowed: (ip) => ip === LOOPBACK_ADDRESS,
    lookupHost: async (hostname) =>
      hostname === "localhost" ? [{ address: LOOPBACK_ADDRESS, family: 4 }] : [],
  });
}
