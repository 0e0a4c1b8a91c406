import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { createCourier } from "@kolikry/server/test/support/courierFixtures.js";
import {
  createAdministrator,
  createReviewer,
} from "@kolikry/server/test/support/reviewerFixtures.js";
import { chooseMenuItem } from "../support/clicks.js";
import { openPage, testServer } from "../support/harness.js";
import { triggerRefresh } from "../support/refresh.js";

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
    await triggerRefresh(page);

    await page.getByRole("link", { name: "Applications 2" }).waitFor();
  });

  it("remembers the chosen language", async () => {
    const page = await openPage("/team", await createAdministrator(testServer));

    await chooseMenuItem(page, "Account:", "Français");
    await page.reload();

    await page.getByRole("heading", { name: "Équipe" }).waitFor();
  });

  it("keeps a list, with a warning, when it cannot refresh", async () => {
    const page = await openPage("/team", await createAdministrator(testServer));
    await page.getByRole("table").waitFor();

    await page.context().setOffline(true);
    await triggerRefresh(page);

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

    await page.getByText("No integrations yet").waitFor();
  });

  it("explains an unknown address", async () => {
    const page = await openPage("/unknown/page", await createReviewer(testServer));

    await page.getByText("Page not found").waitFor();
  });

  for (const listPath of ["/applications", "/couriers", "/deliveries"]) {
    it(`refuses an ID under ${listPath} that holds an encoded path`, async () => {
      const page = await openPage(`${listPath}/..%2Fdashboard`, await createReviewer(testServer));

      await page.getByText("Could not load").waitFor();
    });
  }
});
