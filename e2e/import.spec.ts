import path from 'node:path';
import { range } from 'd3-array';
import { toTimestamp } from '@/domain/dates';
import { createDemoAccount, createTestAccount } from './support/accounts';
import { createCsvFile, createReportPdf, downloadZip, pickFiles } from './support/documents';
import { expect, test } from './support/fixtures';

test('imported weights and injections reach a second phone', async ({ openPhone }) => {
  const account = await createTestAccount();
  const firstPhone = await openPhone(account);
  await firstPhone.launch('/import');

  await pickFiles(firstPhone, 'Import a CSV file', path.join(__dirname, '../dev/import/samples/shotsy.csv'));
  const pushResponse = firstPhone.page.waitForResponse('**/sync/push');
  await firstPhone.press('Import 4 entries');
  await pushResponse;

  const reportText = (await createReportPdf(await openPhone(account))).join();
  expect(reportText).toContain('01/02/2026 Sun 19:30 Semaglutide 0.25 mg Left abdomen');
  expect(reportText).toContain('04/02/2026 12:00 87.4 kg');
});

test('the progress bar advances during an import of 10,000 rows', async ({ openPhone }) => {
  const lines = range(10_000).map(
    (index) => `${toTimestamp(Date.UTC(2012, 0, 1, index * 12))},${80 + (index % 20)}`,
  );
  const phone = await openPhone(await createTestAccount());
  await phone.launch('/import');
  await pickFiles(phone, 'Import a CSV file', createCsvFile('scale.csv', `Date,kg\n${lines.join('\n')}`));
  const renderedValues = await phone.page.evaluateHandle(() => {
    const values = new Set<unknown>();
    const recordValue = () =>
      values.add(document.querySelector('[aria-label=Importing]')?.getAttribute('aria-valuenow'));
    new MutationObserver(recordValue).observe(document.body, {
      subtree: true,
      attributeFilter: ['aria-valuenow'],
    });
    return values;
  });

  await phone.press('Import 10000 entries');

  await expect(phone.page.getByText('10000 entries imported')).toBeVisible({ timeout: 120_000 });
  expect(await renderedValues.evaluate((values) => values.size)).toBeGreaterThan(5);
});

test('an export restored into another account gives the same report', async ({ openPhone }) => {
  const oldPhone = await openPhone(await createDemoAccount());
  const expectedPages = await createReportPdf(oldPhone, 'Everything');
  await oldPhone.press(/^Export all data/);
  const zipFile = await downloadZip(oldPhone, 'Create export');

  const newPhone = await openPhone(await createTestAccount());
  await newPhone.launch('/import');
  await pickFiles(newPhone, 'Restore an export', zipFile);
  await newPhone.press('Restore');
  await newPhone.press('Done');

  expect(await createReportPdf(newPhone, 'Everything')).toEqual(expectedPages);
});
