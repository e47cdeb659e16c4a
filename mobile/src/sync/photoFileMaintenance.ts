import * as v from 'valibot';
import { defineLocalValue, readLocalValue, writeLocalValue } from '@/db/localValues';
import {
  insertPhoto,
  listObsoleteFiles,
  unmarkObsoleteFile,
  updatePhotoStorage,
} from '@/db/repositories/photos';
import { getOriginalPhotoId } from '@/domain/photos';
import type { SyncContext } from './syncContext';

/** Null until `detectOrphanedFiles` has run for this database. */
const orphanedFilesValue = defineLocalValue(
  'photos.orphanedFiles',
  v.nullable(v.array(v.object({ fileName: v.string(), modifiedAt: v.string() }))),
  null,
);

export async function deleteObsoleteFiles({ database, photoFiles }: SyncContext): Promise<void> {
  for (const fileName of await listObsoleteFiles(database)) {
    await photoFiles.deleteFile(fileName);
    await unmarkObsoleteFile(database, fileName);
  }
}

/** Files that are older than the database belong to a previous one whose key was lost. */
export async function detectOrphanedFiles({ database, photoFiles }: SyncContext): Promise<void> {
  if ((await readLocalValue(database, orphanedFilesValue)) !== null) return;
  await writeLocalValue(database, orphanedFilesValue, await photoFiles.listFiles());
}

/** After a complete pull, attaches each orphaned file to its cloud photo or to a new device-only one. */
export async function recoverOrphanedFiles({
  clock,
  database,
  onChange,
  random,
}: SyncContext): Promise<void> {
  const files = await readLocalValue(database, orphanedFilesValue);
  if (!files?.length) return;

  await database.transaction(async (transaction) => {
    for (const { fileName, modifiedAt } of files) {
      const isAttached = await updatePhotoStorage(transaction, getOriginalPhotoId(fileName), {
        localUri: fileName,
      });
      if (!isAttached) {
        const photo = { id: random.createId(), takenAt: modifiedAt, caption: null, localUri: fileName };
        await insertPhoto(transaction, { ...photo, storageMode: 'device' }, clock.now());
      }
    }
    await writeLocalValue(transaction, orphanedFilesValue, []);
  });
  onChange(['photo']);
}
