import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as fc from 'fast-check';
import JSZip from 'jszip';
import { getIds } from '@/db/recordVersions';
import { readDiaryRecords } from '@/db/repositories/diaryRecords';
import { listPhotos, updatePhoto } from '@/db/repositories/photos';
import { deleteRecords, saveRecord, saveRecords } from '@/db/writeRecords';
import { createCheckInId } from '@/domain/checkInId';
import { addPhoto, exportDiary, startPhone, syncPhone, type Phone } from '@/testing/exportPhone';
import { createTestProfile } from '@/testing/fakeAccount';
import { generateDemoDiary } from '@etappe/dev/demo/demoDiary';
import type { FakeFile } from '@etappe/dev/fakes/documentServices';
import { FAKE_JPEG_BYTES } from '@etappe/dev/fakes/photoServices';
import { inspectExport } from '../inspectExport';
import { restoreExport } from '../restoreExport';
import { diaryArbitrary } from './diaryArbitrary';

const NOW = '2027-01-08T08:41:00.000Z';

function startDemoPhone() {
  return startPhone({ createDiary: (userId) => generateDemoDiary({ userId, now: NOW, dayCount: 14 }) });
}

async function inspectFiles({ services }: Phone, files: FakeFile[]) {
  services.documents.selectFiles(files);
  return inspectExport(await services.documents.pickFiles({ multiple: true }));
}

async function restoreFiles(phone: Phone, files: FakeFile[]) {
  const { clock, random } = phone.services;
  return restoreExport(
    { ...phone.account, now: clock.now(), createId: random.createId },
    await inspectFiles(phone, files),
  );
}

/** Leaves out what belongs to one account: the profile and the check-in IDs. */
async function readDiaryContent({ account }: Phone) {
  const { profile, check_in: checkIns, ...records } = await readDiaryRecords(account.database);
  const photos = (await listPhotos(account.database)).map(
    async ({ id, takenAt, caption, storageMode, localUri }) => {
      return {
        id,
        takenAt,
        caption,
        storageMode,
        bytes: [...(await account.photoFiles.readFile(localUri ?? ''))],
      };
    },
  );
  return {
    ...records,
    checkIns: checkIns.map(({ id, ...checkIn }) => checkIn),
    photos: await Promise.all(photos),
  };
}

async function editExport(editZip: (zip: JSZip) => unknown): Promise<FakeFile> {
  const [file] = await exportDiary(await startDemoPhone());
  const zip = await JSZip.loadAsync(file?.bytes ?? []);
  await editZip(zip);
  return { name: 'edited.zip', bytes: new Uint8Array(await zip.generateAsync({ type: 'uint8array' })) };
}

test('export followed by restore reproduces any diary in another account', async () => {
  const photoArbitrary = fc.tuple(fc.constantFrom('device', 'cloud'), fc.uint8Array());
  const property = fc.property(
    diaryArbitrary,
    fc.array(photoArbitrary, { maxLength: 3 }),
    async (diary, photos) => {
      const source = await startPhone({ createDiary: (userId) => diary(userId) });
      for (const [storageMode, bytes] of photos)
        await addPhoto(source, storageMode, Uint8Array.of(...FAKE_JPEG_BYTES, ...bytes));
      const target = await startPhone();

      await restoreFiles(target, await exportDiary(source, { maxPartByteCount: 20 }));

      expect(await readDiaryContent(target)).toEqual(await readDiaryContent(source));
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 30 });
});

test('restores the fixture of format version 1', async () => {
  const phone = await startPhone();
  const bytes = new Uint8Array(readFileSync(join(__dirname, 'export-v1.zip')));

  await restoreFiles(phone, [{ name: 'export-v1.zip', bytes }]);

  expect(await readDiaryContent(phone)).toMatchObject({
    medication: [{ name: 'Semaglutid', intervalDays: 7 }],
    weight_entry: [{ measuredAt: '2027-01-03T06:10:00.000Z', weightKg: 87.41, note: 'nüchtern' }],
    injection_log: [{ dose: '0,25 mg', site: 'abdomen_left' }],
    checkIns: [{ date: '2027-01-04', symptoms: [{ code: 'nausea', severity: 'mild' }] }],
    question: [{ status: 'answered' }],
    appointment: [{ practiceName: 'Praxis am Park' }],
    photos: [{ storageMode: 'device', bytes: [...FAKE_JPEG_BYTES] }],
  });
});

describe('merging', () => {
  test('a second restore changes nothing', async () => {
    const source = await startDemoPhone();
    await addPhoto(source, 'device');
    const files = await exportDiary(source);
    const target = await startPhone();
    await restoreFiles(target, files);

    expect(await restoreFiles(target, files)).toEqual({ recordCount: 0, photoCount: 0 });
  });

  test('keeps an edit and a deletion that are newer than the export', async () => {
    const phone = await startDemoPhone();
    const { database } = phone.account;
    const files = await exportDiary(phone);
    const records = await readDiaryRecords(database);
    await saveRecords(
      database,
      'weight_entry',
      records.weight_entry.map((entry) => ({ ...entry, weightKg: 80 })),
      NOW,
    );
    await deleteRecords(database, 'question', getIds(records.question), NOW);
    const expectedContent = await readDiaryContent(phone);

    await restoreFiles(phone, files);

    expect(await readDiaryContent(phone)).toEqual(expectedContent);
  });

  test("gives check-ins the target account's IDs", async () => {
    const target = await startPhone();

    await restoreFiles(target, await exportDiary(await startDemoPhone()));

    const [checkIn] = (await readDiaryRecords(target.account.database)).check_in;
    expect(checkIn?.id).toBe(createCheckInId(target.account.userId, checkIn?.date ?? ''));
  });

  test("attaches injections to the target's medication of the same name", async () => {
    const target = await startPhone();
    const medication = {
      id: target.services.random.createId(),
      name: 'semaglutide',
      defaultDose: '',
      intervalDays: 7,
      archived: false,
    };
    await saveRecord(target.account.database, 'medication', medication, NOW);

    await restoreFiles(target, await exportDiary(await startDemoPhone()));

    expect(await readDiaryContent(target)).toMatchObject({
      medication: [medication],
      injection_log: [{ medicationId: medication.id }, { medicationId: medication.id }],
    });
  });

  test('another account keeps its profile and gains the start weight', async () => {
    const target = await startPhone({
      createDiary: (userId) => ({ profile: createTestProfile(userId, { displayName: 'Mira' }) }),
    });

    await restoreFiles(target, await exportDiary(await startDemoPhone()));

    const { profile } = await readDiaryRecords(target.account.database);
    expect(profile).toMatchObject([{ displayName: 'Mira', startWeightKg: 104.2 }]);
  });
});

describe('photos', () => {
  test.each([
    ['device', 'none'],
    ['cloud', 'uploaded'],
  ] as const)(
    'a restored %s photo has the upload state %s after a sync',
    async (storageMode, uploadState) => {
      const source = await startPhone();
      await addPhoto(source, storageMode);
      const target = await startPhone();

      await restoreFiles(target, await exportDiary(source));
      await syncPhone(target);

      expect(await listPhotos(target.account.database)).toMatchObject([{ storageMode, uploadState }]);
    },
  );

  test('a photo that left the cloud after the export is neither uploaded nor duplicated', async () => {
    const phone = await startPhone();
    const photo = await addPhoto(phone, 'cloud');
    const files = await exportDiary(phone);
    await updatePhoto(phone.account.database, { ...photo, storageMode: 'device' }, NOW);
    await syncPhone(phone);

    await restoreFiles(phone, files);

    expect(await listPhotos(phone.account.database)).toMatchObject([{ storageMode: 'device' }]);
  });
});

describe('inspection', () => {
  test('names the missing parts of a split export', async () => {
    const phone = await startPhone();
    for (let index = 0; index < 3; index++) await addPhoto(phone, 'device');
    const files = await exportDiary(phone, { maxPartByteCount: 1 });

    expect(await inspectFiles(phone, files.slice(1, 2))).toMatchObject({
      missingPartNumbers: [1, 3],
      records: null,
    });
  });

  test('accepts an export that was packed again inside a directory', async () => {
    const file = await editExport(async (zip) => {
      for (const entry of zip.file(/./))
        zip.file(`Export/${entry.name}`, await entry.async('text')).remove(entry.name);
    });

    expect((await inspectFiles(await startPhone(), [file])).records?.medication).toHaveLength(1);
  });

  test('rejects parts of different exports', async () => {
    const phone = await startPhone();
    const files = [...(await exportDiary(phone)), ...(await exportDiary(phone))];

    await expect(inspectFiles(phone, files)).rejects.toMatchObject({ code: 'mixedExports' });
  });

  test.each<[string, string, (zip: JSZip) => unknown]>([
    ['no manifest', 'notAnExport', (zip) => zip.remove('manifest.json')],
    [
      'a later format',
      'newerFormat',
      (zip) => zip.file('manifest.json', '{"format":"etappe-export","formatVersion":2}'),
    ],
    ['malformed JSON', 'damagedEntry', (zip) => zip.file('data/questions.json', '[')],
    ['an invalid row', 'invalidRow', (zip) => zip.file('data/weight-entries.json', '[{"weightKg":15}]')],
    [
      'an entry outside its directory',
      'damagedEntry',
      (zip) => zip.file('../note.txt', 'x', { createFolders: false }),
    ],
    ['an oversized entry', 'tooLarge', (zip) => zip.file('large.bin', Buffer.alloc(51 * 1024 * 1024))],
  ])('rejects an archive with %s', async (_, code, editZip) => {
    await expect(inspectFiles(await startPhone(), [await editExport(editZip)])).rejects.toMatchObject({
      code,
    });
  });

  test('rejects an archive with a changed byte', async () => {
    const file = await editExport(() => undefined);
    file.bytes[Buffer.from(file.bytes).indexOf('104.2')] = '2'.charCodeAt(0);

    await expect(inspectFiles(await startPhone(), [file])).rejects.toMatchObject({ code: 'damagedFile' });
  });
});
