import { sql } from 'drizzle-orm';
import { ApiError } from '@/api/apiError';
import { listRejectedChanges } from '@/db/repositories/pendingChanges';
import { pendingChanges, weightEntries } from '@/db/schema';
import { deleteRecord, saveRecord, saveRecords } from '@/db/writeRecords';
import { DAY_MS, MINUTE_MS } from '@/domain/dates';
import { createFakeAccount } from '@/testing/fakeAccount';
import { createFakeClock } from '@etappe/dev/fakes/clock';
import { createFakeServer } from '@etappe/dev/fakes/server/fakeServer';
import { saveConsent } from '../consent';
import { addPhone, createPhones, syncInOrder, type SyncedPhone } from './syncedPhones';

const MEASURED_AT = '2027-01-01T07:00:00.000Z';
const FUTURE_TIME = '2027-02-01T07:00:00.000Z';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function saveWeight(
  { database, clock }: SyncedPhone,
  weightKg: number,
  id = 'entry',
  measuredAt = MEASURED_AT,
) {
  return saveRecord(database, 'weight_entry', { id, measuredAt, weightKg, note: null }, clock.now());
}

function saveManyWeights({ database, clock }: SyncedPhone, length: number) {
  const entries = Array.from({ length }, (_, index) => ({
    id: `entry-${index}`,
    measuredAt: MEASURED_AT,
    weightKg: 90,
    note: null,
  }));
  return saveRecords(database, 'weight_entry', entries, clock.now());
}

async function readWeights({ database }: SyncedPhone) {
  const entries = await database.select().from(weightEntries).orderBy(weightEntries.weightKg);
  return entries.map(({ weightKg }) => weightKg);
}

describe('conflicts', () => {
  test('the newer edit wins, although it is pushed first', async () => {
    const { first, second } = await createPhones();
    await saveWeight(first, 90);
    second.clock.advanceTime(1000);
    await saveWeight(second, 91);

    await syncInOrder(second, first);

    expect([await readWeights(first), await readWeights(second)]).toEqual([[91], [91]]);
  });

  test('a deletion reaches a phone that has the entry', async () => {
    const { first, second } = await createPhones();
    await saveWeight(first, 90);
    await syncInOrder(first, second);

    await deleteRecord(first.database, 'weight_entry', 'entry', first.clock.now());
    await syncInOrder(first, second);

    expect(await readWeights(second)).toEqual([]);
  });

  test('an old offline entry reaches a phone that has pulled newer ones', async () => {
    const { first, second } = await createPhones();
    first.clock.advanceTime(-2 * DAY_MS);
    await saveWeight(first, 90, 'monday');
    await saveWeight(second, 91, 'tuesday');

    await syncInOrder(second, first, second);

    expect(await readWeights(second)).toEqual([90, 91]);
  });

  test('a clock that is a day ahead does not beat a later edit', async () => {
    const { first, second } = await createPhones();
    first.clock.advanceTime(DAY_MS);
    await saveWeight(first, 90);
    await first.sync();

    second.clock.advanceTime(1000);
    await saveWeight(second, 91);
    await syncInOrder(second, first);

    expect(await readWeights(first)).toEqual([91]);
  });

  test('an edit during a push survives the stale result of its predecessor', async () => {
    const { first, second } = await createPhones();
    await saveWeight(second, 89);
    await second.sync();
    await saveWeight(first, 90);
    const { pushChanges } = first.apis.syncApi;
    jest.spyOn(first.apis.syncApi, 'pushChanges').mockImplementationOnce(async (changes) => {
      await saveWeight(first, 91);
      return pushChanges(changes);
    });

    await syncInOrder(first, second);

    expect(await readWeights(second)).toEqual([91]);
  });
});

describe('triggers and retries', () => {
  test('syncs when the network returns', async () => {
    const { first } = await createPhones();
    first.network.setOnline(false);
    await saveWeight(first, 90);
    expect(await first.sync()).toBe('offline');

    first.network.setOnline(true);
    await first.syncEngine.waitUntilIdle();

    expect(await first.database.$count(pendingChanges)).toBe(0);
  });

  test('syncs when the app returns to the foreground', async () => {
    const { first } = await createPhones();
    await saveWeight(first, 90);

    first.appLifecycle.emitEvent('foreground');
    await first.syncEngine.waitUntilIdle();

    expect(await first.database.$count(pendingChanges)).toBe(0);
  });

  test('backs off during an hour of server errors and keeps the change', async () => {
    const { first } = await createPhones();
    const pushChanges = jest
      .spyOn(first.apis.syncApi, 'pushChanges')
      .mockRejectedValue(new ApiError('internal_error'));
    await saveWeight(first, 90);
    await first.sync();

    await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);

    const attempts = pushChanges.mock.calls.length;
    expect(attempts).toBeGreaterThan(15);
    expect(attempts).toBeLessThan(35);
    expect(await first.database.select().from(pendingChanges)).toMatchObject([{ attempts }]);
  });

  test('does not retry when the server requires an upgrade', async () => {
    const { first } = await createPhones();
    const pullRecords = jest
      .spyOn(first.apis.syncApi, 'pullRecords')
      .mockRejectedValue(new ApiError('upgrade_required'));
    await first.sync();

    await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);

    expect(pullRecords).toHaveBeenCalledTimes(1);
  });
});

describe('rejected changes', () => {
  test('a rejected row stays on its phone and blocks no other', async () => {
    const { first, second } = await createPhones();
    await saveWeight(first, 90, 'rejected', FUTURE_TIME);
    await saveWeight(first, 91, 'valid');

    await syncInOrder(first, second);

    expect([await readWeights(first), await readWeights(second)]).toEqual([[90, 91], [91]]);
  });

  test('discarding a rejected edit restores the version of the server', async () => {
    const { first } = await createPhones();
    await saveWeight(first, 90);
    await first.sync();
    await saveWeight(first, 91, 'entry', FUTURE_TIME);
    await first.sync();

    for (const change of await listRejectedChanges(first.database, 1))
      await first.syncEngine.discardChange(change);
    await first.syncEngine.waitUntilIdle();

    expect(await readWeights(first)).toEqual([90]);
  });
});

test('transfers more rows than fit one batch or page', async () => {
  const { first, second } = await createPhones();
  await saveManyWeights(first, 2100);

  await syncInOrder(first, second);

  expect(await second.database.$count(weightEntries)).toBe(2100);
});

test('repeats a page that a full disk kept from being stored', async () => {
  const { first, second } = await createPhones();
  await saveManyWeights(first, 500);
  await first.sync();
  await second.database.run(sql`pragma max_page_count = 1`);
  expect(await second.sync()).toBe('storage_error');

  await second.database.run(sql`pragma max_page_count = 100000`);
  await second.sync();

  expect(await second.database.$count(weightEntries)).toBe(500);
});

test('refills a server that was restored from a backup', async () => {
  const { server, first } = await createPhones();
  await saveWeight(first, 90, 'deleted-later');
  await first.sync();
  const backup = structuredClone(server.users);
  await deleteRecord(first.database, 'weight_entry', 'deleted-later', first.clock.now());
  await saveWeight(first, 91, 'added-later');
  await first.sync();

  Object.assign(server, { users: backup, syncEpoch: 'restored' });
  await first.sync();

  expect(await readWeights(await addPhone(server))).toEqual([91]);
});

test('sends the consent before the first diary record', async () => {
  const server = createFakeServer(createFakeClock());
  await createFakeAccount(server, { isOnboarded: false });
  const phone = await addPhone(server);
  await saveConsent(phone.database, '2027-01');
  await saveWeight(phone, 90);

  expect(await phone.sync()).toBeNull();

  expect(await phone.apis.accountApi.getAccount()).toMatchObject({ consent: { version: '2027-01' } });
});
