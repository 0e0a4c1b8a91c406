import { File } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

// At quality 1, Android copies the image into the app's cache without decoding it.
const PICKER_OPTIONS = { mediaTypes: ["images"], quality: 1 };

function getPickedUri(result) {
  return result?.assets?.[0].uri ?? null;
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
    // expo-image downsamples while decoding. ImageManipulator alone would decode at full size,
    // which takes 200 MB for 50 megapixels.
    const maxSize = { maxWidth: maxSidePixels, maxHeight: maxSidePixels };
    const source = await Image.loadAsync(sourceUri, maxSize);
    const context = ImageManipulator.manipulate(source);
    const image = await context.renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    [image, context, source].forEach((sharedObject) => sharedObject.release());
    // `loadAsync` caches a copy of the identity document.
    await Image.clearDiskCache();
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
