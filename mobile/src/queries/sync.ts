import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type { PendingChange, QueueSummary } from '@/db/repositories/pendingChanges';
import { listRejectedChanges, readQueueSummary } from '@/db/repositories/pendingChanges';
import { readSyncState } from '@/db/repositories/syncState';
import type { UnsyncedData } from '@/db/repositories/unsyncedData';
import { countPendingUploads, countUnsyncedData } from '@/db/repositories/unsyncedData';
import type { Timestamp } from '@/domain/dates';
import { useAccount } from '@/providers/account';
import type { SyncStatus } from '@/sync/syncEngine';
import { useLocalQuery } from './localQueries';

export interface SyncOverview extends QueueSummary {
  pendingUploadCount: number;
  lastSyncedAt: Timestamp | null;
}

/** The next ones appear as these are edited or discarded. */
const MAX_LISTED_REJECTIONS = 20;

export function useSyncStatus(): SyncStatus {
  const { status } = useAccount().syncEngine;
  return useSyncExternalStore(status.subscribe, status.getValue);
}

export function useSyncOverview(): UseQueryResult<SyncOverview> {
  return useLocalQuery({
    entities: ['sync_queue'],
    key: ['syncOverview'],
    read: async (database) => ({
      ...(await readQueueSummary(database)),
      pendingUploadCount: await countPendingUploads(database),
      lastSyncedAt: (await readSyncState(database)).lastSyncedAt,
    }),
  });
}

export function useUnsyncedData(): UseQueryResult<UnsyncedData> {
  return useLocalQuery({ entities: ['sync_queue'], key: ['unsyncedData'], read: countUnsyncedData });
}

export function useRejectedChanges(): UseQueryResult<PendingChange[]> {
  return useLocalQuery({
    entities: ['sync_queue'],
    key: ['rejectedChanges'],
    read: (database) => listRejectedChanges(database, MAX_LISTED_REJECTIONS),
  });
}

export function useDiscardChange(): UseMutationResult<void, Error, PendingChange> {
  const { syncEngine } = useAccount();
  return useMutation({ mutationFn: (change) => syncEngine.discardChange(change) });
}
