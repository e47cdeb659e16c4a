import { sql } from 'drizzle-orm';
import type { EntityRecord } from '@/domain/entityNames';
import { openTestDatabase } from '@/testing/openTestDatabase';
import { checkIns, pendingChanges, photos, tombstones, weightEntries } from '../schema';
import { deleteRecord, saveRecord, saveRecords } from '../writeRecords';

const NOW = '2027-01-08T08:00:00.000Z';
const data = { measuredAt: NOW, weightKg: 92.4, note: 'Nach dem Urlaub' };
const entry = { id: 'entry-1', ...data };

test('saves a row together with its pending change', async () => {
  const database = await openTestDatabase();

  await saveRecord(database, 'weight_entry', entry, NOW);

  expect(await database.select().from(weightEntries)).toEqual([{ ...entry, updatedAt: NOW }]);
  expect(await database.select().from(pendingChanges)).toMatchObject([{ rowId: entry.id, payload: data }]);
});

test('writes no row when its pending change cannot be written', async () => {
  const database = await openTestDatabase();
  await database.run(sql`drop table ${pendingChanges}`);

  await expect(saveRecord(database, 'weight_entry', entry, NOW)).rejects.toThrow();

  expect(await database.$count(weightEntries)).toBe(0);
});

test('replaces the pending change of an edited row by one with a new ID', async () => {
  const database = await openTestDatabase();
  await saveRecord(database, 'weight_entry', entry, NOW);

  await saveRecord(database, 'weight_entry', { ...entry, weightKg: 91 }, NOW);

  expect(await database.select().from(pendingChanges)).toMatchObject([{ id: 2, payload: { weightKg: 91 } }]);
});

test('advances updatedAt by 1 ms when the clock is behind the previous version', async () => {
  const database = await openTestDatabase();
  await saveRecord(database, 'weight_entry', entry, NOW);

  await saveRecord(database, 'weight_entry', entry, '2027-01-07T08:00:00.000Z');

  expect(await database.select().from(weightEntries)).toMatchObject([
    { updatedAt: '2027-01-08T08:00:00.001Z' },
  ]);
});

test('keeps no content of a deleted row', async () => {
  const database = await openTestDatabase();
  await saveRecord(database, 'weight_entry', entry, NOW);

  await deleteRecord(database, 'weight_entry', entry.id, NOW);

  expect(await database.$count(weightEntries)).toBe(0);
  expect(await database.select().from(pendingChanges)).toMatchObject([{ rowId: entry.id, payload: null }]);
});

test('restores a deleted row with a time after its deletion', async () => {
  const database = await openTestDatabase();
  await deleteRecord(database, 'weight_entry', entry.id, NOW);

  await saveRecord(database, 'weight_entry', entry, NOW);

  expect(await database.select().from(weightEntries)).toEqual([
    { ...entry, updatedAt: '2027-01-08T08:00:00.001Z' },
  ]);
  expect(await database.$count(tombstones)).toBe(0);
});

test('writes nothing when one record of a batch is invalid', async () => {
  const database = await openTestDatabase();
  const records = [entry, { ...entry, id: 'entry-2', weightKg: 15 }];

  await expect(saveRecords(database, 'weight_entry', records, NOW)).rejects.toThrow('weightOutOfRange');

  expect(await database.$count(weightEntries)).toBe(0);
});

test('stores every valid weight unchanged in one batch', async () => {
  const database = await openTestDatabase();
  const weights = Array.from({ length: 38_001 }, (_, index) => (2000 + index) / 100);
  const records = weights.map((weightKg) => ({ ...entry, id: String(weightKg), weightKg }));

  await saveRecords(database, 'weight_entry', records, NOW);

  const rows = await database.select().from(weightEntries).orderBy(weightEntries.weightKg);
  expect(rows.map(({ weightKg }) => weightKg)).toEqual(weights);
});

test.each(['0,25', '007', 'null', '{"a":1}', `'); drop table check_ins; --`, 'Grüße 😀\n"語"\\'])(
  'stores the note %j as typed',
  async (note) => {
    const database = await openTestDatabase();
    const checkIn: EntityRecord<'check_in'> = {
      id: 'check-in-1',
      date: '2027-01-08',
      mood: 4,
      energy: 2,
      symptoms: [{ code: 'nausea', severity: 'mild' }],
      note,
    };

    await saveRecord(database, 'check_in', checkIn, NOW);

    expect(await database.select().from(checkIns)).toEqual([{ ...checkIn, updatedAt: NOW }]);
  },
);

test('leaves no pending change or tombstone for a device-only photo', async () => {
  const database = await openTestDatabase();
  await database.insert(photos).values({ id: 'photo-1', takenAt: NOW, updatedAt: NOW });

  await saveRecord(database, 'photo', { id: 'photo-1', takenAt: NOW, caption: 'Woche 1' }, NOW);
  await deleteRecord(database, 'photo', 'photo-1', NOW);

  expect(await database.$count(pendingChanges)).toBe(0);
  expect(await database.$count(tombstones)).toBe(0);
});
