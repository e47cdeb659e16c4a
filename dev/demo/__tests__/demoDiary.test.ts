import * as v from 'valibot';
import {
  appointmentSchema,
  checkInSchema,
  injectionLogSchema,
  medicationSchema,
  profileSchema,
  questionSchema,
  weightEntrySchema,
} from '@/domain/entities';
import { generateDemoDiary } from '../demoDiary';

const options = { userId: '6f1c2a9e-3b7d-4c58-9a41-2d0e8f5b7c13', now: '2027-01-08T08:41:00.000Z' };

test('equal options give an equal diary', () => {
  expect(generateDemoDiary(options)).toEqual(generateDemoDiary(options));
});

test('another seed gives other weights', () => {
  const { weightEntries } = generateDemoDiary({ ...options, seed: 2 });

  expect(weightEntries).not.toEqual(generateDemoDiary(options).weightEntries);
});

test.each([1, 6, 181])('every row of a %i-day diary is valid', (dayCount) => {
  const diarySchema = v.object({
    profile: profileSchema,
    medications: v.array(medicationSchema),
    weightEntries: v.array(weightEntrySchema),
    injectionLogs: v.array(injectionLogSchema),
    checkIns: v.array(checkInSchema),
    questions: v.array(questionSchema),
    appointments: v.array(appointmentSchema),
  });

  expect(v.safeParse(diarySchema, generateDemoDiary({ ...options, dayCount })).issues).toBeUndefined();
});

test('a diary that ends at night has no weight in the future', () => {
  const now = '2027-01-08T00:10:00.000Z';

  expect(generateDemoDiary({ ...options, now }).weightEntries.at(-1)?.measuredAt).toBe(now);
});

test('ten years of daily entries have a weight and a check-in per day and an injection per week', () => {
  const diary = generateDemoDiary({ ...options, dayCount: 3650, hasDailyEntries: true });

  expect(diary.weightEntries).toHaveLength(3650);
  expect(diary.checkIns).toHaveLength(3650);
  expect(diary.injectionLogs).toHaveLength(521);
});
