import type { TFunction } from 'i18next';
import { countDaysBetween, type LocalDate } from '@/domain/dates';
import type { DateStyle, Formatters } from './formatters';

type DateContext = Pick<Formatters, 'formatDate'> & { today: LocalDate };

const STYLES_WITH_YEAR = {
  shortDayMonth: 'shortDayMonthYear',
  dayMonth: 'dayMonthYear',
  weekdayDayMonth: 'dayMonthYear',
} as const satisfies Partial<Record<DateStyle, DateStyle>>;
type YearlessStyle = keyof typeof STYLES_WITH_YEAR;

/** Within half a year of today, only one date has a given day and month. */
const MAX_YEARLESS_DISTANCE_DAYS = 182;

/** Adds the year to `style` unless the date is close to today. */
export function formatRecentDate(
  date: LocalDate,
  style: YearlessStyle,
  { today, formatDate }: DateContext,
): string {
  const isClose = Math.abs(countDaysBetween(today, date)) <= MAX_YEARLESS_DISTANCE_DAYS;
  return formatDate(date, isClose ? style : STYLES_WITH_YEAR[style]);
}

/** Returns "Today", "Yesterday" or the date, for use as a title or button label. */
export function formatDayLabel(
  date: LocalDate,
  style: YearlessStyle,
  context: DateContext,
  t: TFunction,
): string {
  const dayOffset = countDaysBetween(context.today, date);
  if (dayOffset === 0) return t('today');
  if (dayOffset === -1) return t('yesterday');
  return formatRecentDate(date, style, context);
}

/** Returns "today", "in 2 days" or "5 days ago", for use inside a sentence. */
export function formatRelativeDay(date: LocalDate, today: LocalDate, t: TFunction): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return t('relativeDay.today');
  return t(dayOffset > 0 ? 'relativeDay.future' : 'relativeDay.past', { count: Math.abs(dayOffset) });
}
