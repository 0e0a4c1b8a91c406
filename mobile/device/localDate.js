// Native pickers work in the phone's time zone, so a conversion through UTC would shift the day.
import { formatISO } from "date-fns/formatISO";

/** Returns noon of the YYYY-MM-DD `date` in local time. Midnight does not exist on some days. */
export function toLocalNoon(date) {
  return new Date(`${date}T12:00:00`);
}

/** Returns the local calendar day of the Date `instant` as YYYY-MM-DD. */
export function toCalendarDate(instant) {
  return formatISO(instant, { representation: "date" });
}
