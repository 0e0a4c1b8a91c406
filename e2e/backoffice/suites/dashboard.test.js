import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { formatShortId, HOUR_MS } from "@kolikry/domain";
import { createCourier } from "@kolikry/server/test/support/courierFixtures.js";
import { postDelivery, startDelivery } from "@kolikry/server/test/support/deliveryFixtures.js";
import {
  createWithdrawal,
  settleWithdrawal,
} from "@kolikry/server/test/support/operationsFixtures.js";
import { createReviewer } from "@kolikry/server/test/support/reviewerFixtures.js";
import { assertAccessible } from "../support/accessibility.js";
import { openPage, testServer } from "../support/harness.js";

function getPayoutChart(page) {
  return page.getByRole("region", { name: "Payouts per day" });
}

describe("the dashboard", () => {
  it("shows the age of the oldest application", async () => {
    await createCourier(testServer, { status: "pending" });
    await testServer.advanceClock(5 * HOUR_MS);

    const page = await openPage("/", await createReviewer(testServer));

    await page.getByRole("link", { name: /Applications to review 1 Oldest: 5\sh/ }).waitFor();
  });

  it("shows today's payouts", async () => {
    const { id } = await createWithdrawal(testServer, { amountGnf: 85_000 });
    await settleWithdrawal(testServer, id);

    const page = await openPage("/", await createReviewer(testServer));

    await getPayoutChart(page)
      .getByText(/85\s000\sGNF today/)
      .waitFor();
  });

  it("is accessible", async () => {
    const page = await openPage("/", await createReviewer(testServer));
    await getPayoutChart(page).getByRole("application").waitFor();

    await assertAccessible(page);
  });

  it("links a figure to the deliveries that it counts", async () => {
    const { delivery: activeDelivery } = await startDelivery(testServer);
    const waitingDelivery = await postDelivery(testServer);
    const page = await openPage("/", await createReviewer(testServer));

    await page.getByRole("link", { name: "Deliveries waiting 1" }).press("Enter");

    await page.getByText(formatShortId(waitingDelivery.id)).waitFor();
    assert.equal(await page.getByText(formatShortId(activeDelivery.id)).count(), 0);
  });
});
