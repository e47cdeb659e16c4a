import { group } from 'd3-array';
import type { SyncRecord } from '@/api/syncApi';
import type { Database } from '@/db/database';
import { getIds, readUpdateTimes } from '@/db/recordVersions';
import { queueAllRecords } from '@/db/repositories/pendingChanges';
import { readSyncState, updateSyncState } from '@/db/repositories/syncState';
import { storeRemoteRecords } from './storeRemoteRecords';
import type { SyncContext } from './syncContext';

export interface PullProgress {
  receivedCount: number;
  totalCount: number;
}

/** A pull returns this phone's own pushes too. Storing them again would refetch their screens for nothing. */
async function removeKnownVersions(transaction: Database, records: SyncRecord[]): Promise<SyncRecord[]> {
  const newRecords: SyncRecord[] = [];
  for (const [entity, entityRecords] of group(records, (record) => record.entity)) {
    const localTimes = await readUpdateTimes(transaction, entity, getIds(entityRecords));
    // An upload changes a photo's `remoteKey`, but not its `updatedAt`.
    newRecords.push(
      ...entityRecords.filter(({ id, updatedAt }) => entity === 'photo' || localTimes.get(id) !== updatedAt),
    );
  }
  return newRecords;
}

/** Stores pages until the cursor has reached the server's latest record. */
export async function pullRecords(
  context: SyncContext,
  onProgress: (progress: PullProgress) => void,
): Promise<void> {
  const { apis, clock, database, onChange } = context;
  let receivedCount = 0;

  for (;;) {
    const { cursor, epoch } = await readSyncState(database);
    const page = await apis.syncApi.pullRecords(cursor);

    // The server was restored from a backup: it may lack records, and the cursor may be past its own.
    if (epoch !== null && epoch !== page.syncEpoch) {
      await database.transaction(async (transaction) => {
        await queueAllRecords(transaction);
        await updateSyncState(transaction, { cursor: null, epoch: page.syncEpoch });
      });
      continue;
    }

    const changedEntities = await database.transaction(async (transaction) => {
      const completion = page.hasMore ? {} : { lastSyncedAt: clock.now() };
      await updateSyncState(transaction, { cursor: page.nextCursor, epoch: page.syncEpoch, ...completion });
      return storeRemoteRecords(context, transaction, await removeKnownVersions(transaction, page.records));
    });
    onChange(changedEntities);
    if (!page.hasMore) return;

    receivedCount += page.records.length;
    onProgress({ receivedCount, totalCount: receivedCount + page.remainingCount });
  }
}
