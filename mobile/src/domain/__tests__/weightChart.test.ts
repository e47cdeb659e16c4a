import { range } from 'd3-array';
import * as fc from 'fast-check';
import { addDays } from '../dates';
import { calculateDateTicks } from '../dateTicks';
import type { DosePeriod } from '../dosePeriods';
import { calculateWeightChart, type WeightChartInput } from '../weightChart';

const START_DATE = '2026-01-01';
const layout = { unit: 'kg', timeZone: 'UTC', width: 366, height: 200 } as const;

function createEntry(dayIndex: number, weightKg = 90) {
  return { measuredAt: `${addDays(START_DATE, dayIndex)}T00:00:00.000Z`, weightKg };
}

function createPeriod(
  medicationId: string,
  startDayIndex: number,
  lastInjectionDayIndex: number,
): DosePeriod {
  return {
    medicationId,
    medicationName: medicationId,
    dose: '1 mg',
    startDate: addDays(START_DATE, startDayIndex),
    lastInjectionDate: addDays(START_DATE, lastInjectionDayIndex),
    endDate: addDays(START_DATE, lastInjectionDayIndex + 6),
    isOngoing: false,
    injectionCount: 2,
    longestGapDays: 7,
    weightChange: null,
  };
}

function calculateChart(entries: WeightChartInput['entries'], input: Partial<WeightChartInput> = {}) {
  const chart = calculateWeightChart({ ...layout, entries, ...input });
  if (!chart) throw new Error(`Expected a chart for ${entries.length} entries`);
  return chart;
}

test('returns null for one entry', () => {
  expect(calculateWeightChart({ ...layout, entries: [createEntry(0)] })).toBeNull();
});

test('two equal entries give a finite line on a padded axis with distinct labels', () => {
  const chart = calculateChart([createEntry(0, 88), createEntry(1, 88)]);

  expect(chart.linePath).toBe('M0,85.7L366,85.7');
  expect(chart.valueTicks.map(({ value }) => value)).toEqual([86, 87, 88, 89]);
});

test('the value axis uses the given unit', () => {
  const chart = calculateChart([createEntry(0, 90), createEntry(1, 100)], { unit: 'lb' });

  expect(chart.valueTicks.map(({ value }) => value)).toEqual([195, 200, 205, 210, 215, 220]);
});

test('horizontal distance is proportional to time', () => {
  const chart = calculateChart([createEntry(0, 90), createEntry(1, 91), createEntry(366, 92)]);

  expect(chart.dots.map(({ x }) => x)).toEqual([0, 1, 366]);
});

test('the line never leaves the range of the entries', async () => {
  const entryArbitrary = fc.tuple(fc.integer({ min: 0, max: 120 }), fc.integer({ min: 20, max: 400 }));
  const property = fc.property(
    fc.array(entryArbitrary, { minLength: 2, maxLength: 40, size: 'max' }),
    (tuples) => {
      const chart = calculateChart(tuples.sort(([a], [b]) => a - b).map((tuple) => createEntry(...tuple)));
      const entryYs = chart.dots.map(({ y }) => y);
      // A Bézier curve stays within the hull of its control points.
      const coordinates = chart.linePath
        .split(/[MLCZ,]+/)
        .filter(Boolean)
        .map(Number);
      const controlYs = coordinates.filter((_, index) => index % 2 === 1);

      expect(Math.min(...controlYs)).toBeGreaterThanOrEqual(Math.min(...entryYs) - 0.1);
      expect(Math.max(...controlYs)).toBeLessThanOrEqual(Math.max(...entryYs) + 0.1);
    },
  );

  await fc.assert(property, { seed: 1 });
});

test('a long gap interrupts the moving average and gets a connector', () => {
  const chart = calculateChart([...range(10), ...range(357, 367)].map((dayIndex) => createEntry(dayIndex)));

  expect(chart.linePath.match(/M/g)).toHaveLength(2);
  expect(chart.gapPath).toBe('M9,85.7L357,85.7');
});

test.each([99, 81])('downsampling ten years of 90 kg keeps one day of %i kg', (peakKg) => {
  const entries = range(3650).map((dayIndex) => createEntry(dayIndex, dayIndex === 1234 ? peakKg : 90));

  const { dots } = calculateChart(entries);

  expect(dots.length).toBeLessThan(200);
  expect(dots.map(({ entry }) => entry.weightKg)).toContain(peakKg);
});

test.each([
  [-20, 91],
  [160, 92],
  [900, 93],
])('the point nearest to x = %i is the entry of %i kg', (x, expectedKg) => {
  const chart = calculateChart([createEntry(0, 91), createEntry(100, 92), createEntry(366, 93)]);

  expect(chart.findNearestPoint(x)?.entry.weightKg).toBe(expectedKg);
});

describe('dose bands', () => {
  const entries = [createEntry(0), createEntry(366)];

  test('are clipped to the time axis', () => {
    const dosePeriods = [createPeriod('a', -90, -60), createPeriod('a', -30, 176)];

    expect(calculateChart(entries, { dosePeriods }).doseBands).toMatchObject([{ x: 0, width: 183 }]);
  });

  test('of concurrent medications get separate lanes', () => {
    const dosePeriods = [createPeriod('a', 0, 100), createPeriod('b', 50, 200)];

    expect(calculateChart(entries, { dosePeriods })).toMatchObject({
      laneCount: 2,
      doseBands: [{ laneIndex: 0 }, { laneIndex: 1 }],
    });
  });

  test('of successive medications share a lane without overlapping', () => {
    const dosePeriods = [createPeriod('a', 0, 180), createPeriod('b', 183, 200)];

    expect(calculateChart(entries, { dosePeriods }).doseBands).toMatchObject([
      { laneIndex: 0, x: 0, width: 183 },
      { laneIndex: 0, x: 183 },
    ]);
  });
});

test.each([
  ['2026-01-28', 'day', ['2026-01-05', '2026-01-12', '2026-01-19', '2026-01-26']],
  ['2026-04-20', 'month', ['2026-02-01', '2026-03-01', '2026-04-01']],
  ['2033-06-01', 'year', ['2028-01-01', '2030-01-01', '2032-01-01']],
])('a time axis from 2026-01-05 to %s has %s ticks', (endDate, granularity, dates) => {
  expect(calculateDateTicks({ startDate: '2026-01-05', endDate }, 5)).toEqual({ granularity, dates });
});
