import type { CurrentMedication, Report, ReportWeight } from '@/domain/report';
import { calculatePercentChange, type WeightUnit } from '@/domain/units';
import type { Section } from './pagination';
import { formatEntryDate, type ReportLocale } from './reportLocale';
import {
  CONTENT_WIDTH,
  createParagraph,
  createSpacer,
  overlayBlocks,
  stackBlocks,
  textStyles,
  type Block,
} from './svg';
import { EMPTY_CELL } from './table';
import { measureText } from './textLayout';

interface Figure {
  label: string;
  value: string | null;
  detail?: string | null;
}

const MEDICATION_WIDTH = 179;
const FIGURE_GAP = 4;

function createFigure({ label, value, detail }: Figure, x: number, columnWidth: number): Block {
  const width = columnWidth - FIGURE_GAP;
  return stackBlocks([
    createParagraph(label, width, textStyles.caption, x),
    createSpacer(2),
    createParagraph(value ?? EMPTY_CELL, width, textStyles.figure, x),
    createParagraph(detail ?? '', width, textStyles.caption, x, 1),
    createSpacer(4),
  ]);
}

function describeMedication(
  { medication, latestPeriod }: CurrentMedication,
  { t, formatDate }: ReportLocale,
): Omit<Figure, 'label'> {
  if (!latestPeriod)
    return { value: `${medication.name} ${medication.defaultDose}`, detail: t('pdf.noInjectionYet') };
  return {
    value: `${medication.name} ${latestPeriod.dose}`,
    detail: t('pdf.doseSince', {
      start: formatDate(latestPeriod.startDate, 'numeric'),
      last: formatDate(latestPeriod.lastInjectionDate, 'numeric'),
    }),
  };
}

function listWeightFigures(
  { entries, start, latest }: ReportWeight,
  unit: WeightUnit,
  locale: ReportLocale,
): Figure[] {
  const { t, formatWeight, formatWeightChange, formatSignedPercent } = locale;
  const describeWeight = (label: string, weight: ReportWeight['start']): Figure => ({
    label,
    value: weight && formatWeight(weight.weightKg, unit),
    detail: weight?.measuredAt && formatEntryDate(weight.measuredAt, locale),
  });
  const describeChange = (label: string, reference: ReportWeight['start']): Figure =>
    reference && latest && reference !== latest
      ? {
          label,
          value: formatWeightChange(reference.weightKg, latest.weightKg, unit),
          detail: formatSignedPercent(calculatePercentChange(reference.weightKg, latest.weightKg)),
        }
      : { label, value: null };
  const firstEntry = entries[0] ?? null;
  const repeatsTotalChange = firstEntry?.weightKg === start?.weightKg;
  return [
    describeWeight(t('pdf.startWeight'), start),
    describeWeight(t('pdf.latestWeight'), latest),
    describeChange(t('pdf.sinceStart'), start),
    ...(repeatsTotalChange ? [] : [describeChange(t('pdf.inRange'), firstEntry)]),
  ];
}

/** Gives `figures` equal widths from `x` to the right margin. */
function createFigureRow(figures: Figure[], x = 0): Block {
  const width = (CONTENT_WIDTH - x) / figures.length;
  return overlayBlocks(figures.map((figure, index) => createFigure(figure, x + index * width, width)));
}

function fitsBesideWeights({ value }: Figure): boolean {
  return measureText(value ?? '', textStyles.figure) <= MEDICATION_WIDTH - FIGURE_GAP;
}

/** Each medication gets a row. The weight figures share the first one if there is room, and come last otherwise. */
function arrangeFigures(medications: Figure[], weights: Figure[]): Block[] {
  const medicationRows = medications.map((medication) => createFigureRow([medication]));
  const [firstMedication] = medications;
  if (weights.length === 0) return medicationRows;
  if (!firstMedication || !fitsBesideWeights(firstMedication))
    return [...medicationRows, createFigureRow(weights)];
  const sharedRow = overlayBlocks([
    createFigure(firstMedication, 0, MEDICATION_WIDTH),
    createFigureRow(weights, MEDICATION_WIDTH),
  ]);
  return [sharedRow, ...medicationRows.slice(1)];
}

export function createKeyFigures(report: Report, locale: ReportLocale): Section {
  const { injections, weight, range, today, unit } = report;
  const label = locale.t(range.endDate < today ? 'pdf.medicationAtEnd' : 'pdf.currentMedication');
  const medications = (injections?.currentMedications ?? []).map((medication) => ({
    label,
    ...describeMedication(medication, locale),
  }));
  const rows = arrangeFigures(medications, weight?.latest ? listWeightFigures(weight, unit, locale) : []);
  return {
    header: createSpacer(0),
    rows: rows.map((row, index) => stackBlocks([createSpacer(index === 0 ? 0 : FIGURE_GAP), row])),
  };
}
