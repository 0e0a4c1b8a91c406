import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { HOUR_MS } from "@kolikry/domain";
import { expectSuccess } from "@kolikry/server/test/support/apiClient.js";
import { assertFields } from "@kolikry/server/test/support/assertFields.js";
import {
  createCourier,
  getProfile,
  uploadDocument,
} from "@kolikry/server/test/support/courierFixtures.js";
import { reviewApplication } from "@kolikry/server/test/support/operationsFixtures.js";
import { createReviewer } from "@kolikry/server/test/support/reviewerFixtures.js";
import { assertAccessible } from "../support/accessibility.js";
import { clickButton, countClicks } from "../support/clicks.js";
import { openPage, testServer } from "../support/harness.js";
import { triggerRefresh } from "../support/refresh.js";

const DOCUMENT_TITLES = ["ID document", "Vehicle and licence", "Photo"];

function createApplicant(values) {
  return createCourier(testServer, { status: "pending", ...values });
}

async function openApplications() {
  const page = await openPage("/applications", await createReviewer(testServer));
  await getDocumentCard(page, "Photo").waitFor();
  return page;
}

function getDocumentCard(page, name) {
  return page.getByRole("group", { name, exact: true });
}

async function acceptDocuments(page, titles = DOCUMENT_TITLES) {
  for (const title of titles) await clickButton(getDocumentCard(page, title), "Accept");
}

describe("the applications page", () => {
  it("approves the oldest application and opens the next one in at most 5 clicks", async () => {
    const oldest = await createApplicant({ submittedAt: "2027-01-06T15:30:00Z" });
    await createApplicant({ fullName: "Fanta Keïta" });
    const page = await openPage("/couriers", await createReviewer(testServer));

    const clickCount = await countClicks(page, async () => {
      await page.getByRole("link", { name: "Applications" }).click();
      await page.getByRole("link", { name: /Mamadou Camara.*3\sh left/ }).waitFor();
      await acceptDocuments(page);
      await clickButton(page, "Approve");
      await page.getByRole("heading", { name: "Fanta Keïta" }).waitFor();
    });

    assert.ok(clickCount <= 5, `clickCount ${clickCount}`);
    assertFields(await getProfile(oldest), { status: "approved" });
  });

  it("approves by keyboard, down to an empty queue", async () => {
    await createApplicant();
    const page = await openApplications();
    const documentKeys = ["Tab", "Tab", "Enter", "Tab"]; // Past the photo, accept, past "Refuse".
    const reasonKeys = Array(6).fill("Tab"); // Past the field and its five suggestions.
    const keys = [...DOCUMENT_TITLES.flatMap(() => documentKeys), ...reasonKeys, "Tab", "Enter"];

    for (const key of keys) await page.keyboard.press(key);

    await page.getByText("Every application is reviewed").waitFor();
  });

  it("sends a one-click refusal reason in the courier's language", async () => {
    const applicant = await createApplicant({ locale: "fr" });
    const page = await openApplications();

    await acceptDocuments(page, DOCUMENT_TITLES.slice(0, 2));
    await clickButton(getDocumentCard(page, "Photo"), "Refuse");
    await clickButton(page, "Face hidden");
    await clickButton(page, "Ask for a correction");

    await page.getByText("Every application is reviewed").waitFor();
    const { rejectionReason, documents } = await getProfile(applicant);
    assert.equal(rejectionReason, "Votre photo est à refaire.");
    assertFields(documents[2], { state: "refused", note: "Retirez le casque et les lunettes." });
  });

  it("is accessible with a refused document", async () => {
    await createApplicant();
    const page = await openApplications();
    await acceptDocuments(page, ["ID document"]);
    await clickButton(getDocumentCard(page, "Photo"), "Refuse");

    await assertAccessible(page);
  });

  it("marks only the document that was replaced since the last verdict", async () => {
    const applicant = await createApplicant();
    const rejection = {
      verdict: "rejected",
      reason: "Photo floue.",
      refusedDocuments: [{ kind: "selfie" }],
    };
    await reviewApplication(testServer, applicant.id, rejection);
    await testServer.advanceClock(HOUR_MS);
    await expectSuccess(uploadDocument(applicant, "selfie"));
    await expectSuccess(applicant.api.post("/courier/submit"));

    const page = await openApplications();

    await getDocumentCard(page, "Photo").getByText("Replaced").waitFor();
    assert.equal(await page.getByText("Replaced").count(), 1);
  });

  it("warns about another courier with the same plate", async () => {
    await createCourier(testServer, { fullName: "Fodé Kaba", plate: "RC 7 AB" });
    await createApplicant({ plate: "RC 7 AB" });

    const page = await openApplications();

    await page.getByText("Same plate as Fodé Kaba (Approved)").waitFor();
  });

  it("keeps a typed reason while another page is open", async () => {
    await createApplicant();
    const page = await openApplications();
    const reasonField = page.getByLabel("Reason sent to the courier");
    await reasonField.fill("Nom illisible.");

    await page.getByRole("link", { name: "Couriers" }).click();
    await reasonField.waitFor({ state: "detached" });
    await page.goBack();

    assert.equal(await reasonField.inputValue(), "Nom illisible.");
  });

  it("blocks the verdict until a payout account that changed meanwhile is checked", async () => {
    const applicant = await createApplicant();
    const page = await openApplications();
    await acceptDocuments(page);

    await expectSuccess(applicant.api.put("/courier", { momoNumber: "611000001" }));
    await triggerRefresh(page);

    await page.getByRole("button", { name: "Approve", disabled: true }).waitFor();
    await clickButton(page, "I have checked it");
    await page.getByRole("button", { name: "Approve", disabled: false }).waitFor();
  });
});

describe("the document viewer", () => {
  async function openViewer() {
    await createApplicant();
    const page = await openApplications();
    await clickButton(page, "Enlarge: ID document");
    return { page, image: page.getByRole("dialog").getByRole("img", { name: "ID document" }) };
  }

  it("is accessible", async () => {
    const { page, image } = await openViewer();
    await image.waitFor();

    await assertAccessible(page);
  });

  it("zooms in", async () => {
    const { page, image } = await openViewer();
    const { width: initialWidth } = await image.boundingBox();

    await clickButton(page, "Zoom in");

    assert.equal(Math.round((await image.boundingBox()).width / initialWidth), 2);
  });

  it("rotates", async () => {
    const { page, image } = await openViewer();

    await clickButton(page, "Rotate right");

    assert.equal(await image.evaluate((element) => getComputedStyle(element).rotate), "90deg");
  });
});
