import { after, afterEach, before } from "node:test";
import sql, { raw } from "sql-template-tag";
import { startTestServer } from "./testServer.js";

async function deleteAllRows(database) {
  const { tableNames } = await database.queryRow(sql`
    SELECT string_agg(quote_ident(tablename), ', ') AS table_names
    FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'`);
  await database.executeStatement(sql`TRUNCATE ${raw(tableNames)}`);
  await database.executeStatement(sql`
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
    await deleteAllRows(database);
    smsGateway.messages?.splice(0);
    mailer.messages?.splice(0);
    clock.advanceTime(startTime - clock.now());
  });

  after(() => testServer.close());
  return testServer;
}
