import type { DosePeriod } from '@/domain/dosePeriods';
import type { Report } from '@/domain/report';
import { createChartSection } from './chartSection';
import { createKeyFigures } from './keyFigures';
import type { Section } from './pagination';
import { formatRange, type ReportLocale } from './reportLocale';
import { colors, CONTENT_WIDTH, createParagraph, drawElement, drawText, textStyles } from './svg';
import { createSymptomSection } from './symptomSections';
import { createEmptySection, createHeading, createTable, EMPTY_CELL } from './table';

const QUESTION_INDENT = 16;
const ANSWER_HEIGHT = 20;

function createDoseSection(periods: DosePeriod[], report: Report, locale: ReportLocale): Section {
  const { t, formatDate, formatWeightChange } = locale;
  if (periods.length === 0) return createEmptySection(t('pdf.doseHistory'), t('pdf.noInjections'));

  const columns = [
    { title: t('pdf.columns.medicationAndDose'), width: 175 },
    { title: t('pdf.columns.period'), width: 135 },
    { title: t('sections.injections'), width: 62 },
    { title: t('pdf.columns.longestGap'), width: 88 },
    ...(report.weight ? [{ title: t('sections.weight'), width: 55 }] : []),
  ];
  const rows = periods.map(({ longestGapDays, weightChange, ...period }) => ({
    cells: [
      `${period.medicationName} ${period.dose}`,
      period.isOngoing
        ? t('pdf.since', { date: formatDate(period.startDate, 'numeric') })
        : formatRange(period, locale),
      String(period.injectionCount),
      longestGapDays === null ? EMPTY_CELL : t('dayCount', { count: longestGapDays }),
      weightChange ? formatWeightChange(weightChange.startKg, weightChange.endKg, report.unit) : EMPTY_CELL,
    ],
  }));
  const startsBeforeRange = periods.some(({ startDate }) => startDate < report.range.startDate);
  return createTable(
    createHeading(t('pdf.doseHistory'), startsBeforeRange ? t('pdf.wholePeriods') : ''),
    columns,
    rows,
  );
}

function createQuestionSection(questions: string[], { t }: ReportLocale): Section {
  if (questions.length === 0) return createEmptySection(t('pdf.questions'), t('pdf.noQuestions'));

  const rows = questions.map((question, index) => {
    const number = drawText(`${index + 1}.`, 0, 4 + textStyles.body.size, textStyles.bodyBold);
    const text = createParagraph(
      question,
      CONTENT_WIDTH - QUESTION_INDENT,
      textStyles.body,
      QUESTION_INDENT,
      4,
    );
    const height = 4 + text.height + ANSWER_HEIGHT;
    const answerLine = drawElement('path', {
      d: `M${QUESTION_INDENT},${height}H${CONTENT_WIDTH}`,
      stroke: colors.outline,
      'stroke-width': 0.6,
      'stroke-dasharray': '1 1.5',
    });
    return { height, svg: number + text.svg + answerLine };
  });
  return { header: createHeading(t('pdf.questions')), rows };
}

export function createSummarySections(report: Report, locale: ReportLocale): Section[] {
  const { weight, injections, checkIns, questions } = report;
  return [
    createKeyFigures(report, locale),
    weight && createChartSection(weight, report, locale),
    injections && createDoseSection(injections.dosePeriods, report, locale),
    checkIns && createSymptomSection(checkIns, report, locale),
    questions && createQuestionSection(questions, locale),
  ].filter((section) => section !== null);
}
