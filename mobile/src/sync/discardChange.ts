import { removeRows, removeTombstones } from '@/db/recordVersions';
import { readExistingChangeIds, removeChanges, type PendingChange } from '@/db/repositories/pendingChanges';
import { detachFromCloud, findPhoto, markFilesObsolete } from '@/db/repositories/photos';
import { updateSyncState } from '@/db/repositories/syncState';
import type { SyncContext } from './syncContext';

/** Removes a rejected change and its row without a tombstone. The next pull restores the server's version. */
export async function discardChange(
  { database, onChange, random }: SyncContext,
  { id, entity, rowId }: PendingChange,
): Promise<void> {
  await database.transaction(async (transaction) => {
    if (!(await readExistingChangeIds(transaction, [id])).has(id)) return;

    if (entity === 'photo') {
      const photo = await findPhoto(transaction, rowId);
      const isOnlyCopy = photo?.remoteKey === null && photo.localUri !== null;
      if (isOnlyCopy) await detachFromCloud(transaction, rowId, random.createId());
      else await markFilesObsolete(transaction, [rowId]);
    }
    // Every screen needs a profile, so it stays until the pull overwrites it.
    if (entity !== 'profile') await removeRows(transaction, entity, [rowId]);
    await removeTombstones(transaction, entity, [rowId]);
    await removeChanges(transaction, [id]);
    await updateSyncState(transaction, { cursor: null });
  });
  onChange([entity]);
}
