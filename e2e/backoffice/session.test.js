import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { HOUR_MS, SECOND_MS } from "@kolikry/domain";
import { expectRefusal, sendInParallel } from "@kolikry/server/test/support/apiClient.js";
import { createCourier } from "@kolikry/server/test/support/courierFixtures.js";
import {
  createAdministrator,
  createReviewer,
  getPasswordLink,
} from "@kolikry/server/test/support/reviewerFixtures.js";
import { assertAccessible } from "./support/accessibility.js";
import { typeAndPress, waitForFocus } from "./support/keyboard.js";
import { setUpBackoffice } from "./support/setUpBackoffice.js";

const { testServer, openPage } = setUpBackoffice();

async function signInByKeyboard(page, { email, password }) {
  await waitForFocus(page.getByLabel("E-mail address"));
  await typeAndPress(page, email, "Tab");
  await typeAndPress(page, password, "Enter");
}

async function chooseAccountMenuItem(page, name) {
  await page.getByRole("button", { name: "Account:" }).click();
  await page.getByRole("menuitem", { name }).click();
}

describe("the sign-in page", () => {
  it("opens the requested page, by keyboard alone", async () => {
    const page = await openPage("/team");

    await signInByKeyboard(page, await createAdministrator(testServer));

    await page.getByRole("heading", { name: "Team" }).waitFor();
  });

  it("explains a wrong password accessibly", async () => {
    const page = await openPage("/");

    await signInByKeyboard(page, { email: "hawa@kolikry.example", password: "wrong password" });

    await page.getByRole("alert").getByText("the password is incorrect").waitFor();
    await assertAccessible(page);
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
    const { email } = await createReviewer(testServer);
    const page = await openPage("/forgot-password");
    await waitForFocus(page.getByLabel("E-mail address"));
    await typeAndPress(page, email, "Enter");
    await page.getByText("Check your inbox").waitFor();
    await assertAccessible(page);

    const { pathname, hash } = new URL(await getPasswordLink(testServer, email));
    await page.goto(`${testServer.url}${pathname}${hash}`);
    await waitForFocus(page.getByLabel("New password"));
    await assertAccessible(page);
    await typeAndPress(page, "a new long password", "Enter");

    await page.getByRole("button", { name: "Account: Hawa Sow" }).waitFor();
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
    await page.clock.fastForward(10 * SECOND_MS);

    await waitForFocus(page.getByLabel("Password"));
    await page.keyboard.press("Escape");
    await typeAndPress(page, administrator.password, "Enter");
    await page.getByRole("button", { name: "Add", exact: true }).click();

    await page.getByRole("heading", { name: "Pharmacies" }).waitFor();
  });

  it("ends on sign-out", async () => {
    const administrator = await createAdministrator(testServer);
    const page = await openPage("/team", administrator);

    await chooseAccountMenuItem(page, "Sign out");

    await page.getByRole("heading", { name: "Sign in" }).waitFor();
    await expectRefusal(administrator.api.get("/admin/session"), "unauthorized");
  });
});

describe("the layout", () => {
  it("keeps administrators' pages from a reviewer", async () => {
    const page = await openPage("/team", await createReviewer(testServer));

    await page.getByText("Administrators only").waitFor();
    assert.equal(await page.getByRole("link", { name: "Team" }).count(), 0);
  });

  it("refreshes the count of waiting applications by itself", async () => {
    await createCourier(testServer, { status: "pending" });
    const page = await openPage("/team", await createAdministrator(testServer));
    await page.getByRole("link", { name: "Applications 1" }).waitFor();

    await createCourier(testServer, { status: "pending" });
    await page.clock.fastForward(10 * SECOND_MS);

    await page.getByRole("link", { name: "Applications 2" }).waitFor();
  });

  it("remembers the chosen language", async () => {
    const page = await openPage("/team", await createAdministrator(testServer));

    await chooseAccountMenuItem(page, "Français");
    await page.reload();

    await page.getByRole("heading", { name: "Équipe" }).waitFor();
  });

  it("keeps a list, with a warning, when it cannot refresh", async () => {
    const page = await openPage("/team", await createAdministrator(testServer));
    await page.getByRole("table").waitFor();

    await page.context().setOffline(true);
    await page.clock.fastForward(10 * SECOND_MS);

    await page.getByText("What you see may be out of date").waitFor();
    assert.ok(await page.getByRole("table").isVisible());
  });

  it("offers a retry when a list fails to load", async () => {
    const page = await openPage("/team", await createAdministrator(testServer));
    await page.route("**/admin/merchants", (route) => route.abort());
    await page.getByRole("link", { name: "Integrations" }).click();
    await page.getByText("The server did not answer").waitFor();

    await page.unrouteAll();
    await page.getByRole("button", { name: "Try again" }).click();

    await page.getByText("No integration yet").waitFor();
  });

  it("explains an unknown address", async () => {
    const page = await openPage("/unknown/page", await createReviewer(testServer));

    await page.getByText("Page not found").waitFor();
  });
});
