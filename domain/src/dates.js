// A "date" is a YYYY-MM-DD string. Africa/Conakry is UTC+0 all year, so a Conakry date is a UTC date.
import { DAY_MS } from "./limits.js";

/** Returns the date in Conakry of `timestamp` (a Date, an ISO string or epoch milliseconds). */
export function toConakryDate(timestamp) {
  return new Date(timestamp).toISOString().slice(0, 10);
}

/** Returns the Date at which `date` starts in Conakry. */
export function getStartOfDay(date) {
  return new Date(`${date}T00:00:00.000Z`);
}

/** Returns true when `text` is a calendar date from 1900 to 2199. */
export function isValidDate(text) {
  if (!/^(19|20|21)\d\d-\d\d-\d\d$/.test(text)) return false;
  const startOfDay = getStartOfDay(text);
  return !Number.isNaN(startOfDay.getTime()) && toConakryDate(startOfDay) === text;
}

export function addDays(date, dayCount) {
  return toConakryDate(getStartOfDay(date).getTime() + dayCount * DAY_MS);
}

export function countDaysBetween(startDate, endDate) {
  return (getStartOfDay(endDate) - getStartOfDay(startDate)) / DAY_MS;
}
