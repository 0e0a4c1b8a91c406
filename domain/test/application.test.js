import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  getLicenceStatus,
  getMissingDocumentKinds,
  parseApplicationFields,
  toSearchText,
  validateApplication,
} from "../src/index.js";

const NOW = new Date("2027-01-08T23:59:59Z");
const APPLICATION = {
  fullName: "Mamadou Camara",
  vehicleType: "motorbike",
  plate: "RC 4821 AB",
  licenceNumber: "A 0458213",
  licenceExpiry: "2029-03-12",
  momoOperator: "orange",
  momoNumber: "+224622123456",
};

describe("parseApplicationFields", () => {
  test("trims and upper-cases a plate", () => {
    assert.deepEqual(parseApplicationFields({ plate: " rc  4821 ab " }).values, {
      plate: "RC 4821 AB",
    });
  });

  test("composes decomposed accents in a name", () => {
    assert.equal(parseApplicationFields({ fullName: "Se\u0301kou" }).values.fullName, "S\u00e9kou");
  });

  test("turns a blank field into null", () => {
    assert.deepEqual(parseApplicationFields({ fullName: " " }).values, { fullName: null });
  });

  test("reports a date that is not in the calendar", () => {
    assert.deepEqual(parseApplicationFields({ licenceExpiry: "2029-02-30" }).errors, {
      licenceExpiry: "invalid",
    });
  });

  test("reports a name over 100 characters", () => {
    assert.deepEqual(parseApplicationFields({ fullName: "a".repeat(101) }).errors, {
      fullName: "too_long",
    });
  });
});

describe("validateApplication", () => {
  test("accepts a complete application", () => {
    assert.deepEqual(validateApplication(APPLICATION, NOW), {});
  });

  test("requires a plate for a motorbike", () => {
    assert.deepEqual(validateApplication({ ...APPLICATION, plate: "" }, NOW), {
      plate: "required",
    });
  });

  test("requires the licence but no plate for a bicycle", () => {
    const application = {
      ...APPLICATION,
      vehicleType: "bicycle",
      plate: null,
      licenceNumber: null,
    };
    assert.deepEqual(validateApplication(application, NOW), { licenceNumber: "required" });
  });

  test("reports a past licence expiry", () => {
    assert.deepEqual(validateApplication({ ...APPLICATION, licenceExpiry: "2027-01-07" }, NOW), {
      licenceExpiry: "licence_expired",
    });
  });
});

describe("getLicenceStatus", () => {
  for (const [licenceExpiry, expected] of [
    ["2027-01-07", "expired"],
    ["2027-01-08", "expiring"],
    ["2027-02-07", "expiring"],
    ["2027-02-08", "valid"],
  ]) {
    test(`is ${expected} on 2027-01-08 for an expiry of ${licenceExpiry}`, () => {
      assert.equal(getLicenceStatus(licenceExpiry, NOW), expected);
    });
  }
});

test("getMissingDocumentKinds lists absent and refused documents", () => {
  const documents = [
    { kind: "id_card", state: "accepted" },
    { kind: "selfie", state: "refused" },
  ];
  assert.deepEqual(getMissingDocumentKinds(documents), ["vehicle_doc", "selfie"]);
});

test("toSearchText ignores case, accents and punctuation", () => {
  assert.equal(toSearchText(" M’Mah  KEÏTA-Touré"), "mmah keita toure");
});
