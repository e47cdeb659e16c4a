import { bisectRight, range } from 'd3-array';
import { countDaysBetween, type LocalDate } from './dates';
import { SYMPTOM_CODES, type CheckIn, type Severity, type SymptomCode } from './entities';

type SymptomCheckIn = Pick<CheckIn, 'date' | 'symptoms'>;

export interface SymptomCount {
  code: SymptomCode;
  dayCount: number;
  dayCountBySeverity: Record<Severity, number>;
  lastDate: LocalDate;
}

/** Arrays are indexed by the number of days since the latest injection; 0 is the injection day. */
export interface SymptomGrid {
  /** The denominators. 0 means that nothing is known about that day. */
  checkInCounts: number[];
  /** The most frequent symptom first. */
  rows: { code: SymptomCode; dayCounts: number[] }[];
}

const DEFAULT_GRID_DAY_COUNT = 7;
export const MIN_GRID_CHECK_IN_COUNT = 7;

/** Returns the symptoms that occur in `checkIns`, the most frequent first. */
export function countSymptoms(checkIns: SymptomCheckIn[]): SymptomCount[] {
  const countsByCode = new Map<SymptomCode, SymptomCount>();
  for (const { date, symptoms } of checkIns) {
    for (const { code, severity } of symptoms) {
      const count = countsByCode.get(code) ?? {
        code,
        dayCount: 0,
        dayCountBySeverity: { mild: 0, moderate: 0, severe: 0 },
        lastDate: date,
      };
      count.dayCount += 1;
      count.dayCountBySeverity[severity] += 1;
      if (date > count.lastDate) count.lastDate = date;
      countsByCode.set(code, count);
    }
  }
  return SYMPTOM_CODES.flatMap((code) => countsByCode.get(code) ?? []).sort(
    (first, second) => second.dayCount - first.dayCount,
  );
}

/** `injectionDates` is oldest first. Returns null when no injection is on or before `date`. */
export function countDaysSinceInjection(date: LocalDate, injectionDates: LocalDate[]): number | null {
  const injectionDate = injectionDates[bisectRight(injectionDates, date) - 1];
  return injectionDate ? countDaysBetween(injectionDate, date) : null;
}

/**
 * Counts symptoms by day after injection. `injectionDates` is oldest first. Returns null when fewer than
 * `MIN_GRID_CHECK_IN_COUNT` check-ins fall into the `dayCount` days from an injection.
 */
export function calculateSymptomGrid(
  checkIns: SymptomCheckIn[],
  injectionDates: LocalDate[],
  dayCount = DEFAULT_GRID_DAY_COUNT,
): SymptomGrid | null {
  const columns = range(dayCount).map((): SymptomCheckIn[] => []);
  for (const checkIn of checkIns) {
    const dayOffset = countDaysSinceInjection(checkIn.date, injectionDates);
    if (dayOffset !== null) columns[dayOffset]?.push(checkIn);
  }
  const countedCheckIns = columns.flat();
  if (countedCheckIns.length < MIN_GRID_CHECK_IN_COUNT) return null;

  return {
    checkInCounts: columns.map((column) => column.length),
    rows: countSymptoms(countedCheckIns).map(({ code }) => ({
      code,
      dayCounts: columns.map(
        (column) => column.filter(({ symptoms }) => symptoms.some((symptom) => symptom.code === code)).length,
      ),
    })),
  };
}
