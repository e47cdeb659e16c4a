import { MINUTE_MS, type Timestamp } from './dates';

export const MIN_WEIGHT_KG = 20;
export const MAX_WEIGHT_KG = 400;
export const MIN_INTERVAL_DAYS = 1;
export const MAX_INTERVAL_DAYS = 28;
export const MIN_ENTRY_DATE = '2000-01-01';
export const MAX_APPOINTMENT_TIME = '2100-01-01T00:00:00.000Z';
const MAX_FUTURE_OFFSET_MS = 5 * MINUTE_MS;

/** In Unicode code points, as on the server. */
export const MAX_TEXT_LENGTHS = {
  displayName: 40,
  medicationName: 60,
  dose: 30,
  note: 500,
  checkInNote: 1000,
  caption: 200,
  question: 500,
  answer: 1000,
  practiceName: 60,
} as const;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function isFutureEntryTime(entryTime: Timestamp, now: Timestamp): boolean {
  return Date.parse(entryTime) - Date.parse(now) > MAX_FUTURE_OFFSET_MS;
}
