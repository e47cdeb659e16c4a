import { Mutex } from 'async-mutex';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Timestamp } from '@/domain/dates';

/** `askable` means that the system would still show its prompt. */
export type NotificationPermission = 'granted' | 'askable' | 'denied';

export interface ReminderNotification {
  id: string;
  medicationId: string;
  triggerAt: Timestamp;
  title: string;
  body: string;
}

export interface Notifications {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: (channelName: string) => Promise<NotificationPermission>;
  /** Makes the system's pending notifications equal `notifications`, and dismisses the delivered ones with their IDs. */
  replaceSchedule: (notifications: ReminderNotification[], channelName: string) => Promise<void>;
  /** Removes pending and delivered notifications. */
  cancelAll: () => Promise<void>;
  /** Also reports the tap that launched the app, once. Returns the function that removes the listener. */
  addTapListener: (listener: (medicationId: string) => void) => () => void;
}

const CHANNEL_ID = 'reminders';

function toPermission({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

async function createChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

/** Android's "Turn off" on a notification blocks its channel and leaves the permission granted. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await ExpoNotifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === ExpoNotifications.AndroidImportance.NONE;
}

async function getPermission(): Promise<NotificationPermission> {
  return (await isChannelBlocked()) ? 'denied' : toPermission(await ExpoNotifications.getPermissionsAsync());
}

async function replaceSchedule(notifications: ReminderNotification[], channelName: string): Promise<void> {
  await createChannel(channelName);
  for (const { id, medicationId, triggerAt, title, body } of notifications) {
    // A delivered notification with this ID is outdated, usually because its injection has been logged.
    await ExpoNotifications.dismissNotificationAsync(id);
    // Scheduling under an existing identifier replaces that notification, so an interruption leaves no gap.
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { medicationId } },
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(triggerAt),
        channelId: CHANNEL_ID,
      },
    });
  }
  const plannedIds = new Set(notifications.map(({ id }) => id));
  for (const { identifier } of await ExpoNotifications.getAllScheduledNotificationsAsync()) {
    if (!plannedIds.has(identifier)) await ExpoNotifications.cancelScheduledNotificationAsync(identifier);
  }
}

function addTapListener(listener: (medicationId: string) => void): () => void {
  function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
    const medicationId = response?.notification.request.content.data?.medicationId;
    if (typeof medicationId !== 'string') return;
    ExpoNotifications.clearLastNotificationResponse();
    listener(medicationId);
  }
  handleResponse(ExpoNotifications.getLastNotificationResponse());
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createDeviceNotifications(): Notifications {
  // Without a handler, a notification that arrives while the app is open is dropped.
  ExpoNotifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });
  // A cancellation must not overtake a schedule that is still being written.
  const mutex = new Mutex();
  return {
    getPermission,
    async requestPermission(channelName) {
      // Android shows its prompt only once a channel exists.
      await createChannel(channelName);
      return toPermission(await ExpoNotifications.requestPermissionsAsync());
    },
    replaceSchedule: (notifications, channelName) =>
      mutex.runExclusive(() => replaceSchedule(notifications, channelName)),
    cancelAll: () =>
      mutex.runExclusive(async () => {
        await ExpoNotifications.cancelAllScheduledNotificationsAsync();
        await ExpoNotifications.dismissAllNotificationsAsync();
      }),
    addTapListener,
  };
}
