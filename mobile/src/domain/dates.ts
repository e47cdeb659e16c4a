/** An instant in the format of `Date.prototype.toISOString`, so that text order is time order. */
export type Timestamp = string;
/** A calendar date without a time zone: `YYYY-MM-DD`. */
export type LocalDate = string;
/** A wall-clock time: `HH:mm`. */
export type LocalTime = string;

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

export function toTimestamp(epochMs: number): Timestamp {
  return new Date(epochMs).toISOString();
}

// A LocalDate parses as midnight UTC, where every day has 24 hours, so DST cannot affect this arithmetic.
function toUtcDate(epochMs: number): LocalDate {
  return toTimestamp(epochMs).slice(0, 10);
}

export function isLocalDate(text: string): boolean {
  const epochMs = Date.parse(text);
  return !Number.isNaN(epochMs) && toUtcDate(epochMs) === text;
}

export function isTimestamp(text: string): boolean {
  const epochMs = Date.parse(text);
  return !Number.isNaN(epochMs) && toTimestamp(epochMs) === text;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns the first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  const utcDate = new Date(date);
  return toUtcDate(Date.UTC(utcDate.getUTCFullYear(), utcDate.getUTCMonth() + monthOffset));
}

export function getMonthEnd(date: LocalDate): LocalDate {
  return addDays(getMonthStart(date, 1), -1);
}

/** Keeps the day of the month, or takes the last day of a shorter month. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  const monthStart = getMonthStart(date, monthCount);
  const sameDay = addDays(monthStart, getDayOfMonth(date) - 1);
  const monthEnd = getMonthEnd(monthStart);
  return sameDay < monthEnd ? sameDay : monthEnd;
}

export function getDayOfMonth(date: LocalDate): number {
  return new Date(date).getUTCDate();
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) =>
    addDays(startDate, index),
  );
}
