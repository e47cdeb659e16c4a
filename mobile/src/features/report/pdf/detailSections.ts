import { range } from 'd3-array';
import { splitIntoChunks } from '@/domain/batches';
import type { CheckIn, WeightEntry } from '@/domain/entities';
import type { Report, ReportInjections, ReportPhoto } from '@/domain/report';
import { countDaysSinceInjection } from '@/domain/symptomStatistics';
import { toLocalDate } from '@/domain/timeZones';
import type { WeightUnit } from '@/domain/units';
import type { Section } from './pagination';
import { formatDateWithWeekday, formatEntryDate, type ReportLocale } from './reportLocale';
import {
  CONTENT_WIDTH,
  createParagraph,
  createSpacer,
  drawElement,
  drawText,
  overlayBlocks,
  stackBlocks,
  textStyles,
} from './svg';
import { createSymptomGridSection } from './symptomSections';
import { createHeading, createTable, EMPTY_CELL } from './table';

const DATE_WIDTH = 84;
const WEIGHT_GROUP_COUNT = 3;
/** Two blocks fill a page. */
const WEIGHT_ROWS_PER_BLOCK = 18;
const PHOTOS_PER_ROW = 3;
const PHOTO_GAP = 30;
const PHOTO_HEIGHT = 202;

function createInjectionTable({ entries }: ReportInjections, locale: ReportLocale): Section {
  const { t, formatTime, timeZone } = locale;
  const columns = [
    { title: t('common:date'), width: DATE_WIDTH },
    { title: t('common:time'), width: 62 },
    { title: t('pdf.columns.medication'), width: 160 },
    { title: t('pdf.columns.dose'), width: 95 },
    { title: t('pdf.columns.site'), width: 114 },
  ];
  const rows = entries.map(({ injectedAt, medicationName, dose, site, note }) => ({
    cells: [
      formatDateWithWeekday(toLocalDate(injectedAt, timeZone), locale),
      formatTime(injectedAt),
      medicationName || EMPTY_CELL,
      dose || EMPTY_CELL,
      site ? t(`injections:sites.${site}`) : EMPTY_CELL,
    ],
    note,
  }));
  return createTable(
    createHeading(t('sections.injections'), t('entryCount', { count: rows.length })),
    columns,
    rows,
  );
}

function createCheckInTable(checkIns: CheckIn[], { injections }: Report, locale: ReportLocale): Section {
  const { t } = locale;
  const columns = [
    { title: t('common:date'), width: DATE_WIDTH },
    { title: t('pdf.columns.mood'), width: 54 },
    { title: t('pdf.columns.energy'), width: 44 },
    { title: t('pdf.symptoms'), width: 263 },
    ...(injections ? [{ title: t('pdf.columns.afterInjection'), width: 70 }] : []),
  ];
  const rows = checkIns.map(({ date, mood, energy, symptoms, note }) => {
    const dayOffset = countDaysSinceInjection(date, injections?.historyDates ?? []);
    const symptomTexts = symptoms.map(
      ({ code, severity }) =>
        `${t(`checkIns:symptoms.${code}`)}\u00A0(${t(`checkIns:severities.${severity}`).toLowerCase()})`,
    );
    return {
      cells: [
        formatDateWithWeekday(date, locale),
        String(mood),
        String(energy),
        symptomTexts.join(', ') || EMPTY_CELL,
        dayOffset === null ? EMPTY_CELL : t('pdf.dayOffset', { dayOffset }),
      ],
      note,
    };
  });
  return createTable(createHeading(t('sections.checkIns'), t('pdf.scaleLegend')), columns, rows);
}

/** Sets the entries in blocks of three column groups, each read from top to bottom. */
function createWeightTable(entries: WeightEntry[], unit: WeightUnit, locale: ReportLocale): Section {
  const { t, formatTime, formatWeight } = locale;
  const columns = range(WEIGHT_GROUP_COUNT).flatMap((groupIndex) => [
    { title: t('common:date'), width: 58 },
    { title: t('common:time'), width: 52 },
    { title: t('sections.weight'), width: groupIndex < WEIGHT_GROUP_COUNT - 1 ? 70 : 45 },
  ]);
  const rows = splitIntoChunks(entries, WEIGHT_GROUP_COUNT * WEIGHT_ROWS_PER_BLOCK).flatMap(
    (blockEntries) => {
      const rowCount = Math.ceil(blockEntries.length / WEIGHT_GROUP_COUNT);
      return range(rowCount).map((rowIndex) => ({
        cells: blockEntries
          .filter((_, index) => index % rowCount === rowIndex)
          .flatMap(({ measuredAt, weightKg }) => [
            formatEntryDate(measuredAt, locale),
            formatTime(measuredAt),
            { svg: drawText(formatWeight(weightKg, unit), 0, textStyles.bodyBold.size, textStyles.bodyBold) },
          ]),
      }));
    },
  );
  const table = createTable(
    createHeading(t('pdf.weights'), t('entryCount', { count: entries.length })),
    columns,
    rows,
  );
  const blocks = splitIntoChunks(table.rows, WEIGHT_ROWS_PER_BLOCK);
  return { ...table, rows: blocks.map((blockRows) => stackBlocks([...blockRows, createSpacer(16)])) };
}

function createWeightNoteTable(entries: WeightEntry[], locale: ReportLocale): Section {
  const { t } = locale;
  const columns = [
    { title: t('common:date'), width: DATE_WIDTH },
    { title: t('common:note'), width: CONTENT_WIDTH - DATE_WIDTH },
  ];
  const rows = entries.flatMap(({ measuredAt, note }) =>
    note ? { cells: [formatEntryDate(measuredAt, locale), note] } : [],
  );
  return createTable(createHeading(t('pdf.weightNotes')), columns, rows);
}

function createPhotoSection(photos: ReportPhoto[], locale: ReportLocale): Section {
  const width = (CONTENT_WIDTH - (PHOTOS_PER_ROW - 1) * PHOTO_GAP) / PHOTOS_PER_ROW;
  const photoBlocks = photos.map(({ takenAt, caption, dataUri }, index) => {
    const x = (index % PHOTOS_PER_ROW) * (width + PHOTO_GAP);
    const svg = drawElement('image', { x, width, height: PHOTO_HEIGHT, href: dataUri });
    return stackBlocks([
      { height: PHOTO_HEIGHT + 3, svg },
      createParagraph(formatEntryDate(takenAt, locale), width, textStyles.bandLabel, x),
      createParagraph(caption ?? '', width, textStyles.caption, x),
      createSpacer(6),
    ]);
  });
  return {
    header: createHeading(locale.t('sections.photos')),
    rows: splitIntoChunks(photoBlocks, PHOTOS_PER_ROW).map(overlayBlocks),
  };
}

/** Leaves out tables without rows; the summary says that they are empty. */
export function createDetailSections(report: Report, locale: ReportLocale): Section[] {
  const { injections, checkIns, weight, photos } = report;
  return [
    injections && createInjectionTable(injections, locale),
    createSymptomGridSection(report, locale),
    checkIns && createCheckInTable(checkIns, report, locale),
    weight && createWeightTable(weight.entries, report.unit, locale),
    weight && createWeightNoteTable(weight.entries, locale),
    photos && createPhotoSection(photos, locale),
  ].flatMap((section) => (section?.rows.length ? section : []));
}
