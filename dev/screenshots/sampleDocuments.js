import { DOCUMENT_KINDS } from "@kolikry/domain";
import { replaceDocument } from "@kolikry/server/src/documents/queries.js";
import { buildApplication } from "@kolikry/server/test/support/courierFixtures.js";
import { drawSpecimenDocument } from "../server/specimenDocuments.js";

/** Gives `courier` specimen photos. `refusalNotes` maps each refused kind to the reviewer's note. */
export async function insertReviewedDocuments(server, courier, refusalNotes = {}) {
  for (const kind of DOCUMENT_KINDS) {
    const note = refusalNotes[kind] ?? null;
    await replaceDocument(server.database, {
      courierId: courier.id,
      kind,
      state: note ? "refused" : "accepted",
      note,
      jpeg: await drawSpecimenDocument(kind, buildApplication(server)),
      uploadedAt: server.clock.now(),
    });
  }
}
