import { createCheckInId } from '@/domain/checkInId';
import type { CheckIn, InjectionLog, Medication, WeightEntry } from '@/domain/entities';
import { combineDateAndTime } from '@/domain/timeZones';
import { fakeRandom } from '@etappe/dev/fakes/random';

const updatedAt = '2026-07-01T10:00:00.000Z';

/** Converts `2027-01-08` (at 07:30) or `2027-01-08 20:00` in Europe/Berlin. */
export function parseBerlinTime(text: string) {
  return combineDateAndTime(text.slice(0, 10), text.slice(11) || '07:30', 'Europe/Berlin');
}

export function createWeightEntry(berlinTime: string, weightKg: number): WeightEntry {
  return {
    id: fakeRandom.createId(),
    updatedAt,
    measuredAt: parseBerlinTime(berlinTime),
    weightKg,
    note: null,
  };
}

export function createMedication(values: Partial<Medication> = {}): Medication {
  return {
    id: fakeRandom.createId(),
    updatedAt,
    name: 'Semaglutide',
    defaultDose: '0,25 mg',
    intervalDays: 7,
    archived: false,
    ...values,
  };
}

export function createInjection(
  medication: Medication,
  berlinTime: string,
  values: Partial<InjectionLog> = {},
): InjectionLog {
  return {
    id: fakeRandom.createId(),
    updatedAt,
    medicationId: medication.id,
    injectedAt: parseBerlinTime(berlinTime),
    dose: medication.defaultDose,
    site: 'abdomen_left',
    note: null,
    ...values,
  };
}

export function createCheckIn(userId: string, date: string, values: Partial<CheckIn> = {}): CheckIn {
  return {
    id: createCheckInId(userId, date),
    updatedAt,
    date,
    mood: 3,
    energy: 3,
    symptoms: [],
    note: null,
    ...values,
  };
}

/** Returns one medication with an injection at each of `berlinTimes`. */
export function createTherapy(...berlinTimes: string[]) {
  const medication = createMedication();
  return {
    medications: [medication],
    injectionLogs: berlinTimes.map((time) => createInjection(medication, time)),
  };
}
