import { getTableName, is, Table } from 'drizzle-orm';
import JSZip from 'jszip';
import { ENTITY_TABLES } from '@/db/entityTables';
import * as schema from '@/db/schema';
import { RECORD_ENTITIES } from '@/domain/exportFormat';
import { parseCsv } from '@/domain/import/parseCsv';
import { addPhoto, exportDiary, startPhone } from '@/testing/exportPhone';
import { TEST_EMAIL } from '@/testing/fakeAccount';
import { generateDemoDiary } from '@etappe/dev/demo/demoDiary';
import type { FakeFile } from '@etappe/dev/fakes/documentServices';
import { FAKE_JPEG_BYTES } from '@etappe/dev/fakes/photoServices';

const NOW = '2027-01-08T08:41:00.000Z';
const ROW = { id: '0b8f6c1e-5a2d-4e7b-9c3f-1d4a6e8b2c57', updatedAt: NOW };

async function unpackZip(file: FakeFile | undefined) {
  const zip = await JSZip.loadAsync(file?.bytes ?? []);
  const readText = async (path: string) => (await zip.file(path)?.async('text')) ?? 'null';
  return {
    zip,
    readText,
    readJson: async (path: string): Promise<unknown> => JSON.parse(await readText(path)),
  };
}

async function exportWeightNote(note: string) {
  const phone = await startPhone({
    createDiary: () => ({ weightEntries: [{ ...ROW, measuredAt: NOW, weightKg: 87.4, note }] }),
  });
  return unpackZip((await exportDiary(phone))[0]);
}

test('every table is exported or holds no diary content', () => {
  const tableNames = Object.values(schema)
    .filter((value) => is(value, Table))
    .map(getTableName);
  const exportedNames = [...RECORD_ENTITIES, 'photo' as const].map((entity) =>
    getTableName(ENTITY_TABLES[entity]),
  );
  const bookkeepingNames = [
    'local_values',
    'obsolete_photo_files',
    'pending_changes',
    'sync_state',
    'tombstones',
  ];

  expect(new Set(tableNames)).toEqual(new Set([...exportedNames, ...bookkeepingNames]));
});

test('the ZIP holds every row', async () => {
  const phone = await startPhone({ createDiary: (userId) => generateDemoDiary({ userId, now: NOW }) });
  const diary = generateDemoDiary({ userId: phone.account.userId, now: NOW });

  const { readJson } = await unpackZip((await exportDiary(phone))[0]);

  expect({
    profile: await readJson('data/profile.json'),
    medications: await readJson('data/medications.json'),
    weightEntries: await readJson('data/weight-entries.json'),
    injectionLogs: await readJson('data/injection-logs.json'),
    checkIns: await readJson('data/check-ins.json'),
    questions: await readJson('data/questions.json'),
    appointments: await readJson('data/appointments.json'),
  }).toEqual({ ...diary, profile: [diary.profile] });
});

test('the ZIP holds device-only photos and cloud photos that were not on the phone', async () => {
  const phone = await startPhone({
    createDiary: () => ({ photos: [{ ...ROW, takenAt: NOW, caption: null, bytes: FAKE_JPEG_BYTES }] }),
  });
  await addPhoto(phone, 'device');

  const { zip } = await unpackZip((await exportDiary(phone))[0]);

  const contents = await Promise.all(zip.file(/^photos\//).map((entry) => entry.async('array')));
  expect(contents).toEqual([[...FAKE_JPEG_BYTES], [...FAKE_JPEG_BYTES]]);
});

test('the ZIP holds the account and its consent', async () => {
  const { readJson } = await unpackZip((await exportDiary(await startPhone()))[0]);

  expect(await readJson('account.json')).toMatchObject({
    account: { email: TEST_EMAIL, consent: { version: 'dev' } },
  });
});

test('an offline export states what it could not include', async () => {
  const phone = await startPhone({
    createDiary: () => ({ photos: [{ ...ROW, takenAt: NOW, caption: null, bytes: FAKE_JPEG_BYTES }] }),
  });
  await addPhoto(phone, 'cloud');
  phone.services.network.setOnline(false);

  const { readJson, readText } = await unpackZip((await exportDiary(phone))[0]);

  expect(await readJson('manifest.json')).toMatchObject({ omissions: { account: true, photoIds: [ROW.id] } });
  expect(await readText('README.txt')).toContain('1 photo is not included');
});

test('500 photos are split into parts of bounded size', async () => {
  const phone = await startPhone();
  for (let index = 0; index < 500; index++) await addPhoto(phone, 'device');

  const files = await exportDiary(phone, { maxPartByteCount: 200 * FAKE_JPEG_BYTES.length });

  const archives = await Promise.all(files.map(unpackZip));
  expect(archives.map(({ zip }) => zip.file(/^photos\//).length)).toEqual([200, 200, 100]);
  expect(files[2]?.name).toBe('Etappe-export-2027-01-08-part-3-of-3.zip');
});

test('a failed write rejects the export', async () => {
  const phone = await startPhone();
  phone.services.documents.appendToFile = () => Promise.reject(new Error('disk full'));

  await expect(exportDiary(phone)).rejects.toThrow('disk full');
});

test.each([
  ['csv/de/gewicht.csv', '\uFEFFDatum;Uhrzeit;Gewicht (kg);Notiz\r\n2027-01-08;09:41;87,4;"Grüße; ja, gut"'],
  ['csv/en/weights.csv', '\uFEFFDate,Time,Weight (kg),Note\r\n2027-01-08,09:41,87.4,"Grüße; ja, gut"'],
])('%s uses the separators of its language', async (path, expectedText) => {
  const { readText } = await exportWeightNote('Grüße; ja, gut');

  expect(await readText(path)).toBe(expectedText);
});

test.each(['=1+1', '-2 kg', '@home', '=A1\n+1'])('the note %j stays text in a spreadsheet', async (note) => {
  const { readText } = await exportWeightNote(note);

  expect(await readText('csv/en/weights.csv')).toContain(`"'${note}"`);
});

test.each(['csv/de/injektionen.csv', 'csv/en/injections.csv'])('the importer reads %s back', async (path) => {
  const phone = await startPhone({ createDiary: (userId) => generateDemoDiary({ userId, now: NOW }) });
  const { injectionLogs } = generateDemoDiary({ userId: phone.account.userId, now: NOW });
  const { readText } = await unpackZip((await exportDiary(phone))[0]);

  const result = await parseCsv(Buffer.from(await readText(path)), { now: NOW, timeZone: 'Europe/Berlin' });

  const injections = injectionLogs.map(({ injectedAt, dose, site, note }) => ({
    injectedAt,
    dose,
    site,
    note,
  }));
  expect(result).toMatchObject({ content: { injections } });
});
