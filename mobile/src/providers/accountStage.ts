import type { Database } from '@/db/database';
import { readSyncState, updateSyncState } from '@/db/repositories/syncState';
import { profiles } from '@/db/schema';

/** `firstPull`: the account has a diary that this phone is still downloading. `ready`: a profile exists. */
export type AccountStage = 'onboarding' | 'firstPull' | 'ready';

async function hasProfile(database: Database): Promise<boolean> {
  return (await database.$count(profiles)) > 0;
}

export async function readAccountStage(
  database: Database,
  isOnboardedOnServer: boolean,
): Promise<AccountStage> {
  if (isOnboardedOnServer && (await readSyncState(database)).lastSyncedAt === null) return 'firstPull';
  return (await hasProfile(database)) ? 'ready' : 'onboarding';
}

/** Covers a phone that last synced before another phone completed the onboarding. */
export async function requirePullUnlessOnboarded(database: Database): Promise<void> {
  if (!(await hasProfile(database))) await updateSyncState(database, { lastSyncedAt: null });
}
