import { escape } from 'html-escaper';
import type { Report } from '@/domain/report';
import { createDetailSections } from './detailSections';
import { paginateSections } from './pagination';
import { formatRange, type ReportLocale } from './reportLocale';
import { createSummarySections } from './summarySections';
import {
  colors,
  CONTENT_WIDTH,
  createParagraph,
  drawElement,
  drawRule,
  drawText,
  stackBlocks,
  textStyles,
  translateSvg,
  type Block,
} from './svg';

// Each page is one SVG that scales with the paper's width, because iOS neither repeats table headers nor
// keeps one print scale. It is shorter than A4's 842 points, so that rounding never adds a blank page.
const PAGE_SIZE = { width: 595, height: 826 };
const MARGIN_X = (PAGE_SIZE.width - CONTENT_WIDTH) / 2;
const MARGIN_TOP = 34;
const FOOTER_Y = 764;
const BODY_END_Y = FOOTER_Y - 10;
const NAME_WIDTH = 360;

const STYLE_SHEET = `
  @page { size: A4; margin: 0 }
  body { margin: 0; -webkit-text-size-adjust: none }
  svg { display: block; width: 100%; height: auto; page-break-inside: avoid; text-rendering: geometricPrecision;
    font-family: Helvetica, Arial, Roboto, sans-serif; font-variant-ligatures: none }
  svg + svg { page-break-before: always }`;

function createTitleHeader(report: Report, locale: ReportLocale): Block {
  const { t, formatDate } = locale;
  const occasion = report.nextAppointmentDate
    ? t('pdf.forAppointment', { date: formatDate(report.nextAppointmentDate, 'numeric') })
    : t('pdf.createdOn', { date: formatDate(report.today, 'numeric') });
  const name = createParagraph(
    `${report.displayName} · ${t('pdf.selfReported')}`,
    NAME_WIDTH,
    textStyles.body,
    0,
    26,
  );
  const height = 26 + name.height + 8;
  const elements = [
    drawText(t('pdf.title'), 0, 19, textStyles.title),
    drawText(formatRange(report.range, locale), CONTENT_WIDTH, 21, textStyles.bodyBold, 'end'),
    name.svg,
    drawText(occasion, CONTENT_WIDTH, 35, textStyles.note, 'end'),
    drawRule(height, colors.primary, 1.5),
  ];
  return { height, svg: elements.join('') };
}

function createRunningHeader(report: Report, locale: ReportLocale): Block {
  const name = createParagraph(
    `${locale.t('pdf.title')} · ${report.displayName}`,
    NAME_WIDTH,
    textStyles.caption,
  );
  const range = drawText(
    formatRange(report.range, locale),
    CONTENT_WIDTH,
    textStyles.caption.size,
    textStyles.caption,
    'end',
  );
  const height = name.height + 4;
  return { height, svg: name.svg + range + drawRule(height, colors.primary) };
}

function drawPage(blocks: Block[], pageLabel: string, { t }: ReportLocale): string {
  const elements = [
    stackBlocks(blocks).svg,
    drawRule(FOOTER_Y, colors.divider),
    drawText(t('common:disclaimer'), 0, FOOTER_Y + 13, textStyles.caption),
    drawText(pageLabel, CONTENT_WIDTH, FOOTER_Y + 13, textStyles.caption, 'end'),
  ];
  const viewBox = `0 0 ${PAGE_SIZE.width} ${PAGE_SIZE.height}`;
  return drawElement('svg', { viewBox }, translateSvg(elements.join(''), MARGIN_X, MARGIN_TOP));
}

/** Returns the HTML document to print. The tables start on a new page after the summary. */
export function renderReport(report: Report, locale: ReportLocale): string {
  const titleHeader = createTitleHeader(report, locale);
  const runningHeader = createRunningHeader(report, locale);
  const bodyHeight = BODY_END_Y - runningHeader.height;
  const pages = [
    ...paginateSections(createSummarySections(report, locale), bodyHeight, BODY_END_Y - titleHeader.height),
    ...paginateSections(createDetailSections(report, locale), bodyHeight),
  ].map((blocks, index, allPages) => {
    const pageLabel = locale.t('pdf.pageNumber', { pageNumber: index + 1, pageCount: allPages.length });
    return drawPage([index === 0 ? titleHeader : runningHeader, ...blocks], pageLabel, locale);
  });

  return `<!DOCTYPE html>
<html lang="${locale.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(locale.t('pdf.title'))}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>${pages.join('')}</body>
</html>`;
}
