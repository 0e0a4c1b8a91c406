import { CODE_RESEND_DELAY_MS, CODE_TTL_MS, MAX_CODE_ATTEMPTS } from "@kolikry/domain";
import { getSignInCode, signInCourier } from "@kolikry/server/test/support/courierFixtures.js";

const PHONE = "+224622123456";
const CODE_URL = "**/auth/code";

async function openPhoneEntry({ app, t }) {
  await app.launch();
  await app.press(t("signIn.welcome.start"));
}

async function openCodeEntry({ app, t }) {
  await openPhoneEntry({ app, t });
  await app.fillField(t("signIn.phone.label"), PHONE);
  await app.press(t("signIn.phone.sendCode"));
  await app.waitForText(t("signIn.code.title"));
}

export default {
  async "launch-splash"({ app, page }) {
    // The app stays on its launch screen while a storage read is pending.
    await page.addInitScript(() => {
      Storage.prototype.getItem = () => new Promise(() => {});
    });
    await app.launch();
    await page.getByLabel("Kolikry").waitFor();
    await app.saveScreenshot("launch-splash");
  },

  async "launch-no-network"({ app, page, t }) {
    await app.signIn(await app.createCourier());
    await app.setOffline(true);
    await page.reload();
    await app.waitForText(t("common.noNetwork"));
    await app.saveScreenshot("launch-no-network");
  },

  async "launch-session-ended"({ app, server, t }) {
    await app.signIn(await app.createCourier({ phone: PHONE }));
    await server.advanceClock(CODE_RESEND_DELAY_MS);
    await signInCourier(server, PHONE);
    await app.waitForText(t("signIn.sessionEnded.title"));
    await app.saveScreenshot("launch-session-ended");
  },

  async "launch-crash"({ app, page, t }) {
    await app.signIn(await app.createCourier());
    // No screen can render a courier that has no fields.
    await page.route("**/courier", (route) => route.fulfill({ json: {} }));
    await app.launch();
    await app.waitForText(t("common.crash.title"));
    await app.saveScreenshot("launch-crash");
  },

  async welcome({ app, t }) {
    await app.launch();
    await app.waitForText(t("signIn.welcome.start"));
    await app.saveScreenshot("welcome");
    await app.press("English");
    await app.saveScreenshot("welcome-english");
  },

  async "phone-entry"({ app, t }) {
    const sendCode = () => app.press(t("signIn.phone.sendCode"));
    await openPhoneEntry({ app, t });
    await app.saveScreenshot("phone-entry-empty");

    await app.fillField(t("signIn.phone.label"), "6221234");
    await sendCode();
    await app.saveScreenshot("phone-entry-invalid");

    await app.fillField(t("signIn.phone.label"), PHONE);
    await app.refuseRequests(CODE_URL, "rate_limited", { retryAfterSeconds: 1500 });
    await sendCode();
    await app.saveScreenshot("phone-entry-rate-limited");

    await app.refuseRequests(CODE_URL, "sms_unavailable");
    await sendCode();
    await app.saveScreenshot("phone-entry-sms-unavailable");

    await app.stallRequests(CODE_URL);
    await sendCode();
    await app.saveScreenshot("phone-entry-sending");
  },

  async "code-entry-wrong"({ app, server, t }) {
    const enterCode = (code) => app.fillField(t("signIn.code.label"), code);
    await openCodeEntry({ app, t });
    await enterCode("4817");
    await app.saveScreenshot("code-entry-countdown");

    const wrongCode = getSignInCode(server, PHONE) === "481720" ? "481721" : "481720";
    for (let count = MAX_CODE_ATTEMPTS - 1; count > 0; count -= 1) {
      await enterCode(wrongCode);
      await app.waitForText(t("errors.invalid_code", { count }));
    }
    await app.saveScreenshot("code-entry-wrong");

    await enterCode(wrongCode);
    await app.waitForText(t("errors.invalid_code", { count: 0 }));
    await app.saveScreenshot("code-entry-too-many-attempts");
  },

  async "code-entry-expired"({ app, server, t }) {
    await openCodeEntry({ app, t });
    await app.advanceClocks(CODE_TTL_MS);
    await app.saveScreenshot("code-entry-resend");

    await app.fillField(t("signIn.code.label"), getSignInCode(server, PHONE));
    await app.waitForText(t("errors.code_expired"));
    await app.saveScreenshot("code-entry-expired");
  },
};
