import { formatGnf } from "@kolikry/domain";
import { createEndedDelivery } from "@kolikry/server/test/support/deliveryFixtures.js";

async function openForm({ app, server, variant, t }) {
  const courier = await app.createCourier();
  await createEndedDelivery(server, courier.id, { earningGnf: variant.balanceGnf });
  await app.signIn(courier);
  await app.press(t("common.tabs.wallet"));
  await app.press(t("wallet.withdraw.title"));
}

export default {
  async "withdraw-validation"(context) {
    const { app, variant, t } = context;
    const enterAmount = (amount) => app.fillField(t("wallet.withdraw.amount"), String(amount));
    await openForm(context);
    await app.saveScreenshot("withdraw-prefilled");

    await enterAmount(4000);
    await app.press(t("common.continue"));
    await app.saveScreenshot("withdraw-below-minimum");
    await enterAmount(variant.balanceGnf + 8000);
    await app.saveScreenshot("withdraw-over-balance");
    await enterAmount("15000.50");
    await app.saveScreenshot("withdraw-invalid");
    await enterAmount(variant.balanceGnf - 2000);
    await app.saveScreenshot("withdraw-remainder");

    await app.press(t("wallet.withdraw.all"));
    await app.fillField(t("fields.mobileMoneyNumber"), "664123456");
    await app.saveScreenshot("withdraw-operator-mismatch");
  },

  async "withdraw-request"(context) {
    const { app, t } = context;
    const submitLabel = t("wallet.withdraw.action", { amount: formatGnf(50_000) });
    await openForm(context);
    await app.press("50 000");
    await app.saveScreenshot("withdraw-amount");
    await app.press(submitLabel);
    await app.saveScreenshot("withdraw-confirmation");

    await app.setOffline(true);
    await app.press(t("wallet.confirmation.action"));
    await app.saveScreenshot("withdraw-no-network");

    await app.setOffline(false);
    await app.press(submitLabel);
    await app.press(t("wallet.confirmation.action"));
    await app.waitForText(t("wallet.receipt.sent.title"));
    await app.saveScreenshot("withdraw-sent");

    await app.press(t("wallet.receipt.close"));
    await app.press(t("wallet.withdraw.title"));
    await app.waitForText(t("wallet.receipt.alreadyOpen.title"));
    await app.saveScreenshot("withdraw-already-open");
  },
};
