import { lockSignedInCourier } from "../couriers/access.js";
import { assertApplicationIsEditable } from "../couriers/application.js";
import { createNotFoundError } from "../platform/errors.js";
import { reencodeJpeg } from "./image.js";
import { findDocumentImage, replaceDocument } from "./queries.js";

export function serializeDocument(document) {
  return { ...document, fileUrl: `/documents/${document.id}/file` };
}

export async function saveDocument({ database, clock }, courierId, { kind, file }) {
  const jpeg = await reencodeJpeg(file);
  return database.runTransaction(async (transaction) => {
    assertApplicationIsEditable(await lockSignedInCourier(transaction, courierId));
    const values = { courierId, kind, jpeg, state: "uploaded", uploadedAt: clock.now() };
    return serializeDocument(await replaceDocument(transaction, values));
  });
}

export async function getDocumentImage({ database }, courierId, documentId) {
  const image = await findDocumentImage(database, documentId);
  if (image?.courierId !== courierId) throw createNotFoundError("Document", documentId);
  return image.jpeg;
}
