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
  return [
    describeWeight(t('pdf.startWeight'), start),
    describeWeight(t('pdf.latestWeight'), latest),
    describeChange(t('pdf.sinceStart'), start),
    describeChange(t('pdf.inRange'), entries[0] ?? null),
  ];
}

/** The first row holds a medication and the weight figures; each further medication gets a row. */
export function createKeyFigures(report: Report, locale: ReportLocale): Section {
  const medications = report.injections?.currentMedications ?? [];
  const weightFigures = report.weight?.latest ? listWeightFigures(report.weight, report.unit, locale) : [];
  const label = locale.t(
    report.range.endDate < report.today ? 'pdf.medicationAtEnd' : 'pdf.currentMedication',
  );

  const medicationBlocks = medications.map((medication, index) => {
    const width = index === 0 && weightFigures.length > 0 ? MEDICATION_WIDTH : CONTENT_WIDTH;
    return createFigure({ label, ...describeMedication(medication, locale) }, 0, width);
  });
  const weightX = medications.length > 0 ? MEDICATION_WIDTH : 0;
  const weightWidth = (CONTENT_WIDTH - weightX) / weightFigures.length;
  const firstRowBlocks = [
    ...medicationBlocks.slice(0, 1),
    ...weightFigures.map((figure, index) => createFigure(figure, weightX + index * weightWidth, weightWidth)),
  ];
  const rows = firstRowBlocks.length > 0 ? [overlayBlocks(firstRowBlocks), ...medicationBlocks.slice(1)] : [];
  return { header: createSpacer(0), rows };
}
