import { addDays, toConakryDate } from "@kolikry/domain";

export const QUICK_PERIODS = {
  today: { name: "today", dayCount: 1 },
  week: { name: "week", dayCount: 7 },
  month: { name: "month", dayCount: 30 },
};

/** Returns the period between two dates, which may be in either order. */
export function createCustomPeriod(firstDate, secondDate) {
  const [from, to] = [firstDate, secondDate].sort();
  return { name: "custom", from, to };
}

/**
 * Returns the inclusive `{from, to}` dates of `period`. A quick period has no `to`, so that a phone
 * whose date is behind still shows the latest deliveries.
 */
export function getDateRange(period, now) {
  if (period.name === "custom") return { from: period.from, to: period.to };
  return { from: addDays(toConakryDate(now), 1 - period.dayCount) };
}
