import { range } from 'd3-array';
import { getMonthEnd, getWeekday, listDates, type LocalDate } from './dates';

export const DAYS_PER_WEEK = 7;

/** Returns the month's rows of seven cells. Cells outside the month are null. */
export function listCalendarWeeks(monthStart: LocalDate, firstWeekday: number): (LocalDate | null)[][] {
  const dates = listDates({ startDate: monthStart, endDate: getMonthEnd(monthStart) });
  const leadingCellCount = (getWeekday(monthStart) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return range(-leadingCellCount, dates.length, DAYS_PER_WEEK).map((startIndex) =>
    range(startIndex, startIndex + DAYS_PER_WEEK).map((index) => dates[index] ?? null),
  );
}
