import { SECOND_MS } from "@kolikry/domain";
import { ACCEPT_URL, goOnline, openHome, receiveOffer } from "../shiftSteps.js";

async function openOffer(context) {
  await openHome(context);
  await goOnline(context);
  await receiveOffer(context);
}

/** Keeps the notice of an ended offer open, because it otherwise closes after a few seconds. */
async function pausePageClock({ page }) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2 * SECOND_MS);
}

async function captureEndedOffer({ app, page, t }, status) {
  await app.waitForText(t(`offer.${status}.title`));
  // The map's onLayout event is dispatched by a timer.
  await page.clock.runFor(SECOND_MS);
  await app.saveScreenshot(`offer-${status}`);
}

export default {
  async "offer-countdown"(context) {
    const { app } = context;
    await openOffer(context);
    await app.saveScreenshot("offer");
    await app.advanceClocks(19 * SECOND_MS);
    // The countdown ring animates to its new value in one second.
    await context.page.waitForTimeout(SECOND_MS);
    await app.saveScreenshot("offer-last-seconds");
    await pausePageClock(context);
    await context.server.advanceClock(11 * SECOND_MS);
    await captureEndedOffer(context, "expired");
  },

  async "offer-accepting"(context) {
    const { app, t } = context;
    await app.refuseRequests(ACCEPT_URL, "internal_error");
    await openOffer(context);
    await app.press(t("offer.accept"));
    await app.waitForText(t("errors.internal_error"));
    await app.saveScreenshot("offer-error");
    await app.stallRequests(ACCEPT_URL);
    await app.press(t("offer.accept"));
    await app.saveScreenshot("offer-accepting");
  },

  async "offer-taken"(context) {
    const { app, t } = context;
    await app.refuseRequests(ACCEPT_URL, "offer_taken");
    await openOffer(context);
    await context.page.getByRole("button", { name: t("offer.accept") }).click({ trial: true });
    await pausePageClock(context);
    await app.press(t("offer.accept"));
    await captureEndedOffer(context, "taken");
  },
};
