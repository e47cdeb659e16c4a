import { sql } from 'drizzle-orm';
import { ApiError } from '@/api/apiError';
import { insertPhoto, listPhotos } from '@/db/repositories/photos';
import { pendingChanges, weightEntries } from '@/db/schema';
import { saveRecord } from '@/db/writeRecords';
import { DAY_MS } from '@/domain/dates';
import {
  createFakeAccount,
  getOpenAccount,
  signInFakePhone,
  startSignedInManager,
} from '@/testing/fakeAccount';
import { createFakeServices, type FakeServices } from '@etappe/dev/fakes/fakeServices';
import { FAKE_JPEG_BYTES } from '@etappe/dev/fakes/photoServices';
import { createAccountManager, type AccountManager } from '../accountManager';
import { listLocalDiaries } from '../localDiaries';

const NOW = '2027-01-08T08:00:00.000Z';
const entry = { id: 'entry-1', measuredAt: NOW, weightKg: 92.4, note: null };

// Keeps the retry timers of failed syncs from firing.
jest.useFakeTimers();

/** Returns a phone with one unsent entry and one device-only photo. */
async function createPhoneWithUnsentData() {
  const services = createFakeServices();
  const account = await signInFakePhone(services);
  await saveRecord(account.database, 'weight_entry', entry, NOW);
  await services.getPhotoFiles(account.userId).writeFile('a.jpg', FAKE_JPEG_BYTES);
  await insertPhoto(
    account.database,
    { id: 'a', takenAt: NOW, caption: null, localUri: 'a.jpg', storageMode: 'device' },
    NOW,
  );
  return { services, ...account };
}

async function launchApp(services: FakeServices) {
  const manager = createAccountManager(services);
  await manager.start();
  return manager;
}

async function waitForSyncResult(manager: AccountManager) {
  await getOpenAccount(manager).syncEngine.waitUntilIdle();
  await manager.refreshStage();
}

test('opens the diary at launch without a connection', async () => {
  const { services } = await createPhoneWithUnsentData();
  services.network.setOnline(false);

  const manager = await launchApp(services);

  expect(manager.state.getValue()).toMatchObject({ status: 'signedIn', stage: 'ready' });
});

test('never shows onboarding on a new phone whose first pull fails', async () => {
  const services = createFakeServices();
  const { userId, email, isOnboarded, tokens } = await createFakeAccount(services.server);
  const manager = await launchApp(services);
  services.network.setOnline(false);

  await manager.completeSignIn({ userId, email, isOnboarded, tokens });
  await waitForSyncResult(manager);

  expect(manager.state.getValue()).toMatchObject({ stage: 'firstPull' });
});

test('stays signed in across launches that each refresh the tokens', async () => {
  const { services } = await createPhoneWithUnsentData();

  for (let launchCount = 0; launchCount < 3; launchCount++) {
    services.clock.advanceTime(DAY_MS);
    const manager = await launchApp(services);
    await waitForSyncResult(manager);

    expect(getOpenAccount(manager).syncEngine.status.getValue().errorCode).toBeNull();
    await manager.stop();
  }
});

test('returns to Welcome when the auth session is revoked', async () => {
  const { services } = await createPhoneWithUnsentData();
  services.server.sessions.clear();

  const manager = await launchApp(services);
  await waitForSyncResult(manager);

  expect(manager.state.getValue()).toEqual({ status: 'signedOut', reason: 'sessionExpired' });
});

test('keeps unsent changes and device-only photos at sign-out', async () => {
  const { services, database } = await createPhoneWithUnsentData();
  services.network.setOnline(false);
  const manager = await launchApp(services);

  await manager.signOut({ shouldRemoveDiary: false });

  expect(await database.$count(pendingChanges)).toBe(1);
  expect(await listPhotos(database)).toHaveLength(1);
});

test('leaves no database, photo or key after removing the diary', async () => {
  const { services, userId } = await createPhoneWithUnsentData();
  const manager = await launchApp(services);

  await manager.signOut({ shouldRemoveDiary: true });

  expect(services.databaseFiles.filesByUserId.size).toBe(0);
  expect(await services.getPhotoFiles(userId).listFiles()).toEqual([]);
  expect(services.secureStore.items.size).toBe(0);
});

test('shows a second account nothing of the first', async () => {
  const { services } = await createPhoneWithUnsentData();
  await (await launchApp(services)).signOut({ shouldRemoveDiary: false });

  const { database, userId } = await signInFakePhone(services, { email: 'ben@example.org' });

  expect(await database.$count(weightEntries)).toBe(0);
  expect(await listPhotos(database)).toEqual([]);
  expect(await services.getPhotoFiles(userId).listFiles()).toEqual([]);
});

test('is signed out after a reinstall that kept only the Keychain', async () => {
  const { services } = await createPhoneWithUnsentData();
  services.databaseFiles.filesByUserId.clear();

  const manager = await launchApp(services);

  expect(manager.state.getValue()).toEqual({ status: 'signedOut' });
  expect(await listLocalDiaries(services)).toEqual([]);
});

test('keeps the unreadable database and recovers the photos after the key is lost', async () => {
  const { services, userId } = await createPhoneWithUnsentData();
  services.secureStore.items.clear();

  const { database } = getOpenAccount(await startSignedInManager(services));

  expect(services.databaseFiles.archivedUserIds).toContain(userId);
  expect(await listPhotos(database)).toMatchObject([{ localUri: 'a.jpg', storageMode: 'device' }]);
});

test('opens the same diary on retry after the secure store has thrown', async () => {
  const { services } = await createPhoneWithUnsentData();
  jest.spyOn(services.secureStore, 'getItem').mockRejectedValueOnce(new Error('Keystore is busy'));
  const manager = await launchApp(services);
  expect(manager.state.getValue()).toEqual({ status: 'databaseError' });

  await manager.start();

  expect(await getOpenAccount(manager).database.$count(weightEntries)).toBe(1);
});

test('keeps the data when a migration fails', async () => {
  const { services, database } = await createPhoneWithUnsentData();
  // Running the first migration again fails, because its tables exist.
  await database.run(sql`pragma user_version = 0`);

  const manager = await launchApp(services);

  expect(manager.state.getValue()).toEqual({ status: 'databaseError' });
  expect(await database.$count(weightEntries)).toBe(1);
});

test('removes nothing when the deletion cannot reach the server', async () => {
  const { services, database } = await createPhoneWithUnsentData();
  services.network.setOnline(false);
  const manager = await launchApp(services);

  await expect(manager.deleteAccount()).rejects.toEqual(new ApiError('offline'));

  expect(await database.$count(weightEntries)).toBe(1);
});

test('wipes the phone at the next launch when the response to its deletion was lost', async () => {
  const { services, apis } = await createPhoneWithUnsentData();
  services.network.setOnline(false);
  const firstManager = await launchApp(services);
  await firstManager.deleteAccount().catch(apis.accountApi.deleteAccount);
  await firstManager.stop();
  services.network.setOnline(true);

  const manager = await launchApp(services);
  await waitForSyncResult(manager);

  expect(manager.state.getValue()).toEqual({ status: 'signedOut', reason: 'accountDeleted' });
  expect(services.databaseFiles.filesByUserId.size).toBe(0);
});

test('wipes the phone when a sync succeeds during a deletion whose response is lost', async () => {
  const { services, apis } = await createPhoneWithUnsentData();
  const manager = await launchApp(services);
  const account = getOpenAccount(manager);
  jest.spyOn(account.apis.accountApi, 'deleteAccount').mockImplementation(async () => {
    account.syncEngine.requestSync();
    await waitForSyncResult(manager);
    await apis.accountApi.deleteAccount();
    throw new ApiError('offline');
  });

  await expect(manager.deleteAccount()).rejects.toEqual(new ApiError('offline'));
  await jest.advanceTimersByTimeAsync(0);

  expect(manager.state.getValue()).toEqual({ status: 'signedOut', reason: 'accountDeleted' });
});

test('keeps the diary open when another phone has deleted the account', async () => {
  const { services, apis } = await createPhoneWithUnsentData();
  await apis.accountApi.deleteAccount();

  const manager = await launchApp(services);
  await waitForSyncResult(manager);

  expect(getOpenAccount(manager).syncEngine.status.getValue().errorCode).toBe('account_deleted');
});
