import { toLocalDate } from '@/domain/timeZones';

export function getToday() {
  return toLocalDate(new Date().toISOString(), 'Europe/Berlin');
}
