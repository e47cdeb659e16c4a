import { ascending, bisector, group, least, max, pairs } from 'd3-array';
import { addDays, countDaysBetween, DAY_MS, type LocalDate } from './dates';
import type { InjectionLog, Medication, WeightEntry } from './entities';
import { combineDateAndTime, toLocalDate } from './timeZones';

export type WeightMeasurement = Pick<WeightEntry, 'measuredAt' | 'weightKg'>;
type DoseInjection = Pick<InjectionLog, 'medicationId' | 'injectedAt' | 'dose'>;

/** A run of consecutive injections of one medication with the same dose. */
export interface DosePeriod {
  medicationId: string;
  medicationName: string;
  /** As typed for the period's first injection. */
  dose: string;
  startDate: LocalDate;
  /** Inclusive. Today for an ongoing period. */
  endDate: LocalDate;
  lastInjectionDate: LocalDate;
  isOngoing: boolean;
  injectionCount: number;
  /** Includes the gap to the next period. Null when no injection follows the first one. */
  longestGapDays: number | null;
  /** Null unless two different entries lie near the period's start and end. */
  weightChange: { startKg: number; endKg: number } | null;
}

export interface DosePeriodInput {
  medications: Medication[];
  /** Oldest first. */
  injections: DoseInjection[];
  /** Oldest first. */
  weights: WeightMeasurement[];
  today: LocalDate;
  timeZone: string;
}

/** With weekly weighing, every date has an entry within this distance. */
const MAX_WEIGHT_DISTANCE_MS = 4 * DAY_MS;
/** A longer gap is a pause: the period then ends one interval after its last injection. */
const MAX_CONTINUOUS_INTERVAL_COUNT = 2;

const weightBisector = bisector((weight: WeightMeasurement) => weight.measuredAt);

function normalizeDose(dose: string): string {
  return dose.toLowerCase().replace(/\s/g, '').replace(/,/g, '.');
}

export function isSameDose(first: string, second: string): boolean {
  return first === second || normalizeDose(first) === normalizeDose(second);
}

interface DoseRun {
  dose: string;
  startDate: LocalDate;
  injectionDates: LocalDate[];
}

function splitByDose(injections: DoseInjection[], timeZone: string): DoseRun[] {
  const runs: DoseRun[] = [];
  for (const { dose, injectedAt } of injections) {
    const date = toLocalDate(injectedAt, timeZone);
    const run = runs.at(-1);
    if (run && isSameDose(run.dose, dose)) run.injectionDates.push(date);
    else runs.push({ dose, startDate: date, injectionDates: [date] });
  }
  return runs;
}

function findWeightNear(date: LocalDate, { weights, timeZone }: DosePeriodInput): WeightMeasurement | null {
  const noon = combineDateAndTime(date, '12:00', timeZone);
  const getDistanceMs = ({ measuredAt }: WeightMeasurement): number =>
    Math.abs(Date.parse(measuredAt) - Date.parse(noon));
  const nextIndex = weightBisector.left(weights, noon);
  const nearest = least(weights.slice(Math.max(nextIndex - 1, 0), nextIndex + 1), getDistanceMs);
  return nearest && getDistanceMs(nearest) <= MAX_WEIGHT_DISTANCE_MS ? nearest : null;
}

function createDosePeriod(
  medication: Medication,
  { dose, startDate, injectionDates }: DoseRun,
  nextStartDate: LocalDate | undefined,
  input: DosePeriodInput,
): DosePeriod {
  const lastInjectionDate = injectionDates.at(-1) ?? startDate;
  const isContinuous =
    countDaysBetween(lastInjectionDate, nextStartDate ?? input.today) <=
    medication.intervalDays * MAX_CONTINUOUS_INTERVAL_COUNT;
  const isDiscontinued = !nextStartDate && medication.archived;

  let endDate = nextStartDate ? addDays(nextStartDate, -1) : input.today;
  const intervalEndDate = addDays(lastInjectionDate, medication.intervalDays - 1);
  if ((!isContinuous || isDiscontinued) && intervalEndDate < endDate) endDate = intervalEndDate;
  if (endDate < lastInjectionDate) endDate = lastInjectionDate;

  // Adjacent periods share one entry at their boundary, so their changes add up.
  const startWeight = findWeightNear(startDate, input);
  const endWeight = findWeightNear(addDays(endDate, 1), input);
  const gapDates = nextStartDate ? [...injectionDates, nextStartDate] : injectionDates;
  return {
    medicationId: medication.id,
    medicationName: medication.name,
    dose,
    startDate,
    endDate,
    lastInjectionDate,
    isOngoing: !nextStartDate && isContinuous && !isDiscontinued,
    injectionCount: injectionDates.length,
    longestGapDays: max(pairs(gapDates, countDaysBetween)) ?? null,
    weightChange:
      startWeight && endWeight && startWeight !== endWeight
        ? { startKg: startWeight.weightKg, endKg: endWeight.weightKg }
        : null,
  };
}

/** Returns the dose periods of all medications, ordered by start date. */
export function listDosePeriods(input: DosePeriodInput): DosePeriod[] {
  const injectionsByMedicationId = group(input.injections, (injection) => injection.medicationId);
  return input.medications
    .flatMap((medication) => {
      const runs = splitByDose(injectionsByMedicationId.get(medication.id) ?? [], input.timeZone);
      return runs.map((run, index) => createDosePeriod(medication, run, runs[index + 1]?.startDate, input));
    })
    .sort((first, second) => ascending(first.startDate, second.startDate));
}
