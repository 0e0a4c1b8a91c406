import { MAX_DOCUMENT_PIXELS, MAX_DOCUMENT_SIDE_PIXELS } from "@kolikry/domain";
import sharp from "sharp";
import { ApiError } from "../platform/errors.js";

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const JPEG_QUALITY = 85;

/** Decodes the uploaded `file` and returns it as an upright JPEG without metadata such as GPS tags. */
export async function reencodeJpeg(file) {
  // Checked first, so that uploads reach none of sharp's other decoders.
  if (!file.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new ApiError("invalid_image", "file must be a JPEG image");
  }
  try {
    return await sharp(file, { limitInputPixels: MAX_DOCUMENT_PIXELS })
      .autoOrient()
      .resize(MAX_DOCUMENT_SIDE_PIXELS, MAX_DOCUMENT_SIDE_PIXELS, {
        fit: "inside",
        withoutEnlargement: true,
      })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  } catch (error) {
    const message = `file must be a complete JPEG of at most ${MAX_DOCUMENT_PIXELS} pixels`;
    throw new ApiError("invalid_image", message, { cause: error });
  }
}
