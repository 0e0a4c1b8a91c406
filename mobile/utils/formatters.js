import { utc } from "@date-fns/utc";
import { countDaysBetween, toConakryDate } from "@kolikry/domain";
import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { fr } from "date-fns/locale/fr";

const NO_BREAK_SPACE = "\u00a0";
// Before a French month name, the pattern "do" gives "1er" and then plain numbers.
const LOCALE_SETTINGS = {
  fr: { dateLocale: fr, dayPattern: "do", decimalSeparator: "," },
  en: { dateLocale: enGB, dayPattern: "d", decimalSeparator: "." },
};
// Indexed by the number of days before today.
const RECENT_DAY_KEYS = ["common.today", "common.yesterday"];

function joinWithoutBreak(...parts) {
  return parts.join(NO_BREAK_SPACE);
}

function capitalizeText(text) {
  return text[0].toUpperCase() + text.slice(1);
}

/** Formats 660 as "11 min" and 3900 as "1 h 05". The minimum is "1 min". */
export function formatDuration(seconds) {
  const totalMinutes = Math.max(1, Math.round(seconds / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return joinWithoutBreak(minutes, "min");
  if (minutes === 0) return joinWithoutBreak(hours, "h");
  return joinWithoutBreak(hours, "h", String(minutes).padStart(2, "0"));
}

/**
 * Returns the formatters of `language`. A `timestamp` is an ISO string, epoch milliseconds or a
 * YYYY-MM-DD date, and is shown in Conakry time (UTC) whatever the phone's time zone.
 */
export function createFormatters(language, t) {
  const { dateLocale, dayPattern, decimalSeparator } = LOCALE_SETTINGS[language];

  const formatPattern = (timestamp, pattern) =>
    format(new Date(timestamp), pattern, { locale: dateLocale, in: utc });
  const formatTime = (timestamp) => formatPattern(timestamp, "HH:mm");
  const formatDate = (timestamp) => formatPattern(timestamp, `${dayPattern} MMMM yyyy`);
  const formatWeekday = (timestamp) => formatPattern(timestamp, "EEE").replace(".", "");

  function isCurrentYear(timestamp) {
    return formatPattern(timestamp, "yyyy") === formatPattern(Date.now(), "yyyy");
  }

  function formatShortDate(timestamp) {
    const monthPattern = isCurrentYear(timestamp) ? "MMM" : "MMM yyyy";
    return formatPattern(timestamp, `${dayPattern} ${monthPattern}`);
  }

  function formatRecentDay(timestamp) {
    const key =
      RECENT_DAY_KEYS[countDaysBetween(toConakryDate(timestamp), toConakryDate(Date.now()))];
    return key && t(key);
  }

  function formatDay(timestamp) {
    const monthPattern = isCurrentYear(timestamp) ? "MMMM" : "MMM yyyy";
    const pattern = `EEEE ${dayPattern} ${monthPattern}`;
    return formatRecentDay(timestamp) ?? capitalizeText(formatPattern(timestamp, pattern));
  }

  function formatDateTime(timestamp) {
    const day = formatRecentDay(timestamp) ?? formatShortDate(timestamp);
    return t("common.dayAtTime", { day, time: formatTime(timestamp) });
  }

  function formatDistance(meters) {
    const roundedMeters = Math.round(meters / 10) * 10;
    if (roundedMeters < 1000) return joinWithoutBreak(roundedMeters, "m");
    return joinWithoutBreak((meters / 1000).toFixed(1).replace(".", decimalSeparator), "km");
  }

  return {
    formatDate,
    formatDateTime,
    formatDay,
    formatDistance,
    formatDuration,
    formatShortDate,
    formatTime,
    formatWeekday,
  };
}
