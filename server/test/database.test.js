import assert from "node:assert/strict";
import { describe, it } from "node:test";
import sql from "sql-template-tag";
import { createDatabase } from "../src/platform/database.js";
import { createTemporaryDatabase, dropDatabase } from "./support/localDatabase.js";

const listMerchants = (client) => client.queryRows(sql`SELECT * FROM merchants`);
const QUERY_RUNNERS = {
  "outside a transaction": listMerchants,
  "in a transaction": (database) => database.runTransaction(listMerchants),
};

describe("a prepared statement whose table gains a column", () => {
  for (const [name, runQuery] of Object.entries(QUERY_RUNNERS)) {
    it(`recovers after one service_unavailable ${name}`, async (context) => {
      const databaseUrl = await createTemporaryDatabase();
      const database = createDatabase({ databaseUrl, databasePoolSize: 1 });
      context.after(() => database.close().then(() => dropDatabase(databaseUrl)));
      await runQuery(database);

      await database.executeStatement(sql`ALTER TABLE merchants ADD COLUMN city text`);

      await assert.rejects(runQuery(database), { code: "service_unavailable" });
      assert.deepEqual(await runQuery(database), []);
    });
  }
});
