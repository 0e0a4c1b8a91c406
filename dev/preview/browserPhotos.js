function selectImageFile() {
  const input = Object.assign(document.createElement("input"), { type: "file", accept: "image/*" });
  return new Promise((resolve) => {
    input.addEventListener("change", () => resolve(URL.createObjectURL(input.files[0])));
    input.addEventListener("cancel", () => resolve(null));
    input.click();
  });
}

async function readBlob(uri) {
  const response = await fetch(uri);
  return response.blob();
}

async function encodeJpeg(uri, { maxSidePixels, quality }) {
  const bitmap = await createImageBitmap(await readBlob(uri));
  const scale = Math.min(1, maxSidePixels / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  canvas.getContext("2d").drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: "image/jpeg", quality });
  return { uri: URL.createObjectURL(blob), byteCount: blob.size };
}

/** Returns an object URL for `url`, or null. Synchronous, because it is called during a render. */
function downloadImage(url, headers) {
  const request = new XMLHttpRequest();
  request.open("GET", url, false);
  // A synchronous request can only return text; this charset maps each byte to one character.
  request.overrideMimeType("text/plain; charset=x-user-defined");
  for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
  try {
    request.send();
  } catch {
    return null;
  }
  const bytes = Uint8Array.from(request.responseText, (character) => character.charCodeAt(0));
  return URL.createObjectURL(new Blob([bytes]));
}

/** The `photos` adapter on a file input. The camera and the gallery both open the file dialog. */
export function createBrowserPhotos() {
  const objectUrls = {};

  return {
    isCameraAllowed: true,
    async requestCameraAccess() {
      return this.isCameraAllowed;
    },
    pickPhoto: selectImageFile,
    getPendingPhoto: async () => null,
    encodeJpeg,
    createFormPart: readBlob,
    deletePhoto: (uri) => URL.revokeObjectURL(uri),
    // An <img> cannot send the Authorization header.
    createImageSource: (url, headers) => ({
      uri: (objectUrls[url] ??= downloadImage(url, headers)),
    }),
  };
}
