import { MAX_DOCUMENT_BYTES, MAX_DOCUMENT_SIDE_PIXELS } from "@kolikry/domain";
import { AppError } from "./errors.js";

const TARGET_BYTES = 400 * 1024;
const INTERMEDIATE_QUALITY = 0.95;

// Only the quality drops, never the resolution, so that small print stays legible.
const ENCODING_ATTEMPTS = [
  { quality: 0.7, maxBytes: TARGET_BYTES },
  { quality: 0.55, maxBytes: TARGET_BYTES },
  { quality: 0.4, maxBytes: MAX_DOCUMENT_BYTES },
];

/** Replaces the image at `sourceUri` by a JPEG that is fit to upload, and returns its URI. */
export async function compressPhoto(photos, sourceUri) {
  const temporaryUris = [sourceUri];
  const encodeJpeg = (uri, quality) =>
    photos.encodeJpeg(uri, { quality, maxSidePixels: MAX_DOCUMENT_SIDE_PIXELS });

  try {
    // Decoding 50 megapixels is slow, so the attempts start from one downscaled copy.
    const downscaled = await encodeJpeg(sourceUri, INTERMEDIATE_QUALITY);
    temporaryUris.push(downscaled.uri);
    for (const { quality, maxBytes } of ENCODING_ATTEMPTS) {
      const { uri, byteCount } = await encodeJpeg(downscaled.uri, quality);
      if (byteCount <= maxBytes) return uri;
      temporaryUris.push(uri);
    }
    throw new Error(`the JPEG exceeds ${MAX_DOCUMENT_BYTES} bytes at the lowest quality`);
  } catch (error) {
    throw new AppError("photo_unreadable", `Cannot compress the photo: ${error.message}`);
  } finally {
    temporaryUris.forEach((uri) => photos.deletePhoto(uri));
  }
}
