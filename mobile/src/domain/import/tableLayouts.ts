import { toColumnKey } from './columns';
import { isTimeCell } from './dateCells';
import type { CsvTable } from './readTable';
import { getCell, getColumnName } from './tableCells';

const SHOTSY_MEDICATION_KEYS = ['shot', 'jab'];

/** In Shotsy's layout, "Time" belongs to the injection alone. */
export function assignTimeColumn(table: CsvTable): CsvTable {
  const { time, injectionTime } = table.columnIndexes;
  const isShotsyLayout = SHOTSY_MEDICATION_KEYS.includes(toColumnKey(getColumnName('medication', table)));
  if (injectionTime !== undefined || !isShotsyLayout) return table;
  return { ...table, columnIndexes: { ...table.columnIndexes, time: undefined, injectionTime: time } };
}

/** In Garmin's layout, a date has a row of its own, and the rows below it have only a time in that column. */
export function applyDateHeadings(table: CsvTable): CsvTable {
  const dateIndex = table.columnIndexes.date;
  let heading = '';
  const rows = table.rows.map((row) => {
    const dateCell = getCell(row, 'date', table);
    if (!isTimeCell(dateCell)) {
      heading = getCell(row, 'weight', table) === '' ? dateCell : '';
      return row;
    }
    const cells = row.cells.map((cell, index) => (index === dateIndex ? `${heading} ${cell}`.trim() : cell));
    return { ...row, cells };
  });
  return { ...table, rows };
}
