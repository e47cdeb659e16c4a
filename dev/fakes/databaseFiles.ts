import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';
import type { DatabaseFiles } from '@/services/storage/databaseFiles';
import type { SqliteConnection } from '@/services/storage/sqliteConnection';
import { runAsync } from './runAsync';

interface FakeDatabaseFile {
  sqlite: SqlJsDatabase;
  key: string;
}

export interface FakeDatabaseFiles extends DatabaseFiles {
  filesByUserId: Map<string, FakeDatabaseFile>;
  archivedUserIds: Set<string>;
}

export async function createSqlJsDatabase(fileBytes?: Uint8Array): Promise<SqlJsDatabase> {
  const { Database } = await initSqlJs();
  return new Database(fileBytes);
}

/** Closing the connection keeps `sqlite`, as closing a real one keeps the file. */
export function connectToSqlJs(sqlite: SqlJsDatabase): SqliteConnection {
  let isClosed = false;
  return {
    execute: (statement, parameters) =>
      runAsync(() => {
        if (isClosed) throw new Error('Access to closed resource');
        return sqlite.exec(statement, parameters)[0]?.values ?? [];
      }),
    close: () =>
      runAsync(() => {
        isClosed = true;
      }),
  };
}

export function createFakeDatabaseFiles(): FakeDatabaseFiles {
  const filesByUserId = new Map<string, FakeDatabaseFile>();
  const archivedUserIds = new Set<string>();
  return {
    filesByUserId,
    archivedUserIds,
    hasDatabase: (userId) => runAsync(() => filesByUserId.has(userId)),
    async openDatabase(userId, key) {
      const file = filesByUserId.get(userId) ?? { sqlite: await createSqlJsDatabase(), key };
      if (file.key !== key) throw new Error('file is not a database');
      filesByUserId.set(userId, file);
      return connectToSqlJs(file.sqlite);
    },
    archiveDatabase: (userId) =>
      runAsync(() => {
        filesByUserId.delete(userId);
        archivedUserIds.add(userId);
      }),
    deleteDatabase: (userId) =>
      runAsync(() => {
        filesByUserId.get(userId)?.sqlite.close();
        filesByUserId.delete(userId);
        archivedUserIds.delete(userId);
      }),
  };
}
