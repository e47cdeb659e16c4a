import type { Timestamp } from '@/domain/dates';
import type { CsvResult } from '@/domain/import/csvTypes';
import { toLocalDate, toLocalTime } from '@/domain/timeZones';

/** Returns the JSON object that `npm run import:preview` prints. Times are local, to the minute. */
export function createImportPreview(
  result: Exclude<CsvResult, { status: 'failed' }>,
  timeZone: string,
): object {
  if (result.status === 'incomplete') {
    const missingOptions = [
      ...(result.isUnitMissing ? ['unit'] : []),
      ...(result.dateAmbiguity ? ['dateOrder'] : []),
    ];
    return { weights: [], injections: [], skippedLineNumbers: [], missingOptions };
  }

  const formatTime = (time: Timestamp): string =>
    `${toLocalDate(time, timeZone)}T${toLocalTime(time, timeZone)}`;
  const { weights, injections, skippedLines, ignoredColumnNames } = result.content;
  return {
    weights: weights.map((weight) => ({ ...weight, measuredAt: formatTime(weight.measuredAt) })),
    injections: injections.map((injection) => ({
      ...injection,
      injectedAt: formatTime(injection.injectedAt),
    })),
    skippedLineNumbers: skippedLines.map(({ lineNumber }) => lineNumber),
    missingOptions: [],
    skippedLines,
    ignoredColumnNames,
  };
}
