export const VEHICLE_ICONS = { motorbike: "motorbike", car: "car", bicycle: "bike" };

export const DOCUMENT_ICONS = {
  id_card: "card-account-details-outline",
  vehicle_doc: "file-document-outline",
  selfie: "camera-account",
};

export const TONE_ICONS = {
  neutral: "information",
  brand: "information",
  success: "check-circle",
  warning: "alert",
  danger: "alert-circle",
};
