import { extent, max, pairs, range, tickStep } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';
import { addDays, toTimestamp, type DateRange, type LocalDate } from './dates';
import { calculateDateTicks, type DateGranularity } from './dateTicks';
import { calculateDoseBands, type DoseBand } from './doseBands';
import type { DosePeriod, WeightMeasurement } from './dosePeriods';
import { getDayStart, toLocalDate, toTimestampRange } from './timeZones';
import { convertFromKg, type WeightUnit } from './units';
import { calculateWeightTrend, timeBisector, type WeightSample } from './weightTrend';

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

interface EntrySample extends WeightSample {
  entry: WeightMeasurement;
}

export interface WeightChartGeometry {
  /** Searches every entry, also those without a dot. */
  findNearestPoint: (x: number) => ChartPoint | undefined;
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
  return [samples[0]?.epochMs ?? 0, samples.at(-1)?.epochMs ?? 0];
}

/** Returns the lowest and the highest sample of each span of `columnMs`. */
function selectExtremes(samples: EntrySample[], columnMs: number): EntrySample[] {
  const columns: { endMs: number; lowest: EntrySample; highest: EntrySample }[] = [];
  for (const sample of samples) {
    const column = columns.at(-1);
    if (!column || sample.epochMs > column.endMs) {
      columns.push({ endMs: sample.epochMs + columnMs, lowest: sample, highest: sample });
    } else if (sample.weightKg < column.lowest.weightKg) {
      column.lowest = sample;
    } else if (sample.weightKg > column.highest.weightKg) {
      column.highest = sample;
    }
  }
  return columns.flatMap(({ lowest, highest }) => (lowest === highest ? lowest : [lowest, highest]));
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
  const extremes = selectExtremes(samples, ((endMs - startMs) * DOT_COLUMN_WIDTH) / width);
  const valueAxis = calculateValueAxis(extremes.map(({ weightKg }) => convertFromKg(weightKg, unit)));
  const scaleX = scaleLinear([startMs, endMs], [0, width]).clamp(true);
  const scaleY = scaleLinear(valueAxis.domain, [height, 0]);
  const toPosition = ({ epochMs, weightKg }: WeightSample): Position => ({
    x: scaleX(epochMs),
    y: scaleY(convertFromKg(weightKg, unit)),
  });
  const toPoint = (sample: EntrySample): ChartPoint => ({ ...toPosition(sample), entry: sample.entry });
  const getDayStartX = (date: LocalDate): number => scaleX(Date.parse(getDayStart(date, timeZone)));

  const trend = calculateWeightTrend(samples);
  const segments = (trend ?? [samples]).map((segment) => segment.map(toPosition));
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
    findNearestPoint(x) {
      const sample = samples[timeBisector.center(samples, scaleX.invert(x))];
      return sample && toPoint(sample);
    },
    dots: extremes.map(toPoint),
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
