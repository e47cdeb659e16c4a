import { eq, max, sql } from 'drizzle-orm';
import type { Timestamp } from '@/domain/dates';
import type { Medication } from '@/domain/entities';
import type { MedicationSchedule } from '@/domain/injectionSchedule';
import type { Database } from '../database';
import { injectionLogs, medications } from '../schema';

export async function findMedication(database: Database, id: string): Promise<Medication | null> {
  return (await database.select().from(medications).where(eq(medications.id, id)).get()) ?? null;
}

export function listMedications(database: Database): Promise<Medication[]> {
  return database.select().from(medications).orderBy(medications.name, medications.id);
}

export function listMedicationSchedules(database: Database): Promise<MedicationSchedule[]> {
  const lastInjectedAt = database
    .select({ value: max(injectionLogs.injectedAt) })
    .from(injectionLogs)
    .where(eq(injectionLogs.medicationId, medications.id));
  return database
    .select({ medication: medications, lastInjectedAt: sql<Timestamp | null>`${lastInjectedAt}` })
    .from(medications)
    .where(eq(medications.archived, false))
    .orderBy(medications.name, medications.id);
}
