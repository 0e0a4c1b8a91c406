import sql from "sql-template-tag";

/** The routing engine runs in this process and is loaded before the server listens. */
export function registerHealthRoute(server, { database }) {
  server.get("/health", { config: { isQuiet: true } }, async () => {
    await database.executeStatement(sql`SELECT 1`);
    return { status: "ok" };
  });
}
