import path from "node:path";
import { GENERAL_ERROR_STATUSES, COURIER_ERROR_STATUSES } from "@kolikry/domain";
import { createCourier, getSignInCode } from "@kolikry/server/test/support/courierFixtures.js";
import { STATUS_BAR_CSS } from "./phonePage.js";

const ERROR_STATUSES = { ...GENERAL_ERROR_STATUSES, ...COURIER_ERROR_STATUSES };
// Longer than the app's transitions, which run in JavaScript and so cannot be awaited.
const ANIMATION_DELAY_MS = 450;
const CONTROL_ROLES = ["button", "tab", "radio", "switch", "link"];

/** Actions of a user. A `name` or `text` is an exact string or a RegExp. */
function createUserActions(page) {
  function findControl(name) {
    return CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact: true })).reduce(
      (union, locator) => union.or(locator),
    );
  }

  return {
    // A sheet or a pushed screen is later in the document than what it covers.
    press: (name) => findControl(name).last().click(),
    fillField: (name, text) => page.getByRole("textbox", { name, exact: true }).fill(text),
    waitForText: (text) =>
      page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor(),
    async scrollDown(distance = 10_000) {
      const { width, height } = page.viewportSize();
      await page.mouse.move(width / 2, height * 0.6);
      await page.mouse.wheel(0, distance);
    },
  };
}

/** Network faults. `urlPattern` is a Playwright glob or a RegExp. */
function createNetworkActions(page) {
  return {
    setOffline: (isOffline) => page.context().setOffline(isOffline),
    stallRequests: (urlPattern) => page.route(urlPattern, () => {}),
    refuseRequests: (urlPattern, code, details) =>
      page.route(urlPattern, (route) =>
        route.fulfill({ status: ERROR_STATUSES[code], json: { code, message: code, ...details } }),
      ),
    restoreRequests: (urlPattern) => page.unroute(urlPattern),
  };
}

/** Returns the `app` argument of a scenario. */
export function createAppDriver({ page, server, variant, t, outputDirectory }) {
  const app = {
    ...createUserActions(page),
    ...createNetworkActions(page),

    /** Starts the app. A second call is a cold start on the same storage. */
    launch: () => page.goto(`${server.url}/index.html`),

    createCourier: (values) =>
      createCourier(server, {
        phone: "+224622123456",
        locale: variant.language,
        ...variant.courierValues,
        ...values,
      }),

    /** Starts the app and signs in. `prepareDevice` runs first, in the page, on `window.device`. */
    async signIn({ phone }, prepareDevice) {
      await app.launch();
      if (prepareDevice) await page.evaluate(prepareDevice);
      await app.press(t("signIn.welcome.start"));
      await app.fillField(t("signIn.phone.label"), phone);
      await app.press(t("signIn.phone.sendCode"));
      const codeField = page.getByRole("textbox", { name: t("signIn.code.label") });
      await codeField.waitFor({ state: "attached" });
      await codeField.fill(getSignInCode(server, phone));
      await codeField.waitFor({ state: "detached" });
    },

    async advanceClocks(durationMs) {
      await server.advanceClock(durationMs);
      await page.clock.fastForward(durationMs);
    },

    async saveScreenshot(name) {
      await page.waitForTimeout(ANIMATION_DELAY_MS);
      await page.screenshot({
        path: path.join(outputDirectory, `${name}.png`),
        style: STATUS_BAR_CSS,
      });
    },
  };
  return app;
}
