import assert from "node:assert/strict";
import { beforeEach, describe, it } from "node:test";
import { HOUR_MS } from "@kolikry/domain";
import { countOutcomes, expectRefusal, expectSuccess } from "./support/apiClient.js";
import { assertFields } from "./support/assertFields.js";
import { listAuditActions, listIds } from "./support/backofficeLists.js";
import { createCourier, getProfile, uploadDocument } from "./support/courierFixtures.js";
import { createReviewer } from "./support/reviewerFixtures.js";
import { setUpTestServer } from "./support/setUpTestServer.js";
import { subscribeToEvents } from "./support/socketClient.js";

const APPROVAL = { verdict: "approved", submittedAt: "2027-01-08T12:00:00.000Z" };
const REJECTION = {
  ...APPROVAL,
  verdict: "rejected",
  reason: "Votre photo est à refaire.",
  refusedDocuments: [{ kind: "selfie", note: "Trop sombre." }],
};
const testServer = setUpTestServer();
let reviewer;
let courier;

beforeEach(async () => {
  reviewer = await createReviewer(testServer);
  courier = await createCourier(testServer, { status: "pending" });
});

function postReview(review) {
  return reviewer.api.post(`/admin/couriers/${courier.id}/review`, review);
}

function getApplication() {
  return expectSuccess(reviewer.api.get(`/admin/couriers/${courier.id}`));
}

describe("the application queue", () => {
  it("lists pending applications only, oldest first", async () => {
    const submittedAt = "2027-01-07T08:00:00Z";
    const olderApplicant = await createCourier(testServer, { status: "pending", submittedAt });
    await createCourier(testServer, { status: "approved" });

    const ids = await listIds(reviewer, "/admin/applications");

    assert.deepEqual(ids, [olderApplicant.id, courier.id]);
  });

  it("names another courier with the same plate, however it is punctuated", async () => {
    const other = await createCourier(testServer, { plate: "RC-4821AB", licenceNumber: "B 1" });

    const { duplicates } = await getApplication();

    assert.deepEqual(
      duplicates.map(({ field, id }) => [field, id]),
      [["plate", other.id]],
    );
  });

  it("reports a shared licence and Mobile Money number", async () => {
    await createCourier(testServer, { plate: "RC 1", momoNumber: courier.phone });

    const { duplicates } = await getApplication();

    assert.deepEqual(
      duplicates.map(({ field }) => field),
      ["licenceNumber", "momoNumber"],
    );
  });
});

describe("a verdict", () => {
  it("reaches the courier's phone as a status event", async (context) => {
    const socket = await subscribeToEvents(testServer.url, courier.token);
    context.after(socket.close);

    await expectSuccess(postReview(APPROVAL));

    assertFields(await socket.waitForEvent("status"), { status: "approved" });
  });

  it("reaches the courier by SMS", async () => {
    await expectSuccess(postReview(APPROVAL));

    await testServer.runJobs();

    assert.deepEqual(
      testServer.smsGateway.messages.map(({ to }) => to),
      [courier.phone],
    );
  });

  it("refuses the named documents and accepts the others", async () => {
    await expectSuccess(postReview(REJECTION));

    const { documents, ...profile } = await getProfile(courier);
    assertFields(profile, { status: "rejected", rejectionReason: REJECTION.reason });
    assert.deepEqual(
      documents.map(({ state, note }) => [state, note]),
      [
        ["accepted", null],
        ["accepted", null],
        ["refused", "Trop sombre."],
      ],
    );
  });

  it("is given and audited once when two reviews race", async () => {
    const responses = await Promise.all([postReview(APPROVAL), postReview(APPROVAL)]);

    assert.deepEqual(countOutcomes(responses), { success: 1, invalid_status: 1 });
    assert.deepEqual(await listAuditActions(testServer, courier.id), ["application_approved"]);
  });

  it("is refused for a submission that the courier has since replaced", async () => {
    await expectSuccess(postReview(REJECTION));
    await testServer.advanceClock(HOUR_MS);
    await expectSuccess(uploadDocument(courier, "selfie"));
    await expectSuccess(courier.api.post("/courier/submit"));

    await expectRefusal(postReview(APPROVAL), "invalid_status");
  });

  it("is refused for a Mobile Money number that the courier has since replaced", async () => {
    await expectSuccess(courier.api.put("/courier", { momoNumber: "611 00 00 01" }));

    await expectRefusal(postReview({ ...APPROVAL, momoNumber: courier.phone }), "invalid_status");
  });

  const invalidReviews = [
    ["a blank reason", { ...REJECTION, reason: " \n" }, { reason: "required" }],
    ["a malformed submittedAt", { ...APPROVAL, submittedAt: "today" }, { submittedAt: "invalid" }],
    [
      "an approval that refuses a document",
      { ...REJECTION, verdict: "approved" },
      { refusedDocuments: "invalid" },
    ],
  ];
  for (const [description, review, expectedFields] of invalidReviews) {
    it(`is refused for ${description}`, async () => {
      const { fields } = await expectRefusal(postReview(review), "validation_failed");

      assert.deepEqual(fields, expectedFields);
    });
  }
});

describe("a document's image", () => {
  it("is sent as a JPEG that the browser does not store", async () => {
    const { documents } = await getApplication();

    const { headers } = await reviewer.api.get(documents[0].fileUrl);

    assert.equal(headers.get("content-type"), "image/jpeg");
    assert.equal(headers.get("cache-control"), "no-store");
  });

  it("adds an audit entry for each view", async () => {
    const { documents } = await getApplication();

    await expectSuccess(reviewer.api.get(documents[0].fileUrl));
    await expectSuccess(reviewer.api.get(documents[0].fileUrl));

    const actions = await listAuditActions(testServer, courier.id);
    assert.deepEqual(actions, ["document_viewed", "document_viewed"]);
  });
});
