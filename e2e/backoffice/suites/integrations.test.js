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
import { assertAccessible } from "../support/accessibility.js";
import { clickButton } from "../support/clicks.js";
import { openPage, testServer } from "../support/harness.js";
import { typeAndPress, waitForFocus } from "../support/keyboard.js";

async function openIntegration(merchant) {
  return openPage(`/integrations/${merchant.id}`, await createAdministrator(testServer));
}

async function startReceiver(context) {
  const receiver = await startWebhookReceiver();
  context.after(receiver.close);
  return receiver;
}

/** Creates the merchant "Boutiques", whose one webhook message was answered with HTTP 503. */
async function createFailingMerchant(context) {
  context.mock.method(testServer.logger, "error", () => {}); // The failed job is expected.
  const receiver = await startReceiver(context);
  const merchant = await createMerchant(testServer);
  await connectWebhook(testServer, merchant.id, receiver);
  receiver.responseStatus = 503;
  await sendCancellationWebhook(testServer, merchant);
  return merchant;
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
  it("add a merchant system and show a working key, by keyboard", async () => {
    const page = await openPage("/integrations", await createAdministrator(testServer));
    await page.getByRole("button", { name: "Add an integration" }).press("Enter");
    await waitForFocus(page.getByLabel("Name of the merchant system"));
    await typeAndPress(page, "Pharmacies", "Enter");
    await page.getByRole("button", { name: "Create a key" }).press("Enter");

    const delivery = await postDelivery(testServer, {
      merchant: { apiKey: await copySecret(page) },
    });

    assert.equal(delivery.state, "open");
  });

  it("are accessible with a new key on screen", async () => {
    const page = await openIntegration(await createMerchant(testServer));
    await clickButton(page, "Create a key");
    await page.getByText("it will never be shown again").waitFor();

    await assertAccessible(page);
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

  it("set a webhook and show the secret that verifies its messages", async (context) => {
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
});

describe("a failed webhook message", () => {
  it("is counted in the list of integrations", async (context) => {
    await createFailingMerchant(context);

    const page = await openPage("/integrations", await createAdministrator(testServer));

    await page.getByRole("row", { name: /Boutiques.*1 failure/ }).waitFor();
  });

  it("leaves the list of integrations accessible", async (context) => {
    await createFailingMerchant(context);
    const page = await openPage("/integrations", await createAdministrator(testServer));
    await page.getByRole("row", { name: "Boutiques" }).waitFor();

    await assertAccessible(page);
  });

  it("is explained on the page of its integration", async (context) => {
    await createFailingMerchant(context);
    const page = await openPage("/integrations", await createAdministrator(testServer));

    await page.getByRole("link", { name: "Boutiques" }).click();

    await page.getByRole("row", { name: /Cancelled.*Answered HTTP 503/ }).waitFor();
  });

  it("leaves the page of its integration accessible", async (context) => {
    const page = await openIntegration(await createFailingMerchant(context));
    await page.getByRole("row", { name: "HTTP 503" }).waitFor();

    await assertAccessible(page);
  });

  it("is resent on request", async (context) => {
    const page = await openIntegration(await createFailingMerchant(context));

    await clickButton(page, "Resend all");

    await page.getByText("1 message is being resent.").waitFor();
  });
});
