import { and, desc, eq, gte, lte, ne, sql } from 'drizzle-orm';
import type { Timestamp } from '@/domain/dates';
import type { WeightMeasurement } from '@/domain/dosePeriods';
import type { WeightEntry } from '@/domain/entities';
import type { Database } from '../database';
import { weightEntries } from '../schema';

export type WeightListEntry = WeightEntry & { previousKg: number | null };

const OLDEST_FIRST = [weightEntries.measuredAt, weightEntries.id];
const NEWEST_FIRST = OLDEST_FIRST.map(desc);

export async function findWeightEntry(database: Database, id: string): Promise<WeightEntry | null> {
  return (await database.select().from(weightEntries).where(eq(weightEntries.id, id)).get()) ?? null;
}

export async function findEarliestWeightEntry(database: Database): Promise<WeightEntry | null> {
  return (
    (await database
      .select()
      .from(weightEntries)
      .orderBy(...OLDEST_FIRST)
      .limit(1)
      .get()) ?? null
  );
}

export async function findLatestWeightEntry(database: Database): Promise<WeightEntry | null> {
  return (
    (await database
      .select()
      .from(weightEntries)
      .orderBy(...NEWEST_FIRST)
      .limit(1)
      .get()) ?? null
  );
}

/** Returns the entry that precedes `measuredAt`, other than the one with `id`. */
export async function findPreviousWeightEntry(
  database: Database,
  id: string,
  measuredAt: Timestamp,
): Promise<WeightEntry | null> {
  const entry = await database
    .select()
    .from(weightEntries)
    .where(and(lte(weightEntries.measuredAt, measuredAt), ne(weightEntries.id, id)))
    .orderBy(...NEWEST_FIRST)
    .limit(1)
    .get();
  return entry ?? null;
}

export function listWeightMeasurements(
  database: Database,
  since: Timestamp | null,
): Promise<WeightMeasurement[]> {
  return database
    .select({ measuredAt: weightEntries.measuredAt, weightKg: weightEntries.weightKg })
    .from(weightEntries)
    .where(since === null ? undefined : gte(weightEntries.measuredAt, since))
    .orderBy(...OLDEST_FIRST);
}

export async function listWeightPage(
  database: Database,
  lastEntry: WeightEntry | null,
  limit: number,
): Promise<WeightListEntry[]> {
  // The extra row is the predecessor of the page's last entry.
  const entries = await database
    .select()
    .from(weightEntries)
    .where(lastEntry ? sql`${OLDEST_FIRST} < ${[lastEntry.measuredAt, lastEntry.id]}` : undefined)
    .orderBy(...NEWEST_FIRST)
    .limit(limit + 1);
  return entries
    .slice(0, limit)
    .map((entry, index) => ({ ...entry, previousKg: entries[index + 1]?.weightKg ?? null }));
}
