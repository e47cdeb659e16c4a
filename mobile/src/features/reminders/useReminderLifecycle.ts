import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '@/providers/services';
import { useReminderState } from '@/queries/reminders';

/** Keeps the system's schedule current while a diary is open, and opens the form when a reminder is tapped. */
export function useReminderLifecycle(): void {
  const { appLifecycle, notifications } = useServices();
  const router = useRouter();
  const { refetch } = useReminderState();

  // In the background, the permission can change and the system can drop its schedule.
  useEffect(() => appLifecycle.addListener('foreground', () => void refetch()), [appLifecycle, refetch]);

  useEffect(
    () =>
      notifications.addTapListener((medicationId) =>
        router.push({ pathname: '/injections/new', params: { medicationId } }),
      ),
    [notifications, router],
  );
}
