import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import * as v from 'valibot';
import { defineLocalValue } from '@/db/localValues';
import {
  findEarliestWeightEntry,
  findLatestWeightEntry,
  findPreviousWeightEntry,
  findWeightEntry,
  listWeightMeasurements,
  listWeightPage,
  type WeightListEntry,
} from '@/db/repositories/weightEntries';
import { DAY_MS, toTimestamp, type Timestamp } from '@/domain/dates';
import type { WeightMeasurement } from '@/domain/dosePeriods';
import type { WeightEntry } from '@/domain/entities';
import { getDayStart } from '@/domain/timeZones';
import { CHART_PERIODS, getPeriodStartDate, type ChartPeriod } from '@/domain/weightProgress';
import { useLocale } from '@/providers/LocaleProvider';
import { useLocalInfiniteQuery, useLocalQuery } from './localQueries';

export interface WeightSummary {
  earliest: WeightEntry;
  latest: WeightEntry;
  /** The weeks up to the latest entry, oldest first. */
  recent: WeightMeasurement[];
}

const entities = ['weight_entry'] as const;
const RECENT_SPAN_MS = 56 * DAY_MS;
const MAX_RECENT_ENTRY_COUNT = 60;

export const storedChartPeriod = defineLocalValue('weight.chartPeriod', v.picklist(CHART_PERIODS), '6M');

export function useWeightEntry(id: string): UseQueryResult<WeightEntry | null> {
  return useLocalQuery({
    entities,
    key: ['weightEntry', id],
    read: (database) => findWeightEntry(database, id),
  });
}

export function usePreviousWeightEntry(
  id: string,
  measuredAt: Timestamp,
): UseQueryResult<WeightEntry | null> {
  return useLocalQuery({
    entities,
    key: ['previousWeightEntry', id, measuredAt],
    read: (database) => findPreviousWeightEntry(database, id, measuredAt),
    keepsPreviousData: true,
  });
}

/** The weight with which the form for a new entry opens. */
export function useWeightPrefill(): UseQueryResult<{ latestKg: number | null }> {
  return useLocalQuery({
    entities,
    key: ['weightPrefill'],
    read: async (database) => ({ latestKg: (await findLatestWeightEntry(database))?.weightKg ?? null }),
  });
}

export function useWeightList(): UseInfiniteQueryResult<WeightListEntry[]> {
  return useLocalInfiniteQuery<WeightListEntry>({ entities, key: ['weightList'], readPage: listWeightPage });
}

export function usePeriodWeights(period: ChartPeriod): UseQueryResult<WeightMeasurement[]> {
  const { today, timeZone } = useLocale();
  const since = period === 'all' ? null : getDayStart(getPeriodStartDate(period, today), timeZone);
  return useLocalQuery({
    entities,
    key: ['periodWeights', since],
    read: (database) => listWeightMeasurements(database, since),
    keepsPreviousData: true,
  });
}

export function useWeightSummary(): UseQueryResult<WeightSummary | null> {
  return useLocalQuery({
    entities,
    key: ['weightSummary'],
    async read(database) {
      const [earliest, newestEntries] = await Promise.all([
        findEarliestWeightEntry(database),
        listWeightPage(database, null, MAX_RECENT_ENTRY_COUNT),
      ]);
      const [latest] = newestEntries;
      if (!earliest || !latest) return null;
      const since = toTimestamp(Date.parse(latest.measuredAt) - RECENT_SPAN_MS);
      const recent = newestEntries.filter(({ measuredAt }) => measuredAt >= since).reverse();
      return { earliest, latest, recent };
    },
  });
}
