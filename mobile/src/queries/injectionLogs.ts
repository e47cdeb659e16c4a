import type { UseInfiniteQueryResult, UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import {
  findInjectionLog,
  findOtherInjection,
  getSiteUsage,
  listInjectionPage,
  type InjectionListEntry,
} from '@/db/repositories/injectionLogs';
import { findMedication, listMedicationSchedules } from '@/db/repositories/medications';
import { saveRecord } from '@/db/writeRecords';
import type { InjectionLog, Medication } from '@/domain/entities';
import type { EntityRecord } from '@/domain/entityNames';
import { sortByDueDate } from '@/domain/injectionSchedule';
import type { SiteUsage } from '@/domain/siteRotation';
import { toLocalDate, toTimestampRange } from '@/domain/timeZones';
import { useAccount } from '@/providers/account';
import { useLocale } from '@/providers/LocaleProvider';
import { useLocalInfiniteQuery, useLocalMutation, useLocalQuery } from './localQueries';

type InjectionRecord = EntityRecord<'injection_log'>;

export interface InjectionFormData {
  /** Null for a new injection. */
  injection: InjectionLog | null;
  /** The active medications by due date, and the injection's own even if it is archived. */
  medications: Medication[];
  /** Without the injection itself. */
  siteUsage: SiteUsage;
}

export function useInjectionList(): UseInfiniteQueryResult<InjectionListEntry[]> {
  return useLocalInfiniteQuery<InjectionListEntry>({
    entities: ['injection_log', 'medication'],
    key: ['injectionList'],
    readPage: listInjectionPage,
  });
}

export function useSiteUsage(): UseQueryResult<SiteUsage> {
  return useLocalQuery({
    entities: ['injection_log'],
    key: ['siteUsage'],
    read: (database) => getSiteUsage(database),
  });
}

export function useInjectionFormData(id: string | undefined): UseQueryResult<InjectionFormData | null> {
  const { timeZone } = useLocale();
  return useLocalQuery({
    entities: ['injection_log', 'medication'],
    key: ['injectionFormData', id, timeZone],
    async read(database) {
      const injection = id === undefined ? null : await findInjectionLog(database, id);
      if (id !== undefined && !injection) return null;
      const schedules = sortByDueDate(await listMedicationSchedules(database), timeZone);
      const medications = schedules.map(({ medication }) => medication);
      const ownMedication = injection && (await findMedication(database, injection.medicationId));
      if (ownMedication?.archived) medications.push(ownMedication);
      return { injection, medications, siteUsage: await getSiteUsage(database, id) };
    },
  });
}

export function useFindSameDayInjection(): (injection: InjectionRecord) => Promise<InjectionLog | null> {
  const { database } = useAccount();
  const { timeZone } = useLocale();
  return (injection) => {
    const date = toLocalDate(injection.injectedAt, timeZone);
    return findOtherInjection(
      database,
      injection,
      toTimestampRange({ startDate: date, endDate: date }, timeZone),
    );
  };
}

/** Saves an injection and makes its dose the medication's default, in one transaction. */
export function useSaveInjectionAsDefault(): UseMutationResult<void, Error, InjectionRecord> {
  return useLocalMutation({
    entities: ['injection_log', 'medication'],
    write: ({ database, now }, injection: InjectionRecord) =>
      database.transaction(async (transaction) => {
        await saveRecord(transaction, 'injection_log', injection, now);
        const medication = await findMedication(transaction, injection.medicationId);
        if (medication)
          await saveRecord(transaction, 'medication', { ...medication, defaultDose: injection.dose }, now);
      }),
  });
}
