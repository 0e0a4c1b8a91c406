import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, it } from "node:test";
import sql from "sql-template-tag";
import { insertRow } from "../src/platform/rows.js";
import { expectSuccess } from "./support/apiClient.js";
import { assertFields } from "./support/assertFields.js";
import { listAuditActions, listIds } from "./support/backofficeLists.js";
import { createCourier } from "./support/courierFixtures.js";
import { claimWithdrawal, createWithdrawal, suspendCourier } from "./support/operationsFixtures.js";
import { createAdministrator, createReviewer } from "./support/reviewerFixtures.js";
import { setUpTestServer } from "./support/setUpTestServer.js";

const testServer = setUpTestServer();

async function insertEntry(values) {
  const { id } = await insertRow(testServer.database, "audit_entries", {
    action: "delivery_cancelled",
    subjectType: "delivery",
    subjectId: randomUUID(),
    createdAt: testServer.clock.now(),
    ...values,
  });
  return id;
}

async function listEntryIds(query) {
  return listIds(await createAdministrator(testServer), "/admin/audit-entries", query);
}

async function getNewestEntry() {
  const { api } = await createAdministrator(testServer);
  return (await expectSuccess(api.get("/admin/audit-entries"))).items[0];
}

describe("the audit log", () => {
  it("names the author and the subject of an action", async () => {
    await suspendCourier(testServer, (await createCourier(testServer)).id);

    assertFields(await getNewestEntry(), {
      action: "courier_suspended",
      reviewerName: "Hawa Sow",
      subjectName: "Mamadou Camara",
    });
  });

  it("names the courier of a withdrawal", async () => {
    const { id, courierId } = await createWithdrawal(testServer);
    await claimWithdrawal(testServer, id);

    assertFields(await getNewestEntry(), { courierId, subjectName: "Mamadou Camara" });
  });

  it("keeps an entry, without a name, after its courier is deleted", async () => {
    const courier = await createCourier(testServer);
    await suspendCourier(testServer, courier.id);
    await expectSuccess(courier.api.delete("/courier"));

    assertFields(await getNewestEntry(), { subjectId: courier.id, subjectName: null });
  });

  it("records sign-ins and sign-outs", async () => {
    const { id, email, password, api } = await createReviewer(testServer);
    await api.post("/admin/session", { email, password });
    await api.delete("/admin/session");

    assert.deepEqual(await listAuditActions(testServer, id), ["signed_in", "signed_out"]);
  });

  it("lists the entries of whole Conakry days, newest first", async () => {
    await insertEntry({ createdAt: "2027-01-04T23:59:59.999Z" });
    const firstId = await insertEntry({ createdAt: "2027-01-05T00:00:00.000Z" });
    const lastId = await insertEntry({ createdAt: "2027-01-06T23:59:59.999Z" });
    await insertEntry({ createdAt: "2027-01-07T00:00:00.000Z" });

    assert.deepEqual(await listEntryIds({ from: "2027-01-05", to: "2027-01-06" }), [
      lastId,
      firstId,
    ]);
  });

  it("filters by reviewerId", async () => {
    const { id: reviewerId } = await createReviewer(testServer);
    await insertEntry();
    const expectedId = await insertEntry({ reviewerId });

    assert.deepEqual(await listEntryIds({ reviewerId }), [expectedId]);
  });

  for (const filter of [{ action: "document_viewed" }, { subjectType: "courier" }]) {
    it(`filters by ${Object.keys(filter)}`, async () => {
      await insertEntry();
      const expectedId = await insertEntry(filter);

      assert.deepEqual(await listEntryIds(filter), [expectedId]);
    });
  }

  it("is append-only", async () => {
    await assert.rejects(
      testServer.database.executeStatement(sql`DELETE FROM audit_entries`),
      /append-only/,
    );
  });
});
