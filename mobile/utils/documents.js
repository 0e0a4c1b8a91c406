import { DOCUMENT_KINDS, isPlateRequired } from "@kolikry/domain";

/** Returns every document kind. Those refused in `documents` come first, to show without scrolling. */
export function sortDocumentKinds(documents) {
  const isRefused = (kind) =>
    documents.some((document) => document.kind === kind && document.state === "refused");
  return [
    ...DOCUMENT_KINDS.filter(isRefused),
    ...DOCUMENT_KINDS.filter((kind) => !isRefused(kind)),
  ];
}

export function sortDocuments(documents) {
  return sortDocumentKinds(documents).flatMap((kind) =>
    documents.filter((document) => document.kind === kind),
  );
}

/** Returns the catalogue key that holds the `title` and `hint` of a document of `kind`. */
export function getDocumentKey(kind, vehicleType) {
  // A vehicle without a plate has no registration card either.
  const isBicyclePhoto = kind === "vehicle_doc" && !isPlateRequired(vehicleType);
  return `documents.kinds.${isBicyclePhoto ? "bicycle" : kind}`;
}
