import { v5 as createUuidV5 } from 'uuid';
import type { LocalDate } from './dates';

/** Two phones derive the same ID for one day, so their check-ins merge into one record. */
export function createCheckInId(userId: string, date: LocalDate): string {
  return createUuidV5(date, userId);
}
