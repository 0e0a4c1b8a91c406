export const COURIER_STATUS_TONES = {
  draft: "neutral",
  pending: "warning",
  approved: "success",
  rejected: "danger",
  suspended: "danger",
};

export const LICENCE_STATUS_TONES = { valid: "neutral", expiring: "warning", expired: "danger" };
