import { cumsum } from 'd3-array';
import type { Section } from './pagination';
import {
  colors,
  CONTENT_WIDTH,
  createParagraph,
  createSpacer,
  drawRule,
  drawText,
  overlayBlocks,
  stackBlocks,
  textStyles,
  translateSvg,
  type Block,
  type TextStyle,
} from './svg';

export interface TableColumn {
  title: string;
  width: number;
}

interface ColumnBounds {
  x: number;
  width: number;
}

export interface TableRow {
  /** Text, or a drawing of one line's height. */
  cells: (string | { svg: string })[];
  /** Printed below the cells, from the second column on. */
  note?: string | null;
}

export const EMPTY_CELL = '–';
const CELL_PADDING = 3;
const COLUMN_GAP = 6;

export function createHeading(title: string, subtitle = ''): Block {
  const svg =
    drawText(title, 0, 12, textStyles.heading) +
    drawText(subtitle, CONTENT_WIDTH, 12, textStyles.caption, 'end');
  return { height: 18, svg };
}

export function createEmptySection(title: string, message: string): Section {
  return { header: createHeading(title), rows: [createParagraph(message, CONTENT_WIDTH, textStyles.note)] };
}

function createRow(
  columns: ColumnBounds[],
  { cells, note }: TableRow,
  style: TextStyle,
  ruleColor: string,
): Block {
  const content = overlayBlocks(
    columns.map(({ x, width }, index) => {
      const cell = cells[index] ?? '';
      return typeof cell === 'string'
        ? createParagraph(cell, width - COLUMN_GAP, style, x, CELL_PADDING)
        : { height: 0, svg: translateSvg(cell.svg, x, CELL_PADDING) };
    }),
  );
  const noteX = columns[1]?.x ?? 0;
  const noteBlock = note
    ? createParagraph(note, CONTENT_WIDTH - noteX, textStyles.note, noteX, CELL_PADDING + content.height)
    : createSpacer(0);
  const height = content.height + noteBlock.height + 2 * CELL_PADDING;
  return { height, svg: content.svg + noteBlock.svg + drawRule(height, ruleColor) };
}

/** The columns' widths must not add up to more than `CONTENT_WIDTH`. */
export function createTable(heading: Block, columns: TableColumn[], rows: TableRow[]): Section {
  const columnEnds = cumsum(columns, ({ width }) => width);
  const bounds = columns.map(({ width }, index) => ({ x: columnEnds[index - 1] ?? 0, width }));
  const titles = { cells: columns.map(({ title }) => title) };
  return {
    header: stackBlocks([heading, createRow(bounds, titles, textStyles.columnTitle, colors.secondaryText)]),
    rows: rows.map((row) => createRow(bounds, row, textStyles.body, colors.divider)),
  };
}
