import { parseCsv } from '@/domain/import/parseCsv';
import { openTestDatabase } from '@/testing/openTestDatabase';
import { fakeRandom } from '@etappe/dev/fakes/random';
import type { Database } from '../database';
import { saveImport, undoImport, type ImportRequest } from '../repositories/csvImport';
import { readDiaryRecords } from '../repositories/diaryRecords';
import { listInjectedDoses } from '../repositories/injectionLogs';
import { listMedications } from '../repositories/medications';

const NOW = '2027-01-08T08:41:00.000Z';
const timeZone = 'Europe/Berlin';
const CSV_TEXT = 'Date,Medication,Dose,kg\n2026-02-01,Wegovy®,0.25 mg,87.4\n2026-02-11,wegovy,0.5 mg,86.9';

async function importText(database: Database, text: string, request: Partial<ImportRequest> = {}) {
  const result = await parseCsv(Buffer.from(text), { now: NOW, timeZone });
  if (result.status !== 'parsed') throw new Error(`Expected a parsed file, got status ${result.status}`);
  const fullRequest = { content: result.content, currentMedicationNames: [], timeZone, ...request };
  return saveImport(database, fullRequest, fakeRandom.createId, NOW);
}

test('a new medication is archived and gets the last dose and the typical interval', async () => {
  const database = await openTestDatabase();

  await importText(database, CSV_TEXT);

  expect(await listMedications(database)).toMatchObject([
    { name: 'Wegovy®', defaultDose: '0.5 mg', intervalDays: 10, archived: true },
  ]);
});

test('a new medication that the user calls current is active', async () => {
  const database = await openTestDatabase();

  await importText(database, CSV_TEXT, { currentMedicationNames: ['Wegovy®'] });

  expect(await listMedications(database)).toMatchObject([{ archived: false }]);
});

test('injections attach to an existing medication of the same name', async () => {
  const database = await openTestDatabase();
  const { medication } = await importText(database, CSV_TEXT);

  await importText(database, 'Date,Medication\n2026-03-01,WEGOVY');

  expect((await listInjectedDoses(database, null)).at(-1)?.medicationId).toBe(medication[0]);
});

test('importing a file twice adds nothing', async () => {
  const database = await openTestDatabase();
  await importText(database, CSV_TEXT);

  expect(await importText(database, CSV_TEXT)).toEqual({
    weight_entry: [],
    injection_log: [],
    medication: [],
  });
});

test('a weight that the diary has for that day in another unit is a duplicate', async () => {
  const database = await openTestDatabase();
  await importText(database, CSV_TEXT);

  expect((await importText(database, 'Date,lb\n2026-02-01 07:10,192.7')).weight_entry).toEqual([]);
});

test('a failure during the import saves nothing', async () => {
  const database = await openTestDatabase();

  await expect(
    importText(database, CSV_TEXT, { onProgress: () => Promise.reject(new Error('failure')) }),
  ).rejects.toThrow();

  expect(Object.values(await readDiaryRecords(database)).flat()).toEqual([]);
});

test('undo removes only what the import added', async () => {
  const database = await openTestDatabase();
  await importText(database, 'Date,kg\n2026-02-01,87.4');
  const expectedRecords = await readDiaryRecords(database);

  await undoImport(database, await importText(database, CSV_TEXT), NOW);

  expect(await readDiaryRecords(database)).toEqual(expectedRecords);
});
