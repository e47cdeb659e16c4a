import { randomUUID } from 'node:crypto';
import type { SyncApi } from '@/api/syncApi';
import { systemClock } from '@/services/platform/clock';
import { toSyncRecord } from '@/sync/syncRecords';
import { createBackendAccount, createTestBackend } from '@/testing/testBackend';
import { FAKE_JPEG_BYTES } from '../../fakes/photoServices';

const backend = createTestBackend();
const TAKEN_AT = '2026-06-01T07:30:00.000Z';

async function readRemoteKey(syncApi: SyncApi) {
  const { records } = await syncApi.pullRecords(null);
  return records.find((record) => record.entity === 'photo')?.data?.remoteKey;
}

async function createAccountWithPhoto() {
  const photo = {
    id: randomUUID(),
    takenAt: TAKEN_AT,
    updatedAt: TAKEN_AT,
    caption: null,
    bytes: FAKE_JPEG_BYTES,
  };
  const { apis } = await createBackendAccount(backend, () => ({ photos: [photo] }));
  return { ...apis, photoId: photo.id, key: String(await readRemoteKey(apis.syncApi)) };
}

test('a download returns the uploaded bytes', async () => {
  const { photoApi, key } = await createAccountWithPhoto();

  expect(await photoApi.downloadPhoto(key)).toEqual(FAKE_JPEG_BYTES);
});

test('the key of another account answers like a missing one', async () => {
  const { key } = await createAccountWithPhoto();
  const { photoApi } = (await createBackendAccount(backend)).apis;

  await expect(photoApi.downloadPhoto(key)).rejects.toMatchObject({ code: 'not_found' });
  await expect(photoApi.deletePhoto(key)).rejects.toMatchObject({ code: 'not_found' });
});

test('an upload target requires the record of the photo', async () => {
  const { photoApi } = await createAccountWithPhoto();

  await expect(photoApi.createUploadTarget({ photoId: randomUUID(), sizeBytes: 1 })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('a file above 10 MB is refused before its upload', async () => {
  const { photoApi, photoId } = await createAccountWithPhoto();

  await expect(
    photoApi.createUploadTarget({ photoId, sizeBytes: 10 * 1024 * 1024 + 1 }),
  ).rejects.toMatchObject({ code: 'photo_too_large' });
});

test('a file that is no JPEG is refused', async () => {
  const { photoApi, photoId } = await createAccountWithPhoto();
  const { key } = await photoApi.createUploadTarget({ photoId, sizeBytes: 4 });

  await expect(photoApi.uploadPhoto(key, new Uint8Array(4))).rejects.toMatchObject({
    code: 'photo_not_jpeg',
  });
});

test('an edit of the caption keeps the remote key', async () => {
  const { syncApi, photoId, key } = await createAccountWithPhoto();

  await syncApi.pushChanges([
    toSyncRecord('photo', {
      id: photoId,
      updatedAt: systemClock.now(),
      data: { takenAt: TAKEN_AT, caption: 'Woche 1' },
    }),
  ]);

  expect(await readRemoteKey(syncApi)).toBe(key);
});

test('deleting the object clears the remote key', async () => {
  const { photoApi, syncApi, key } = await createAccountWithPhoto();

  await photoApi.deletePhoto(key);

  expect(await readRemoteKey(syncApi)).toBeNull();
});

test('a tombstone deletes the object', async () => {
  const { photoApi, syncApi, photoId, key } = await createAccountWithPhoto();

  await syncApi.pushChanges([
    toSyncRecord('photo', { id: photoId, updatedAt: systemClock.now(), data: null }),
  ]);

  await expect(photoApi.downloadPhoto(key)).rejects.toMatchObject({ code: 'not_found' });
});

test('the tombstone of a move to the device beats a newer edit', async () => {
  const { syncApi, photoId: id } = await createAccountWithPhoto();
  const record = toSyncRecord('photo', {
    id,
    updatedAt: '2026-06-02T07:30:00.000Z',
    data: null,
    isMovedToDevice: true,
  });
  await syncApi.pushChanges([record]);

  const { results } = await syncApi.pushChanges([
    toSyncRecord('photo', {
      id,
      updatedAt: systemClock.now(),
      data: { takenAt: TAKEN_AT, caption: 'Woche 1' },
    }),
  ]);

  expect(results).toEqual([{ status: 'stale', record }]);
});
