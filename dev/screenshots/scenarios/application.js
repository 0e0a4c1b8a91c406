import { buildApplication } from "@kolikry/server/test/support/courierFixtures.js";
import { reviewApplication } from "@kolikry/server/test/support/operationsFixtures.js";
import { drawSpecimenDocument } from "../../server/specimenDocuments.js";
import { insertReviewedDocuments } from "../sampleDocuments.js";

const UPLOAD_URL = "**/documents";
// Slow enough for a specimen photo to take several seconds.
const SLOW_UPLOAD_BYTES_PER_SECOND = 4000;

function pressInSlot({ app, t }, kind, actionKey) {
  const title = t(`documents.kinds.${kind}.title`);
  return app.press(t("documents.slotAction", { title, action: t(actionKey) }));
}

async function pickPhoto({ app, page, server, t }, kind) {
  const buffer = await drawSpecimenDocument(kind, buildApplication(server));
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressInSlot({ app, t }, kind, "documents.sources.gallery"),
  ]);
  await fileChooser.setFiles({ name: `${kind}.jpg`, mimeType: "image/jpeg", buffer });
}

function waitForUploads({ page, t }, uploadCount) {
  return page
    .getByText(t("documents.states.uploaded"), { exact: true })
    .nth(uploadCount - 1)
    .waitFor();
}

async function throttleUploads(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Network.enable");
  await devTools.send("Network.emulateNetworkConditions", {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: SLOW_UPLOAD_BYTES_PER_SECOND,
  });
}

async function openDocumentsStep({ app, server, variant, t }) {
  const courier = await app.createCourier({ status: "draft" });
  await courier.api.put("/courier", buildApplication(server, variant.courierValues));
  await app.signIn(courier);
  await app.press(t("common.continue"));
  await app.waitForText(t("application.steps.licence"));
  await app.press(t("common.continue"));
}

export default {
  async "application-fields"({ app, page, server, variant, t }) {
    const { fullName, plate, licenceNumber, licenceExpiry } = buildApplication(
      server,
      variant.courierValues,
    );
    async function pickExpiryDate(date) {
      await app.press(t("application.labels.licenceExpiry"));
      await page.locator("input[type=date]").fill(date);
      await app.press(t("common.done"));
    }

    await app.signIn(await app.createCourier({ status: "draft" }));
    await app.saveScreenshot("application-1-empty");
    await app.press(t("common.continue"));
    await app.saveScreenshot("application-1-errors");

    await app.fillField(t("application.labels.fullName"), fullName);
    await app.press(t("common.vehicles.bicycle"));
    await app.saveScreenshot("application-1-bicycle");
    await app.press(t("common.vehicles.motorbike"));
    await app.fillField(t("application.labels.plate"), plate);
    await app.saveScreenshot("application-1-filled");

    await app.press(t("common.continue"));
    await app.fillField(t("application.labels.licenceNumber"), licenceNumber);
    await pickExpiryDate("2026-11-30");
    await app.saveScreenshot("application-2-past-expiry");
    await pickExpiryDate(licenceExpiry);
    await app.press("Orange Money");
    await app.fillField(t("fields.mobileMoneyNumber"), "664001122");
    await app.saveScreenshot("application-2-operator-mismatch");
  },

  async "application-documents"(context) {
    const { app, page, t } = context;
    await openDocumentsStep(context);
    await app.saveScreenshot("application-3-empty");

    await pickPhoto(context, "id_card");
    await waitForUploads(context, 1);
    await throttleUploads(page);
    await pickPhoto(context, "vehicle_doc");
    await app.waitForText(/… [3-9]\d/);
    await app.saveScreenshot("application-3-uploading");

    await pickPhoto(context, "selfie");
    await waitForUploads(context, 3);
    await app.saveScreenshot("application-3-done");

    await app.press(t("application.submit"));
    await app.waitForText(t("applicationStatus.pending.title"));
    await app.saveScreenshot("application-status-pending");
  },

  async "application-document-failures"(context) {
    const { app, page, t } = context;
    await openDocumentsStep(context);
    await page.evaluate(() => {
      window.device.photos.isCameraAllowed = false;
    });
    await pressInSlot(context, "id_card", "documents.sources.camera");
    await app.saveScreenshot("application-3-camera-denied");

    await app.refuseRequests(UPLOAD_URL, "internal_error");
    await pickPhoto(context, "id_card");
    await app.waitForText(t("documents.failed"));
    await app.press(t("application.submit"));
    await app.saveScreenshot("application-3-failed");
  },

  async "application-status-rejected"({ app, server, t }) {
    const courier = await app.createCourier({
      status: "rejected",
      rejectionReason: "Votre visage n’est pas visible. Le reste est en ordre.",
    });
    await insertReviewedDocuments(server, courier, { selfie: "Trop sombre, retirez le casque." });
    await app.signIn(courier);
    await app.saveScreenshot("application-status-rejected");
    await app.press(t("applicationStatus.rejected.action"));
    await app.saveScreenshot("application-3-refused");
  },

  async "application-status-approved"({ app, server, t }) {
    const courier = await app.createCourier({ status: "pending" });
    await app.signIn(courier);
    await reviewApplication(server, courier.id);
    await app.waitForText(t("applicationStatus.approved.title"));
    await app.saveScreenshot("application-status-approved");
  },

  async "application-status-suspended"({ app }) {
    const suspensionReason = "Un colis du 6 janvier n’a pas été remis au client.";
    await app.signIn(await app.createCourier({ status: "suspended", suspensionReason }));
    await app.saveScreenshot("application-status-suspended");
  },
};
