export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Sign-in
export const CODE_LENGTH = 6;
export const CODE_TTL_MS = 10 * MINUTE_MS;
export const CODE_RESEND_DELAY_MS = 60 * SECOND_MS;
export const MAX_CODE_ATTEMPTS = 5;
export const MAX_CODES_PER_PHONE_PER_HOUR = 5;
export const MAX_CODES_PER_PHONE_PER_DAY = 10;
export const MAX_CODES_PER_IP_PER_HOUR = 300;
export const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;

// Application
export const MAX_NAME_LENGTH = 100;
export const MAX_PLATE_LENGTH = 20;
export const MAX_LICENCE_NUMBER_LENGTH = 30;
export const MAX_DOCUMENT_BYTES = 2 * 1024 * 1024;
export const MAX_DOCUMENT_PIXELS = 50_000_000;
export const MAX_DOCUMENT_SIDE_PIXELS = 1600;
export const REVIEW_DEADLINE_MS = 48 * HOUR_MS;
export const LICENCE_WARNING_DAYS = 30;

// Presence and dispatch
export const POSITION_INTERVAL_MS = 15 * SECOND_MS;
export const POSITION_TIMEOUT_MS = 2 * MINUTE_MS;
export const OFFER_TIMEOUT_MS = 30 * SECOND_MS;
export const REOFFER_DELAY_MS = 60 * SECOND_MS;
export const MAX_PICKUP_DISTANCE_METERS = 5000;
export const MAX_DISPATCH_CANDIDATES = 50;
export const MAX_ROAD_SNAP_METERS = 500;
export const UNASSIGNED_FLAG_DELAY_MS = 10 * MINUTE_MS;
export const UNASSIGNED_TIMEOUT_MS = 60 * MINUTE_MS;

// Delivery
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_PARCEL_DESCRIPTION_LENGTH = 200;
export const STALLED_POSITION_TIMEOUT_MS = 10 * MINUTE_MS;
export const STALLED_STEP_TIMEOUT_MS = 60 * MINUTE_MS;
export const MAX_DROP_OFF_DISTANCE_METERS = 500;

// Money
export const MIN_WITHDRAWAL_GNF = 5000;
export const EARNINGS_CHART_DAYS = 7;

// Any request
export const MAX_REFERENCE_LENGTH = 100;
export const MAX_REASON_LENGTH = 500;
export const DEFAULT_PAGE_SIZE = 30;
export const MAX_PAGE_SIZE = 100;
