import { checkHealth } from "./service.js";

export function registerHealthRoute(server, dependencies) {
  server.get("/health", { config: { isPolled: true } }, () => checkHealth(dependencies));
}
