import assert from "node:assert/strict";
import { describe, it } from "node:test";
import {
  claimWithdrawal,
  createWithdrawal,
} from "@kolikry/server/test/support/operationsFixtures.js";
import {
  createAdministrator,
  createReviewer,
  getPasswordLink,
} from "@kolikry/server/test/support/reviewerFixtures.js";
import { assertAccessible } from "../support/accessibility.js";
import { chooseMenuItem } from "../support/clicks.js";
import { openPage, testServer } from "../support/harness.js";
import { typeAndPress, waitForFocus } from "../support/keyboard.js";

async function openTeamPage() {
  return openPage("/team", await createAdministrator(testServer));
}

async function inviteByKeyboard(page, email) {
  await page.getByRole("button", { name: "Invite a colleague" }).press("Enter");
  await waitForFocus(page.getByLabel("Full name"));
  await typeAndPress(page, "Fanta Keïta", "Tab");
  await typeAndPress(page, email, "Enter");
}

describe("the team page", () => {
  it("is accessible with an invited colleague", async () => {
    const page = await openTeamPage();
    await inviteByKeyboard(page, "fanta@kolikry.example");
    await page.getByRole("row", { name: "Fanta Keïta" }).waitFor();

    await assertAccessible(page);
  });

  it("invites a colleague by keyboard", async () => {
    const page = await openTeamPage();

    await inviteByKeyboard(page, "fanta@kolikry.example");

    await page.getByRole("row", { name: /Fanta Keïta.*Reviewer Invited/ }).waitFor();
    assert.match(await getPasswordLink(testServer, "fanta@kolikry.example"), /set-password/);
  });

  it("says that an address already has an account", async () => {
    const { email } = await createReviewer(testServer);
    const page = await openTeamPage();

    await inviteByKeyboard(page, email);

    await page.getByText("This e-mail address already has an account.").waitFor();
  });

  it("is accessible with an error in the invitation dialog", async () => {
    const { email } = await createReviewer(testServer);
    const page = await openTeamPage();
    await inviteByKeyboard(page, email);
    await page.getByText("already has an account").waitFor();

    await assertAccessible(page);
  });

  it("disables an account after a warning about its claimed withdrawals", async () => {
    await claimWithdrawal(testServer, (await createWithdrawal(testServer)).id);
    const page = await openTeamPage();

    await chooseMenuItem(page, "Actions for Hawa Sow", "Disable the account");
    await page.getByText("This person has 1 claimed withdrawal.").waitFor();
    await page.getByRole("button", { name: "Disable the account" }).click();

    await page.getByRole("row", { name: /Hawa Sow.*Disabled/ }).waitFor();
  });

  it("explains why the last administrator keeps the role", async () => {
    const page = await openTeamPage();

    await chooseMenuItem(page, "Actions for Alpha Bah", "Make reviewer");
    await page.getByRole("button", { name: "Make reviewer" }).click();

    await page.getByText("The team needs at least one active administrator.").waitFor();
  });

  it("returns the focus to a member's menu when its dialog closes", async () => {
    const page = await openTeamPage();
    await chooseMenuItem(page, "Actions for Alpha Bah", "Make reviewer");
    await waitForFocus(page.getByRole("button", { name: "Close" }));

    await page.keyboard.press("Escape");

    await waitForFocus(page.getByRole("button", { name: "Actions for Alpha Bah" }));
  });
});
