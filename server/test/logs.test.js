// Runs the production entry point at the most verbose log level, and reads all that it prints.
import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { after, before, describe, it } from "node:test";
import sql from "sql-template-tag";
import WebSocket from "ws";
import { systemClock } from "../src/platform/clock.js";
import { createDatabase } from "../src/platform/database.js";
import { createApiClient, expectRefusal, expectSuccess } from "./support/apiClient.js";
import { createCourier, getSignInCode, signInCourier } from "./support/courierFixtures.js";
import { buildDeliveryRequest, createMerchant } from "./support/deliveryFixtures.js";
import { startKannelStub } from "./support/kannelStub.js";
import { LOCAL_ENVIRONMENT } from "./support/localConfig.js";
import { createTemporaryDatabase, dropDatabase } from "./support/localDatabase.js";
import { createReviewer } from "./support/reviewerFixtures.js";
import { subscribeToEvents } from "./support/socketClient.js";
import { waitUntil } from "./support/waitUntil.js";

const ENTRY_POINT = path.join(import.meta.dirname, "../src/main.js");
const KANNEL_PASSWORD = "kannel-s3cret";

const server = { clock: systemClock };
let output = "";

before(async () => {
  server.databaseUrl = await createTemporaryDatabase();
  server.database = createDatabase({ databaseUrl: server.databaseUrl, databasePoolSize: 1 });
  server.smsGateway = await startKannelStub();
  const env = {
    ...process.env,
    ...LOCAL_ENVIRONMENT,
    DATABASE_URL: server.databaseUrl,
    KANNEL_URL: server.smsGateway.url,
    KANNEL_PASSWORD,
    LOG_LEVEL: "trace",
    HOST: "127.0.0.1",
    PORT: "0",
    METRICS_PORT: "",
  };
  server.child = spawn(process.execPath, [ENTRY_POINT], { env });
  server.exit = once(server.child, "exit");
  server.child.stdout.on("data", (chunk) => (output += chunk));
  server.child.stderr.on("data", (chunk) => (output += chunk));
  server.url = await waitUntil(() => output.match(/listening at (http[^"]+)"/)?.[1]);
  server.api = createApiClient(server.url);
});

after(async () => {
  server.child.kill();
  await server.exit;
  await server.database.close();
  await server.smsGateway.close();
  await dropDatabase(server.databaseUrl);
});

/** Waits until the log has `expectedText`, then asserts that it has none of `secrets`. */
async function assertLoggedWithout(expectedText, secrets) {
  await waitUntil(() => output.includes(expectedText) && output.endsWith("\n"));
  // The digits of a timestamp or a process ID can equal a code by chance.
  const text = output.replace(/"(time|pid)":\d+/g, "");
  assert.deepEqual(
    secrets.filter((secret) => text.includes(secret)),
    [],
  );
}

describe("the log", () => {
  it("has no number, code or token of a sign-in", async () => {
    const { phone, token, api } = await signInCourier(server, "+224620000001");
    await subscribeToEvents(server.url, token);
    await expectSuccess(api.get("/wallet"));

    await assertLoggedWithout('"/wallet"', ["620000001", getSignInCode(server, phone), token]);
  });

  it("has no key or contact of a merchant request", async () => {
    const { api, apiKey } = await createMerchant(server);
    const request = buildDeliveryRequest({ customerPhone: "620000002" });

    await expectSuccess(api.post("/merchant/deliveries", request));

    await assertLoggedWithout('"/merchant/deliveries"', [
      apiKey,
      "620000002",
      request.customerName,
    ]);
  });

  it("has no cookie or search text of a reviewer", async () => {
    const { api, cookie } = await createReviewer(server);

    await expectSuccess(api.get("/admin/couriers?search=620000003"));

    await assertLoggedWithout('"/admin/couriers"', [cookie.split("=")[1], "620000003"]);
  });

  it("has no path of an unknown route", async () => {
    await expectRefusal(server.api.get("/couriers/620000004"), "not_found");

    await assertLoggedWithout('"statusCode":404', ["620000004"]);
  });

  it("has no query of a socket that was opened on the wrong route", async () => {
    await once(new WebSocket(`${server.url}/health?phone=620000005`), "close");
    await expectRefusal(server.api.get("/withdrawals"), "unauthorized");

    await assertLoggedWithout('"/withdrawals"', ["620000005"]);
  });

  it("has a database error without the row that it quotes", async () => {
    const { api } = await createCourier(server, { phone: "+224620000006" });
    await server.database.executeStatement(sql`
      ALTER TABLE couriers ADD CONSTRAINT injected_failure CHECK (locale = 'fr')`);

    await expectRefusal(api.put("/courier", { locale: "en" }), "internal_error");

    await assertLoggedWithout("injected_failure", ["620000006", "Camara"]);
  });

  it("has a gateway failure without the number or the gateway's password", async (context) => {
    const { port } = new URL(server.smsGateway.url);
    await server.smsGateway.close();
    context.after(async () => (server.smsGateway = await startKannelStub({ port })));

    await expectRefusal(server.api.post("/auth/code", { phone: "620000007" }), "sms_unavailable");

    await assertLoggedWithout("sms_unavailable", ["620000007", KANNEL_PASSWORD]);
  });
});
