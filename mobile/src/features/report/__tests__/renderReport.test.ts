import {
  createReport,
  DEFAULT_REPORT_SECTIONS,
  REPORT_SECTIONS,
  type ReportPhoto,
  type ReportRequest,
  type ReportSection,
  type ReportSource,
} from '@/domain/report';
import { createI18n } from '@/i18n/createI18n';
import { createFormatters } from '@/i18n/formatters';
import { createTherapy, createWeightEntry } from '@/testing/diaryRows';
import { generateDemoDiary } from '@etappe/dev/demo/demoDiary';
import { renderReport } from '../pdf/renderReport';
import { REPORT_NAMESPACES } from '../pdf/reportLocale';

const timeZone = 'Europe/Berlin';
const diary = generateDemoDiary({
  userId: '6f1c2a9e-3b7d-4c58-9a41-2d0e8f5b7c13',
  now: '2027-01-08T08:41:00.000Z',
});
const demoSource: ReportSource = {
  profile: diary.profile,
  medications: diary.medications,
  injectionHistory: diary.injectionLogs,
  weightHistory: diary.weightEntries,
  checkIns: diary.checkIns,
  openQuestions: diary.questions.filter(({ status }) => status === 'open'),
  nextAppointmentDate: '2027-01-20',
};

function renderHtml(
  request: Partial<ReportRequest> = {},
  source: Partial<ReportSource> = {},
  photos: ReportPhoto[] = [],
) {
  const settings = {
    language: 'en',
    regionCode: 'GB',
    timeZone,
    decimalSeparator: '.',
    uses24HourClock: true,
  } as const;
  const range = { startDate: '2026-07-12', endDate: '2027-01-08' };
  const fullRequest = { range, sections: DEFAULT_REPORT_SECTIONS, today: '2027-01-08', timeZone, ...request };
  const t = createI18n('en').getFixedT(null, REPORT_NAMESPACES);
  return renderReport(createReport({ ...demoSource, ...source }, fullRequest, photos), {
    ...settings,
    ...createFormatters(settings),
    t,
  });
}

function readPageTexts(html: string) {
  return html
    .split('<svg')
    .slice(1)
    .map((page) =>
      [...page.matchAll(/>([^<]+)<\/text>/g)]
        .map((match) => match[1])
        .join(' | ')
        .replaceAll('\u00A0', ' '),
    );
}

test('the first page states the change since the start and within the range', () => {
  const [firstPage] = readPageTexts(
    renderHtml({ range: { startDate: '2026-12-10', endDate: '2027-01-08' } }),
  );

  expect(firstPage).toContain('Since the start | −11.8 kg | −11.3% | In this period | −1.0 kg');
});

test('the change within the range is left out when it repeats the change since the start', () => {
  const [firstPage] = readPageTexts(renderHtml());

  expect(firstPage).toContain('Since the start | −11.8 kg | −11.3% | Weight');
});

test('a dose is printed as typed', () => {
  const { medications, injectionLogs } = createTherapy('2027-01-03');

  const [firstPage] = readPageTexts(renderHtml({}, { medications, injectionHistory: injectionLogs }));

  expect(firstPage).toContain('Current medication | Semaglutide 0,25 mg');
});

test('a long medication name gets a line of its own', () => {
  const name = 'Mounjaro KwikPen solution for injection';
  const medications = diary.medications.map((medication) => ({ ...medication, name }));

  const [firstPage] = readPageTexts(renderHtml({}, { medications }));

  expect(firstPage).toContain(`Current medication | ${name} 1.7 mg |`);
});

test('weights read down one column group and then down the next', () => {
  const weightHistory = [1, 2, 3, 4, 5].map((day) => createWeightEntry(`2027-01-0${day}`, 90 + day));

  const lastPage = readPageTexts(renderHtml({ sections: ['weight'] }, { weightHistory })).at(-1);

  expect(lastPage?.match(/\d+(?=\.0 kg)/g)).toEqual(['91', '93', '95', '92', '94']);
});

test('the summary of six months fits on the first page', () => {
  const [firstPage] = readPageTexts(renderHtml());

  expect(firstPage).toMatch(
    /Semaglutide 1.7 mg.*moving average.*Dose history.*Symptoms.*When is my next blood test/,
  );
});

test("weights use the profile's unit", () => {
  const text = readPageTexts(renderHtml({}, { profile: { ...diary.profile, weightUnit: 'lb' } })).join();

  expect(text).toContain('203.7 lb');
  expect(text).not.toContain('kg');
});

test.each([
  ['weight', /\bkg\b/],
  ['injections', /Semaglutide|\bmg\b|Day 0/],
  ['checkIns', /Nausea|Mood/],
  ['questions', /blood test/],
  ['notes', /New pen|After exercise|Slept badly|Front/],
  ['photos', /Photos/],
])('switching off %s removes it from every page', (section, pattern) => {
  const photos = [{ takenAt: '2027-01-01T10:00:00.000Z', caption: 'Front', dataUri: 'data:,' }];
  const renderText = (sections: ReportSection[]) =>
    readPageTexts(renderHtml({ sections }, {}, photos)).join();

  expect(renderText([...REPORT_SECTIONS])).toMatch(pattern);
  expect(renderText(REPORT_SECTIONS.filter((other) => other !== section))).not.toMatch(pattern);
});

test("markup in the user's text is escaped", () => {
  const html = renderHtml(
    {},
    {
      profile: { ...diary.profile, displayName: '<b>Anna</b>' },
      injectionHistory: diary.injectionLogs.map((injection) => ({ ...injection, dose: '<b>1</b>' })),
    },
  );

  expect(html).not.toContain('<b>');
});
