import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createDeviceNotifications } from '../notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(() => [
    { identifier: 'reminder-a' },
    { identifier: 'reminder-b' },
  ]),
  getLastNotificationResponse: () => ({
    notification: { request: { content: { data: { medicationId: 'a' } } } },
  }),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(() => ({ granted: true })),
  requestPermissionsAsync: jest.fn(() => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(ExpoNotifications);
const REMINDER = {
  id: 'reminder-a',
  medicationId: 'a',
  triggerAt: '2027-01-10T08:00:00.000Z',
  title: 'Etappe',
  body: 'Text',
};

beforeEach(() => jest.clearAllMocks());

test('schedules a one-shot date trigger under a fixed identifier', async () => {
  await createDeviceNotifications().replaceSchedule([REMINDER], 'Reminders');

  expect(library.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: 'reminder-a', trigger: { type: 'date', date: new Date(REMINDER.triggerAt) } }],
  ]);
});

test('cancels only the notifications that are no longer planned', async () => {
  await createDeviceNotifications().replaceSchedule([REMINDER], 'Reminders');

  expect(library.cancelScheduledNotificationAsync.mock.calls).toEqual([['reminder-b']]);
});

test('dismisses the delivered reminder when its successor is scheduled', async () => {
  await createDeviceNotifications().replaceSchedule([REMINDER], 'Reminders');

  expect(library.dismissNotificationAsync.mock.calls).toEqual([['reminder-a']]);
});

test('a cancellation waits for a schedule that is being written', async () => {
  const notifications = createDeviceNotifications();

  await Promise.all([notifications.replaceSchedule([REMINDER], 'Reminders'), notifications.cancelAll()]);

  const [scheduleOrder = NaN] = library.scheduleNotificationAsync.mock.invocationCallOrder;
  const [cancelOrder] = library.cancelAllScheduledNotificationsAsync.mock.invocationCallOrder;
  expect(cancelOrder).toBeGreaterThan(scheduleOrder);
});

test('a blocked channel counts as denied on Android only', async () => {
  library.getNotificationChannelAsync.mockResolvedValueOnce({
    importance: ExpoNotifications.AndroidImportance.NONE,
  } as ExpoNotifications.NotificationChannel);

  expect(await createDeviceNotifications().getPermission()).toBe(
    Platform.OS === 'android' ? 'denied' : 'granted',
  );
});

test('a permission request creates the channel on Android only', async () => {
  await createDeviceNotifications().requestPermission('Reminders');

  expect(library.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test.each([
  { canAskAgain: true, expected: 'askable' },
  { canAskAgain: false, expected: 'denied' },
])('a missing permission with canAskAgain $canAskAgain is $expected', async ({ canAskAgain, expected }) => {
  library.getPermissionsAsync.mockResolvedValueOnce({
    granted: false,
    canAskAgain,
  } as ExpoNotifications.NotificationPermissionsStatus);

  expect(await createDeviceNotifications().getPermission()).toBe(expected);
});

test('reports the tap that launched the app and then clears it', () => {
  const listener = jest.fn();

  createDeviceNotifications().addTapListener(listener);

  expect(listener).toHaveBeenCalledWith('a');
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});
