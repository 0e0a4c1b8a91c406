export const SHORT_ID_LENGTH = 8;

/** Returns the prefix of a UUID that couriers quote to support and reviewers search by. */
export function formatShortId(id) {
  return id.slice(0, SHORT_ID_LENGTH).toUpperCase();
}
