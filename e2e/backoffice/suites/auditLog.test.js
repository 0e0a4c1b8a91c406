import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { DEFAULT_PAGE_SIZE, MINUTE_MS } from "@kolikry/domain";
import { sendInParallel } from "@kolikry/server/test/support/apiClient.js";
import { createCourier } from "@kolikry/server/test/support/courierFixtures.js";
import { suspendCourier } from "@kolikry/server/test/support/operationsFixtures.js";
import { createAdministrator } from "@kolikry/server/test/support/reviewerFixtures.js";
import { assertAccessible } from "../support/accessibility.js";
import { openPage, testServer } from "../support/harness.js";

/** Opens a log of one suspension by Hawa Sow, then `integrationCount` integrations by Alpha Bah. */
async function openAuditLog({ integrationCount = 1 } = {}) {
  await suspendCourier(testServer, (await createCourier(testServer)).id);
  await testServer.advanceClock(MINUTE_MS);
  const administrator = await createAdministrator(testServer);
  await sendInParallel(integrationCount, () =>
    administrator.api.post("/admin/merchants", { name: "Boutiques" }),
  );
  const page = await openPage("/audit-log", administrator);
  await page.getByRole("table").waitFor();
  return page;
}

function getRow(page, name) {
  return page.getByRole("row", { name });
}

describe("the audit log page", () => {
  it("shows the action, the subject, the author and the Conakry time", async () => {
    const page = await openAuditLog();

    await getRow(page, /Courier suspended Mamadou Camara.*Hawa Sow 12:00 8 Jan 2027/).waitFor();
  });

  it("is accessible", async () => {
    const page = await openAuditLog();

    await assertAccessible(page);
  });

  it("keeps a filter, chosen by keyboard, across a reload", async () => {
    const page = await openAuditLog();

    await page.getByRole("button", { name: "Couriers" }).press("Enter");
    await page.waitForURL(/subjectType=courier/);
    await page.reload();

    await getRow(page, "Courier suspended").waitFor();
    assert.equal(await getRow(page, "Integration added").count(), 0);
  });

  it("filters by member", async () => {
    const page = await openAuditLog();

    await page.getByRole("combobox", { name: "Member" }).selectOption("Alpha Bah");

    await getRow(page, "Courier suspended").waitFor({ state: "detached" });
    await getRow(page, "Integration added").waitFor();
  });

  it("clears a date filter that matches nothing", async () => {
    const page = await openAuditLog();
    await page.getByLabel("From").fill("2027-01-09");
    await page.getByText("No matching entry").waitFor();

    await page.getByRole("button", { name: "Clear filters" }).click();

    await getRow(page, "Courier suspended").waitFor();
  });

  it("pages forward and back", async () => {
    const page = await openAuditLog({ integrationCount: DEFAULT_PAGE_SIZE });

    await page.getByRole("button", { name: "Next" }).click();
    await getRow(page, "Courier suspended").waitFor();
    await page.getByRole("button", { name: "Previous" }).click();

    await getRow(page, "Integration added")
      .nth(DEFAULT_PAGE_SIZE - 1)
      .waitFor();
  });
});
