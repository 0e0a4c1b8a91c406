import { DOCUMENT_KINDS } from "@kolikry/domain";
import sql from "sql-template-tag";
import { insertRow } from "../platform/rows.js";

export function listDocuments(client, courierId) {
  return client.queryRows(sql`
    SELECT * FROM documents WHERE courier_id = ${courierId}
    ORDER BY array_position(${DOCUMENT_KINDS}::text[], kind)`);
}

/** Replaces the courier's document of `kind`. The new one has a new ID, and so a new URL. */
export async function replaceDocument(transaction, { jpeg, ...values }) {
  await transaction.executeStatement(sql`
    DELETE FROM documents WHERE courier_id = ${values.courierId} AND kind = ${values.kind}`);
  const document = await insertRow(transaction, "documents", values);
  await transaction.executeStatement(sql`
    INSERT INTO document_images (document_id, jpeg) VALUES (${document.id}, ${jpeg})`);
  return document;
}

/** Returns `{courierId, kind, jpeg}`, or null. */
export function findDocumentImage(client, documentId) {
  return client.queryRow(sql`
    SELECT courier_id, kind, jpeg FROM documents JOIN document_images ON document_id = id
    WHERE id = ${documentId}`);
}

export function deleteDocuments(client, courierId) {
  return client.executeStatement(sql`DELETE FROM documents WHERE courier_id = ${courierId}`);
}
