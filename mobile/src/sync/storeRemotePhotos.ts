import type { SyncRecord } from '@/api/syncApi';
import type { Database } from '@/db/database';
import { calculateUpdateTime, getIds, storeVersions, type RecordVersion } from '@/db/recordVersions';
import {
  detachFromCloud,
  listPhotosById,
  markFilesObsolete,
  startMoveToDevice,
} from '@/db/repositories/photos';
import type { Photo, UploadState } from '@/domain/photos';
import type { SyncContext } from './syncContext';
import { toRecordVersion } from './syncRecords';

function getUploadState(remoteKey: string | null, localPhoto: Photo | undefined): UploadState {
  if (remoteKey !== null) return 'uploaded';
  return localPhoto?.uploadState === 'failed' ? 'failed' : 'pending';
}

/** Stores photo records so that no tombstone of a move removes the only copy of a file. */
export async function storeRemotePhotos(
  { clock, random }: SyncContext,
  transaction: Database,
  records: SyncRecord[],
): Promise<void> {
  const localPhotos = await listPhotosById(transaction, getIds(records));
  const localPhotosById = new Map(localPhotos.map((photo) => [photo.id, photo]));
  const versions: RecordVersion[] = [];
  const supersedingRecords: SyncRecord[] = [];

  for (const record of records.filter((candidate) => candidate.entity === 'photo')) {
    const localPhoto = localPhotosById.get(record.id);
    if (localPhoto?.isMovingToDevice && record.deletionReason === null) supersedingRecords.push(record);

    if (record.data) {
      const uploadState = getUploadState(record.data.remoteKey, localPhoto);
      versions.push({
        ...toRecordVersion(record),
        data: { ...record.data, storageMode: 'cloud', uploadState },
      });
    } else if (!localPhoto?.isMovingToDevice) {
      // This phone's own move ends in `completeMovesToDevice`, once the object's deletion is confirmed.
      if (record.deletionReason === 'moved_to_device' && localPhoto?.isAddedOnThisDevice) {
        await detachFromCloud(transaction, record.id, random.createId());
      }
      versions.push(toRecordVersion(record));
    }
  }

  await markFilesObsolete(transaction, getIds(versions.filter(({ data }) => data === null)));
  await storeVersions(transaction, 'photo', versions);
  // Another phone's edit or deletion was newer. Only the tombstone of a move keeps the photo off the server.
  for (const { id, updatedAt } of supersedingRecords) {
    await startMoveToDevice(transaction, id, calculateUpdateTime(clock.now(), updatedAt));
  }
}
