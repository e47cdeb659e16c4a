import type { SyncRecord } from '@/api/syncApi';
import type { EntityName } from '@/domain/entityNames';
import type { FakeAuthSession, FakeServer, FakeUser } from './fakeServer';

export function getRecordKey(entity: EntityName, id: string): string {
  return `${entity} ${id}`;
}

export function findRecord<Entity extends EntityName>(
  user: FakeUser,
  entity: Entity,
  id: string,
): Extract<SyncRecord, { entity: Entity }> | undefined {
  return user.records.get(getRecordKey(entity, id))?.record as
    Extract<SyncRecord, { entity: Entity }> | undefined;
}

export function storeRecord(user: FakeUser, record: SyncRecord): void {
  const key = getRecordKey(record.entity, record.id);
  user.lastSequenceNumber += 1;
  user.records.delete(key);
  user.records.set(key, { record, sequenceNumber: user.lastSequenceNumber });
}

export function notifyDiaryListeners(server: FakeServer, session: FakeAuthSession): void {
  for (const connection of server.connections) {
    const isOtherPhone = connection.session.userId === session.userId && connection.session !== session;
    if (isOtherPhone) connection.sendEvent('diary_changed');
  }
}

/** Deletes the objects of one photo, or of all the user's photos. */
export function deletePhotoObjects(server: FakeServer, user: FakeUser, photoId?: string): void {
  for (const [key, object] of server.photoObjects) {
    const isMatch = object.userId === user.userId && (photoId === undefined || object.photoId === photoId);
    if (isMatch) server.photoObjects.delete(key);
  }
}
