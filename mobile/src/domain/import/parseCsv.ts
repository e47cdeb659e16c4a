import { sort } from 'd3-array';
import { processInBatches, scaleProgress, type ProgressListener } from '../batches';
import type { Timestamp } from '../dates';
import type { WeightEntryData } from '../entities';
import { toLocalDate } from '../timeZones';
import { findColumnDateOrder, findColumnUnit, type ColumnRole } from './columns';
import type {
  CsvContent,
  CsvOptions,
  CsvResult,
  CsvRow,
  DateAmbiguity,
  DateOrder,
  ImportedInjection,
  SkippedLine,
  SkipReason,
} from './csvTypes';
import { detectDateOrder, listDateReadings } from './dateOrder';
import { toMedicationKey } from './injectionCells';
import { parseInjection, parseWeight, type RowContext } from './parseRow';
import { readTable, type CsvTable } from './readTable';
import { getCell, getColumnName, getWeightCell, hasExtraCells } from './tableCells';
import { applyDateHeadings, assignTimeColumn } from './tableLayouts';
import { findCommentUnit, findCommonCellUnit, isNumberWithoutUnit } from './weightCells';

interface ParseSettings extends CsvOptions {
  now: Timestamp;
  timeZone: string;
  onProgress?: ProgressListener;
}

const INJECTION_ROLES: ColumnRole[] = ['injectionTime', 'dose', 'site', 'taken', 'injectionNote'];
const MAX_EXCERPT_LENGTH = 120;
const DATE_SCAN_PROGRESS = 0.3;

async function findDateOrder(
  table: CsvTable,
  settings: ParseSettings,
): Promise<DateOrder | DateAmbiguity | null> {
  const today = toLocalDate(settings.now, settings.timeZone);
  const dates: DateAmbiguity[] = [];
  await processInBatches(
    table.rows,
    (rows) =>
      dates.push(...rows.flatMap((row) => listDateReadings(getCell(row, 'date', table), today) ?? [])),
    scaleProgress(settings.onProgress, 0, DATE_SCAN_PROGRESS),
  );
  const detected = detectDateOrder(dates);
  return typeof detected === 'string' ? detected : (settings.dateOrder ?? detected);
}

/** A household's scale exports everyone's weights in one file. */
function hasSeveralPeople(table: CsvTable): boolean {
  if (table.columnIndexes.person === undefined) return false;
  const names = table.rows.map(
    (row) => getCell(row, 'weight', table) && getCell(row, 'person', table).toLowerCase(),
  );
  return new Set(names.filter((name) => name !== '')).size > 1;
}

function listIgnoredColumns({ table, medicationName }: RowContext): string[] {
  const { columnIndexes, columnNames } = table;
  const readsInjections = columnIndexes.medication !== undefined || medicationName !== undefined;
  const unusedRoles: ColumnRole[] = ['person', ...(readsInjections ? [] : INJECTION_ROLES)];
  const unusedIndexes = unusedRoles.map((role) => columnIndexes[role]);
  const usedIndexes = Object.values(columnIndexes).filter((index) => !unusedIndexes.includes(index));
  return columnNames.filter((name, index) => name !== '' && !usedIndexes.includes(index));
}

function removeRepeats<Entry>(entries: Entry[], getKey: (entry: Entry) => string): Entry[] {
  const keys = new Set<string>();
  return entries.filter((entry) => {
    const key = getKey(entry);
    return !keys.has(key) && keys.add(key);
  });
}

function createSkippedLine({ lineNumber, cells }: CsvRow, reason: SkipReason, table: CsvTable): SkippedLine {
  return { lineNumber, reason, text: cells.join(table.delimiter).slice(0, MAX_EXCERPT_LENGTH) };
}

async function parseRows(context: RowContext, onProgress: ProgressListener): Promise<CsvContent> {
  const { table } = context;
  const allWeights: WeightEntryData[] = [];
  const allInjections: ImportedInjection[] = [];
  const skippedLines: SkippedLine[] = [];

  // A line's valid weight is kept when its injection is invalid, and the other way round.
  function parseRow(row: CsvRow): void {
    const results = hasExtraCells(row, table)
      ? ['extraCells' as const]
      : [parseWeight(row, context), parseInjection(row, context)];
    for (const result of results) {
      if (result === null || typeof result === 'string') continue;
      if ('weightKg' in result) allWeights.push(result);
      else allInjections.push(result);
    }
    const reason = results.find((result) => typeof result === 'string');
    if (reason) skippedLines.push(createSkippedLine(row, reason, table));
  }
  await processInBatches(table.rows, (rows) => rows.forEach(parseRow), onProgress);
  if (table.nextHeaderRow) skippedLines.push(createSkippedLine(table.nextHeaderRow, 'otherTable', table));

  const weights = removeRepeats(allWeights, (weight) => `${weight.measuredAt} ${weight.weightKg}`);
  const injections = removeRepeats(
    allInjections,
    ({ injectedAt, medicationName, dose }) => `${injectedAt} ${toMedicationKey(medicationName)} ${dose}`,
  );
  return {
    weights: sort(weights, (weight) => weight.measuredAt),
    injections: sort(injections, (injection) => injection.injectedAt),
    skippedLines,
    repeatedCount: allWeights.length + allInjections.length - weights.length - injections.length,
    ignoredColumnNames: listIgnoredColumns(context),
    lacksMedicationColumn:
      table.columnIndexes.dose !== undefined && table.columnIndexes.medication === undefined,
  };
}

/** Reads the weights and injections of a CSV file. Bad input gives a result, never an exception. */
export async function parseCsv(bytes: Uint8Array, settings: ParseSettings): Promise<CsvResult> {
  const tableOrError = readTable(bytes);
  if ('code' in tableOrError) return { status: 'failed', error: tableOrError };
  const table = applyDateHeadings(assignTimeColumn(tableOrError));
  if (hasSeveralPeople(table)) {
    return { status: 'failed', error: { code: 'severalPeople', columnName: getColumnName('person', table) } };
  }

  const weightCells = table.rows.map((row) => getWeightCell(row, table));
  const unit =
    findColumnUnit(getColumnName('weight', table)) ??
    findCommentUnit(table.preamble) ??
    findCommonCellUnit(weightCells) ??
    settings.unit;
  const isUnitMissing = unit === undefined && weightCells.some(isNumberWithoutUnit);

  const dateOrder =
    findColumnDateOrder(getColumnName('date', table)) ?? (await findDateOrder(table, settings));
  const dateAmbiguity = typeof dateOrder === 'string' ? null : dateOrder;
  if (isUnitMissing || dateAmbiguity) return { status: 'incomplete', isUnitMissing, dateAmbiguity };

  const context = {
    table,
    unit,
    dateOrder: typeof dateOrder === 'string' ? dateOrder : undefined,
    medicationName: table.columnIndexes.medication === undefined ? settings.medicationName : undefined,
    now: settings.now,
    timeZone: settings.timeZone,
  };
  return {
    status: 'parsed',
    content: await parseRows(context, scaleProgress(settings.onProgress, DATE_SCAN_PROGRESS, 1)),
  };
}
