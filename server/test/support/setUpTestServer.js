import { after, afterEach, before } from "node:test";
import sql, { raw } from "sql-template-tag";
import { startTestServer } from "./testServer.js";

/** Uses DELETE, because TRUNCATE rebuilds every index on disk and takes longer than most tests. */
async function deleteAllRows(transaction) {
  const tables = await transaction.queryRows(sql`
    SELECT quote_ident(tablename) AS name FROM pg_tables
    WHERE schemaname = 'public' AND tablename <> 'migrations'`);
  // The triggers keep the ledger and the audit log append-only.
  function alterTriggers(action) {
    const statements = tables.map(({ name }) => `ALTER TABLE ${name} ${action} TRIGGER USER;`);
    return `DO $$ BEGIN ${statements.join(" ")} END $$`;
  }
  // Foreign keys are checked at the end of a statement, so one statement needs no table order.
  const deletions = tables.map(({ name }, index) => `deletion_${index} AS (DELETE FROM ${name})`);

  await transaction.executeStatement(raw(alterTriggers("DISABLE")));
  await transaction.executeStatement(raw(`WITH ${deletions.join(",")} SELECT`));
  await transaction.executeStatement(raw(alterTriggers("ENABLE")));
  await transaction.executeStatement(sql`
    SELECT graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs`);
}

/**
 * Gives the tests of the current file or suite one server (see `startTestServer`), whose rows,
 * inboxes and clock are reset after each test. The returned object is filled before the first test.
 */
export function setUpTestServer(options) {
  const testServer = {};
  let startTime;

  before(async () => {
    Object.assign(testServer, await startTestServer(options));
    startTime = testServer.clock.now();
  });

  afterEach(async () => {
    const { database, dispatcher, clock, smsGateway, mailer } = testServer;
    await dispatcher.waitUntilIdle();
    await database.runTransaction(deleteAllRows);
    smsGateway.messages?.splice(0);
    mailer.messages?.splice(0);
    clock.advanceTime(startTime - clock.now());
  });

  after(() => testServer.close());
  return testServer;
}

/** Starts a server on the database and clock of `testServer`, for the duration of one test. */
export async function startSecondServer(context, { config, clock }, environment) {
  const secondServer = await startTestServer({
    environment: { DATABASE_URL: config.databaseUrl, ...environment },
    adapters: { clock },
  });
  context.after(secondServer.close);
  return secondServer;
}
