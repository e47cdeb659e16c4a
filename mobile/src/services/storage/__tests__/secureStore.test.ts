import { setItemAsync } from 'expo-secure-store';
import { deviceSecureStore } from '../secureStore';

jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() }));

test('stores values so that they never move to another device', async () => {
  await deviceSecureStore.setItem('name', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('name', 'value', { keychainAccessible: 1 });
});
