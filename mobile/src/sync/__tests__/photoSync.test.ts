import { ApiError } from '@/api/apiError';
import { listRejectedChanges } from '@/db/repositories/pendingChanges';
import { deletePhoto, insertPhoto, listPhotos, updatePhoto } from '@/db/repositories/photos';
import type { StorageMode } from '@/domain/photos';
import { createPhotoFileName, getOriginalPhotoId, getPhotoStatus } from '@/domain/photos';
import { getOpenAccount, startSignedInManager } from '@/testing/fakeAccount';
import { FAKE_JPEG_BYTES } from '@etappe/dev/fakes/photoServices';
import { addPhone, createPhones, syncInOrder, type SyncedPhone } from './syncedPhones';

const photo = { id: 'photo', takenAt: '2027-01-01T07:00:00.000Z', caption: 'Woche 1' };

jest.useFakeTimers();

async function addPhoto(
  { clock, database, photoFiles }: SyncedPhone,
  storageMode: StorageMode,
  id = photo.id,
) {
  const localUri = createPhotoFileName(id);
  await photoFiles.writeFile(localUri, FAKE_JPEG_BYTES);
  await insertPhoto(database, { ...photo, id, localUri, storageMode }, clock.now());
}

async function downloadPhotos({ database, loadPhotoFile }: SyncedPhone) {
  await Promise.all((await listPhotos(database)).map(loadPhotoFile));
}

function switchMode({ clock, database }: SyncedPhone, storageMode: StorageMode) {
  return updatePhoto(database, { ...photo, storageMode }, clock.now());
}

async function readPhotoState({ database, photoFiles }: SyncedPhone) {
  return {
    statuses: (await listPhotos(database)).map(getPhotoStatus),
    fileCount: (await photoFiles.listFiles()).length,
  };
}

/** `first` has added a cloud photo, and `second` has downloaded it. */
async function createPhonesWithCloudPhoto() {
  const phones = await createPhones();
  await addPhoto(phones.first, 'cloud');
  await syncInOrder(phones.first, phones.second);
  await downloadPhotos(phones.second);
  return phones;
}

test('sends nothing of a device-only photo, even for a new sync epoch', async () => {
  const { server, first } = await createPhones();
  await addPhoto(first, 'device');
  server.syncEpoch = 'restored';

  await first.sync();

  const { records } = await first.apis.syncApi.pullRecords(null);
  expect(records.map(({ entity }) => entity)).toEqual(['profile']);
  expect(server.photoObjects.size).toBe(0);
});

test('uploads a photo that was switched to the cloud offline', async () => {
  const { first } = await createPhones();
  await addPhoto(first, 'device');
  first.network.setOnline(false);
  await switchMode(first, 'cloud');
  await first.sync();
  expect(await readPhotoState(first)).toMatchObject({ statuses: ['pending'] });

  first.network.setOnline(true);
  await first.syncEngine.waitUntilIdle();

  expect(await readPhotoState(first)).toMatchObject({ statuses: ['uploaded'] });
});

test('marks a refused upload as failed without failing the sync', async () => {
  const { server, first } = await createPhones();
  server.photoQuotaBytes = 0;
  await addPhoto(first, 'cloud');

  expect(await first.sync()).toBeNull();

  expect(await listPhotos(first.database)).toMatchObject([
    { uploadState: 'failed', uploadErrorCode: 'photo_quota_exceeded' },
  ]);
});

test('downloads a file once for concurrent requests', async () => {
  const { first, second } = await createPhones();
  await addPhoto(first, 'cloud');
  await syncInOrder(first, second);
  const downloadPhoto = jest.spyOn(second.apis.photoApi, 'downloadPhoto');

  await Promise.all([downloadPhotos(second), downloadPhotos(second)]);

  expect(downloadPhoto).toHaveBeenCalledTimes(1);
});

test.each([
  { intervalMs: 0, expectedIds: ['e', 'd', 'c', 'b', 'a'] },
  { intervalMs: 1000, expectedIds: ['e', 'd', 'c', 'a', 'b'] },
])(
  'downloads files requested $intervalMs ms apart in the order $expectedIds',
  async ({ intervalMs, expectedIds }) => {
    const { first, second } = await createPhones();
    for (const id of expectedIds) await addPhoto(first, 'cloud', id);
    await syncInOrder(first, second);
    jest
      .spyOn(second.apis.photoApi, 'downloadPhoto')
      .mockImplementation(() => new Promise((resolve) => setTimeout(() => resolve(FAKE_JPEG_BYTES), 100)));
    const writeFile = jest.spyOn(second.photoFiles, 'writeFile');

    for (const cloudPhoto of await listPhotos(second.database)) {
      void second.loadPhotoFile(cloudPhoto);
      await jest.advanceTimersByTimeAsync(0);
      second.clock.advanceTime(intervalMs);
    }
    await jest.advanceTimersByTimeAsync(1000);

    expect(writeFile.mock.calls.map(([fileName]) => getOriginalPhotoId(fileName))).toEqual(expectedIds);
  },
);

test('downloads a cloud photo again when its file is missing', async () => {
  const { first } = await createPhonesWithCloudPhoto();
  await first.photoFiles.deleteAllFiles();

  await downloadPhotos(first);

  expect(await readPhotoState(first)).toEqual({ statuses: ['uploaded'], fileCount: 1 });
});

test('a deletion removes the file from the server and from every phone', async () => {
  const { server, first, second } = await createPhonesWithCloudPhoto();

  await deletePhoto(second.database, photo.id, second.clock.now());
  await syncInOrder(second, first);

  expect(await readPhotoState(first)).toEqual({ statuses: [], fileCount: 0 });
  expect(await readPhotoState(second)).toEqual({ statuses: [], fileCount: 0 });
  expect(server.photoObjects.size).toBe(0);
});

test('discarding the rejected record of a new photo keeps it as device-only', async () => {
  const { first } = await createPhones();
  await addPhoto(first, 'device');
  await updatePhoto(
    first.database,
    { ...photo, takenAt: '2028-01-01T07:00:00.000Z', storageMode: 'cloud' },
    first.clock.now(),
  );
  await first.sync();

  for (const change of await listRejectedChanges(first.database, 1))
    await first.syncEngine.discardChange(change);
  await first.syncEngine.waitUntilIdle();

  expect(await readPhotoState(first)).toEqual({ statuses: ['device'], fileCount: 1 });
});

describe('from cloud to device', () => {
  test('the switching phone and the one that added the photo keep it, and a third drops it', async () => {
    const { server, first, second } = await createPhonesWithCloudPhoto();
    const third = await addPhone(server);
    await downloadPhotos(third);

    await switchMode(second, 'device');
    await syncInOrder(second, first, third);

    expect(await readPhotoState(first)).toEqual({ statuses: ['device'], fileCount: 1 });
    expect(await readPhotoState(second)).toEqual({ statuses: ['device'], fileCount: 1 });
    expect(await readPhotoState(third)).toEqual({ statuses: [], fileCount: 0 });
    expect(server.photoObjects.size).toBe(0);
  });

  test('the photo gets a new ID', async () => {
    const { first } = await createPhonesWithCloudPhoto();

    await switchMode(first, 'device');
    await first.sync();

    expect(await listPhotos(first.database)).toEqual([expect.not.objectContaining({ id: photo.id })]);
  });

  test('the photo is not device-only until the deletion of the object is confirmed', async () => {
    const { first } = await createPhonesWithCloudPhoto();
    jest.spyOn(first.apis.photoApi, 'deletePhoto').mockRejectedValueOnce(new ApiError('service_unavailable'));
    await switchMode(first, 'device');

    await first.sync();
    expect(await readPhotoState(first)).toEqual({ statuses: ['moving'], fileCount: 1 });

    await first.sync();
    expect(await readPhotoState(first)).toEqual({ statuses: ['device'], fileCount: 1 });
  });

  test('it is refused while the file is not on this phone', async () => {
    const { server } = await createPhonesWithCloudPhoto();

    await expect(switchMode(await addPhone(server), 'device')).rejects.toThrow('localUri is null');
  });

  test('it completes although another phone has pushed a newer caption', async () => {
    const { server, first, second } = await createPhonesWithCloudPhoto();
    await switchMode(second, 'device');
    first.clock.advanceTime(1000);
    await updatePhoto(
      first.database,
      { ...photo, caption: 'Woche 2', storageMode: 'cloud' },
      first.clock.now(),
    );

    await syncInOrder(first, second);

    expect(await listPhotos(second.database)).toMatchObject([{ caption: 'Woche 2', storageMode: 'device' }]);
    expect(server.photoObjects.size).toBe(0);
  });

  test('a later offline edit on another phone does not put the photo back on the server', async () => {
    const { server, first, second } = await createPhonesWithCloudPhoto();
    await switchMode(second, 'device');
    first.clock.advanceTime(1000);
    await updatePhoto(
      first.database,
      { ...photo, caption: 'Woche 2', storageMode: 'cloud' },
      first.clock.now(),
    );

    await syncInOrder(second, first);

    expect(await readPhotoState(first)).toEqual({ statuses: ['device'], fileCount: 1 });
    expect(server.photoObjects.size).toBe(0);
  });

  test('it stays final when another phone has pushed a newer deletion', async () => {
    const { first, second } = await createPhonesWithCloudPhoto();
    await switchMode(second, 'device');
    first.clock.advanceTime(1000);
    await deletePhoto(first.database, photo.id, first.clock.now());

    await syncInOrder(first, second);

    const { records } = await first.apis.syncApi.pullRecords(null);
    expect(records.at(-1)).toMatchObject({ id: photo.id, deletionReason: 'moved_to_device' });
  });

  test('a restore of the server does not bring the record back', async () => {
    const { server, first } = await createPhonesWithCloudPhoto();
    const backup = structuredClone(server.users);
    await switchMode(first, 'device');
    await first.sync();

    Object.assign(server, { users: backup, syncEpoch: 'restored' });
    await first.sync();

    expect(await listPhotos((await addPhone(server)).database)).toEqual([]);
  });

  test('switching back after the tombstone was sent uploads the file again', async () => {
    const { server, first } = await createPhonesWithCloudPhoto();
    jest.spyOn(first.apis.photoApi, 'deletePhoto').mockRejectedValueOnce(new ApiError('offline'));
    await switchMode(first, 'device');
    await first.sync();

    await switchMode(first, 'cloud');
    await first.sync();

    expect(await readPhotoState(first)).toEqual({ statuses: ['uploaded'], fileCount: 1 });
    expect(server.photoObjects.size).toBe(1);
  });
});

test('attaches the file of a cloud photo again after the database key is lost', async () => {
  const { second } = await createPhonesWithCloudPhoto();
  second.secureStore.items.clear();

  const { database } = getOpenAccount(await startSignedInManager(second));

  expect(await listPhotos(database)).toMatchObject([
    { id: photo.id, localUri: expect.any(String) as string },
  ]);
});
