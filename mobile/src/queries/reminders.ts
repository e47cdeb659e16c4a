import type { UseQueryResult } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { useTranslation } from 'react-i18next';
import { listMedicationSchedules } from '@/db/repositories/medications';
import { getProfile } from '@/db/repositories/profile';
import { planReminders, type PlannedReminder } from '@/domain/reminderPlan';
import { useLocale } from '@/providers/LocaleProvider';
import { useServices } from '@/providers/services';
import type { NotificationPermission } from '@/services/platform/notifications';
import { useLocalQuery } from './localQueries';

export interface ReminderState {
  permission: NotificationPermission;
  plan: PlannedReminder[];
}

// An older plan must not overwrite a newer one.
const schedulingMutex = new Mutex();

/**
 * Plans the reminders and hands the plan to the system. That is idempotent, so it runs as a query: every write
 * and pull that changes its inputs repeats it, and a failure is visible to every screen.
 */
export function useReminderState(): UseQueryResult<ReminderState> {
  const { t } = useTranslation('reminders');
  const { clock, notifications } = useServices();
  const { timeZone, language } = useLocale();
  return useLocalQuery({
    entities: ['profile', 'medication', 'injection_log'],
    key: ['reminderState', timeZone, language],
    read: (database) =>
      schedulingMutex.runExclusive(async () => {
        const [profile, schedules, permission] = await Promise.all([
          getProfile(database),
          listMedicationSchedules(database),
          notifications.getPermission(),
        ]);
        const plan = planReminders({ ...profile, schedules, now: clock.now(), timeZone });
        // iOS refuses to schedule without the permission.
        const schedule = (permission === 'granted' ? plan : []).map(({ kind, medicationId, triggerAt }) => ({
          id: `${kind}-${medicationId}`,
          medicationId,
          triggerAt,
          title: t(`notifications.${kind}.title`),
          body: t(`notifications.${kind}.body`),
        }));
        await notifications.replaceSchedule(schedule, t('title'));
        return { permission, plan };
      }),
  });
}
