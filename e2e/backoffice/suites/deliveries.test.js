import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { formatShortId } from "@kolikry/domain";
import { assertFields } from "@kolikry/server/test/support/assertFields.js";
import { getWallet } from "@kolikry/server/test/support/courierFixtures.js";
import { postDelivery, startDelivery } from "@kolikry/server/test/support/deliveryFixtures.js";
import { createReviewer } from "@kolikry/server/test/support/reviewerFixtures.js";
import { assertAccessible } from "../support/accessibility.js";
import { clickButton } from "../support/clicks.js";
import { openPage, testServer } from "../support/harness.js";

async function openAsReviewer(path) {
  return openPage(path, await createReviewer(testServer));
}

async function openFlaggedDelivery() {
  const { merchant, delivery } = await startDelivery(testServer, ["at_pickup"]);
  await merchant.api.post(`/merchant/deliveries/${delivery.id}/cancel`);
  const page = await openAsReviewer(`/deliveries/${delivery.id}`);
  await page.getByText("Cancellation requested").waitFor();
  return page;
}

function getDeliveryLink(page, { id }) {
  return page.getByRole("link", { name: formatShortId(id) });
}

function getTimelineEvents(page) {
  return page.getByRole("main").getByRole("listitem");
}

describe("the deliveries page", () => {
  it("finds a delivery by its reference, outside the current view", async () => {
    const delivery = await postDelivery(testServer);
    const page = await openAsReviewer("/deliveries?view=cancelled");
    await page.getByText("No delivery matches").waitFor();

    await page.getByRole("searchbox").fill(`#${formatShortId(delivery.id)} `);

    await getDeliveryLink(page, delivery).waitFor();
  });

  it("is accessible", async () => {
    const delivery = await postDelivery(testServer);
    const page = await openAsReviewer("/deliveries");
    await getDeliveryLink(page, delivery).waitFor();

    await assertAccessible(page);
  });
});

describe("a delivery's page", () => {
  it("is accessible with a flag", async () => {
    const page = await openFlaggedDelivery();

    await assertAccessible(page);
  });

  it("adds a handled flag to the timeline of offers and steps", async () => {
    const page = await openFlaggedDelivery();

    await clickButton(page, "Mark as handled");

    await page.getByText("Handled by Hawa Sow").waitFor();
    const titles = (await getTimelineEvents(page).allInnerTexts()).map(
      (text) => text.split("\n")[0],
    );
    assert.deepEqual(titles, [
      "Request received",
      "Offer accepted",
      "At pickup",
      "Handled by Hawa Sow",
    ]);
  });

  it("cancels a waiting delivery", async () => {
    const { id } = await postDelivery(testServer);
    const page = await openAsReviewer(`/deliveries/${id}`);

    await clickButton(page, "Cancel the delivery");
    await clickButton(page, "End the delivery");

    await getTimelineEvents(page).getByText("Cancelled by the team").waitFor();
  });

  it("marks a delivery as delivered and credits its courier", async () => {
    const { courier, delivery } = await startDelivery(testServer);
    const page = await openAsReviewer(`/deliveries/${delivery.id}`);

    await clickButton(page, "Mark delivered");
    await clickButton(page, "Credit the courier");

    await getTimelineEvents(page).getByText("Delivered").waitFor();
    assertFields(await getWallet(courier), { balanceGnf: delivery.earningGnf });
  });
});
