import * as fc from 'fast-check';
import { createCheckInId } from '@/domain/checkInId';
import { addDays, toTimestamp } from '@/domain/dates';
import { INJECTION_SITES, SCALE_LEVELS, SEVERITIES, SYMPTOM_CODES } from '@/domain/entities';
import type { DiaryRows } from '@etappe/dev/accounts/createAccount';

const id = fc.uuid({ version: 4 });
const time = fc.integer({ min: Date.parse('2000-01-02'), max: Date.parse('2027-01-01') }).map(toTimestamp);
const text = fc.string({ unit: 'binary', maxLength: 25 }).map((value) => `x${value.replaceAll('\0', '')}`);
const note = fc.option(text);
const level = fc.constantFrom(...SCALE_LEVELS);
const symptom = fc.record({
  code: fc.constantFrom(...SYMPTOM_CODES),
  severity: fc.constantFrom(...SEVERITIES),
});

function createRowsArbitrary<Data extends object>(data: fc.Arbitrary<Data>) {
  const row = fc
    .tuple(id, time, data)
    .map(([rowId, updatedAt, fields]) => ({ id: rowId, updatedAt, ...fields }));
  return fc.uniqueArray(row, { selector: (value) => value.id });
}

const rowLists = fc.record({
  medications: createRowsArbitrary(
    fc.record({
      name: text,
      defaultDose: text,
      intervalDays: fc.integer({ min: 1, max: 28 }),
      archived: fc.boolean(),
    }),
  ),
  weightEntries: createRowsArbitrary(
    fc.record({
      measuredAt: time,
      weightKg: fc.integer({ min: 2000, max: 40_000 }).map((value) => value / 100),
      note,
    }),
  ),
  injectionLogs: createRowsArbitrary(
    fc.record({
      medicationId: id,
      injectedAt: time,
      dose: text,
      site: fc.constantFrom(null, ...INJECTION_SITES),
      note,
    }),
  ),
  checkIns: createRowsArbitrary(
    fc.record({
      mood: level,
      energy: level,
      symptoms: fc.uniqueArray(symptom, { selector: ({ code }) => code }),
      note,
    }),
  ),
  questions: createRowsArbitrary(
    fc.record({ text, status: fc.constantFrom('open', 'answered'), answer: note, createdAt: time }),
  ),
  appointments: createRowsArbitrary(fc.record({ scheduledAt: time, practiceName: note, note })),
});

/** Generates a function of the user ID, because check-in IDs depend on it. */
export const diaryArbitrary = rowLists.map((lists) => (userId: string): DiaryRows => ({
  ...lists,
  checkIns: lists.checkIns.map((checkIn, index) => {
    const date = addDays('2026-01-01', index);
    return { ...checkIn, date, id: createCheckInId(userId, date) };
  }),
}));
