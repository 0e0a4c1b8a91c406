import assert from "node:assert/strict";
import { beforeEach, describe, it } from "node:test";
import { expectRefusal, expectSuccess } from "./support/apiClient.js";
import { assertFields } from "./support/assertFields.js";
import { listAuditActions, listIds } from "./support/backofficeLists.js";
import {
  createCourier,
  createImage,
  getProfile,
  getWallet,
  goOnline,
  signInCourier,
} from "./support/courierFixtures.js";
import { getOffer, postDelivery, postSteps, startDelivery } from "./support/deliveryFixtures.js";
import { reinstateCourier, suspendCourier } from "./support/operationsFixtures.js";
import { createAdministrator, createReviewer } from "./support/reviewerFixtures.js";
import { setUpTestServer } from "./support/setUpTestServer.js";

const testServer = setUpTestServer();
let reviewer;
let courier;

beforeEach(async () => {
  reviewer = await createReviewer(testServer);
  courier = await createCourier(testServer, {
    fullName: "Aïssatou N’Diaye",
    phone: "+224622123456",
  });
});

describe("the list of couriers", () => {
  beforeEach(() => createCourier(testServer, { phone: "+224664998877", status: "pending" }));

  async function assertSearchResults(searches, expectedIds) {
    for (const search of searches) {
      const ids = await listIds(reviewer, "/admin/couriers", { search });
      assert.deepEqual(ids, expectedIds, `search ${search}`);
    }
  }

  it("finds a name in any case and word order, with or without accents", () =>
    assertSearchResults(["AISSATOU", "aïss", " ndiaye  aissatou ", "N'Diaye"], [courier.id]));

  it("finds a phone number as people type or paste it", () =>
    assertSearchResults(
      ["622 12 34 56", "+224 622-12-34-56", "00224622123456", "(+224) 622.12", "\u202a34 56\u202c"],
      [courier.id],
    ));

  it("treats SQL wildcards as text", () => assertSearchResults(["%", "_", "\\"], []));

  it("filters by status", async () => {
    const ids = await listIds(reviewer, "/admin/couriers", { status: "approved" });

    assert.deepEqual(ids, [courier.id]);
  });

  it("filters by presence", async () => {
    await goOnline(testServer, courier);

    assert.deepEqual(await listIds(reviewer, "/admin/couriers", { isOnline: true }), [courier.id]);
  });
});

describe("a suspension", () => {
  it("sets the courier offline and shows them the reason", async () => {
    await goOnline(testServer, courier);

    await suspendCourier(testServer, courier.id, { reason: "Colis perdu." });

    assertFields(await getProfile(courier), {
      status: "suspended",
      suspensionReason: "Colis perdu.",
      isOnline: false,
    });
  });

  it("ends the pending offer", async () => {
    await goOnline(testServer, courier);
    await postDelivery(testServer);

    await suspendCourier(testServer, courier.id);

    assert.equal(await getOffer(courier), null);
  });

  it("lets the courier finish the active delivery", async () => {
    const assignment = await startDelivery(testServer, ["at_pickup", "picked_up"]);
    await suspendCourier(testServer, assignment.courier.id);

    await postSteps(assignment.courier, assignment.delivery.id, ["delivered"]);

    assertFields(await getWallet(assignment.courier), { completedCount: 1 });
  });

  it("is refused for a courier who is not approved", async () => {
    const { id } = await createCourier(testServer, { status: "pending" });

    const response = reviewer.api.post(`/admin/couriers/${id}/suspend`, { reason: "Fraude." });

    await expectRefusal(response, "invalid_status");
  });
});

describe("a reinstatement", () => {
  it("approves the courier again and erases the reason", async () => {
    await suspendCourier(testServer, courier.id);

    await reinstateCourier(testServer, courier.id);

    const expected = { status: "approved", suspensionReason: null, offlineReason: null };
    assertFields(await getProfile(courier), expected);
  });

  it("is audited, like the suspension", async () => {
    await suspendCourier(testServer, courier.id);
    await reinstateCourier(testServer, courier.id);

    const actions = await listAuditActions(testServer, courier.id);

    assert.deepEqual(actions, ["courier_reinstated", "courier_suspended"]);
  });

  it("does not approve a pending application", async () => {
    const { id } = await createCourier(testServer, { status: "pending" });

    await expectRefusal(reviewer.api.post(`/admin/couriers/${id}/reinstate`), "invalid_status");
  });
});

describe("updating a licence or a vehicle", () => {
  function putCourier({ id }, values) {
    return reviewer.api.put(`/admin/couriers/${id}`, values);
  }

  it("normalizes the values and keeps the courier approved", async () => {
    await expectSuccess(
      putCourier(courier, { licenceNumber: " b 77 ", licenceExpiry: "2032-05-01" }),
    );

    const expected = { licenceNumber: "B 77", licenceExpiry: "2032-05-01", status: "approved" };
    assertFields(await getProfile(courier), expected);
  });

  it("removes the plate of a courier who changes to a bicycle", async () => {
    const profile = await expectSuccess(putCourier(courier, { vehicleType: "bicycle" }));

    assertFields(profile, { vehicleType: "bicycle", plate: null });
  });

  it("names each invalid field", async () => {
    const response = putCourier(courier, { plate: " ", licenceExpiry: "2027-01-07" });

    const { fields } = await expectRefusal(response, "validation_failed");
    assert.deepEqual(fields, { plate: "required", licenceExpiry: "licence_expired" });
  });

  it("cannot redirect the courier's payouts", async () => {
    const profile = await expectSuccess(putCourier(courier, { momoNumber: "611000001" }));

    assertFields(profile, { momoNumber: courier.phone });
  });

  it("stores a new photo as accepted", async () => {
    const form = new FormData();
    form.append("kind", "vehicle_doc");
    form.append("file", new Blob([await createImage().jpeg().toBuffer()]), "licence.jpg");

    const { id } = await expectSuccess(
      reviewer.api.post(`/admin/couriers/${courier.id}/documents`, form),
    );

    const { documents } = await getProfile(courier);
    assertFields(documents[1], { id, kind: "vehicle_doc", state: "accepted" });
  });
});

describe("changing a sign-in number", () => {
  async function putPhone(phone) {
    const { api } = await createAdministrator(testServer);
    return api.put(`/admin/couriers/${courier.id}/phone`, { phone });
  }

  it("opens the same account from the new number", async () => {
    await expectSuccess(putPhone("611 00 00 01"));

    assertFields(await signInCourier(testServer, "+224611000001"), { id: courier.id });
  });

  it("signs out the lost phone", async () => {
    await expectSuccess(putPhone("611000001"));

    await expectRefusal(courier.api.get("/wallet"), "unauthorized");
  });

  it("sets the courier offline", async () => {
    await goOnline(testServer, courier);

    assertFields(await expectSuccess(putPhone("611000001")), { isOnline: false });
  });

  it("is refused for another courier's number", async () => {
    const { phone } = await createCourier(testServer);

    await expectRefusal(putPhone(phone), "phone_taken");
  });

  it("is refused to a reviewer", async () => {
    const response = reviewer.api.put(`/admin/couriers/${courier.id}/phone`, {
      phone: "611000001",
    });

    await expectRefusal(response, "forbidden");
  });
});
