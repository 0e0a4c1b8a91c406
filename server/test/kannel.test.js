// e2e/kannel tests the same adapter against real Kannel.
import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { inspect } from "node:util";
import { MINUTE_MS } from "@kolikry/domain";
import { createKannelGateway } from "../src/adapters/kannel.js";
import { startKannelStub } from "./support/kannelStub.js";
import { createLocalConfig } from "./support/localConfig.js";

const PASSWORD = "s3cret&to=+1 #";
const MESSAGE = { to: "+224622123456", text: "481516 à l'app & 100%", ttlMs: 10 * MINUTE_MS };

function sendMessage({ url }) {
  const config = createLocalConfig({ KANNEL_URL: url, KANNEL_PASSWORD: PASSWORD });
  return createKannelGateway(config).sendSms(MESSAGE);
}

async function startStub(context, sendResponse) {
  const stub = await startKannelStub({ sendResponse });
  context.after(stub.close);
  return stub;
}

describe("the Kannel gateway", () => {
  it("sends the parameters of sendsms, each escaped", async (context) => {
    const stub = await startStub(context);

    await sendMessage(stub);

    assert.deepEqual(stub.messages, [
      {
        path: "/cgi-bin/sendsms",
        username: "kolikry",
        password: PASSWORD,
        from: "Kolikry",
        to: MESSAGE.to,
        text: MESSAGE.text,
        charset: "UTF-8",
        coding: "0",
        validity: "10",
      },
    ]);
  });

  for (const status of [200, 400, 403, 503]) {
    it(`fails on HTTP ${status}`, async (context) => {
      const stub = await startStub(context, (response) => response.writeHead(status).end());

      await assert.rejects(sendMessage(stub), new RegExp(`HTTP ${status}`));
    });
  }

  it("fails at its timeout when Kannel does not answer", async (context) => {
    const timeout = new AbortController();
    context.mock.method(AbortSignal, "timeout", () => timeout.signal);
    const reason = new DOMException("The operation timed out", "TimeoutError");
    const stub = await startStub(context, () => timeout.abort(reason));

    await assert.rejects(sendMessage(stub), { name: "TimeoutError" });
  });

  it("reports a connection failure without the password, number or code", async (context) => {
    const stub = await startStub(context, (response) => response.destroy());

    await assert.rejects(
      sendMessage(stub),
      (error) => !/s3cret|622123456|481516/.test(inspect(error, { depth: null })),
    );
  });
});
