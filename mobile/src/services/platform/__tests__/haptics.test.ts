import { notificationAsync, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { deviceHaptics } from '../haptics';

jest.mock('expo-haptics');

beforeEach(() => jest.clearAllMocks());

test.each([
  ['playSelection', selectionAsync],
  ['playSuccess', notificationAsync],
] as const)("%s uses the platform's own feedback", (methodName, iosFunction) => {
  deviceHaptics[methodName]();

  expect(Platform.OS === 'ios' ? iosFunction : performAndroidHapticsAsync).toHaveBeenCalledTimes(1);
});
