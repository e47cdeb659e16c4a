import { between, eq } from 'drizzle-orm';
import type { DateRange, LocalDate } from '@/domain/dates';
import type { CheckIn } from '@/domain/entities';
import type { Database } from '../database';
import { checkIns } from '../schema';

export async function findCheckIn(database: Database, date: LocalDate): Promise<CheckIn | null> {
  return (await database.select().from(checkIns).where(eq(checkIns.date, date)).get()) ?? null;
}

export function listCheckIns(database: Database, { startDate, endDate }: DateRange): Promise<CheckIn[]> {
  return database
    .select()
    .from(checkIns)
    .where(between(checkIns.date, startDate, endDate))
    .orderBy(checkIns.date);
}
