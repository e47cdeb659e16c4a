import { deleteAccountDatabase, hasReadableDatabase, openAccountDatabase } from '@/db/accountDatabase';
import type { UnsyncedData } from '@/db/repositories/unsyncedData';
import { countUnsyncedData } from '@/db/repositories/unsyncedData';
import { listKnownAccounts, removeKnownAccount, type KnownAccount } from './accountStorage';
import type { Services } from './services';

/** Returns the accounts whose diary is on this phone. On iOS the list of accounts outlives a reinstall. */
export async function listLocalDiaries({ databaseFiles, secureStore }: Services): Promise<KnownAccount[]> {
  const accounts = await listKnownAccounts(secureStore);
  const hasDatabase = await Promise.all(accounts.map(({ userId }) => databaseFiles.hasDatabase(userId)));
  return accounts.filter((_, index) => hasDatabase[index]);
}

/** Deletes everything that this phone holds of an account that is not open. */
export async function removeLocalDiary(services: Services, userId: string): Promise<void> {
  services.documents.deleteTemporaryFiles();
  services.photoPicker.deleteCachedImages();
  // The database goes after the photos: while it exists, Welcome offers to repeat an interrupted removal.
  await services.getPhotoFiles(userId).deleteAllFiles();
  await deleteAccountDatabase(services, userId);
  await removeKnownAccount(services.secureStore, userId);
}

/** Returns null if the database cannot be read. */
export async function inspectLocalDiary(services: Services, userId: string): Promise<UnsyncedData | null> {
  try {
    if (!(await hasReadableDatabase(services, userId))) return null;
    const database = await openAccountDatabase(services, userId);
    return await countUnsyncedData(database).finally(database.close);
  } catch {
    return null;
  }
}
