import {
  addDays,
  POSITION_INTERVAL_MS,
  POSITION_TIMEOUT_MS,
  SECOND_MS,
  toConakryDate,
} from "@kolikry/domain";
import { suspendCourier } from "@kolikry/server/test/support/operationsFixtures.js";
import { goOnline, openHome } from "../shiftSteps.js";

/** Assigns `values` to the stand-in `window.device[adapterName]`. */
function updateDevice({ page }, adapterName, values) {
  return page.evaluate(
    ([name, changes]) => void Object.assign(window.device[name], changes),
    [adapterName, values],
  );
}

async function captureNotice({ app, t }, code) {
  await app.waitForText(t(`home.notices.${code}.title`));
  await app.saveScreenshot(`home-${code.replaceAll("_", "-")}`);
}

function getDateFromToday({ server }, offsetDays) {
  return addDays(toConakryDate(server.clock.now()), offsetDays);
}

export default {
  async "home-shift"(context) {
    const { app, t } = context;
    await openHome(context);
    await app.saveScreenshot("home-offline");
    await goOnline(context);
    await app.saveScreenshot("home-online");
    await app.setOffline(true);
    await app.waitForText(t("home.status.disconnected.title"));
    await app.saveScreenshot("home-no-network");
  },

  async "home-locating"(context) {
    const { app, page, t } = context;
    await app.stallRequests("**/wallet");
    await openHome(context);
    await page.evaluate(() => {
      window.device.location.getCurrentPosition = () => new Promise(() => {});
    });
    await app.press(t("home.switchLabel"));
    await app.saveScreenshot("home-locating");
  },

  async "home-error"(context) {
    const { app, t } = context;
    await app.refuseRequests(/\/(wallet|courier\/online)$/, "internal_error");
    await openHome(context);
    await app.press(t("home.switchLabel"));
    await app.waitForText(t("home.switchFailed"));
    await app.saveScreenshot("home-error");
  },

  async "home-location"(context) {
    const { app, t } = context;
    await app.signIn(await app.createCourier(), () => {
      window.device.location.position = null;
    });
    for (const problem of ["location_denied", "location_approximate", "location_disabled", null]) {
      await updateDevice(context, "location", { problem });
      await app.press(t("home.switchLabel"));
      await captureNotice(context, problem ?? "location_unavailable");
    }
  },

  async "home-tracking"(context) {
    const { app, t } = context;
    await openHome(context);
    await updateDevice(context, "location", { canRunInBackground: false });
    await goOnline(context);
    await captureNotice(context, "foreground_only");
    await updateDevice(context, "location", { problem: "location_disabled" });
    await app.advanceClocks(POSITION_INTERVAL_MS);
    await app.waitForText(t("home.status.untracked.title"));
    await app.saveScreenshot("home-position-lost");
    await app.advanceClocks(POSITION_TIMEOUT_MS + SECOND_MS);
    await captureNotice(context, "position_timeout");
    await app.press(t("home.actions.openBatteryGuide"));
    await app.saveScreenshot("home-battery-guide");
  },

  async "home-notifications-blocked"(context) {
    await openHome(context);
    await updateDevice(context, "notifications", { isAllowed: false });
    await goOnline(context);
    await captureNotice(context, "notifications_blocked");
  },

  async "home-under-review"(context) {
    const { app, t } = context;
    await app.signIn(await app.createCourier({ status: "pending" }));
    await app.press(t("applicationStatus.pending.action"));
    await captureNotice(context, "pending");
    await app.press(t("home.switchLabel"));
    await captureNotice(context, "not_approved");
  },

  async "home-suspended"(context) {
    const courier = await openHome(context);
    await suspendCourier(context.server, courier.id);
    await captureNotice(context, "suspended");
  },

  async "home-licence-expiring"(context) {
    await openHome(context, { licenceExpiry: getDateFromToday(context, 12) });
    await captureNotice(context, "licence_expiring");
  },

  async "home-licence-expired"(context) {
    const { app } = context;
    await app.signIn(await app.createCourier({ licenceExpiry: getDateFromToday(context, -3) }));
    await captureNotice(context, "licence_expired");
  },
};
