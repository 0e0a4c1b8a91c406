import { DAY_MS, HOUR_MS, MINUTE_MS } from "@kolikry/domain";

const DATE_OPTIONS = { day: "numeric", month: "short", year: "numeric" };
const TIME_OPTIONS = { hour: "2-digit", minute: "2-digit" };
// Deadlines are stated in hours, up to 48.
const MIN_DURATION_IN_DAYS_MS = 3 * DAY_MS;

function createDateFormatters({ locale, firstDayOfMonth }) {
  function formatPart({ type, value }) {
    return type === "day" && value === "1" ? firstDayOfMonth : value;
  }

  function createFormatter(options) {
    const format = new Intl.DateTimeFormat(locale, { ...options, timeZone: "Africa/Conakry" });
    return (timestamp) => format.formatToParts(new Date(timestamp)).map(formatPart).join("");
  }

  return {
    formatDate: createFormatter(DATE_OPTIONS),
    formatTime: createFormatter(TIME_OPTIONS),
    formatDateTime: createFormatter({ ...DATE_OPTIONS, ...TIME_OPTIONS }),
  };
}

// Created once, because Intl.DateTimeFormat is slow to construct and each table cell uses it.
const DATE_FORMATTERS_BY_LANGUAGE = {
  fr: createDateFormatters({ locale: "fr-FR", firstDayOfMonth: "1er" }),
  // British English keeps the day first and the 24-hour clock, as Guinea does.
  en: createDateFormatters({ locale: "en-GB", firstDayOfMonth: "1" }),
};

/** Returns formatters for `language`. They show Conakry time, whatever the browser's time zone. */
export function createFormatters(language, t) {
  function formatDuration(durationMs) {
    const countUnits = (unitMs) => ({ count: Math.max(0, Math.floor(durationMs / unitMs)) });
    if (durationMs < HOUR_MS) return t("common.minutes", countUnits(MINUTE_MS));
    if (durationMs < MIN_DURATION_IN_DAYS_MS) return t("common.hours", countUnits(HOUR_MS));
    return t("common.days", countUnits(DAY_MS));
  }

  return { ...DATE_FORMATTERS_BY_LANGUAGE[language], formatDuration };
}
