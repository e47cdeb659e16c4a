import { DAY_MS, toTimestamp } from '@/domain/dates';
import { toSyncRecord } from '@/sync/syncRecords';
import { createBackendAccount, createTestBackend, createUniqueEmail } from '@/testing/testBackend';
import { createAccount } from '../../accounts/createAccount';
import { fakeRandom } from '../../fakes/random';

const backend = createTestBackend();
const EARLIER_TIME = '2026-06-01T07:30:00.000Z';
const LATER_TIME = '2026-06-01T07:30:00.001Z';

function createWeightChange({
  id = fakeRandom.createId(),
  updatedAt = EARLIER_TIME,
  weightKg = 92.4,
  measuredAt = EARLIER_TIME,
} = {}) {
  return toSyncRecord('weight_entry', { id, updatedAt, data: { measuredAt, weightKg, note: null } });
}

async function createSyncApi() {
  return (await createBackendAccount(backend)).apis.syncApi;
}

test('a push requires the consent', async () => {
  const { apis } = await createAccount(backend, { email: createUniqueEmail(), readCode: backend.readCode });

  await expect(apis.syncApi.pushChanges([createWeightChange()])).rejects.toMatchObject({
    code: 'consent_required',
  });
});

test('a pull returns only the records after its cursor', async () => {
  const syncApi = await createSyncApi();
  await syncApi.pushChanges([createWeightChange({ updatedAt: LATER_TIME })]);
  const { nextCursor } = await syncApi.pullRecords(null);
  const change = createWeightChange();
  await syncApi.pushChanges([change]);

  expect(await syncApi.pullRecords(nextCursor)).toMatchObject({ records: [change], hasMore: false });
});

test('a pull returns nothing of another account', async () => {
  await (await createSyncApi()).pushChanges([createWeightChange()]);

  expect(await (await createSyncApi()).pullRecords(null)).toMatchObject({ records: [] });
});

test('a page holds 1,000 records', async () => {
  const syncApi = await createSyncApi();
  for (const length of [500, 500, 1])
    await syncApi.pushChanges(Array.from({ length }, () => createWeightChange()));

  const page = await syncApi.pullRecords(null);

  expect(page).toMatchObject({ records: { length: 1000 }, hasMore: true, remainingCount: 1 });
});

test.each([EARLIER_TIME, LATER_TIME])(
  'a change at %s is stale and returns the stored record',
  async (updatedAt) => {
    const syncApi = await createSyncApi();
    const record = createWeightChange({ updatedAt: LATER_TIME });
    await syncApi.pushChanges([record]);

    const { results } = await syncApi.pushChanges([
      createWeightChange({ id: record.id, updatedAt, weightKg: 80 }),
    ]);

    expect(results).toEqual([{ status: 'stale', record }]);
  },
);

test('a tombstone replaces the content of its record', async () => {
  const syncApi = await createSyncApi();
  const record = createWeightChange();
  const tombstone = toSyncRecord('weight_entry', { id: record.id, updatedAt: LATER_TIME, data: null });
  await syncApi.pushChanges([record]);

  await syncApi.pushChanges([tombstone]);

  expect((await syncApi.pullRecords(null)).records).toEqual([tombstone]);
});

test('each change of a push has its own result', async () => {
  const syncApi = await createSyncApi();
  const validChange = createWeightChange();

  const { results } = await syncApi.pushChanges([
    createWeightChange({ weightKg: 15 }),
    createWeightChange({ measuredAt: toTimestamp(Date.now() + 3 * DAY_MS) }),
    createWeightChange({ updatedAt: toTimestamp(Date.now() + DAY_MS) }),
    validChange,
    validChange,
  ]);

  expect(results).toMatchObject([
    { status: 'rejected', code: 'invalid_field', field: 'weightKg' },
    { status: 'rejected', code: 'invalid_field', field: 'measuredAt' },
    { status: 'clock_skew' },
    { status: 'applied' },
    { status: 'rejected', code: 'duplicate_change' },
  ]);
});

test('a push of more than 500 changes is refused', async () => {
  const changes = Array.from({ length: 501 }, () => createWeightChange());

  await expect((await createSyncApi()).pushChanges(changes)).rejects.toMatchObject({
    code: 'invalid_request',
  });
});
