import { VERIFIED_STATUSES } from "@kolikry/domain";
import { auditAction } from "../audit/service.js";
import { reencodeJpeg } from "../documents/image.js";
import { findDocumentImage, replaceDocument } from "../documents/queries.js";
import { createNotFoundError } from "../platform/errors.js";
import { lockCourierInStatus, recordCourierChange } from "./access.js";

export function serializeReviewerDocument(document) {
  return { ...document, fileUrl: `/admin/documents/${document.id}/file` };
}

/** Returns the JPEG of a document once the view is in the audit log. */
export async function viewDocument(dependencies, reviewerId, documentId) {
  const { database } = dependencies;
  const image = await findDocumentImage(database, documentId);
  if (!image) throw createNotFoundError("Document", documentId);
  const view = { reviewerId, action: "document_viewed", subjectId: image.courierId };
  await auditAction(dependencies, database, view);
  return image.jpeg;
}

export async function renewDocument(dependencies, reviewerId, courierId, { kind, file }) {
  const { database, clock } = dependencies;
  const jpeg = await reencodeJpeg(file);
  return database.runTransaction(async (transaction) => {
    await lockCourierInStatus(transaction, courierId, VERIFIED_STATUSES);
    const values = { courierId, kind, jpeg, state: "accepted", uploadedAt: clock.now() };
    const document = await replaceDocument(transaction, values);
    const change = { reviewerId, action: "document_replaced", courierId };
    await recordCourierChange(dependencies, transaction, change);
    return serializeReviewerDocument(document);
  });
}
