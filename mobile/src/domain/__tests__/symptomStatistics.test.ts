import type { Symptom } from '../entities';
import { calculateSymptomGrid, countDaysSinceInjection, countSymptoms } from '../symptomStatistics';

const mildNausea: Symptom = { code: 'nausea', severity: 'mild' };
const injectionDates = ['2027-01-03', '2027-01-10'];

function createCheckIn(day: number, ...symptoms: Symptom[]) {
  return { date: `2027-01-${String(day).padStart(2, '0')}`, symptoms };
}

test('counts days per symptom and severity, the most frequent symptom first', () => {
  const counts = countSymptoms([
    createCheckIn(5, { code: 'fatigue', severity: 'severe' }),
    createCheckIn(4, mildNausea, { code: 'fatigue', severity: 'mild' }),
  ]);

  expect(counts).toEqual([
    {
      code: 'fatigue',
      dayCount: 2,
      dayCountBySeverity: { mild: 1, moderate: 0, severe: 1 },
      lastDate: '2027-01-05',
    },
    {
      code: 'nausea',
      dayCount: 1,
      dayCountBySeverity: { mild: 1, moderate: 0, severe: 0 },
      lastDate: '2027-01-04',
    },
  ]);
});

test.each([
  ['2027-01-02', null],
  ['2027-01-09', 6],
  ['2027-01-10', 0],
])('counts the days from the latest injection to %s as %j', (date, expected) => {
  expect(countDaysSinceInjection(date, injectionDates)).toBe(expected);
});

test('a day without a check-in does not count as free of symptoms', () => {
  const checkIns = [createCheckIn(4, mildNausea), ...[3, 5, 6, 10, 12, 13].map((day) => createCheckIn(day))];

  expect(calculateSymptomGrid(checkIns, injectionDates)).toEqual({
    checkInCounts: [2, 1, 2, 2, 0, 0, 0],
    rows: [{ code: 'nausea', dayCounts: [0, 1, 0, 0, 0, 0, 0] }],
  });
});

test('returns no grid when too few check-ins are within a week after an injection', () => {
  const checkIns = [1, 2, 4, 20, 21, 22, 23, 24].map((day) => createCheckIn(day, mildNausea));

  expect(calculateSymptomGrid(checkIns, injectionDates)).toBeNull();
});
