import { and, eq } from 'drizzle-orm';
import { toTimestamp, type Timestamp } from '@/domain/dates';
import type { EntityName } from '@/domain/entityNames';
import { isInList, upsertRows } from './bulkStatements';
import type { Database } from './database';
import { ENTITY_TABLES } from './entityTables';
import { pendingChanges, photos, tombstones } from './schema';

// The building blocks of local writes and of sync. Features write through `writeRecords.ts` instead.

/** The state of one record at `updatedAt`. */
export interface RecordVersion {
  id: string;
  updatedAt: Timestamp;
  /** The entity's fields, or null for a tombstone. */
  data: object | null;
  isMovedToDevice?: boolean;
}

/** An edit is newer than the version that it replaces, even when this phone's clock is behind. */
export function calculateUpdateTime(now: Timestamp, previousTime: Timestamp | undefined): Timestamp {
  return previousTime === undefined || previousTime < now ? now : toTimestamp(Date.parse(previousTime) + 1);
}

/** Returns the `updatedAt` of each row or tombstone among `ids`. */
export async function readUpdateTimes(
  database: Database,
  entity: EntityName,
  ids: string[],
): Promise<Map<string, Timestamp>> {
  const table = ENTITY_TABLES[entity];
  const rows = await database
    .select({ id: table.id, updatedAt: table.updatedAt })
    .from(table)
    .where(isInList(table.id, ids))
    .unionAll(
      database
        .select({ id: tombstones.id, updatedAt: tombstones.deletedAt })
        .from(tombstones)
        .where(and(eq(tombstones.entity, entity), isInList(tombstones.id, ids))),
    );
  return new Map(rows.map(({ id, updatedAt }) => [id, updatedAt]));
}

/** Returns the IDs among `ids` that sync must neither send nor change: those of device-only photos. */
export async function readDeviceOnlyIds(
  database: Database,
  entity: EntityName,
  ids: string[],
): Promise<Set<string>> {
  if (entity !== 'photo') return new Set();
  const rows = await database
    .select({ id: photos.id })
    .from(photos)
    .where(and(eq(photos.storageMode, 'device'), isInList(photos.id, ids)));
  return new Set(rows.map(({ id }) => id));
}

export async function removeRows(database: Database, entity: EntityName, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const table = ENTITY_TABLES[entity];
  await database.delete(table).where(isInList(table.id, ids));
}

export async function removeTombstones(database: Database, entity: EntityName, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await database.delete(tombstones).where(and(eq(tombstones.entity, entity), isInList(tombstones.id, ids)));
}

export function getIds(records: { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

/** Stores each version as either a row or a tombstone, and removes the other. */
export async function storeVersions(
  transaction: Database,
  entity: EntityName,
  versions: RecordVersion[],
): Promise<void> {
  const rows = versions.flatMap(({ id, updatedAt, data }) => (data ? { ...data, id, updatedAt } : []));
  await upsertRows(transaction, ENTITY_TABLES[entity], rows);
  await removeTombstones(transaction, entity, getIds(rows));

  const deletions = versions.flatMap(({ id, updatedAt, data, isMovedToDevice = false }) =>
    data ? [] : { entity, id, deletedAt: updatedAt, isMovedToDevice },
  );
  await upsertRows(transaction, tombstones, deletions);
  await removeRows(transaction, entity, getIds(deletions));
}

/** Replaces each record's pending change by one with a new ID. */
export async function queueVersions(
  transaction: Database,
  entity: EntityName,
  versions: RecordVersion[],
): Promise<void> {
  await transaction
    .delete(pendingChanges)
    .where(and(eq(pendingChanges.entity, entity), isInList(pendingChanges.rowId, getIds(versions))));
  await upsertRows(
    transaction,
    pendingChanges,
    versions.map(({ id, updatedAt, data, isMovedToDevice = false }) => ({
      entity,
      rowId: id,
      updatedAt,
      payload: data,
      isMovedToDevice,
    })),
  );
}
