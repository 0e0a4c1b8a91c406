import { insertSampleHistory } from "../sampleHistory.js";

const FIRST_PAGE_URL = /\/deliveries\?/;
const NEXT_PAGE_URL = /\/deliveries\?.*cursor=/;

async function openFilledHistory(context) {
  const { app, t } = context;
  const courier = await app.createCourier();
  const deliveries = await insertSampleHistory(context, courier);
  await app.signIn(courier);
  await app.press(t("common.tabs.history"));
  await app.waitForText(deliveries[0].merchantName);
  return deliveries;
}

async function pickDateRange({ app, page, t }, range) {
  await app.press(t("history.range.title"));
  for (const [bound, date] of Object.entries(range)) {
    await app.press(t(`history.range.${bound}`));
    await page.locator("input[type=date]").fill(date);
    await app.press(t("common.done"));
  }
}

export default {
  async "history-first-load"({ app, t }) {
    await app.signIn(await app.createCourier());
    await app.stallRequests(FIRST_PAGE_URL);
    await app.press(t("common.tabs.history"));
    await app.saveScreenshot("history-loading");

    await app.refuseRequests(FIRST_PAGE_URL, "service_unavailable");
    await app.press(t("history.periods.month"));
    await app.saveScreenshot("history-error");

    await app.restoreRequests(FIRST_PAGE_URL);
    await app.press(t("history.periods.today"));
    await app.waitForText(t("history.empty.today"));
    await app.saveScreenshot("history-empty");

    await app.setOffline(true);
    await app.press(t("history.periods.month"));
    await app.waitForText(t("errors.network_error"));
    await app.saveScreenshot("history-no-network");
  },

  async "history-filled"(context) {
    const { app, page, t } = context;
    await app.stallRequests(NEXT_PAGE_URL);
    await openFilledHistory(context);
    await app.saveScreenshot("history-filled");

    await app.scrollDown();
    await page.getByLabel(t("common.loading")).waitFor();
    await app.scrollDown();
    await app.saveScreenshot("history-loading-more");

    await pickDateRange(context, { from: "2027-01-03", to: "2027-01-04" });
    await app.saveScreenshot("history-date-picker");
    await app.press(t("history.range.apply"));
    await app.saveScreenshot("history-custom-range");

    await pickDateRange(context, { from: "2026-12-01", to: "2026-12-15" });
    await app.press(t("history.range.apply"));
    await app.waitForText(t("history.noMatch.title"));
    await app.saveScreenshot("history-no-match");
  },

  async "history-detail"(context) {
    const { app, page, t } = context;
    const pressFirstRow = (name) => page.getByRole("button", { name }).first().click();
    const [{ merchantName }] = await openFilledHistory(context);

    await pressFirstRow(merchantName);
    await app.waitForText(t("history.detail.delivered"));
    await app.saveScreenshot("history-detail-delivered");
    await app.scrollDown();
    await app.saveScreenshot("history-detail-delivered-end");

    await app.press(t("common.back"));
    await app.setOffline(true);
    await pressFirstRow(t("history.cancelled"));
    await app.waitForText(t("common.loadFailed"));
    await app.saveScreenshot("history-detail-no-network");

    await app.setOffline(false);
    await app.waitForText(t("history.detail.noEarning"));
    await app.saveScreenshot("history-detail-cancelled");
  },
};
