import { isApplicationEditable } from "@kolikry/domain";
import { createStore } from "zustand/vanilla";
import { AppError, isTransientError } from "./errors.js";
import { createPersistedStore } from "./persistedStore.js";
import { compressPhoto } from "./photoCompression.js";
import { startTransfer } from "./transfer.js";

/** Picks, compresses and uploads the document photos. Each document kind has its own slot. */
export function createUploads({ device: { photos, storage }, api, courier }) {
  // `files` maps a kind to {uri, isUploaded}. `pickingKind` is set while the picker is open.
  const fileStore = createPersistedStore(storage, "uploads", { files: {}, pickingKind: null });
  // Maps a kind to {progress, error}.
  const transferStore = createStore(() => ({}));
  const transfers = new Map();

  const getFiles = () => fileStore.getState().files;

  function setFile(kind, file) {
    const previousUri = getFiles()[kind]?.uri;
    if (previousUri && previousUri !== file?.uri) photos.deletePhoto(previousUri);
    const { [kind]: previousFile, ...otherFiles } = getFiles();
    fileStore.setState({ files: file ? { ...otherFiles, [kind]: file } : otherFiles });
  }

  async function uploadFile(kind, uri) {
    transfers.get(kind)?.endTransfer();
    const transfer = startTransfer((status) => transferStore.setState({ [kind]: status }));
    transfers.set(kind, transfer);
    const { signal, onProgress, endTransfer } = transfer;
    setFile(kind, { uri, isUploaded: false });
    try {
      const filePart = await photos.createFormPart(uri);
      courier.setDocument(await api.uploadDocument({ kind, filePart, signal, onProgress }));
      setFile(kind, { uri, isUploaded: true });
      endTransfer();
    } catch (error) {
      endTransfer(error);
    }
  }

  async function openPicker(kind, source) {
    // Android may kill the app while the camera is open; `resumeUploads` then needs the slot.
    await fileStore.setState({ pickingKind: kind });
    try {
      return await photos.pickPhoto({ source, isSelfie: kind === "selfie" });
    } catch (error) {
      throw new AppError("photo_unreadable", `Picker source "${source}" failed: ${error.message}`);
    } finally {
      fileStore.setState({ pickingKind: null });
    }
  }

  /** Resolves when the upload has started, or the courier has cancelled the picker. */
  async function pickPhoto(kind, source) {
    if (source === "camera" && !(await photos.requestCameraAccess())) {
      throw new AppError("camera_denied", "The camera permission was denied.");
    }
    const sourceUri = await openPicker(kind, source);
    if (sourceUri) uploadFile(kind, await compressPhoto(photos, sourceUri));
  }

  async function recoverPickedPhoto(kind) {
    try {
      const sourceUri = await photos.getPendingPhoto();
      if (sourceUri) uploadFile(kind, await compressPhoto(photos, sourceUri));
    } catch {
      // The slot stays as it was, and the courier takes the photo again.
    }
    fileStore.setState({ pickingKind: null });
  }

  /** Continues what an earlier launch left unfinished, and deletes the files that it uploaded. */
  async function resumeUploads() {
    const { files, pickingKind } = fileStore.getState();
    for (const [kind, { uri, isUploaded }] of Object.entries(files)) {
      if (isUploaded) setFile(kind, null);
      else uploadFile(kind, uri);
    }
    if (pickingKind) await recoverPickedPhoto(pickingKind);
  }

  function retryUpload(kind) {
    return uploadFile(kind, getFiles()[kind].uri);
  }

  function retryInterrupted() {
    for (const [kind, { error }] of Object.entries(transferStore.getState())) {
      if (error && isTransientError(error)) retryUpload(kind);
    }
  }

  function abortUploads() {
    transfers.forEach((transfer) => transfer.endTransfer());
  }

  function clearUploads() {
    abortUploads();
    Object.keys(getFiles()).forEach((kind) => setFile(kind, null));
    fileStore.setState({ pickingKind: null });
    transferStore.setState({}, true);
  }

  // After a submission the server has the photos, so the phone need not keep identity papers.
  courier.subscribe((current) => {
    const hasFiles = Object.keys(getFiles()).length > 0;
    if (hasFiles && current && !isApplicationEditable(current.status)) clearUploads();
  });

  return {
    fileStore,
    transferStore,
    pickPhoto,
    resumeUploads,
    retryUpload,
    retryInterrupted,
    abortUploads,
    clearUploads,
  };
}
