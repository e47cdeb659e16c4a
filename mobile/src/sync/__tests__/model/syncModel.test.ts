import * as fc from 'fast-check';
import { readUpdateTimes } from '@/db/recordVersions';
import { listPhotos } from '@/db/repositories/photos';
import { pendingChanges } from '@/db/schema';
import type { Account } from '@/providers/openAccount';
import { createTestProfile } from '@/testing/fakeAccount';
import { createBackendAccount, createTestBackend } from '@/testing/testBackend';
import { FAKE_JPEG_BYTES } from '@etappe/dev/fakes/photoServices';
import { createEditLog, INVALID_SLOT } from './editLog';
import type { FaultyPhone } from './faultyPhone';
import { createFaultyPhone } from './faultyPhone';
import { historyArbitrary, type History, type Step } from './history';
import { ENTRY_TIME, getSlotId, readSlot, readSyncedData } from './slotRecords';

type EditLog = ReturnType<typeof createEditLog>;

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 50);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 30_000;

/** Syncs without faults. A round can cause an upload or a tombstone, which the next one distributes. */
async function syncAllPhones(phones: FaultyPhone[]) {
  for (let round = 0; round < 3; round++) {
    for (const phone of phones) await phone.sync();
  }
}

async function discardRejectedRows(phones: FaultyPhone[], { phonesWithInvalidRow }: EditLog) {
  for (const phone of phones) {
    const { database, syncEngine } = phone.getAccount();
    const changes = await database.select().from(pendingChanges);
    expect(changes.map(({ rejectionCode }) => rejectionCode)).toEqual(
      phonesWithInvalidRow.has(phone) ? ['invalid_field'] : [],
    );
    for (const change of changes) await syncEngine.discardChange(change);
    await syncEngine.waitUntilIdle();
  }
}

async function assertUnsentEditsAreShown({ database }: Account) {
  for (const { entity, rowId, updatedAt } of await database.select().from(pendingChanges)) {
    expect((await readUpdateTimes(database, entity, [rowId])).get(rowId)).toBe(updatedAt);
  }
}

async function assertNewestWritesSurvive(account: Account, { writes, movedFiles }: EditLog) {
  for (const write of writes) {
    const { marker, updatedAt = '' } = await readSlot(account, write.slot);
    if (movedFiles.some(({ id }) => id === write.id)) {
      // A move to the device beats every other write.
      expect(marker).toBeUndefined();
      continue;
    }
    expect(Date.parse(updatedAt)).toBeGreaterThanOrEqual(Date.parse(write.minUpdatedAt));
    expect(writes).toContainEqual(expect.objectContaining({ id: write.id, marker }));
    if (marker !== undefined) expect(marker).not.toBe(write.replacedMarker);
  }
}

async function assertMovedPhotosSurvive({ movedFiles }: EditLog) {
  for (const { phone, fileName } of movedFiles) {
    const { database, photoFiles } = phone.getAccount();
    expect(await listPhotos(database)).toContainEqual(
      expect.objectContaining({ localUri: fileName, storageMode: 'device' }),
    );
    expect(await photoFiles.getFileSize(fileName)).toBe(FAKE_JPEG_BYTES.length);
  }
}

async function runHistory({ clockOffsetsMs, steps }: History) {
  jest.useRealTimers();
  const backend = createTestBackend();
  const { email } = await createBackendAccount(backend, (userId) => ({
    profile: createTestProfile(userId),
    weightEntries: [
      {
        id: getSlotId(userId, INVALID_SLOT),
        measuredAt: ENTRY_TIME,
        weightKg: 90,
        note: null,
        updatedAt: ENTRY_TIME,
      },
    ],
  }));
  // Only the steps start a sync: retry timers never fire.
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate'] });

  const editLog = createEditLog();
  let epochCount = 0;
  const createPhone = () =>
    createFaultyPhone({
      backend,
      email,
      applyEdit: editLog.applyEdit,
      getEpochSuffix: () => `-${epochCount}`,
    });
  const phones = await Promise.all(clockOffsetsMs.map(createPhone));
  clockOffsetsMs.forEach((offsetMs, index) => phones[index]?.setClockOffset(offsetMs));

  async function runStep(phone: FaultyPhone, step: Step) {
    if (step.type === 'edit') await editLog.applyEdit(phone, step.edit);
    else if (step.type === 'sync') await phone.sync(step.faults);
    else if (step.type === 'crash') await phone.crashDuringSync(step.statementCount);
    else if (step.type === 'setClock') phone.setClockOffset(step.offsetMs);
    else epochCount += 1;
  }

  for (const { phoneIndex, step } of steps) {
    const phone = phones[phoneIndex];
    if (!phone) throw new Error(`phoneIndex ${phoneIndex} is out of range`);
    await runStep(phone, step);
    await assertUnsentEditsAreShown(phone.getAccount());
  }
  await syncAllPhones(phones);
  await discardRejectedRows(phones, editLog);

  // A new phone shows exactly what the server holds.
  const newPhone = await createPhone();
  const serverData = await readSyncedData(newPhone.getAccount());
  for (const account of phones.map((phone) => phone.getAccount())) {
    expect(account.syncEngine.status.getValue().errorCode).toBeNull();
    expect(await account.database.$count(pendingChanges)).toBe(0);
    expect(await readSyncedData(account)).toEqual(serverData);
  }
  await assertNewestWritesSurvive(newPhone.getAccount(), editLog);
  await assertMovedPhotosSurvive(editLog);
  await Promise.all([...phones, newPhone].map((phone) => phone.dispose()));
}

test(
  `three phones converge without losing an edit in ${RUN_COUNT} histories with faults`,
  () => fc.assert(fc.property(historyArbitrary, runHistory), { numRuns: RUN_COUNT, seed: SEED }),
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
