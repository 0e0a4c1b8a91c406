import assert from "node:assert/strict";
import { describe, it } from "node:test";
import getPort from "get-port";
import { createApiClient, expectRefusal, expectSuccess } from "./support/apiClient.js";
import { postDelivery, startDelivery } from "./support/deliveryFixtures.js";
import { dropDatabase } from "./support/localDatabase.js";
import { setUpTestServer } from "./support/setUpTestServer.js";
import { subscribeToEvents } from "./support/socketClient.js";
import { startTestServer } from "./support/testServer.js";

const metricsPort = await getPort({ host: "127.0.0.1" });
const testServer = setUpTestServer({ environment: { METRICS_PORT: String(metricsPort) } });

async function getMetrics() {
  const api = createApiClient(`http://127.0.0.1:${metricsPort}`);
  return String(await expectSuccess(api.get("/metrics")));
}

describe("GET /health", () => {
  it("answers 200 without a credential", async () => {
    assert.deepEqual(await expectSuccess(testServer.api.get("/health")), { status: "ok" });
  });

  it("answers 503 when the database is unreachable", async (context) => {
    const server = await startTestServer({ environment: { LOG_LEVEL: "silent" } });
    context.after(server.close);
    await dropDatabase(server.config.databaseUrl);

    const { status, body } = await server.api.get("/health");

    assert.deepEqual([status, body.code], [503, "service_unavailable"]);
  });
});

describe("GET /metrics", () => {
  it("is absent from the public port", async () => {
    await expectRefusal(testServer.api.get("/metrics"), "not_found");
  });

  it("reports the current workload", async () => {
    const { courier } = await startDelivery(testServer);
    await subscribeToEvents(testServer.url, courier.token);
    await postDelivery(testServer);
    await postDelivery(testServer);

    const metrics = await getMetrics();

    assert.match(metrics, /^kolikry_sockets 1$/m);
    assert.match(metrics, /^kolikry_online_couriers 1$/m);
    assert.match(metrics, /^kolikry_active_deliveries 1$/m);
    assert.match(metrics, /^kolikry_unassigned_deliveries 2$/m);
  });

  it("labels request durations by route pattern, not by URL", async () => {
    const { delivery } = await startDelivery(testServer, ["at_pickup"]);

    const metrics = await getMetrics();

    assert.match(metrics, /_count\{method="POST",route="\/deliveries\/:id\/step",status="200"\} 1/);
    assert.equal(metrics.includes(delivery.id), false);
  });
});
