import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { DAY_MS } from "@kolikry/domain";
import sql from "sql-template-tag";
import { deleteExpiredCourierCredentials } from "../src/auth/service.js";
import { expectRefusal, expectSuccess } from "./support/apiClient.js";
import { assertFields } from "./support/assertFields.js";
import {
  createCourier,
  createOnlineCourier,
  getProfile,
  signInCourier,
} from "./support/courierFixtures.js";
import { searchDatabase } from "./support/databaseSearch.js";
import { startDelivery } from "./support/deliveryFixtures.js";
import { TAOUYAH } from "./support/places.js";
import { setUpTestServer } from "./support/setUpTestServer.js";
import { subscribeToEvents } from "./support/socketClient.js";

const testServer = setUpTestServer();

describe("a session", () => {
  it("identifies the courier who signed in", async () => {
    const courier = await signInCourier(testServer);

    assertFields(await getProfile(courier), { id: courier.id, phone: courier.phone });
  });

  it("is stored without its token", async () => {
    const { token } = await signInCourier(testServer);

    assert.deepEqual(await searchDatabase(testServer, [token]), []);
  });

  it("gets responses that no cache may keep", async () => {
    const { api } = await createCourier(testServer);

    const { headers } = await api.get("/deliveries/active");

    assert.equal(headers.get("cache-control"), "no-store");
  });

  it("expires after 90 days without use", async () => {
    const courier = await createCourier(testServer);
    await testServer.advanceClock(90 * DAY_MS);

    await expectRefusal(courier.api.get("/courier"), "unauthorized");
  });

  it("is extended by each use", async () => {
    const courier = await createCourier(testServer);
    await testServer.advanceClock(89 * DAY_MS);
    await getProfile(courier);
    await testServer.advanceClock(89 * DAY_MS);

    await expectSuccess(courier.api.get("/courier"));
  });

  it("is deleted by the clean-up only once it has expired", async () => {
    await createCourier(testServer);
    await testServer.advanceClock(2 * DAY_MS);
    const recentCourier = await createCourier(testServer);
    await testServer.advanceClock(89 * DAY_MS);

    await deleteExpiredCourierCredentials(testServer);

    const sessions = await testServer.database.queryRows(
      sql`SELECT courier_id FROM courier_sessions`,
    );
    assert.deepEqual(sessions, [{ courierId: recentCourier.id }]);
  });
});

describe("signing in on a second phone", () => {
  it("ends the session of the first phone", async () => {
    const courier = await createCourier(testServer);

    await signInCourier(testServer, courier.phone);

    await expectRefusal(courier.api.get("/courier"), "unauthorized");
  });

  it("refuses the positions of the first phone", async () => {
    const courier = await createOnlineCourier(testServer);

    await signInCourier(testServer, courier.phone);

    await expectRefusal(courier.api.post("/position", TAOUYAH), "unauthorized");
  });

  it("closes the socket of the first phone with 4401", async () => {
    const courier = await createCourier(testServer);
    const socket = await subscribeToEvents(testServer.url, courier.token);

    await signInCourier(testServer, courier.phone);

    assert.equal(await socket.waitForCloseCode(), 4401);
  });

  it("keeps the active delivery", async () => {
    const { courier, delivery } = await startDelivery(testServer);

    const { api } = await signInCourier(testServer, courier.phone);

    assert.deepEqual(await expectSuccess(api.get("/deliveries/active")), { delivery });
  });
});

describe("DELETE /auth/session", () => {
  it("ends the session", async () => {
    const courier = await createCourier(testServer);

    const { status } = await courier.api.delete("/auth/session");

    assert.equal(status, 204);
    await expectRefusal(courier.api.get("/courier"), "unauthorized");
  });

  it("closes the socket with 4401", async () => {
    const courier = await createCourier(testServer);
    const socket = await subscribeToEvents(testServer.url, courier.token);

    await expectSuccess(courier.api.delete("/auth/session"));

    assert.equal(await socket.waitForCloseCode(), 4401);
  });

  it("sets the courier offline", async () => {
    const courier = await createOnlineCourier(testServer);

    await expectSuccess(courier.api.delete("/auth/session"));

    const profile = await getProfile(await signInCourier(testServer, courier.phone));
    assertFields(profile, { isOnline: false, lastLat: null });
  });

  it("is refused during an active delivery", async () => {
    const { courier } = await startDelivery(testServer);

    await expectRefusal(courier.api.delete("/auth/session"), "delivery_active");

    assertFields(await getProfile(courier), { isOnline: true });
  });
});
