import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext.js";
import { useCourier } from "./useCourier.js";
import { useDocumentImage } from "./useDocumentImage.js";

function getSlotState({ document, file, transfer }) {
  if (file && !file.isUploaded) return transfer?.error ? "failed" : "uploading";
  if (!document) return "empty";
  return document.state === "refused" ? "refused" : "done";
}

/** The upload slot of one document `kind`. `pickPhoto` takes "camera" or "gallery". */
export function useDocumentUpload(kind) {
  const { uploads } = useServices();
  const { data: courier } = useCourier();
  const document = courier.documents.find((candidate) => candidate.kind === kind) ?? null;
  const file = useStore(uploads.fileStore, (state) => state.files[kind]);
  const transfer = useStore(uploads.transferStore, (state) => state[kind]);
  const isCompressing = useStore(uploads.compressionStore, (state) => state[kind]);
  const remoteImageSource = useDocumentImage(document);

  return {
    state: isCompressing ? "uploading" : getSlotState({ document, file, transfer }),
    progress: transfer?.progress ?? 0,
    error: transfer?.error ?? null,
    imageSource: file ? { uri: file.uri } : remoteImageSource,
    document,
    pickPhoto: (source) => uploads.pickPhoto(kind, source),
    retryUpload: () => uploads.retryUpload(kind),
  };
}
