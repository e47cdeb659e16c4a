import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

export type SqliteValue = string | number | null | Uint8Array;

export interface SqliteConnection {
  /** Runs one statement and returns its rows as arrays of column values. Calls must not overlap. */
  execute: (statement: string, parameters: SqliteValue[]) => Promise<SqliteValue[][]>;
  close: () => Promise<void>;
}

export function createSqliteConnection(database: SQLiteDatabase): SqliteConnection {
  // Values are always bound, so this holds at most one entry per statement in the source code.
  const preparedStatements = new Map<string, SQLiteStatement>();

  return {
    async execute(statement, parameters) {
      const preparedStatement = preparedStatements.get(statement) ?? (await database.prepareAsync(statement));
      preparedStatements.set(statement, preparedStatement);
      try {
        const result =
          await preparedStatement.executeForRawResultAsync<Record<string, SqliteValue>>(parameters);
        return await result.getAllAsync();
      } catch (error) {
        // An unfinished statement can hold a lock. Finalizing it repeats `error` with a less specific message.
        preparedStatements.delete(statement);
        await preparedStatement.finalizeAsync().catch(() => undefined);
        throw error;
      }
    },

    async close() {
      for (const preparedStatement of preparedStatements.values()) await preparedStatement.finalizeAsync();
      preparedStatements.clear();
      await database.closeAsync();
    },
  };
}
