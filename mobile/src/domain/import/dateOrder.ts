import type { LocalDate } from '../dates';
import { DATE_ORDERS, type DateAmbiguity, type DateOrder } from './csvTypes';
import { parseDateCell, readDateParts } from './dateCells';

/** Returns the possible readings of a date whose spelling does not fix the order, else null. */
export function listDateReadings(text: string, today: LocalDate): DateAmbiguity | null {
  const cell = parseDateCell(text);
  if (!cell || cell.dateOrder) return null;
  const readings = DATE_ORDERS.flatMap((dateOrder) => {
    const date = readDateParts(cell.parts, dateOrder);
    // A leading two-digit year is rare, so it counts only where it gives a past date.
    return date && (dateOrder !== 'ymd' || date <= today) ? { dateOrder, date } : [];
  });
  return readings.length > 0 ? { text, readings } : null;
}

/**
 * Returns the order that `dates` make evident, or the date to ask the user about. Returns null when no date
 * depends on the order.
 */
export function detectDateOrder(dates: DateAmbiguity[]): DateOrder | DateAmbiguity | null {
  const countReadable = (dateOrder: DateOrder): number =>
    dates.filter(({ readings }) => readings.some((reading) => reading.dateOrder === dateOrder)).length;

  // Dots are the German spelling, which has the day first.
  const isDotted = dates.every(({ text }) => /^\D*\d+\./.test(text));
  if (isDotted && countReadable('dmy') >= countReadable('mdy')) return 'dmy';

  const [dateOrder, ...otherOrders] = DATE_ORDERS.filter((order) => countReadable(order) === dates.length);
  if (!isDotted && dateOrder && otherOrders.length === 0) return dateOrder;
  return dates.find(({ readings }) => new Set(readings.map(({ date }) => date)).size > 1) ?? null;
}
