import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { photos } from "../../device/photos.js";

jest.mock("expo-image-picker");
jest.mock("expo-file-system", () => ({ File: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const PHOTO_URI = "file:///cache/photo.jpg";

test("the form part has the URI, name and type that Android requires", () => {
  expect(photos.createFormPart(PHOTO_URI)).toEqual({
    uri: PHOTO_URI,
    name: expect.stringMatching(/\.jpg$/),
    type: "image/jpeg",
  });
});

test("a selfie opens the front camera", async () => {
  await photos.pickPhoto({ source: "camera", isSelfie: true });

  expect(ImagePicker.launchCameraAsync.mock.lastCall).toMatchObject([{ cameraType: "front" }]);
});

test.each([
  [{ canceled: false, assets: [{ uri: PHOTO_URI }] }, PHOTO_URI],
  [{ canceled: true, assets: null }, null],
  [{ code: "ERR_FAILED_TO_PICK_MEDIA", message: "Failed" }, null],
  [null, null],
])("the pending picker result %j gives %s", async (result, expectedUri) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await photos.getPendingPhoto()).toBe(expectedUri);
});

test.each([
  [8160, 6120, { width: 1600 }],
  [6120, 8160, { height: 1600 }],
  [640, 480, { width: 640 }],
])("an image of %i × %i is resized to %j", async (width, height, expectedSize) => {
  const image = { width, height, release() {}, saveAsync: async () => ({ uri: PHOTO_URI }) };
  const context = { resize: jest.fn(), release() {}, renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);

  await photos.encodeJpeg(PHOTO_URI, { maxSidePixels: 1600, quality: 0.7 });

  expect(context.resize.mock.calls).toEqual([[expectedSize]]);
});
