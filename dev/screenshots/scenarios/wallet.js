import { SECOND_MS } from "@kolikry/domain";
import { expectSuccess } from "@kolikry/server/test/support/apiClient.js";
import {
  claimWithdrawal,
  settleWithdrawal,
} from "@kolikry/server/test/support/operationsFixtures.js";
import { createReviewer } from "@kolikry/server/test/support/reviewerFixtures.js";
import { insertSampleHistory } from "../sampleHistory.js";

const FAILURE = { state: "failed", reason: "Ce numéro n’a pas de compte Orange Money actif." };

async function openWallet({ app, t }, courier) {
  await app.signIn(courier);
  await app.press(t("common.tabs.wallet"));
}

async function createCourierWithWithdrawal(context) {
  const courier = await context.app.createCourier();
  await insertSampleHistory(context, courier);
  const body = { amountGnf: context.variant.balanceGnf, operator: "orange", number: courier.phone };
  return { courier, withdrawal: await expectSuccess(courier.api.post("/withdrawals", body)) };
}

export default {
  async "wallet-first-load"(context) {
    const { app, t } = context;
    await app.stallRequests(/\/wallet/);
    await openWallet(context, await app.createCourier());
    await app.saveScreenshot("wallet-loading");

    await app.refuseRequests(/\/wallet/, "service_unavailable");
    await app.launch();
    await app.press(t("common.tabs.wallet"));
    await app.waitForText(t("common.loadFailed"));
    await app.saveScreenshot("wallet-error");

    await app.restoreRequests(/\/wallet/);
    await app.press(t("common.retry"));
    await app.waitForText(t("wallet.empty.title"));
    await app.saveScreenshot("wallet-empty");
  },

  async "wallet-filled"(context) {
    const { app, t } = context;
    const courier = await app.createCourier();
    await insertSampleHistory(context, courier);
    await openWallet(context, courier);
    await app.waitForText(t("common.today"));
    await app.saveScreenshot("wallet-filled");

    await app.setOffline(true);
    await app.saveScreenshot("wallet-cached");

    await app.launch();
    await app.press(t("common.tabs.wallet"));
    await app.waitForText(t("wallet.transactionsFailed"));
    await app.saveScreenshot("wallet-cached-after-restart");
  },

  async "wallet-withdrawal-paid"(context) {
    const { app, server, t } = context;
    const reviewer = await createReviewer(server);
    const { courier, withdrawal } = await createCourierWithWithdrawal(context);
    await openWallet(context, courier);
    await app.waitForText(t("wallet.states.requested"));
    await app.saveScreenshot("wallet-open-withdrawal");

    await app.press(new RegExp(t("wallet.openWithdrawal.requested")));
    await app.saveScreenshot("withdrawal-requested");

    await claimWithdrawal(server, withdrawal.id, { reviewer });
    await app.waitForText(t("wallet.states.processing"));
    await app.saveScreenshot("withdrawal-processing");

    await settleWithdrawal(server, withdrawal.id, { reviewer, reference: "PP270108.1432.A41872" });
    await app.waitForText(t("wallet.steps.paid"));
    await app.saveScreenshot("withdrawal-paid");
  },

  async "wallet-withdrawal-failed"(context) {
    const { app, server, t } = context;
    const { courier, withdrawal } = await createCourierWithWithdrawal(context);
    await app.advanceClocks(SECOND_MS);
    await settleWithdrawal(server, withdrawal.id, FAILURE);
    await openWallet(context, courier);
    await app.waitForText(t("wallet.types.reversal"));
    await app.scrollDown(180);
    await app.saveScreenshot("wallet-reversal");

    await app.press(new RegExp(t("wallet.types.reversal")));
    await app.waitForText(t("wallet.steps.failed"));
    await app.saveScreenshot("withdrawal-failed");
  },
};
