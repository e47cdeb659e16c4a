import type { UseQueryResult } from '@tanstack/react-query';
import { listInjectedDoses } from '@/db/repositories/injectionLogs';
import { listMedications } from '@/db/repositories/medications';
import { listWeightMeasurements } from '@/db/repositories/weightEntries';
import { listDosePeriods, type DosePeriod } from '@/domain/dosePeriods';
import { useLocale } from '@/providers/LocaleProvider';
import { useLocalQuery } from './localQueries';

/** Without `includesWeightChange`, no weight is read and every `weightChange` is null. */
export function useDosePeriods({
  includesWeightChange,
}: {
  includesWeightChange: boolean;
}): UseQueryResult<DosePeriod[]> {
  const { today, timeZone } = useLocale();
  return useLocalQuery({
    entities: ['injection_log', 'medication', 'weight_entry'],
    key: ['dosePeriods', includesWeightChange, today, timeZone],
    async read(database) {
      const [medications, injections, weights] = await Promise.all([
        listMedications(database),
        listInjectedDoses(database, null),
        includesWeightChange ? listWeightMeasurements(database, null) : [],
      ]);
      return listDosePeriods({ medications, injections, weights, today, timeZone });
    },
  });
}
