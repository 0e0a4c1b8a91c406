import { DOCUMENT_KINDS, isPlateRequired } from "@kolikry/domain";

/** Returns `documents` in the order of the application form's upload slots. */
export function sortDocuments(documents) {
  return DOCUMENT_KINDS.flatMap((kind) => documents.filter((document) => document.kind === kind));
}

/** Returns the catalogue key that holds the `title` and `hint` of a document of `kind`. */
export function getDocumentKey(kind, vehicleType) {
  // A vehicle without a plate has no registration card either.
  const isBicyclePhoto = kind === "vehicle_doc" && !isPlateRequired(vehicleType);
  return `documents.kinds.${isBicyclePhoto ? "bicycle" : kind}`;
}
