import { systemClock } from '@/services/platform/clock';
import { createFakeNotifications, type FakeNotifications } from '../fakes/notifications';

declare global {
  interface Window {
    /** Lets tests and the developer console inspect the schedule, set the permission and tap a reminder. */
    etappeNotifications: FakeNotifications;
  }
}

/** Keeps the schedule in memory and delivers nothing. Two localStorage keys set the state at launch. */
export function createBrowserNotifications(): FakeNotifications {
  const notifications = createFakeNotifications(systemClock);
  if (localStorage.getItem('notificationPermission') === 'denied') notifications.state.permission = 'denied';
  const launchMedicationId = localStorage.getItem('launchMedicationId');
  localStorage.removeItem('launchMedicationId');
  if (launchMedicationId) notifications.emitTap(launchMedicationId);
  window.etappeNotifications = notifications;
  return notifications;
}
