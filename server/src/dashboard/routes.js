import { getDashboard, getQueueCounts } from "./service.js";

const POLLED_ROUTE_OPTIONS = { config: { isPolled: true } };

export function registerDashboardRoutes(server, dependencies) {
  server.get("/admin/dashboard", POLLED_ROUTE_OPTIONS, () => getDashboard(dependencies));
  server.get("/admin/queue-counts", POLLED_ROUTE_OPTIONS, () => getQueueCounts(dependencies));
}
