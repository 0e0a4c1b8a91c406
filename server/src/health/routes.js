import { checkHealth } from "./service.js";

export function registerHealthRoute(server, dependencies) {
  server.get("/health", { config: { isQuiet: true } }, () => checkHealth(dependencies));
}
