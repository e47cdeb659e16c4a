import type { UseQueryResult } from '@tanstack/react-query';
import { listInjectedDoses } from '@/db/repositories/injectionLogs';
import { listMedications } from '@/db/repositories/medications';
import { listWeightMeasurements } from '@/db/repositories/weightEntries';
import { listDosePeriods, type DosePeriod } from '@/domain/dosePeriods';
import { useLocale } from '@/providers/LocaleProvider';
import { useLocalQuery } from './localQueries';

const DOSE_ENTITIES = ['injection_log', 'medication'] as const;

/** Without `includesWeightChange`, no weight is read and every `weightChange` is null. */
export function useDosePeriods({
  includesWeightChange,
}: {
  includesWeightChange: boolean;
}): UseQueryResult<DosePeriod[]> {
  const { today, timeZone } = useLocale();
  return useLocalQuery({
    entities: includesWeightChange ? [...DOSE_ENTITIES, 'weight_entry'] : DOSE_ENTITIES,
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
