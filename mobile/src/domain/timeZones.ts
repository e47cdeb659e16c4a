import { addDays, DAY_MS, toTimestamp } from './dates';
import type { DateRange, LocalDate, LocalTime, Timestamp } from './dates';
import { memoize } from './memoize';

/** `start` is inclusive, `end` is exclusive. */
export interface TimestampRange {
  start: Timestamp;
  end: Timestamp;
}

const WEEK_MS = 7 * DAY_MS;

const getWallClockFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    }),
);

// @date-fns/tz is not used here: on Hermes it needs the Format.JS polyfills and their time zone database.
function readOffsetMs(epochMs: number, timeZone: string): number {
  const parts = getWallClockFormat(timeZone).formatToParts(epochMs);
  const readPart = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  // With `hour12: false`, some engines print midnight as 24.
  const hour = readPart('hour') % 24;
  const wallClockMs = Date.UTC(
    readPart('year'),
    readPart('month') - 1,
    readPart('day'),
    hour,
    readPart('minute'),
  );
  return wallClockMs - new Date(epochMs).setUTCSeconds(0, 0);
}

const getWeekOffsetReader = memoize((timeZone: string) =>
  memoize((weekIndex: number) => readOffsetMs(weekIndex * WEEK_MS, timeZone)),
);

// Intl calls are slow on Hermes. Only an instant in a week with a DST change needs a call of its own.
function getOffsetMs(epochMs: number, timeZone: string): number {
  const readWeekOffsetMs = getWeekOffsetReader(timeZone);
  const weekIndex = Math.floor(epochMs / WEEK_MS);
  const offsetMs = readWeekOffsetMs(weekIndex);
  return offsetMs === readWeekOffsetMs(weekIndex + 1) ? offsetMs : readOffsetMs(epochMs, timeZone);
}

function formatWallClock(timestamp: Timestamp, timeZone: string): string {
  const epochMs = Date.parse(timestamp);
  return toTimestamp(epochMs + getOffsetMs(epochMs, timeZone));
}

export function toLocalDate(timestamp: Timestamp, timeZone: string): LocalDate {
  return formatWallClock(timestamp, timeZone).slice(0, 10);
}

export function toLocalTime(timestamp: Timestamp, timeZone: string): LocalTime {
  return formatWallClock(timestamp, timeZone).slice(11, 16);
}

/** A time that a DST change repeats resolves to its first occurrence; one that it skips moves forward. */
export function combineDateAndTime(date: LocalDate, time: LocalTime, timeZone: string): Timestamp {
  const wallClockMs = Date.parse(`${date}T${time}:00.000Z`);
  const offsetBeforeMs = getOffsetMs(wallClockMs - DAY_MS, timeZone);
  const offsetAfterMs = getOffsetMs(wallClockMs + DAY_MS, timeZone);
  const matchingOffsetMs = [offsetBeforeMs, offsetAfterMs].find(
    (offsetMs) => getOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  );
  return toTimestamp(wallClockMs - (matchingOffsetMs ?? offsetBeforeMs));
}

export function getDayStart(date: LocalDate, timeZone: string): Timestamp {
  return combineDateAndTime(date, '00:00', timeZone);
}

export function toTimestampRange({ startDate, endDate }: DateRange, timeZone: string): TimestampRange {
  return { start: getDayStart(startDate, timeZone), end: getDayStart(addDays(endDate, 1), timeZone) };
}
