import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createDeviceNotifications } from '../notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(() => [
    { identifier: 'reminder-a' },
    { identifier: 'reminder-b' },
  ]),
  getLastNotificationResponse: () => ({
    notification: { request: { content: { data: { medicationId: 'a' } } } },
  }),
  getPermissionsAsync: jest.fn(),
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

test('a permission request creates the channel on Android only', async () => {
  await createDeviceNotifications().requestPermission('Reminders');

  expect(library.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test.each([
  { canAskAgain: true, expected: 'askable' },
  { canAskAgain: false, expected: 'denied' },
])('a missing permission with canAskAgain $canAskAgain is $expected', async ({ canAskAgain, expected }) => {
  library.getPermissionsAsync.mockResolvedValue({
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
