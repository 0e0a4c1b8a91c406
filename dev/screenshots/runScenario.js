import { rm } from "node:fs/promises";
import path from "node:path";
import { createI18n } from "@kolikry/mobile/locales/index.js";
import { createFrozenClock } from "@kolikry/server/test/support/clock.js";
import { REPOSITORY_DIRECTORY } from "@kolikry/server/test/support/localConfig.js";
import { startTestServer } from "@kolikry/server/test/support/testServer.js";
import { createAppDriver } from "./appDriver.js";
import { openPhonePage } from "./phonePage.js";

export const SCREENSHOT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, "screenshots");
// Fixed, so that every run shows the same dates.
const START_TIME = "2027-01-08T14:32:00Z";

/** Runs `scenario` on its own server, database and page. On failure it saves `failed-NAME.png`. */
export async function runScenario({ scenario, variant, browser, previewFiles }) {
  const page = await openPhonePage({ browser, previewFiles, variant, time: START_TIME });
  const server = await startTestServer({ adapters: { clock: createFrozenClock(START_TIME) } });
  const { t } = createI18n(variant.language);
  const outputDirectory = path.join(SCREENSHOT_DIRECTORY, variant.name);
  const app = createAppDriver({ page, server, variant, t, outputDirectory });
  const pageError = new Promise((resolve, reject) => page.on("pageerror", reject));
  const failureName = `failed-${scenario.name}`;

  try {
    await Promise.race([scenario.run({ app, page, server, variant, t }), pageError]);
    await rm(path.join(outputDirectory, `${failureName}.png`), { force: true });
  } catch (error) {
    await app.saveScreenshot(failureName);
    throw error;
  } finally {
    await page.close();
    await server.close();
  }
}
