import { File } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { createPrivateDirectory, getPrivateDirectory } from './privateDirectory';
import { createSqliteConnection, type SqliteConnection } from './sqliteConnection';

/** One encrypted database per account. */
export interface DatabaseFiles {
  hasDatabase: (userId: string) => Promise<boolean>;
  /** Creates the database if it does not exist. `key` is 32 bytes in hexadecimal. */
  openDatabase: (userId: string, key: string) => Promise<SqliteConnection>;
  /** Moves a closed database to an archive directory, so that the next `openDatabase` creates an empty one. */
  archiveDatabase: (userId: string) => Promise<void>;
  /** Deletes a closed database and its archived copies. */
  deleteDatabase: (userId: string) => Promise<void>;
}

// SQLite adds -wal and -shm files, so each database has a directory that is moved or deleted as a whole.
const ROOT_DIRECTORY_NAME = 'databases';
const ACTIVE_DIRECTORY_NAME = 'active';
const FILE_NAME = 'diary.db';

async function unlockDatabase(database: SQLiteDatabase, key: string): Promise<void> {
  await database.execAsync(`PRAGMA key = "x'${key}'"`);
  // Plain SQLite ignores the key pragma and would write the diary unencrypted.
  if ((await database.getFirstAsync('PRAGMA cipher_version')) === null) {
    throw new Error('PRAGMA cipher_version returned no row: this build lacks SQLCipher');
  }
  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
}

export const deviceDatabaseFiles: DatabaseFiles = {
  hasDatabase(userId) {
    const directory = getPrivateDirectory(ROOT_DIRECTORY_NAME, userId, ACTIVE_DIRECTORY_NAME);
    return Promise.resolve(new File(directory, FILE_NAME).exists);
  },

  async openDatabase(userId, key) {
    const directory = createPrivateDirectory(ROOT_DIRECTORY_NAME, userId, ACTIVE_DIRECTORY_NAME);
    const database = await openDatabaseAsync(FILE_NAME, { useNewConnection: true }, directory.uri);
    try {
      await unlockDatabase(database, key);
    } catch (error) {
      await database.closeAsync();
      throw error;
    }
    return createSqliteConnection(database);
  },

  // Before Android 8, `rename` leaves a directory's files where they are.
  archiveDatabase: (userId) =>
    getPrivateDirectory(ROOT_DIRECTORY_NAME, userId, ACTIVE_DIRECTORY_NAME).move(
      createPrivateDirectory(ROOT_DIRECTORY_NAME, userId, `archived-${Date.now()}`),
    ),

  deleteDatabase(userId) {
    const directory = getPrivateDirectory(ROOT_DIRECTORY_NAME, userId);
    if (directory.exists) directory.delete();
    return Promise.resolve();
  },
};
