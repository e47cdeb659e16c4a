import type { ColumnRole } from './columns';
import type { CsvRow } from './csvTypes';
import type { CsvTable } from './readTable';
import { isNumberWithoutUnit, parseUnitName } from './weightCells';

const VERBATIM_ROLES: ColumnRole[] = ['medication', 'dose', 'note', 'injectionNote'];
const EMPTY_CELL_PATTERN = /^([-–—]+|#?n\/a|#nv|na|nan|null|none|k\. ?a\.)$/i;

/** Returns an empty string for a missing column and for a placeholder such as "n/a". */
export function getCell(row: CsvRow, role: ColumnRole, table: CsvTable): string {
  const index = table.columnIndexes[role];
  const cell = index === undefined ? '' : row.cells[index];
  if (!cell || EMPTY_CELL_PATTERN.test(cell)) return '';
  // NFKC turns full-width digits and special spaces into plain ones.
  return VERBATIM_ROLES.includes(role) ? cell : cell.normalize('NFKC');
}

export function getColumnName(role: ColumnRole, table: CsvTable): string {
  return table.columnNames[table.columnIndexes[role] ?? -1] ?? '';
}

/** Appends the row's unit cell, if the table has one. */
export function getWeightCell(row: CsvRow, table: CsvTable): string {
  const cell = getCell(row, 'weight', table);
  const unitCell = getCell(row, 'unit', table);
  return unitCell && parseUnitName(unitCell) && isNumberWithoutUnit(cell) ? `${cell} ${unitCell}` : cell;
}

/** Completes a bare number with the unit from the column name ("Dosis (mg)") or from the unit column. */
export function getDoseCell(row: CsvRow, table: CsvTable): string {
  const cell = getCell(row, 'dose', table);
  if (!isNumberWithoutUnit(cell)) return cell;
  const unit = /m[gl]\b/i.exec(`${getColumnName('dose', table)} ${getCell(row, 'unit', table)}`)?.[0];
  return unit ? `${cell} ${unit.toLowerCase()}` : cell;
}

/** Detects an unquoted delimiter in a value, such as the decimal comma of 87,4 in a comma-separated file. */
export function hasExtraCells(
  { cells }: CsvRow,
  { columnNames, columnIndexes, delimiter }: CsvTable,
): boolean {
  if (cells.length <= columnNames.length) return false;
  const hasSplitDecimal = [columnIndexes.weight, columnIndexes.dose].some(
    (index) =>
      index !== undefined && /^\d+,\d{1,2}( ?[a-z]+)?$/i.test(cells.slice(index, index + 2).join(delimiter)),
  );
  return hasSplitDecimal || cells.slice(columnNames.length).some((cell) => cell !== '');
}
