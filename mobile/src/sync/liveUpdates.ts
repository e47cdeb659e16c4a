import type { EventApi, ServerEvent } from '@/api/eventApi';
import { calculateBackoffMs, type SyncEngine } from './syncEngine';

/** Caps the backoff at about half a minute: the connection exists only while the app is in the foreground. */
const MAX_BACKOFF_ATTEMPT_COUNT = 5;

interface LiveUpdatesOptions {
  eventApi: EventApi;
  syncEngine: Pick<SyncEngine, 'requestSync' | 'waitUntilIdle'>;
  refetchGroup: () => void;
}

export interface LiveUpdates {
  /** Replaces the current connection, and reconnects with backoff until `disconnect` is called. */
  connect: () => void;
  disconnect: () => void;
}

export function createLiveUpdates({ eventApi, syncEngine, refetchGroup }: LiveUpdatesOptions): LiveUpdates {
  let connection: AbortController | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  // `ready` stands for every event that was missed without a connection.
  function handleEvent(event: ServerEvent): void {
    failureCount = 0;
    if (event === 'ready' || event === 'diary_changed') syncEngine.requestSync();
    if (event === 'ready' || event === 'group_changed') refetchGroup();
  }

  async function runConnection(signal: AbortSignal): Promise<void> {
    if ((await eventApi.receiveEvents(handleEvent, signal)) === 'unauthorized') {
      // A sync refreshes the access token, or finds that the auth session or the account is gone.
      syncEngine.requestSync();
      await syncEngine.waitUntilIdle();
    }
    if (signal.aborted) return;
    failureCount += 1;
    // If the phone went offline, this request fails and the group screens say so.
    if (failureCount === 1) refetchGroup();
    retryTimer = setTimeout(connect, calculateBackoffMs(Math.min(failureCount, MAX_BACKOFF_ATTEMPT_COUNT)));
  }

  function connect(): void {
    disconnect();
    connection = new AbortController();
    void runConnection(connection.signal);
  }

  function disconnect(): void {
    clearTimeout(retryTimer);
    connection?.abort();
  }

  return { connect, disconnect };
}
