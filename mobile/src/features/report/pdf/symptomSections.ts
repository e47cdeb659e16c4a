import { mean } from 'd3-array';
import { countDaysBetween, type LocalDate } from '@/domain/dates';
import { calculateDoseBands } from '@/domain/doseBands';
import { SEVERITIES, type CheckIn, type SymptomCode } from '@/domain/entities';
import type { Report } from '@/domain/report';
import { calculateSymptomGrid, countSymptoms } from '@/domain/symptomStatistics';
import { getDayX } from './chartSection';
import type { Section } from './pagination';
import type { ReportLocale } from './reportLocale';
import { colors, CONTENT_WIDTH, drawElement, drawTextLine, textStyles } from './svg';
import { createEmptySection, createHeading, createTable, EMPTY_CELL, type TableRow } from './table';

const NAME_WIDTH = 137;
const TIMELINE_WIDTH = 170;
const TIMELINE_HEIGHT = 12;
const BAR_HEIGHTS = { mild: 4, moderate: 8, severe: 12 };

/** Draws one bar per day with the symptom, as high as its severity, over one band per dose period. */
function drawTimeline(code: SymptomCode, checkIns: CheckIn[], { injections, range }: Report): string {
  const dayWidth = TIMELINE_WIDTH / (countDaysBetween(range.startDate, range.endDate) + 1);
  const getX = (date: LocalDate): number => getDayX(date, range, TIMELINE_WIDTH);
  const getDayStartX = (date: LocalDate): number => Math.max(getX(date) - dayWidth / 2, 0);
  // The white outline keeps the boundaries of concurrent medications visible.
  const bandStyle = { height: TIMELINE_HEIGHT, rx: 2, fill: colors.injectionTint, stroke: colors.paper };
  const bands = calculateDoseBands(injections?.dosePeriods ?? [], getDayStartX).map(({ x, width }) =>
    drawElement('rect', { x, width, ...bandStyle }),
  );
  const bars = checkIns.map(({ date, symptoms }) => {
    const symptom = symptoms.find((candidate) => candidate.code === code);
    return symptom ? `M${getX(date).toFixed(2)},${TIMELINE_HEIGHT}v-${BAR_HEIGHTS[symptom.severity]}` : '';
  });
  const barWidth = Math.min(Math.max(dayWidth * 0.9, 0.2), 4);
  return (
    bands.join('') +
    drawElement('path', { d: bars.join(''), stroke: colors.checkIn, 'stroke-width': barWidth })
  );
}

export function createSymptomSection(checkIns: CheckIn[], report: Report, locale: ReportLocale): Section {
  const { t, formatDate, formatDecimal } = locale;
  const title = t('pdf.symptoms');
  if (checkIns.length === 0) return createEmptySection(title, t('pdf.noCheckIns'));

  const heading = createHeading(
    title,
    t('pdf.checkInSummary', {
      count: checkIns.length,
      mood: formatDecimal(mean(checkIns, ({ mood }) => mood) ?? 0),
      energy: formatDecimal(mean(checkIns, ({ energy }) => energy) ?? 0),
    }),
  );
  const counts = countSymptoms(checkIns);
  if (counts.length === 0) return { ...createEmptySection(title, t('pdf.noSymptoms')), header: heading };

  const hasDoses = Boolean(report.injections?.dosePeriods.length);
  const columns = [
    { title: t('pdf.columns.symptom'), width: NAME_WIDTH },
    { title: t('pdf.columns.days'), width: 30 },
    ...SEVERITIES.map((severity) => ({
      title: t(`checkIns:severities.${severity}`),
      width: severity === 'moderate' ? 48 : 36,
    })),
    { title: t('pdf.columns.lastDate'), width: 58 },
    { title: t(hasDoses ? 'pdf.columns.timelineByDose' : 'pdf.columns.timeline'), width: TIMELINE_WIDTH },
  ];
  const rows = counts.map(({ code, dayCount, dayCountBySeverity, lastDate }) => ({
    cells: [
      t(`checkIns:symptoms.${code}`),
      String(dayCount),
      ...SEVERITIES.map((severity) => String(dayCountBySeverity[severity])),
      formatDate(lastDate, 'numeric'),
      { svg: drawTimeline(code, checkIns, report) },
    ],
  }));
  return createTable(heading, columns, rows);
}

/** Returns null when there are too few check-ins after injections, or no symptoms. */
export function createSymptomGridSection(
  { checkIns, injections }: Report,
  { t }: ReportLocale,
): Section | null {
  const grid = checkIns && injections && calculateSymptomGrid(checkIns, injections.historyDates);
  if (!grid || grid.rows.length === 0) return null;

  const width = (CONTENT_WIDTH - NAME_WIDTH) / grid.checkInCounts.length;
  function createCell(dayCount: number, checkInCount: number): TableRow['cells'][number] {
    if (checkInCount === 0) return EMPTY_CELL;
    const shade = { fill: colors.checkIn, 'fill-opacity': (0.45 * dayCount) / checkInCount };
    const background = drawElement('rect', {
      x: -4,
      y: -1.5,
      width: width - 3,
      height: 14.7,
      rx: 3,
      ...shade,
    });
    return { svg: background + drawTextLine(t('pdf.ratio', { dayCount, checkInCount }), textStyles.body) };
  }

  const dayColumns = grid.checkInCounts.map((_, dayOffset) => ({
    title: t('pdf.dayOffset', { dayOffset }),
    width,
  }));
  const rows = grid.rows.map(({ code, dayCounts }) => ({
    cells: [
      t(`checkIns:symptoms.${code}`),
      ...dayCounts.map((dayCount, dayOffset) => createCell(dayCount, grid.checkInCounts[dayOffset] ?? 0)),
    ],
  }));
  const heading = createHeading(t('pdf.symptomGrid'), t('pdf.symptomGridLegend'));
  return createTable(heading, [{ title: t('pdf.columns.symptom'), width: NAME_WIDTH }, ...dayColumns], rows);
}
