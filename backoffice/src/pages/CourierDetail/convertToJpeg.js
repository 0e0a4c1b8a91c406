import { MAX_DOCUMENT_SIDE_PIXELS } from "@kolikry/domain";
import { ApiError } from "../../api/client.js";

const JPEG_QUALITY = 0.9;

/** Returns `file` as a JPEG within the upload limit, which a photo sent by mail usually exceeds. */
export async function convertToJpeg(file) {
  const image = await createImageBitmap(file).catch(({ message }) => {
    throw new ApiError({ code: "invalid_image", message });
  });
  const scale = Math.min(1, MAX_DOCUMENT_SIDE_PIXELS / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(image.width * scale),
    Math.ceil(image.height * scale),
  );
  const context = canvas.getContext("2d");
  context.fillStyle = "white"; // JPEG would turn a transparent background black.
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = "high";
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
}
