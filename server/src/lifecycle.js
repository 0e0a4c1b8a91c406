import { SECOND_MS } from "@kolikry/domain";
import { startBackgroundWork } from "./backgroundWork.js";

// Bounds how long a stalled upload delays a shutdown.
const DRAIN_TIMEOUT_MS = 20 * SECOND_MS;
// Every phone reconnects within seconds of a restart.
const LISTEN_BACKLOG = 4096;

async function drainRequests(server) {
  // `close` ends idle connections only. A busy one would outlive its response by this timeout.
  server.server.keepAliveTimeout = 1;
  const timer = setTimeout(() => server.server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await server.close();
  clearTimeout(timer);
}

/**
 * Starts the background work of `server` and listens.
 * Returns a function that drains requests, jobs and dispatch, then closes the database.
 */
export async function startServer(server) {
  const { config, database } = server.dependencies;
  await server.listen({ host: config.host, port: config.port, backlog: LISTEN_BACKLOG });
  const stopBackgroundWork = await startBackgroundWork(server.dependencies);
  return async function stopServer() {
    await stopBackgroundWork();
    await drainRequests(server);
    await database.close();
  };
}

export function waitForTerminationSignal() {
  return new Promise((resolve) => {
    process.on("SIGTERM", resolve);
    process.on("SIGINT", resolve);
  });
}
