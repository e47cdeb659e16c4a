import { group, median, pairs } from 'd3-array';
import { DAY_MS } from '../dates';
import type { WeightMeasurement } from '../dosePeriods';
import type { InjectionLog, Medication, MedicationData } from '../entities';
import { MAX_INTERVAL_DAYS, MIN_INTERVAL_DAYS } from '../limits';
import { toLocalDate } from '../timeZones';
import type { CsvContent, ImportedInjection } from './csvTypes';
import { toMedicationKey } from './injectionCells';

export interface ExistingEntries {
  medications: Medication[];
  weights: WeightMeasurement[];
  injections: Pick<InjectionLog, 'medicationId' | 'injectedAt'>[];
}

/** What a file adds to the diary. */
export interface ImportPlan extends Pick<CsvContent, 'weights' | 'injections'> {
  newMedications: MedicationData[];
  /** Entries that the diary already has or that the file repeats. */
  duplicateCount: number;
}

/** Covers a weight that was rounded to one decimal, or converted between kg and lb. */
const MAX_DUPLICATE_DIFFERENCE_KG = 0.055;
const DEFAULT_INTERVAL_DAYS = 7;

/** Prefers an active medication to an archived one of the same name. */
export function findMedicationByName(medications: Medication[], name: string): Medication | undefined {
  const matches = medications.filter(
    (medication) => toMedicationKey(medication.name) === toMedicationKey(name),
  );
  return matches.find(({ archived }) => !archived) ?? matches[0];
}

/** A new medication is archived, so that old history starts no reminders. */
function deriveMedication(injections: ImportedInjection[]): MedicationData {
  const gapsInDays = pairs(
    injections,
    (first, second) => (Date.parse(second.injectedAt) - Date.parse(first.injectedAt)) / DAY_MS,
  );
  const typicalGap = Math.round(median(gapsInDays) ?? 0);
  return {
    name: injections[0]?.medicationName ?? '',
    defaultDose: injections.at(-1)?.dose ?? '',
    intervalDays:
      typicalGap >= MIN_INTERVAL_DAYS && typicalGap <= MAX_INTERVAL_DAYS ? typicalGap : DEFAULT_INTERVAL_DAYS,
    archived: true,
  };
}

/** Compares by local day, because many files have no time and users type times from memory. */
export function planImport(content: CsvContent, existing: ExistingEntries, timeZone: string): ImportPlan {
  const weightsByDate = group(existing.weights, ({ measuredAt }) => toLocalDate(measuredAt, timeZone));
  const weights = content.weights.filter(({ measuredAt, weightKg }) => {
    const sameDayWeights = weightsByDate.get(toLocalDate(measuredAt, timeZone)) ?? [];
    return sameDayWeights.every((other) => Math.abs(other.weightKg - weightKg) > MAX_DUPLICATE_DIFFERENCE_KG);
  });

  const injectionsByDate = group(existing.injections, ({ injectedAt }) => toLocalDate(injectedAt, timeZone));
  const keysById = new Map(existing.medications.map(({ id, name }) => [id, toMedicationKey(name)]));
  const injections = content.injections.filter(({ injectedAt, medicationName }) => {
    const sameDayInjections = injectionsByDate.get(toLocalDate(injectedAt, timeZone)) ?? [];
    return sameDayInjections.every(
      ({ medicationId }) => keysById.get(medicationId) !== toMedicationKey(medicationName),
    );
  });

  const injectionsByMedication = group(injections, ({ medicationName }) => toMedicationKey(medicationName));
  const fileEntryCount = content.weights.length + content.injections.length + content.repeatedCount;
  return {
    weights,
    injections,
    newMedications: [...injectionsByMedication.values()]
      .map(deriveMedication)
      .filter(({ name }) => !findMedicationByName(existing.medications, name)),
    duplicateCount: fileEntryCount - weights.length - injections.length,
  };
}
