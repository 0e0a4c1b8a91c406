import { startBackgroundWork } from "./backgroundWork.js";

/**
 * Starts the background work of `server` and listens.
 * Returns a function that drains requests, jobs and dispatch, then closes the database.
 */
export async function startServer(server) {
  const { config, database } = server.dependencies;
  await server.listen({ host: config.host, port: config.port });
  const stopBackgroundWork = await startBackgroundWork(server.dependencies);
  return async function stopServer() {
    await stopBackgroundWork();
    await server.close();
    await database.close();
  };
}

export function waitForTerminationSignal() {
  return new Promise((resolve) => {
    process.on("SIGTERM", resolve);
    process.on("SIGINT", resolve);
  });
}
