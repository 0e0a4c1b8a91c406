import sql from "sql-template-tag";
import { ApiError } from "../platform/errors.js";

/** The routing engine runs in this process and is loaded before the server listens. */
export function registerHealthRoute(server, { database }) {
  server.get("/health", { config: { isQuiet: true } }, async () => {
    await database.executeStatement(sql`SELECT 1`).catch((error) => {
      throw new ApiError("service_unavailable", "The database check failed", { cause: error });
    });
    return { status: "ok" };
  });
}
