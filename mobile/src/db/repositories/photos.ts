import { and, desc, eq, isNotNull, notInArray, type SQL } from 'drizzle-orm';
import { v5 as createUuidV5 } from 'uuid';
import type { Timestamp } from '@/domain/dates';
import type { PhotoData } from '@/domain/entities';
import { getPhotoFileName, type Photo, type StorageMode } from '@/domain/photos';
import { isInList, upsertRows } from '../bulkStatements';
import type { Database } from '../database';
import { calculateUpdateTime, queueVersions, storeVersions } from '../recordVersions';
import { obsoletePhotoFiles, pendingChanges, photos } from '../schema';
import { deleteRecord, saveRecord } from '../writeRecords';

export interface PhotoInput extends PhotoData {
  id: string;
  storageMode: StorageMode;
}

/** Newest first. */
export function listPhotos(database: Database): Promise<Photo[]> {
  return database.select().from(photos).orderBy(desc(photos.takenAt), desc(photos.id)).all();
}

export function listPhotosById(database: Database, ids: string[]): Promise<Photo[]> {
  return database.select().from(photos).where(isInList(photos.id, ids)).all();
}

export async function findPhoto(database: Database, id: string): Promise<Photo | null> {
  return (await database.select().from(photos).where(eq(photos.id, id)).get()) ?? null;
}

/** Returns the current ID of `photo`, which changes when its move to the device completes. */
export async function resolvePhotoId(database: Database, photo: Photo): Promise<string> {
  const row = await database
    .select()
    .from(photos)
    .where(eq(photos.localUri, getPhotoFileName(photo)))
    .get();
  return row?.id ?? photo.id;
}

function hasNoPendingChange(database: Database): SQL {
  const pendingIds = database
    .select({ id: pendingChanges.rowId })
    .from(pendingChanges)
    .where(eq(pendingChanges.entity, 'photo'));
  return notInArray(photos.id, pendingIds);
}

/** The server accepts a file only after it has the photo's record. */
export function findNextUpload(database: Database): Promise<Photo | undefined> {
  return database
    .select()
    .from(photos)
    .where(
      and(
        eq(photos.uploadState, 'pending'),
        isNotNull(photos.localUri),
        eq(photos.isMovingToDevice, false),
        hasNoPendingChange(database),
      ),
    )
    .limit(1)
    .get();
}

/** Returns the photos that are moving to this device and whose tombstone the server has accepted. */
export function listAcknowledgedMoves(database: Database): Promise<Photo[]> {
  const condition = and(eq(photos.isMovingToDevice, true), hasNoPendingChange(database));
  return database.select().from(photos).where(condition).all();
}

/** Changes the columns that are never synced. Returns false if the photo does not exist. */
export async function updatePhotoStorage(
  database: Database,
  id: string,
  values: Partial<Omit<Photo, keyof PhotoData | 'updatedAt'>>,
): Promise<boolean> {
  const rows = await database
    .update(photos)
    .set(values)
    .where(eq(photos.id, id))
    .returning({ id: photos.id });
  return rows.length > 0;
}

export async function retryFailedUploads(database: Database): Promise<void> {
  await database
    .update(photos)
    .set({ uploadState: 'pending', uploadErrorCode: null })
    .where(eq(photos.uploadState, 'failed'));
}

/** With `newId`, no record of the old ID that a later pull delivers can affect the photo. */
export async function detachFromCloud(database: Database, id: string, newId: string): Promise<void> {
  await updatePhotoStorage(database, id, {
    id: newId,
    storageMode: 'device',
    remoteKey: null,
    uploadState: 'none',
    uploadErrorCode: null,
    isAddedOnThisDevice: true,
    isMovingToDevice: false,
  });
}

/** Queues the photo's tombstone but keeps its row, which stays a cloud photo until the server confirms. */
export async function startMoveToDevice(transaction: Database, id: string, now: Timestamp): Promise<void> {
  const photo = await findPhoto(transaction, id);
  if (!photo?.localUri) throw new Error(`photo ${id} cannot move to the device: localUri is null`);
  const updatedAt = calculateUpdateTime(now, photo.updatedAt);
  await transaction.update(photos).set({ updatedAt, isMovingToDevice: true }).where(eq(photos.id, id));
  await queueVersions(transaction, 'photo', [{ id, updatedAt, data: null, isMovedToDevice: true }]);
}

/** Makes a moving photo device-only as `newId`, and leaves a tombstone under its old ID. */
export async function finishMoveToDevice(
  transaction: Database,
  { id, updatedAt }: Photo,
  newId: string,
): Promise<void> {
  await detachFromCloud(transaction, id, newId);
  await storeVersions(transaction, 'photo', [{ id, updatedAt, data: null, isMovedToDevice: true }]);
}

/** Edits a photo. Before a switch to `device`, its file must be on this phone. */
export function updatePhoto(database: Database, input: PhotoInput, now: Timestamp): Promise<void> {
  return database.transaction(async (transaction) => {
    const photo = await findPhoto(transaction, input.id);
    if (!photo) throw new Error(`photo ${input.id} does not exist`);

    if (input.storageMode === 'cloud' && photo.isMovingToDevice) {
      // The tombstone is final and may have reached the server, so the photo returns under a new ID.
      const newId = createUuidV5(`${photo.id} ${photo.updatedAt}`, createUuidV5.URL);
      await finishMoveToDevice(transaction, photo, newId);
      return updatePhoto(transaction, { ...input, id: newId }, now);
    }
    if (input.storageMode === 'cloud' && photo.storageMode === 'device') {
      await updatePhotoStorage(transaction, photo.id, { storageMode: 'cloud', uploadState: 'pending' });
    }
    await saveRecord(transaction, 'photo', input, now);
    if (input.storageMode === 'device' && photo.storageMode === 'cloud') {
      await startMoveToDevice(transaction, photo.id, now);
    }
  });
}

/** Creates the row for a file that is already stored as `localUri`. A cloud photo is queued for upload. */
export function insertPhoto(
  database: Database,
  input: PhotoInput & { localUri: string },
  now: Timestamp,
): Promise<void> {
  const { id, takenAt, localUri } = input;
  return database.transaction(async (transaction) => {
    await transaction
      .insert(photos)
      .values({ id, takenAt, localUri, updatedAt: now, isAddedOnThisDevice: true });
    await updatePhoto(transaction, input, now);
  });
}

export async function markFilesObsolete(transaction: Database, photoIds: string[]): Promise<void> {
  const rows = await listPhotosById(transaction, photoIds);
  const files = rows.flatMap(({ localUri }) => (localUri ? { fileName: localUri } : []));
  await upsertRows(transaction, obsoletePhotoFiles, files);
}

export async function markFileObsolete(database: Database, fileName: string): Promise<void> {
  await upsertRows(database, obsoletePhotoFiles, [{ fileName }]);
}

/** Leaves out a file that a photo refers to again, as after a restore from an export. */
export async function listObsoleteFiles(database: Database): Promise<string[]> {
  const usedNames = database.select({ name: photos.localUri }).from(photos).where(isNotNull(photos.localUri));
  const rows = await database
    .select()
    .from(obsoletePhotoFiles)
    .where(notInArray(obsoletePhotoFiles.fileName, usedNames));
  return rows.map(({ fileName }) => fileName);
}

export async function unmarkObsoleteFile(database: Database, fileName: string): Promise<void> {
  await database.delete(obsoletePhotoFiles).where(eq(obsoletePhotoFiles.fileName, fileName));
}

/** The next sync deletes the file, also while offline. The tombstone makes the server delete its object. */
export function deletePhoto(database: Database, id: string, now: Timestamp): Promise<void> {
  return database.transaction(async (transaction) => {
    await markFilesObsolete(transaction, [id]);
    await deleteRecord(transaction, 'photo', id, now);
  });
}
