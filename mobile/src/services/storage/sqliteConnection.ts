import type { SQLiteDatabase } from 'expo-sqlite';

export type SqliteValue = string | number | null | Uint8Array;

export interface SqliteConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute: (statement: string, parameters: SqliteValue[]) => Promise<SqliteValue[][]>;
  close: () => Promise<void>;
}

export function createSqliteConnection(database: SQLiteDatabase): SqliteConnection {
  return {
    async execute(statement, parameters) {
      const preparedStatement = await database.prepareAsync(statement);
      try {
        const result =
          await preparedStatement.executeForRawResultAsync<Record<string, SqliteValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        // Finalizing fails only by repeating the execution's error, and would replace its message.
        await preparedStatement.finalizeAsync().catch(() => undefined);
      }
    },
    close: () => database.closeAsync(),
  };
}
