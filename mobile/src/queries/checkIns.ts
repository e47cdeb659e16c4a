import type { UseQueryResult } from '@tanstack/react-query';
import { findCheckIn, listCheckIns } from '@/db/repositories/checkIns';
import { listInjectedDoses } from '@/db/repositories/injectionLogs';
import { addDays, type DateRange, type LocalDate } from '@/domain/dates';
import type { CheckIn } from '@/domain/entities';
import { MAX_INTERVAL_DAYS } from '@/domain/limits';
import { getDayStart, toLocalDate } from '@/domain/timeZones';
import { useLocale } from '@/providers/LocaleProvider';
import { useLocalQuery } from './localQueries';

export interface CheckInHistory {
  range: DateRange;
  checkIns: CheckIn[];
  /** Oldest first, from one longest interval before the range. */
  injectionDates: LocalDate[];
}

export function useCheckInFormData(date: LocalDate): UseQueryResult<{ checkIn: CheckIn | null }> {
  return useLocalQuery({
    entities: ['check_in'],
    key: ['checkInFormData', date],
    read: async (database) => ({ checkIn: await findCheckIn(database, date) }),
  });
}

export function useCheckIns(range: DateRange): UseQueryResult<CheckIn[]> {
  return useLocalQuery({
    entities: ['check_in'],
    key: ['checkIns', range],
    read: (database) => listCheckIns(database, range),
    keepsPreviousData: true,
  });
}

export function useCheckInHistory(range: DateRange): UseQueryResult<CheckInHistory> {
  const { timeZone } = useLocale();
  return useLocalQuery({
    entities: ['check_in', 'injection_log'],
    key: ['checkInHistory', range, timeZone],
    async read(database) {
      const since = getDayStart(addDays(range.startDate, -MAX_INTERVAL_DAYS), timeZone);
      const [checkIns, injections] = await Promise.all([
        listCheckIns(database, range),
        listInjectedDoses(database, since),
      ]);
      return {
        range,
        checkIns,
        injectionDates: injections.map(({ injectedAt }) => toLocalDate(injectedAt, timeZone)),
      };
    },
    keepsPreviousData: true,
  });
}
