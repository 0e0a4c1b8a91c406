import { isApplicationEditable } from "@kolikry/domain";
import { createStore } from "zustand/vanilla";
import { AppError, isTransientError } from "./errors.js";
import { createPersistedStore } from "./persistedStore.js";
import { compressPhoto } from "./photoCompression.js";
import { startTransfer } from "./transfer.js";

/** Picks, compresses and uploads the document photos. Each document kind has its own slot. */
export function createUploads({ device: { photos, storage }, api, courier }) {
  // `files` maps a kind to {uri, isUploaded}. `pickerKind` last opened the picker.
  const fileStore = createPersistedStore(storage, "uploads", { files: {}, pickerKind: null });
  // Maps a kind to {progress, error}.
  const transferStore = createStore(() => ({}));
  // Maps a kind to true while its new photo is being compressed.
  const compressionStore = createStore(() => ({}));
  const transfers = new Map();

  const getFiles = () => fileStore.getState().files;

  function setFile(kind, file) {
    const { [kind]: previousFile, ...otherFiles } = getFiles();
    if (previousFile && previousFile.uri !== file?.uri) photos.deletePhoto(previousFile.uri);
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

  async function uploadPhoto(kind, sourceUri) {
    compressionStore.setState({ [kind]: true });
    try {
      const uri = await compressPhoto(photos, sourceUri);
      // If the session has ended meanwhile, a stored file would be uploaded for the next courier.
      if (courier.getData()) uploadFile(kind, uri);
      else photos.deletePhoto(uri);
    } finally {
      compressionStore.setState({ [kind]: false });
    }
  }

  async function openPicker(kind, source) {
    await fileStore.setState({ pickerKind: kind });
    try {
      return await photos.pickPhoto({ source, isSelfie: kind === "selfie" });
    } catch (error) {
      throw new AppError("photo_unreadable", `Picker source "${source}" failed: ${error.message}`);
    }
  }

  /** Resolves when the upload has started, or the courier has cancelled the picker. */
  async function pickPhoto(kind, source) {
    if (source === "camera" && !(await photos.requestCameraAccess())) {
      throw new AppError("camera_denied", "The camera permission was denied.");
    }
    const sourceUri = await openPicker(kind, source);
    if (sourceUri) await uploadPhoto(kind, sourceUri);
  }

  /** Uploads a photo that was picked while Android had destroyed the process or its activity. */
  async function recoverPendingPhoto() {
    const { pickerKind } = fileStore.getState();
    try {
      const sourceUri = pickerKind && (await photos.getPendingPhoto());
      if (sourceUri) await uploadPhoto(pickerKind, sourceUri);
    } catch {
      // The slot stays as it was, and the courier takes the photo again.
    }
  }

  /** Repeats the unfinished uploads of an earlier launch, and deletes its uploaded files. */
  function resumeUploads() {
    for (const [kind, { uri, isUploaded }] of Object.entries(getFiles())) {
      if (isUploaded) setFile(kind, null);
      else uploadFile(kind, uri);
    }
    recoverPendingPhoto();
  }

  function retryUpload(kind) {
    return uploadFile(kind, getFiles()[kind].uri);
  }

  function retryInterruptedUploads() {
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
    fileStore.setState({ pickerKind: null });
    transferStore.setState({}, true);
  }

  // After a submission the server has the photos, so the phone need not keep them.
  courier.subscribe((current) => {
    const hasFiles = Object.keys(getFiles()).length > 0;
    if (hasFiles && current && !isApplicationEditable(current.status)) clearUploads();
  });

  return {
    fileStore,
    transferStore,
    compressionStore,
    pickPhoto,
    recoverPendingPhoto,
    resumeUploads,
    retryUpload,
    retryInterruptedUploads,
    abortUploads,
    clearUploads,
  };
}
