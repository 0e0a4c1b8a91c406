// An address policy is `{protocols, isAddressAllowed(ip), lookupHost(hostname)}`.
import dns from "node:dns/promises";
import { isIP } from "node:net";
import ipaddr from "ipaddr.js";

const GLOBAL_IPV6_RANGE = ipaddr.parseCIDR("2000::/3");

function isPublicAddress(ip) {
  const address = ipaddr.parse(ip);
  if (address.kind() === "ipv6" && !address.match(GLOBAL_IPV6_RANGE)) return false;
  return address.range() === "unicast";
}

/** Keeps a webhook from reaching the server's own machine or private network. */
export const PUBLIC_HTTPS_POLICY = {
  protocols: ["https:"],
  isAddressAllowed: isPublicAddress,
  lookupHost: (hostname) => dns.lookup(hostname, { all: true }),
};

function listHostAddresses(policy, hostname) {
  const address = hostname.replace(/^\[|\]$/g, ""); // A URL encloses an IPv6 literal in brackets.
  const family = isIP(address);
  return family ? [{ address, family }] : policy.lookupHost(hostname).catch(() => []);
}

/**
 * Returns `{addresses}`, in the format of dns.lookup, if `policy` allows `url` and every address of
 * its host. Otherwise returns `{failureCode}`: "address_refused" or "host_not_found".
 */
export async function resolveWebhookUrl(policy, url) {
  const refusal = { failureCode: "address_refused" };
  if (!URL.canParse(url)) return refusal;
  const { protocol, hostname, username, password } = new URL(url);
  if (!policy.protocols.includes(protocol) || username || password) return refusal;

  const addresses = await listHostAddresses(policy, hostname);
  if (addresses.length === 0) return { failureCode: "host_not_found" };
  return addresses.every(({ address }) => policy.isAddressAllowed(address))
    ? { addresses }
    : refusal;
}
