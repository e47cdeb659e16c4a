import { useTranslation } from 'react-i18next';
import { DAYS_PER_WEEK } from '@/domain/calendarMonth';
import { countDaysBetween } from '@/domain/dates';
import type { InjectionStatus } from '@/domain/injectionSchedule';
import { formatRelativeDay } from '@/i18n/relativeDates';
import { useLocale } from '@/providers/LocaleProvider';

export function useInjectionStatusText(status: InjectionStatus): { caption: string; title: string } {
  const { t } = useTranslation('injections', { keyPrefix: 'status' });
  const { t: translateCommon } = useTranslation();
  const { today, formatDate } = useLocale();
  if (status.kind === 'none') return { caption: t('noneCaption'), title: t('none') };

  const when = formatRelativeDay(status.dueDate, today, translateCommon);
  switch (status.kind) {
    case 'loggedToday':
      return {
        caption: t('loggedTodayCaption', { date: formatDate(status.dueDate, 'weekdayDayMonth') }),
        title: t('loggedToday'),
      };
    case 'dueToday':
      return { caption: t('next'), title: t('dueToday') };
    case 'overdue':
      return { caption: t('overdueCaption'), title: t('overdue', { when }) };
    case 'upcoming': {
      const isWithinWeek = countDaysBetween(today, status.dueDate) < DAYS_PER_WEEK;
      return {
        caption: t('next'),
        title: t('upcoming', {
          day: formatDate(status.dueDate, isWithinWeek ? 'weekday' : 'shortDayMonth'),
          when,
        }),
      };
    }
  }
}
