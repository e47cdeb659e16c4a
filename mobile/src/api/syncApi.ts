import type { ApiTypes } from './apiTypes';
import { TRANSFER_TIMEOUT_MS, type SendRequest } from './httpClient';

export type SyncRecord = ApiTypes['SyncRecord'];

export const MAX_PUSH_CHANGE_COUNT = 500;

export interface SyncApi {
  pushChanges: (changes: SyncRecord[]) => Promise<ApiTypes['PushResponse']>;
  /** `cursor` is the previous page's `nextCursor`, or null for the first page. */
  pullRecords: (cursor: string | null) => Promise<ApiTypes['PullResponse']>;
}

export function createHttpSyncApi(send: SendRequest): SyncApi {
  return {
    pushChanges: (changes) =>
      send((client) => client.POST('/sync/push', { body: { changes } }), TRANSFER_TIMEOUT_MS),
    pullRecords(cursor) {
      const query = { since: cursor ?? undefined };
      return send((client) => client.GET('/sync/pull', { params: { query } }), TRANSFER_TIMEOUT_MS);
    },
  };
}
