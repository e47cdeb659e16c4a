import { range } from 'd3-array';
import { addDays, countDaysBetween, getMonthStart, type DateRange, type LocalDate } from './dates';

export type DateGranularity = 'day' | 'month' | 'year';

export interface DateTicks {
  granularity: DateGranularity;
  dates: LocalDate[];
}

const DAY_STEPS = [1, 2, 3, 7, 14];
const MONTH_STEPS = [1, 2, 3, 4, 6, 12, 24, 60];
const MAX_MONTH_STEP = 120;
const MONTHS_PER_YEAR = 12;

function toMonthIndex(date: LocalDate): number {
  const utcDate = new Date(date);
  return utcDate.getUTCFullYear() * MONTHS_PER_YEAR + utcDate.getUTCMonth();
}

/** Returns evenly spaced days, month starts or year starts: the finest that stay within `maxTickCount`. */
export function calculateDateTicks({ startDate, endDate }: DateRange, maxTickCount: number): DateTicks {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  const dayStep = DAY_STEPS.find((step) => dayCount / step <= maxTickCount);
  if (dayStep) {
    return {
      granularity: 'day',
      dates: range(0, dayCount, dayStep).map((offset) => addDays(startDate, offset)),
    };
  }

  const firstMonthStart = getMonthStart(addDays(startDate, -1), 1);
  const firstMonthIndex = toMonthIndex(firstMonthStart);
  const monthIndexes = range(firstMonthIndex, toMonthIndex(endDate) + 1);
  const monthStep = MONTH_STEPS.find((step) => monthIndexes.length / step <= maxTickCount) ?? MAX_MONTH_STEP;
  return {
    granularity: monthStep < MONTHS_PER_YEAR ? 'month' : 'year',
    dates: monthIndexes
      .filter((monthIndex) => monthIndex % monthStep === 0)
      .map((monthIndex) => getMonthStart(firstMonthStart, monthIndex - firstMonthIndex)),
  };
}
