import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { DOCUMENT_KINDS, HOUR_MS } from "@kolikry/domain";
import { expectRefusal, expectSuccess } from "./support/apiClient.js";
import { assertFields } from "./support/assertFields.js";
import {
  buildApplication,
  createCourier,
  getProfile,
  uploadDocument,
} from "./support/courierFixtures.js";
import { reviewApplication } from "./support/operationsFixtures.js";
import { setUpTestServer } from "./support/setUpTestServer.js";

const testServer = setUpTestServer();

function createDraftCourier() {
  return createCourier(testServer, { status: "draft" });
}

/** Returns a draft courier with every field and document, and `values` over the defaults. */
async function fillApplication(values) {
  const courier = await createDraftCourier();
  await expectSuccess(courier.api.put("/courier", buildApplication(testServer, values)));
  for (const kind of DOCUMENT_KINDS) await expectSuccess(uploadDocument(courier, kind));
  return courier;
}

async function createCourierWithRefusedSelfie() {
  const courier = await createCourier(testServer, { status: "pending" });
  await reviewApplication(testServer, courier.id, {
    verdict: "rejected",
    reason: "Une photo est à reprendre.",
    refusedDocuments: [{ kind: "selfie", note: "Photo floue" }],
  });
  return courier;
}

function submitApplication({ api }) {
  return api.post("/courier/submit");
}

describe("PUT /courier", () => {
  it("keeps the fields that the request omits", async () => {
    const { api } = await createDraftCourier();
    await expectSuccess(api.put("/courier", { fullName: "Sékou Touré" }));

    const profile = await expectSuccess(api.put("/courier", { vehicleType: "car" }));

    assertFields(profile, { fullName: "Sékou Touré", vehicleType: "car", status: "draft" });
  });

  it("normalizes typed and pasted text", async () => {
    const { api } = await createDraftCourier();
    const input = {
      fullName: "  N’Faly\u00a0 Conde\u0301\n",
      plate: " rc-4821 ab ",
      licenceNumber: "a 04/58\u200b",
      momoNumber: "00224 622.12.34.56",
    };

    assertFields(await expectSuccess(api.put("/courier", input)), {
      fullName: "N’Faly Condé",
      plate: "RC-4821 AB",
      licenceNumber: "A 04/58",
      momoNumber: "+224622123456",
    });
  });

  it("clears a draft's field with null or blank text", async () => {
    const { api } = await fillApplication();

    const profile = await expectSuccess(api.put("/courier", { plate: null, fullName: " " }));

    assertFields(profile, { plate: null, fullName: null });
  });

  it("names every invalid field", async () => {
    const { api } = await createDraftCourier();

    const { body } = await api.put("/courier", {
      fullName: "Sékou Touré",
      vehicleType: "truck",
      plate: "A".repeat(21),
      licenceExpiry: "2029-02-30",
      momoNumber: "12345",
    });

    assert.deepEqual(body.fields, {
      vehicleType: "invalid",
      plate: "too_long",
      licenceExpiry: "invalid",
      momoNumber: "invalid_phone",
    });
  });

  it("saves no field of a request that has an invalid one", async () => {
    const courier = await createDraftCourier();
    const input = { fullName: "Sékou Touré", vehicleType: "truck" };

    await expectRefusal(courier.api.put("/courier", input), "validation_failed");

    assertFields(await getProfile(courier), { fullName: null });
  });

  it("states the expected format of an ambiguous date", async () => {
    const { api } = await createDraftCourier();

    const { body } = await api.put("/courier", { licenceExpiry: "01/02/2029" });

    assert.match(body.message, /^licenceExpiry .* YYYY-MM-DD$/);
  });

  it("ignores the fields that only the server sets", async () => {
    const { api, phone } = await createDraftCourier();

    const { body } = await api.put("/courier", { status: "approved", phone: "+224664000000" });

    assertFields(body, { status: "draft", phone });
  });

  for (const status of ["pending", "approved", "suspended"]) {
    it(`locks the application in status ${status}`, async () => {
      const { api } = await createCourier(testServer, { status });

      await expectRefusal(api.put("/courier", { plate: "RC 1" }), "application_locked");
    });

    it(`changes the Mobile Money account and the locale in status ${status}`, async () => {
      const { api } = await createCourier(testServer, { status });
      const values = { momoOperator: "mtn", momoNumber: "+224664123456", locale: "en" };

      assertFields(await expectSuccess(api.put("/courier", values)), { ...values, status });
    });
  }

  it("accepts locked fields that are sent back unchanged", async () => {
    const courier = await createCourier(testServer);
    const profile = { ...(await getProfile(courier)), momoOperator: "wave" };

    assert.deepEqual(await expectSuccess(courier.api.put("/courier", profile)), profile);
  });

  it("refuses to clear the Mobile Money number after submission", async () => {
    const { api } = await createCourier(testServer);

    const { body } = await api.put("/courier", { momoNumber: "" });

    assert.deepEqual(body.fields, { momoNumber: "required" });
  });
});

describe("POST /courier/submit", () => {
  it("makes a complete application pending", async () => {
    const profile = await expectSuccess(submitApplication(await fillApplication()));

    assertFields(profile, { status: "pending", submittedAt: "2027-01-08T12:00:00.000Z" });
  });

  it("keeps submittedAt on a retry", async () => {
    const courier = await fillApplication();
    const profile = await expectSuccess(submitApplication(courier));
    await testServer.advanceClock(HOUR_MS);

    assert.deepEqual(await expectSuccess(submitApplication(courier)), profile);
  });

  it("names the missing fields and documents", async () => {
    const courier = await createDraftCourier();
    await expectSuccess(courier.api.put("/courier", buildApplication(testServer, { plate: null })));
    await expectSuccess(uploadDocument(courier, "id_card"));

    const { fields } = await expectRefusal(submitApplication(courier), "application_incomplete");

    assert.deepEqual(fields, { plate: "required", vehicle_doc: "required", selfie: "required" });
  });

  it("needs no plate for a bicycle", async () => {
    const courier = await fillApplication({ vehicleType: "bicycle", plate: null });

    await expectSuccess(submitApplication(courier));
  });

  it("needs a licence for a bicycle", async () => {
    const courier = await fillApplication({ vehicleType: "bicycle", licenceNumber: null });

    await expectRefusal(submitApplication(courier), "application_incomplete");
  });

  it("accepts a licence that expires today", async () => {
    await expectSuccess(submitApplication(await fillApplication({ licenceExpiry: "2027-01-08" })));
  });

  it("refuses a licence that expired yesterday", async () => {
    const courier = await fillApplication({ licenceExpiry: "2027-01-07" });

    await expectRefusal(submitApplication(courier), "licence_expired");
  });

  it("does not return a suspended courier to review", async () => {
    const courier = await createCourier(testServer, { status: "suspended" });

    await expectRefusal(submitApplication(courier), "application_locked");
  });

  it("refuses a resubmission that keeps a refused document", async () => {
    const courier = await createCourierWithRefusedSelfie();

    const { fields } = await expectRefusal(submitApplication(courier), "application_incomplete");

    assert.deepEqual(fields, { selfie: "required" });
  });

  it("accepts a resubmission that replaces only the refused document", async () => {
    const courier = await createCourierWithRefusedSelfie();
    await expectSuccess(uploadDocument(courier, "selfie"));

    const profile = await expectSuccess(submitApplication(courier));

    assertFields(profile, { status: "pending", rejectionReason: null });
  });
});
