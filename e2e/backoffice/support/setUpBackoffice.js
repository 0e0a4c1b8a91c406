import assert from "node:assert/strict";
import { after, afterEach, before } from "node:test";
import { launchChromium } from "@kolikry/dev/browser.js";
import { setUpTestServer } from "@kolikry/server/test/support/setUpTestServer.js";

// The time zone is far from Conakry's, so that a date shown in local time fails a test.
const CONTEXT_OPTIONS = {
  locale: "en-GB",
  timezoneId: "Pacific/Auckland",
  viewport: { width: 1366, height: 768 },
  reducedMotion: "reduce",
  permissions: ["clipboard-read", "clipboard-write"],
};

function addSessionCookie(context, serverUrl, reviewer) {
  const [name, value] = reviewer.cookie.split("=");
  return context.addCookies([{ name, value, domain: new URL(serverUrl).hostname, path: "/admin" }]);
}

/**
 * Gives the tests of the current file one server (see `setUpTestServer`) and one browser.
 * An uncaught error in a page fails its test.
 */
export function setUpBackoffice(serverOptions) {
  const pageErrors = [];
  let browser;

  before(async () => {
    browser = await launchChromium();
  });
  // Hooks run in the order of registration, so the pages close before the server's rows are reset.
  afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
  after(() => browser.close());
  const testServer = setUpTestServer(serverOptions);
  afterEach(() => assert.deepEqual(pageErrors.splice(0), []));

  /** Opens `path` of the back office in a new browser context, signed in as `reviewer` if given. */
  async function openPage(path, reviewer, contextOptions) {
    const context = await browser.newContext({ ...CONTEXT_OPTIONS, ...contextOptions });
    await context.clock.setSystemTime(testServer.clock.now());
    if (reviewer) await addSessionCookie(context, testServer.url, reviewer);
    const page = await context.newPage();
    page.on("pageerror", (error) => pageErrors.push(error));
    await page.goto(`${testServer.url}/backoffice${path}`);
    return page;
  }

  return { testServer, openPage };
}
