import { MAX_DOCUMENT_PIXELS, MAX_DOCUMENT_SIDE_PIXELS } from "@kolikry/domain";
import pLimit from "p-limit";
import sharp from "sharp";
import { ApiError } from "../platform/errors.js";

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
// Optimised coding would double the conversion time, to save 3% of the bytes.
const JPEG_OPTIONS = { quality: 85, optimiseCoding: false };
// A progressive JPEG of MAX_DOCUMENT_PIXELS takes hundreds of megabytes and one of Node's four
// pool threads, which routing also needs.
const MAX_CONCURRENT_CONVERSIONS = 1;

const limitConcurrency = pLimit(MAX_CONCURRENT_CONVERSIONS);

function convertJpeg(file) {
  // The default, "warning", also refuses the harmless irregularities that some cameras write.
  return sharp(file, { failOn: "error", limitInputPixels: MAX_DOCUMENT_PIXELS })
    .autoOrient()
    .resize(MAX_DOCUMENT_SIDE_PIXELS, MAX_DOCUMENT_SIDE_PIXELS, {
      fit: "inside",
      withoutEnlargement: true,
    })
    .jpeg(JPEG_OPTIONS)
    .toBuffer();
}

/** Decodes the uploaded `file` and returns it as an upright JPEG without metadata such as GPS tags. */
export async function reencodeJpeg(file) {
  // Checked first, so that uploads reach none of sharp's other decoders.
  if (!file.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new ApiError("invalid_image", "file must be a JPEG image");
  }
  try {
    return await limitConcurrency(() => convertJpeg(file));
  } catch (error) {
    const message = `file must be a complete JPEG of at most ${MAX_DOCUMENT_PIXELS} pixels`;
    throw new ApiError("invalid_image", message, { cause: error });
  }
}
