import type { UseQueryResult } from '@tanstack/react-query';
import { DAYS_PER_WEEK } from '@/domain/calendarMonth';
import { addDays, type DateRange } from '@/domain/dates';
import type { CheckIn } from '@/domain/entities';
import type { MedicationSchedule } from '@/domain/injectionSchedule';
import { useLocale } from '@/providers/LocaleProvider';
import { useCheckIns } from '@/queries/checkIns';
import { useMedicationSchedules } from '@/queries/medications';
import { useWeightSummary, type WeightSummary } from '@/queries/weightEntries';

type HomeQueries = {
  schedules: UseQueryResult<MedicationSchedule[]>;
  weightSummary: UseQueryResult<WeightSummary | null>;
  checkIns: UseQueryResult<CheckIn[]>;
};

/** The seven days that end today. */
export function usePastWeek(): DateRange {
  const { today } = useLocale();
  return { startDate: addDays(today, 1 - DAYS_PER_WEEK), endDate: today };
}

export function useHomeQueries(): HomeQueries {
  return {
    weightSummary: useWeightSummary(),
    schedules: useMedicationSchedules(),
    checkIns: useCheckIns(usePastWeek()),
  };
}
