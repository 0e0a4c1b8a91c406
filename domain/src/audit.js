export const AUDIT_ACTIONS_BY_SUBJECT_TYPE = {
  courier: [
    "application_approved",
    "application_rejected",
    "courier_suspended",
    "courier_reinstated",
    "courier_updated",
    "courier_phone_changed",
    "document_viewed",
    "document_replaced",
  ],
  withdrawal: [
    "withdrawal_claimed",
    "withdrawal_exported",
    "withdrawal_downloaded",
    "withdrawal_paid",
    "withdrawal_failed",
    "withdrawal_reassigned",
    "closing_withdrawal_opened",
  ],
  delivery: ["delivery_cancelled", "delivery_marked_delivered", "delivery_flag_handled"],
  reviewer: [
    "signed_in",
    "signed_out",
    "password_set",
    "reviewer_invited",
    "invitation_resent",
    "reviewer_promoted",
    "reviewer_demoted",
    "reviewer_disabled",
    "reviewer_enabled",
  ],
  merchant: [
    "merchant_created",
    "api_key_created",
    "api_key_revoked",
    "webhook_url_set",
    "webhook_removed",
    "webhook_secret_rotated",
    "webhooks_retried",
  ],
};

export const AUDIT_SUBJECT_TYPES = Object.keys(AUDIT_ACTIONS_BY_SUBJECT_TYPE);
export const AUDIT_ACTIONS = Object.values(AUDIT_ACTIONS_BY_SUBJECT_TYPE).flat();
