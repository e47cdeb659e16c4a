import type { Timestamp } from '../dates';
import type { WeightEntryData } from '../entities';
import { toNullableText } from '../fieldSchemas';
import { countCodePoints, isFutureEntryTime, MAX_TEXT_LENGTHS, MIN_ENTRY_DATE } from '../limits';
import { toLocalDate } from '../timeZones';
import {
  DATE_ORDERS,
  type CsvRow,
  type DateOrder,
  type ImportedInjection,
  type SkipReason,
} from './csvTypes';
import { parseDateCell, parseTimeOnDate, readDateParts } from './dateCells';
import { parseMedicationCell, parseSiteCell, parseTakenCell } from './injectionCells';
import type { CsvTable } from './readTable';
import { getCell, getDoseCell, getWeightCell } from './tableCells';
import { parseUnitName, parseWeightCell, type MassUnit } from './weightCells';

export interface RowContext {
  table: CsvTable;
  unit: MassUnit | undefined;
  /** Undefined when every date has only one reading. */
  dateOrder: DateOrder | undefined;
  /** For a table without a medication column. */
  medicationName: string | undefined;
  now: Timestamp;
  timeZone: string;
}

function parseEntryTime(
  row: CsvRow,
  timeCell: string,
  context: RowContext,
): { time: Timestamp } | SkipReason {
  const dateCell = parseDateCell(getCell(row, 'date', context.table));
  if (!dateCell) return 'invalidDate';
  const dateOrder = dateCell.dateOrder ?? context.dateOrder;
  const date = (dateOrder ? [dateOrder] : DATE_ORDERS)
    .map((order) => readDateParts(dateCell.parts, order))
    .find((reading) => reading !== null);
  if (!date) return 'invalidDate';
  if (date < MIN_ENTRY_DATE) return 'dateOutOfRange';

  const { now, timeZone } = context;
  const timeText = timeCell || dateCell.timeText;
  const time = parseTimeOnDate(timeText, date, timeZone);
  if (!time) return 'invalidTime';
  // Noon, the default time, can still lie ahead today.
  if (timeText === '' && time > now && date === toLocalDate(now, timeZone)) return { time: now };
  return time < MIN_ENTRY_DATE || isFutureEntryTime(time, now) ? 'dateOutOfRange' : { time };
}

/** Removes the apostrophe with which an export keeps a spreadsheet from reading a note as a formula. */
function parseNoteCell(cell: string): string | null {
  return toNullableText(cell.replace(/^'(?=[=+\-@])/, ''));
}

function isTooLong(text: string | null, field: keyof typeof MAX_TEXT_LENGTHS): boolean {
  return text !== null && countCodePoints(text) > MAX_TEXT_LENGTHS[field];
}

/** Returns null for a row without a weight. */
export function parseWeight(row: CsvRow, context: RowContext): WeightEntryData | SkipReason | null {
  const { table, unit } = context;
  const cell = getWeightCell(row, table);
  if (cell === '' || parseUnitName(cell)) return null;

  const entryTime = parseEntryTime(row, getCell(row, 'time', table), context);
  if (typeof entryTime === 'string') return entryTime;
  const weightKg = parseWeightCell(cell, unit);
  if (typeof weightKg === 'string') return weightKg;
  const note = parseNoteCell(getCell(row, 'note', table));
  return isTooLong(note, 'note') ? 'textTooLong' : { measuredAt: entryTime.time, weightKg, note };
}

/** Returns null for a row without an injection, and for an injection that was not taken. */
export function parseInjection(row: CsvRow, context: RowContext): ImportedInjection | SkipReason | null {
  const { table } = context;
  if (table.columnIndexes.medication === undefined && !context.medicationName) return null;
  const medicationCell = getCell(row, 'medication', table);
  const doseCell = getDoseCell(row, table);
  if (medicationCell === '' && doseCell === '') return null;

  const isTaken = table.columnIndexes.taken === undefined || parseTakenCell(getCell(row, 'taken', table));
  if (isTaken === false || [medicationCell, doseCell].some((cell) => parseTakenCell(cell) === false))
    return null;
  if (isTaken === null) return 'unclearTakenStatus';

  const timeCell = getCell(row, 'injectionTime', table) || getCell(row, 'time', table);
  const entryTime = parseEntryTime(row, timeCell, context);
  if (typeof entryTime === 'string') return entryTime;

  const medication = parseMedicationCell(medicationCell);
  const medicationName = context.medicationName ?? medication.name;
  if (medicationName === '') return 'missingMedication';
  const dose = doseCell || medication.dose;
  const note = parseNoteCell(getCell(row, 'injectionNote', table) || getCell(row, 'note', table));
  if (isTooLong(medicationName, 'medicationName') || isTooLong(dose, 'dose') || isTooLong(note, 'note')) {
    return 'textTooLong';
  }
  return {
    injectedAt: entryTime.time,
    medicationName,
    dose,
    site: parseSiteCell(getCell(row, 'site', table)),
    note,
  };
}
