import type { Database } from '../database';
import { syncState } from '../schema';

export type SyncState = Omit<typeof syncState.$inferSelect, 'id'>;

export async function readSyncState(database: Database): Promise<SyncState> {
  return (await database.select().from(syncState).get()) ?? { cursor: null, epoch: null, lastSyncedAt: null };
}

export async function updateSyncState(database: Database, values: Partial<SyncState>): Promise<void> {
  await database
    .insert(syncState)
    .values({ id: 1, ...values })
    .onConflictDoUpdate({ target: syncState.id, set: values });
}
