import type { StorageServices } from '@/services/storage/storageServices';
import { createDatabase, type ClosableDatabase } from './database';
import { migrateDatabase } from './migrateDatabase';

function getKeyName(userId: string): string {
  return `database-key.${userId}`;
}

/** False after a reinstall on iOS, which keeps only the key, and after Android has lost its Keystore. */
export async function hasReadableDatabase(services: StorageServices, userId: string): Promise<boolean> {
  const [hasFile, key] = await Promise.all([
    services.databaseFiles.hasDatabase(userId),
    services.secureStore.getItem(getKeyName(userId)),
  ]);
  return hasFile && key !== null;
}

/** An exception of the secure store propagates: it may be temporary, and a new key would orphan the diary. */
async function getOrCreateKey(services: StorageServices, userId: string): Promise<string> {
  const { databaseFiles, random, secureStore } = services;
  const storedKey = await secureStore.getItem(getKeyName(userId));
  if (storedKey !== null) return storedKey;

  if (await databaseFiles.hasDatabase(userId)) await databaseFiles.archiveDatabase(userId);
  const key = random.createKey();
  await secureStore.setItem(getKeyName(userId), key);
  return key;
}

/** Opens or creates the account's database and migrates it. A failure leaves the file as it was. */
export async function openAccountDatabase(
  services: StorageServices,
  userId: string,
): Promise<ClosableDatabase> {
  const key = await getOrCreateKey(services, userId);
  const database = createDatabase(await services.databaseFiles.openDatabase(userId, key));
  try {
    await migrateDatabase(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}

export async function deleteAccountDatabase(services: StorageServices, userId: string): Promise<void> {
  await services.databaseFiles.deleteDatabase(userId);
  await services.secureStore.deleteItem(getKeyName(userId));
}
