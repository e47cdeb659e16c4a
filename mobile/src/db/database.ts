import { Mutex } from 'async-mutex';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type AsyncRemoteCallback, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';
import type { SqliteConnection, SqliteValue } from '@/services/storage/sqliteConnection';

/** The database or one of its transactions. Inside a transaction, a call on the outer handle deadlocks. */
export type Database = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

export type ClosableDatabase = Database & { close: () => Promise<void> };

/** Wraps `connection` in Drizzle. A transaction excludes every other statement from BEGIN to COMMIT. */
export function createDatabase(connection: SqliteConnection): ClosableDatabase {
  const executeStatement: AsyncRemoteCallback = async (statement, parameters: SqliteValue[], method) => {
    try {
      const rows = await connection.execute(statement, parameters);
      // For `get`, Drizzle expects the row itself, or undefined.
      return { rows: method === 'get' ? (rows[0] as SqliteValue[]) : rows };
    } catch (error) {
      // SQLite rolls back by itself when the disk is full. Drizzle's rollback then fails and would hide the cause.
      if (statement.startsWith('rollback')) return { rows: [] };
      throw error;
    }
  };

  const mutex = new Mutex();
  const unlockedDatabase = drizzle(executeStatement);
  const database = drizzle((...call) => mutex.runExclusive(() => executeStatement(...call)));
  database.transaction = (task) => mutex.runExclusive(() => unlockedDatabase.transaction(task));
  return Object.assign(database, { close: () => mutex.runExclusive(connection.close) });
}
