import { formatNationalNumber } from "@kolikry/domain";
import { COURIER_PHONES, MERCHANT_API_KEY, REVIEWERS } from "./logins.js";

const LABEL_WIDTH = 22;

function printSection(title, entries) {
  console.log(`\n${title}`);
  entries.forEach(([label, value]) => console.log(`  ${label.padEnd(LABEL_WIDTH)}${value}`));
}

/** Prints the server's addresses, then `otherAddresses` (label to URL), then the test logins. */
export function printSummary(serverUrl, otherAddresses = {}) {
  const addresses = {
    API: serverUrl,
    "SMS and mail inbox": `${serverUrl}/dev/inbox`,
    ...otherAddresses,
  };
  const { withHistory, ...phonesByStatus } = COURIER_PHONES;
  const phones = Object.entries({ "a month of history": withHistory, ...phonesByStatus });
  printSection("Addresses", Object.entries(addresses));
  printSection(
    "Couriers (any other number signs up; codes appear here and in the inbox)",
    phones.map(([label, phone]) => [label, formatNationalNumber(phone)]),
  );
  printSection("Back office and merchant API", [
    ...REVIEWERS.map(({ role, email, password }) => [role, `${email}  ${password}`]),
    ["API key", MERCHANT_API_KEY],
  ]);
  console.log("\nPress Ctrl-C to stop.\n");
}
