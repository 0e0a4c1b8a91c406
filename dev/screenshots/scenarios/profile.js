import { MIN_WITHDRAWAL_GNF } from "@kolikry/domain";
import { createEndedDelivery } from "@kolikry/server/test/support/deliveryFixtures.js";
import { insertReviewedDocuments } from "../sampleDocuments.js";

/** A row's accessible name is its title followed by its details. */
const pressRow = (app, title) => app.press(new RegExp(`^${title}`));

async function openProfile({ app, t }, courier) {
  await app.signIn(courier, () => {
    window.device.mail.isAvailable = false;
  });
  await app.press(t("common.tabs.profile"));
}

async function captureDeletionRefusal({ app, t }, courier, name) {
  await openProfile({ app, t }, courier);
  await app.press(t("profile.deletion.action"));
  await app.waitForText(t("common.close"));
  await app.saveScreenshot(name);
}

async function createCourierWithBalance({ app, server }, earningGnf) {
  const courier = await app.createCourier();
  await createEndedDelivery(server, courier.id, { earningGnf });
  return courier;
}

export default {
  async "profile-sections"({ app, server, t }) {
    const courier = await app.createCourier();
    await insertReviewedDocuments(server, courier);
    await openProfile({ app, t }, courier);
    await app.saveScreenshot("profile");

    await pressRow(app, t("common.vehicles.motorbike"));
    await app.saveScreenshot("profile-personal-data");
    await app.press(t("common.back"));
    await pressRow(app, t("documents.title"));
    await app.saveScreenshot("profile-documents");
  },

  async "profile-mobile-money"({ app, t }) {
    await openProfile({ app, t }, await app.createCourier());
    await pressRow(app, "Orange Money");
    await app.saveScreenshot("profile-mobile-money");

    await app.press("Wave");
    await app.press(t("common.back"));
    await app.saveScreenshot("profile-mobile-money-unsaved");
    await app.press(t("profile.mobileMoney.discard.cancel"));

    await app.setOffline(true);
    await app.press(t("common.save"));
    await app.saveScreenshot("profile-mobile-money-no-network");

    await app.setOffline(false);
    await app.press(t("common.save"));
    await app.waitForText(t("profile.mobileMoney.saved"));
    await app.saveScreenshot("profile-mobile-money-saved");
  },

  async "profile-sheets"({ app, t }) {
    await openProfile({ app, t }, await app.createCourier());
    const sheets = [
      ["profile-support-no-mail-app", "profile.support", "common.close"],
      ["profile-language", "common.language", "common.close"],
      ["profile-sign-out", "profile.signOut.action", "common.cancel"],
    ];
    for (const [name, rowKey, closeKey] of sheets) {
      await pressRow(app, t(rowKey));
      await app.saveScreenshot(name);
      await app.press(t(closeKey));
    }
  },

  async "profile-licence-expiring"({ app, t }) {
    await openProfile({ app, t }, await app.createCourier({ licenceExpiry: "2027-01-20" }));
    await pressRow(app, t("common.vehicles.motorbike"));
    await app.saveScreenshot("profile-licence-expiring");
  },

  async "profile-pending"({ app, t }) {
    await app.signIn(await app.createCourier({ status: "pending" }));
    await app.press(t("applicationStatus.pending.action"));
    await app.press(t("common.tabs.profile"));
    await app.saveScreenshot("profile-pending");
  },

  async "profile-draft"({ app, t }) {
    await app.signIn(await app.createCourier({ status: "draft" }));
    await app.press(t("profile.account"));
    await app.saveScreenshot("profile-draft");
  },

  async "profile-deletion-confirmation"({ app, t }) {
    await openProfile({ app, t }, await app.createCourier());
    await app.press(t("profile.deletion.action"));
    await app.saveScreenshot("profile-deletion-confirmation");

    await app.refuseRequests("**/courier", "delivery_active");
    await app.press(t("profile.deletion.confirm"));
    await app.waitForText(t("profile.deletion.failed"));
    await app.saveScreenshot("profile-deletion-delivery-active");
  },

  async "profile-deletion-balance"(context) {
    const courier = await createCourierWithBalance(context, context.variant.balanceGnf);
    await captureDeletionRefusal(context, courier, "profile-deletion-balance");
  },

  async "profile-deletion-small-balance"(context) {
    const courier = await createCourierWithBalance(context, MIN_WITHDRAWAL_GNF / 2);
    await captureDeletionRefusal(context, courier, "profile-deletion-small-balance");
  },

  async "profile-deletion-open-withdrawal"(context) {
    const amountGnf = MIN_WITHDRAWAL_GNF;
    const courier = await createCourierWithBalance(context, amountGnf);
    await courier.api.post("/withdrawals", {
      amountGnf,
      operator: "orange",
      number: courier.phone,
    });
    await captureDeletionRefusal(context, courier, "profile-deletion-open-withdrawal");
  },
};
