import * as v from 'valibot';
import { ApiError } from '@/api/apiError';
import type { ApiTypes } from '@/api/apiTypes';
import { MAX_PUSH_CHANGE_COUNT, type SyncApi, type SyncRecord } from '@/api/syncApi';
import { DAY_MS, MINUTE_MS, toTimestamp } from '@/domain/dates';
import { ENTITY_SCHEMAS } from '@/domain/entityNames';
import { calculateAgeMs, type FakeServer, type FakeUser } from './fakeServer';
import type { SendAuthorizedFakeRequest } from './fakeTransport';
import { deletePhotoObjects, findRecord, getRecordKey, notifyDiaryListeners, storeRecord } from './records';
import { requireConsent } from './requestChecks';

type PushResult = ApiTypes['PushResult'];

const PAGE_SIZE = 1000;
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const FUTURE_TOLERANCE_MS = 2 * DAY_MS;
const ENTRY_TIME_FIELDS = ['measuredAt', 'injectedAt', 'takenAt', 'date'];

function findInvalidField(server: FakeServer, { entity, data }: SyncRecord): string | undefined {
  if (data === null) return undefined;
  const { issues } = v.safeParse(ENTITY_SCHEMAS[entity], data);
  if (issues) return String(issues[0].path?.[0].key);
  return Object.entries(data).find(
    ([field, value]) =>
      ENTRY_TIME_FIELDS.includes(field) && calculateAgeMs(server, value as string) < -FUTURE_TOLERANCE_MS,
  )?.[0];
}

function applyChange(server: FakeServer, user: FakeUser, change: SyncRecord): PushResult {
  const field = findInvalidField(server, change);
  if (field) return { status: 'rejected', code: 'invalid_field', field };

  const record = findRecord(user, change.entity, change.id);
  if (!record && user.records.size >= server.maxDiaryRowCount) {
    return change.data ? { status: 'rejected', code: 'diary_full', field: null } : { status: 'applied' };
  }
  if (record?.deletionReason === 'moved_to_device') return { status: 'stale', record };
  if (record && record.updatedAt >= change.updatedAt) return { status: 'stale', record };
  if (calculateAgeMs(server, change.updatedAt) < -MAX_CLOCK_SKEW_MS) {
    const updatedAtMs = Math.max(
      Date.parse(server.clock.now()),
      record ? Date.parse(record.updatedAt) + 1 : 0,
    );
    return { status: 'clock_skew', updatedAt: toTimestamp(updatedAtMs) };
  }

  if (change.entity === 'photo' && change.data) {
    const remoteKey = findRecord(user, 'photo', change.id)?.data?.remoteKey ?? null;
    storeRecord(user, { ...change, data: { ...change.data, remoteKey } });
  } else {
    if (change.entity === 'photo') deletePhotoObjects(server, user, change.id);
    storeRecord(user, change);
  }
  return { status: 'applied' };
}

export function createFakeSyncApi(server: FakeServer, send: SendAuthorizedFakeRequest): SyncApi {
  return {
    pushChanges: (changes) =>
      send((user, session) => {
        requireConsent(user);
        if (changes.length > MAX_PUSH_CHANGE_COUNT) throw new ApiError('invalid_request');
        const seenKeys = new Set<string>();
        const results = changes.map((change): PushResult => {
          const key = getRecordKey(change.entity, change.id);
          if (seenKeys.has(key)) return { status: 'rejected', code: 'duplicate_change', field: null };
          seenKeys.add(key);
          return applyChange(server, user, change);
        });
        if (results.some(({ status }) => status === 'applied')) notifyDiaryListeners(server, session);
        return { results };
      }),

    pullRecords: (cursor) =>
      send((user) => {
        const entries = [...user.records.values()].filter(
          ({ sequenceNumber }) => sequenceNumber > Number(cursor),
        );
        const page = entries.slice(0, PAGE_SIZE);
        return {
          records: page.map(({ record }) => record),
          nextCursor: String(page.at(-1)?.sequenceNumber ?? Number(cursor)),
          hasMore: entries.length > page.length,
          remainingCount: entries.length - page.length,
          syncEpoch: server.syncEpoch,
        };
      }),
  };
}
