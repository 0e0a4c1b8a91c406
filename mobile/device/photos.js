import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

// At quality 1, Android copies the image into the app's cache without decoding it.
const PICKER_OPTIONS = { mediaTypes: ["images"], quality: 1 };

function getPickedUri(result) {
  return result?.assets?.[0].uri ?? null;
}

/** Decodes `source`, which applies its EXIF orientation, and resizes it if `size` is given. */
async function renderImage(source, size) {
  const context = ImageManipulator.manipulate(source);
  try {
    if (size) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

function fitSize({ width, height }, maxSidePixels) {
  const sidePixels = Math.min(Math.max(width, height), maxSidePixels);
  return width >= height ? { width: sidePixels } : { height: sidePixels };
}

export const photos = {
  requestCameraAccess: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,

  /** Resolves to the URI of a copy in the app's cache, or to null if the user cancels. */
  async pickPhoto({ source, isSelfie }) {
    if (source === "gallery") {
      return getPickedUri(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
    }
    const cameraType = isSelfie ? ImagePicker.CameraType.front : ImagePicker.CameraType.back;
    return getPickedUri(await ImagePicker.launchCameraAsync({ ...PICKER_OPTIONS, cameraType }));
  },

  /** Resolves to the photo that was picked while Android had killed the app, or to null. */
  getPendingPhoto: async () => getPickedUri(await ImagePicker.getPendingResultAsync()),

  async encodeJpeg(sourceUri, { maxSidePixels, quality }) {
    // The picker's width and height can be missing or swapped, so the decoded image is measured.
    const original = await renderImage(sourceUri);
    const resized = await renderImage(original, fitSize(original, maxSidePixels));
    original.release();
    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    resized.release();
    return { uri, byteCount: new File(uri).size };
  },

  // Android fails the upload with "Network Error" if any of the three properties is missing.
  createFormPart: (uri) => ({ uri, name: "document.jpg", type: "image/jpeg" }),

  deletePhoto(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  // Android's `Image` sends `headers` only when its source is an array.
  createImageSource: (uri, headers) => [{ uri, headers }],
};
