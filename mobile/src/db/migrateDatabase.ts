import { sql } from 'drizzle-orm';
import type { Database } from './database';
import bundle from './migrations/migrations';

/** Applies the missing `migrations` in one transaction, so a failure leaves the previous schema and data. */
export async function migrateDatabase(
  database: Database,
  migrations = Object.values(bundle.migrations),
): Promise<void> {
  const [appliedCount] = await database.get<[number]>(sql`pragma user_version`);
  if (appliedCount === migrations.length) return;
  if (appliedCount > migrations.length) {
    throw new Error(`user_version is ${appliedCount}, but this build has ${migrations.length} migrations`);
  }

  const statements = migrations.slice(appliedCount).flatMap((text) => text.split('--> statement-breakpoint'));
  await database.transaction(async (transaction) => {
    for (const statement of statements) await transaction.run(sql.raw(statement));
    await transaction.run(sql.raw(`pragma user_version = ${migrations.length}`));
  });
}
