import { desc, eq, gte, lt } from 'drizzle-orm';
import type { LocalDate, Timestamp } from '@/domain/dates';
import type { Appointment } from '@/domain/entities';
import { getDayStart, toLocalDate } from '@/domain/timeZones';
import type { Database } from '../database';
import { appointments } from '../schema';

export async function findAppointment(database: Database, id: string): Promise<Appointment | null> {
  return (await database.select().from(appointments).where(eq(appointments.id, id)).get()) ?? null;
}

/** Oldest first. */
export function listAppointments(database: Database): Promise<Appointment[]> {
  return database.select().from(appointments).orderBy(appointments.scheduledAt);
}

/** An appointment stays the next one until its local day ends, so the bound is the start of today. */
export async function findNextAppointment(
  database: Database,
  todayStart: Timestamp,
): Promise<Appointment | null> {
  const [appointment] = await database
    .select()
    .from(appointments)
    .where(gte(appointments.scheduledAt, todayStart))
    .orderBy(appointments.scheduledAt)
    .limit(1);
  return appointment ?? null;
}

export async function findLastAppointmentDate(
  database: Database,
  today: LocalDate,
  timeZone: string,
): Promise<LocalDate | null> {
  const [appointment] = await database
    .select()
    .from(appointments)
    .where(lt(appointments.scheduledAt, getDayStart(today, timeZone)))
    .orderBy(desc(appointments.scheduledAt))
    .limit(1);
  return appointment ? toLocalDate(appointment.scheduledAt, timeZone) : null;
}
