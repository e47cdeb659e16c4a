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

/** Adds the year to `style` unless it is the current one. */
export function formatRecentDate(
  date: LocalDate,
  style: YearlessStyle,
  { today, formatDate }: DateContext,
): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isCurrentYear ? style : STYLES_WITH_YEAR[style]);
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
