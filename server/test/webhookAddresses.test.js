// No test in this file opens a socket or queries DNS: each policy has an injected lookup.
import assert from "node:assert/strict";
import { isIP } from "node:net";
import { describe, it } from "node:test";
import { PUBLIC_HTTPS_POLICY, resolveWebhookUrl } from "../src/adapters/webhookAddresses.js";

const REFUSAL = { failureCode: "address_refused" };
const PUBLIC_IPV4 = "93.184.216.34";
const PUBLIC_IPV6 = "2606:2800:220:1::1";

const REFUSED_URLS = {
  "plain HTTP": "http://shop.example/hook",
  "another protocol": "ftp://shop.example/hook",
  "text that is not a URL": "shop.example/hook",
  credentials: "https://user:pass%@shop.example/hook",
  "a loopback literal": "https://127.0.0.1/hook",
  "a decimal loopback literal": "https://2130706433/hook",
  "a hexadecimal loopback literal": "https://0x7f.1/hook",
  "an IPv6 loopback literal": "https://[::1]/hook",
};

const NON_PUBLIC_ADDRESSES = [
  "0.0.0.0",
  "10.0.0.1",
  "100.64.0.1",
  "127.0.0.1",
  "169.254.0.1",
  "172.16.0.1",
  "192.168.0.1",
  "224.0.0.1",
  "::",
  "::7f00:1",
  "::ffff:10.0.0.1",
  "64:ff9b::a00:1",
  "2002:a00:1::",
  "fd00::1",
  "fe80::1",
];

function resolveWithDnsAnswer(url, ips) {
  const lookupHost = async () => ips.map((address) => ({ address, family: isIP(address) }));
  return resolveWebhookUrl({ ...PUBLIC_HTTPS_POLICY, lookupHost }, url);
}

describe("the production address policy", () => {
  it("accepts an HTTPS host whose addresses are all public", async () => {
    const { addresses } = await resolveWithDnsAnswer("https://shop.example/hook", [
      PUBLIC_IPV4,
      PUBLIC_IPV6,
    ]);

    assert.deepEqual(addresses, [
      { address: PUBLIC_IPV4, family: 4 },
      { address: PUBLIC_IPV6, family: 6 },
    ]);
  });

  for (const [description, url] of Object.entries(REFUSED_URLS)) {
    it(`refuses ${description}`, async () => {
      assert.deepEqual(await resolveWithDnsAnswer(url, [PUBLIC_IPV4]), REFUSAL);
    });
  }

  for (const ip of NON_PUBLIC_ADDRESSES) {
    it(`refuses a host that also resolves to ${ip}`, async () => {
      assert.deepEqual(
        await resolveWithDnsAnswer("https://shop.example/hook", [PUBLIC_IPV4, ip]),
        REFUSAL,
      );
    });
  }

  it("reports a host that does not resolve", async () => {
    const policy = {
      ...PUBLIC_HTTPS_POLICY,
      lookupHost: () => Promise.reject(new Error("ENOTFOUND")),
    };

    const { failureCode } = await resolveWebhookUrl(policy, "https://shop.example/hook");

    assert.equal(failureCode, "host_not_found");
  });
});
