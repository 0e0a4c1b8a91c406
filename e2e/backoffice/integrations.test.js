import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { expectRefusal } from "@kolikry/server/test/support/apiClient.js";
import {
  buildDeliveryRequest,
  createMerchant,
  postDelivery,
} from "@kolikry/server/test/support/deliveryFixtures.js";
import { createAdministrator } from "@kolikry/server/test/support/reviewerFixtures.js";
import {
  connectWebhook,
  sendCancellationWebhook,
  startWebhookReceiver,
} from "@kolikry/server/test/support/webhookReceiver.js";
import { assertAccessible } from "./support/accessibility.js";
import { typeAndPress, waitForFocus } from "./support/keyboard.js";
import { setUpBackoffice } from "./support/setUpBackoffice.js";

// A failed job is expected here, and would be logged as an error.
const { testServer, openPage } = setUpBackoffice({ environment: { LOG_LEVEL: "silent" } });

async function openIntegration(merchant) {
  return openPage(`/integrations/${merchant.id}`, await createAdministrator(testServer));
}

async function startReceiver(context) {
  const receiver = await startWebhookReceiver();
  context.after(receiver.close);
  return receiver;
}

async function copySecret(page) {
  await page.getByRole("button", { name: "Copy", exact: true }).press("Enter");
  await page.getByRole("button", { name: "I have copied it" }).press("Enter");
  return page.evaluate(() => navigator.clipboard.readText());
}

async function submitWebhookUrl(page, url) {
  await page.getByRole("button", { name: "Add an address" }).press("Enter");
  await waitForFocus(page.getByRole("textbox", { name: "Address" }));
  await typeAndPress(page, url, "Enter");
}

describe("the integrations pages", () => {
  it("add a merchant system and hand over a working key, by keyboard", async () => {
    const page = await openPage("/integrations", await createAdministrator(testServer));
    await page.getByRole("button", { name: "Add an integration" }).press("Enter");
    await waitForFocus(page.getByLabel("Name of the merchant system"));
    await typeAndPress(page, "Pharmacies", "Enter");
    await page.getByRole("button", { name: "Create a key" }).press("Enter");
    await page.getByText("it will never be shown again").waitFor();
    await assertAccessible(page);

    const delivery = await postDelivery(testServer, {
      merchant: { apiKey: await copySecret(page) },
    });

    assert.equal(delivery.state, "open");
  });

  it("revoke a key after a confirmation", async () => {
    const merchant = await createMerchant(testServer);
    const page = await openIntegration(merchant);

    await page.getByRole("button", { name: "Revoke kolikry_" }).click();
    await page.getByRole("dialog").getByRole("button", { name: "Revoke" }).click();

    await page.getByRole("cell", { name: "Revoked" }).waitFor();
    await expectRefusal(
      merchant.api.post("/merchant/deliveries", buildDeliveryRequest()),
      "unauthorized",
    );
  });

  it("set a webhook and hand over the secret that verifies its messages", async (context) => {
    const receiver = await startReceiver(context);
    const merchant = await createMerchant(testServer);
    const page = await openIntegration(merchant);

    await submitWebhookUrl(page, receiver.url);
    receiver.secret = await copySecret(page);

    await sendCancellationWebhook(testServer, merchant);
    assert.equal(receiver.events[0].type, "delivery.cancelled");
  });

  it("explain a refused webhook address", async () => {
    const page = await openIntegration(await createMerchant(testServer));

    await submitWebhookUrl(page, "not an address");

    await page.getByRole("alert").getByText("Enter a public address").waitFor();
  });

  it("show a failed message and resend it", async (context) => {
    const receiver = await startReceiver(context);
    const merchant = await createMerchant(testServer);
    await connectWebhook(testServer, merchant.id, receiver);
    receiver.responseStatus = 503;
    await sendCancellationWebhook(testServer, merchant);
    const page = await openPage("/integrations", await createAdministrator(testServer));
    await page.getByRole("row", { name: /Boutiques.*1 failure/ }).waitFor();
    await assertAccessible(page);
    await page.getByRole("link", { name: "Boutiques" }).click();
    await page.getByRole("row", { name: /Cancelled.*Answered HTTP 503/ }).waitFor();
    await assertAccessible(page);

    await page.getByRole("button", { name: "Resend all" }).click();

    await page.getByText("1 message is being resent.").waitFor();
  });
});
