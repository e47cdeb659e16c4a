import type { TFunction } from 'i18next';
import type { DateRange, LocalDate, Timestamp } from '@/domain/dates';
import { toLocalDate } from '@/domain/timeZones';
import type { FormatSettings, Formatters } from '@/i18n/formatters';

export const REPORT_NAMESPACES = ['report', 'common', 'checkIns', 'injections'] as const;

export interface ReportLocale extends Formatters, Pick<FormatSettings, 'language' | 'timeZone'> {
  t: TFunction<typeof REPORT_NAMESPACES>;
}

export function formatRange({ startDate, endDate }: DateRange, { t, formatDate }: ReportLocale): string {
  return t('dateRange', { start: formatDate(startDate, 'numeric'), end: formatDate(endDate, 'numeric') });
}

export function formatEntryDate(
  timestamp: Timestamp,
  { formatDate, timeZone }: Omit<ReportLocale, 't'>,
): string {
  return formatDate(toLocalDate(timestamp, timeZone), 'numeric');
}

export function formatDateWithWeekday(date: LocalDate, { formatDate }: ReportLocale): string {
  return `${formatDate(date, 'numeric')} ${formatDate(date, 'shortWeekday')}`;
}
