import { describe, it } from "node:test";
import { HOUR_MS } from "@kolikry/domain";
import { expectRefusal, sendInParallel } from "@kolikry/server/test/support/apiClient.js";
import {
  createAdministrator,
  createReviewer,
  getPasswordLink,
} from "@kolikry/server/test/support/reviewerFixtures.js";
import { assertAccessible } from "../support/accessibility.js";
import { chooseMenuItem } from "../support/clicks.js";
import { openPage, testServer } from "../support/harness.js";
import { typeAndPress, waitForFocus } from "../support/keyboard.js";
import { triggerRefresh } from "../support/refresh.js";

async function signInByKeyboard(page, { email, password }) {
  await waitForFocus(page.getByLabel("E-mail address"));
  await typeAndPress(page, email, "Tab");
  await typeAndPress(page, password, "Enter");
}

async function requestPasswordReset(email) {
  const page = await openPage("/forgot-password");
  await waitForFocus(page.getByLabel("E-mail address"));
  await typeAndPress(page, email, "Enter");
  await page.getByText("Check your inbox").waitFor();
  return page;
}

async function openNewPasswordForm() {
  const { email } = await createReviewer(testServer);
  const page = await requestPasswordReset(email);
  const { pathname, hash } = new URL(await getPasswordLink(testServer, email));
  await page.goto(`${testServer.url}${pathname}${hash}`);
  await waitForFocus(page.getByLabel("New password"));
  return page;
}

describe("the sign-in page", () => {
  it("opens the requested page, by keyboard alone", async () => {
    const page = await openPage("/team");

    await signInByKeyboard(page, await createAdministrator(testServer));

    await page.getByRole("heading", { name: "Team" }).waitFor();
  });

  it("is accessible with an error shown", async () => {
    const page = await openPage("/");
    await signInByKeyboard(page, { email: "hawa@kolikry.example", password: "wrong password" });
    await page.getByRole("alert").waitFor();

    await assertAccessible(page);
  });

  it("explains a wrong password", async () => {
    const page = await openPage("/");

    await signInByKeyboard(page, { email: "hawa@kolikry.example", password: "wrong password" });

    await page.getByRole("alert").getByText("the password is incorrect").waitFor();
  });

  it("says how long throttling lasts", async () => {
    const credentials = { email: "hawa@kolikry.example", password: "wrong password" };
    await sendInParallel(5, () => testServer.api.post("/admin/session", credentials));
    const page = await openPage("/");

    await signInByKeyboard(page, credentials);

    await page.getByText("Too many attempts. Try again in 15 min.").waitFor();
  });
});

describe("a forgotten password", () => {
  it("is replaced through the mailed link, which signs the reviewer in", async () => {
    const page = await openNewPasswordForm();

    await typeAndPress(page, "a new long password", "Enter");

    await page.getByRole("button", { name: "Account: Hawa Sow" }).waitFor();
  });

  it("has an accessible confirmation of the request", async () => {
    const page = await requestPasswordReset("hawa@kolikry.example");

    await assertAccessible(page);
  });

  it("has an accessible form for the new password", async () => {
    const page = await openNewPasswordForm();

    await assertAccessible(page);
  });

  it("offers a new link when the old one is invalid", async () => {
    const page = await openPage("/set-password#unknown-token");

    await page.getByRole("link", { name: "Request a new link" }).click();

    await page.getByRole("heading", { name: "Reset your password" }).waitFor();
  });
});

describe("a session", () => {
  it("keeps typed text while the reviewer signs in again", async () => {
    const administrator = await createAdministrator(testServer);
    const page = await openPage("/integrations", administrator);
    await page.getByRole("button", { name: "Add an integration" }).click();
    await page.getByLabel("Name of the merchant system").fill("Pharmacies");
    await testServer.advanceClock(12 * HOUR_MS);
    await triggerRefresh(page);

    await waitForFocus(page.getByLabel("Password"));
    await page.keyboard.press("Escape");
    await typeAndPress(page, administrator.password, "Enter");
    await page.getByRole("button", { name: "Add", exact: true }).click();

    await page.getByRole("heading", { name: "Pharmacies" }).waitFor();
  });

  it("ends on sign-out", async () => {
    const administrator = await createAdministrator(testServer);
    const page = await openPage("/team", administrator);

    await chooseMenuItem(page, "Account:", "Sign out");

    await page.getByRole("heading", { name: "Sign in" }).waitFor();
    await expectRefusal(administrator.api.get("/admin/session"), "unauthorized");
  });
});
