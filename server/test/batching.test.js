import assert from "node:assert/strict";
import { describe, it } from "node:test";
import sql from "sql-template-tag";
import { createBatchedLookup } from "../src/platform/batching.js";
import { setUpTestServer } from "./support/setUpTestServer.js";

const testServer = setUpTestServer();

const findSquare = createBatchedLookup(
  sql`integer`,
  (key) => sql`SELECT ${key} * ${key} AS square WHERE ${key} >= 0`,
);

function findSquares(keys) {
  return Promise.all(keys.map((key) => findSquare(testServer.database, key)));
}

describe("a batched lookup", () => {
  it("gives each concurrent caller the row of its own key, or null", async () => {
    const rows = await findSquares([3, -1, 2, 3]);

    assert.deepEqual(rows, [{ square: 9 }, null, { square: 4 }, { square: 9 }]);
  });

  it("runs one statement for concurrent calls", async (context) => {
    const queryRows = context.mock.method(testServer.database, "queryRows");

    await findSquares([1, 2, 3]);

    assert.equal(queryRows.mock.callCount(), 1);
  });

  it("reads the database again for a later call with the same key", async (context) => {
    await findSquares([1]);
    const queryRows = context.mock.method(testServer.database, "queryRows");

    await findSquares([1]);

    assert.equal(queryRows.mock.callCount(), 1);
  });
});
