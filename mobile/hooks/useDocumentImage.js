import { useMemo } from "react";
import { useServices } from "../context/ServicesContext.js";

/** Returns the authenticated `Image` source of `document`, or null without a document. */
export function useDocumentImage(document) {
  const { config, device, httpClient } = useServices();
  const url = document ? `${config.apiUrl}${document.fileUrl}` : null;
  return useMemo(
    () => url && device.photos.createImageSource(url, httpClient.getAuthHeaders()),
    [url, device, httpClient],
  );
}
