import type { DiaryRecords } from '@/domain/exportFormat';
import type { Database } from '../database';
import { appointments, checkIns, injectionLogs, profiles, questions, weightEntries } from '../schema';
import { listMedications } from './medications';

/** Reads the whole diary except its photos as one snapshot, each list oldest first. */
export function readDiaryRecords(database: Database): Promise<DiaryRecords> {
  return database.transaction(async (transaction) => ({
    profile: await transaction.select().from(profiles),
    medication: await listMedications(transaction),
    weight_entry: await transaction
      .select()
      .from(weightEntries)
      .orderBy(weightEntries.measuredAt, weightEntries.id),
    injection_log: await transaction
      .select()
      .from(injectionLogs)
      .orderBy(injectionLogs.injectedAt, injectionLogs.id),
    check_in: await transaction.select().from(checkIns).orderBy(checkIns.date),
    question: await transaction.select().from(questions).orderBy(questions.createdAt, questions.id),
    appointment: await transaction
      .select()
      .from(appointments)
      .orderBy(appointments.scheduledAt, appointments.id),
  }));
}
