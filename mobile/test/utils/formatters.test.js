import { execFileSync } from "node:child_process";
import { createI18n } from "../../locales/index.js";
import { createFormatters } from "../../utils/formatters.js";

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-08T00:10:00Z") }));

test.each([
  ["fr", "formatDistance", 447, "450\u00a0m"],
  ["fr", "formatDistance", 996, "1,0\u00a0km"],
  ["en", "formatDistance", 3640, "3.6\u00a0km"],
  ["fr", "formatDate", "2027-03-01", "1er mars 2027"],
  ["fr", "formatDate", "2027-03-02", "2 mars 2027"],
  ["en", "formatDate", "2027-03-01", "1 March 2027"],
  ["fr", "formatShortDate", "2027-02-02", "2 févr."],
  ["fr", "formatDuration", 5, "1\u00a0min"],
  ["fr", "formatDuration", 3590, "1\u00a0h"],
  ["fr", "formatDuration", 3900, "1\u00a0h\u00a005"],
  ["fr", "formatDate", "2029-08-15", "15 août 2029"],
  ["fr", "formatWeekday", "2027-01-08", "ven"],
  ["fr", "formatDay", "2027-01-08", "Aujourd’hui"],
  ["fr", "formatDay", "2027-01-06", "Mercredi 6 janvier"],
  ["en", "formatDay", "2026-12-31", "Thursday 31 Dec 2026"],
  ["fr", "formatDateTime", "2027-01-07T23:59:00Z", "Hier à 23:59"],
  ["en", "formatDateTime", "2027-01-06T14:30:00Z", "6 Jan at 14:30"],
])("in %s, %s(%j) is %j", (language, formatterName, input, expected) => {
  const formatters = createFormatters(language, createI18n(language).t);
  expect(formatters[formatterName](input)).toBe(expected);
});

// Jest cannot change its own time zone, so this runs in a child process.
test.each(["America/Los_Angeles", "Pacific/Kiritimati"])(
  "a phone in %s shows Conakry's dates and times",
  (timeZone) => {
    const script = `
    import { createFormatters } from "../../utils/formatters.js";
    const { formatDate, formatTime } = createFormatters("en");
    console.log(formatDate("2030-01-01"), formatTime("2030-01-01T23:30:00Z"));`;
    const output = execFileSync(process.execPath, ["--input-type=module", "--eval", script], {
      cwd: __dirname,
      env: { TZ: timeZone },
      encoding: "utf8",
    });
    expect(output).toBe("1 January 2030 23:30\n");
  },
);
