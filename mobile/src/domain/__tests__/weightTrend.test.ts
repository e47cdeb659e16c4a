import { range } from 'd3-array';
import { DAY_MS } from '../dates';
import { calculateWeightTrend } from '../weightTrend';

function createSamples(dayIndexes: number[], getWeightKg: (dayIndex: number) => number) {
  return dayIndexes.map((dayIndex) => ({ epochMs: dayIndex * DAY_MS, weightKg: getWeightKg(dayIndex) }));
}

test('returns null for six entries', () => {
  expect(calculateWeightTrend(createSamples(range(6), () => 90))).toBeNull();
});

test('returns null for entries that are each a month apart', () => {
  expect(calculateWeightTrend(createSamples(range(0, 360, 30), () => 90))).toBeNull();
});

test('does not lag behind a steady loss', () => {
  const trend = calculateWeightTrend(createSamples(range(61), (dayIndex) => 100 - dayIndex / 10));

  expect(trend?.[0]?.at(-1)?.weightKg).toBeCloseTo(94);
});

test('averages daily noise', () => {
  const trend = calculateWeightTrend(createSamples(range(60), (dayIndex) => (dayIndex % 2 ? 91 : 89)));

  expect(new Set(trend?.flat().map(({ weightKg }) => Math.round(weightKg)))).toEqual(new Set([90]));
});

test('entries before a long gap do not affect the average after it', () => {
  const samples = createSamples([...range(10), ...range(40, 50)], (dayIndex) => (dayIndex < 10 ? 100 : 90));

  const segmentValues = calculateWeightTrend(samples)?.map(
    (segment) => new Set(segment.map(({ weightKg }) => weightKg)),
  );

  expect(segmentValues).toEqual([new Set([100]), new Set([90])]);
});
