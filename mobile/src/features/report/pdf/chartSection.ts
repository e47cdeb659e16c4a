import { countDaysBetween, type DateRange, type LocalDate } from '@/domain/dates';
import type { DoseBand } from '@/domain/doseBands';
import type { Report, ReportWeight } from '@/domain/report';
import { calculateWeightChart, type WeightChartGeometry } from '@/domain/weightChart';
import type { Section } from './pagination';
import type { ReportLocale } from './reportLocale';
import { colors, CONTENT_WIDTH, drawElement, drawRule, drawText, textStyles, translateSvg } from './svg';
import { createEmptySection, createHeading } from './table';
import { measureText } from './textLayout';

const PLOT_WIDTH = CONTENT_WIDTH - 36;
const PLOT_HEIGHT = 132;
const LANE_HEIGHT = 16;
const AXIS_HEIGHT = 21;
const MIN_LABEL_X = 20;
const TICK_DATE_STYLES = { day: 'shortDayMonth', month: 'shortMonthYear', year: 'year' } as const;

/** Returns the middle of `date` on an axis of `width` that spans `range`. */
export function getDayX(date: LocalDate, { startDate, endDate }: DateRange, width: number): number {
  return ((countDaysBetween(startDate, date) + 0.5) / (countDaysBetween(startDate, endDate) + 1)) * width;
}

function drawDoseBands(bands: DoseBand[], plotY: number): string[] {
  const hasSeveralMedications = new Set(bands.map(({ period }) => period.medicationId)).size > 1;
  return bands.flatMap(({ period, x, width, laneIndex }) => {
    const y = laneIndex * LANE_HEIGHT;
    const labels = hasSeveralMedications
      ? [`${period.medicationName} ${period.dose}`, period.dose]
      : [period.dose];
    const label = labels.find((text) => measureText(text, textStyles.bandLabel) < width) ?? '';
    const boundary = { x1: x, x2: x, y1: plotY, y2: plotY + PLOT_HEIGHT };
    return [
      drawElement('rect', {
        x,
        y,
        width: Math.max(width - 1.5, 0.5),
        height: 14,
        rx: 3,
        fill: colors.injectionTint,
      }),
      drawText(label, x + width / 2, y + 10, textStyles.bandLabel, 'middle'),
      x > 0
        ? drawElement('line', {
            ...boundary,
            stroke: colors.outline,
            'stroke-width': 0.5,
            'stroke-dasharray': '2 2',
          })
        : '',
    ];
  });
}

function drawAxes(chart: WeightChartGeometry, { unit }: Report, { formatDate }: ReportLocale): string[] {
  const dateStyle = TICK_DATE_STYLES[chart.dateGranularity];
  return [
    ...chart.valueTicks.flatMap(({ value, y }) => [
      drawRule(y, colors.divider, 0.6, PLOT_WIDTH),
      drawText(`${value} ${unit}`, CONTENT_WIDTH, y + 3, textStyles.caption, 'end'),
    ]),
    drawRule(PLOT_HEIGHT, colors.outline, 0.6, PLOT_WIDTH),
    ...chart.dateTicks.flatMap(({ date, x }) => [
      drawElement('rect', { x: x - 0.3, y: PLOT_HEIGHT - 3, width: 0.6, height: 3, fill: colors.outline }),
      drawText(
        formatDate(date, dateStyle),
        x,
        PLOT_HEIGHT + AXIS_HEIGHT - 3,
        textStyles.caption,
        x < MIN_LABEL_X ? undefined : 'middle',
      ),
    ]),
  ];
}

function drawWeights({ areaPath, dots, gapPath, linePath }: WeightChartGeometry): string[] {
  const stroke = { fill: 'none', stroke: colors.primary, 'stroke-linecap': 'round' };
  return [
    drawElement('path', { d: areaPath, fill: colors.primary, 'fill-opacity': 0.06 }),
    gapPath && drawElement('path', { ...stroke, d: gapPath, 'stroke-width': 1, 'stroke-dasharray': '2 3' }),
    ...dots.map(({ x, y }) => drawElement('circle', { cx: x, cy: y, r: 1.5, fill: colors.secondaryText })),
    drawElement('path', { ...stroke, d: linePath, 'stroke-width': 1.8 }),
  ];
}

function drawInjectionMarkers({ injections, range }: Report): string[] {
  const dates = new Set(injections?.historyDates.filter((date) => date >= range.startDate));
  const halfWidth = Math.min(2.8, PLOT_WIDTH / dates.size / 2);
  return [...dates].map((date) =>
    drawElement('path', {
      d: `M${getDayX(date, range, PLOT_WIDTH)},${PLOT_HEIGHT + 2}l${halfWidth},5h${-2 * halfWidth}z`,
      fill: colors.injection,
    }),
  );
}

export function createChartSection({ entries }: ReportWeight, report: Report, locale: ReportLocale): Section {
  const { t, timeZone } = locale;
  const chart = calculateWeightChart({
    entries,
    dosePeriods: report.injections?.dosePeriods,
    dateRange: report.range,
    unit: report.unit,
    timeZone,
    width: PLOT_WIDTH,
    height: PLOT_HEIGHT,
    maxDateTickCount: 7,
  });
  const title = t('sections.weight');
  if (!chart) return createEmptySection(title, t(entries.length > 0 ? 'pdf.notEnoughData' : 'pdf.noWeights'));

  const plotY = chart.laneCount * LANE_HEIGHT;
  const markers = drawInjectionMarkers(report);
  const plot = [...drawAxes(chart, report, locale), ...drawWeights(chart), ...markers].join('');
  const legend = [
    t('pdf.legend.dots'),
    chart.hasTrend && t('pdf.legend.trend'),
    markers.length > 0 && t('pdf.legend.markers'),
  ];
  const svg = drawDoseBands(chart.doseBands, plotY).join('') + translateSvg(plot, 0, plotY);
  return {
    header: createHeading(title, legend.filter(Boolean).join(' · ')),
    rows: [{ height: plotY + PLOT_HEIGHT + AXIS_HEIGHT, svg }],
  };
}
