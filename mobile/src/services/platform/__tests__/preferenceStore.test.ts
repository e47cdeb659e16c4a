import AsyncStorage from '@react-native-async-storage/async-storage';
import { devicePreferenceStore } from '../preferenceStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('loads the saved preferences', async () => {
  await devicePreferenceStore.savePreferences({ language: 'de', appearance: 'dark' });

  expect(await devicePreferenceStore.loadPreferences()).toEqual({ language: 'de', appearance: 'dark' });
});

test('follows the system for an unknown stored language', async () => {
  await AsyncStorage.setItem('language', 'fr');

  expect(await devicePreferenceStore.loadPreferences()).toMatchObject({ language: 'system' });
});
