import type { UseQueryResult } from '@tanstack/react-query';
import * as v from 'valibot';
import { defineLocalValue } from '@/db/localValues';
import { findNextAppointment } from '@/db/repositories/appointments';
import { readRangeAnchors, summarizeRange, type RangeSummary } from '@/db/repositories/report';
import type { DateRange } from '@/domain/dates';
import type { Appointment } from '@/domain/entities';
import { ENTITY_NAMES } from '@/domain/entityNames';
import { DEFAULT_REPORT_SECTIONS, getPresetRange, REPORT_SECTIONS, type RangeAnchors } from '@/domain/report';
import { getDayStart } from '@/domain/timeZones';
import { useLocale } from '@/providers/LocaleProvider';
import { useLocalQuery } from './localQueries';

export const reportSectionsValue = defineLocalValue(
  'report.sections',
  v.array(v.picklist(REPORT_SECTIONS)),
  DEFAULT_REPORT_SECTIONS,
);

export interface PracticeOverview extends RangeAnchors, RangeSummary {
  nextAppointment: Appointment | null;
}

/** Summarises the entries since the last appointment, or all of them when there is none. */
export function usePracticeOverview(): UseQueryResult<PracticeOverview> {
  const { today, timeZone } = useLocale();
  return useLocalQuery({
    entities: ENTITY_NAMES,
    key: ['practiceOverview', today, timeZone],
    async read(database) {
      const anchors = await readRangeAnchors(database, today, timeZone);
      return {
        ...anchors,
        ...(await summarizeRange(database, getPresetRange('sinceAppointment', anchors), timeZone)),
        nextAppointment: await findNextAppointment(database, getDayStart(today, timeZone)),
      };
    },
    keepsPreviousData: true,
  });
}

export function useRangeAnchors(): UseQueryResult<RangeAnchors> {
  const { today, timeZone } = useLocale();
  return useLocalQuery({
    entities: ENTITY_NAMES,
    key: ['rangeAnchors', today, timeZone],
    read: (database) => readRangeAnchors(database, today, timeZone),
    keepsPreviousData: true,
  });
}

export function useRangeSummary(range: DateRange): UseQueryResult<RangeSummary> {
  const { timeZone } = useLocale();
  return useLocalQuery({
    entities: ['weight_entry', 'injection_log', 'check_in', 'question'],
    key: ['rangeSummary', range, timeZone],
    read: (database) => summarizeRange(database, range, timeZone),
    keepsPreviousData: true,
  });
}
