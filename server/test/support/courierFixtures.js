// Each fixture takes the result of `startTestServer` as its first argument.
import { randomInt } from "node:crypto";
import { addDays, DOCUMENT_KINDS, toConakryDate, VERIFIED_STATUSES } from "@kolikry/domain";
import sharp from "sharp";
import { startSession } from "../../src/auth/sessions.js";
import { lockOrInsertCourier, updateCourier } from "../../src/couriers/queries.js";
import { replaceDocument } from "../../src/documents/queries.js";
import { insertWalletIfMissing } from "../../src/wallet/queries.js";
import { createBearerClient, expectSuccess } from "./apiClient.js";
import { TAOUYAH } from "./places.js";

export function createImage({ width = 64, height = 48 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: "#c8d4c0" } });
}

const SAMPLE_JPEG = await createImage().jpeg().toBuffer();

export function generatePhoneNumber() {
  return `+22462${String(randomInt(10 ** 7)).padStart(7, "0")}`;
}

export function buildApplication({ clock }, values) {
  return {
    fullName: "Mamadou Camara",
    vehicleType: "motorbike",
    plate: "RC 4821 AB",
    licenceNumber: "A 0458213",
    licenceExpiry: addDays(toConakryDate(clock.now()), 800),
    momoOperator: "orange",
    momoNumber: "+224622123456",
    ...values,
  };
}

export function getSignInCode({ smsGateway }, phone) {
  return smsGateway.messages.find((message) => message.to === phone)?.text.match(/\d{6}/)?.[0];
}

export function listSms({ smsGateway }) {
  return smsGateway.messages;
}

/** Signs `phone` in through the API. Returns `{id, phone, token, api}`. */
export async function signInCourier(testServer, phone = generatePhoneNumber()) {
  await expectSuccess(testServer.api.post("/auth/code", { phone }));
  const code = getSignInCode(testServer, phone);
  const { token, courier } = await expectSuccess(
    testServer.api.post("/auth/verify", { phone, code }),
  );
  return { id: courier.id, phone, token, api: createBearerClient(testServer.url, token) };
}

export function getProfile(courier) {
  return expectSuccess(courier.api.get("/courier"));
}

export function getWallet(courier) {
  return expectSuccess(courier.api.get("/wallet"));
}

export function uploadDocument(courier, kind, file = SAMPLE_JPEG) {
  const form = new FormData();
  form.append("kind", kind);
  form.append("file", new Blob([file], { type: "image/jpeg" }), `${kind}.jpg`);
  return courier.api.post("/documents", form);
}

async function insertApplication(transaction, courierId, application, now) {
  const isApproved = VERIFIED_STATUSES.includes(application.status);
  await updateCourier(transaction, courierId, {
    submittedAt: now,
    reviewedAt: application.status === "pending" ? null : now,
    approvedMomoOperator: isApproved ? application.momoOperator : null,
    approvedMomoNumber: isApproved ? application.momoNumber : null,
    ...application,
  });
  const state = application.status === "pending" ? "uploaded" : "accepted";
  for (const kind of DOCUMENT_KINDS) {
    await replaceDocument(transaction, {
      courierId,
      kind,
      state,
      jpeg: SAMPLE_JPEG,
      uploadedAt: now,
    });
  }
}

/**
 * Inserts a signed-in courier, approved by default; `values` are camelCase columns of `couriers`.
 * Any status but "draft" comes with a complete application. Returns `{id, phone, token, api}`.
 */
export function createCourier(testServer, values = {}) {
  const { database, clock, url } = testServer;
  const { phone = generatePhoneNumber(), locale = "fr", status = "approved" } = values;
  const now = clock.now();
  return database.runTransaction(async (transaction) => {
    const { id } = await lockOrInsertCourier(transaction, { phone, locale, now });
    await insertWalletIfMissing(transaction, id);
    if (status !== "draft") {
      const application = buildApplication(testServer, { status, momoNumber: phone, ...values });
      await insertApplication(transaction, id, application, now);
    }
    const token = await startSession(transaction, id, now);
    return { id, phone, token, api: createBearerClient(url, token) };
  });
}

/** Sets `courier` online at `point` and waits for the resulting dispatch. */
export async function goOnline({ url, dispatcher }, courier, point = TAOUYAH) {
  const api = createBearerClient(url, courier.token);
  await expectSuccess(api.post("/courier/online", { isOnline: true, ...point }));
  await dispatcher.waitUntilIdle();
}

export async function createOnlineCourier(testServer, point = TAOUYAH, values = {}) {
  const courier = await createCourier(testServer, values);
  await goOnline(testServer, courier, point);
  return courier;
}
