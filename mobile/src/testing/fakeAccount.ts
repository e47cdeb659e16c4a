import { openAccountDatabase } from '@/db/accountDatabase';
import type { Database } from '@/db/database';
import type { Profile } from '@/domain/entities';
import { createAccountManager, type AccountManager } from '@/providers/accountManager';
import type { Account } from '@/providers/openAccount';
import type { Services } from '@/providers/services';
import {
  createAccount,
  TEST_PASSWORD,
  type CreatedAccount,
  type DiaryRows,
} from '@etappe/dev/accounts/createAccount';
import { createFakeApiServices } from '@etappe/dev/fakes/apiServices';
import type { FakeServices } from '@etappe/dev/fakes/fakeServices';
import type { FakeServer } from '@etappe/dev/fakes/server/fakeServer';
import { readLatestCode } from '@etappe/dev/fakes/server/verifications';

export const TEST_EMAIL = 'anna@example.org';
const SIGN_UP_TIME = '2026-07-01T10:00:00.000Z';

export interface FakeAccountOptions {
  email?: string;
  /** With false, the account has no consent and no profile. */
  isOnboarded?: boolean;
  /** The rows that the account starts with. The default profile is added unless they have one. */
  createDiary?: (userId: string) => DiaryRows;
}

export function createTestProfile(userId: string, values: Partial<Profile> = {}): Profile {
  return {
    id: userId,
    displayName: 'Anna',
    weightUnit: 'kg',
    startWeightKg: null,
    reminderEnabled: true,
    reminderTime: '09:00',
    disclaimerAcceptedAt: SIGN_UP_TIME,
    createdAt: SIGN_UP_TIME,
    updatedAt: SIGN_UP_TIME,
    ...values,
  };
}

/** Creates an account on `server` alone. The returned `apis` act as another phone of that account. */
export function createFakeAccount(
  server: FakeServer,
  { email = TEST_EMAIL, isOnboarded = true, createDiary }: FakeAccountOptions = {},
): Promise<CreatedAccount> {
  return createAccount(createFakeApiServices(server), {
    email,
    readCode: () => readLatestCode(server, email),
    createDiary: isOnboarded
      ? (userId) => ({ profile: createTestProfile(userId), ...createDiary?.(userId) })
      : undefined,
  });
}

export function getOpenAccount(manager: AccountManager): Account {
  const state = manager.state.getValue();
  if (state.status !== 'signedIn') throw new Error(`expected status signedIn, got ${state.status}`);
  return state.account;
}

/** Signs in without a screen and waits for the first sync. The caller stops the returned manager. */
export async function startSignedInManager(services: Services, email = TEST_EMAIL): Promise<AccountManager> {
  const { authApi, deviceName } = services;
  const manager = createAccountManager(services);
  await manager.completeSignIn(
    await authApi.signIn({ email, password: TEST_PASSWORD, language: 'en', deviceName }),
  );
  await getOpenAccount(manager).syncEngine.waitUntilIdle();
  return manager;
}

/** Creates an account and leaves the phone as after a sign-in, a complete sync and an exit of the app. */
export async function signInFakePhone(
  services: FakeServices,
  options: FakeAccountOptions = {},
): Promise<CreatedAccount & { database: Database }> {
  const account = await createFakeAccount(services.server, options);
  const manager = await startSignedInManager(services, account.email);
  await manager.stop();
  return { ...account, database: await openAccountDatabase(services, account.userId) };
}
