import { bisector, extent, greatest, group, least, max, pairs, range, tickStep } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';
import { addDays, toTimestamp, type DateRange, type LocalDate } from './dates';
import { calculateDateTicks, type DateGranularity } from './dateTicks';
import { calculateDoseBands, type DoseBand } from './doseBands';
import type { DosePeriod, WeightMeasurement } from './dosePeriods';
import { getDayStart, toLocalDate, toTimestampRange } from './timeZones';
import { convertFromKg, type WeightUnit } from './units';
import { calculateWeightTrend, type WeightSample } from './weightTrend';

export interface WeightChartInput {
  /** Oldest first. */
  entries: WeightMeasurement[];
  dosePeriods?: DosePeriod[];
  /** The time axis. The default runs from the first entry to the last. */
  dateRange?: DateRange;
  unit: WeightUnit;
  timeZone: string;
  /** The plot area without its labels. The origin is its top left corner. */
  width: number;
  height: number;
  maxDateTickCount?: number;
}

interface Position {
  x: number;
  y: number;
}

export interface ChartPoint extends Position {
  entry: WeightMeasurement;
}

export interface WeightChartGeometry {
  /** Every entry, for `findNearestPoint`. */
  points: ChartPoint[];
  /** The entries to draw: the highest and the lowest of each narrow column. */
  dots: ChartPoint[];
  /** Whether the line is the moving average or runs through the entries. */
  hasTrend: boolean;
  linePath: string;
  areaPath: string;
  /** Straight connectors across the gaps of the moving average, to be drawn dashed. */
  gapPath: string;
  /** Values are whole numbers in the input's unit. */
  valueTicks: { value: number; y: number }[];
  dateTicks: { date: LocalDate; x: number }[];
  dateGranularity: DateGranularity;
  doseBands: DoseBand[];
  laneCount: number;
}

const MIN_ENTRY_COUNT = 2;
const DEFAULT_MAX_DATE_TICK_COUNT = 6;
const VALUE_TICK_COUNT = 4;
/** Keeps the tick step at 1 or more, and daily noise from filling the chart's height. */
const MIN_VALUE_SPAN = 3;
const VALUE_PADDING_RATIO = 0.08;
const DOT_COLUMN_WIDTH = 4;

const getX = (position: Position): number => position.x;
const getY = (position: Position): number => position.y;
const pointBisector = bisector(getX);

function calculateValueAxis(values: number[]): { domain: [number, number]; ticks: number[] } {
  const [minValue = 0, maxValue = 0] = extent(values);
  const span = maxValue - minValue;
  const padding = Math.max(span * VALUE_PADDING_RATIO, (MIN_VALUE_SPAN - span) / 2);
  const top = maxValue + padding;
  const step = tickStep(minValue - padding, top, VALUE_TICK_COUNT);
  const bottom = Math.floor((minValue - padding) / step) * step;
  return { domain: [bottom, top], ticks: range(bottom, top, step) };
}

function calculateTimeDomain(samples: WeightSample[], input: WeightChartInput): [number, number] {
  if (input.dateRange) {
    const { start, end } = toTimestampRange(input.dateRange, input.timeZone);
    return [Date.parse(start), Date.parse(end) - 1];
  }
  const [startMs = 0, endMs = 0] = extent(samples, (sample) => sample.epochMs);
  return [startMs, endMs];
}

function downsamplePoints(points: ChartPoint[]): ChartPoint[] {
  const columns = group(points, (point) => Math.floor(point.x / DOT_COLUMN_WIDTH));
  return [...columns.values()].flatMap((column) => {
    const extremes = [least(column, getY), greatest(column, getY)];
    return column.filter((point) => extremes.includes(point));
  });
}

/** Returns null for fewer than two entries. */
export function calculateWeightChart(input: WeightChartInput): WeightChartGeometry | null {
  const { entries, dosePeriods = [], unit, timeZone, width, height } = input;
  if (entries.length < MIN_ENTRY_COUNT) return null;

  const samples = entries.map((entry) => ({
    entry,
    epochMs: Date.parse(entry.measuredAt),
    weightKg: entry.weightKg,
  }));
  const [startMs, endMs] = calculateTimeDomain(samples, input);
  const valueAxis = calculateValueAxis(entries.map((entry) => convertFromKg(entry.weightKg, unit)));
  const scaleX = scaleLinear([startMs, endMs], [0, width]).clamp(true);
  const scaleY = scaleLinear(valueAxis.domain, [height, 0]);
  const getWeightY = (weightKg: number): number => scaleY(convertFromKg(weightKg, unit));
  const getDayStartX = (date: LocalDate): number => scaleX(Date.parse(getDayStart(date, timeZone)));

  const points = samples.map(({ entry, epochMs }) => ({
    entry,
    x: scaleX(epochMs),
    y: getWeightY(entry.weightKg),
  }));
  const trend = calculateWeightTrend(samples);
  const segments: Position[][] = trend?.map((segment) =>
    segment.map(({ epochMs, weightKg }) => ({ x: scaleX(epochMs), y: getWeightY(weightKg) })),
  ) ?? [points];
  // A monotone curve stays between the values of its neighbouring positions.
  const drawLine = line(getX, getY).curve(curveMonotoneX).digits(1);
  const drawArea = area(getX, height, getY).curve(curveMonotoneX).digits(1);

  // A tick marks the start of a day, so the first candidate is the first midnight on the axis.
  const tickRange = {
    startDate: addDays(toLocalDate(toTimestamp(startMs - 1), timeZone), 1),
    endDate: toLocalDate(toTimestamp(endMs), timeZone),
  };
  const dateTicks = calculateDateTicks(tickRange, input.maxDateTickCount ?? DEFAULT_MAX_DATE_TICK_COUNT);
  const doseBands = calculateDoseBands(dosePeriods, getDayStartX);

  return {
    points,
    dots: downsamplePoints(points),
    hasTrend: trend !== null,
    linePath: segments.map(drawLine).join(''),
    areaPath: segments.map(drawArea).join(''),
    gapPath: pairs(segments, (before, after) => drawLine([...before.slice(-1), ...after.slice(0, 1)])).join(
      '',
    ),
    valueTicks: valueAxis.ticks.map((value) => ({ value, y: scaleY(value) })),
    dateTicks: dateTicks.dates.map((date) => ({ date, x: getDayStartX(date) })),
    dateGranularity: dateTicks.granularity,
    doseBands,
    laneCount: max(doseBands, (band) => band.laneIndex + 1) ?? 0,
  };
}

export function findNearestPoint(points: ChartPoint[], x: number): ChartPoint | undefined {
  return points[pointBisector.center(points, x)];
}
