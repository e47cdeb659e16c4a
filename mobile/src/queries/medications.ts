import type { UseQueryResult } from '@tanstack/react-query';
import { findMedication, listMedications, listMedicationSchedules } from '@/db/repositories/medications';
import type { Medication } from '@/domain/entities';
import { sortByDueDate, type MedicationSchedule } from '@/domain/injectionSchedule';
import { useLocale } from '@/providers/LocaleProvider';
import { useLocalQuery } from './localQueries';

export function useMedication(id: string): UseQueryResult<Medication | null> {
  return useLocalQuery({
    entities: ['medication'],
    key: ['medication', id],
    read: (database) => findMedication(database, id),
  });
}

export function useMedications(): UseQueryResult<Medication[]> {
  return useLocalQuery({ entities: ['medication'], key: ['medications'], read: listMedications });
}

/** The active medications, the one that is due first at the start. */
export function useMedicationSchedules(): UseQueryResult<MedicationSchedule[]> {
  const { timeZone } = useLocale();
  return useLocalQuery({
    entities: ['medication', 'injection_log'],
    key: ['medicationSchedules', timeZone],
    read: async (database) => sortByDueDate(await listMedicationSchedules(database), timeZone),
  });
}
