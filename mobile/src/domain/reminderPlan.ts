import { sort } from 'd3-array';
import { addDays, type Timestamp } from './dates';
import type { ProfileData } from './entities';
import { calculateDueDate, type MedicationSchedule } from './injectionSchedule';
import { combineDateAndTime } from './timeZones';

export interface PlannedReminder {
  kind: 'reminder' | 'followUp';
  medicationId: string;
  triggerAt: Timestamp;
}

interface ReminderPlanInput extends Pick<ProfileData, 'reminderEnabled' | 'reminderTime'> {
  schedules: MedicationSchedule[];
  now: Timestamp;
  timeZone: string;
}

const FOLLOW_UP_TIME = '09:00';
/** iOS keeps no more pending notifications than this. */
const MAX_REMINDER_COUNT = 64;

/** Returns every notification that should be pending, earliest first. */
export function planReminders({
  schedules,
  reminderEnabled,
  reminderTime,
  now,
  timeZone,
}: ReminderPlanInput): PlannedReminder[] {
  if (!reminderEnabled) return [];
  const reminders = schedules.flatMap(({ medication, lastInjectedAt }): PlannedReminder[] => {
    if (lastInjectedAt === null) return [];
    const medicationId = medication.id;
    const dueDate = calculateDueDate(lastInjectedAt, medication.intervalDays, timeZone);
    return [
      { kind: 'reminder', medicationId, triggerAt: combineDateAndTime(dueDate, reminderTime, timeZone) },
      {
        kind: 'followUp',
        medicationId,
        triggerAt: combineDateAndTime(addDays(dueDate, 1), FOLLOW_UP_TIME, timeZone),
      },
    ];
  });
  const futureReminders = reminders.filter(({ triggerAt }) => triggerAt > now);
  return sort(futureReminders, ({ triggerAt }) => triggerAt).slice(0, MAX_REMINDER_COUNT);
}
