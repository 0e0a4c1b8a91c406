import { SECOND_MS } from "@kolikry/domain";
import Fastify from "fastify";
import { collectDefaultMetrics, Gauge, Histogram, Registry } from "prom-client";
import { countWorkload } from "./queries.js";

const DURATION_BUCKETS_SECONDS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5];

const GAUGES = {
  socketCount: ["kolikry_sockets", "Open WebSockets of this process"],
  waitingQueryCount: ["kolikry_waiting_queries", "Queries that wait for a pooled connection"],
  onlineCourierCount: ["kolikry_online_couriers", "Couriers online"],
  unassignedDeliveryCount: ["kolikry_unassigned_deliveries", "Deliveries without a courier"],
  activeDeliveryCount: ["kolikry_active_deliveries", "Active deliveries"],
  openWithdrawalCount: ["kolikry_open_withdrawals", "Withdrawals not yet settled"],
  failedJobCount: ["kolikry_failed_jobs", "Queued jobs whose last attempt failed"],
};

function recordRequestDurations(server, registry) {
  const histogram = new Histogram({
    name: "kolikry_http_request_duration_seconds",
    help: "Duration of HTTP requests",
    labelNames: ["method", "route", "status"],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [registry],
  });
  server.addHook("onResponse", (request, reply, done) => {
    const route = request.routeOptions.url ?? "unknown";
    const labels = { method: request.method, route, status: reply.statusCode };
    histogram.observe(labels, reply.elapsedTime / SECOND_MS);
    done();
  });
}

/** Serves Prometheus metrics on a loopback port of their own, which the public proxy cannot expose. */
export async function serveMetrics(server, { config, database }) {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  recordRequestDurations(server, registry);
  const gauges = Object.entries(GAUGES).map(([key, [name, help]]) => ({
    key,
    gauge: new Gauge({ name, help, registers: [registry] }),
  }));

  const metricsServer = Fastify();
  metricsServer.get("/metrics", async (request, reply) => {
    const values = {
      socketCount: server.websocketServer.clients.size,
      waitingQueryCount: database.pool.waitingCount,
      ...(await countWorkload(database)),
    };
    gauges.forEach(({ key, gauge }) => gauge.set(values[key]));
    return reply.type(registry.contentType).send(await registry.metrics());
  });
  await metricsServer.listen({ host: "127.0.0.1", port: config.metricsPort });
  server.addHook("onClose", () => metricsServer.close());
}
