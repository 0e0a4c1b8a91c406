// Gives the tests of this process one server (see `setUpTestServer`) and one page, both reset after
// each test. The page is reused for its HTTP and script caches. A page error fails its test.
import assert from "node:assert/strict";
import { after, afterEach, before } from "node:test";
import { launchChromium } from "@kolikry/dev/browser.js";
import { setUpTestServer } from "@kolikry/server/test/support/setUpTestServer.js";
import { waitForApiResponses } from "./apiResponses.js";

// The time zone is far from Conakry's, so that a date shown in local time fails a test.
const CONTEXT_OPTIONS = {
  locale: "en-GB",
  timezoneId: "Pacific/Auckland",
  viewport: { width: 1366, height: 768 },
  reducedMotion: "reduce",
  permissions: ["clipboard-read", "clipboard-write"],
};

const pageErrors = [];
let browser;
let sharedPage;

async function createPage() {
  const browserContext = await browser.newContext(CONTEXT_OPTIONS);
  const page = await browserContext.newPage();
  page.on("pageerror", (error) => pageErrors.push(error));
  return page;
}

/** Runs in the page. */
function clearStorage() {
  localStorage.clear();
  sessionStorage.clear();
  return navigator.clipboard.writeText("");
}

async function resetBrowser() {
  const [sharedContext, ...otherContexts] = browser.contexts();
  await Promise.all(otherContexts.map((browserContext) => browserContext.close()));
  await sharedContext.clearCookies();
  await sharedContext.setOffline(false);
  await sharedPage.unrouteAll();
  // This JSON document unloads the app but keeps its origin, which owns the storage.
  await sharedPage.goto(`${testServer.url}/admin/session`);
  await sharedPage.evaluate(clearStorage);
  await sharedPage.mouse.move(0, 0);
  await waitForApiResponses();
}

before(async () => {
  browser = await launchChromium();
  sharedPage = await createPage();
});
// Hooks run in the order of registration, so the app unloads before the server's rows are deleted.
afterEach(resetBrowser);
after(() => browser.close());
export const testServer = setUpTestServer();
afterEach(() => assert.deepEqual(pageErrors.splice(0), []));

async function loadApp(page, path, reviewer) {
  await page.clock.setSystemTime(testServer.clock.now());
  if (reviewer) {
    const [name, value] = reviewer.cookie.split("=");
    const domain = new URL(testServer.url).hostname;
    await page.context().addCookies([{ name, value, domain, path: "/admin" }]);
  }
  await page.goto(`${testServer.url}/backoffice${path}`);
  return page;
}

/** Opens `path` of the back office, signed in as `reviewer` if given. */
export function openPage(path, reviewer) {
  return loadApp(sharedPage, path, reviewer);
}

/** Like `openPage`, but in a new browser context, for a second reviewer in the same test. */
export async function openSecondPage(path, reviewer) {
  return loadApp(await createPage(), path, reviewer);
}
