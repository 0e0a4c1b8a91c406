import { MAX_BACKOFF_MS } from "../../services/retry.js";
import { UPLOAD_STALL_TIMEOUT_MS } from "../../services/transfer.js";
import { buildDraftCourier } from "../support/fixtures.js";
import { flushPromises, signIn, startServices } from "../support/startServices.js";

jest.useFakeTimers();

const getUploadedKinds = (services) => services.courier.getData().documents.map(({ kind }) => kind);

async function startApplication() {
  const context = await startServices({ courier: buildDraftCourier() });
  async function pickPhoto(kind) {
    await context.services.uploads.pickPhoto(kind, "camera");
    await flushPromises();
  }
  return { ...context, pickPhoto };
}

test("a photo is uploaded as multipart form data, with its kind before its file", async () => {
  const { server, pickPhoto } = await startApplication();

  await pickPhoto("id_card");

  const [{ headers, body }] = server.getRequests("POST /documents");
  expect(headers["Content-Type"]).toBe("multipart/form-data");
  expect([...body.keys()]).toEqual(["kind", "file"]);
});

test("only the selfie asks for the front camera", async () => {
  const { device, pickPhoto } = await startApplication();

  await pickPhoto("id_card");
  await pickPhoto("selfie");

  expect(device.photos.requests.map(({ isSelfie }) => isSelfie)).toEqual([false, true]);
});

test("cancelling the picker uploads nothing", async () => {
  const { server, device, pickPhoto } = await startApplication();
  device.photos.nextUri = null;

  await pickPhoto("id_card");

  expect(server.getRequests("POST /documents")).toEqual([]);
});

test("a denied camera permission is reported", async () => {
  const { device, pickPhoto } = await startApplication();
  device.photos.isCameraAllowed = false;

  await expect(pickPhoto("id_card")).rejects.toMatchObject({ code: "camera_denied" });
});

test("a slow upload continues for as long as it makes progress", async () => {
  const { server, services, pickPhoto } = await startApplication();
  server.holdResponses("POST /documents");
  await pickPhoto("id_card");

  for (const progress of [0.25, 0.5, 0.75]) {
    await jest.advanceTimersByTimeAsync(UPLOAD_STALL_TIMEOUT_MS - 1);
    server.getRequests("POST /documents")[0].reportProgress(progress);
  }

  expect(services.uploads.transferStore.getState().id_card).toEqual({
    progress: 0.75,
    error: null,
  });
});

test("an upload without progress times out", async () => {
  const { server, services, pickPhoto } = await startApplication();
  server.holdResponses("POST /documents");
  await pickPhoto("id_card");

  await jest.advanceTimersByTimeAsync(UPLOAD_STALL_TIMEOUT_MS);

  expect(services.uploads.transferStore.getState().id_card.error.code).toBe("timeout");
});

test("a retry uploads only its own slot", async () => {
  const { server, services, pickPhoto } = await startApplication();
  server.failRequests("POST /documents");
  await pickPhoto("id_card");
  await pickPhoto("selfie");
  server.restoreRoute("POST /documents");

  await services.uploads.retryUpload("selfie");

  expect(getUploadedKinds(services)).toEqual(["selfie"]);
});

test("an interrupted upload is repeated when the connection returns", async () => {
  const { server, services, pickPhoto } = await startApplication();
  server.setReachable(false);
  await pickPhoto("id_card");

  server.setReachable(true);
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

  expect(getUploadedKinds(services)).toEqual(["id_card"]);
});

test("an unfinished upload is repeated after a restart", async () => {
  const { server, pickPhoto, relaunchServices } = await startApplication();
  server.failRequests("POST /documents");
  await pickPhoto("vehicle_doc");
  server.restoreRoute("POST /documents");

  expect(getUploadedKinds(await relaunchServices())).toEqual(["vehicle_doc"]);
});

test("a photo taken while the app was killed is recovered into its slot", async () => {
  const { device, services, relaunchServices } = await startApplication();
  device.photos.pickPhoto = () => new Promise(() => {});
  services.uploads.pickPhoto("selfie", "camera");
  await flushPromises();
  device.photos.pendingUri = "file:///cache/pending.jpg";

  expect(getUploadedKinds(await relaunchServices())).toEqual(["selfie"]);
});

test("a photo is recovered when Android destroys the activity but not the process", async () => {
  const { device, services } = await startApplication();
  device.photos.pickPhoto = () => new Promise(() => {});
  services.uploads.pickPhoto("selfie", "camera");
  await flushPromises();
  device.photos.pendingUri = "file:///cache/pending.jpg";

  device.appState.setActive(true);
  await flushPromises();

  expect(getUploadedKinds(services)).toEqual(["selfie"]);
});

test("a photo is recovered after a double tap, whose second request Android cancels", async () => {
  const { device, pickPhoto, relaunchServices } = await startApplication();
  device.photos.pickPhoto = jest.fn(async () => null).mockReturnValueOnce(new Promise(() => {}));
  pickPhoto("selfie");
  await pickPhoto("selfie");
  device.photos.pendingUri = "file:///cache/pending.jpg";

  expect(getUploadedKinds(await relaunchServices())).toEqual(["selfie"]);
});

test("submitting the application deletes the photos from the phone", async () => {
  const { device, services, pickPhoto } = await startApplication();
  await pickPhoto("id_card");
  device.photos.deletedUris = [];

  await services.application.submitApplication({});

  expect(device.photos.deletedUris).toEqual([device.photos.nextUri]);
});

test("signing out deletes the photos from the phone", async () => {
  const { device, services, pickPhoto } = await startApplication();
  await pickPhoto("id_card");
  device.photos.deletedUris = [];

  await services.account.signOut();

  expect(device.photos.deletedUris).toEqual([device.photos.nextUri]);
});

test("a photo taken after the session has ended is not uploaded for the next courier", async () => {
  const { server, device, services, pickPhoto } = await startApplication();
  device.photos.pickPhoto = async () => {
    server.endSession();
    return device.photos.nextUri;
  };
  await pickPhoto("id_card");

  server.state.courier = buildDraftCourier({ id: "other" });
  await signIn({ services, server });

  expect(server.getRequests("POST /documents")).toEqual([]);
});
