import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext.js";

/** Returns true while any document slot is uploading. */
export function useIsUploading() {
  const { uploads } = useServices();
  const files = useStore(uploads.fileStore, (state) => state.files);
  return useStore(uploads.transferStore, (transfers) =>
    Object.entries(files).some(([kind, file]) => !file.isUploaded && !transfers[kind]?.error),
  );
}
