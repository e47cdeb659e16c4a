import type { ApiTypes } from '@/api/apiTypes';
import type { ServerEvent } from '@/api/eventApi';
import type { Group, GroupPost } from '@/api/groupApi';
import type { SyncRecord } from '@/api/syncApi';
import type { Timestamp } from '@/domain/dates';
import type { Clock } from '@/services/platform/clock';
import { fakeRandom } from '../random';

export interface FakeMail {
  to: string;
  /** Null for a notice. */
  code: string | null;
}

export interface FakeUser extends Omit<ApiTypes['Account'], 'hasPassword'> {
  password: string | null;
  passkeys: (ApiTypes['PasskeySummary'] & { credential: unknown })[];
  /** By `getRecordKey`, in the order of receipt. */
  records: Map<string, { record: SyncRecord; sequenceNumber: number }>;
  lastSequenceNumber: number;
}

export interface FakeAuthSession extends Omit<ApiTypes['AuthSession'], 'isCurrent'> {
  userId: string;
  lastUsedRefreshToken: string | null;
}

export type PendingAction =
  | { purpose: 'signUp'; request: ApiTypes['SignUpRequest'] }
  | { purpose: 'passwordReset'; userId: string | null }
  | { purpose: 'emailChange'; userId: string };

export interface FakeVerification extends FakeMail {
  action: PendingAction;
  failedAttemptCount: number;
  createdAt: Timestamp;
}

export interface FakeGroup extends Pick<Group, 'id' | 'name' | 'createdAt'> {
  inviteCode: string;
  /** Oldest first. */
  posts: GroupPost[];
  lastSequence: number;
}

export interface FakeMembership extends Pick<Group, 'role' | 'shareWeightPercent'> {
  group: FakeGroup;
  userId: string;
  lastReadSequence: number;
  joinedAt: Timestamp;
}

/** The state of the in-memory server. The contract tests keep its behaviour equal to the real one's. */
export interface FakeServer {
  clock: Clock;
  createUserId: (email: string) => string;
  syncEpoch: string;
  users: Map<string, FakeUser>;
  sessions: Map<string, FakeAuthSession>;
  accessTokens: Map<string, { userId: string; sessionId: string; createdAt: Timestamp }>;
  refreshTokens: Map<string, { sessionId: string; predecessor: string | null }>;
  verifications: Map<string, FakeVerification>;
  failedSignInCounts: Map<string, number>;
  /** By key. `bytes` is null until the upload completes. */
  photoObjects: Map<string, { userId: string; photoId: string; bytes: Uint8Array | null }>;
  photoQuotaBytes: number;
  /** Per account, including tombstones. */
  maxDiaryRowCount: number;
  /** Oldest first. */
  sentMails: FakeMail[];
  mailListeners: Set<(mail: FakeMail) => void>;
  connections: Set<{ session: FakeAuthSession; sendEvent: (event: ServerEvent) => void }>;
  /** By user ID, in the order of joining. */
  memberships: Map<string, FakeMembership>;
  departureReasons: Map<string, ApiTypes['DepartureReason']>;
  /** Holds a `getBlockKey` per block. */
  blocks: Set<string>;
  reportedPosts: GroupPost[];
}

export function createFakeServer(clock: Clock): FakeServer {
  return {
    clock,
    createUserId: fakeRandom.createId,
    syncEpoch: fakeRandom.createId(),
    users: new Map(),
    sessions: new Map(),
    accessTokens: new Map(),
    refreshTokens: new Map(),
    verifications: new Map(),
    failedSignInCounts: new Map(),
    photoObjects: new Map(),
    photoQuotaBytes: 1024 ** 3,
    maxDiaryRowCount: 250_000,
    sentMails: [],
    mailListeners: new Set(),
    connections: new Set(),
    memberships: new Map(),
    departureReasons: new Map(),
    blocks: new Set(),
    reportedPosts: [],
  };
}

export function findUserByEmail(server: FakeServer, email: string): FakeUser | undefined {
  return [...server.users.values()].find((user) => user.email === email);
}

export function calculateAgeMs(server: FakeServer, timestamp: Timestamp): number {
  return Date.parse(server.clock.now()) - Date.parse(timestamp);
}
