import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseFiles } from '@/services/storage/databaseFiles';
import type { Network } from '@/services/storage/network';
import { deviceRandom } from '@/services/storage/random';
import type { SecureStore } from '@/services/storage/secureStore';
import { createSqliteConnection } from '@/services/storage/sqliteConnection';
import type { StorageServices } from '@/services/storage/storageServices';

function getFileName(userId: string): string {
  return `${userId}.db`;
}

async function deleteDatabase(userId: string): Promise<void> {
  await deleteDatabaseAsync(getFileName(userId));
  localStorage.removeItem(getFileName(userId));
}

/** The WebAssembly build has no SQLCipher and cannot list or rename files; `localStorage` tracks which exist. */
const databaseFiles: DatabaseFiles = {
  hasDatabase: (userId) => Promise.resolve(localStorage.getItem(getFileName(userId)) !== null),
  async openDatabase(userId) {
    const database = await openDatabaseAsync(getFileName(userId));
    localStorage.setItem(getFileName(userId), 'exists');
    return createSqliteConnection(database);
  },
  archiveDatabase: deleteDatabase,
  deleteDatabase,
};

const secureStore: SecureStore = {
  getItem: (name) => Promise.resolve(localStorage.getItem(name)),
  setItem(name, value) {
    localStorage.setItem(name, value);
    return Promise.resolve();
  },
  deleteItem(name) {
    localStorage.removeItem(name);
    return Promise.resolve();
  },
};

const network: Network = {
  addReconnectListener(listener) {
    window.addEventListener('online', listener);
    return () => window.removeEventListener('online', listener);
  },
};

export function createBrowserStorageServices(): StorageServices {
  return { databaseFiles, network, random: deviceRandom, secureStore };
}
