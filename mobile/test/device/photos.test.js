import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { photos } from "../../device/photos.js";

jest.mock("expo-image", () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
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

function encodePhoto() {
  const image = { release() {}, saveAsync: async () => ({ uri: PHOTO_URI }) };
  Image.loadAsync.mockResolvedValue(image);
  ImageManipulator.manipulate.mockReturnValue({ release() {}, renderAsync: async () => image });
  return photos.encodeJpeg(PHOTO_URI, { maxSidePixels: 1600, quality: 0.7 });
}

test("a photo is decoded at its final size, not at full size", async () => {
  await encodePhoto();

  expect(Image.loadAsync).toHaveBeenCalledWith(PHOTO_URI, { maxWidth: 1600, maxHeight: 1600 });
  expect(ImageManipulator.manipulate).not.toHaveBeenCalledWith(PHOTO_URI);
});

test("no copy of a photo stays in the image cache", async () => {
  await encodePhoto();

  expect(Image.clearDiskCache).toHaveBeenCalled();
});
