import multipart from "@fastify/multipart";
import { DOCUMENT_KINDS, MAX_DOCUMENT_BYTES } from "@kolikry/domain";
import { ApiError, createValidationError } from "../platform/errors.js";

const UPLOAD_LIMITS = { fileSize: MAX_DOCUMENT_BYTES, files: 1, fields: 5, fieldSize: 100 };
const MAX_FORM_OVERHEAD_BYTES = 16 * 1024;

export function enableUploads(server) {
  server.register(multipart, { limits: UPLOAD_LIMITS });
}

function createFileTooLargeError() {
  return new ApiError("payload_too_large", `file exceeds ${MAX_DOCUMENT_BYTES} bytes`);
}

async function readFormParts(request) {
  // The multipart parser reports an oversized file only after it has received all of it.
  if (Number(request.headers["content-length"]) > MAX_DOCUMENT_BYTES + MAX_FORM_OVERHEAD_BYTES) {
    throw createFileTooLargeError();
  }
  const parts = new Map();
  try {
    for await (const part of request.parts()) {
      parts.set(part.fieldname, part.type === "file" ? await part.toBuffer() : part.value);
    }
  } catch (error) {
    if (error.code === "FST_REQ_FILE_TOO_LARGE") throw createFileTooLargeError();
    throw createValidationError({ body: "invalid" }, `Invalid multipart body: ${error.message}`);
  }
  return parts;
}

/** Reads a multipart upload and returns `{kind, file}`. */
export async function readUpload(request) {
  const parts = await readFormParts(request);
  const upload = { kind: parts.get("kind"), file: parts.get("file") };
  if (!DOCUMENT_KINDS.includes(upload.kind)) {
    const message = `kind must be one of ${DOCUMENT_KINDS.join(", ")}`;
    throw createValidationError({ kind: "invalid" }, message);
  }
  if (!Buffer.isBuffer(upload.file)) throw createValidationError({ file: "required" });
  return upload;
}

export function sendDocumentImage(reply, jpeg) {
  return reply
    .type("image/jpeg")
    .header("Cache-Control", "no-store")
    .header("X-Content-Type-Options", "nosniff")
    .send(jpeg);
}
