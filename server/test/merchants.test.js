import assert from "node:assert/strict";
import { describe, it } from "node:test";
import Ajv from "ajv";
import { createBearerClient, expectRefusal, expectSuccess } from "./support/apiClient.js";
import { listAuditActions } from "./support/backofficeLists.js";
import { searchDatabase } from "./support/databaseSearch.js";
import {
  buildDeliveryRequest,
  createMerchant,
  postDelivery,
  startDelivery,
} from "./support/deliveryFixtures.js";
import { createAdministrator } from "./support/reviewerFixtures.js";
import { setUpTestServer } from "./support/setUpTestServer.js";

const testServer = setUpTestServer();

async function createIntegration() {
  const { api } = await createAdministrator(testServer);
  const merchant = await expectSuccess(api.post("/admin/merchants", { name: "Boutiques" }));
  const keysPath = `/admin/merchants/${merchant.id}/api-keys`;
  return { api, merchant, keysPath, key: await expectSuccess(api.post(keysPath)) };
}

function postDeliveryWithKey({ apiKey }) {
  return createBearerClient(testServer.url, apiKey).post(
    "/merchant/deliveries",
    buildDeliveryRequest(),
  );
}

describe("an API key", () => {
  it("authorizes the merchant API", async () => {
    const { key } = await createIntegration();

    await expectSuccess(postDeliveryWithKey(key));
  });

  it("is stored hashed", async () => {
    const { key } = await createIntegration();

    assert.deepEqual(await searchDatabase(testServer, [key.apiKey.slice(-20)]), []);
  });

  it("is listed with its last use and without its value", async () => {
    const { api, keysPath, key } = await createIntegration();
    await postDeliveryWithKey(key);

    const { items } = await expectSuccess(api.get(keysPath));

    const now = testServer.clock.now().toISOString();
    assert.deepEqual(items, [{ id: key.id, createdAt: now, lastUsedAt: now, revokedAt: null }]);
  });

  it("is refused once revoked", async () => {
    const { api, keysPath, key } = await createIntegration();

    await expectSuccess(api.delete(`${keysPath}/${key.id}`));

    await expectRefusal(postDeliveryWithKey(key), "unauthorized");
  });

  it("stays valid when the merchant's other key is revoked", async () => {
    const { api, keysPath, key } = await createIntegration();
    const otherKey = await expectSuccess(api.post(keysPath));

    await expectSuccess(api.delete(`${keysPath}/${otherKey.id}`));

    await expectSuccess(postDeliveryWithKey(key));
  });

  it("cannot be revoked through another merchant", async () => {
    const { api, key } = await createIntegration();
    const { id } = await createMerchant(testServer);

    await expectRefusal(api.delete(`/admin/merchants/${id}/api-keys/${key.id}`), "not_found");
  });

  it("is audited from creation to revocation", async () => {
    const { api, merchant, keysPath, key } = await createIntegration();
    await api.delete(`${keysPath}/${key.id}`);

    assert.deepEqual(await listAuditActions(testServer, merchant.id), [
      "api_key_created",
      "api_key_revoked",
      "merchant_created",
    ]);
  });
});

describe("the OpenAPI document", () => {
  function getDocument() {
    return expectSuccess(testServer.api.get("/merchant/openapi.json"));
  }

  async function assertMatchesDeliverySchema(delivery) {
    const { components } = await getDocument();
    const ajv = new Ajv({ validateFormats: false });
    assert.ok(ajv.validate(components.schemas.Delivery, delivery), ajv.errorsText());
  }

  it("lists the merchant routes and no other", async () => {
    const { paths } = await getDocument();

    assert.deepEqual(Object.keys(paths), [
      "/merchant/deliveries",
      "/merchant/deliveries/{id}",
      "/merchant/deliveries/{id}/cancel",
    ]);
  });

  it("names the code of a refusal", async () => {
    const { paths } = await getDocument();

    assert.match(paths["/merchant/deliveries"].post.responses[422].description, /unroutable/);
  });

  it("describes a new delivery", async () => {
    await assertMatchesDeliverySchema(await postDelivery(testServer, { customerName: null }));
  });

  it("describes an active delivery", async () => {
    const { merchant, delivery } = await startDelivery(testServer, ["at_pickup"]);

    const { body } = await merchant.api.get(`/merchant/deliveries/${delivery.id}`);

    await assertMatchesDeliverySchema(body);
  });
});
