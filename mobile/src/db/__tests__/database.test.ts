import { sql } from 'drizzle-orm';
import * as v from 'valibot';
import { openTestDatabase } from '@/testing/openTestDatabase';
import { defineLocalValue, readLocalValue, writeLocalValue } from '../localValues';
import { migrateDatabase } from '../migrateDatabase';
import bundle from '../migrations/migrations';

const firstValue = defineLocalValue('first', v.number(), 0);
const secondValue = defineLocalValue('second', v.number(), 0);

test('keeps a concurrent write out of a transaction that rolls back', async () => {
  const database = await openTestDatabase();

  await Promise.allSettled([
    database.transaction(async (transaction) => {
      await writeLocalValue(transaction, firstValue, 1);
      throw new Error('rollback');
    }),
    writeLocalValue(database, secondValue, 2),
  ]);

  expect(await readLocalValue(database, firstValue)).toBe(0);
  expect(await readLocalValue(database, secondValue)).toBe(2);
});

test('keeps the data when a migration fails halfway', async () => {
  const database = await openTestDatabase();
  await writeLocalValue(database, firstValue, 1);
  const failingMigration = 'drop table local_values;--> statement-breakpoint\nnot sql;';

  await expect(
    migrateDatabase(database, [...Object.values(bundle.migrations), failingMigration]),
  ).rejects.toThrow();

  expect(await readLocalValue(database, firstValue)).toBe(1);
});

test('refuses a database from a newer build', async () => {
  const database = await openTestDatabase();
  await database.run(sql`pragma user_version = 999`);

  await expect(migrateDatabase(database)).rejects.toThrow('user_version is 999');
});

test('returns the default for a local value that no longer matches its schema', async () => {
  const database = await openTestDatabase();
  await writeLocalValue(database, firstValue, 1);

  expect(await readLocalValue(database, defineLocalValue('first', v.string(), 'default'))).toBe('default');
});
