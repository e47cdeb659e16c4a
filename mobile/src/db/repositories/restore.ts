import { and, eq, like, or } from 'drizzle-orm';
import { processInBatches, scaleProgress, type ProgressListener } from '@/domain/batches';
import type { Timestamp } from '@/domain/dates';
import type { Stored } from '@/domain/entities';
import type { EntityName } from '@/domain/entityNames';
import { RECORD_ENTITIES, type DiaryRecords } from '@/domain/exportFormat';
import { adaptRecords } from '@/domain/import/adaptRecords';
import type { Photo } from '@/domain/photos';
import type { Database } from '../database';
import { getIds, queueVersions, readUpdateTimes, storeVersions } from '../recordVersions';
import { photos, tombstones } from '../schema';
import { listMedications } from './medications';
import { getProfile } from './profile';

/**
 * Writes the rows that are newer than the diary's version or deletion, and returns their number. A row keeps
 * its `updatedAt`, so a newer edit that this phone has not pulled yet still wins on the server.
 */
async function mergeRows(
  transaction: Database,
  entity: EntityName,
  rows: Stored<object>[],
  now: Timestamp,
): Promise<number> {
  const updateTimes = await readUpdateTimes(transaction, entity, getIds(rows));
  const versions = rows
    .map(({ id, updatedAt, ...data }) => ({ id, updatedAt: updatedAt < now ? updatedAt : now, data }))
    .filter(({ id, updatedAt }) => updatedAt > (updateTimes.get(id) ?? ''));
  await storeVersions(transaction, entity, versions);
  await queueVersions(transaction, entity, versions);
  return versions.length;
}

/** Merges validated `records` into the diary in one transaction, and returns how many it added or updated. */
export function restoreRecords(
  database: Database,
  records: DiaryRecords,
  now: Timestamp,
  onProgress?: ProgressListener,
): Promise<number> {
  return database.transaction(async (transaction) => {
    const target = {
      profile: await getProfile(transaction),
      medications: await listMedications(transaction),
    };
    const adaptedRecords = adaptRecords(records, target, now);
    let restoredCount = 0;
    for (const [index, entity] of RECORD_ENTITIES.entries()) {
      await processInBatches<Stored<object>>(
        adaptedRecords[entity],
        async (rows) => {
          restoredCount += await mergeRows(transaction, entity, rows, now);
        },
        scaleProgress(onProgress, index / RECORD_ENTITIES.length, (index + 1) / RECORD_ENTITIES.length),
      );
    }
    return restoredCount;
  });
}

/** Also finds a photo that got a new ID by becoming device-only, since its file keeps the old name. */
export function findPhotoByExportedId(database: Database, id: string): Promise<Photo | undefined> {
  const condition = or(eq(photos.id, id), like(photos.localUri, `${id}.%`));
  return database.select().from(photos).where(condition).get();
}

export function findPhotoTombstone(
  database: Database,
  id: string,
): Promise<typeof tombstones.$inferSelect | undefined> {
  const condition = and(eq(tombstones.entity, 'photo'), eq(tombstones.id, id));
  return database.select().from(tombstones).where(condition).get();
}
