import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { describe, it } from "node:test";
import { MINUTE_MS } from "@kolikry/domain";
import { expectSuccess, sendInParallel } from "@kolikry/server/test/support/apiClient.js";
import { assertFields } from "@kolikry/server/test/support/assertFields.js";
import { createCourier, getWallet } from "@kolikry/server/test/support/courierFixtures.js";
import { createMerchant } from "@kolikry/server/test/support/deliveryFixtures.js";
import {
  claimWithdrawal,
  createWithdrawal,
  settleWithdrawal,
} from "@kolikry/server/test/support/operationsFixtures.js";
import {
  createAdministrator,
  createReviewer,
} from "@kolikry/server/test/support/reviewerFixtures.js";
import { waitUntil } from "@kolikry/server/test/support/waitUntil.js";
import { assertAccessible } from "../support/accessibility.js";
import { clickButton, countClicks } from "../support/clicks.js";
import { openPage, openSecondPage, testServer } from "../support/harness.js";
import { typeAndPress, waitForFocus } from "../support/keyboard.js";
import { triggerRefresh } from "../support/refresh.js";

async function createWithdrawals(withdrawalCount) {
  const merchant = await createMerchant(testServer);
  return sendInParallel(withdrawalCount, (index) =>
    createWithdrawal(testServer, {
      merchant,
      courierValues: { phone: `+224${622_000_000 + index}` },
    }),
  );
}

async function openOwnClaim(withdrawalOptions) {
  const reviewer = await createReviewer(testServer);
  const { id } = await createWithdrawal(testServer, withdrawalOptions);
  await claimWithdrawal(testServer, id, { reviewer });
  return openPage("/withdrawals", reviewer);
}

function getRowCheckbox(page) {
  return page.getByRole("checkbox", { name: "Select Mamadou Camara" });
}

/** Clicks `buttonName` and returns the records of the downloaded CSV, without its header. */
async function downloadRecords(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    clickButton(page, buttonName),
  ]);
  const csv = await readFile(await download.path(), "utf8");
  return csv.trim().split("\r\n").slice(1);
}

describe("the withdrawals page", () => {
  it("claims, exports and marks paid 50 withdrawals in at most 10 clicks", async () => {
    await createWithdrawals(50);
    const page = await openPage("/withdrawals", await createReviewer(testServer));

    const clickCount = await countClicks(page, async () => {
      await page.getByRole("checkbox", { name: "Select the whole page" }).click();
      await clickButton(page, "Claim (50)");
      assert.equal((await downloadRecords(page, "Export CSV (50)")).length, 50);
      await clickButton(page, "Mark paid (50)");
      await clickButton(page, "Confirm payment");
      await page.getByText("Everything is settled").waitFor();
    });

    assert.ok(clickCount <= 10, `clickCount ${clickCount}`);
  });

  it("lets one of two racing reviewers pay, and tells the other not to", async () => {
    await createWithdrawal(testServer);
    const pages = [
      await openPage("/withdrawals", await createReviewer(testServer)),
      await openSecondPage("/withdrawals", await createReviewer(testServer)),
    ];
    const pausedRoutes = [];
    for (const page of pages) {
      await page.route("**/withdrawals/claim", (route) => pausedRoutes.push(route));
      await getRowCheckbox(page).click();
      await clickButton(page, "Claim (1)");
    }
    await waitUntil(() => pausedRoutes.length === 2);

    await Promise.all(pausedRoutes.map((route) => route.continue()));

    const outcomes = await Promise.all(
      pages.map((page) => page.getByText(/Claimed by you|Do not pay/).textContent()),
    );
    assert.deepEqual(outcomes.sort(), [
      "A colleague claimed it first. Do not pay it.",
      "Claimed by you",
    ]);
  });

  it("shows the risk flag in the confirmation", async () => {
    const page = await openOwnClaim({ number: "+224611000001" });

    await getRowCheckbox(page).click();
    await clickButton(page, "Mark paid (1)");

    await page.getByRole("dialog").getByText("New number").waitFor();
  });

  it("is accessible with a selected claim", async () => {
    const page = await openOwnClaim({ number: "+224611000001" });
    await getRowCheckbox(page).click();

    await assertAccessible(page);
  });

  it("has an accessible confirmation", async () => {
    const page = await openOwnClaim({ number: "+224611000001" });
    await getRowCheckbox(page).click();
    await clickButton(page, "Mark paid (1)");
    await waitForFocus(page.getByLabel("Operator’s reference"));

    await assertAccessible(page);
  });

  it("pays by keyboard", async () => {
    const page = await openOwnClaim({ number: "+224611000001" });

    await getRowCheckbox(page).press("Space");
    await page.getByRole("button", { name: "Mark paid (1)" }).press("Enter");
    await waitForFocus(page.getByLabel("Operator’s reference"));
    await typeAndPress(page, "CI2701.A1", "Enter");
    await page.getByText("Everything is settled").waitFor();

    await page.getByLabel("Withdrawals shown").selectOption("Paid");
    await page.getByRole("row", { name: /Paid CI2701\.A1/ }).waitFor();
  });

  it("writes a suggested failure reason in the courier's language", async () => {
    const page = await openOwnClaim({ courierValues: { locale: "fr" } });
    await getRowCheckbox(page).click();
    await clickButton(page, "Mark failed (1)");

    await clickButton(page, "Account not found.");

    assert.equal(await page.getByLabel("in French").inputValue(), "Compte introuvable.");
  });

  it("credits back a withdrawal that failed", async () => {
    const courier = await createCourier(testServer);
    const page = await openOwnClaim({ courier, amountGnf: 16_000 });

    await getRowCheckbox(page).click();
    await clickButton(page, "Mark failed (1)");
    await clickButton(page, "Account not found.");
    await clickButton(page, "Confirm failure");

    await page.getByText("Everything is settled").waitFor();
    assertFields(await getWallet(courier), { balanceGnf: 16_000 });
  });

  it("keeps the confirmation open until its request fails", async () => {
    const page = await openOwnClaim();
    const pausedRoutes = [];
    await page.route("**/withdrawals/settle", (route) => pausedRoutes.push(route));
    await getRowCheckbox(page).click();
    await clickButton(page, "Mark paid (1)");
    await clickButton(page, "Confirm payment");
    await page.getByRole("button", { name: "Cancel", disabled: true }).waitFor();
    const pausedRoute = await waitUntil(() => pausedRoutes[0]);

    await page.keyboard.press("Escape");
    await pausedRoute.abort();

    await page.getByRole("dialog").getByText("The server did not answer.").waitFor();
  });

  it("does not call everything settled when only a later page is empty", async () => {
    const reviewer = await createReviewer(testServer);
    await createWithdrawal(testServer);
    await testServer.advanceClock(MINUTE_MS);
    const newest = await createWithdrawal(testServer);
    const { nextCursor } = await expectSuccess(reviewer.api.get("/admin/withdrawals?limit=1"));
    await settleWithdrawal(testServer, newest.id);

    const page = await openPage(`/withdrawals?cursor=${nextCursor}`, reviewer);

    await page.getByText("Nothing left on this page").waitFor();
  });

  it("copies the number and the amount as plain digits", async () => {
    const page = await openOwnClaim({ number: "+224621401877", amountGnf: 85_000 });
    const readClipboard = () => page.evaluate(() => navigator.clipboard.readText());

    await clickButton(page, "Copy the number");
    assert.equal(await readClipboard(), "621401877");
    await clickButton(page, "Copy the amount");
    assert.equal(await readClipboard(), "85000");
  });

  it("offers an export again after its download failed", async () => {
    const page = await openOwnClaim();
    await page.route("**/withdrawal-exports/*/file*", (route) => route.abort(), { times: 1 });
    await clickButton(page, "Export CSV (1)");

    await clickButton(page, "Download again");

    assert.equal((await downloadRecords(page, "Download")).length, 1);
  });

  it("selects the rows of an export that follow a full page of older claims", async () => {
    const reviewer = await createReviewer(testServer);
    const withdrawalIds = (await createWithdrawals(50)).map(({ id }) => id);
    await expectSuccess(reviewer.api.post("/admin/withdrawals/claim", { withdrawalIds }));
    await testServer.advanceClock(MINUTE_MS);
    const newest = await createWithdrawal(testServer);
    await claimWithdrawal(testServer, newest.id, { reviewer });
    await expectSuccess(
      reviewer.api.post("/admin/withdrawal-exports", { withdrawalIds: [newest.id] }),
    );
    const page = await openPage("/withdrawals", reviewer);

    await clickButton(page, "Select its rows");

    await page.getByRole("button", { name: "Mark paid (1)" }).waitFor();
  });

  it("lets an administrator take over a colleague's claim, with a warning", async () => {
    await claimWithdrawal(testServer, (await createWithdrawal(testServer)).id);
    const page = await openPage("/withdrawals", await createAdministrator(testServer));

    await clickButton(page, "Reassign");
    await page.getByLabel("Assign to").selectOption("Alpha Bah");
    await clickButton(page.getByRole("dialog"), "Reassign");

    await page.getByRole("row", { name: /Claimed by you.*May already be paid/ }).waitFor();
  });

  it("does not reselect a row that a colleague claimed and then reassigned", async () => {
    const reviewer = await createReviewer(testServer);
    const colleague = await createAdministrator(testServer);
    const { id } = await createWithdrawal(testServer);
    const page = await openPage("/withdrawals", reviewer);
    await getRowCheckbox(page).click();
    await claimWithdrawal(testServer, id, { reviewer: colleague });
    await triggerRefresh(page);
    await page.getByText("Claimed by Alpha").waitFor();

    const reassignment = { claimantId: reviewer.id, expectedClaimantId: colleague.id };
    await expectSuccess(colleague.api.post(`/admin/withdrawals/${id}/reassign`, reassignment));
    await triggerRefresh(page);

    await page.getByText("Claimed by you").waitFor();
    assert.equal(await getRowCheckbox(page).isChecked(), false);
  });

  it("keeps the operator filter across a reload", async () => {
    await createWithdrawal(testServer, {
      operator: "wave",
      courierValues: { fullName: "Fodé Kaba" },
    });
    const page = await openOwnClaim({ operator: "orange" });

    await clickButton(page, "Wave");
    await page.waitForURL(/operator=wave/);
    await page.reload();

    await page.getByRole("link", { name: "Fodé Kaba" }).waitFor();
    assert.equal(await getRowCheckbox(page).count(), 0);
  });
});
