import { bisector, extent } from 'd3-array';
import { DAY_MS } from './dates';

export interface WeightSample {
  epochMs: number;
  weightKg: number;
}

const MIN_TREND_SAMPLE_COUNT = 7;
const MAX_SEGMENT_GAP_MS = 21 * DAY_MS;
const MIN_WINDOW_RADIUS_MS = 14 * DAY_MS;
/** The window grows with the time span, so the line is equally smooth at every zoom level. */
const WINDOW_RADII_PER_SPAN = 8;
const MAX_WINDOW_RADIUS_MS = 90 * DAY_MS;
const OUTPUT_SAMPLES_PER_RADIUS = 4;
/** About one output sample per 4 pt of a phone's chart. */
const MAX_OUTPUT_STEP_COUNT = 72;

export const timeBisector = bisector((sample: WeightSample) => sample.epochMs);

function splitAtGaps(samples: WeightSample[]): WeightSample[][] {
  const segments: WeightSample[][] = [];
  let previousMs = -Infinity;
  for (const sample of samples) {
    if (sample.epochMs - previousMs > MAX_SEGMENT_GAP_MS) segments.push([]);
    segments.at(-1)?.push(sample);
    previousMs = sample.epochMs;
  }
  return segments;
}

/**
 * Averages `windowSamples` with a triangular kernel around `centerMs`. The average belongs to the window's mean
 * time, which lags where the window is one-sided, so it is moved to `centerMs` along the window's slope.
 */
function calculateWindowAverage(windowSamples: WeightSample[], centerMs: number, radiusMs: number): number {
  const sums = { kernel: 0, offset: 0, squaredOffset: 0, value: 0, product: 0 };
  for (const { epochMs, weightKg } of windowSamples) {
    const offset = (epochMs - centerMs) / radiusMs;
    const kernel = 1 - Math.abs(offset);
    sums.kernel += kernel;
    sums.offset += kernel * offset;
    sums.squaredOffset += kernel * offset ** 2;
    sums.value += kernel * weightKg;
    sums.product += kernel * offset * weightKg;
  }
  const meanOffset = sums.offset / sums.kernel;
  const meanValue = sums.value / sums.kernel;
  const variance = sums.squaredOffset / sums.kernel - meanOffset ** 2;
  const covariance = sums.product / sums.kernel - meanOffset * meanValue;
  const slope = variance > Number.EPSILON ? covariance / variance : 0;
  return meanValue - slope * meanOffset;
}

function smoothSegment(segment: WeightSample[], radiusMs: number, stepMs: number): WeightSample[] {
  const [minKg = 0, maxKg = 0] = extent(segment, (sample) => sample.weightKg);
  const lastSample = segment.at(-1);
  const trend: WeightSample[] = [];
  let nextOutputMs = -Infinity;
  for (const sample of segment) {
    const { epochMs } = sample;
    if (epochMs < nextOutputMs && sample !== lastSample) continue;
    const windowSamples = segment.slice(
      timeBisector.left(segment, epochMs - radiusMs),
      timeBisector.right(segment, epochMs + radiusMs),
    );
    const averageKg = calculateWindowAverage(windowSamples, epochMs, radiusMs);
    trend.push({ epochMs, weightKg: Math.min(Math.max(averageKg, minKg), maxKg) });
    nextOutputMs = epochMs + stepMs;
  }
  return trend;
}

/**
 * Returns the time-weighted moving average of `samples` (oldest first), as one segment per run without a
 * gap of more than three weeks. Returns null when no run has enough samples.
 */
export function calculateWeightTrend(samples: WeightSample[]): WeightSample[][] | null {
  const segments = splitAtGaps(samples);
  if (segments.every((segment) => segment.length < MIN_TREND_SAMPLE_COUNT)) return null;

  const spanMs = (samples.at(-1)?.epochMs ?? 0) - (samples[0]?.epochMs ?? 0);
  const scaledRadiusMs = spanMs / WINDOW_RADII_PER_SPAN;
  const radiusMs = Math.min(Math.max(scaledRadiusMs, MIN_WINDOW_RADIUS_MS), MAX_WINDOW_RADIUS_MS);
  const stepMs = Math.max(radiusMs / OUTPUT_SAMPLES_PER_RADIUS, spanMs / MAX_OUTPUT_STEP_COUNT);
  return segments.map((segment) => smoothSegment(segment, radiusMs, stepMs));
}
