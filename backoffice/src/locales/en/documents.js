export default {
  kinds: {
    id_card: "ID document",
    vehicle_doc: "Vehicle and licence",
    selfie: "Photo",
  },
  states: {
    uploaded: "To review",
    accepted: "Accepted",
    refused: "Refused",
  },
  open: "Enlarge: {{title}}",
  viewport: "Enlarged document",
  zoomIn: "Zoom in",
  zoomOut: "Zoom out",
  rotateLeft: "Rotate left",
  rotateRight: "Rotate right",
  loadFailed: "The image could not load.",
  empty: {
    title: "No documents",
    description: "This courier has not sent any photos yet.",
  },
  replace: {
    action: "Replace",
    description: "The file “{{fileName}}” will replace the current photo, which will be erased.",
    success: "Document replaced.",
  },
};
