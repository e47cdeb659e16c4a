import { insertPhoto, updatePhotoStorage } from '@/db/repositories/photos';
import { findPhotoByExportedId, findPhotoTombstone, restoreRecords } from '@/db/repositories/restore';
import { saveRecord } from '@/db/writeRecords';
import { scaleProgress, type ProgressListener } from '@/domain/batches';
import type { ExportedPhoto } from '@/domain/exportFormat';
import { createPhotoFileName } from '@/domain/photos';
import type { Account } from '@/providers/openAccount';
import type { WriteContext } from '@/queries/localQueries';
import { openExportArchive } from './exportArchive';
import type { InspectedExport } from './inspectExport';

export type RestoreContext = Pick<WriteContext, 'createId' | 'database' | 'now'> &
  Pick<Account, 'photoFiles'>;

export interface RestoreResult {
  recordCount: number;
  photoCount: number;
}

const PROGRESS_AFTER_RECORDS = 0.4;

/** Returns whether the diary changed. */
async function restorePhoto(
  context: RestoreContext,
  photo: ExportedPhoto,
  readBytes: () => Promise<Uint8Array>,
): Promise<boolean> {
  const { createId, database, now, photoFiles } = context;
  const updatedAt = photo.updatedAt < now ? photo.updatedAt : now;
  const existing = await findPhotoByExportedId(database, photo.id);
  const localUri = existing?.localUri ?? createPhotoFileName(photo.id);

  if (existing) {
    const isFileMissing = (await photoFiles.getFileSize(localUri)) === null;
    if (isFileMissing) {
      await photoFiles.writeFile(localUri, await readBytes());
      await updatePhotoStorage(database, existing.id, { localUri });
    }
    const isNewer = updatedAt > existing.updatedAt && !existing.isMovingToDevice;
    if (isNewer) await saveRecord(database, 'photo', { ...photo, id: existing.id }, updatedAt);
    return isFileMissing || isNewer;
  }

  const tombstone = await findPhotoTombstone(database, photo.id);
  if (tombstone && !tombstone.isMovedToDevice && tombstone.deletedAt >= updatedAt) return false;
  // A photo that the user took off the server after the export must not be uploaded again.
  const storage = tombstone?.isMovedToDevice ? ({ id: createId(), storageMode: 'device' } as const) : {};
  await photoFiles.writeFile(localUri, await readBytes());
  await insertPhoto(database, { ...photo, ...storage, localUri }, updatedAt);
  return true;
}

/** Merges the export into the diary. After a failure, running it again adds what is still missing. */
export async function restoreExport(
  context: RestoreContext,
  { records, parts }: InspectedExport,
  onProgress?: ProgressListener,
): Promise<RestoreResult> {
  const onRecordProgress = scaleProgress(onProgress, 0, PROGRESS_AFTER_RECORDS);
  const recordCount = records
    ? await restoreRecords(context.database, records, context.now, onRecordProgress)
    : 0;

  const onPhotoProgress = scaleProgress(onProgress, PROGRESS_AFTER_RECORDS, 1);
  let photoCount = 0;
  for (const [partIndex, { file, photos }] of parts.entries()) {
    const archive = await openExportArchive(file, { isVerified: true });
    for (const [photoIndex, photo] of photos.entries()) {
      await onPhotoProgress((partIndex + photoIndex / photos.length) / parts.length);
      const path = photo.file;
      if (path && (await restorePhoto(context, photo, () => archive.readBytes(path)))) photoCount += 1;
    }
  }
  return { recordCount, photoCount };
}
