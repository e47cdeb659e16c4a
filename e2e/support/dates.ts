import { addDays } from '@/domain/dates';
import { combineDateAndTime, toLocalDate } from '@/domain/timeZones';

export function getToday() {
  return toLocalDate(new Date().toISOString(), 'Europe/Berlin');
}

export function getTimeInDays(dayCount: number, time: string) {
  return combineDateAndTime(addDays(getToday(), dayCount), time, 'Europe/Berlin');
}
