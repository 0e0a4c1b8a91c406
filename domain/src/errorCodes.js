// Every refusal code of the API, grouped by client, with its HTTP status.

export const GENERAL_ERROR_STATUSES = {
  validation_failed: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

export const COURIER_ERROR_STATUSES = {
  invalid_phone: 400,
  resend_too_soon: 429,
  sms_unavailable: 503,
  invalid_code: 400,
  code_expired: 400,
  too_many_attempts: 429,
  application_locked: 409,
  application_incomplete: 422,
  invalid_image: 400,
  licence_expired: 422,
  not_approved: 403,
  delivery_active: 409,
  offer_taken: 409,
  offer_expired: 409,
  invalid_step: 409,
  delivery_cancelled: 409,
  below_minimum: 422,
  open_withdrawal: 409,
  insufficient_balance: 422,
  idempotency_conflict: 409,
  balance_nonzero: 409,
};

export const MERCHANT_ERROR_STATUSES = {
  unroutable: 422,
  external_id_conflict: 409,
  delivery_accepted: 409,
};

export const BACKOFFICE_ERROR_STATUSES = {
  invalid_credentials: 401,
  invalid_token: 400,
  email_taken: 409,
  last_administrator: 409,
  invalid_webhook_url: 422,
  unknown_webhook_host: 422,
  invalid_status: 409,
  phone_taken: 409,
  already_claimed: 409,
  not_claimant: 409,
  already_settled: 409,
  nothing_to_export: 409,
  balance_not_closable: 409,
};

/** WebSocket close code for a missing, invalid or ended session. */
export const UNAUTHORIZED_CLOSE_CODE = 4401;
