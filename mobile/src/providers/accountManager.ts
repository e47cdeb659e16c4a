import { Mutex } from 'async-mutex';
import { hasErrorCode } from '@/api/apiError';
import type { SignInResult } from '@/api/authApi';
import { createAuthorizer } from '@/api/authorizer';
import { hasReadableDatabase } from '@/db/accountDatabase';
import { createObservable, type Observable } from '@/sync/observable';
import { readAccountStage, requirePullUnlessOnboarded, type AccountStage } from './accountStage';
import {
  deleteAuthSession,
  readAuthSession,
  saveKnownAccount,
  writeAuthSession,
  type AuthSession,
} from './accountStorage';
import { removeLocalDiary } from './localDiaries';
import { openAccount, type Account } from './openAccount';
import type { Services } from './services';

/** Why Welcome is shown, if the user should be told. */
export type SignOutReason = 'sessionExpired' | 'accountDeleted' | 'removalFailed';

export type AccountState =
  | { status: 'loading' }
  | { status: 'signedOut'; reason?: SignOutReason }
  | { status: 'databaseError' }
  | { status: 'signedIn'; stage: AccountStage; account: Account };

interface SignOutOptions {
  shouldRemoveDiary: boolean;
  reason?: SignOutReason;
}

export interface AccountManager {
  state: Observable<AccountState>;
  /** Opens the account of the stored auth session. Also the retry after `databaseError`. */
  start: () => Promise<void>;
  stop: () => Promise<void>;
  completeSignIn: (result: SignInResult) => Promise<void>;
  refreshStage: () => Promise<void>;
  updateEmail: (email: string) => Promise<void>;
  signOut: (options: SignOutOptions) => Promise<void>;
  /** Rejects and removes nothing unless the server confirms the deletion. */
  deleteAccount: () => Promise<void>;
}

export function createAccountManager(services: Services): AccountManager {
  const { authApi, secureStore } = services;
  const state = createObservable<AccountState>({ status: 'loading' });
  // Serialises the transitions, so that a late response cannot interleave with a sign-out.
  const mutex = new Mutex();
  let session: AuthSession | null = null;
  let account: Account | null = null;
  // A sync that overlaps the deletion request can succeed although the account is deleted a moment later.
  let isDeletionRunning = false;

  /** Does nothing once `targetSession` has ended, which would otherwise be stored again. */
  function updateSession(targetSession: AuthSession | null, values: Partial<AuthSession>): Promise<void> {
    return mutex.runExclusive(async () => {
      if (session && session === targetSession)
        await writeAuthSession(secureStore, Object.assign(session, values));
    });
  }

  async function publishAccount(): Promise<void> {
    if (!account || !session) return;
    const stage = await readAccountStage(account.database, session.isOnboarded);
    state.setValue({ status: 'signedIn', stage, account });
  }

  async function closeAccount(): Promise<void> {
    const closingAccount = account;
    account = null;
    await closingAccount?.close();
  }

  /** Runs a transition that reads or opens the database. */
  function runTransition(transition: () => Promise<void>): Promise<void> {
    return mutex.runExclusive(() => transition().catch(() => state.setValue({ status: 'databaseError' })));
  }

  async function endSession({ shouldRemoveDiary, reason }: SignOutOptions): Promise<void> {
    const userId = session?.userId;
    await deleteAuthSession(secureStore);
    session = null;
    try {
      await closeAccount();
      if (shouldRemoveDiary && userId) await removeLocalDiary(services, userId);
      state.setValue({ status: 'signedOut', reason });
    } catch {
      state.setValue({ status: 'signedOut', reason: shouldRemoveDiary ? 'removalFailed' : reason });
    }
  }

  async function handleSyncStatus(): Promise<void> {
    const currentState = state.getValue();
    if (!session || currentState.status !== 'signedIn') return;
    const { isSyncing, errorCode } = currentState.account.syncEngine.status.getValue();
    if (isSyncing) return;

    if (session.isDeletionRequested && errorCode === 'account_deleted') {
      await endSession({ shouldRemoveDiary: true, reason: 'accountDeleted' });
    } else if (session.isDeletionRequested && errorCode === null && !isDeletionRunning) {
      await writeAuthSession(secureStore, Object.assign(session, { isDeletionRequested: false }));
    } else if (currentState.stage !== 'ready') {
      await publishAccount();
    }
  }

  async function openSession(newSession: AuthSession): Promise<void> {
    await closeAccount();
    session = newSession;
    const authorize = createAuthorizer(authApi, newSession.tokens, {
      onRefresh: (tokens) => updateSession(newSession, { tokens }),
      onExpire: () =>
        void runTransition(async () => {
          if (session === newSession)
            await endSession({ shouldRemoveDiary: false, reason: 'sessionExpired' });
        }),
    });
    account = await openAccount(services, newSession, authorize);
    if (newSession.isOnboarded) await requirePullUnlessOnboarded(account.database);
    await publishAccount();
    account.syncEngine.status.subscribe(() => void runTransition(handleSyncStatus));
    account.syncEngine.requestSync();
  }

  /** If only the response to the deletion was lost, this sync gets `account_deleted` and wipes the phone. */
  async function verifyDeletion({ syncEngine }: Account): Promise<void> {
    await syncEngine.waitUntilIdle();
    await mutex.runExclusive(() => (isDeletionRunning = false));
    syncEngine.requestSync();
  }

  async function readResumableSession(): Promise<AuthSession | null> {
    const storedSession = await readAuthSession(secureStore);
    if (!storedSession || (await hasReadableDatabase(services, storedSession.userId))) return storedSession;
    await deleteAuthSession(secureStore);
    return null;
  }

  return {
    state,

    start: () =>
      runTransition(async () => {
        const resumableSession = session ?? (await readResumableSession());
        if (resumableSession) await openSession(resumableSession);
        else state.setValue({ status: 'signedOut' });
      }),

    stop: () => mutex.runExclusive(closeAccount),

    completeSignIn: (result) =>
      runTransition(async () => {
        await saveKnownAccount(secureStore, result);
        await writeAuthSession(secureStore, result);
        await openSession({ ...result });
      }),

    refreshStage: () => runTransition(publishAccount),

    async updateEmail(email) {
      await updateSession(session, { email });
      await runTransition(async () => {
        if (!account) return;
        account = { ...account, email };
        await saveKnownAccount(secureStore, account);
        await publishAccount();
      });
    },

    signOut(options) {
      // Signing out works offline. The server's auth session then expires unused.
      account?.apis.accountApi.signOut().catch(() => undefined);
      return mutex.runExclusive(() => endSession(options));
    },

    async deleteAccount() {
      if (!account) throw new Error('deleteAccount requires a signed-in account');
      const deletedAccount = account;
      const deletedSession = session;
      isDeletionRunning = true;
      try {
        await updateSession(deletedSession, { isDeletionRequested: true });
        await deletedAccount.apis.accountApi.deleteAccount();
      } catch (error) {
        if (!hasErrorCode(error, 'account_deleted')) throw error;
      } finally {
        void verifyDeletion(deletedAccount);
      }
      await mutex.runExclusive(async () => {
        // A sync may have learned of the deletion first.
        if (session === deletedSession)
          await endSession({ shouldRemoveDiary: true, reason: 'accountDeleted' });
      });
    },
  };
}
