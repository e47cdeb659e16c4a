import { Mutex } from 'async-mutex';
import { ApiError, hasErrorCode, type ApiErrorCode } from '@/api/apiError';
import { readMaxAttempts, readQueueSummary, type PendingChange } from '@/db/repositories/pendingChanges';
import { MINUTE_MS } from '@/domain/dates';
import { discardChange } from './discardChange';
import { createObservable, type Observable } from './observable';
import { deleteObsoleteFiles, recoverOrphanedFiles } from './photoFileMaintenance';
import { completeMovesToDevice, uploadNextPhoto } from './photoTransfers';
import { pullRecords, type PullProgress } from './pull';
import { pushChanges } from './push';
import type { SyncContext } from './syncContext';

const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 5 * MINUTE_MS;

export interface SyncStatus {
  isSyncing: boolean;
  /** Why the last sync failed, or null if it succeeded. */
  errorCode: ApiErrorCode | 'storage_error' | null;
  /** Set during a pull of several pages. */
  progress: PullProgress | null;
}

export interface SyncEngine {
  status: Observable<SyncStatus>;
  /** Starts a sync, or queues one behind the running one. A failure appears in `status` and is retried. */
  requestSync: () => void;
  waitUntilIdle: () => Promise<void>;
  discardChange: (change: PendingChange) => Promise<void>;
  /** Cancels the retry and ignores later requests. */
  stop: () => void;
}

/** Doubles per attempt. The jitter keeps all phones from returning at once after an outage. */
export function calculateBackoffMs(attemptCount: number): number {
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (attemptCount - 1), MAX_BACKOFF_MS);
  return backoffMs * (0.5 + Math.random() / 2);
}

async function syncDiary(context: SyncContext, onProgress: (progress: PullProgress) => void): Promise<void> {
  // Also before the first request, so that a deleted photo's file goes while offline.
  await deleteObsoleteFiles(context);
  do {
    await pushChanges(context);
    await pullRecords(context, onProgress);
    await recoverOrphanedFiles(context);
    await deleteObsoleteFiles(context);
  } while ((await readQueueSummary(context.database)).waitingCount > 0 || (await uploadNextPhoto(context)));
  await completeMovesToDevice(context);
}

export function createSyncEngine(context: SyncContext): SyncEngine {
  const status = createObservable<SyncStatus>({ isSyncing: false, errorCode: null, progress: null });
  const mutex = new Mutex();
  let isSyncQueued = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function scheduleRetry(): Promise<void> {
    failureCount += 1;
    // `attempts` survives a relaunch; `failureCount` also covers pulls and an unreadable database.
    const attempts = await readMaxAttempts(context.database).catch(() => 0);
    if (!isStopped)
      retryTimer = setTimeout(requestSync, calculateBackoffMs(Math.max(attempts, failureCount)));
  }

  async function runSync(): Promise<void> {
    isSyncQueued = false;
    clearTimeout(retryTimer);
    if (isStopped) return;

    status.setValue({ ...status.getValue(), isSyncing: true });
    try {
      await syncDiary(context, (progress) => status.setValue({ isSyncing: true, errorCode: null, progress }));
      failureCount = 0;
      status.setValue({ isSyncing: false, errorCode: null, progress: null });
    } catch (error) {
      const errorCode = error instanceof ApiError ? error.code : 'storage_error';
      status.setValue({ isSyncing: false, errorCode, progress: null });
      const isPermanent = hasErrorCode(error, 'account_deleted', 'invalid_refresh_token', 'upgrade_required');
      if (!isPermanent) await scheduleRetry();
    }
  }

  function requestSync(): void {
    if (isSyncQueued) return;
    isSyncQueued = true;
    void mutex.runExclusive(runSync);
  }

  return {
    status,
    requestSync,
    waitUntilIdle: () => mutex.runExclusive(() => undefined),
    async discardChange(change) {
      // A running pull would overwrite the cursor that the discard resets.
      await mutex.runExclusive(() => discardChange(context, change));
      requestSync();
    },
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
