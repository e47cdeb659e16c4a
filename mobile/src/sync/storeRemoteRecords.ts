import { group } from 'd3-array';
import type { SyncRecord } from '@/api/syncApi';
import type { Database } from '@/db/database';
import { getIds, storeVersions } from '@/db/recordVersions';
import { readLocallyOwnedIds } from '@/db/repositories/pendingChanges';
import type { EntityName } from '@/domain/entityNames';
import { storeRemotePhotos } from './storeRemotePhotos';
import type { SyncContext } from './syncContext';
import { toRecordVersion } from './syncRecords';

/** Stores the server's `records`, except over a pending change. Returns the entities that it wrote. */
export async function storeRemoteRecords(
  context: SyncContext,
  transaction: Database,
  records: SyncRecord[],
): Promise<EntityName[]> {
  const writtenEntities: EntityName[] = [];
  for (const [entity, entityRecords] of group(records, (record) => record.entity)) {
    const skippedIds = await readLocallyOwnedIds(transaction, entity, getIds(entityRecords));
    const acceptedRecords = entityRecords.filter(({ id }) => !skippedIds.has(id));
    if (acceptedRecords.length === 0) continue;

    if (entity === 'photo') await storeRemotePhotos(context, transaction, acceptedRecords);
    else await storeVersions(transaction, entity, acceptedRecords.map(toRecordVersion));
    writtenEntities.push(entity);
  }
  return writtenEntities;
}
