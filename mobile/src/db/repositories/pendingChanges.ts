import { and, count, eq, isNotNull, isNull, max, sql } from 'drizzle-orm';
import type { Timestamp } from '@/domain/dates';
import { ENTITY_NAMES, ENTITY_SCHEMAS, type EntityName } from '@/domain/entityNames';
import { isInList } from '../bulkStatements';
import type { Database } from '../database';
import { ENTITY_TABLES } from '../entityTables';
import { getIds, queueVersions, readDeviceOnlyIds, type RecordVersion } from '../recordVersions';
import { pendingChanges, tombstones } from '../schema';

export type PendingChange = typeof pendingChanges.$inferSelect;

export interface QueueSummary {
  waitingCount: number;
  rejectedCount: number;
}

const isWaiting = isNull(pendingChanges.rejectionCode);

export async function readQueueSummary(database: Database): Promise<QueueSummary> {
  const [{ totalCount, rejectedCount } = { totalCount: 0, rejectedCount: 0 }] = await database
    .select({ totalCount: count(), rejectedCount: count(pendingChanges.rejectionCode) })
    .from(pendingChanges);
  return { waitingCount: totalCount - rejectedCount, rejectedCount };
}

export async function readMaxAttempts(database: Database): Promise<number> {
  const query = database.select({ attempts: max(pendingChanges.attempts) }).from(pendingChanges);
  return (await query.where(isWaiting).get())?.attempts ?? 0;
}

/** Returns the oldest changes that the server has not rejected. */
export function listWaitingChanges(database: Database, limit: number): Promise<PendingChange[]> {
  return database
    .select()
    .from(pendingChanges)
    .where(isWaiting)
    .orderBy(pendingChanges.id)
    .limit(limit)
    .all();
}

export function listRejectedChanges(database: Database, limit: number): Promise<PendingChange[]> {
  const isRejected = isNotNull(pendingChanges.rejectionCode);
  return database
    .select()
    .from(pendingChanges)
    .where(isRejected)
    .orderBy(pendingChanges.id)
    .limit(limit)
    .all();
}

/** Returns the IDs among `rowIds` that have a pending change or belong to a device-only photo. */
export async function readLocallyOwnedIds(
  database: Database,
  entity: EntityName,
  rowIds: string[],
): Promise<Set<string>> {
  const changes = await database
    .select({ id: pendingChanges.rowId })
    .from(pendingChanges)
    .where(and(eq(pendingChanges.entity, entity), isInList(pendingChanges.rowId, rowIds)));
  return new Set([...getIds(changes), ...(await readDeviceOnlyIds(database, entity, rowIds))]);
}

export async function readExistingChangeIds(database: Database, changeIds: number[]): Promise<Set<number>> {
  const changes = await database
    .select({ id: pendingChanges.id })
    .from(pendingChanges)
    .where(isInList(pendingChanges.id, changeIds));
  return new Set(changes.map(({ id }) => id));
}

export async function removeChanges(database: Database, changeIds: number[]): Promise<void> {
  await database.delete(pendingChanges).where(isInList(pendingChanges.id, changeIds));
}

export async function incrementAttempts(database: Database, changeIds: number[]): Promise<void> {
  await database
    .update(pendingChanges)
    .set({ attempts: sql`${pendingChanges.attempts} + 1` })
    .where(isInList(pendingChanges.id, changeIds));
}

export async function rejectChange(
  database: Database,
  changeId: number,
  rejectionCode: string,
): Promise<void> {
  await database.update(pendingChanges).set({ rejectionCode }).where(eq(pendingChanges.id, changeId));
}

/** Sets `updatedAt` on `change` and on its row or tombstone. */
export async function replaceUpdateTime(
  transaction: Database,
  { id, entity, rowId }: PendingChange,
  updatedAt: Timestamp,
): Promise<void> {
  const table = ENTITY_TABLES[entity];
  await transaction.update(pendingChanges).set({ updatedAt }).where(eq(pendingChanges.id, id));
  await transaction.update(table).set({ updatedAt }).where(eq(table.id, rowId));
  await transaction
    .update(tombstones)
    .set({ deletedAt: updatedAt })
    .where(and(eq(tombstones.entity, entity), eq(tombstones.id, rowId)));
}

async function listVersions(database: Database, entity: EntityName): Promise<RecordVersion[]> {
  const rows = await database.select().from(ENTITY_TABLES[entity]);
  const deletions = await database.select().from(tombstones).where(eq(tombstones.entity, entity));
  return [
    ...rows.map((row) => {
      const fields = Object.entries(row).filter(([key]) => key in ENTITY_SCHEMAS[entity].entries);
      return { id: row.id, updatedAt: row.updatedAt, data: Object.fromEntries(fields) };
    }),
    ...deletions.map(({ id, deletedAt, isMovedToDevice }) => ({
      id,
      updatedAt: deletedAt,
      data: null,
      isMovedToDevice,
    })),
  ];
}

/** Queues every synced row and tombstone with its existing `updatedAt`. Pending changes stay as they are. */
export async function queueAllRecords(transaction: Database): Promise<void> {
  for (const entity of ENTITY_NAMES) {
    const versions = await listVersions(transaction, entity);
    const skippedIds = await readLocallyOwnedIds(transaction, entity, getIds(versions));
    const syncedVersions = versions.filter(({ id }) => !skippedIds.has(id));
    await queueVersions(transaction, entity, syncedVersions);
  }
}
