import sql from "sql-template-tag";

/** Waits for the lock `lockName`, which all processes share, and holds it until `transaction` ends. */
export async function acquireAdvisoryLock(transaction, lockName) {
  await transaction.executeStatement(sql`SELECT pg_advisory_xact_lock(hashtext(${lockName}))`);
}
