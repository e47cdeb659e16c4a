import type { SyncRecord } from '@/api/syncApi';
import type { RecordVersion } from '@/db/recordVersions';
import type { EntityName } from '@/domain/entityNames';

export function toSyncRecord(
  entity: EntityName,
  { id, updatedAt, data, isMovedToDevice }: RecordVersion,
): SyncRecord {
  // The write path has validated `data` against the schema of `entity`.
  return {
    entity,
    id,
    updatedAt,
    deletedAt: data ? null : updatedAt,
    deletionReason: isMovedToDevice ? 'moved_to_device' : null,
    data: data && entity === 'photo' ? { ...data, remoteKey: null } : data,
  } as SyncRecord;
}

export function toRecordVersion({ id, updatedAt, data, deletionReason }: SyncRecord): RecordVersion {
  return { id, updatedAt, data, isMovedToDevice: deletionReason === 'moved_to_device' };
}
