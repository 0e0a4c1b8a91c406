import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { describe, it } from "node:test";
import sql from "sql-template-tag";
import { createWithdrawal } from "./support/operationsFixtures.js";
import { setUpTestServer } from "./support/setUpTestServer.js";

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, "../migrations");

const testServer = setUpTestServer();

async function runMigration(fileName) {
  const statements = await readFile(path.join(MIGRATION_DIRECTORY, fileName), "utf8");
  await testServer.database.pool.query(statements);
}

describe("the migration transaction_merchant_name", () => {
  it("gives stored transactions the same values as new ones", async () => {
    const { database } = testServer;
    const listTransactions = () => database.queryRows(sql`SELECT * FROM transactions ORDER BY id`);
    await createWithdrawal(testServer);
    const expectedRows = await listTransactions();
    await database.executeStatement(sql`ALTER TABLE transactions DROP COLUMN merchant_name`);

    await runMigration("1799392318000_transaction_merchant_name.sql");

    assert.deepEqual(await listTransactions(), expectedRows);
  });
});
