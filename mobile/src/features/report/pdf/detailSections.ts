import type { CheckIn, Severity, SymptomCode, WeightEntry } from '@/domain/entities';
import { memoize } from '@/domain/memoize';
import type { Report, ReportInjections } from '@/domain/report';
import { countDaysSinceInjection } from '@/domain/symptomStatistics';
import { toLocalDate } from '@/domain/timeZones';
import type { Section } from './pagination';
import { createPhotoSection } from './photoSection';
import { formatDateWithWeekday, formatEntryDate, type ReportLocale } from './reportLocale';
import { CONTENT_WIDTH } from './svg';
import { createSymptomGridSection } from './symptomSections';
import { createHeading, createTable, EMPTY_CELL } from './table';
import { preventLineBreaks } from './textLayout';
import { createWeightTable } from './weightTable';

const DATE_WIDTH = 84;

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
  const formatSymptom = memoize((code: SymptomCode) => t(`checkIns:symptoms.${code}`));
  const formatSeverity = memoize((severity: Severity) => t(`checkIns:severities.${severity}`).toLowerCase());
  const formatDayOffset = memoize((dayOffset: number) => t('pdf.dayOffset', { dayOffset }));
  const rows = checkIns.map(({ date, mood, energy, symptoms, note }) => {
    const dayOffset = countDaysSinceInjection(date, injections?.historyDates ?? []);
    const symptomTexts = symptoms.map(({ code, severity }) =>
      preventLineBreaks(`${formatSymptom(code)} (${formatSeverity(severity)})`),
    );
    return {
      cells: [
        formatDateWithWeekday(date, locale),
        String(mood),
        String(energy),
        symptomTexts.join(', ') || EMPTY_CELL,
        dayOffset === null ? EMPTY_CELL : formatDayOffset(dayOffset),
      ],
      note,
    };
  });
  return createTable(createHeading(t('sections.checkIns'), t('pdf.scaleLegend')), columns, rows);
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
