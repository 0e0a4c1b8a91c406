import assert from "node:assert/strict";
import { describe, it } from "node:test";
import sharp from "sharp";
import {
  countOutcomes,
  expectRefusal,
  expectSuccess,
  sendInParallel,
} from "./support/apiClient.js";
import { assertFields } from "./support/assertFields.js";
import {
  createCourier,
  createImage,
  getProfile,
  uploadDocument,
} from "./support/courierFixtures.js";
import { startRequest } from "./support/rawRequest.js";
import { setUpTestServer } from "./support/setUpTestServer.js";

const MEBIBYTE = 1024 * 1024;
const JPEG = await createImage({ width: 640, height: 480 }).jpeg().toBuffer();
const FRAME_HEADER_OFFSET = JPEG.indexOf(Buffer.from([0xff, 0xc0]));
const testServer = setUpTestServer();

function createDraftCourier() {
  return createCourier(testServer, { status: "draft" });
}

async function uploadSelfie(file) {
  return uploadDocument(await createDraftCourier(), "selfie", file);
}

/** Uploads `file` and returns the response of its `fileUrl`. */
async function uploadAndDownload(file) {
  const courier = await createDraftCourier();
  const { fileUrl } = await expectSuccess(uploadDocument(courier, "selfie", file));
  return courier.api.get(fileUrl);
}

async function getStoredMetadata(file) {
  return sharp(await expectSuccess(uploadAndDownload(file))).metadata();
}

async function startUpload(headers) {
  const { token } = await createDraftCourier();
  return startRequest(`${testServer.url}/documents`, "POST", {
    authorization: `Bearer ${token}`,
    "content-type": "multipart/form-data; boundary=boundary",
    ...headers,
  });
}

describe("POST /documents", () => {
  it("adds the document to the courier", async () => {
    const courier = await createDraftCourier();

    const document = await expectSuccess(uploadDocument(courier, "id_card"));

    assertFields(document, { courierId: courier.id, kind: "id_card", state: "uploaded" });
    assertFields(await getProfile(courier), { documents: [document] });
  });

  it("deletes the previous image of the same kind", async () => {
    const courier = await createDraftCourier();
    const { fileUrl } = await expectSuccess(uploadDocument(courier, "selfie"));

    await expectSuccess(uploadDocument(courier, "selfie"));

    await expectRefusal(courier.api.get(fileUrl), "not_found");
  });

  it("keeps one document when retries of one kind overlap", async () => {
    const courier = await createDraftCourier();

    const responses = await sendInParallel(4, () => uploadDocument(courier, "selfie"));

    assert.deepEqual(countOutcomes(responses), { success: 4 });
    assert.equal((await getProfile(courier)).documents.length, 1);
  });

  it("is refused after submission", async () => {
    const courier = await createCourier(testServer, { status: "pending" });

    await expectRefusal(uploadDocument(courier, "selfie"), "application_locked");
  });

  it("refuses an unknown kind", async () => {
    const { body } = await uploadDocument(await createDraftCourier(), "passport");

    assert.deepEqual(body.fields, { kind: "invalid" });
  });

  it("refuses a file that was sent as text", async () => {
    const { api } = await createDraftCourier();
    const form = new FormData();
    form.append("kind", "selfie");
    form.append("file", "file:///cache/selfie.jpg");

    const { body } = await api.post("/documents", form);

    assert.deepEqual(body.fields, { file: "required" });
  });
});

describe("the size limit", () => {
  it("accepts a file of 2 MiB", async () => {
    await expectSuccess(uploadSelfie(Buffer.concat([JPEG], 2 * MEBIBYTE)));
  });

  it("refuses a file one byte over 2 MiB", async () => {
    await expectRefusal(uploadSelfie(Buffer.concat([JPEG], 2 * MEBIBYTE + 1)), "payload_too_large");
  });

  it("refuses an oversized Content-Length before the body is sent", async (context) => {
    const { request, response } = await startUpload({ "content-length": 8 * MEBIBYTE });
    context.after(() => request.destroy());

    request.flushHeaders();

    await expectRefusal(response, "payload_too_large");
  });
});

describe("the stored image", () => {
  it("is served as a JPEG that no cache may keep", async () => {
    const { headers } = await uploadAndDownload(JPEG);

    assert.equal(headers.get("content-type"), "image/jpeg");
    assert.equal(headers.get("cache-control"), "no-store");
  });

  it("has no EXIF metadata", async () => {
    const exif = { IFD3: { GPSLatitudeRef: "N", GPSLatitude: "9/1 34/1 43/1" } };
    const file = await sharp(JPEG).withExif(exif).toBuffer();

    assertFields(await getStoredMetadata(file), { format: "jpeg", exif: undefined });
  });

  it("omits bytes that follow the image", async () => {
    const file = Buffer.concat([JPEG, Buffer.from("trailing data")]);

    const storedFile = await expectSuccess(uploadAndDownload(file));

    assert.equal(storedFile.includes("trailing data"), false);
  });

  it("is rotated upright", async () => {
    const file = await sharp(JPEG).withMetadata({ orientation: 6 }).toBuffer();

    assertFields(await getStoredMetadata(file), { width: 480, height: 640 });
  });

  it("is reduced to 1600 pixels on its longer side", async () => {
    const file = await createImage({ width: 3200, height: 800 }).jpeg().toBuffer();

    assertFields(await getStoredMetadata(file), { width: 1600, height: 400 });
  });

  it("is decoded despite stray bytes between segments, which some cameras write", async () => {
    const file = Buffer.concat([
      JPEG.subarray(0, FRAME_HEADER_OFFSET),
      Buffer.from([1, 2]),
      JPEG.subarray(FRAME_HEADER_OFFSET),
    ]);

    assertFields(await getStoredMetadata(file), { width: 640, height: 480 });
  });
});

describe("an invalid image", () => {
  it("is refused when it is empty", async () => {
    await expectRefusal(uploadSelfie(Buffer.alloc(0)), "invalid_image");
  });

  it("is refused when it is a PNG labelled image/jpeg", async () => {
    await expectRefusal(uploadSelfie(await createImage().png().toBuffer()), "invalid_image");
  });

  it("is refused when it is truncated", async () => {
    await expectRefusal(uploadSelfie(JPEG.subarray(0, JPEG.length / 2)), "invalid_image");
  });

  it("is refused when it has over 50 megapixels", async () => {
    const image = createImage({ width: 10_000, height: 5001 }).toColourspace("b-w");

    await expectRefusal(uploadSelfie(await image.jpeg().toBuffer()), "invalid_image");
  });
});
