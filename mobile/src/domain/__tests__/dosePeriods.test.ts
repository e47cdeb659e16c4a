import { isSameDose, listDosePeriods, type DosePeriodInput } from '../dosePeriods';

const medication = {
  id: 'a',
  name: 'Semaglutide',
  defaultDose: '1 mg',
  intervalDays: 7,
  archived: false,
  updatedAt: '2027-01-01T00:00:00.000Z',
};

function createInjection(date: string, dose = '1 mg', medicationId = 'a') {
  return { medicationId, injectedAt: `${date}T18:00:00.000Z`, dose };
}

function createWeight(date: string, weightKg: number) {
  return { measuredAt: `${date}T06:00:00.000Z`, weightKg };
}

function listPeriods(input: Partial<DosePeriodInput>) {
  const defaults = { medications: [medication], injections: [], weights: [], today: '2027-01-20' };
  return listDosePeriods({ ...defaults, timeZone: 'Europe/Berlin', ...input });
}

test.each([
  ['2,5 mg', '2.5MG', true],
  ['2,5 mg', '25 mg', false],
])('compares the doses %j and %j as %j', (first, second, expected) => {
  expect(isSameDose(first, second)).toBe(expected);
});

test('a dose change ends a period on the day before', () => {
  const injections = [
    createInjection('2027-01-03', '0,25 mg'),
    createInjection('2027-01-10', '0.25mg'),
    createInjection('2027-01-19', '0,5 mg'),
  ];

  expect(listPeriods({ injections })).toMatchObject([
    { dose: '0,25 mg', startDate: '2027-01-03', endDate: '2027-01-18', injectionCount: 2, isOngoing: false },
    { dose: '0,5 mg', startDate: '2027-01-19', endDate: '2027-01-20', injectionCount: 1, isOngoing: true },
  ]);
});

test('a pause before a dose change counts as a gap and not as part of the period', () => {
  const injections = [createInjection('2026-10-04'), createInjection('2027-01-17', '0.25 mg')];

  expect(listPeriods({ injections })[0]).toMatchObject({ endDate: '2026-10-10', longestGapDays: 105 });
});

test('the last period of an archived medication ends one interval after its last injection', () => {
  const periods = listPeriods({
    medications: [{ ...medication, archived: true }],
    injections: [createInjection('2027-01-10')],
  });

  expect(periods).toMatchObject([{ endDate: '2027-01-16', isOngoing: false, longestGapDays: null }]);
});

test('injections of another medication do not interrupt a period', () => {
  const periods = listPeriods({
    medications: [medication, { ...medication, id: 'b' }],
    injections: [
      createInjection('2027-01-03'),
      createInjection('2027-01-05', '5 mg', 'b'),
      createInjection('2027-01-10'),
    ],
  });

  expect(periods).toMatchObject([
    { medicationId: 'a', injectionCount: 2 },
    { medicationId: 'b', injectionCount: 1 },
  ]);
});

test('a period never ends before it starts', () => {
  const injections = [createInjection('2027-01-17'), createInjection('2027-01-17', '2 mg')];

  expect(listPeriods({ injections })[0]).toMatchObject({ startDate: '2027-01-17', endDate: '2027-01-17' });
});

describe('weight change', () => {
  const injections = [createInjection('2027-01-03'), createInjection('2027-01-17')];

  test('uses the entries nearest to the start and the end', () => {
    const weights = [
      createWeight('2026-12-31', 95),
      createWeight('2027-01-04', 94),
      createWeight('2027-01-12', 93),
      createWeight('2027-01-19', 92),
    ];

    expect(listPeriods({ injections, weights })[0]?.weightChange).toEqual({ startKg: 94, endKg: 92 });
  });

  test('is null without an entry near the start', () => {
    const weights = [createWeight('2026-12-01', 99), createWeight('2027-01-19', 92)];

    expect(listPeriods({ injections, weights })[0]?.weightChange).toBeNull();
  });
});
