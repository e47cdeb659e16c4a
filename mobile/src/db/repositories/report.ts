import { and, asc, between, count, desc, gte, lt, min, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { DateRange, LocalDate } from '@/domain/dates';
import type { RangeAnchors, ReportRequest, ReportSource } from '@/domain/report';
import { getDayStart, toLocalDate, toTimestampRange } from '@/domain/timeZones';
import type { Database } from '../database';
import { checkIns, injectionLogs, photos, weightEntries } from '../schema';
import { findLastAppointmentDate, findNextAppointment } from './appointments';
import { listCheckIns } from './checkIns';
import { listMedications } from './medications';
import { getProfile } from './profile';
import { countQuestions, listQuestions } from './questions';

export interface RangeSummary {
  counts: Record<'weight' | 'injections' | 'checkIns' | 'questions' | 'notes', number>;
  /** From the range's first entry to its last. Null with fewer than two. */
  weightChange: { startKg: number; endKg: number } | null;
}

async function findFirstEntryDate(database: Database, timeZone: string): Promise<LocalDate | null> {
  const timeRows = await database
    .select({ time: min(weightEntries.measuredAt) })
    .from(weightEntries)
    .unionAll(database.select({ time: min(injectionLogs.injectedAt) }).from(injectionLogs))
    .unionAll(database.select({ time: min(photos.takenAt) }).from(photos));
  const dateRows = await database.select({ date: min(checkIns.date) }).from(checkIns);
  const dates = [
    ...timeRows.flatMap(({ time }) => (time ? toLocalDate(time, timeZone) : [])),
    ...dateRows.flatMap(({ date }) => date ?? []),
  ];
  return dates.sort()[0] ?? null;
}

export async function readRangeAnchors(
  database: Database,
  today: LocalDate,
  timeZone: string,
): Promise<RangeAnchors> {
  return {
    today,
    lastAppointmentDate: await findLastAppointmentDate(database, today, timeZone),
    firstEntryDate: await findFirstEntryDate(database, timeZone),
  };
}

export async function summarizeRange(
  database: Database,
  range: DateRange,
  timeZone: string,
): Promise<RangeSummary> {
  const { start, end } = toTimestampRange(range, timeZone);
  const isInRange = (column: SQLiteColumn): SQL | undefined => and(gte(column, start), lt(column, end));

  async function countRows(
    table: typeof weightEntries | typeof injectionLogs | typeof checkIns,
    condition: SQL | undefined,
  ): Promise<{ rowCount: number; noteCount: number }> {
    const [row] = await database
      .select({ rowCount: count(), noteCount: count(table.note) })
      .from(table)
      .where(condition);
    return row ?? { rowCount: 0, noteCount: 0 };
  }

  async function findFirstWeightKg(order: typeof asc): Promise<number> {
    const [row] = await database
      .select({ weightKg: weightEntries.weightKg })
      .from(weightEntries)
      .where(isInRange(weightEntries.measuredAt))
      .orderBy(order(weightEntries.measuredAt), order(weightEntries.id))
      .limit(1);
    return row?.weightKg ?? 0;
  }

  const weights = await countRows(weightEntries, isInRange(weightEntries.measuredAt));
  const injections = await countRows(injectionLogs, isInRange(injectionLogs.injectedAt));
  const checkInDays = await countRows(checkIns, between(checkIns.date, range.startDate, range.endDate));
  return {
    counts: {
      weight: weights.rowCount,
      injections: injections.rowCount,
      checkIns: checkInDays.rowCount,
      questions: await countQuestions(database, 'open'),
      notes: weights.noteCount + injections.noteCount + checkInDays.noteCount,
    },
    weightChange:
      weights.rowCount < 2
        ? null
        : { startKg: await findFirstWeightKg(asc), endKg: await findFirstWeightKg(desc) },
  };
}

export function readReportSource(
  database: Database,
  { range, today, timeZone }: ReportRequest,
): Promise<ReportSource> {
  const { end } = toTimestampRange(range, timeZone);
  return database.transaction(async (transaction) => {
    const nextAppointment = await findNextAppointment(transaction, getDayStart(today, timeZone));
    return {
      profile: await getProfile(transaction),
      medications: await listMedications(transaction),
      injectionHistory: await transaction
        .select()
        .from(injectionLogs)
        .where(lt(injectionLogs.injectedAt, end))
        .orderBy(injectionLogs.injectedAt, injectionLogs.id),
      weightHistory: await transaction
        .select()
        .from(weightEntries)
        .where(lt(weightEntries.measuredAt, end))
        .orderBy(weightEntries.measuredAt, weightEntries.id),
      checkIns: await listCheckIns(transaction, range),
      openQuestions: await listQuestions(transaction, { status: 'open' }),
      nextAppointmentDate: nextAppointment && toLocalDate(nextAppointment.scheduledAt, timeZone),
    };
  });
}
