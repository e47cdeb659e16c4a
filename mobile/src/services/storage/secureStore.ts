import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

/** The Keychain or Keystore. Names must match `[\w.-]+`. On iOS, values survive a reinstall. */
export interface SecureStore {
  getItem: (name: string) => Promise<string | null>;
  setItem: (name: string, value: string) => Promise<void>;
  deleteItem: (name: string) => Promise<void>;
}

const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSecureStore: SecureStore = {
  getItem: (name) => getItemAsync(name, OPTIONS),
  setItem: (name, value) => setItemAsync(name, value, OPTIONS),
  deleteItem: (name) => deleteItemAsync(name, OPTIONS),
};
