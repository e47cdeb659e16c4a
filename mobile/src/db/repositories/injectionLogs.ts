import { and, desc, eq, getTableColumns, gte, lt, max, ne, sql } from 'drizzle-orm';
import type { Timestamp } from '@/domain/dates';
import type { InjectionLog } from '@/domain/entities';
import type { SiteUsage } from '@/domain/siteRotation';
import type { TimestampRange } from '@/domain/timeZones';
import type { Database } from '../database';
import { injectionLogs, medications } from '../schema';

/** `medicationName` is null until the medication has been pulled. */
export type InjectionListEntry = InjectionLog & { medicationName: string | null };

const OLDEST_FIRST = [injectionLogs.injectedAt, injectionLogs.id];

export async function findInjectionLog(database: Database, id: string): Promise<InjectionLog | null> {
  return (await database.select().from(injectionLogs).where(eq(injectionLogs.id, id)).get()) ?? null;
}

export function listInjectionPage(
  database: Database,
  lastEntry: InjectionLog | null,
  limit: number,
): Promise<InjectionListEntry[]> {
  return database
    .select({ ...getTableColumns(injectionLogs), medicationName: medications.name })
    .from(injectionLogs)
    .leftJoin(medications, eq(medications.id, injectionLogs.medicationId))
    .where(lastEntry ? sql`${OLDEST_FIRST} < ${[lastEntry.injectedAt, lastEntry.id]}` : undefined)
    .orderBy(...OLDEST_FIRST.map(desc))
    .limit(limit);
}

export function listInjectedDoses(
  database: Database,
  since: Timestamp | null,
): Promise<Pick<InjectionLog, 'medicationId' | 'injectedAt' | 'dose'>[]> {
  const { medicationId, injectedAt, dose } = injectionLogs;
  return database
    .select({ medicationId, injectedAt, dose })
    .from(injectionLogs)
    .where(since === null ? undefined : gte(injectedAt, since))
    .orderBy(...OLDEST_FIRST);
}

export async function getSiteUsage(database: Database, excludedId?: string): Promise<SiteUsage> {
  const rows = await database
    .select({ site: injectionLogs.site, lastUsedAt: max(injectionLogs.injectedAt) })
    .from(injectionLogs)
    .where(excludedId === undefined ? undefined : ne(injectionLogs.id, excludedId))
    .groupBy(injectionLogs.site);
  const usage: SiteUsage = {};
  for (const { site, lastUsedAt } of rows) {
    if (site !== null && lastUsedAt !== null) usage[site] = lastUsedAt;
  }
  return usage;
}

/** Returns another injection of the same medication within `range`. */
export async function findOtherInjection(
  database: Database,
  { id, medicationId }: Pick<InjectionLog, 'id' | 'medicationId'>,
  range: TimestampRange,
): Promise<InjectionLog | null> {
  const isInRange = and(gte(injectionLogs.injectedAt, range.start), lt(injectionLogs.injectedAt, range.end));
  const injection = await database
    .select()
    .from(injectionLogs)
    .where(and(eq(injectionLogs.medicationId, medicationId), ne(injectionLogs.id, id), isInRange))
    .limit(1)
    .get();
  return injection ?? null;
}
