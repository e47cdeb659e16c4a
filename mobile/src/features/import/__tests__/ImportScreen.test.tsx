import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { screen } from '@testing-library/react-native';
import { listMedications } from '@/db/repositories/medications';
import { listWeightMeasurements } from '@/db/repositories/weightEntries';
import type { FakeAccountOptions } from '@/testing/fakeAccount';
import { renderApp } from '@/testing/renderApp';
import { setSwitch } from '@/testing/userActions';
import { generateDemoDiary } from '@etappe/dev/demo/demoDiary';

async function pickFile(buttonName: RegExp, content: Buffer, options?: FakeAccountOptions) {
  const app = await renderApp({ initialUrl: '/import', ...options });
  app.services.documents.selectFiles([{ name: 'history', bytes: new Uint8Array(content) }]);
  await app.user.press(await screen.findByRole('button', { name: buttonName }));
  return app;
}

function pickCsv(text: string, options?: FakeAccountOptions) {
  return pickFile(/^Import a CSV file/, Buffer.from(text), options);
}

test('the preview lists what is left out and saves nothing', async () => {
  const { database } = await pickCsv(
    'Date,kg,BMI\n2026-02-04,87.4,30\n2026-02-04,87.4,30\n2026-02-05,8.7,30',
  );

  expect(await screen.findByText('Line 4: Weight outside 20 to 400 kg')).toBeOnTheScreen();
  expect(screen.getByLabelText('Duplicates: 1')).toBeOnTheScreen();
  expect(screen.getByText('BMI')).toBeOnTheScreen();
  expect(await listWeightMeasurements(database, null)).toEqual([]);
});

test('asks for the date order and the unit, and applies the answers', async () => {
  const { user, database } = await pickCsv('Date,Weight\n04/02/2026,192.7');

  await user.press(await screen.findByRole('button', { name: '2 April 2026' }));
  await user.press(await screen.findByRole('button', { name: 'Pounds (lb)' }));
  await user.press(await screen.findByRole('button', { name: 'Import 1 entry' }));

  await screen.findByText('1 entry imported');
  expect(await listWeightMeasurements(database, null)).toEqual([
    { measuredAt: '2026-04-02T10:00:00.000Z', weightKg: 87.41 },
  ]);
});

test('Undo removes the imported entries', async () => {
  const { user, database } = await pickCsv('Date,kg\n2026-02-04,87.4');

  await user.press(await screen.findByRole('button', { name: 'Import 1 entry' }));
  await user.press(await screen.findByRole('button', { name: 'Undo import' }));

  await screen.findByText('Import undone');
  expect(await listWeightMeasurements(database, null)).toEqual([]);
});

test('a new medication is active when the user says that it is current', async () => {
  const { user, database } = await pickCsv('Date,Medication\n2026-02-04,Wegovy 1 mg');

  await setSwitch('I currently use Wegovy', true);
  await user.press(screen.getByRole('button', { name: 'Import 1 entry' }));

  await screen.findByText('1 entry imported');
  expect(await listMedications(database)).toMatchObject([{ name: 'Wegovy', archived: false }]);
});

test('doses without a medication become injections once the user chooses one', async () => {
  const { user } = await pickCsv('Date,Dose\n2026-02-04,1 mg', {
    createDiary: (userId) => generateDemoDiary({ userId, now: '2027-01-08T08:41:00.000Z', dayCount: 1 }),
  });

  await user.press(await screen.findByRole('radio', { name: 'Semaglutide' }));

  expect(await screen.findByLabelText('Injections: 1')).toBeOnTheScreen();
});

test('names the cause and the remedy for a file without a date column', async () => {
  await pickCsv('Week,Weight\n1,87.4');

  expect(await screen.findByText(/no date column.*name that column “Date”/)).toBeOnTheScreen();
});

test('restores an export after its preview', async () => {
  const { user } = await pickFile(/^Restore an export/, readFileSync(join(__dirname, 'export-v1.zip')));

  await user.press(await screen.findByRole('button', { name: 'Restore' }));

  expect(await screen.findByText('Entries added or updated: 7\nPhotos: 1')).toBeOnTheScreen();
});

test('refuses to restore a file that is no export', async () => {
  await pickFile(/^Restore an export/, Buffer.from('Date,kg'));

  expect(await screen.findByText(/“history” is not a complete Etappe export/)).toBeOnTheScreen();
});
