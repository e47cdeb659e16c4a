import { range } from 'd3-array';
import { splitIntoChunks } from '@/domain/batches';
import type { WeightEntry } from '@/domain/entities';
import type { WeightUnit } from '@/domain/units';
import type { Section } from './pagination';
import { formatEntryDate, type ReportLocale } from './reportLocale';
import { drawTextLine, stackBlocks, textStyles } from './svg';
import { createHeading, createTable } from './table';

const GROUP_COUNT = 3;
const ROWS_PER_PAGE = 37;

/** Returns the rows of one page, so that its entries read down one column group and then down the next. */
function arrangeInRows(pageEntries: WeightEntry[]): WeightEntry[][] {
  const rowCount = Math.ceil(pageEntries.length / GROUP_COUNT);
  const groups = splitIntoChunks(pageEntries, rowCount);
  return range(rowCount).map((rowIndex) => groups.flatMap((groupEntries) => groupEntries[rowIndex] ?? []));
}

export function createWeightTable(entries: WeightEntry[], unit: WeightUnit, locale: ReportLocale): Section {
  const { t, formatTime, formatWeight } = locale;
  const columns = range(GROUP_COUNT).flatMap((groupIndex) => [
    { title: t('common:date'), width: 58 },
    { title: t('common:time'), width: 52 },
    { title: t('sections.weight'), width: groupIndex < GROUP_COUNT - 1 ? 70 : 45 },
  ]);
  const rows = splitIntoChunks(entries, GROUP_COUNT * ROWS_PER_PAGE)
    .flatMap(arrangeInRows)
    .map((rowEntries) => ({
      cells: rowEntries.flatMap(({ measuredAt, weightKg }) => [
        formatEntryDate(measuredAt, locale),
        { svg: drawTextLine(formatTime(measuredAt), textStyles.body) },
        { svg: drawTextLine(formatWeight(weightKg, unit), textStyles.bodyBold) },
      ]),
    }));
  const heading = createHeading(t('pdf.weights'), t('entryCount', { count: entries.length }));
  const table = createTable(heading, columns, rows);
  // A page break between the rows of one page would mix up the reading order.
  return { ...table, rows: splitIntoChunks(table.rows, ROWS_PER_PAGE).map(stackBlocks) };
}
