// Builds a valid request for any route, for the tests that walk the route table.
import { createCourier, createOnlineCourier, uploadDocument } from "./courierFixtures.js";
import {
  buildDeliveryRequest,
  createEndedDelivery,
  createMerchant,
  getOffer,
  postDelivery,
  startDelivery,
} from "./deliveryFixtures.js";
import { claimWithdrawal, createWithdrawal } from "./operationsFixtures.js";
import { TAOUYAH } from "./places.js";
import { createAdministrator, createReviewer } from "./reviewerFixtures.js";
import { getClientKind, getCredentialHeaders } from "./routeTable.js";

const SAMPLE_VALUES = {
  ...buildDeliveryRequest(),
  ...TAOUYAH,
  phone: "+224622123456",
  number: "+224622123456",
  email: "hawa.sow@kolikry.example",
  url: "http://localhost/webhooks",
  submittedAt: "2027-01-08T12:00:00.000Z",
  amountGnf: 5000,
  isOnline: true,
};

// Each factory returns the `id` of a resource, and the `courier` and `merchant` that may access it.
async function createApplicationResource(testServer) {
  const { id } = await createCourier(testServer, { status: "pending" });
  return { id };
}

async function createDocumentResource(testServer) {
  const courier = await createCourier(testServer, { status: "draft" });
  const { body } = await uploadDocument(courier, "selfie");
  return { id: body.id, courier };
}

async function createOfferResource(testServer) {
  const courier = await createOnlineCourier(testServer);
  await postDelivery(testServer);
  return { id: (await getOffer(courier)).id, courier };
}

async function createActiveDeliveryResource(testServer) {
  const { delivery, courier, merchant } = await startDelivery(testServer);
  return { id: delivery.id, courier, merchant };
}

async function createOpenDeliveryResource(testServer) {
  const merchant = await createMerchant(testServer);
  const { id } = await postDelivery(testServer, { merchant });
  return { id, merchant };
}

async function createWithdrawalResource(testServer, reviewer) {
  const courier = await createCourier(testServer);
  const { id } = await createWithdrawal(testServer, { courier });
  await claimWithdrawal(testServer, id, { reviewer });
  return { id, courier };
}

async function createCourierResource(testServer) {
  const courier = await createCourier(testServer);
  await createEndedDelivery(testServer, courier.id);
  return { id: courier.id, courier };
}

function getResourceFactory(url) {
  if (url.endsWith("/review")) return createApplicationResource;
  if (/^(\/admin)?\/documents|^\/courier$/.test(url)) return createDocumentResource;
  if (url.includes("/offers")) return createOfferResource;
  if (url.startsWith("/merchant/")) return createOpenDeliveryResource;
  if (url.includes("/deliveries")) return createActiveDeliveryResource;
  if (/^\/admin\/withdrawal|^\/withdrawals\//.test(url)) return createWithdrawalResource;
  if (url.includes("/reviewers")) return (testServer) => createReviewer(testServer);
  if (url.includes("/merchants")) return (testServer) => createMerchant(testServer);
  return createCourierResource;
}

function buildValue(schema, name, id) {
  if (schema.type === "array") return [buildValue(schema.items, name, id)];
  if (schema.format === "uuid") return id;
  return schema.enum?.[0] ?? SAMPLE_VALUES[name] ?? "sample text value";
}

/** Returns the JSON text of a valid body for `route`, or undefined if it takes no JSON. */
export function buildValidBody({ schema }, id) {
  if (!schema.body) return undefined;
  const { required, properties } = schema.body;
  const entries = Object.keys(properties)
    .filter((name) => required.includes(name) || name in SAMPLE_VALUES)
    .map((name) => [name, buildValue(properties[name], name, id)]);
  return JSON.stringify(Object.fromEntries(entries));
}

/** Creates the resource of `route`. Returns its `id`, its owner's `headers` and a valid JSON `body`. */
export async function createValidRequest(testServer, route) {
  const reviewer = await createAdministrator(testServer);
  const { id, courier, merchant } = await getResourceFactory(route.url)(testServer, reviewer);
  const owner = { courier, merchant, reviewer }[getClientKind(route)];
  return { id, headers: owner && getCredentialHeaders(owner), body: buildValidBody(route, id) };
}
