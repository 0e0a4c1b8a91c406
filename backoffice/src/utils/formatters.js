import { DAY_MS, HOUR_MS, MINUTE_MS } from "@kolikry/domain";

// British English keeps the day first and the 24-hour clock, as Guinea does.
const INTL_LOCALES = { fr: "fr-FR", en: "en-GB" };
const DATE_OPTIONS = { day: "numeric", month: "short", year: "numeric" };
const TIME_OPTIONS = { hour: "2-digit", minute: "2-digit" };
// Deadlines are stated in hours, up to 48.
const MIN_DURATION_IN_DAYS_MS = 3 * DAY_MS;

/** Returns formatters for `language`. They show Conakry time, whatever the browser's time zone. */
export function createFormatters(language, t) {
  function createFormatter(options) {
    const format = new Intl.DateTimeFormat(INTL_LOCALES[language], {
      ...options,
      timeZone: "Africa/Conakry",
    });
    return (timestamp) => format.format(new Date(timestamp));
  }

  function formatDuration(durationMs) {
    const countUnits = (unitMs) => ({ count: Math.max(0, Math.floor(durationMs / unitMs)) });
    if (durationMs < HOUR_MS) return t("common.minutes", countUnits(MINUTE_MS));
    if (durationMs < MIN_DURATION_IN_DAYS_MS) return t("common.hours", countUnits(HOUR_MS));
    return t("common.days", countUnits(DAY_MS));
  }

  return {
    formatDate: createFormatter(DATE_OPTIONS),
    formatTime: createFormatter(TIME_OPTIONS),
    formatDateTime: createFormatter({ ...DATE_OPTIONS, ...TIME_OPTIONS }),
    formatDuration,
  };
}
