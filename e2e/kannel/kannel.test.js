import assert from "node:assert/strict";
import { after, describe, it } from "node:test";
import { LOCALES, MINUTE_MS } from "@kolikry/domain";
import { createKannelGateway } from "@kolikry/server/src/adapters/kannel.js";
import { SMS_TEMPLATES } from "@kolikry/server/src/sms/templates.js";
import { expectSuccess } from "@kolikry/server/test/support/apiClient.js";
import { generatePhoneNumber } from "@kolikry/server/test/support/courierFixtures.js";
import { createLocalConfig } from "@kolikry/server/test/support/localConfig.js";
import { startTestServer } from "@kolikry/server/test/support/testServer.js";
import { waitUntil } from "@kolikry/server/test/support/waitUntil.js";
import { KANNEL_PASSWORD, KANNEL_USERNAME } from "./kannelConfig.js";
import { startKannel } from "./startKannel.js";

const kannel = await startKannel();
after(kannel.stop);

function createGateway(environment) {
  return createKannelGateway(
    createLocalConfig({ KANNEL_URL: kannel.url, KANNEL_USERNAME, KANNEL_PASSWORD, ...environment }),
  );
}

function waitForMessage(phone) {
  return waitUntil(() => kannel.listMessages().find((message) => message.to === phone));
}

async function sendAndReceive(text, gateway = createGateway()) {
  const to = generatePhoneNumber();
  await gateway.sendSms({ to, text, ttlMs: MINUTE_MS });
  return waitForMessage(to);
}

describe("real Kannel", () => {
  it("delivers a code that signs a courier in", async (context) => {
    const { api, close } = await startTestServer({ adapters: { smsGateway: createGateway() } });
    context.after(close);
    const phone = generatePhoneNumber();

    await expectSuccess(api.post("/auth/code", { phone }));
    const [code] = (await waitForMessage(phone)).text.match(/\d{6}/);
    const { courier } = await expectSuccess(api.post("/auth/verify", { phone, code }));

    assert.equal(courier.phone, phone);
  });

  it("shows Kolikry as the sender", async () => {
    assert.equal((await sendAndReceive("Test")).from, "Kolikry");
  });

  for (const locale of LOCALES) {
    it(`delivers every ${locale} template unchanged`, async () => {
      const { formatSignInCode, ...fixedTexts } = SMS_TEMPLATES[locale];

      for (const text of [formatSignInCode("123456", 10), ...Object.values(fixedTexts)]) {
        assert.equal((await sendAndReceive(text)).text, text);
      }
    });
  }

  it("makes the gateway fail for a wrong password", async () => {
    const gateway = createGateway({ KANNEL_PASSWORD: "wrong" });

    await assert.rejects(sendAndReceive("Test", gateway), /HTTP 403/);
  });
});
