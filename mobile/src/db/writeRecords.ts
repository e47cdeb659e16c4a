import * as v from 'valibot';
import type { Timestamp } from '@/domain/dates';
import { ENTITY_SCHEMAS, type EntityName, type EntityRecord } from '@/domain/entityNames';
import type { Database } from './database';
import {
  calculateUpdateTime,
  getIds,
  queueVersions,
  readDeviceOnlyIds,
  readUpdateTimes,
  removeTombstones,
  storeVersions,
  type RecordVersion,
} from './recordVersions';

/** The only path of a local write: the records and their pending changes commit together. */
async function writeRecords(
  database: Database,
  entity: EntityName,
  edits: Pick<RecordVersion, 'id' | 'data'>[],
  now: Timestamp,
): Promise<void> {
  await database.transaction(async (transaction) => {
    const ids = getIds(edits);
    const previousTimes = await readUpdateTimes(transaction, entity, ids);
    const deviceOnlyIds = await readDeviceOnlyIds(transaction, entity, ids);
    const versions = edits.map((edit) => ({
      ...edit,
      updatedAt: calculateUpdateTime(now, previousTimes.get(edit.id)),
    }));
    const syncedVersions = versions.filter(({ id }) => !deviceOnlyIds.has(id));

    await storeVersions(transaction, entity, versions);
    await queueVersions(transaction, entity, syncedVersions);
    await removeTombstones(transaction, entity, [...deviceOnlyIds]);
  });
}

/**
 * Creates, replaces or restores `records`. Throws a `ValiError` and writes nothing if one is invalid.
 * `database` may be a transaction, so that several entities commit together.
 */
export async function saveRecords<Entity extends EntityName>(
  database: Database,
  entity: Entity,
  records: EntityRecord<Entity>[],
  now: Timestamp,
): Promise<void> {
  const edits = records.map((record) => ({ id: record.id, data: v.parse(ENTITY_SCHEMAS[entity], record) }));
  await writeRecords(database, entity, edits, now);
}

export function saveRecord<Entity extends EntityName>(
  database: Database,
  entity: Entity,
  record: EntityRecord<Entity>,
  now: Timestamp,
): Promise<void> {
  return saveRecords(database, entity, [record], now);
}

/** Replaces the records by tombstones without content. Saving a record again undoes its deletion. */
export function deleteRecords(
  database: Database,
  entity: EntityName,
  ids: string[],
  now: Timestamp,
): Promise<void> {
  const edits = ids.map((id) => ({ id, data: null }));
  return writeRecords(database, entity, edits, now);
}

export function deleteRecord(
  database: Database,
  entity: EntityName,
  id: string,
  now: Timestamp,
): Promise<void> {
  return deleteRecords(database, entity, [id], now);
}
