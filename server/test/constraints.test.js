// These tests write to the tables directly, because the services never violate a constraint.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, it } from "node:test";
import sql from "sql-template-tag";
import { insertRow, toIdentifier, updateRow } from "../src/platform/rows.js";
import { createCourier, createOnlineCourier } from "./support/courierFixtures.js";
import { postDelivery, startDelivery } from "./support/deliveryFixtures.js";
import { createWithdrawal, settleWithdrawal } from "./support/operationsFixtures.js";
import { setUpTestServer } from "./support/setUpTestServer.js";

const testServer = setUpTestServer();

function executeStatement(statement) {
  return testServer.database.executeStatement(statement);
}

/** Inserts a copy of the row of `tableName` that matches `condition`, with a new ID and `values`. */
async function duplicateRow(tableName, { condition = sql`true`, values } = {}) {
  const { database } = testServer;
  const row = await database.queryRow(
    sql`SELECT * FROM ${toIdentifier(tableName)} WHERE ${condition}`,
  );
  return insertRow(database, tableName, { ...row, id: randomUUID(), ...values });
}

function assertViolation(pendingWrite, constraint) {
  return assert.rejects(pendingWrite, { constraint });
}

async function createPendingOffer() {
  await createOnlineCourier(testServer);
  await postDelivery(testServer);
}

describe("the schema of dispatch", () => {
  it("allows one pending offer per courier", async () => {
    await createPendingOffer();
    const values = { deliveryId: (await postDelivery(testServer)).id };

    await assertViolation(duplicateRow("offers", { values }), "offers_one_pending_per_courier");
  });

  it("allows one pending offer per delivery", async () => {
    await createPendingOffer();
    const values = { courierId: (await createCourier(testServer)).id };

    await assertViolation(duplicateRow("offers", { values }), "offers_one_pending_per_delivery");
  });

  it("allows one active delivery per courier", async () => {
    await startDelivery(testServer);
    const values = { externalId: "other", state: "picked_up" };

    await assertViolation(
      duplicateRow("deliveries", { values }),
      "deliveries_one_active_per_courier",
    );
  });

  it("allows no accepted delivery without a courier", async () => {
    await postDelivery(testServer);

    const update = executeStatement(sql`UPDATE deliveries SET state = 'accepted'`);

    await assertViolation(update, "deliveries_courier_once_accepted");
  });
});

describe("the schema of the ledger", () => {
  it("allows one earning per delivery", async () => {
    await createWithdrawal(testServer);

    const insertion = duplicateRow("transactions", { condition: sql`type = 'earning'` });

    await assertViolation(insertion, "transactions_one_earning_per_delivery");
  });

  it("allows one open withdrawal per courier", async () => {
    await createWithdrawal(testServer);

    await assertViolation(duplicateRow("withdrawals"), "withdrawals_one_open_per_courier");
  });

  it("allows one reversal per withdrawal", async () => {
    const { id } = await createWithdrawal(testServer);
    await settleWithdrawal(testServer, id, { state: "failed", reason: "Compte fermé" });

    const insertion = duplicateRow("transactions", { condition: sql`type = 'reversal'` });

    await assertViolation(insertion, "transactions_one_of_each_type_per_withdrawal");
  });

  it("allows no negative reversal", async () => {
    await createWithdrawal(testServer);
    const condition = sql`type = 'withdrawal'`;

    const insertion = duplicateRow("transactions", { condition, values: { type: "reversal" } });

    await assertViolation(insertion, "transactions_sign_matches_type");
  });

  it("allows no negative balance", async () => {
    await createCourier(testServer);

    const update = executeStatement(sql`UPDATE wallets SET balance_gnf = -1`);

    await assertViolation(update, "wallets_no_overdraft");
  });

  it("allows no update of a transaction", async () => {
    await createWithdrawal(testServer);

    const update = executeStatement(sql`UPDATE transactions SET amount_gnf = amount_gnf * 2`);

    await assert.rejects(update, /append-only/);
  });

  it("allows no deletion of a transaction", async () => {
    await createWithdrawal(testServer);

    await assert.rejects(executeStatement(sql`DELETE FROM transactions`), /append-only/);
  });
});

describe("the schema of couriers", () => {
  it("allows no approved courier without an application", async () => {
    const { id } = await createCourier(testServer, { status: "draft" });

    const update = updateRow(testServer.database, "couriers", id, { status: "approved" });

    await assertViolation(update, "couriers_submitted_is_complete");
  });

  it("allows no deleted courier with personal data", async () => {
    const { id } = await createCourier(testServer);
    const values = { status: "deleted", phone: null };

    const update = updateRow(testServer.database, "couriers", id, values);

    await assertViolation(update, "couriers_deleted_is_erased");
  });
});
