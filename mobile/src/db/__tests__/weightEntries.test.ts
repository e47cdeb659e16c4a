import { addDays } from '@/domain/dates';
import { createWeightEntry, parseBerlinTime } from '@/testing/diaryRows';
import { openTestDatabase } from '@/testing/openTestDatabase';
import { findPreviousWeightEntry, listWeightPage, type WeightListEntry } from '../repositories/weightEntries';
import { saveRecords } from '../writeRecords';

async function createDatabaseWith(entries: ReturnType<typeof createWeightEntry>[]) {
  const database = await openTestDatabase();
  await saveRecords(database, 'weight_entry', entries, parseBerlinTime('2027-01-08'));
  return database;
}

test('paging reaches each of 182 weights once, also those that share a time', async () => {
  const entries = Array.from({ length: 182 }, (_, index) =>
    createWeightEntry(addDays('2026-01-01', Math.floor(index / 3)), 90),
  );
  const database = await createDatabaseWith(entries);

  const listedEntries: WeightListEntry[] = [];
  for (let pageIndex = 0; pageIndex < 4; pageIndex++) {
    listedEntries.push(...(await listWeightPage(database, listedEntries.at(-1) ?? null, 50)));
  }

  expect(listedEntries.map(({ id }) => id).sort()).toEqual(entries.map(({ id }) => id).sort());
});

test('the last entry of a page knows the weight before it', async () => {
  const database = await createDatabaseWith([
    createWeightEntry('2027-01-01', 91),
    createWeightEntry('2027-01-02', 90),
  ]);

  expect(await listWeightPage(database, null, 1)).toMatchObject([{ weightKg: 90, previousKg: 91 }]);
});

test('the previous entry of a backdated weight is the one before its time', async () => {
  const database = await createDatabaseWith([
    createWeightEntry('2026-07-01', 104),
    createWeightEntry('2027-01-02', 90),
  ]);

  expect(await findPreviousWeightEntry(database, 'new', parseBerlinTime('2026-07-08'))).toMatchObject({
    weightKg: 104,
  });
});
