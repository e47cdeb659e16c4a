import { ApiError } from '@/api/apiError';
import { toTimestamp } from '@/domain/dates';
import { createAccountManager } from '@/providers/accountManager';
import type { Account } from '@/providers/openAccount';
import type { Services } from '@/providers/services';
import type { Clock } from '@/services/platform/clock';
import { getOpenAccount, startSignedInManager } from '@/testing/fakeAccount';
import type { TestBackend } from '@/testing/testBackend';
import { createFakeServices } from '@etappe/dev/fakes/fakeServices';
import type { Edit, RequestFault } from './history';

interface PhoneOptions {
  backend: TestBackend;
  email: string;
  /** Appended to the server's sync epoch, which a test cannot replace for one account alone. */
  getEpochSuffix: () => string;
  applyEdit: (phone: FaultyPhone, edit: Edit) => Promise<void>;
}

export interface FaultyPhone {
  clock: Clock;
  setClockOffset: (offsetMs: number) => void;
  getAccount: () => Account;
  /** `faults[i]` hits the i-th request of the sync. */
  sync: (faults?: RequestFault[]) => Promise<void>;
  crashDuringSync: (statementCount: number) => Promise<void>;
  dispose: () => Promise<void>;
}

/** Runs the app's account manager, sync engine and SQLite, with faults injected below them. */
export async function createFaultyPhone({
  backend,
  email,
  getEpochSuffix,
  applyEdit,
}: PhoneOptions): Promise<FaultyPhone> {
  const fakeServices = createFakeServices();
  let clockOffsetMs = 0;
  let pendingFaults: RequestFault[] = [];
  let remainingStatementCount = Infinity;

  async function sendWithFault<Result>(
    request: (isTokenExpired: boolean) => Promise<Result>,
  ): Promise<Result> {
    const fault = pendingFaults.shift() ?? 'none';
    if (fault === 'lostRequest' || remainingStatementCount < 0) throw new ApiError('offline');
    const result = await request(fault === 'expiredToken');
    if (fault === 'lostResponse') throw new ApiError('offline');
    if (typeof fault === 'object') await applyEdit(phone, fault);
    return result;
  }

  const services: Services = {
    ...fakeServices,
    clock: { now: () => toTimestamp(Date.now() + clockOffsetMs) },
    authApi: {
      ...backend.authApi,
      refreshTokens: (body) => sendWithFault(() => backend.authApi.refreshTokens(body)),
    },
    createAuthorizedApis(authorize) {
      const apis = backend.createAuthorizedApis((request) =>
        authorize((accessToken) =>
          sendWithFault((isExpired) => request(isExpired ? 'expired' : accessToken)),
        ),
      );
      const { pullRecords } = apis.syncApi;
      apis.syncApi.pullRecords = async (cursor) => {
        const page = await pullRecords(cursor);
        return { ...page, syncEpoch: page.syncEpoch + getEpochSuffix() };
      };
      return apis;
    },
    databaseFiles: {
      ...fakeServices.databaseFiles,
      async openDatabase(userId, key) {
        const connection = await fakeServices.databaseFiles.openDatabase(userId, key);
        return {
          execute(statement, parameters) {
            remainingStatementCount -= 1;
            if (remainingStatementCount < 0) return Promise.reject(new Error('the process was killed'));
            return connection.execute(statement, parameters);
          },
          // SQLite rolls an open transaction back when its process ends.
          close: () => connection.execute('rollback', []).then(connection.close, connection.close),
        };
      },
    },
  };

  let manager = await startSignedInManager(services, email);

  const phone: FaultyPhone = {
    clock: services.clock,
    setClockOffset(offsetMs) {
      clockOffsetMs = offsetMs;
    },
    getAccount: () => getOpenAccount(manager),
    async sync(faults = []) {
      const { syncEngine } = phone.getAccount();
      pendingFaults = [...faults];
      syncEngine.requestSync();
      await syncEngine.waitUntilIdle();
      pendingFaults = [];
    },
    async crashDuringSync(statementCount) {
      remainingStatementCount = statementCount;
      await phone.sync();
      await manager.stop();
      remainingStatementCount = Infinity;

      // The launch is offline, so that the following steps meet the state that the crash left.
      pendingFaults = ['lostRequest'];
      manager = createAccountManager(services);
      await manager.start();
      await phone.getAccount().syncEngine.waitUntilIdle();
    },
    dispose: () => manager.signOut({ shouldRemoveDiary: true }),
  };
  return phone;
}
