export default {
  async "wallet-empty"({ app, t }) {
    await app.signIn(await app.createCourier());
    await app.press(t("common.tabs.wallet"));
    await app.waitForText(t("wallet.empty.title"));
    await app.saveScreenshot("wallet-empty");
  },
};
