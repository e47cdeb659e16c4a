import type { Clock } from '@/services/platform/clock';
import type {
  NotificationPermission,
  Notifications,
  ReminderNotification,
} from '@/services/platform/notifications';

interface NotificationState {
  permission: NotificationPermission;
  /** The user's answer to the system's prompt. */
  promptResult: NotificationPermission;
  schedule: ReminderNotification[];
}

export interface FakeNotifications extends Notifications {
  state: NotificationState;
  /** Without a listener, the tap waits for the first one, as a tap that launches the app does. */
  emitTap: (medicationId: string) => void;
}

const IOS_PENDING_LIMIT = 64;

export function createFakeNotifications(clock: Clock): FakeNotifications {
  const state: NotificationState = { permission: 'granted', promptResult: 'granted', schedule: [] };
  let tapListener: ((medicationId: string) => void) | null = null;
  let launchMedicationId: string | null = null;

  return {
    state,
    getPermission: () => Promise.resolve(state.permission),
    requestPermission() {
      if (state.permission === 'askable') state.permission = state.promptResult;
      return Promise.resolve(state.permission);
    },
    replaceSchedule(notifications) {
      const pastNotification = notifications.find(({ triggerAt }) => triggerAt <= clock.now());
      if (pastNotification)
        return Promise.reject(new Error(`triggerAt ${pastNotification.triggerAt} is not in the future`));
      state.schedule = notifications.slice(0, IOS_PENDING_LIMIT);
      return Promise.resolve();
    },
    cancelAll() {
      state.schedule = [];
      return Promise.resolve();
    },
    addTapListener(listener) {
      tapListener = listener;
      if (launchMedicationId !== null) listener(launchMedicationId);
      launchMedicationId = null;
      return () => {
        tapListener = null;
      };
    },
    emitTap(medicationId) {
      if (tapListener) tapListener(medicationId);
      else launchMedicationId = medicationId;
    },
  };
}
