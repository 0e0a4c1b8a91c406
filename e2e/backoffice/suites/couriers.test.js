import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { DOCUMENT_KINDS } from "@kolikry/domain";
import { assertFields } from "@kolikry/server/test/support/assertFields.js";
import { listIds } from "@kolikry/server/test/support/backofficeLists.js";
import {
  createCourier,
  createImage,
  getProfile,
} from "@kolikry/server/test/support/courierFixtures.js";
import { createEndedDelivery } from "@kolikry/server/test/support/deliveryFixtures.js";
import {
  createAdministrator,
  createReviewer,
} from "@kolikry/server/test/support/reviewerFixtures.js";
import { assertAccessible } from "../support/accessibility.js";
import { clickButton } from "../support/clicks.js";
import { openPage, testServer } from "../support/harness.js";

async function openProfile({ id }) {
  return openPage(`/couriers/${id}`, await createAdministrator(testServer));
}

async function confirmDialog(page, buttonName) {
  const dialog = page.getByRole("dialog");
  await clickButton(dialog, buttonName);
  await dialog.waitFor({ state: "detached" });
}

async function viewDocuments(page) {
  await clickButton(page, "Documents");
  const images = page.getByRole("main").getByRole("img");
  await images.first().waitFor();
  await images.evaluateAll((elements) => Promise.all(elements.map((image) => image.decode())));
}

describe("the couriers page", () => {
  it("is accessible", async () => {
    await createCourier(testServer);
    await createCourier(testServer, { status: "draft" });
    const page = await openPage("/couriers", await createReviewer(testServer));
    await page.getByRole("table").waitFor();

    await assertAccessible(page);
  });

  it("finds a name typed without accents, and opens it by keyboard", async () => {
    await createCourier(testServer, { fullName: "Sékou Condé" });
    await createCourier(testServer, { status: "draft" });
    const page = await openPage("/couriers", await createReviewer(testServer));
    const otherCourierLink = page.getByRole("link", { name: "No name yet" });
    await otherCourierLink.waitFor();

    await page.getByRole("searchbox").pressSequentially("CONDE sek");
    await otherCourierLink.waitFor({ state: "detached" });
    await page.waitForURL(/search=CONDE\+sek/);
    await page.getByRole("link", { name: "Sékou Condé" }).press("Enter");

    await page.getByRole("heading", { name: "Sékou Condé" }).waitFor();
  });
});

describe("a courier's page", () => {
  it("suspends with a reason", async () => {
    const page = await openProfile(await createCourier(testServer));

    await clickButton(page, "Suspend");
    await page.getByLabel("Reason sent to the courier").fill("Colis <b>perdu</b>");
    await confirmDialog(page, "Suspend");

    await page.getByText("Reason for the suspension: Colis <b>perdu</b>").waitFor();
  });

  it("reinstates", async () => {
    const courier = await createCourier(testServer, { status: "suspended" });
    const page = await openProfile(courier);

    await clickButton(page, "Reinstate");
    await confirmDialog(page, "Reinstate");

    assertFields(await getProfile(courier), { status: "approved" });
  });

  it("saves a renewed licence once its date is corrected", async () => {
    const page = await openProfile(await createCourier(testServer));
    await clickButton(page, "Licence and vehicle");

    await page.getByLabel("Expires on").fill("2022-05-01");
    await clickButton(page, "Save");
    await page.getByText("This licence has expired.").waitFor();
    await page.getByLabel("Expires on").fill("2032-05-01");
    await confirmDialog(page, "Save");

    await page.getByText("1 May 2032").waitFor();
  });

  it("audits the documents each time they are opened", async () => {
    const administrator = await createAdministrator(testServer);
    const page = await openProfile(await createCourier(testServer));
    await viewDocuments(page);
    await clickButton(page, "Ledger");
    await page.getByText("No transactions").waitFor();

    await viewDocuments(page);

    const entryIds = await listIds(administrator, "/admin/audit-entries", {
      action: "document_viewed",
    });
    assert.equal(entryIds.length, 2 * DOCUMENT_KINDS.length);
  });

  it("is accessible with its documents", async () => {
    const page = await openProfile(await createCourier(testServer));
    await viewDocuments(page);

    await assertAccessible(page);
  });

  it("replaces a document with a PNG image", async () => {
    const courier = await createCourier(testServer);
    const { documents: initialDocuments } = await getProfile(courier);
    const page = await openProfile(courier);
    const file = {
      name: "permis.png",
      mimeType: "image/png",
      buffer: await createImage().png().toBuffer(),
    };
    await clickButton(page, "Documents");
    const card = page.getByRole("group", { name: "Vehicle and licence" });

    await card.locator("input[type=file]").setInputFiles(file);
    await confirmDialog(page, "Replace");

    const { documents } = await getProfile(courier);
    assert.notEqual(documents[1].id, initialDocuments[1].id);
  });

  it("changes the sign-in number", async () => {
    const page = await openProfile(await createCourier(testServer));

    await clickButton(page, "Change number");
    await page.getByLabel("New number").fill("00224 611-00-00-01");
    await confirmDialog(page, "Change number");

    await page.getByText("+224 611 00 00 01").waitFor();
  });

  it("opens a closing withdrawal, which the ledger links to", async () => {
    const courier = await createCourier(testServer);
    await createEndedDelivery(testServer, courier.id, { earningGnf: 3500 });
    const page = await openProfile(courier);

    await clickButton(page, "Closing withdrawal");
    await confirmDialog(page, "Open the withdrawal");
    await clickButton(page, "Ledger");
    await page
      .getByRole("row", { name: /Withdrawal.*−3\s500/ })
      .getByRole("link")
      .click();

    await page.getByRole("row", { name: /closing.*3\s500.*To pay/ }).waitFor();
  });
});
