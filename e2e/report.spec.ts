import { randomUUID } from 'node:crypto';
import { range, sum } from 'd3-array';
import { extractImages, getDocumentProxy } from 'unpdf';
import { toLocalDate } from '@/domain/timeZones';
import { createFormatters } from '@/i18n/formatters';
import { generateDemoDiary, type DemoDiary } from '@etappe/dev/demo/demoDiary';
import { generateDemoPhotos } from '@etappe/dev/demo/demoPhotos';
import { createTestAccount } from './support/accounts';
import { createReportPdf, printSharedDocument, readSharedPdf } from './support/documents';
import { expect, test } from './support/fixtures';

const timeZone = 'Europe/Berlin';
const now = new Date().toISOString();
const { formatDate, formatTime } = createFormatters({
  language: 'en',
  regionCode: 'GB',
  timeZone,
  decimalSeparator: '.',
  uses24HourClock: true,
});

function listTables({ injectionLogs, checkIns, weightEntries }: DemoDiary) {
  const formatDay = (date: string) => `${formatDate(date, 'numeric')} ${formatDate(date, 'shortWeekday')}`;
  return [
    {
      header: 'Date Time Medication Dose Site',
      rows: injectionLogs.map(
        ({ injectedAt, dose }) =>
          `${formatDay(toLocalDate(injectedAt, timeZone))} ${formatTime(injectedAt)} Semaglutide ${dose}`,
      ),
    },
    {
      header: 'Date Mood Energy Symptoms',
      rows: checkIns.map(({ date, mood, energy }) => `${formatDay(date)} ${mood} ${energy} `),
    },
    {
      header: 'Date Time Weight',
      rows: weightEntries.map(
        ({ measuredAt, weightKg }) =>
          `${formatDate(toLocalDate(measuredAt, timeZone), 'numeric')} ${formatTime(measuredAt)} ${weightKg.toFixed(1)} kg`,
      ),
    },
  ];
}

function expectFooters(pages: string[], disclaimer: string) {
  for (const [index, page] of pages.entries()) {
    expect(page).toContain(`${disclaimer} Page ${index + 1} of ${pages.length}`);
  }
}

test('an empty diary gives one page on which each section says so', async ({ openPhone, t }) => {
  const pages = await createReportPdf(await openPhone(await createTestAccount()));

  expect(pages).toEqual([
    expect.stringMatching(/No weights.*No injections.*No check-ins.*No open questions/),
  ]);
  expectFooters(pages, t('disclaimer'));
});

for (const [name, options] of Object.entries({
  'six months': {},
  'ten years': { dayCount: 3650, hasDailyEntries: true },
})) {
  test(`the report of ${name} has every row once, below its table's header`, async ({ openPhone, t }) => {
    const createDiary = (userId: string) => generateDemoDiary({ userId, now, ...options });
    const account = await createTestAccount(createDiary);

    const pages = await createReportPdf(await openPhone(account), 'Everything');

    for (const { header, rows } of listTables(createDiary(account.userId))) {
      const tablePages = pages.filter((page) => page.includes(header));
      expect(rows.filter((row) => sum(tablePages, (page) => page.split(row).length - 1) !== 1)).toEqual([]);
    }
    expectFooters(pages, t('disclaimer'));
  });
}

test('long and unusual text is printed literally and inside the margins', async ({ openPhone }) => {
  const notes = ['<b>x</b> & "y"', 'W'.repeat(1000), 'A long day. '.repeat(83), 'line\n'.repeat(200)];
  const questionTexts = range(30).map((index) => `Question${index} ${'m'.repeat(index * 16)}?`);
  const account = await createTestAccount((userId) => {
    const diary = generateDemoDiary({ userId, now, dayCount: 20, hasDailyEntries: true });
    return {
      ...diary,
      profile: { ...diary.profile, displayName: 'W'.repeat(40) },
      medications: diary.medications.map((medication) => ({ ...medication, name: 'M'.repeat(60) })),
      checkIns: diary.checkIns.map((checkIn, index) => ({ ...checkIn, note: notes[index] ?? null })),
      questions: questionTexts.map((text) => ({
        id: randomUUID(),
        text,
        status: 'open',
        answer: null,
        createdAt: now,
        updatedAt: now,
      })),
    };
  });
  const phone = await openPhone(account);
  await phone.launch('/report');
  await phone.page.getByRole('switch', { name: 'Notes' }).click();
  await phone.press('Create PDF');

  const pageGroups = phone.page.frameLocator('#print-frame').locator('svg > g');
  await expect(pageGroups.first()).toBeAttached();
  const boxes = await pageGroups.evaluateAll((groups: SVGGElement[]) =>
    groups.map((group) => ({ width: group.getBBox().width, height: group.getBBox().height })),
  );
  const printedText = (await readSharedPdf(phone)).join('').replace(/\s/g, '');

  expect(boxes.filter(({ width, height }) => width < 500 || width > 520 || height > 790)).toEqual([]);
  for (const text of [...notes, ...questionTexts]) expect(printedText).toContain(text.replace(/\s/g, ''));
});

test('the picked photos are printed on the last page', async ({ openPhone }) => {
  const account = await createTestAccount((userId) => {
    const diary = generateDemoDiary({ userId, now });
    return { photos: generateDemoPhotos(diary) };
  });
  const phone = await openPhone(account);
  await phone.launch('/report');
  await phone.page.getByRole('switch', { name: 'Photos' }).click();
  for (const index of range(4)) await phone.page.getByRole('checkbox').nth(index).click();
  await phone.press('Create PDF');

  const bytes = await printSharedDocument(phone);

  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  expect(await extractImages(pdf, pdf.numPages)).toHaveLength(4);
});
