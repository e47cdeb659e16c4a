import { hasErrorCode } from '@/api/apiError';
import type { ApiTypes } from '@/api/apiTypes';
import { MAX_PUSH_CHANGE_COUNT, type SyncRecord } from '@/api/syncApi';
import type { Database } from '@/db/database';
import {
  incrementAttempts,
  listWaitingChanges,
  readExistingChangeIds,
  rejectChange,
  removeChanges,
  replaceUpdateTime,
  type PendingChange,
} from '@/db/repositories/pendingChanges';
import type { EntityName } from '@/domain/entityNames';
import { markConsentUnsent, sendPendingConsent } from './consent';
import { storeRemoteRecords } from './storeRemoteRecords';
import type { SyncContext } from './syncContext';
import { toSyncRecord } from './syncRecords';

type PushResult = ApiTypes['PushResult'];

function getChangeIds(changes: PendingChange[]): number[] {
  return changes.map(({ id }) => id);
}

async function sendChanges(context: SyncContext, changes: PendingChange[]): Promise<PushResult[]> {
  const { apis, database } = context;
  const records = changes.map(({ entity, rowId, updatedAt, payload, isMovedToDevice }) =>
    toSyncRecord(entity, { id: rowId, updatedAt, data: payload, isMovedToDevice }),
  );
  try {
    await sendPendingConsent(context);
    return (await apis.syncApi.pushChanges(records)).results;
  } catch (error) {
    await incrementAttempts(database, getChangeIds(changes));
    if (hasErrorCode(error, 'consent_required')) await markConsentUnsent(database);
    throw error;
  }
}

async function applyResults(
  context: SyncContext,
  transaction: Database,
  changes: PendingChange[],
  results: PushResult[],
): Promise<EntityName[]> {
  const existingIds = await readExistingChangeIds(transaction, getChangeIds(changes));
  const settledIds: number[] = [];
  const newerRecords: SyncRecord[] = [];

  for (const [index, change] of changes.entries()) {
    const result = results[index];
    // An edit during the push has replaced the change, and the result does not apply to that edit.
    if (!result || !existingIds.has(change.id)) continue;
    switch (result.status) {
      case 'applied':
        settledIds.push(change.id);
        break;
      case 'stale':
        settledIds.push(change.id);
        newerRecords.push(result.record);
        break;
      case 'clock_skew':
        await replaceUpdateTime(transaction, change, result.updatedAt);
        break;
      case 'rejected':
        await rejectChange(transaction, change.id, result.code);
        break;
    }
  }

  await removeChanges(transaction, settledIds);
  return storeRemoteRecords(context, transaction, newerRecords);
}

/** Sends batches until only rejected changes are left. */
export async function pushChanges(context: SyncContext): Promise<void> {
  const { database, onChange } = context;
  for (;;) {
    const changes = await listWaitingChanges(database, MAX_PUSH_CHANGE_COUNT);
    if (changes.length === 0) return;
    const results = await sendChanges(context, changes);
    onChange(
      await database.transaction((transaction) => applyResults(context, transaction, changes, results)),
    );
  }
}
