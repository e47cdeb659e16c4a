import Papa from 'papaparse';
import { findColumns, findDuplicateColumn, type ColumnIndexes } from './columns';
import type { CsvError, CsvRow } from './csvTypes';

export const MAX_CSV_BYTE_COUNT = 10 * 1024 * 1024;
export const MAX_CSV_ROW_COUNT = 50_000;
const HEADER_SEARCH_LENGTH = 20_000;
const DELIMITERS = [',', ';', '\t', '|'];

interface Header {
  delimiter: string;
  /** 0-based. */
  lineIndex: number;
  columnNames: string[];
  columnIndexes: ColumnIndexes;
}

interface Body {
  /** Without empty rows, comments and repeated headers. */
  rows: CsvRow[];
  /** The header of another table below this one. Nothing after it is read. */
  nextHeaderRow?: CsvRow;
}

export interface CsvTable extends Header, Body {
  /** The title and comment lines above the header. */
  preamble: string;
}

function decodeText(bytes: Uint8Array): string | null {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    return text.includes('\0') ? null : text;
  } catch {
    return null;
  }
}

function cleanCell(cell: string): string {
  // Papa Parse keeps the quotes of a cell that has a space before its opening quote.
  const unquotedCell = /^ +"[^"]*" *$/.test(cell) ? cell.replace(/"/g, '') : cell;
  return unquotedCell.replace(/[\u00A0\u202F]/g, ' ').trim();
}

/** The header is the first line that some delimiter splits into a date column and a column of values. */
function findHeader(lines: string[]): Header | CsvError {
  const declaredDelimiter = /^"?sep=(.)/i.exec(lines[0] ?? '')?.[1];
  let hasDateColumn = false;
  for (const [lineIndex, line] of lines.entries()) {
    if (line.trim() === '') continue;
    for (const delimiter of declaredDelimiter ? [declaredDelimiter] : DELIMITERS) {
      const columnNames = Papa.parse<string[]>(line, { delimiter }).data[0]?.map(cleanCell) ?? [];
      const columnIndexes = findColumns(columnNames);
      const { date, weight, medication, dose } = columnIndexes;
      if (date === undefined) continue;
      if ((weight ?? medication ?? dose) !== undefined)
        return { delimiter, lineIndex, columnNames, columnIndexes };
      hasDateColumn = true;
    }
  }
  return { code: hasDateColumn ? 'noValueColumn' : 'noDateColumn' };
}

function isDataRow(cells: string[], { columnNames }: Header): boolean {
  // "#3" numbers a row, and "####" or "#VALUE!" is a spreadsheet's error text.
  const isComment = /^#(?![\d#]|[A-Z/]+[!?]?$)/.test(cells[0] ?? '');
  return !isComment && cells.some((cell, index) => cell !== '' && cell !== columnNames[index]);
}

function repeatsDateColumnName(cells: string[], { columnNames, columnIndexes }: Header): boolean {
  return cells.some((cell, index) => index === columnIndexes.date && cell === columnNames[index]);
}

function readBody(text: string, header: Header): Body | CsvError {
  const body: Body = { rows: [] };
  let error: CsvError | undefined;
  let lineNumber = header.lineIndex + 2;
  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      const cells = data.map(cleanCell);
      if (isDataRow(cells, header)) {
        const isNextHeader = body.rows.length > 0 && repeatsDateColumnName(cells, header);
        if (isNextHeader) body.nextHeaderRow = { lineNumber, cells };
        else body.rows.push({ lineNumber, cells });
      }
      // After a stray quote, the following lines would be read as part of one cell.
      if (errors.length > 0) error = { code: 'malformedQuotes', lineNumber };
      if (body.rows.length > MAX_CSV_ROW_COUNT) error = { code: 'tooManyRows' };
      if (error ?? body.nextHeaderRow) parser.abort();
      lineNumber += data.join('').split('\n').length;
    },
  });
  return error ?? body;
}

export function readTable(bytes: Uint8Array): CsvTable | CsvError {
  if (bytes.length > MAX_CSV_BYTE_COUNT) return { code: 'fileTooLarge' };
  const text = decodeText(bytes)
    ?.normalize()
    .replace(/\r{1,2}\n|\r/g, '\n');
  if (text === undefined) return { code: 'notUtf8' };
  if (text.trim() === '') return { code: 'emptyFile' };

  const firstLines = text.slice(0, HEADER_SEARCH_LENGTH).split('\n');
  const header = findHeader(firstLines);
  if ('code' in header) return header;
  const columnName = findDuplicateColumn(header.columnNames, header.columnIndexes);
  if (columnName !== undefined) return { code: 'duplicateColumn', columnName };

  const bodyOffset = firstLines.slice(0, header.lineIndex + 1).join('\n').length + 1;
  const body = readBody(text.slice(bodyOffset), header);
  if ('code' in body) return body;
  return { ...header, ...body, preamble: firstLines.slice(0, header.lineIndex).join('\n') };
}
